import { z } from 'zod';
import { customerId, instant, nameText, phoneNumber, recordId, requiredText } from '../fields';
import { reconciliation } from '../finance/schemas';
import { rowSequence } from '../live/lists';
import { amount, money } from '../money';
import { paymentAttempt, paymentCase } from '../payments/schemas';

export const billCategories = ['airtime', 'data', 'electricity', 'tv', 'water'] as const;
export const billCategory = z.enum(billCategories);
export type BillCategory = z.infer<typeof billCategory>;

export const billStatuses = ['pending', 'success', 'failed', 'refunded'] as const;
export const billStatus = z.enum(billStatuses);
export type BillStatus = z.infer<typeof billStatus>;

export const newBillPayment = z.object({
  id: recordId,
  customerId,
  customerName: nameText,
  category: billCategory,
  billerName: nameText,
  customerRef: requiredText(100).describe('The phone, meter or account number'),
  amount,
  productCode: requiredText(100).optional().describe("The vendor's code of the bundle or tariff"),
  customerPhone: phoneNumber.optional(),
  refunded: z
    .boolean()
    .optional()
    .describe('You have already credited the wallet: the bill is neither sent nor credited'),
});
export type NewBillPayment = z.output<typeof newBillPayment>;

export const billPayment = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  category: billCategory,
  billerName: z.string(),
  customerRef: z.string(),
  amount: money,
  status: billStatus,
  providerRef: z.string().nullable(),
  attempts: z.int(),
  reason: z.string().nullable().describe('Why a failed or refunded bill was not delivered'),
  hasOpenCase: z.boolean(),
  attentionSince: instant
    .nullable()
    .describe('From when the bill needs attention. Ahead of now while it is newly pending'),
  waitingSince: instant
    .nullable()
    .describe('The intake of a pending or failed bill, else the start of its open case or attempt'),
  version: z.int(),
  createdAt: instant,
});
export type BillPayment = z.infer<typeof billPayment>;

export const listedBillPayment = billPayment.extend({ seq: rowSequence });

export const billPaymentDetail = billPayment.extend({
  productCode: z.string().nullish(),
  customerPhone: z.string().nullish(),
  attemptLog: z.array(paymentAttempt).describe('Oldest first'),
  refund: z.object({ amount: money, staffName: z.string().nullable(), at: instant }).optional(),
  cases: z.array(paymentCase).describe('Open and closed, oldest first'),
  hasToken: z.boolean().describe('Whether a prepaid token can be asked for'),
});
export type BillPaymentDetail = z.infer<typeof billPaymentDetail>;

export const billTotals = z.object({
  date: z.string(),
  collected: money,
  delivered: money,
  refunded: money,
  pending: money,
  owed: money.describe('Failed, and not yet retried or refunded'),
  reconciliation: reconciliation.nullable().describe('The latest one that covered the day'),
});
export type BillTotals = z.infer<typeof billTotals>;

export const billAttention = z.object({
  count: z.int().describe('Bills that are failed, long pending, or have an open case'),
  amount: money.describe('The sum of those bills'),
  openCases: z.int(),
  amountInCases: money,
});
export type BillAttention = z.infer<typeof billAttention>;
