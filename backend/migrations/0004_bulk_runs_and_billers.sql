CREATE TABLE "bulk_runs" (
	"id" text PRIMARY KEY NOT NULL,
	"action" text NOT NULL,
	"staff_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"leased_until" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE INDEX "bulk_runs_by_staff" ON "bulk_runs" USING btree ("staff_id","finished_at");
--> statement-breakpoint
CREATE INDEX "bulk_runs_unfinished" ON "bulk_runs" USING btree ("leased_until") WHERE "bulk_runs"."finished_at" is null;
--> statement-breakpoint
CREATE TABLE "bulk_run_items" (
	"run_id" text NOT NULL,
	"place" integer NOT NULL,
	"bill_id" text NOT NULL,
	"version" integer,
	"ok" boolean,
	"message" text,
	CONSTRAINT "bulk_run_items_run_id_place_pk" PRIMARY KEY("run_id","place"),
	CONSTRAINT "bulk_run_items_run_id_bulk_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "bulk_runs"("id")
);
--> statement-breakpoint
CREATE TABLE "paused_billers" (
	"biller_name" text NOT NULL,
	"category" text NOT NULL,
	"paused_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "paused_billers_biller_name_category_pk" PRIMARY KEY("biller_name","category")
);
--> statement-breakpoint
CREATE TABLE "provider_health" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"is_answering" boolean DEFAULT true NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"balance" numeric(20, 2),
	"balance_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE INDEX "payment_attempts_open" ON "payment_attempts" USING btree ("created_at") WHERE "payment_attempts"."state" in ('open');
--> statement-breakpoint
-- A bulk call's stored reply becomes a finished run, so that a repeat of the call still gets it.
-- The audit log says who asked, and for what, unless every bill was refused.
INSERT INTO "bulk_runs"
SELECT stored.key_digest, coalesce(split_part(audited.action, '.', 2), 'retry'), coalesce(audited.staff_id, ''),
	stored.created_at, stored.created_at, stored.created_at
FROM "stored_replies" stored
LEFT JOIN LATERAL (
	SELECT entry.action, entry.staff_id
	FROM json_array_elements(stored.reply -> 'results') result
	JOIN "audit_entries" entry ON entry.entity_id = result ->> 'id' AND entry.at <= stored.created_at
	WHERE result ->> 'ok' = 'true' AND entry.action IN ('billPayment.retry', 'billPayment.refund')
	ORDER BY entry.at DESC LIMIT 1
) audited ON true
WHERE stored.reply -> 'results' IS NOT NULL;
--> statement-breakpoint
INSERT INTO "bulk_run_items"
SELECT key_digest, place - 1, result ->> 'id', NULL, (result ->> 'ok')::boolean, result ->> 'message'
FROM "stored_replies", json_array_elements(reply -> 'results') WITH ORDINALITY AS listed (result, place);
--> statement-breakpoint
UPDATE "stored_replies" SET reply = json_build_object('id', key_digest) WHERE reply -> 'results' IS NOT NULL;
