import { z } from 'zod';
import { limits } from './limits';

/** The records of a bulk call. `noun` names one of them. */
export function bulkItems<Item extends z.ZodType>(
  item: Item,
  noun: string,
  most: number = limits.recordsPerBulkCall,
): z.ZodArray<Item> {
  return z
    .array(item)
    .min(1, `Choose at least one ${noun}`)
    .max(most, `At most ${most.toLocaleString('en')} ${noun}s in one call`);
}

export const bulkResult = z.object({
  id: z.string(),
  ok: z.boolean(),
  message: z.string().optional().describe('Why it was refused'),
});
export type BulkResult = z.infer<typeof bulkResult>;

export const bulkReply = z.object({ results: z.array(bulkResult) });
export type BulkReply = z.infer<typeof bulkReply>;
