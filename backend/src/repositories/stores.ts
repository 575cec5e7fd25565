import { statusesUnderReview, type ReviewStatus } from '@delivery-ops/domain';
import { and, count, eq, ilike } from 'drizzle-orm';
import { isAnyOf, isOneOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { rowStatement, statement, type Slots } from '../database/statement';
import { stores } from '../database/tables/stores';

export type StoreRow = typeof stores.$inferSelect;

export const findStoreStanding = rowStatement((db, slots: Slots<{ id: string }>) =>
  db
    .select({ name: stores.name, reviewStatus: stores.reviewStatus })
    .from(stores)
    .where(eq(stores.id, slots.id)),
);

interface StoreSearch extends PageWindow {
  statuses?: ReviewStatus[];
  namePattern?: string;
}

export const searchStores = statement((db, slots: Slots<StoreSearch>) => {
  const sort = newestFirst(stores.createdAt, stores.seq);
  return db
    .select()
    .from(stores)
    .where(
      and(
        slots.statuses && isAnyOf(stores.reviewStatus, slots.statuses),
        slots.namePattern && ilike(stores.name, slots.namePattern),
        sort.after(slots),
      ),
    )
    .orderBy(...sort.orderBy)
    .limit(slots.rowCount);
});

export const countStoresUnderReview = rowStatement((db) =>
  db
    .select({ count: count() })
    .from(stores)
    .where(isOneOf(stores.reviewStatus, statusesUnderReview)),
);

export const findStore = rowStatement((db, slots: Slots<{ id: string }>) =>
  db.select().from(stores).where(eq(stores.id, slots.id)),
);

export const lockStore = rowStatement((db, slots: Slots<{ id: string }>) =>
  db.select().from(stores).where(eq(stores.id, slots.id)).for('no key update'),
);

export const insertStoreIfNew = rowStatement((db, slots: Slots<typeof stores.$inferInsert>) =>
  db.insert(stores).values(slots).onConflictDoNothing().returning(),
);

export const updateStore = rowStatement(
  (db, { id, ...changed }: Slots<Pick<StoreRow, 'id'> & Partial<StoreRow>>) =>
    db.update(stores).set(changed).where(eq(stores.id, id)).returning(),
);
