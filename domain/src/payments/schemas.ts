import { z } from 'zod';
import { instant } from '../fields';
import { money } from '../money';

/** In rank order: an attempt only ever moves towards the end. */
export const attemptStates = ['open', 'failed', 'delivered', 'reversed'] as const;
export const attemptState = z.enum(attemptStates);
export type AttemptState = z.infer<typeof attemptState>;

/** The records whose money goes through the payment provider. */
export const payableTypes = ['billPayment', 'withdrawal'] as const;
export type PayableType = (typeof payableTypes)[number];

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

export const caseCauses = [
  'deliveredAfterRefund',
  'deliveredTwice',
  'deliveredAfterRelease',
  'amountDiffers',
  'failedAfterDelivery',
  'forgottenByProvider',
  'unknownOperation',
] as const;
export type CaseCause = (typeof caseCauses)[number];

export const caseOutcomes = ['recovered', 'writtenOff'] as const;
export const caseOutcome = z.enum(caseOutcomes);
export type CaseOutcome = z.infer<typeof caseOutcome>;

/** A case about an operation that we never sent has no record but itself. */
export const caseSubjects = [...payableTypes, 'paymentCase'] as const;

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

export const reconciliation = z.object({
  ranAt: instant,
  operations: z.int().describe("How many the provider's statements listed"),
  corrected: z.int().describe('Attempts that the statements moved on'),
  mismatches: z.int().describe('Operations that disagree with ours. Each has a case'),
});
export type Reconciliation = z.infer<typeof reconciliation>;
