ALTER TABLE "alerts" ADD COLUMN "group_name" text;--> statement-breakpoint
UPDATE "alerts" SET "group_name" = "bill_payments"."biller_name"
FROM "bill_payments"
WHERE "alerts"."category" IN ('billPaymentFailed', 'billPaymentPending')
  AND "bill_payments"."id" = "alerts"."entity_id";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "group_id" text GENERATED ALWAYS AS (category || coalesce('/' || group_name, ':' || cause_id)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "alerts_by_group" ON "alerts" USING btree ("group_id","raised_at","seq");
