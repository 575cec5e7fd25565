import { DAY, SECOND, type RouteName } from '@delivery-ops/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '../config/settings';
import { cacheStorage } from '../services/cache-storage';
import { forgetDownloads } from '../services/downloads';
import { isOnline, useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';

/** A query's key: the route, what was sent to it and, for an endless list, a mark. */
export type ReadKey = readonly [RouteName, { params?: { id?: string } }, 'pages'?];

export const queryClient = new QueryClient({
  defaultOptions: { queries: { staleTime: 30 * SECOND, gcTime: DAY, retry: false } },
});

onlineManager.setEventListener((setOnline) => {
  setOnline(isOnline(useConnectivity.getState()));
  return useConnectivity.subscribe((state) => setOnline(isOnline(state)));
});

/** Android cannot read back a stored value of more than 2 MB. */
const SAVED_CHARACTERS = 1_500_000;
const SAVED_READS = 40;

type SavedRead = PersistedClient['clientState']['queries'][number];

export function firstPages(
  { pages, pageParams }: InfiniteData<unknown>,
  count: number,
): InfiniteData<unknown> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

function firstPageOnly(read: SavedRead): SavedRead {
  if (read.queryKey[2] !== 'pages') return read;
  const data = firstPages(read.state.data as InfiniteData<unknown>, 1);
  return { ...read, state: { ...read.state, data } };
}

function serialize({ clientState, ...stamp }: PersistedClient): string {
  // A save that was already waiting must not bring back what signing out removed.
  const reads = useSession.getState().staff ? clientState.queries : [];
  let room = SAVED_CHARACTERS;
  function takesRoom(read: object): boolean {
    const { length } = JSON.stringify(read);
    if (length > room) return false;
    room -= length;
    return true;
  }
  const queries = [...reads]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, SAVED_READS)
    .map(firstPageOnly)
    .map((read) => ({ ...read, state: { ...read.state, status: 'success', error: null } }))
    .filter(takesRoom);
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: cacheStorage, key: 'reads', serialize });

/** What was saved for one `owner` is never restored for another. */
export function savedReadsOf(owner: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: `${APP_VERSION} ${owner}`,
    maxAge: 7 * DAY,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  };
}

export function forgetCache(): void {
  queryClient.clear();
  void persister.removeClient();
  forgetDownloads();
}
