import type { Notice } from './live';
import type { RouteSpec } from './route-spec';

const REST_PER_PAGE_MS = 200;
const REST_PER_ROW_MS = 1;

/** Whether a change outdates a reply of this route, which for a single record has that `id`. */
export function outdates(
  { topic, ids }: Omit<Notice, 'area'>,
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
  fetchPages: () => Promise<readonly { items?: readonly unknown[] }[]>,
): () => Promise<void> {
  let isOutdated = false;
  let running: Promise<void> | undefined;

  async function catchUp(): Promise<void> {
    try {
      while (isOutdated) {
        isOutdated = false;
        const pages = await fetchPages();
        const rows = pages.reduce((sum, { items }) => sum + (items?.length ?? 0), 0);
        const restMs = pages.length * REST_PER_PAGE_MS + rows * REST_PER_ROW_MS;
        await new Promise((resume) => setTimeout(resume, restMs));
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
