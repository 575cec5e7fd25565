import { z } from 'zod';
import { instant } from '../fields';
import { money } from '../money';

export const providerFloat = z.object({
  amount: money.nullable().describe('At most a minute old. Null if unknown, or if there is none'),
  committed: money.describe('Bills and payouts that were sent and have no outcome yet'),
  hoursLeft: z.number().nullable().describe("For the rest, at the last hour's rate of bills"),
});
export type ProviderFloat = z.infer<typeof providerFloat>;

const providerOutage = z.object({
  since: instant,
  bills: z.int().describe('Pending now, like `payouts`'),
  payouts: z.int(),
  amount: money.describe('Of those bills and payouts'),
});
export type ProviderOutage = z.infer<typeof providerOutage>;

export const providerHealth = z.object({
  outage: providerOutage.nullable().describe('Null while the provider answers'),
  float: providerFloat,
});
export type ProviderHealth = z.infer<typeof providerHealth>;
