import { z } from 'zod';
import { instant } from '../fields';
import { money } from '../money';
import { paymentTypes } from '../payments/schemas';

export const tally = z.object({ count: z.int(), amount: money });
export type Tally = z.infer<typeof tally>;

const unreadRows = z.object({
  unread: z.int().describe('Rows that could not be read in full'),
  unreadRows: z.array(z.object({ problem: z.string(), text: z.string() })).describe('The first 50'),
});
export type UnreadRows = z.infer<typeof unreadRows>;

export const reconciliation = unreadRows.extend({
  done: z.boolean().describe('False while it runs, when the counts are those so far'),
  ranAt: instant,
  operations: z.int().describe("How many the provider's statements listed"),
  corrected: z.int().describe('Attempts that the statements moved on'),
  mismatches: z
    .int()
    .describe('Operations that disagreed with ours, and were left with an open case'),
});
export type Reconciliation = z.infer<typeof reconciliation>;

export const reconciliationStatus = z.object({
  latest: reconciliation.nullable().describe('The last run that finished'),
  isRunning: z.boolean(),
  failure: z.string().nullable().describe('Why a run since then did not finish'),
  openCases: tally,
});
export type ReconciliationStatus = z.infer<typeof reconciliationStatus>;

export const differenceKinds = ['state', 'amount', 'notInFile', 'notOurs'] as const;
export type DifferenceKind = (typeof differenceKinds)[number];

const statementDifference = z.object({
  kind: z.enum(differenceKinds),
  reference: z.string().describe('As the file has it, or else ours'),
  summary: z.string(),
  amount: money.describe('The money in question'),
  entityType: z.enum(paymentTypes).optional(),
  entityId: z.string().optional(),
  caseId: z.string().optional().describe('Absent where nothing is left to look into'),
});
export type StatementDifference = z.infer<typeof statementDifference>;

export const statementFile = z.object({
  id: z.string().describe('The same for the same bytes'),
  name: z.string(),
  checkedAt: instant,
  checkedByName: z.string().nullable(),
  firstOperationAt: instant,
  lastOperationAt: instant,
  matched: z.int().describe('The operations in it that are ours'),
  differenceCount: z.int(),
  unread: unreadRows.shape.unread,
});
export type StatementFile = z.infer<typeof statementFile>;

export const statementFileDetail = statementFile.extend({
  ...unreadRows.shape,
  differences: z.array(statementDifference).describe('The first 1,000 of each kind'),
});
export type StatementFileDetail = z.infer<typeof statementFileDetail>;

const holdings = z.object({
  opening: money.describe('Held for customers at the start: pending and failed bills'),
  collected: money,
  delivered: money.describe('Net of reversals'),
  refunded: money,
  closing: money.describe(
    "Held at the end. It comes from the bills' statuses, not from the other four",
  ),
});
export type Holdings = z.infer<typeof holdings>;

export const periodReport = holdings.extend({
  from: z.string(),
  to: z.string(),
  days: z.array(holdings.extend({ date: z.string() })).describe('Those on which money moved'),
  billers: z.array(holdings.extend({ billerName: z.string() })),
  cases: z.object({
    opened: tally,
    recovered: tally,
    writtenOff: tally,
    corrected: tally,
    open: tally,
  }),
  payouts: z.object({ taken: tally, returned: tally }),
});
export type PeriodReport = z.infer<typeof periodReport>;

export const refundDue = z.object({
  id: z.string(),
  code: z.string(),
  amount: money,
  since: instant,
});
export type RefundDue = z.infer<typeof refundDue>;
