-- pg_dump of the tables that 0.1.0 (commit e7eae08) created. Never edit it.
CREATE SCHEMA drizzle;
CREATE SCHEMA sandbox;
CREATE FUNCTION public.refuse_rewrite() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.alerts (
    seq bigint NOT NULL,
    category text NOT NULL,
    cause_id text NOT NULL,
    entity_id text,
    message text NOT NULL,
    amount_to_approve numeric(20,2),
    raised_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.alerts_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.alerts_seq_seq OWNED BY public.alerts.seq;
CREATE TABLE public.audit_entries (
    seq bigint NOT NULL,
    staff_id text NOT NULL,
    action text NOT NULL,
    entity_type text NOT NULL,
    entity_id text NOT NULL,
    detail text NOT NULL,
    at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.audit_entries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.audit_entries_seq_seq OWNED BY public.audit_entries.seq;
CREATE TABLE public.bill_payments (
    id text NOT NULL,
    seq bigint NOT NULL,
    customer_id text NOT NULL,
    customer_name text NOT NULL,
    category text NOT NULL,
    biller_name text NOT NULL,
    customer_ref text NOT NULL,
    amount numeric(20,2) NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    status_since timestamp(3) with time zone NOT NULL,
    version integer DEFAULT 0 NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    provider_ref text,
    reason text,
    has_open_case boolean DEFAULT false NOT NULL,
    waiting_since timestamp(3) with time zone,
    attention_since timestamp(3) with time zone,
    alerted_as_pending boolean DEFAULT false NOT NULL,
    search_keys tsvector DEFAULT ''::tsvector NOT NULL,
    CONSTRAINT bill_payments_amount CHECK ((amount > (0)::numeric))
);
CREATE SEQUENCE public.bill_payments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.bill_payments_seq_seq OWNED BY public.bill_payments.seq;
CREATE TABLE public.change_feed_eras (
    base bigint NOT NULL,
    table_oid bigint NOT NULL
);
CREATE TABLE public.changes (
    "position" bigint NOT NULL,
    seq bigint NOT NULL,
    type text NOT NULL,
    entity_id text NOT NULL,
    data json NOT NULL,
    at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.changes_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.changes_seq_seq OWNED BY public.changes.seq;
CREATE TABLE public.daily_metrics (
    time_zone text NOT NULL,
    date date NOT NULL,
    vertical text NOT NULL,
    order_count integer NOT NULL,
    gross_value numeric(20,2) NOT NULL,
    completed integer NOT NULL,
    cancelled integer NOT NULL,
    new_customers integer NOT NULL,
    avg_delivery_min double precision NOT NULL,
    settled boolean NOT NULL
);
CREATE TABLE public.devices (
    token text NOT NULL,
    platform text,
    session_id text NOT NULL,
    registered_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.ledger_entries (
    seq bigint NOT NULL,
    kind text NOT NULL,
    entity_id text NOT NULL,
    owner_type text NOT NULL,
    owner_id text NOT NULL,
    amount numeric(20,2) NOT NULL,
    staff_id text,
    at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.ledger_entries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.ledger_entries_seq_seq OWNED BY public.ledger_entries.seq;
CREATE TABLE public.order_events (
    order_id text NOT NULL,
    seq bigint NOT NULL,
    staff_id text,
    at timestamp(3) with time zone NOT NULL,
    from_status text NOT NULL,
    to_status text NOT NULL,
    note text
);
CREATE SEQUENCE public.order_events_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.order_events_seq_seq OWNED BY public.order_events.seq;
CREATE TABLE public.order_notes (
    order_id text NOT NULL,
    seq bigint NOT NULL,
    staff_id text,
    at timestamp(3) with time zone NOT NULL,
    text text NOT NULL
);
CREATE SEQUENCE public.order_notes_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.order_notes_seq_seq OWNED BY public.order_notes.seq;
CREATE TABLE public.orders (
    id text NOT NULL,
    seq bigint NOT NULL,
    code text NOT NULL,
    search_keys tsvector NOT NULL,
    vertical text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    customer_id text NOT NULL,
    customer_name text NOT NULL,
    customer_phone text,
    store_id text,
    pickup json NOT NULL,
    dropoff json NOT NULL,
    scheduled_for timestamp(3) with time zone,
    items json NOT NULL,
    total numeric(20,2) NOT NULL,
    currency text NOT NULL,
    payment_state text NOT NULL,
    rider_id text,
    cancel_reason text,
    intake_digest text NOT NULL,
    waiting_since timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT orders_active_have_rider CHECK (((rider_id IS NOT NULL) OR (NOT (status = ANY (ARRAY['assigned'::text, 'pickedUp'::text])))))
);
CREATE SEQUENCE public.orders_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.orders_seq_seq OWNED BY public.orders.seq;
CREATE TABLE public.payment_attempts (
    ref text NOT NULL,
    entity_type text NOT NULL,
    entity_id text NOT NULL,
    number integer NOT NULL,
    request json NOT NULL,
    state text DEFAULT 'open'::text NOT NULL,
    acknowledged boolean DEFAULT false NOT NULL,
    provider_ref text,
    reason text,
    token text,
    checks integer DEFAULT 0 NOT NULL,
    next_check_at timestamp(3) with time zone NOT NULL,
    staff_id text,
    created_at timestamp(3) with time zone NOT NULL,
    settled_at timestamp(3) with time zone,
    CONSTRAINT payment_attempts_limit CHECK (((number >= 1) AND (number <= 3)))
);
CREATE TABLE public.payment_cases (
    id text NOT NULL,
    seq bigint NOT NULL,
    entity_type text NOT NULL,
    entity_id text NOT NULL,
    ref text NOT NULL,
    cause text NOT NULL,
    summary text NOT NULL,
    amount numeric(20,2) NOT NULL,
    opened_at timestamp(3) with time zone NOT NULL,
    closed_at timestamp(3) with time zone,
    closed_by text,
    outcome text,
    note text
);
CREATE SEQUENCE public.payment_cases_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.payment_cases_seq_seq OWNED BY public.payment_cases.seq;
CREATE TABLE public.pending_sign_ins (
    state_digest text NOT NULL,
    nonce text NOT NULL,
    code_verifier text NOT NULL,
    app_state text,
    redirect_uri text NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.platform_keys (
    id text NOT NULL,
    name text NOT NULL,
    digest text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    revoked_at timestamp(3) with time zone
);
CREATE TABLE public.reconciliations (
    seq bigint NOT NULL,
    ran_at timestamp(3) with time zone NOT NULL,
    operations integer NOT NULL,
    corrected integer NOT NULL,
    mismatches integer NOT NULL
);
CREATE SEQUENCE public.reconciliations_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.reconciliations_seq_seq OWNED BY public.reconciliations.seq;
CREATE TABLE public.riders (
    id text NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    vehicle text NOT NULL,
    verticals text[] DEFAULT '{}'::text[] NOT NULL,
    status text DEFAULT 'active'::text NOT NULL,
    reported_online boolean DEFAULT false NOT NULL,
    lat double precision,
    lng double precision,
    last_seen_at timestamp(3) with time zone,
    offline_since timestamp(3) with time zone,
    active_order_count integer DEFAULT 0 NOT NULL,
    completed_count integer DEFAULT 0 NOT NULL,
    rating double precision DEFAULT 0 NOT NULL,
    balance numeric(20,2) DEFAULT 0.00 NOT NULL,
    bank_code text,
    account_last4 text,
    payout_recipient_ref text,
    bank_changed_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT riders_active_order_count CHECK (((active_order_count >= 0) AND (active_order_count <= 3))),
    CONSTRAINT riders_balance CHECK ((balance >= (0)::numeric))
);
CREATE SEQUENCE public.riders_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.riders_seq_seq OWNED BY public.riders.seq;
CREATE TABLE public.session_tokens (
    access_digest text NOT NULL,
    access_expires_at timestamp(3) with time zone NOT NULL,
    refresh_digest text NOT NULL,
    parent_digest text,
    session_id text NOT NULL
);
CREATE TABLE public.sessions (
    id text NOT NULL,
    subject text NOT NULL,
    last_refresh_digest text,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    digest text NOT NULL,
    subject text NOT NULL,
    verified_email text,
    session_id text,
    redirect_uri text NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.staff (
    id text NOT NULL,
    seq bigint NOT NULL,
    auth_subject text,
    display_name text NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    withdrawal_limit numeric(20,2) DEFAULT 0.00 NOT NULL,
    active boolean DEFAULT true NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.staff_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.staff_seq_seq OWNED BY public.staff.seq;
CREATE TABLE public.stored_replies (
    key_digest text NOT NULL,
    request_digest text NOT NULL,
    reply json NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.stores (
    id text NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL,
    search_keys tsvector NOT NULL,
    verticals text[] NOT NULL,
    address jsonb NOT NULL,
    phone text NOT NULL,
    hours jsonb DEFAULT '[]'::jsonb NOT NULL,
    documents jsonb DEFAULT '[]'::jsonb NOT NULL,
    commission_pct numeric(5,2) NOT NULL,
    review_status text NOT NULL,
    review_note text,
    balance numeric(20,2) DEFAULT 0.00 NOT NULL,
    bank_code text,
    account_last4 text,
    payout_recipient_ref text,
    bank_changed_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT stores_balance CHECK ((balance >= (0)::numeric))
);
CREATE SEQUENCE public.stores_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.stores_seq_seq OWNED BY public.stores.seq;
CREATE TABLE public.withdrawals (
    id text NOT NULL,
    seq bigint NOT NULL,
    owner_type text NOT NULL,
    owner_id text NOT NULL,
    amount numeric(20,2) NOT NULL,
    currency text NOT NULL,
    recipient_ref text NOT NULL,
    account_last4 text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    reason text,
    decided_by text,
    decided_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.withdrawals_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.withdrawals_seq_seq OWNED BY public.withdrawals.seq;
CREATE TABLE sandbox.operations (
    ref text NOT NULL,
    seq bigint NOT NULL,
    state text NOT NULL,
    amount numeric(20,2) NOT NULL,
    provider_ref text,
    reason text,
    token text,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE sandbox.operations_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE sandbox.operations_seq_seq OWNED BY sandbox.operations.seq;
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.alerts ALTER COLUMN seq SET DEFAULT nextval('public.alerts_seq_seq'::regclass);
ALTER TABLE ONLY public.audit_entries ALTER COLUMN seq SET DEFAULT nextval('public.audit_entries_seq_seq'::regclass);
ALTER TABLE ONLY public.bill_payments ALTER COLUMN seq SET DEFAULT nextval('public.bill_payments_seq_seq'::regclass);
ALTER TABLE ONLY public.changes ALTER COLUMN seq SET DEFAULT nextval('public.changes_seq_seq'::regclass);
ALTER TABLE ONLY public.ledger_entries ALTER COLUMN seq SET DEFAULT nextval('public.ledger_entries_seq_seq'::regclass);
ALTER TABLE ONLY public.order_events ALTER COLUMN seq SET DEFAULT nextval('public.order_events_seq_seq'::regclass);
ALTER TABLE ONLY public.order_notes ALTER COLUMN seq SET DEFAULT nextval('public.order_notes_seq_seq'::regclass);
ALTER TABLE ONLY public.orders ALTER COLUMN seq SET DEFAULT nextval('public.orders_seq_seq'::regclass);
ALTER TABLE ONLY public.payment_cases ALTER COLUMN seq SET DEFAULT nextval('public.payment_cases_seq_seq'::regclass);
ALTER TABLE ONLY public.reconciliations ALTER COLUMN seq SET DEFAULT nextval('public.reconciliations_seq_seq'::regclass);
ALTER TABLE ONLY public.riders ALTER COLUMN seq SET DEFAULT nextval('public.riders_seq_seq'::regclass);
ALTER TABLE ONLY public.staff ALTER COLUMN seq SET DEFAULT nextval('public.staff_seq_seq'::regclass);
ALTER TABLE ONLY public.stores ALTER COLUMN seq SET DEFAULT nextval('public.stores_seq_seq'::regclass);
ALTER TABLE ONLY public.withdrawals ALTER COLUMN seq SET DEFAULT nextval('public.withdrawals_seq_seq'::regclass);
ALTER TABLE ONLY sandbox.operations ALTER COLUMN seq SET DEFAULT nextval('sandbox.operations_seq_seq'::regclass);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_once_per_cause UNIQUE (category, cause_id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.bill_payments
    ADD CONSTRAINT bill_payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.change_feed_eras
    ADD CONSTRAINT change_feed_eras_pkey PRIMARY KEY (base);
ALTER TABLE ONLY public.changes
    ADD CONSTRAINT changes_position_seq_pk PRIMARY KEY ("position", seq);
ALTER TABLE ONLY public.daily_metrics
    ADD CONSTRAINT daily_metrics_time_zone_date_vertical_pk PRIMARY KEY (time_zone, date, vertical);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_one_per_session UNIQUE (session_id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_once UNIQUE (kind, entity_id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_order_id_seq_pk PRIMARY KEY (order_id, seq);
ALTER TABLE ONLY public.order_notes
    ADD CONSTRAINT order_notes_order_id_seq_pk PRIMARY KEY (order_id, seq);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_attempts
    ADD CONSTRAINT payment_attempts_in_turn UNIQUE (entity_type, entity_id, number);
ALTER TABLE ONLY public.payment_attempts
    ADD CONSTRAINT payment_attempts_pkey PRIMARY KEY (ref);
ALTER TABLE ONLY public.payment_cases
    ADD CONSTRAINT payment_cases_once UNIQUE (ref, cause);
ALTER TABLE ONLY public.payment_cases
    ADD CONSTRAINT payment_cases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pending_sign_ins
    ADD CONSTRAINT pending_sign_ins_pkey PRIMARY KEY (state_digest);
ALTER TABLE ONLY public.platform_keys
    ADD CONSTRAINT platform_keys_digest UNIQUE (digest);
ALTER TABLE ONLY public.platform_keys
    ADD CONSTRAINT platform_keys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reconciliations
    ADD CONSTRAINT reconciliations_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.riders
    ADD CONSTRAINT riders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (access_digest);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_refresh_digest UNIQUE (refresh_digest);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (digest);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_auth_subject UNIQUE (auth_subject);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_email UNIQUE (email);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stored_replies
    ADD CONSTRAINT stored_replies_pkey PRIMARY KEY (key_digest);
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT stores_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sandbox.operations
    ADD CONSTRAINT operations_pkey PRIMARY KEY (ref);
CREATE INDEX alerts_newest ON public.alerts USING btree (raised_at, seq);
CREATE INDEX audit_entries_by_entity ON public.audit_entries USING btree (entity_id);
CREATE INDEX audit_entries_by_staff ON public.audit_entries USING btree (staff_id, entity_type, at, seq);
CREATE INDEX audit_entries_by_type ON public.audit_entries USING btree (entity_type, at, seq);
CREATE INDEX bill_payments_by_biller ON public.bill_payments USING btree (biller_name, created_at, seq);
CREATE INDEX bill_payments_by_category ON public.bill_payments USING btree (category, created_at, seq);
CREATE INDEX bill_payments_by_status ON public.bill_payments USING btree (status, created_at, seq);
CREATE INDEX bill_payments_by_text ON public.bill_payments USING gin (search_keys) WITH (fastupdate='false');
CREATE INDEX bill_payments_newest ON public.bill_payments USING btree (created_at, seq);
CREATE INDEX bill_payments_waiting ON public.bill_payments USING btree (waiting_since, seq) WHERE (attention_since IS NOT NULL);
CREATE INDEX ledger_entries_by_owner ON public.ledger_entries USING btree (owner_type, owner_id);
CREATE INDEX orders_active ON public.orders USING btree (rider_id) WHERE (status = ANY (ARRAY['assigned'::text, 'pickedUp'::text]));
CREATE INDEX orders_by_code ON public.orders USING gin (search_keys) WITH (fastupdate='false');
CREATE INDEX orders_by_customer ON public.orders USING btree (customer_id, created_at, seq);
CREATE INDEX orders_by_status ON public.orders USING btree (status, created_at, seq);
CREATE INDEX orders_by_vertical ON public.orders USING btree (vertical, created_at, seq);
CREATE INDEX orders_newest ON public.orders USING btree (created_at, seq);
CREATE INDEX orders_waiting ON public.orders USING btree (waiting_since, seq) WHERE (status = ANY (ARRAY['pending'::text, 'accepted'::text]));
CREATE INDEX payment_attempts_due ON public.payment_attempts USING btree (next_check_at) WHERE (state = 'open'::text);
CREATE INDEX payment_attempts_newest ON public.payment_attempts USING btree (created_at);
CREATE INDEX payment_cases_by_entity ON public.payment_cases USING btree (entity_type, entity_id);
CREATE INDEX payment_cases_open ON public.payment_cases USING btree (opened_at, seq) WHERE (closed_at IS NULL);
CREATE INDEX reconciliations_newest ON public.reconciliations USING btree (ran_at);
CREATE INDEX riders_newest ON public.riders USING btree (created_at, seq);
CREATE INDEX session_tokens_session ON public.session_tokens USING btree (session_id);
CREATE INDEX stored_replies_created ON public.stored_replies USING btree (created_at);
CREATE INDEX stores_by_name ON public.stores USING gin (search_keys) WITH (fastupdate='false');
CREATE INDEX stores_by_status ON public.stores USING btree (review_status, created_at, seq);
CREATE INDEX stores_newest ON public.stores USING btree (created_at, seq);
CREATE INDEX withdrawals_by_status ON public.withdrawals USING btree (status, created_at, seq);
CREATE INDEX withdrawals_newest ON public.withdrawals USING btree (created_at, seq);
CREATE TRIGGER audit_entries_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewrite();
CREATE TRIGGER ledger_entries_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_rewrite();
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_order_id_orders_id_fk FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.order_notes
    ADD CONSTRAINT order_notes_order_id_orders_id_fk FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_rider_id_riders_id_fk FOREIGN KEY (rider_id) REFERENCES public.riders(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_store_id_stores_id_fk FOREIGN KEY (store_id) REFERENCES public.stores(id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
