import { z } from 'zod';
import { billCategory } from '../bill-payments/schemas';
import { instant, nameText } from '../fields';
import { money } from '../money';

/** One company's airtime can sell while its data is down, so each category counts apart. */
export const biller = z.object({ billerName: nameText, category: billCategory });
export type Biller = z.output<typeof biller>;

export const billerState = z.object({
  billerName: z.string(),
  category: billCategory,
  pausedAt: instant.nullable().describe('Since when the platform should not sell it'),
});
export type BillerState = z.infer<typeof billerState>;

export const billerHealth = billerState.extend({
  delivered: z.int().describe('Attempts started in the last hour, like `failed`'),
  failed: z.int(),
  open: z.int().describe('Attempts of any age that have no outcome yet'),
  hanging: z.int().describe('Those of `open` that are over two minutes old'),
  successRate: z.number().nullable().describe('From 0 to 1, of the attempts that settled or hang'),
  owedCount: z.int().describe('Bills of any age that are failed now'),
  owedAmount: money,
});
export type BillerHealth = z.infer<typeof billerHealth>;
