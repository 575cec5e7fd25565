ALTER TABLE "changes" ADD COLUMN "id" uuid;
--> statement-breakpoint
-- Apart from the column, so that stored changes keep the ids that readers know.
ALTER TABLE "changes" ALTER COLUMN "id" SET DEFAULT gen_random_uuid();
--> statement-breakpoint
ALTER TABLE "changes" ALTER COLUMN "position" SET DEFAULT 9007199254740991;
--> statement-breakpoint
-- Placing a change leaves a dead copy of it, and this table is the largest.
ALTER TABLE "changes" SET (autovacuum_vacuum_scale_factor = 0.02);
--> statement-breakpoint
CREATE TABLE "change_feed_head" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"position" bigint NOT NULL,
	"storage" text
);
--> statement-breakpoint
INSERT INTO "change_feed_head" ("position") SELECT coalesce(max("position"), 0) FROM "changes";
--> statement-breakpoint
-- 0.1.0 reads this table to add a change, so a node left running can commit none.
DROP TABLE "change_feed_eras";
--> statement-breakpoint
CREATE TABLE "webhook_relay" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"position" bigint NOT NULL,
	"seq" bigint NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"lease_id" text
);
--> statement-breakpoint
CREATE TABLE "unsent_invitations" (
	"staff_id" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"next_try_at" timestamp (3) with time zone NOT NULL
);
