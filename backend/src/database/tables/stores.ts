import { reviewStatuses, verticals, type Place, type Store } from '@delivery-ops/domain';
import { index, integer, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, payeeColumns, sequence } from '../columns';
import { searchText } from '../search';

export const stores = pgTable(
  'stores',
  {
    id: text().primaryKey(),
    seq: sequence(),
    name: text().notNull(),
    searchText: searchText({ words: ['name'], numbers: 'phone' }),
    verticals: text({ enum: verticals }).array().notNull(),
    address: jsonb().$type<Place>().notNull(),
    phone: text().notNull(),
    hours: jsonb().$type<Store['hours']>().notNull().default([]),
    documents: jsonb().$type<Store['documents']>().notNull().default([]),
    commissionPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    reviewStatus: text({ enum: reviewStatuses }).notNull(),
    reviewNote: text(),
    version: integer().notNull().default(1),
    history: jsonb().$type<Store['history']>().notNull().default([]),
    /** The platform's own latest value of each field, which staff may since have changed. */
    lastSubmission: jsonb().$type<Partial<Store>>().notNull().default({}),
    ...payeeColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('stores_by_status').on(table.reviewStatus, table.createdAt, table.seq),
    index('stores_newest').on(table.createdAt, table.seq),
  ],
);
