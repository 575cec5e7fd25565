import type { Instant } from '@delivery-ops/domain';
import { and, between, desc, eq, gt, not, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { countWhere, isOneOf, tally } from '../database/expressions';
import { preparedOneRowQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { billPayments as bills } from '../database/tables/bill-payments';
import { paymentAttempts as attempts } from '../database/tables/payments';
import { providerHealth as health } from '../database/tables/provider-health';
import { isAttemptOfBill } from './bill-payments';

const isOpen = isOneOf(attempts.state, ['open']);

export const findProviderHealth = preparedRowQuery((db) => db.select().from(health));

export async function saveProviderHealth(db: Db, heard: typeof health.$inferInsert): Promise<void> {
  await db.insert(health).values(heard).onConflictDoUpdate({ target: health.id, set: heard });
}

export const findLastAcknowledgedAttempt = preparedRowQuery((db) =>
  db
    .select({ ref: attempts.ref, createdAt: attempts.createdAt, settledAt: attempts.settledAt })
    .from(attempts)
    .where(eq(attempts.acknowledged, true))
    .orderBy(desc(attempts.createdAt))
    .limit(1),
);

export const findFirstUnansweredAttempt = preparedRowQuery(
  (db, slots: Slots<{ after?: Instant }>) =>
    db
      .select({ createdAt: attempts.createdAt })
      .from(attempts)
      .innerJoin(bills, and(isAttemptOfBill, isOneOf(bills.status, ['pending'])))
      .where(
        and(isOpen, not(attempts.acknowledged), slots.after && gt(attempts.createdAt, slots.after)),
      )
      .orderBy(attempts.createdAt)
      .limit(1),
);

export const tallyOpenAttempts = preparedOneRowQuery((db) =>
  db
    .select({
      bills: countWhere(isOneOf(attempts.entityType, ['billPayment'])),
      payouts: countWhere(isOneOf(attempts.entityType, ['withdrawal'])),
      amount: tally(sql`(${attempts.request} ->> 'amount')::numeric`).amount,
    })
    .from(attempts)
    .where(isOpen),
);

export const tallyBillsBetween = preparedOneRowQuery(
  (db, slots: Slots<{ from: Instant; until: Instant }>) =>
    db
      .select(tally(bills.amount))
      .from(bills)
      .where(between(bills.createdAt, slots.from, slots.until)),
);
