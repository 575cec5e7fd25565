import { z } from 'zod';
import { instant } from '../fields';
import { money } from '../money';

/** In rank order: an attempt's state is the highest that was observed. */
export const attemptStates = ['open', 'failed', 'delivered', 'reversed'] as const;
export const attemptState = z.enum(attemptStates);
export type AttemptState = z.infer<typeof attemptState>;

/** The records whose money goes through the payment provider. */
export const paymentTypes = ['billPayment', 'withdrawal'] as const;
export type PaymentType = (typeof paymentTypes)[number];

export const paymentAttempt = z.object({
  ref: z.string().describe('Our reference, one for each attempt'),
  number: z.int(),
  state: attemptState,
  providerRef: z.string().nullable(),
  reason: z.string().nullable().describe("The provider's words for a failure or reversal"),
  staffName: z.string().nullable().describe('Who started it, unless the platform did'),
  createdAt: instant,
  settledAt: instant.nullable(),
});
export type PaymentAttempt = z.infer<typeof paymentAttempt>;

export const attemptStep = paymentAttempt
  .pick({ state: true, reason: true })
  .extend({ at: instant });
export type AttemptStep = z.infer<typeof attemptStep>;

/**
 * A bill's entries are all positive, and we hold its `collection` − `delivery` + `reversal` − `refund`.
 * It has a delivery while it is a success: what the provider pays beyond that is in cases.
 */
export const billEntryKinds = ['collection', 'delivery', 'reversal', 'refund'] as const;

/**
 * Signed, so that they add up to a store's or rider's balance. A `debit` takes a payout that had no
 * reserve. Only the upgrade from 0.1.0 makes an `adjustment`, for a debit that had been recovered by hand.
 */
export const balanceEntryKinds = ['earning', 'reserve', 'release', 'debit', 'adjustment'] as const;

export const ledgerKinds = [...billEntryKinds, ...balanceEntryKinds] as const;
export type LedgerKind = (typeof ledgerKinds)[number];

export const caseCauses = [
  'deliveredAfterRefund',
  'deliveredTwice',
  'deliveredAfterRelease',
  'deliveredWithoutApproval',
  'deliveredAfterReversal',
  'amountDiffers',
  'failedAfterDelivery',
  'forgottenByProvider',
  'unknownOperation',
  'statementDiffers',
  'statementAmountDiffers',
  'notInStatement',
] as const;
export type CaseCause = (typeof caseCauses)[number];

export const caseOutcomes = ['recovered', 'writtenOff', 'corrected'] as const;
export const caseOutcome = z.enum(caseOutcomes);
export type CaseOutcome = z.infer<typeof caseOutcome>;

/** A case about an operation that we never sent has no record but itself. */
export const caseSubjects = [...paymentTypes, 'paymentCase'] as const;

export const paymentCase = z.object({
  id: z.string(),
  entityType: z.enum(caseSubjects),
  entityId: z.string(),
  ref: z.string().describe('The operation that the case is about'),
  cause: z.enum(caseCauses),
  summary: z.string().describe('What happened, in words'),
  amount: money.describe('The money at risk'),
  openedAt: instant,
  closedAt: instant.nullable(),
  closedByName: z.string().nullable(),
  outcome: caseOutcome.nullable(),
  note: z.string().nullable(),
});
export type PaymentCase = z.infer<typeof paymentCase>;
