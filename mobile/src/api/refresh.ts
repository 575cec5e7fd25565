import { outdates, pacedRefresh, routes, type Notice, type Page } from '@delivery-ops/domain';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient, type ReadKey } from './cache';

type Reply = Partial<Page<unknown>>;

const refreshers = new WeakMap<Query, () => Promise<void>>();

/** A read that no visible screen uses is only marked as outdated. */
async function fetchAgain(query: Query): Promise<Reply[]> {
  // A reply already on its way may have been made before the change.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  const data = (query.state.data ?? {}) as Reply | InfiniteData<Reply>;
  return 'pages' in data ? data.pages : [data];
}

/** Refreshes the reads that these changes outdate or, given none, every read. */
export function refreshReads(changes?: readonly Omit<Notice, 'area'>[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const [name, { params }] = query.queryKey as ReadKey;
    if (changes && !changes.some((change) => outdates(change, routes[name], params?.id))) continue;
    const refresh = refreshers.get(query) ?? pacedRefresh(() => fetchAgain(query));
    refreshers.set(query, refresh);
    void refresh();
  }
}
