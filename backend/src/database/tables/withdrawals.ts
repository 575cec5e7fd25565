import { ownerTypes, withdrawalStatuses } from '@delivery-ops/domain';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money, paymentColumns, sequence } from '../columns';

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
    decidedBy: text(),
    decidedAt: instant(),
    rejectionReason: text(),
    createdAt: instant().notNull(),
    ...paymentColumns.payout,

    // The rest is derived from the withdrawal's history, and is kept for lists.
    status: text({ enum: withdrawalStatuses }).notNull().default('pending'),
    reason: text(),
  },
  (table) => [
    index('withdrawals_newest').on(table.createdAt, table.seq),
    index('withdrawals_by_status').on(table.status, table.createdAt, table.seq),
    index('withdrawals_by_owner').on(table.ownerId),
    index('withdrawals_by_ref').on(table.refStem),
    index('withdrawals_outdated').on(table.recomputeAt).where(isNotNull(table.recomputeAt)),
  ],
);
