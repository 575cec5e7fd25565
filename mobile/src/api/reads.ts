import {
  liveListOf,
  routes,
  type CachedRead,
  type Page,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
} from '@delivery-ops/domain';
import { hashKey, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useMemo } from 'react';
import { useOnline } from '../store/connectivity';
import { queryClient } from './cache';
import { call } from './client';
import { fetchRows, growingLists, PAGE_ROWS, scrolledLists, type PageReader } from './lists';
import { fetchCurrent, queryOf, refresh } from './refresh';
import { savedRowOf, savedRowsOf } from './saved-rows';

type ReadName = {
  [Name in RouteName]: Routes[Name]['method'] extends 'GET' ? Name : never;
}[RouteName];
type ListName = {
  [Name in ReadName]: RouteReply<Name> extends Page<unknown> ? Name : never;
}[ReadName];
type ItemOf<Name extends ListName> = RouteReply<Name> extends Page<infer Item> ? Item : never;
/** For `/orders/:id`, a row of `/orders`. */
type RowOf<Name extends ReadName> = {
  [List in ListName]: `${Routes[List]['path']}/:id` extends Routes[Name]['path']
    ? ItemOf<List>
    : never;
}[ListName];

export interface ReadState<Data, Row = unknown> {
  data: Data | undefined;
  /** Offline, what a list showed of a record whose details were never fetched. */
  savedRow?: Row;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends ReadState<readonly Item[]> {
  /** Changes with the filters. */
  identity?: string;
  /** Present while there is a further page. */
  loadMore?: () => void;
  /** A list at its top is fetched again only as far as its first pages. */
  noteScrolled?: (isScrolled: boolean) => void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Also fetches this often, for answers that change with time alone. */
  refetchInterval?: number;
  /** False spares comparing a large answer with the one before. */
  structuralSharing?: boolean;
  /** For a read that has no Retry button: it is tried again after this long, until it succeeds. */
  retryDelay?: number;
}

/** False within a screen that is covered, or in another tab. */
export const ScreenIsVisible = createContext(true);

function useCurrent<Data>(
  queryKey: [ReadName, ...QueryKey],
  fetch: () => Promise<Data>,
  { refetchInterval, ...options }: ReadOptions = {},
): UseQueryResult<Data> {
  const isVisible = use(ScreenIsVisible);

  // The library's own interval starts over at each patch, so in a rush it would never end.
  const everyMs = isVisible && options.enabled !== false ? refetchInterval : undefined;
  const fetchAgain = useEffectEvent(() => refresh(queryOf(queryKey)));
  useEffect(() => {
    if (!everyMs) return;
    const timer = setInterval(fetchAgain, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  const staleTime = refetchInterval ?? (liveListOf(queryKey[0]) && Infinity);
  return useQuery({
    queryKey,
    queryFn: () => fetchCurrent(queryKey, fetch),
    subscribed: isVisible,
    retry: options.retryDelay !== undefined,
    ...(staleTime && { staleTime }),
    ...options,
  });
}

/** Looks in the cache while offline, for a read that has nothing of its own. */
function useSaved<Found>(
  isLacking: boolean,
  read: CachedRead,
  find: (read: CachedRead) => Found,
): Found | undefined {
  const wanted = !useOnline() && isLacking ? JSON.stringify(read) : undefined;
  return useMemo(
    () => (wanted ? find(JSON.parse(wanted) as CachedRead) : undefined),
    [wanted, find],
  );
}

/** Reads a route, and keeps it current for as long as its screen is in sight. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: RouteInput<Name>,
  options?: ReadOptions,
): ReadState<RouteReply<Name>, RowOf<Name>> {
  const { data, error, refetch } = useCurrent([name, input], () => call(name, input), options);
  const id = (input as { params?: { id?: string } }).params?.id;
  const savedRow = useSaved(data === undefined, { route: name, id }, savedRowOf);
  const isWhole = savedRow && routes[name].output.safeParse(savedRow).success;
  return {
    data: isWhole ? (savedRow as RouteReply<Name>) : data,
    savedRow: savedRow as RowOf<Name> | undefined,
    error,
    refetch,
  };
}

/** As `useRead`, for a route that answers in pages. */
export function useList<Name extends ListName>(
  name: Name,
  input: RouteInput<Name> & { query: object },
  options?: ReadOptions,
): ListState<ItemOf<Name>> {
  const queryKey: [Name, object, 'list'] = [name, input, 'list'];
  const readPage: PageReader = (page) =>
    call(name, { ...input, query: { ...input.query, ...page } }) as ReturnType<PageReader>;
  const query = () =>
    queryClient.getQueryCache().build(queryClient, { queryKey: queryKey as QueryKey });
  const { data, error, refetch } = useCurrent(
    queryKey,
    () => fetchRows(query(), readPage),
    options,
  );
  const saved = useSaved(data === undefined, { route: name, query: input.query }, savedRowsOf);

  async function loadMore(): Promise<void> {
    // A fetch that is under way may be this very page, or a refresh that would swallow the wish.
    while (query().state.fetchStatus === 'fetching') await query().promise?.catch(() => undefined);
    const { nextCursor, items = [] } = (query().state.data ?? {}) as Partial<Page<unknown>>;
    if (!nextCursor || items.length >= (data?.items.length ?? 0) + PAGE_ROWS) return;
    growingLists.add(query());
    await refetch();
  }

  return {
    data: (data?.items ?? saved) as ItemOf<Name>[] | undefined,
    error,
    refetch,
    identity: hashKey(queryKey),
    loadMore: data?.nextCursor ? () => void loadMore() : undefined,
    noteScrolled: (isScrolled) => void scrolledLists[isScrolled ? 'add' : 'delete'](query()),
  };
}
