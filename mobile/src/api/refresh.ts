import {
  liveListOf,
  outdates,
  pacedRefresh,
  patchRead,
  routes,
  type ChangeMessage,
  type CachedRead,
  type Page,
} from '@delivery-ops/domain';
import type { Query, QueryKey } from '@tanstack/react-query';
import { useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';
import { queryClient, type ReadKey } from './cache';
import { hasOutgrownReader } from './lists';

export function readOf({ queryKey }: Query): CachedRead {
  const [route, { params, query }] = queryKey as ReadKey;
  return { route, id: params?.id, query };
}

export const cachedQueries = (): Query[] => queryClient.getQueryCache().getAll();

export function queryOf(queryKey: QueryKey): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey });
}

const refreshers = new WeakMap<Query, () => Promise<void>>();

/** A read that no visible screen uses is only marked as outdated. */
async function fetchAgain(query: Query): Promise<Partial<Page<unknown>>> {
  // A reply already on its way may have been made before the change.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  await queryClient.invalidateQueries({ predicate: (each) => each === query });
  return query.state.data ?? {};
}

export function refresh(query: Query | undefined): void {
  if (!query) return;
  const { route } = readOf(query);
  const paced = refreshers.get(query) ?? pacedRefresh(routes[route], () => fetchAgain(query));
  refreshers.set(query, paced);
  void paced();
}

export function refreshReads(): void {
  cachedQueries().forEach(refresh);
}

/** Live lists hear of it anyway. A record is fetched, since the action's reply may be old by now. */
export function refreshAfterAction(): void {
  const { isPolling } = useConnectivity.getState();
  cachedQueries()
    .filter((query) => isPolling || !liveListOf(readOf(query).route))
    .forEach(refresh);
}

function patched<Data>(query: Query, cached: Data, message: ChangeMessage): Data {
  const timeZone = useSession.getState().staff?.timeZone ?? 'UTC';
  const { data, isOutdated } = patchRead(readOf(query), cached, message, timeZone);
  if (isOutdated) refresh(query);
  return data;
}

/** For each fetch under way, the messages that have come since it began. */
const heardMeanwhile = new Set<ChangeMessage[]>();

/** A reply can be older than messages that overtook it, so those are applied to it as well. */
export async function fetchCurrent<Data>(
  queryKey: QueryKey,
  fetch: () => Promise<Data>,
): Promise<Data> {
  const query = queryOf(queryKey);
  const messages: ChangeMessage[] = [];
  heardMeanwhile.add(messages);
  let data: Data = await fetch().finally(() => heardMeanwhile.delete(messages));
  if (query) for (const message of messages) data = patched(query, data, message);
  return data;
}

/** Brings every cached read up to date with a live message, fetching only where it must. */
export function applyChanges(message: ChangeMessage): void {
  for (const messages of heardMeanwhile) messages.push(message);
  for (const query of cachedQueries()) {
    const { data: cached, isInvalidated, fetchStatus } = query.state;
    if (cached === undefined) {
      const { route, id } = readOf(query);
      const isOutdated = message.changes.some((change) => outdates(change, routes[route], id));
      if (isOutdated && fetchStatus === 'idle') refresh(query);
    } else if (!isInvalidated || query.isActive()) {
      const data = patched(query, cached, message);
      // Unlike `setQueryData`, this leaves a read that is outdated or has failed marked as such.
      if (data !== cached) query.setState({ data, dataUpdatedAt: Date.now() });
      if (hasOutgrownReader(query, cached)) refresh(query);
    }
  }
}
