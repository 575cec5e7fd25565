import { z } from 'zod';
import { instant, recordId } from '../fields';
import { amount, currencyCode, money } from '../money';
import { attemptStep, paymentAttempt, paymentCase } from '../payments/schemas';

export const ownerTypes = ['store', 'rider'] as const;
const ownerType = z.enum(ownerTypes);
export type OwnerType = z.infer<typeof ownerType>;

/** Approval starts the payout in the same step, so no withdrawal rests at "approved". */
export const withdrawalStatuses = ['pending', 'processing', 'paid', 'failed', 'rejected'] as const;
const withdrawalStatus = z.enum(withdrawalStatuses);
export type WithdrawalStatus = z.infer<typeof withdrawalStatus>;

export const withdrawal = z.object({
  id: z.string(),
  ownerType,
  ownerId: z.string(),
  ownerName: z.string(),
  ownerIsSuspended: z.boolean(),
  ownerHasOpenCase: z.boolean(),
  bankChangedAt: instant.nullable().describe('When the owner last replaced their account'),
  amount: money,
  currency: z.string(),
  availableBalance: money.describe(
    "The owner's balance now, with reserves already taken off. It can be below zero",
  ),
  status: withdrawalStatus,
  reason: z.string().nullable().describe('Why it was rejected, or why its payout failed'),
  providerRef: z.string().nullable(),
  decidedBy: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});
export type Withdrawal = z.infer<typeof withdrawal>;

export const withdrawalDetail = withdrawal.extend({
  decidedByName: z.string().nullable(),
  accountLast4: z.string().describe('Of the account that the request was made with'),
  rejectionReason: z.string().nullable(),
  payoutSteps: z
    .array(attemptStep)
    .describe('Every state that the payout has reached, oldest first'),
  attemptLog: z.array(paymentAttempt),
  cases: z.array(paymentCase),
});
export type WithdrawalDetail = z.infer<typeof withdrawalDetail>;

export const earning = z.object({ id: recordId, ownerType, ownerId: recordId, amount });
export type Earning = z.output<typeof earning>;

export const newWithdrawal = earning.extend({ currency: currencyCode });
export type NewWithdrawal = z.output<typeof newWithdrawal>;
