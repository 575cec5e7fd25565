import { ownerTypes, withdrawalStatuses } from '@delivery-ops/domain';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';

export const withdrawals = pgTable(
  'withdrawals',
  {
    id: text().primaryKey(),
    seq: sequence(),
    ownerType: text({ enum: ownerTypes }).notNull(),
    ownerId: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    /** Copied from the owner, so that a later change of account cannot redirect the payout. */
    recipientRef: text().notNull(),
    accountLast4: text().notNull(),
    status: text({ enum: withdrawalStatuses }).notNull().default('pending'),
    reason: text(),
    decidedBy: text(),
    decidedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('withdrawals_newest').on(table.createdAt, table.seq),
    index('withdrawals_by_status').on(table.status, table.createdAt, table.seq),
  ],
);
