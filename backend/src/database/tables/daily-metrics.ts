import { verticals } from '@delivery-ops/domain';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { money } from '../columns';

/** Derived from the orders alone: rows that are deleted get counted again. */
export const dailyMetrics = pgTable(
  'daily_metrics',
  {
    /** Part of the key, so that a change of business time zone starts a fresh count. */
    timeZone: text().notNull(),
    date: date().notNull(),
    vertical: text({ enum: verticals }).notNull(),
    orderCount: integer().notNull(),
    grossValue: money().notNull(),
    completed: integer().notNull(),
    cancelled: integer().notNull(),
    newCustomers: integer().notNull(),
    avgDeliveryMin: doublePrecision().notNull(),
    /** The day is over and these orders have all finished, so the figures cannot change. */
    settled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.timeZone, table.date, table.vertical] })],
);
