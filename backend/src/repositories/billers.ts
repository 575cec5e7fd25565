import type { AttemptState, Biller, Instant } from '@delivery-ops/domain';
import { and, eq, gte, lt, or } from 'drizzle-orm';
import { countWhere, isOneOf, tally } from '../database/expressions';
import { preparedQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { billPayments as bills } from '../database/tables/bill-payments';
import { pausedBillers as paused } from '../database/tables/billers';
import { paymentAttempts as attempts } from '../database/tables/payments';
import { isAttemptOfBill } from './bill-payments';

const biller = { billerName: bills.billerName, category: bills.category };
const isIn = (...states: AttemptState[]) => isOneOf(attempts.state, states);

export const tallyFailedByBiller = preparedQuery((db) =>
  db
    .select({ ...biller, ...tally(bills.amount) })
    .from(bills)
    .where(isOneOf(bills.status, ['failed']))
    .groupBy(bills.billerName, bills.category),
);

export const countAttemptsByBiller = preparedQuery(
  (db, slots: Slots<{ since: Instant; hangingBefore: Instant }>) =>
    db
      .select({
        ...biller,
        delivered: countWhere(isIn('delivered')),
        failed: countWhere(isIn('failed', 'reversed')),
        open: countWhere(isIn('open')),
        hanging: countWhere(and(isIn('open'), lt(attempts.createdAt, slots.hangingBefore))),
      })
      .from(attempts)
      .innerJoin(bills, isAttemptOfBill)
      .where(or(gte(attempts.createdAt, slots.since), isIn('open')))
      .groupBy(bills.billerName, bills.category),
  // A kept plan would take a third of all attempts to be recent, and read every one.
  { replanWith: 'since' },
);

export const findPausedBillers = preparedQuery((db) => db.select().from(paused));

export const insertPauseIfNew = preparedRowQuery((db, slots: Slots<typeof paused.$inferInsert>) =>
  db.insert(paused).values(slots).onConflictDoNothing().returning(),
);

export const deletePause = preparedRowQuery((db, slots: Slots<Biller>) =>
  db
    .delete(paused)
    .where(and(eq(paused.billerName, slots.billerName), eq(paused.category, slots.category)))
    .returning(),
);
