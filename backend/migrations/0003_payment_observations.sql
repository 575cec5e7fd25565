CREATE TABLE "payment_observations" (
  "ref" text NOT NULL,
  "seq" bigserial NOT NULL,
  "source" text NOT NULL,
  "state" text,
  "contradicts" text,
  "amount" numeric(20, 2),
  "provider_ref" text,
  "reason" text,
  "token" text,
  "at" timestamp (3) with time zone NOT NULL,
  CONSTRAINT "payment_observations_pkey" PRIMARY KEY ("ref", "seq")
);
--> statement-breakpoint
CREATE TRIGGER payment_observations_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payment_observations
FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewrite();
--> statement-breakpoint
ALTER TABLE "bill_payments"
  DROP COLUMN "status_since",
  DROP COLUMN "alerted_as_pending",
  ADD COLUMN "product_code" text,
  ADD COLUMN "customer_phone" text,
  ADD COLUMN "recompute_at" timestamp (3) with time zone,
  ADD COLUMN "ref_stem" text NOT NULL GENERATED ALWAYS AS (left(overlay(overlay(
    left(encode(sha256(('bill/' || id)::bytea), 'hex'), 32) placing '8' from 13) placing '8' from 17
  )::uuid::text, 35)) STORED;
--> statement-breakpoint
ALTER TABLE "withdrawals"
  ADD COLUMN "rejection_reason" text,
  ADD COLUMN "recompute_at" timestamp (3) with time zone,
  ADD COLUMN "ref_stem" text NOT NULL GENERATED ALWAYS AS (left(overlay(overlay(
    left(encode(sha256(('payout/' || id)::bytea), 'hex'), 32) placing '8' from 13) placing '8' from 17
  )::uuid::text, 35)) STORED;
--> statement-breakpoint
UPDATE withdrawals SET rejection_reason = reason WHERE status = 'rejected';
--> statement-breakpoint
ALTER TABLE "stores" DROP CONSTRAINT "stores_balance";
--> statement-breakpoint
ALTER TABLE "riders" DROP CONSTRAINT "riders_balance";
--> statement-breakpoint
ALTER TABLE "ledger_entries" DROP CONSTRAINT "ledger_entries_once";
--> statement-breakpoint
ALTER TABLE "payment_attempts" ALTER COLUMN "next_check_at" DROP NOT NULL;
--> statement-breakpoint
-- Under its old name, a 0.1.0 node left running could still read open attempts and send them.
ALTER TABLE "payment_attempts" RENAME COLUMN "checks" TO "check_count";
--> statement-breakpoint
DROP INDEX "payment_attempts_due";
--> statement-breakpoint

-- What each attempt shows, as the provider's word or as a person's settlement.
WITH attempts AS (
  SELECT *, state <> 'open' AND (NOT acknowledged OR coalesce(reason, '') LIKE 'Settled by %') AS by_hand
  FROM payment_attempts
)
INSERT INTO payment_observations (ref, source, state, provider_ref, reason, token, at)
SELECT ref, CASE WHEN by_hand THEN 'settlement' ELSE 'provider' END, state, provider_ref, reason, token,
  coalesce(settled_at, created_at)
FROM attempts WHERE acknowledged OR by_hand
UNION ALL
SELECT ref, 'provider', 'open', provider_ref, NULL, token, created_at FROM attempts WHERE acknowledged AND by_hand;
--> statement-breakpoint

-- What only a case kept. The state that came with another amount was not kept at all: it is asked for below.
INSERT INTO payment_observations (ref, source, state, contradicts, amount, at)
SELECT ref, 'provider',
  CASE cause WHEN 'failedAfterDelivery' THEN 'failed' WHEN 'amountDiffers' THEN 'open' END,
  CASE cause WHEN 'failedAfterDelivery' THEN 'delivered' END,
  CASE cause WHEN 'amountDiffers' THEN replace(substring(summary FROM '[0-9][0-9,]*\.[0-9]{2}'), ',', '')::numeric END,
  opened_at
FROM payment_cases WHERE cause IN ('failedAfterDelivery', 'amountDiffers', 'forgottenByProvider');
--> statement-breakpoint

-- The earlier steps of a payout: a failure before its delivery, and a delivery before its reversal.
WITH payouts AS (
  SELECT ref, state, settled_at, withdrawals.id, withdrawals.reason
  FROM withdrawals JOIN payment_attempts ON (entity_type, entity_id) = ('withdrawal', withdrawals.id)
), deliveries AS (
  SELECT entity_id, at FROM changes WHERE type = 'withdrawal.changed' AND data ->> 'status' = 'paid'
  UNION ALL
  SELECT entity_id, opened_at FROM payment_cases WHERE cause = 'deliveredAfterRelease'
)
INSERT INTO payment_observations (ref, source, state, reason, at)
SELECT ref, 'provider', 'failed', reason, at
FROM payouts JOIN ledger_entries ON (kind, entity_id) = ('release', payouts.id)
WHERE state IN ('delivered', 'reversed') AND at < settled_at
UNION ALL
SELECT ref, 'provider', 'delivered', NULL, min(at)
FROM payouts JOIN deliveries ON entity_id = payouts.id WHERE state = 'reversed' GROUP BY ref;
--> statement-breakpoint

INSERT INTO ledger_entries (kind, entity_id, owner_type, owner_id, amount, at)
SELECT 'collection', id, 'customer', customer_id, amount, created_at AS at FROM bill_payments
UNION ALL
SELECT 'delivery', id, 'customer', customer_id, amount, min(settled_at)
FROM bill_payments JOIN payment_attempts ON (entity_type, entity_id, state) = ('billPayment', id, 'delivered')
WHERE status = 'success' GROUP BY id
ORDER BY at, 1;
--> statement-breakpoint

-- A payout that was delivered after its amount was returned is now debited. Where its case was closed
-- as recovered, the owner has paid it back already, so the balance stays as it is.
INSERT INTO ledger_entries (kind, entity_id, owner_type, owner_id, amount, staff_id, at)
SELECT entry.kind, withdrawals.id, owner_type, owner_id, entry.sign * withdrawals.amount, closed_by, closed_at
FROM payment_cases
JOIN payment_attempts USING (ref, entity_id)
JOIN withdrawals ON withdrawals.id = entity_id
CROSS JOIN (VALUES ('adjustment', 1), ('debit', -1)) AS entry (kind, sign)
WHERE cause = 'deliveredAfterRelease' AND outcome = 'recovered' AND state = 'delivered'
ORDER BY closed_at, entry.kind;
--> statement-breakpoint

-- Replies kept for repeated requests get the fields that their routes now promise.
UPDATE stored_replies SET reply = reply::jsonb || jsonb_build_object(
  'ownerIsSuspended', false, 'rejectionReason', reply -> 'reason', 'payoutSteps', '[]'::jsonb)
WHERE reply -> 'ownerHasOpenCase' IS NOT NULL;
--> statement-breakpoint
UPDATE stored_replies SET reply = reply::jsonb || '{"finding": "The provider was asked."}'
WHERE reply -> 'hasToken' IS NOT NULL;
--> statement-breakpoint

-- The server takes these up as soon as it starts.
UPDATE payment_attempts SET next_check_at = NULL WHERE state <> 'open';
--> statement-breakpoint
UPDATE payment_attempts SET next_check_at = created_at
WHERE ref IN (SELECT ref FROM payment_cases WHERE cause = 'amountDiffers');
--> statement-breakpoint
UPDATE bill_payments SET recompute_at = created_at
WHERE id IN (SELECT entity_id FROM payment_attempts WHERE entity_type = 'billPayment' AND state = 'open');
--> statement-breakpoint
UPDATE withdrawals SET recompute_at = created_at
WHERE status = 'processing' OR id IN (SELECT entity_id FROM payment_cases WHERE cause = 'deliveredAfterRelease');
--> statement-breakpoint

CREATE INDEX "bill_payments_by_ref" ON "bill_payments" ("ref_stem");
--> statement-breakpoint
CREATE INDEX "bill_payments_outdated" ON "bill_payments" ("recompute_at") WHERE "recompute_at" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "withdrawals_by_ref" ON "withdrawals" ("ref_stem");
--> statement-breakpoint
CREATE INDEX "withdrawals_outdated" ON "withdrawals" ("recompute_at") WHERE "recompute_at" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "payment_attempts_due" ON "payment_attempts" ("next_check_at") WHERE "next_check_at" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "payment_cases_closed" ON "payment_cases" ("closed_at", "seq") WHERE "closed_at" IS NOT NULL;
--> statement-breakpoint
CREATE INDEX "ledger_entries_by_entity" ON "ledger_entries" ("entity_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_once" ON "ledger_entries" ("kind", "entity_id")
WHERE "kind" IN ('collection', 'refund', 'earning', 'reserve');
