import { withoutBlanks } from '../blank-fields';
import type { Page } from '../paging';
import type { RouteSpec } from '../route-spec';
import { routes } from '../routes';
import {
  matchesFilter,
  rowOrderOf,
  type AnyLiveList,
  type ListedRow,
  type FilterContext,
} from './lists';
import type { ChangeMessage } from './messages';
import { afterMoves } from './positions';
import { liveListOf, watchNameOf, type WatchedRead } from './reads';
import { outdates } from './refreshing';

const FEW_ROWS = 15;

export interface CachedRead extends WatchedRead {
  query?: { limit?: number };
}

/** The rows of a list that have been read so far. */
export interface CachedList<Row = ListedRow> extends Page<Row> {
  /** The row that `nextCursor` continues from, which may since have moved or left. */
  edge?: Row;
}

export interface Patched<Data> {
  data: Data;
  /** The message was not enough: the read must also be fetched again. */
  isOutdated: boolean;
}

type Filter = Record<string, unknown>;
const parsedQueries = new WeakMap<object, { route: string; filter: Filter }>();

/** A query as its route's handler gets it. It is needed for every message, and parsed once. */
export function filterOf({ route, query = {} }: CachedRead): Filter {
  const known = parsedQueries.get(query);
  if (known?.route === route) return known.filter;
  const { query: schema }: RouteSpec = routes[route];
  const filter = (schema?.safeParse(withoutBlanks(schema, query)).data ?? {}) as Filter;
  parsedQueries.set(query, { route, filter });
  return filter;
}

/**
 * What a read holds once a live message is applied to it. A node reads rows after their commit, one
 * message at a time, so of two copies with one `version` the later message has the newer.
 */
export function patchRead<Data>(
  read: CachedRead,
  cached: Data,
  { at, changes, updates }: ChangeMessage,
  timeZone: string,
): Patched<Data> {
  const isConcerned = changes.some((change) => outdates(change, routes[read.route], read.id));
  const update = isConcerned ? updates[watchNameOf(read) ?? ''] : undefined;
  if (!update) return { data: cached, isOutdated: isConcerned };

  const list = liveListOf(read.route);
  if (!list) return { data: newerOf(cached, (update.reply ?? cached) as Data), isOutdated: false };

  let patched: Patched<CachedList> = { data: cached as CachedList, isOutdated: false };
  if (update.reply) {
    const ids = changes.find(({ topic }) => topic === list.topic)?.ids ?? [];
    const { items } = update.reply as Page<ListedRow>;
    patched = patchRows(list, read, patched.data, { ids, items }, { now: at, timeZone });
  }
  if (update.moves?.length) {
    patched.data = { ...patched.data, items: afterMoves(patched.data.items, update.moves, at) };
  }
  return patched as Patched<Data>;
}

/** An action's reply can overtake the message about an earlier change. */
function newerOf<Row>(cached: Row | undefined, heard: Row): Row {
  const versionOf = (row?: Row): number => (row as Partial<ListedRow> | undefined)?.version ?? 0;
  return cached && versionOf(cached) > versionOf(heard) ? cached : heard;
}

/** A changed id that has no row is gone. */
function patchRows(
  list: AnyLiveList,
  read: CachedRead,
  cached: CachedList,
  changed: { ids: string[]; items: ListedRow[] },
  moment: FilterContext,
): Patched<CachedList> {
  const filter = filterOf(read);
  const compare = rowOrderOf(list, filter);
  const edge = cached.nextCursor ? (cached.edge ?? cached.items.at(-1)) : undefined;
  const changedIds = new Set(changed.ids);
  const items: ListedRow[] = [];
  const taken: ListedRow[] = [];
  for (const row of cached.items) (changedIds.has(row.id) ? taken : items).push(row);

  let isOutdated = false;
  for (const heard of changed.items) {
    const before = taken.find(({ id }) => id === heard.id);
    const row = newerOf(before, heard);
    // A row beyond the edge comes with a later page.
    const fit = edge && compare(row, edge) > 0 ? false : matchesFilter(list, filter, row, moment);
    isOutdated ||= fit === undefined;
    if (!(fit ?? before)) continue;
    const index = items.findIndex((other) => compare(row, other) < 0);
    items.splice(index < 0 ? items.length : index, 0, row);
  }

  // A list that has run low must be filled from the next page, and one that is cut needs a new cursor.
  const limit = read.query?.limit;
  if (edge && items.length < (limit ?? FEW_ROWS)) isOutdated = true;
  if (limit && items.length > limit) isOutdated = true;
  const isUntouched = taken.length === 0 && items.length === cached.items.length;
  return {
    data: isUntouched ? cached : { ...cached, items: items.slice(0, limit), edge },
    isOutdated,
  };
}
