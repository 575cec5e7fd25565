import { reviewStatuses, verticals, type Place, type Store } from '@delivery-ops/domain';
import { index, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, payeeColumns, sequence } from '../columns';
import { searchKeys } from '../text-search';

export const stores = pgTable(
  'stores',
  {
    id: text().primaryKey(),
    seq: sequence(),
    name: text().notNull(),
    searchKeys: searchKeys().notNull(),
    verticals: text({ enum: verticals }).array().notNull(),
    address: jsonb().$type<Place>().notNull(),
    phone: text().notNull(),
    hours: jsonb().$type<Store['hours']>().notNull().default([]),
    documents: jsonb().$type<Store['documents']>().notNull().default([]),
    commissionPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    reviewStatus: text({ enum: reviewStatuses }).notNull(),
    reviewNote: text(),
    ...payeeColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('stores_by_status').on(table.reviewStatus, table.createdAt, table.seq),
    index('stores_newest').on(table.createdAt, table.seq),
    index('stores_by_name').using('gin', table.searchKeys).with({ fastupdate: false }),
  ],
);
