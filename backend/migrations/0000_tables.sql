CREATE TABLE "alerts" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"cause_id" text NOT NULL,
	"entity_id" text,
	"message" text NOT NULL,
	"amount_to_approve" numeric(20, 2),
	"raised_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_once_per_cause" UNIQUE("category","cause_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text,
	"session_id" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_one_per_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"staff_id" text NOT NULL,
	"action" text NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" text NOT NULL,
	"detail" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bill_payments" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"customer_id" text NOT NULL,
	"customer_name" text NOT NULL,
	"category" text NOT NULL,
	"biller_name" text NOT NULL,
	"customer_ref" text NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"status_since" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"provider_ref" text,
	"reason" text,
	"has_open_case" boolean DEFAULT false NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"attention_since" timestamp (3) with time zone,
	"alerted_as_pending" boolean DEFAULT false NOT NULL,
	"search_keys" "tsvector" DEFAULT '' NOT NULL,
	CONSTRAINT "bill_payments_amount" CHECK ("bill_payments"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "change_feed_eras" (
	"base" bigint PRIMARY KEY NOT NULL,
	"table_oid" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"position" bigint NOT NULL,
	"seq" bigserial,
	"type" text NOT NULL,
	"entity_id" text NOT NULL,
	"data" json NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "changes_position_seq_pk" PRIMARY KEY("position","seq")
);
--> statement-breakpoint
CREATE TABLE "daily_metrics" (
	"time_zone" text NOT NULL,
	"date" date NOT NULL,
	"vertical" text NOT NULL,
	"order_count" integer NOT NULL,
	"gross_value" numeric(20, 2) NOT NULL,
	"completed" integer NOT NULL,
	"cancelled" integer NOT NULL,
	"new_customers" integer NOT NULL,
	"avg_delivery_min" double precision NOT NULL,
	"settled" boolean NOT NULL,
	CONSTRAINT "daily_metrics_time_zone_date_vertical_pk" PRIMARY KEY("time_zone","date","vertical")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"order_id" text NOT NULL,
	"seq" bigserial,
	"staff_id" text,
	"at" timestamp (3) with time zone NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"note" text,
	CONSTRAINT "order_events_order_id_seq_pk" PRIMARY KEY("order_id","seq")
);
--> statement-breakpoint
CREATE TABLE "order_notes" (
	"order_id" text NOT NULL,
	"seq" bigserial,
	"staff_id" text,
	"at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "order_notes_order_id_seq_pk" PRIMARY KEY("order_id","seq")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"code" text NOT NULL,
	"search_keys" "tsvector" NOT NULL,
	"vertical" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"customer_id" text NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text,
	"store_id" text,
	"pickup" json NOT NULL,
	"dropoff" json NOT NULL,
	"scheduled_for" timestamp (3) with time zone,
	"items" json NOT NULL,
	"total" numeric(20, 2) NOT NULL,
	"currency" text NOT NULL,
	"payment_state" text NOT NULL,
	"rider_id" text,
	"cancel_reason" text,
	"intake_digest" text NOT NULL,
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_active_have_rider" CHECK ("orders"."rider_id" is not null or not "orders"."status" in ('assigned', 'pickedUp'))
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"entity_id" text NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" text NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"staff_id" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_once" UNIQUE("kind","entity_id")
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"ref" text PRIMARY KEY NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" text NOT NULL,
	"number" integer NOT NULL,
	"request" json NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"acknowledged" boolean DEFAULT false NOT NULL,
	"provider_ref" text,
	"reason" text,
	"token" text,
	"checks" integer DEFAULT 0 NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL,
	"staff_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "payment_attempts_in_turn" UNIQUE("entity_type","entity_id","number"),
	CONSTRAINT "payment_attempts_limit" CHECK ("payment_attempts"."number" between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "payment_cases" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"entity_type" text NOT NULL,
	"entity_id" text NOT NULL,
	"ref" text NOT NULL,
	"cause" text NOT NULL,
	"summary" text NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"closed_by" text,
	"outcome" text,
	"note" text,
	CONSTRAINT "payment_cases_once" UNIQUE("ref","cause")
);
--> statement-breakpoint
CREATE TABLE "reconciliations" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL,
	"operations" integer NOT NULL,
	"corrected" integer NOT NULL,
	"mismatches" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"digest" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "platform_keys_digest" UNIQUE("digest")
);
--> statement-breakpoint
CREATE TABLE "riders" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"vehicle" text NOT NULL,
	"verticals" text[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"reported_online" boolean DEFAULT false NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"last_seen_at" timestamp (3) with time zone,
	"offline_since" timestamp (3) with time zone,
	"active_order_count" integer DEFAULT 0 NOT NULL,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"rating" double precision DEFAULT 0 NOT NULL,
	"balance" numeric(20, 2) DEFAULT '0.00' NOT NULL,
	"bank_code" text,
	"account_last4" text,
	"payout_recipient_ref" text,
	"bank_changed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "riders_active_order_count" CHECK ("riders"."active_order_count" between 0 and 3),
	CONSTRAINT "riders_balance" CHECK ("riders"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"access_digest" text PRIMARY KEY NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_digest" text NOT NULL,
	"parent_digest" text,
	"session_id" text NOT NULL,
	CONSTRAINT "session_tokens_refresh_digest" UNIQUE("refresh_digest")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"last_refresh_digest" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_sign_ins" (
	"state_digest" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"app_state" text,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"digest" text PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"verified_email" text,
	"session_id" text,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"auth_subject" text,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"withdrawal_limit" numeric(20, 2) DEFAULT '0.00' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_auth_subject" UNIQUE("auth_subject"),
	CONSTRAINT "staff_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "stored_replies" (
	"key_digest" text PRIMARY KEY NOT NULL,
	"request_digest" text NOT NULL,
	"reply" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"name" text NOT NULL,
	"search_keys" "tsvector" NOT NULL,
	"verticals" text[] NOT NULL,
	"address" jsonb NOT NULL,
	"phone" text NOT NULL,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"documents" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"commission_pct" numeric(5, 2) NOT NULL,
	"review_status" text NOT NULL,
	"review_note" text,
	"balance" numeric(20, 2) DEFAULT '0.00' NOT NULL,
	"bank_code" text,
	"account_last4" text,
	"payout_recipient_ref" text,
	"bank_changed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stores_balance" CHECK ("stores"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"owner_type" text NOT NULL,
	"owner_id" text NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"currency" text NOT NULL,
	"recipient_ref" text NOT NULL,
	"account_last4" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"decided_by" text,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_notes" ADD CONSTRAINT "order_notes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_newest" ON "alerts" USING btree ("raised_at","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_by_type" ON "audit_entries" USING btree ("entity_type","at","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_by_staff" ON "audit_entries" USING btree ("staff_id","entity_type","at","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_by_entity" ON "audit_entries" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "bill_payments_newest" ON "bill_payments" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "bill_payments_by_status" ON "bill_payments" USING btree ("status","created_at","seq");--> statement-breakpoint
CREATE INDEX "bill_payments_by_category" ON "bill_payments" USING btree ("category","created_at","seq");--> statement-breakpoint
CREATE INDEX "bill_payments_by_biller" ON "bill_payments" USING btree ("biller_name","created_at","seq");--> statement-breakpoint
CREATE INDEX "bill_payments_by_text" ON "bill_payments" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "bill_payments_waiting" ON "bill_payments" USING btree ("waiting_since","seq") WHERE "bill_payments"."attention_since" is not null;--> statement-breakpoint
CREATE INDEX "orders_newest" ON "orders" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","created_at","seq");--> statement-breakpoint
CREATE INDEX "orders_by_vertical" ON "orders" USING btree ("vertical","created_at","seq");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("customer_id","created_at","seq");--> statement-breakpoint
CREATE INDEX "orders_by_code" ON "orders" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "orders_waiting" ON "orders" USING btree ("waiting_since","seq") WHERE "orders"."status" in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "orders_active" ON "orders" USING btree ("rider_id") WHERE "orders"."status" in ('assigned', 'pickedUp');--> statement-breakpoint
CREATE INDEX "ledger_entries_by_owner" ON "ledger_entries" USING btree ("owner_type","owner_id");--> statement-breakpoint
CREATE INDEX "payment_attempts_newest" ON "payment_attempts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "payment_attempts_due" ON "payment_attempts" USING btree ("next_check_at") WHERE "payment_attempts"."state" = 'open';--> statement-breakpoint
CREATE INDEX "payment_cases_by_entity" ON "payment_cases" USING btree ("entity_type","entity_id");--> statement-breakpoint
CREATE INDEX "payment_cases_open" ON "payment_cases" USING btree ("opened_at","seq") WHERE "payment_cases"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "reconciliations_newest" ON "reconciliations" USING btree ("ran_at");--> statement-breakpoint
CREATE INDEX "riders_newest" ON "riders" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "session_tokens_session" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "stored_replies_created" ON "stored_replies" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "stores_by_status" ON "stores" USING btree ("review_status","created_at","seq");--> statement-breakpoint
CREATE INDEX "stores_newest" ON "stores" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "stores_by_name" ON "stores" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "withdrawals_newest" ON "withdrawals" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "withdrawals_by_status" ON "withdrawals" USING btree ("status","created_at","seq");