import {
  liveListOf,
  MINUTE,
  MOST_WATCHED_READS,
  outdates,
  routes,
  watchNameOf,
  type RouteName,
} from '@delivery-ops/domain';
import { queryClient } from './cache';
import { cachedQueries, readOf } from './refresh';

/** Lets a screen mount all of its reads first. */
const SETTLE_MS = 100;
const LINGER_MS = 5 * MINUTE;

/** Following a list for a while costs less than fetching it again on return. Positions do not. */
function lingers(route: RouteName): boolean {
  return liveListOf(route) !== undefined && !outdates({ topic: 'positions' }, routes[route]);
}

interface Watching {
  /** Tells the server if what is wanted has changed or, on a new connection, in any case. */
  review(connection?: 'new'): void;
  stop(): void;
}

/** Keeps the server told of the reads in sight, so that it sends records for those alone. */
export function startWatching(send: (json: string) => void): Watching {
  const lastVisibleAt = new Map<string, number>();
  let told = '';
  let settling: ReturnType<typeof setTimeout> | undefined;

  function review(connection?: 'new'): void {
    const visible = cachedQueries()
      .filter((query) => query.isActive())
      .map(readOf);
    for (const { route } of visible) if (lingers(route)) lastVisibleAt.set(route, Date.now());
    for (const [name, at] of lastVisibleAt)
      if (at < Date.now() - LINGER_MS) lastVisibleAt.delete(name);

    const names = new Set([
      ...lastVisibleAt.keys(),
      ...visible.flatMap((read) => watchNameOf(read) ?? []),
    ]);
    const message = JSON.stringify({ watch: [...names].slice(0, MOST_WATCHED_READS) });
    if (message !== told || connection === 'new') send(message);
    told = message;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'observerAdded' && type !== 'observerRemoved') return;
    clearTimeout(settling);
    settling = setTimeout(() => review(), SETTLE_MS);
  });

  return {
    review,
    stop() {
      unsubscribe();
      clearTimeout(settling);
    },
  };
}
