import type { DaySpan, Instant, PayableType, PaymentAttempt } from '@delivery-ops/domain';
import { and, eq, getTableColumns, gte, lt, lte, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isAnyOf, isOneOf, isoTime, jsonList } from '../database/expressions';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { paymentAttempts as attempts } from '../database/tables/payments';
import { staffNameOf } from './staff';

export type AttemptRow = typeof attempts.$inferSelect;
export type AttemptOwner = Pick<AttemptRow, 'entityType' | 'entityId'>;

export const insertAttempt = preparedQuery((db, slots: Slots<typeof attempts.$inferInsert>) =>
  db.insert(attempts).values(slots).returning(),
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

export const findAttemptsOf = preparedQuery((db, slots: Slots<AttemptOwner>) =>
  db
    .select()
    .from(attempts)
    .where(and(eq(attempts.entityType, slots.entityType), eq(attempts.entityId, slots.entityId)))
    .orderBy(attempts.number),
);

export const findAcknowledgedRefs = preparedQuery((db, slots: Slots<DaySpan>) =>
  db
    .select({ ref: attempts.ref })
    .from(attempts)
    .where(
      and(
        gte(attempts.createdAt, slots.from),
        lt(attempts.createdAt, slots.until),
        eq(attempts.acknowledged, true),
      ),
    ),
);

export const lockDueAttempts = preparedQuery(
  (db, slots: Slots<{ dueBy: Instant; limit: number }>) =>
    db
      .select()
      .from(attempts)
      .where(and(isOneOf(attempts.state, ['open']), lte(attempts.nextCheckAt, slots.dueBy)))
      .orderBy(attempts.nextCheckAt)
      .limit(slots.limit)
      .for('no key update', { skipLocked: true }),
);

export const updateAttempt = preparedQuery(
  (db, { ref, ...changed }: Slots<Pick<AttemptRow, 'ref'> & Partial<AttemptRow>>) =>
    db.update(attempts).set(changed).where(eq(attempts.ref, ref)),
);

/** A record's attempts as one column of its detail query. */
export function attemptLogOf(type: PayableType, id: SQLWrapper): SQL<PaymentAttempt[]> {
  return jsonList<PaymentAttempt>(
    {
      ref: attempts.ref,
      number: attempts.number,
      state: attempts.state,
      providerRef: attempts.providerRef,
      reason: attempts.reason,
      staffName: staffNameOf(attempts.staffId),
      createdAt: isoTime(attempts.createdAt),
      settledAt: isoTime(attempts.settledAt),
    },
    {
      from: attempts,
      where: and(isOneOf(attempts.entityType, [type]), eq(attempts.entityId, id)),
      orderBy: attempts.number,
    },
  );
}
