import type { BillStatus, BulkResult, Instant } from '@delivery-ops/domain';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  not,
  or,
  sql,
} from 'drizzle-orm';
import type { Db } from '../database/database';
import { countWhere, isOneOf } from '../database/expressions';
import {
  preparedQuery,
  preparedOneRowQuery,
  preparedRowQuery,
  type Slots,
} from '../database/prepared-query';
import { billPayments as bills } from '../database/tables/bill-payments';
import { bulkRunItems as items, bulkRuns as runs } from '../database/tables/bulk-runs';

export type RunRow = typeof runs.$inferSelect;
export type RunItem = typeof items.$inferSelect;

export async function insertRun(db: Db, run: RunRow, added: RunItem[]): Promise<void> {
  await db.insert(runs).values(run);
  // One parameter instead of thirty thousand, which take Drizzle a third of a second to build.
  await db.execute(sql`
    insert into ${items} (run_id, place, bill_id, version, ok, message)
    select * from json_to_recordset(${JSON.stringify(added)})
      as item ("runId" text, place integer, "billId" text, version integer, ok boolean, message text)`);
}

export const updateRun = preparedQuery(
  (db, { id, ...changed }: Slots<Pick<RunRow, 'id'> & Partial<RunRow>>) =>
    db.update(runs).set(changed).where(eq(runs.id, id)),
);

export const leaseAbandonedRun = preparedRowQuery(
  (db, { now, leasedUntil }: Slots<{ now: Instant; leasedUntil: Instant }>) => {
    const abandoned = db
      .select({ id: runs.id })
      .from(runs)
      .where(and(isNull(runs.finishedAt), lte(runs.leasedUntil, now)))
      .limit(1)
      .for('no key update', { skipLocked: true });
    return db.update(runs).set({ leasedUntil }).where(inArray(runs.id, abandoned)).returning();
  },
);

export const findWaitingItems = preparedQuery((db, slots: Slots<{ runId: string }>) =>
  db
    .select({ ...getTableColumns(items), billerName: bills.billerName })
    .from(items)
    .leftJoin(bills, eq(bills.id, items.billId))
    .where(and(eq(items.runId, slots.runId), isNull(items.ok)))
    .orderBy(items.place),
);

export const findItemIfWaiting = preparedRowQuery(
  (db, { runId, place }: Slots<Pick<RunItem, 'runId' | 'place'>>) =>
    db
      .select({ place: items.place })
      .from(items)
      .where(and(eq(items.runId, runId), eq(items.place, place), isNull(items.ok))),
);

export const saveResultIfWaiting = preparedRowQuery(
  (db, { runId, place, ...result }: Slots<Omit<RunItem, 'billId' | 'version'>>) =>
    db
      .update(items)
      .set(result)
      .where(and(eq(items.runId, runId), eq(items.place, place), isNull(items.ok)))
      .returning({ place: items.place }),
);

export const refuseWaitingItems = preparedQuery(
  (db, { runId, message }: Slots<{ runId: string; message: string }>) =>
    db
      .update(items)
      .set({ ok: false, message })
      .where(and(eq(items.runId, runId), isNull(items.ok)))
      .returning({ place: items.place }),
);

export const findRun = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(runs).where(eq(runs.id, slots.id)),
);

export async function findResults(db: Db, runId: string): Promise<BulkResult[]> {
  const reached = await db
    .select({ id: items.billId, ok: items.ok, message: items.message })
    .from(items)
    .where(and(eq(items.runId, runId), isNotNull(items.ok)))
    .orderBy(items.place);
  return reached.map(({ id, ok, message }) => ({
    id,
    ok: Boolean(ok),
    message: message ?? undefined,
  }));
}

const progress = {
  id: runs.id,
  action: runs.action,
  done: sql<boolean>`${isNotNull(runs.finishedAt)}`,
  total: count(),
  succeeded: countWhere(items.ok),
  refused: countWhere(not(items.ok)),
};

export const findRecentRuns = preparedQuery(
  (db, slots: Slots<{ staffId: string; since: Instant; limit: number }>) =>
    db
      .select(progress)
      .from(runs)
      .innerJoin(items, eq(items.runId, runs.id))
      .where(
        and(
          eq(runs.staffId, slots.staffId),
          or(isNull(runs.finishedAt), gte(runs.finishedAt, slots.since)),
        ),
      )
      .groupBy(runs.id)
      .orderBy(desc(runs.createdAt))
      .limit(slots.limit),
);

const endedAs = (...statuses: BillStatus[]) =>
  and(items.ok, isOneOf(runs.action, ['retry']), isOneOf(bills.status, statuses));
/** A later refund does not change that the retry failed. */
const hasFailedAgain = endedAs('failed', 'refunded');

export const tallyRun = preparedOneRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({
      ...progress,
      delivered: countWhere(endedAs('success')),
      failedAgain: countWhere(hasFailedAgain),
      pending: countWhere(endedAs('pending')),
    })
    .from(runs)
    .innerJoin(items, eq(items.runId, runs.id))
    .leftJoin(bills, eq(bills.id, items.billId))
    .where(eq(runs.id, slots.id))
    .groupBy(runs.id),
);

export const findUnresolvedItems = preparedQuery(
  (db, slots: Slots<{ id: string; limit: number }>) =>
    db
      .select({
        id: items.billId,
        customerName: bills.customerName,
        amount: bills.amount,
        refusal: items.message,
        reason: bills.reason,
      })
      .from(items)
      .innerJoin(runs, eq(runs.id, items.runId))
      .leftJoin(bills, eq(bills.id, items.billId))
      .where(and(eq(items.runId, slots.id), or(not(items.ok), hasFailedAgain)))
      .orderBy(items.ok, items.place)
      .limit(slots.limit),
);
