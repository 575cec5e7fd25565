import type { Instant, Money } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { customType, text } from 'drizzle-orm/pg-core';

/** Lists hold hundreds of times, and `Date` costs six times as much as respelling one in UTC. */
export function instantOf(stored: string): Instant {
  if (!stored.endsWith('+00')) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0')}Z`;
}

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: instantOf,
});

/** Wider than one amount may be, so that balances and sums fit. */
export const money = customType<{ data: Money }>({ dataType: () => 'numeric(20, 2)' });

/** Arrival order, which breaks ties in time when paging. */
export const sequence = customType<{
  data: number;
  driverData: string;
  notNull: true;
  default: true;
}>({ dataType: () => 'bigserial', fromDriver: Number });

/** What stores and riders both have in order to be paid. The full account number is never kept. */
export const payeeColumns = {
  balance: money().notNull().default('0.00'),
  bankCode: text(),
  accountLast4: text(),
  payoutRecipientRef: text(),
  bankChangedAt: instant(),
};

/**
 * A name-based UUID of the record, less its last digit, which is the attempt's number. It must never
 * change: after a restore, only this leads a record back to what the provider has paid for it.
 */
function refStemOf(kind: string) {
  const digest = `left(encode(sha256(('${kind}/' || id)::bytea), 'hex'), 32)`;
  const version8 = `overlay(overlay(${digest} placing '8' from 13) placing '8' from 17)`;
  return text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`left(${version8}::uuid::text, 35)`));
}

/** What bills and withdrawals both have. `recomputeAt` is when time alone changes what is derived. */
export const paymentColumns = {
  bill: { refStem: refStemOf('bill'), recomputeAt: instant() },
  payout: { refStem: refStemOf('payout'), recomputeAt: instant() },
};
