import { statusesUnderReview, type ReviewStatus } from '@delivery-ops/domain';
import { count, eq } from 'drizzle-orm';
import { isAnyOf, isOneOf } from '../database/expressions';
import { newestFirst } from '../database/paging';
import { preparedRowQuery, type Slots } from '../database/prepared-query';
import { stores } from '../database/tables/stores';
import { searchedList, searchStatement, type TextSearch } from '../database/text-search';

export type StoreRow = typeof stores.$inferSelect;

export const findStoreStanding = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({ name: stores.name, reviewStatus: stores.reviewStatus })
    .from(stores)
    .where(eq(stores.id, slots.id)),
);

interface StoreSearch extends TextSearch {
  statuses?: ReviewStatus[];
}

export const searchStores = searchStatement((db, slots: Slots<StoreSearch>) => {
  const sort = newestFirst(stores.createdAt, stores.seq);
  const filter = slots.statuses && isAnyOf(stores.reviewStatus, slots.statuses);
  const { where, orderBy } = searchedList(stores, filter, sort, slots);
  return db
    .select()
    .from(stores)
    .where(where)
    .orderBy(...orderBy)
    .limit(slots.rowCount);
});

export const countStoresUnderReview = preparedRowQuery((db) =>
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
