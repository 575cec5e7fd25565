import { z } from 'zod';
import { billActions } from '../bill-payments/rules';
import { bulkReply } from '../bulk';
import { money } from '../money';

export const bulkRunResults = bulkReply.extend({
  id: z.string(),
  done: z.boolean().describe('Until then, `results` lacks the bills that still wait'),
});
export type BulkRunResults = z.infer<typeof bulkRunResults>;

export const bulkRun = z.object({
  id: z.string(),
  action: z.enum(billActions),
  done: z.boolean(),
  total: z.int(),
  succeeded: z.int(),
  refused: z.int(),
});
export type BulkRun = z.infer<typeof bulkRun>;

export const bulkRunTally = bulkRun.extend({
  delivered: z.int().describe('Retried bills as they are now, like `failedAgain` and `pending`'),
  failedAgain: z.int(),
  pending: z.int(),
  items: z
    .array(
      z.object({
        id: z.string(),
        customerName: z.string().nullable(),
        amount: money.nullable(),
        refusal: z.string().nullable(),
        reason: z.string().nullable().describe("The provider's words for the bill's failure"),
      }),
    )
    .describe('The first 50 bills that were refused or failed again'),
});
export type BulkRunTally = z.infer<typeof bulkRunTally>;
