import { z } from 'zod';
import { limits } from './limits';

export const pageQuery = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.rowsPerPage, `At most ${limits.rowsPerPage} rows a page`)
    .default(50),
  cursor: z.string().max(200).optional().describe("The previous page's nextCursor"),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
