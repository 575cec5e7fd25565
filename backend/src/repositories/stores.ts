import { eq } from 'drizzle-orm';
import { rowStatement, type Slots } from '../database/statement';
import { stores } from '../database/tables/stores';

export const findStoreStanding = rowStatement((db, slots: Slots<{ id: string }>) =>
  db
    .select({ name: stores.name, reviewStatus: stores.reviewStatus })
    .from(stores)
    .where(eq(stores.id, slots.id)),
);
