import {
  filterOf,
  matchesFilter,
  liveListOf,
  matchesSearch,
  routes,
  rowOrderOf,
  type CachedList,
  type CachedRead,
  type ListedRow,
} from '@delivery-ops/domain';
import type { Query } from '@tanstack/react-query';
import { serverNow } from '../store/clock';
import { useSession } from '../store/session';
import { cachedQueries, readOf } from './refresh';

// Offline, a read that was never made is answered from the rows that other reads left behind.

/** Each record once, as it was fetched last. */
function rowsIn(queries: Query[]): ListedRow[] {
  const rows = new Map<string, ListedRow>();
  for (const { state } of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    for (const row of (state.data as Partial<CachedList> | undefined)?.items ?? []) {
      if (!rows.has(row.id)) rows.set(row.id, row);
    }
  }
  return [...rows.values()];
}

const NAMING_FIELD = /^(code|name|detail)$|Name$|Ref$/;

function isFoundBy(typed: string, row: ListedRow & { phone?: string }): boolean {
  const named = Object.entries(row).filter(([field]) => NAMING_FIELD.test(field));
  return matchesSearch(
    typed,
    { texts: named.map(([, text]) => String(text ?? '')), phone: row.phone },
    row.phone ? 1 : undefined,
  );
}

/** None found says nothing of what the server has, so that is no answer. */
export function savedRowsOf(read: CachedRead): ListedRow[] | undefined {
  const list = liveListOf(read.route);
  const { q, limit: _limit, ...wanted } = filterOf(read);
  const unjudged = Object.keys(wanted).filter((key) => !list?.filters[key]);
  const sources = cachedQueries().filter((query) => {
    if (readOf(query).route !== read.route) return false;
    const theirs = filterOf(readOf(query));
    return unjudged.every((key) => String(theirs[key]) === String(wanted[key]));
  });

  const moment = { now: serverNow(), timeZone: useSession.getState().staff?.timeZone ?? 'UTC' };
  const rows = rowsIn(sources)
    .filter((row) => !list || matchesFilter(list, wanted, row, moment) !== false)
    .filter((row) => typeof q !== 'string' || isFoundBy(q, row));
  if (list) rows.sort(rowOrderOf(list, wanted));
  return rows.length > 0 ? rows : undefined;
}

/** A record as a list showed it: for `/orders/:id`, a row of `/orders`. */
export function savedRowOf({ route, id }: CachedRead): ListedRow | undefined {
  const listsIt = (query: Query) =>
    `${routes[readOf(query).route].path}/:id` === routes[route].path;
  return rowsIn(cachedQueries().filter(listsIt)).find((row) => row.id === id);
}
