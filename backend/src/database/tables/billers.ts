import { billCategories } from '@delivery-ops/domain';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const pausedBillers = pgTable(
  'paused_billers',
  {
    billerName: text().notNull(),
    category: text({ enum: billCategories }).notNull(),
    pausedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.billerName, table.category] })],
);
