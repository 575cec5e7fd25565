import { DAY, SECOND, type Page, type RouteName } from '@delivery-ops/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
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
export type ReadKey = readonly [RouteName, { params?: { id?: string }; query?: object }, 'list'?];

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
const SAVED_ROWS = 100;
const SAVED_CHARACTERS_PER_MS = 100;

type SavedRead = PersistedClient['clientState']['queries'][number];

/** Marked as outdated, since changes go unheard while the app is closed. */
function asSaved(read: SavedRead): SavedRead {
  const list = read.state.data as Partial<Page<unknown>>;
  const data = list.nextCursor ? { ...list, items: list.items?.slice(0, SAVED_ROWS) } : list;
  const state = { ...read.state, data, isInvalidated: true, error: null };
  return { ...read, state: { ...state, status: 'success' } };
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
    .map(asSaved)
    .filter(takesRoom);
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

/** Any change rewrites the whole copy, so the larger it is, the longer the next save waits. */
async function saveAndRest(key: string, copy: string): Promise<void> {
  await cacheStorage.setItem(key, copy);
  await new Promise((resume) => setTimeout(resume, copy.length / SAVED_CHARACTERS_PER_MS));
}

const persister = createAsyncStoragePersister({
  key: 'reads',
  serialize,
  storage: {
    getItem: (key) => cacheStorage.getItem(key),
    setItem: saveAndRest,
    removeItem: (key) => cacheStorage.removeItem(key),
  },
});

/** What was saved for one `cacheKey` is never restored for another. */
export function savedReadsOf(cacheKey: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: `${APP_VERSION} ${cacheKey}`,
    maxAge: 7 * DAY,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  };
}

export function forgetCache(): void {
  queryClient.clear();
  void persister.removeClient();
  forgetDownloads();
}
