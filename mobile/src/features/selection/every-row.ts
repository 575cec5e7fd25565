import { limits, type Page } from '@delivery-ops/domain';
import { toast } from '../../components/Toasts';

/** Follows a list's pages, for Select all, until it has as many rows as one bulk call takes. */
export async function everyRow<Item>(
  readPage: (page: { limit: number; cursor?: string }) => Promise<Page<Item>>,
  most: number = limits.recordsPerBulkCall,
): Promise<Item[]> {
  const rows: Item[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await readPage({ limit: limits.rowsPerPage, cursor });
    rows.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor && rows.length < most);
  if (cursor || rows.length > most) {
    toast.success(`Selected the first ${most.toLocaleString('en')}, the most for one go`);
  }
  return rows.slice(0, most);
}
