import { z } from 'zod';
import { entityType } from '../audit/schemas';
import { instant } from '../fields';
import { rowSequence } from '../live/lists';

export const alertCategories = [
  'orderUnassigned',
  'riderOffline',
  'storeSubmitted',
  'withdrawalRequested',
  'payoutFailed',
  'payoutPending',
  'withdrawalCase',
  'billPaymentFailed',
  'billPaymentPending',
  'billPaymentCase',
  'providerDown',
  'floatLow',
  'reconciliationFailed',
] as const;
export type AlertCategory = (typeof alertCategories)[number];

export const staffAlert = z.object({
  id: z.string().describe('New for each episode'),
  category: z.enum(alertCategories),
  entityType: entityType.nullable(),
  entityId: z.string().nullable().describe('Null for an alert that is about no record of ours'),
  title: z.string(),
  message: z.string(),
  raisedAt: instant,
});
export type StaffAlert = z.infer<typeof staffAlert>;

/** A row in the bell: one alert, or all the open ones of a category that share a `group`. */
export const alertGroup = staffAlert.extend({
  id: z.string().describe('The same for as long as any of its alerts is open'),
  entityId: z.string().nullable().describe('Null for several alerts, or for one about no record'),
  group: z.string().nullable().describe('What its alerts have in common, such as a biller'),
  count: z.int(),
  raisedAt: instant.describe('Of its newest alert'),
  seq: rowSequence,
});
export type AlertGroup = z.infer<typeof alertGroup>;
