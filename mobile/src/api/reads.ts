import type { Page, RouteInput, RouteName, RouteReply, Routes } from '@delivery-ops/domain';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { firstPages, queryClient } from './cache';
import { call } from './client';

type ReadName = {
  [Name in RouteName]: Routes[Name]['method'] extends 'GET' ? Name : never;
}[RouteName];
type ListName = {
  [Name in ReadName]: RouteReply<Name> extends Page<unknown> ? Name : never;
}[ReadName];
type ItemOf<Name extends ListName> = RouteReply<Name> extends Page<infer Item> ? Item : never;

export interface ReadState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends ReadState<readonly Item[]> {
  /** Changes with the filters. */
  identity?: string;
  /** Present while there is a further page. */
  loadMore?: () => void;
  /** For a list that is back at its top: every loaded page is fetched again on each change. */
  forgetFurther?: () => void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Also fetches this often, for answers that change with time alone. */
  refetchInterval?: number;
  /** False spares comparing a large answer with the one before. */
  structuralSharing?: boolean;
}

/** False within a screen that is covered, or in another tab. */
export const ScreenIsFocused = createContext(true);

/** Reads a route, and keeps it current for as long as its screen is in sight. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: RouteInput<Name>,
  options?: ReadOptions,
): ReadState<RouteReply<Name>> {
  const { data, error, refetch } = useQuery<RouteReply<Name>>({
    queryKey: [name, input],
    queryFn: () => call(name, input),
    subscribed: use(ScreenIsFocused),
    ...options,
  });
  return { data, error, refetch };
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

const KEPT_PAGES = 2;

async function keepFirstPages(queryKey: QueryKey): Promise<void> {
  const loaded = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
  if (!loaded || loaded.pages.length <= KEPT_PAGES) return;
  // A refresh that is under way would bring them all back.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, firstPages(loaded, KEPT_PAGES));
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

/** As `useRead`, for a route that answers in pages. */
export function useList<Name extends ListName>(
  name: Name,
  input: RouteInput<Name> & { query: object },
  options?: ReadOptions,
): ListState<ItemOf<Name>> {
  const queryKey = [name, input, 'pages'];
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      call(name, { ...input, query: { ...input.query, cursor } }) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<Name>>,
    subscribed: use(ScreenIsFocused),
    ...options,
  });

  async function loadMore(): Promise<void> {
    // Asking during a live refresh only joins that refresh, so the page is asked for once more.
    const { data: grown, isError } = await fetchNextPage({ cancelRefetch: false });
    if (!isError && (grown?.length ?? 0) <= (data?.length ?? 0)) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    data,
    error,
    refetch,
    identity: hashKey(queryKey),
    loadMore: hasNextPage ? () => void loadMore() : undefined,
    forgetFurther: () => void keepFirstPages(queryKey),
  };
}
