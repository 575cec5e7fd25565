import {
  attemptStates,
  caseCauses,
  caseOutcomes,
  caseSubjects,
  ledgerKinds,
  MAX_BILL_ATTEMPTS,
  paymentTypes,
} from '@delivery-ops/domain';
import { observationSources } from '@delivery-ops/domain/payments/observations';
import { between, isNotNull, isNull } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { OperationRequest } from '../../providers/payments';
import { instant, money, sequence } from '../columns';
import { isOneOf } from '../expressions';

export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    ref: text().primaryKey(),
    entityType: text({ enum: paymentTypes }).notNull(),
    entityId: text().notNull(),
    number: integer().notNull(),
    /** Kept whole, so that sending again sends exactly the same. */
    request: json().$type<OperationRequest>().notNull(),
    staffId: text(),
    createdAt: instant().notNull(),
    checkCount: integer().notNull().default(0),
    /** When the provider is next asked, if ever. While a call is under way, it is that node's lease. */
    nextCheckAt: instant(),

    // The rest is derived from the attempt's observations.
    state: text({ enum: attemptStates }).notNull().default('open'),
    acknowledged: boolean().notNull().default(false),
    providerRef: text(),
    reason: text(),
    token: text(),
    settledAt: instant(),
  },
  (table) => [
    unique('payment_attempts_in_turn').on(table.entityType, table.entityId, table.number),
    index('payment_attempts_newest').on(table.createdAt),
    index('payment_attempts_by_provider_ref')
      .on(table.providerRef)
      .where(isNotNull(table.providerRef)),
    index('payment_attempts_due').on(table.nextCheckAt).where(isNotNull(table.nextCheckAt)),
    index('payment_attempts_open')
      .on(table.createdAt)
      .where(isOneOf(table.state, ['open'])),
    check('payment_attempts_limit', between(table.number, 1, MAX_BILL_ATTEMPTS).inlineParams()),
  ],
);

/** Append-only, by trigger. */
export const paymentObservations = pgTable(
  'payment_observations',
  {
    ref: text().notNull(),
    seq: sequence(),
    source: text({ enum: observationSources }).notNull(),
    state: text({ enum: attemptStates }),
    contradicts: text({ enum: attemptStates }),
    amount: money(),
    providerRef: text(),
    reason: text(),
    token: text(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ name: 'payment_observations_pkey', columns: [table.ref, table.seq] })],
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
    index('payment_cases_closed').on(table.closedAt, table.seq).where(isNotNull(table.closedAt)),
  ],
);

/** Append-only, by trigger. An entry is dated by when we learned of it, so the past never changes. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    seq: sequence().primaryKey(),
    kind: text({ enum: ledgerKinds }).notNull(),
    /** The bill, earning or withdrawal behind the entry. */
    entityId: text().notNull(),
    ownerType: text({ enum: ['customer', 'store', 'rider'] }).notNull(),
    ownerId: text().notNull(),
    /** Negative for a reserve or a debit. */
    amount: money().notNull(),
    staffId: text(),
    at: instant().notNull(),
  },
  (table) => [
    uniqueIndex('ledger_entries_once')
      .on(table.kind, table.entityId)
      .where(isOneOf(table.kind, ['collection', 'refund', 'earning', 'reserve'])),
    index('ledger_entries_by_entity').on(table.entityId),
    index('ledger_entries_by_owner').on(table.ownerType, table.ownerId, table.at, table.seq),
    index('ledger_entries_in_order').on(table.at, table.seq),
  ],
);
