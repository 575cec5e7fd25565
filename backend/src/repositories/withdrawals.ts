import type { DaySpan, Instant, Money, WithdrawalStatus } from '@delivery-ops/domain';
import { and, eq, exists, getTableColumns, gte, isNull, lt, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { instantOf } from '../database/columns';
import { drizzleOptions } from '../database/database';
import { isAnyOf, isOneOf, lookUp, tally } from '../database/expressions';
import { newestFirst, oldestFirst, type PageWindow } from '../database/paging';
import {
  preparedOneRowQuery,
  preparedRowQuery,
  preparedQuery,
  type Slots,
} from '../database/prepared-query';
import { isFound, preparedSearch, type TextSearch } from '../database/search';
import { paymentAttempts, paymentCases } from '../database/tables/payments';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';
import { withdrawals } from '../database/tables/withdrawals';
import { attemptLogOf, isAttemptOf } from './payment-attempts';
import { casesOf } from './payment-cases';
import { observationsOf } from './payment-history';
import { staffNameOf } from './staff';

export type WithdrawalRow = typeof withdrawals.$inferSelect;

const ownedByStore = and(
  isOneOf(withdrawals.ownerType, ['store']),
  eq(stores.id, withdrawals.ownerId),
);
const ownedByRider = and(
  isOneOf(withdrawals.ownerType, ['rider']),
  eq(riders.id, withdrawals.ownerId),
);

const ofOwner = (column: 'name' | 'balance' | 'bankChangedAt') =>
  sql`coalesce(${lookUp(stores[column], ownedByStore)}, ${lookUp(riders[column], ownedByRider)})`;

const sibling = alias(withdrawals, 'sibling');
const openCasesOfOwner = new QueryBuilder(drizzleOptions)
  .select({ id: paymentCases.id })
  .from(paymentCases)
  .innerJoin(sibling, eq(sibling.id, paymentCases.entityId))
  .where(
    and(
      isNull(paymentCases.closedAt),
      isOneOf(paymentCases.entityType, ['withdrawal']),
      eq(sibling.ownerType, withdrawals.ownerType),
      eq(sibling.ownerId, withdrawals.ownerId),
    ),
  );

const ownerStatus = sql`coalesce(
  ${lookUp(stores.reviewStatus, ownedByStore)}, ${lookUp(riders.status, ownedByRider)})`;

const listedColumns = {
  ...getTableColumns(withdrawals),
  ownerName: sql<string>`${ofOwner('name')}`,
  ownerIsSuspended: sql<boolean>`${ownerStatus} = 'suspended'`,
  ownerHasOpenCase: sql<boolean>`${exists(openCasesOfOwner)}`,
  bankChangedAt: ofOwner('bankChangedAt').mapWith((stored: string): Instant | null =>
    instantOf(stored),
  ),
  availableBalance: sql<Money>`${ofOwner('balance')}`,
  providerRef: lookUp(paymentAttempts.providerRef, isAttemptOf('withdrawal', withdrawals.id)),
};

interface WithdrawalSearch extends TextSearch, PageWindow, Partial<DaySpan> {
  /** One status is kept apart from a list, because only then does its index give the order. */
  status?: WithdrawalStatus;
  statuses?: WithdrawalStatus[];
  oldestFirst?: true;
}

const hasFoundOwner = (slots: Slots<TextSearch>) => sql`
  (${withdrawals.ownerType}, ${withdrawals.ownerId}) in (
    select 'store', ${stores.id} from ${stores} where ${isFound(stores, slots)}
    union all select 'rider', ${riders.id} from ${riders} where ${isFound(riders, slots)})`;

export const searchWithdrawals = preparedSearch((db, slots: Slots<WithdrawalSearch>) => {
  const sort = (slots.oldestFirst ? oldestFirst : newestFirst)(
    withdrawals.createdAt,
    withdrawals.seq,
  );
  return db
    .select(listedColumns)
    .from(withdrawals)
    .where(
      and(
        slots.status && eq(withdrawals.status, slots.status),
        slots.from && gte(withdrawals.createdAt, slots.from),
        slots.until && lt(withdrawals.createdAt, slots.until),
        slots.statuses && isAnyOf(withdrawals.status, slots.statuses),
        slots.patterns && hasFoundOwner(slots),
        sort.after(slots),
      ),
    )
    .orderBy(...sort.orderBy)
    .limit(slots.rowCount);
});

export const findWithdrawalDetail = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({
      ...listedColumns,
      decidedByName: staffNameOf(withdrawals.decidedBy),
      observations: observationsOf('withdrawal', withdrawals.id),
      attemptLog: attemptLogOf('withdrawal', withdrawals.id),
      cases: casesOf('withdrawal', withdrawals.id),
    })
    .from(withdrawals)
    .where(eq(withdrawals.id, slots.id)),
);

export const tallyPendingWithdrawals = preparedOneRowQuery((db) =>
  db
    .select(tally(withdrawals.amount))
    .from(withdrawals)
    .where(isOneOf(withdrawals.status, ['pending'])),
);

export const findWithdrawal = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select(listedColumns).from(withdrawals).where(eq(withdrawals.id, slots.id)),
);

export const lockWithdrawal = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select(listedColumns)
    .from(withdrawals)
    .where(eq(withdrawals.id, slots.id))
    .for('no key update'),
);

export const insertWithdrawalIfNew = preparedRowQuery(
  (db, slots: Slots<typeof withdrawals.$inferInsert>) =>
    db.insert(withdrawals).values(slots).onConflictDoNothing().returning({ id: withdrawals.id }),
);

export const updateWithdrawal = preparedQuery(
  (db, { id, ...changed }: Slots<Pick<WithdrawalRow, 'id'> & Partial<WithdrawalRow>>) =>
    db.update(withdrawals).set(changed).where(eq(withdrawals.id, id)),
);
