import { z } from 'zod';
import { entityType } from '../audit/schemas';
import { instant } from '../fields';

export const alertCategories = [
  'orderUnassigned',
  'riderOffline',
  'storeSubmitted',
  'withdrawalRequested',
  'withdrawalCase',
  'billPaymentFailed',
  'billPaymentPending',
  'billPaymentCase',
] as const;
export type AlertCategory = (typeof alertCategories)[number];

export const staffAlert = z.object({
  id: z.string().describe('New for each episode'),
  category: z.enum(alertCategories),
  entityType,
  entityId: z.string().nullable().describe('Null for a case about a payment that we do not know'),
  title: z.string(),
  message: z.string(),
  raisedAt: instant,
});
export type StaffAlert = z.infer<typeof staffAlert>;
