import { z } from 'zod';
import { bankAccount } from '../bank';
import { instant, nameText, phoneNumber, requiredText } from '../fields';
import { money } from '../money';
import { place } from '../places';
import { vertical, verticalList } from '../verticals';
import { openingHours, openingPeriod } from './hours';

export const reviewStatuses = [
  'pendingReview',
  'changesRequested',
  'active',
  'rejected',
  'suspended',
] as const;
export const reviewStatus = z.enum(reviewStatuses);
export type ReviewStatus = z.infer<typeof reviewStatus>;

const storeDocument = z.object({
  kind: requiredText(100),
  url: requiredText(2000).check(
    z.url({ protocol: /^https?$/, error: 'Use a link that starts with https://' }),
  ),
});

const COMMISSION_RANGE = 'Use a number from 0 to 100';

export const storeProfile = z.object({
  name: nameText,
  verticals: verticalList,
  address: place,
  phone: phoneNumber,
  commissionPct: z
    .number(COMMISSION_RANGE)
    .min(0, COMMISSION_RANGE)
    .max(100, COMMISSION_RANGE)
    .multipleOf(0.01, 'Use at most two decimals'),
  hours: openingHours.optional(),
  documents: z.array(storeDocument).max(20, 'At most 20 documents').optional(),
  bank: bankAccount.optional(),
});
export type StoreProfile = z.output<typeof storeProfile>;

export const store = z.object({
  id: z.string(),
  name: z.string(),
  verticals: z.array(vertical),
  address: place,
  phone: z.string(),
  hours: z.array(openingPeriod),
  documents: z.array(storeDocument),
  commissionPct: z.number(),
  reviewStatus,
  reviewNote: z.string().nullable(),
  bankCode: z.string().nullable(),
  accountLast4: z.string().nullable(),
  payoutRecipientRef: z.string().nullable(),
  balance: money,
  version: z.int().describe('Moves with the profile and the review, not with the balance'),
  history: z
    .array(z.object({ change: z.string(), by: z.enum(['staff', 'platform']), at: instant }))
    .describe('The last 20 changes of commission or account, oldest first'),
  createdAt: instant,
});
export type Store = z.infer<typeof store>;
