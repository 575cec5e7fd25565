import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import type { PageWindow, SortOrder } from './paging';
import { preparedQuery, type Slots } from './prepared-query';

// Any part of a word is the start of one of its endings, so an index of endings finds exactly the
// rows that match. Trigrams find far more than that in codes and numbers, and slow down with them.

export const searchKeys = customType<{ data: string; driverData: string }>({
  dataType: () => 'tsvector',
});

/** Endings grow with the square of a word, and a provider's reference can be any length. */
const LONGEST_WORD = 200;
const SKIMMED_ROWS = 1000;

const quoted = (key: string): string => `'${key.replace(/['\\]/g, '$&$&')}'`;

/** The word, and each of its endings down to `shortest` characters. */
export function endingsOf(word: string, shortest = 1): string[] {
  const characters = [...word].slice(0, LONGEST_WORD);
  const count = Math.max(1, characters.length - shortest + 1);
  return Array.from({ length: count }, (_, start) => characters.slice(start).join(''));
}

/** A value for a `searchKeys` column. */
export function keysOf(keys: string[]): string {
  return keys.filter(Boolean).map(quoted).join(' ');
}

export const keyEqualTo = quoted;

export function keyStartingWith(text: string): string {
  return `${quoted(text)}:*`;
}

/** The two ways to search a list. A statement is given one at a time. */
export interface TextSearch extends PageWindow {
  skimFor?: string;
  lookUp?: string;
}

/** A kept plan would take every filter to be common, and skim the whole history for a rare one. */
export function searchStatement<Values extends TextSearch, Row>(
  build: Parameters<typeof preparedQuery<Values, Row[]>>[0],
): (db: Db, values: Values) => Promise<Row[]> {
  return preparedQuery(build, { replanWith: 'skimFor' });
}

/**
 * A common text fills a page from the list's first rows, while the index would fetch all its
 * matches. A rare one is the reverse. PostgreSQL cannot tell which it has, so both are tried.
 */
export async function searchPage<Row>(
  key: string | undefined,
  window: PageWindow,
  read: (search: TextSearch) => Promise<Row[]>,
): Promise<Row[]> {
  const skimmed = await read({ ...window, skimFor: key });
  if (key === undefined || skimmed.length === window.rowCount) return skimmed;
  return read({ ...window, lookUp: key });
}

/** The condition and order for a page of a filtered list, narrowed by the search if there is one. */
export function searchedList(
  table: PgTable & Record<'id' | 'searchKeys', PgColumn>,
  filters: SQL | undefined,
  sort: SortOrder,
  slots: Slots<TextSearch>,
): { where: SQL | undefined; orderBy: SQL[] } {
  const listed = and(filters, sort.after(slots)) ?? sql`true`;
  if (slots.skimFor) {
    const matches = sql`(
      select id from (
        select ${table.id}, ${table.searchKeys} from ${table} where ${listed}
        order by ${sql.join(sort.orderBy, sql`, `)} limit ${SKIMMED_ROWS}
      ) skimmed where search_keys @@ ${slots.skimFor}::tsquery limit ${slots.rowCount})`;
    return { where: inArray(table.id, matches), orderBy: sort.orderBy };
  }
  if (!slots.lookUp) return { where: listed, orderBy: sort.orderBy };
  return {
    // As a subquery the text stays hidden from the planner, which takes any prefix to be common.
    where: and(listed, sql`${table.searchKeys} @@ (select ${slots.lookUp}::tsquery)`),
    // No index runs newest first with nulls last, so the whole history is never walked instead.
    orderBy: sort.orderBy.map((term) => sql`${term} nulls last`),
  };
}
