ALTER TABLE "reconciliations"
	ADD COLUMN "done" boolean DEFAULT true NOT NULL,
	ADD COLUMN "lease_until" timestamp (3) with time zone,
	ADD COLUMN "failure" text,
	ADD COLUMN "unread" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "unread_rows" json DEFAULT '[]'::json NOT NULL;
--> statement-breakpoint
CREATE UNIQUE INDEX "reconciliations_one_unfinished" ON "reconciliations" ("done") WHERE NOT "done";
--> statement-breakpoint

CREATE TABLE "statement_files" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigserial,
	"name" text NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"checked_by" text NOT NULL,
	"first_operation_at" timestamp (3) with time zone NOT NULL,
	"last_operation_at" timestamp (3) with time zone NOT NULL,
	"matched" integer NOT NULL,
	"difference_count" integer NOT NULL,
	"differences" json NOT NULL,
	"unread" integer DEFAULT 0 NOT NULL,
	"unread_rows" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
CREATE INDEX "statement_files_newest" ON "statement_files" ("checked_at", "seq");
--> statement-breakpoint

CREATE INDEX "payment_attempts_by_provider_ref" ON "payment_attempts" ("provider_ref") WHERE "provider_ref" IS NOT NULL;
--> statement-breakpoint
DROP INDEX "ledger_entries_by_owner";
--> statement-breakpoint
CREATE INDEX "ledger_entries_by_owner" ON "ledger_entries" ("owner_type", "owner_id", "at", "seq");
--> statement-breakpoint
CREATE INDEX "ledger_entries_in_order" ON "ledger_entries" ("at", "seq");
