import { billCategories, billStatuses } from '@delivery-ops/domain';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money, paymentColumns, sequence } from '../columns';
import { searchIndex, searchText } from '../search';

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
    productCode: text(),
    customerPhone: text(),
    amount: money().notNull(),
    createdAt: instant().notNull(),
    ...paymentColumns.bill,

    // The rest is derived from the bill's history, and is kept for lists.
    status: text({ enum: billStatuses }).notNull().default('pending'),
    version: integer().notNull().default(0),
    attempts: integer().notNull().default(0),
    providerRef: text(),
    reason: text(),
    hasOpenCase: boolean().notNull().default(false),
    waitingSince: instant(),
    attentionSince: instant(),
    /** Our refs and the provider's, of every attempt. */
    attemptRefs: text().notNull().default(''),
    searchText: searchText({
      words: ['id', 'customer_name', 'customer_ref', 'provider_ref'],
      numbers: "attempt_refs || coalesce(customer_phone, '')",
    }),
  },
  (table) => [
    index('bill_payments_newest').on(table.createdAt, table.seq),
    index('bill_payments_by_status').on(table.status, table.createdAt, table.seq),
    index('bill_payments_by_category').on(table.category, table.createdAt, table.seq),
    index('bill_payments_by_biller').on(table.billerName, table.createdAt, table.seq),
    // Without the pending bills, whose every change would write all their keys again.
    searchIndex('bill_payments_by_text', { words: table.searchText, time: table.createdAt }).where(
      sql`${table.status} <> 'pending'`,
    ),
    index('bill_payments_waiting')
      .on(table.waitingSince, table.seq)
      .where(isNotNull(table.attentionSince)),
    index('bill_payments_by_ref').on(table.refStem),
    index('bill_payments_outdated').on(table.recomputeAt).where(isNotNull(table.recomputeAt)),
    check('bill_payments_amount', sql`${table.amount} > 0`),
  ],
);
