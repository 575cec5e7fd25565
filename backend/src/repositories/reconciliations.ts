import type { DaySpan } from '@delivery-ops/domain';
import { and, desc, eq, gte, isNull, lt, lte, not, or } from 'drizzle-orm';
import { preparedRowQuery, type Slots } from '../database/prepared-query';
import { reconciliations as runs } from '../database/tables/finance';

export type ReconciliationRow = typeof runs.$inferSelect;

const isUnfinished = not(runs.done);

/** Gives nothing while another run holds the lease. */
export const claimReconciliation = preparedRowQuery(
  (db, slots: Slots<Omit<ReconciliationRow, 'seq' | 'done' | 'failure'>>) =>
    db
      .insert(runs)
      .values({ ...slots, done: false })
      .onConflictDoUpdate({
        target: runs.done,
        targetWhere: isUnfinished,
        set: { ...slots, failure: null },
        setWhere: or(isNull(runs.leaseUntil), lte(runs.leaseUntil, slots.ranAt)),
      })
      .returning(),
);

/** Gives nothing if the run has been taken over. */
export const updateOwnReconciliation = preparedRowQuery(
  (
    db,
    {
      seq,
      ranAt,
      ...changed
    }: Slots<Pick<ReconciliationRow, 'seq' | 'ranAt'> & Partial<ReconciliationRow>>,
  ) =>
    db
      .update(runs)
      .set(changed)
      .where(and(eq(runs.seq, seq), eq(runs.ranAt, ranAt)))
      .returning({ seq: runs.seq }),
);

export const findReconciliation = preparedRowQuery((db, slots: Slots<{ seq: number }>) =>
  db.select().from(runs).where(eq(runs.seq, slots.seq)),
);

export const findUnfinishedReconciliation = preparedRowQuery((db) =>
  db.select().from(runs).where(isUnfinished),
);

/** Of those that finished. */
export const findLatestReconciliation = preparedRowQuery(
  (db, { from, until }: Slots<Partial<DaySpan>>) =>
    db
      .select()
      .from(runs)
      .where(
        and(eq(runs.done, true), from && gte(runs.ranAt, from), until && lt(runs.ranAt, until)),
      )
      .orderBy(desc(runs.ranAt))
      .limit(1),
);
