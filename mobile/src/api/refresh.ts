import { routes, type LiveMessage, type Page, type RouteSpec } from '@delivery-ops/domain';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient, type ReadKey } from './cache';

type Change = Extract<LiveMessage, { type: 'changed' }>['changes'][number];

const REST_PER_PAGE_MS = 400;
/** A page of thousands, as of all online riders, takes a phone a while to digest. */
const REST_PER_ROW_MS = 1;

function restAfter({ state }: Query): number {
  const pages = (state.data as Partial<InfiniteData<Page<unknown>>> | undefined)?.pages ?? [];
  const rows = pages.reduce((sum, { items }) => sum + items.length, 0);
  return Math.max(REST_PER_PAGE_MS * Math.max(1, pages.length), REST_PER_ROW_MS * rows);
}

/** The reads being refreshed, and whether each has been outdated again meanwhile. */
const refreshing = new Map<Query, boolean>();

/**
 * Fetches a read again at once, then rests, so that a burst of changes costs a bounded number of
 * requests. A read that no visible screen uses is only marked as outdated.
 */
async function refresh(query: Query): Promise<void> {
  if (refreshing.has(query)) {
    refreshing.set(query, true);
    return;
  }
  refreshing.set(query, false);
  do {
    // A reply already on its way may have been made before the change.
    if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
    refreshing.set(query, false);
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    await new Promise((resume) => setTimeout(resume, restAfter(query)));
  } while (refreshing.get(query));
  refreshing.delete(query);
}

function outdates({ topic, ids }: Change, [name, { params }]: ReadKey): boolean {
  const route: RouteSpec = routes[name];
  const concernsRecord = !ids || !params?.id || ids.includes(params.id);
  return concernsRecord && (route.refreshOn?.includes(topic) ?? false);
}

/** Refreshes the reads that these changes outdate or, given none, every read. */
export function refreshReads(changes?: readonly Change[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (!changes || changes.some((change) => outdates(change, query.queryKey as ReadKey))) {
      void refresh(query);
    }
  }
}
