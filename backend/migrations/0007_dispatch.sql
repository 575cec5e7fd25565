ALTER TABLE "riders" ADD COLUMN "located_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "phone_time" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "riders" SET "located_at" = "last_seen_at" WHERE "lat" IS NOT NULL;
