import type { Instant, PaymentType, PaymentAttempt } from '@delivery-ops/domain';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  lt,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Db } from '../database/database';
import { isAnyOf, isOneOf } from '../database/expressions';
import { jsonList } from '../database/json';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { paymentAttempts as attempts } from '../database/tables/payments';
import { staffNameOf } from './staff';

export type AttemptRow = typeof attempts.$inferSelect;
export type PaymentKey = Pick<AttemptRow, 'entityType' | 'entityId'>;

export function isAttemptOf(type: PaymentType, id: SQLWrapper): SQL | undefined {
  return and(isOneOf(attempts.entityType, [type]), eq(attempts.entityId, id));
}

export const insertAttemptIfNew = preparedRowQuery(
  (db, slots: Slots<typeof attempts.$inferInsert>) =>
    db.insert(attempts).values(slots).onConflictDoNothing({ target: attempts.ref }).returning(),
);

export const findAttempt = preparedRowQuery((db, slots: Slots<{ ref: string }>) =>
  db
    .select({ ...getTableColumns(attempts), staffName: staffNameOf(attempts.staffId) })
    .from(attempts)
    .where(eq(attempts.ref, slots.ref)),
);

export const findAttemptsByRef = preparedQuery((db, slots: Slots<{ refs: string[] }>) =>
  db.select().from(attempts).where(isAnyOf(attempts.ref, slots.refs)),
);

export const findAttemptsOf = preparedQuery((db, slots: Slots<PaymentKey>) =>
  db
    .select()
    .from(attempts)
    .where(and(eq(attempts.entityType, slots.entityType), eq(attempts.entityId, slots.entityId)))
    .orderBy(attempts.number),
);

const refsWhere = (db: Db, condition: SQL | undefined) =>
  db.select({ ref: attempts.ref }).from(attempts).where(condition);

export const findRefsDue = preparedQuery((db, slots: Slots<{ dueBy: Instant }>) =>
  refsWhere(db, lte(attempts.nextCheckAt, slots.dueBy)),
);

export const leaseDueAttempts = preparedQuery(
  (db, slots: Slots<{ dueBy: Instant; limit: number; until: Instant }>) => {
    const due = refsWhere(db, lte(attempts.nextCheckAt, slots.dueBy))
      .orderBy(attempts.nextCheckAt)
      .limit(slots.limit)
      .for('no key update', { skipLocked: true });
    return db
      .update(attempts)
      .set({ nextCheckAt: slots.until, checkCount: sql`${attempts.checkCount} + 1` })
      .where(isAnyOf(attempts.ref, sql`array${due}`))
      .returning();
  },
);

export const extendLeases = preparedQuery(
  (db, slots: Slots<{ refs: string[]; until: Instant }>) => {
    const held = and(isAnyOf(attempts.ref, slots.refs), lt(attempts.nextCheckAt, slots.until));
    return db
      .update(attempts)
      .set({ nextCheckAt: slots.until })
      .where(inArray(attempts.ref, refsWhere(db, held).for('no key update', { skipLocked: true })));
  },
);

/** A settled attempt needs no further check once the provider has answered this one. */
export const scheduleNextCheck = preparedQuery(
  (db, { ref, at, wasAnswered }: Slots<{ ref: string; at: Instant; wasAnswered: boolean }>) => {
    const isNeeded = sql`${attempts.state} = 'open' or not ${wasAnswered}`;
    return db
      .update(attempts)
      .set({ nextCheckAt: sql`case when ${isNeeded} then ${at}::timestamptz end` })
      .where(eq(attempts.ref, ref));
  },
);

export const updateAttempt = preparedQuery(
  (db, { ref, ...changed }: Slots<Pick<AttemptRow, 'ref'> & Partial<AttemptRow>>) =>
    db.update(attempts).set(changed).where(eq(attempts.ref, ref)),
);

/** A record's attempts as one column of its detail query. */
export function attemptLogOf(type: PaymentType, id: SQLWrapper): SQL<PaymentAttempt[]> {
  return jsonList<PaymentAttempt>(
    {
      ref: attempts.ref,
      number: attempts.number,
      state: attempts.state,
      providerRef: attempts.providerRef,
      reason: attempts.reason,
      staffName: staffNameOf(attempts.staffId),
      createdAt: attempts.createdAt,
      settledAt: attempts.settledAt,
    },
    {
      from: attempts,
      where: isAttemptOf(type, id),
      orderBy: attempts.number,
    },
  );
}
