import type { RouteSpec } from '../route-spec';
import type { TopicChange } from './notices';

const REST_MS = 200;
const REST_PER_ROW_MS = 1;

/** Whether a change outdates a reply of this route, which for a single record has that `id`. */
export function outdates(
  { topic, ids }: TopicChange,
  { refreshOn }: RouteSpec,
  id?: string,
): boolean {
  const concernsRecord = !ids || !id || ids.includes(id);
  return concernsRecord && (refreshOn?.includes(topic) ?? false);
}

/**
 * Makes a refresh that runs at once and then rests, for longer the more it fetched. Calls that
 * come meanwhile become one further run, so a burst of changes costs a bounded number of requests.
 */
export function pacedRefresh(
  { minRefetchMs = REST_MS }: RouteSpec,
  fetch: () => Promise<{ items?: readonly unknown[] }>,
): () => Promise<void> {
  let isOutdated = false;
  let running: Promise<void> | undefined;

  async function catchUp(): Promise<void> {
    try {
      while (isOutdated) {
        isOutdated = false;
        const { items = [] } = await fetch();
        await new Promise((resume) =>
          setTimeout(resume, minRefetchMs + items.length * REST_PER_ROW_MS),
        );
      }
    } finally {
      running = undefined;
    }
  }

  return () => {
    isOutdated = true;
    return (running ??= catchUp());
  };
}
