import { limits, type CachedList, type Page } from '@delivery-ops/domain';
import type { Query } from '@tanstack/react-query';

type Rows = CachedList<{ id?: string }>;
export type PageReader = (page: {
  cursor?: string;
  limit?: number;
}) => Promise<Page<{ id?: string }>>;

/** What the server gives when it is not asked for a number. */
export const PAGE_ROWS = 50;
const ROWS_KEPT_AT_TOP = 2 * PAGE_ROWS;
/** After more arrivals than this, keeping the reader's place is not worth their data. */
const MOST_ARRIVALS = 500;

/** The lists that someone has scrolled down. Fetching one again must reach their place. */
export const scrolledLists = new WeakSet<Query>();
/** The lists whose next fetch is to add a page. */
export const growingLists = new WeakSet<Query>();

function joined(above: Rows | undefined, { items, nextCursor }: Rows): Rows {
  // A row that has moved down the list comes a second time.
  const repeated = new Set(items.map(({ id }) => id));
  const kept = above?.items.filter(({ id }) => !id || !repeated.has(id)) ?? [];
  return { items: [...kept, ...items], nextCursor };
}

/** Fetches a list's next page if that was asked for, and otherwise all that its reader needs. */
export async function fetchRows(query: Query, readPage: PageReader): Promise<Rows> {
  const cached = query.state.data as Rows | undefined;
  const wantsMore = growingLists.delete(query);
  if (wantsMore && cached?.nextCursor && !query.state.isInvalidated) {
    return joined(cached, await readPage({ cursor: cached.nextCursor }));
  }

  const cachedIds = new Set(cached?.items.map(({ id }) => id));
  function rowsLacking(rows: Rows['items']): number {
    if (!scrolledLists.has(query)) return Math.min(cachedIds.size, ROWS_KEPT_AT_TOP) - rows.length;
    const arrivals = Math.min(rows.filter(({ id }) => !cachedIds.has(id)).length, MOST_ARRIVALS);
    const hasPassedThem =
      !cachedIds.has(rows.at(-1)?.id) && rows.some(({ id }) => cachedIds.has(id));
    return hasPassedThem ? 0 : cachedIds.size + arrivals - rows.length;
  }

  let list: Rows | undefined;
  do {
    const lacking = Math.min(rowsLacking(list?.items ?? []), limits.rowsPerPage);
    const limit = lacking > PAGE_ROWS ? lacking : undefined;
    list = joined(list, await readPage({ cursor: list?.nextCursor ?? undefined, limit }));
  } while (list.nextCursor && rowsLacking(list.items) > 0);
  return wantsMore && list.nextCursor
    ? joined(list, await readPage({ cursor: list.nextCursor }))
    : list;
}

/** Left open for a shift, a list would grow without end. Fetching it again cuts it back. */
export function hasOutgrownReader(query: Query, before: unknown): boolean {
  const sizeOf = (data: unknown): number =>
    Math.floor(((data as Partial<Rows>).items?.length ?? 0) / MOST_ARRIVALS);
  return !scrolledLists.has(query) && sizeOf(query.state.data) > sizeOf(before);
}
