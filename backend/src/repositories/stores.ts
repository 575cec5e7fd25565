import { statusesUnderReview, type ReviewStatus } from '@delivery-ops/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import { isAnyOf, isOneOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import {
  preparedQuery,
  preparedOneRowQuery,
  preparedRowQuery,
  type Slots,
} from '../database/prepared-query';
import { isFound, type TextSearch } from '../database/search';
import { stores } from '../database/tables/stores';

export type StoreRow = typeof stores.$inferSelect;

export const findStoreStatus = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({ name: stores.name, reviewStatus: stores.reviewStatus })
    .from(stores)
    .where(eq(stores.id, slots.id)),
);

interface StoreSearch extends PageWindow, TextSearch {
  statuses?: ReviewStatus[];
}

const newest = newestFirst(stores.createdAt, stores.seq);

export const searchStores = preparedQuery((db, slots: Slots<StoreSearch>) =>
  db
    .select()
    .from(stores)
    .where(
      and(
        slots.statuses && isAnyOf(stores.reviewStatus, slots.statuses),
        isFound(stores, slots),
        newest.after(slots),
      ),
    )
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);

export const findStoresByNameOrPhone = preparedQuery(
  (db, slots: Slots<{ namePatterns: string[]; phoneEnding: string }>) =>
    db
      .select()
      .from(stores)
      .where(
        sql`${isFound(stores, { patterns: slots.namePatterns })} or ${stores.phone} like '%' || ${slots.phoneEnding}`,
      )
      .orderBy(...newest.orderBy),
);

export const countStoresUnderReview = preparedOneRowQuery((db) =>
  db
    .select({ count: count() })
    .from(stores)
    .where(isOneOf(stores.reviewStatus, statusesUnderReview)),
);

export const findStore = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(stores).where(eq(stores.id, slots.id)),
);

export const lockStore = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(stores).where(eq(stores.id, slots.id)).for('no key update'),
);

export const insertStoreIfNew = preparedRowQuery((db, slots: Slots<typeof stores.$inferInsert>) =>
  db.insert(stores).values(slots).onConflictDoNothing().returning(),
);

export const updateStore = preparedRowQuery(
  (db, { id, ...changed }: Slots<Pick<StoreRow, 'id'> & Partial<StoreRow>>) =>
    db.update(stores).set(changed).where(eq(stores.id, id)).returning(),
);
