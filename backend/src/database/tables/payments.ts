import {
  attemptStates,
  caseCauses,
  caseOutcomes,
  caseSubjects,
  MAX_BILL_ATTEMPTS,
  payableTypes,
} from '@delivery-ops/domain';
import { between, isNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, json, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { OperationRequest } from '../../providers/payments';
import { instant, money, sequence } from '../columns';

export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    ref: text().primaryKey(),
    entityType: text({ enum: payableTypes }).notNull(),
    entityId: text().notNull(),
    number: integer().notNull(),
    /** Kept whole, so that sending again sends exactly the same. */
    request: json().$type<OperationRequest>().notNull(),
    state: text({ enum: attemptStates }).notNull().default('open'),
    /** Whether the provider has ever shown a record of the ref. */
    acknowledged: boolean().notNull().default(false),
    providerRef: text(),
    reason: text(),
    token: text(),
    checks: integer().notNull().default(0),
    nextCheckAt: instant().notNull(),
    staffId: text(),
    createdAt: instant().notNull(),
    settledAt: instant(),
  },
  (table) => [
    unique('payment_attempts_in_turn').on(table.entityType, table.entityId, table.number),
    index('payment_attempts_newest').on(table.createdAt),
    index('payment_attempts_due')
      .on(table.nextCheckAt)
      .where(sql`${table.state} = 'open'`),
    check('payment_attempts_limit', between(table.number, 1, MAX_BILL_ATTEMPTS).inlineParams()),
  ],
);

export const paymentCases = pgTable(
  'payment_cases',
  {
    id: text().primaryKey(),
    seq: sequence(),
    entityType: text({ enum: caseSubjects }).notNull(),
    entityId: text().notNull(),
    ref: text().notNull(),
    cause: text({ enum: caseCauses }).notNull(),
    summary: text().notNull(),
    amount: money().notNull(),
    openedAt: instant().notNull(),
    closedAt: instant(),
    closedBy: text(),
    outcome: text({ enum: caseOutcomes }),
    note: text(),
  },
  (table) => [
    unique('payment_cases_once').on(table.ref, table.cause),
    index('payment_cases_by_entity').on(table.entityType, table.entityId),
    index('payment_cases_open').on(table.openedAt, table.seq).where(isNull(table.closedAt)),
  ],
);

/** Append-only, by trigger. A record makes each kind of entry at most once. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    seq: sequence().primaryKey(),
    kind: text({ enum: ['refund', 'earning', 'reserve', 'release'] }).notNull(),
    /** The bill, earning or withdrawal behind the entry. */
    entityId: text().notNull(),
    ownerType: text({ enum: ['customer', 'store', 'rider'] }).notNull(),
    ownerId: text().notNull(),
    /** Negative for a reserve. */
    amount: money().notNull(),
    staffId: text(),
    at: instant().notNull(),
  },
  (table) => [
    unique('ledger_entries_once').on(table.kind, table.entityId),
    index('ledger_entries_by_owner').on(table.ownerType, table.ownerId),
  ],
);

export const reconciliations = pgTable(
  'reconciliations',
  {
    seq: sequence().primaryKey(),
    ranAt: instant().notNull(),
    operations: integer().notNull(),
    corrected: integer().notNull(),
    mismatches: integer().notNull(),
  },
  (table) => [index('reconciliations_newest').on(table.ranAt)],
);
