import { billCategories, billStatuses } from '@delivery-ops/domain';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';
import { searchKeys } from '../text-search';

export const billPayments = pgTable(
  'bill_payments',
  {
    id: text().primaryKey(),
    seq: sequence(),
    customerId: text().notNull(),
    customerName: text().notNull(),
    category: text({ enum: billCategories }).notNull(),
    billerName: text().notNull(),
    customerRef: text().notNull(),
    amount: money().notNull(),
    createdAt: instant().notNull(),

    // The rest follows from the bill's attempts, refund and cases, and is kept for lists.
    status: text({ enum: billStatuses }).notNull().default('pending'),
    statusSince: instant().notNull(),
    version: integer().notNull().default(0),
    attempts: integer().notNull().default(0),
    providerRef: text(),
    reason: text(),
    hasOpenCase: boolean().notNull().default(false),
    waitingSince: instant(),
    attentionSince: instant(),
    alertedAsPending: boolean().notNull().default(false),
    searchKeys: searchKeys().notNull().default(''),
  },
  (table) => [
    index('bill_payments_newest').on(table.createdAt, table.seq),
    index('bill_payments_by_status').on(table.status, table.createdAt, table.seq),
    index('bill_payments_by_category').on(table.category, table.createdAt, table.seq),
    index('bill_payments_by_biller').on(table.billerName, table.createdAt, table.seq),
    index('bill_payments_by_text').using('gin', table.searchKeys).with({ fastupdate: false }),
    index('bill_payments_waiting')
      .on(table.waitingSince, table.seq)
      .where(isNotNull(table.attentionSince)),
    check('bill_payments_amount', sql`${table.amount} > 0`),
  ],
);
