ALTER TABLE "orders"
  ADD COLUMN "ready_at" timestamp (3) with time zone,
  ADD COLUMN "promised_at" timestamp (3) with time zone,
  ADD COLUMN "due_at" timestamp (3) with time zone,
  ADD COLUMN "reserved_rider_id" text,
  ADD COLUMN "declined_rider_ids" text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN "undelivered_reason" text,
  ADD COLUMN "follow_up_note" text,
  ADD COLUMN "picked_up_at" timestamp (3) with time zone,
  ADD COLUMN "completed_at" timestamp (3) with time zone,
  ADD CONSTRAINT "orders_reserved_rider_id_riders_id_fk" FOREIGN KEY ("reserved_rider_id") REFERENCES "riders"("id");
--> statement-breakpoint
UPDATE "orders" SET
  "due_at" = coalesce("scheduled_for", "created_at" + interval '1 hour'),
  ("picked_up_at", "completed_at") = (
    SELECT max("at") FILTER (WHERE "to_status" = 'pickedUp'), max("at") FILTER (WHERE "to_status" = 'completed')
    FROM "order_events" WHERE "order_id" = "orders"."id"
  );
--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "due_at" SET NOT NULL;
--> statement-breakpoint
CREATE INDEX "orders_by_store" ON "orders" ("store_id", "created_at", "seq") WHERE "store_id" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "orders_by_rider" ON "orders" ("rider_id", "created_at", "seq") WHERE "rider_id" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "orders_by_payment" ON "orders" ("payment_state", "created_at", "seq");
--> statement-breakpoint
CREATE INDEX "orders_scheduled" ON "orders" ("scheduled_for", "seq") WHERE "scheduled_for" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "orders_to_follow_up" ON "orders" ("created_at", "seq") WHERE "follow_up_note" IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "order_notes"
  ADD COLUMN "kind" text DEFAULT 'note' NOT NULL,
  ADD COLUMN "report_digest" text;
--> statement-breakpoint
CREATE UNIQUE INDEX "order_notes_once_a_report" ON "order_notes" ("order_id", "report_digest") WHERE "report_digest" IS NOT NULL;
--> statement-breakpoint
-- An action repeated after the upgrade gets its stored reply, which must have an order's new fields.
UPDATE "stored_replies" SET "reply" = "reply"::jsonb || jsonb_build_object(
  'readyAt', NULL, 'promisedAt', NULL, 'reservedRiderId', NULL, 'reservedRiderName', NULL,
  'undeliveredReason', NULL, 'followUpNote', NULL, 'storeSuspended', false, 'declinedRiderIds', '[]'::jsonb,
  'dueAt', to_char("orders"."due_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'notes', (
    SELECT coalesce(jsonb_agg("note" || '{"kind": "note"}' ORDER BY "place"), '[]')
    FROM jsonb_array_elements("reply"::jsonb -> 'notes') WITH ORDINALITY AS "notes" ("note", "place")
  )
)
FROM "orders" WHERE "orders"."id" = "reply" ->> 'id' AND "reply" -> 'waitingSince' IS NOT NULL;
