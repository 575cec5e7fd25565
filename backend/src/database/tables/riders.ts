import { MAX_ACTIVE_ORDERS, riderStatuses, vehicles, verticals } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { instant, payeeColumns, sequence } from '../columns';
import { searchText } from '../search';

export const riders = pgTable(
  'riders',
  {
    id: text().primaryKey(),
    seq: sequence(),
    name: text().notNull(),
    phone: text().notNull(),
    searchText: searchText({ words: ['name'], numbers: 'phone' }),
    vehicle: text({ enum: vehicles }).notNull(),
    verticals: text({ enum: verticals }).array().notNull().default([]),
    status: text({ enum: riderStatuses }).notNull().default('active'),
    /** What the rider last said. Silence overrules it. */
    reportedOnline: boolean().notNull().default(false),
    lat: doublePrecision(),
    lng: doublePrecision(),
    lastSeenAt: instant(),
    locatedAt: instant(),
    /** The last report's time by the rider's own phone, whose clock may be wrong. */
    phoneTime: instant(),
    /** Set while the rider reports being offline, which moves `lastSeenAt` too. */
    offlineSince: instant(),
    activeOrderCount: integer().notNull().default(0),
    completedCount: integer().notNull().default(0),
    rating: doublePrecision().notNull().default(0),
    ...payeeColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('riders_newest').on(table.createdAt, table.seq),
    check(
      'riders_active_order_count',
      sql`${table.activeOrderCount} between 0 and ${sql.raw(String(MAX_ACTIVE_ORDERS))}`,
    ),
  ],
);
