import { reviewStatuses, verticals, type Place } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, payeeColumns, sequence } from '../columns';

export const stores = pgTable(
  'stores',
  {
    id: text().primaryKey(),
    seq: sequence(),
    name: text().notNull(),
    verticals: text({ enum: verticals }).array().notNull(),
    address: jsonb().$type<Place>().notNull(),
    phone: text().notNull(),
    hours: jsonb().$type<{ day: number; open: string; close: string }[]>().notNull().default([]),
    documents: jsonb().$type<{ kind: string; url: string }[]>().notNull().default([]),
    commissionPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    reviewStatus: text({ enum: reviewStatuses }).notNull(),
    reviewNote: text(),
    ...payeeColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('stores_by_status').on(table.reviewStatus, table.createdAt, table.seq),
    check('stores_balance', sql`${table.balance} >= 0`),
  ],
);
