import { searchTermsOf, type Instant } from '@delivery-ops/domain';
import { and, getTableName, sql, type HasGenerated, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  text,
  type IndexBuilder,
  type PgColumn,
  type PgTable,
  type PgTextBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { Db } from './database';
import type { PageWindow, SortOrder } from './paging';
import { preparedQuery, type Slots } from './prepared-query';

// The SQL functions named search_… are in migrations/0009_search_and_stores.sql.

/**
 * What a record is found by, which PostgreSQL keeps in search form: ` lg1001 ada obi | 2348030000001`.
 * After the bar come phone numbers and long references, in which a short text is not sought.
 */
export function searchText({
  words,
  numbers,
}: {
  words: string[];
  numbers?: string;
}): HasGenerated<PgTextBuilderInitial<'', [string, ...string[]]>, { type: 'always' }> {
  const formOf = (expression: string): string => `search_form(${expression})`;
  const parts = [...words.flatMap((word) => ["' '", formOf(word)]), "' | '"];
  if (numbers) parts.push(formOf(numbers));
  return text().generatedAlwaysAs(sql.raw(parts.join(' || ')));
}

/**
 * For a list that grows for ever. Any part of a word is the start of one of its endings, so these
 * are the keys. Each begins with the row's period, so a search reads only the periods that it needs.
 * `search_rows` must have a branch with the same expression.
 */
export function searchIndex(
  name: string,
  { words, time, scope }: { words: SQLWrapper; time: SQLWrapper; scope?: SQLWrapper },
): IndexBuilder {
  const period = sql`search_period(${time})::text`;
  const keys = sql`search_keys(${scope ? sql`${scope} || ${period}` : period}, ${words})`;
  return index(name).using('gin', keys).with({ fastupdate: false });
}

/** The values that a searched statement takes beside its filters. */
export interface TextSearch {
  patterns?: string[];
  keys?: string;
}

interface SearchRules {
  /** The fewest characters that are sought in phone numbers. */
  shortestNumber?: number;
  /** A shorter search must be a whole word. */
  shortestPart?: number;
}

const SHORTEST_KEY = 3;
const LONGEST_KEY = 8;
const MATCHES_NOTHING: TextSearch = { patterns: [''], keys: "'@'" };

export function textSearchOf(typed: string | undefined, rules: SearchRules = {}): TextSearch {
  if (!typed) return {};
  const terms = searchTermsOf(typed, rules.shortestNumber);
  const [first] = terms;
  if (!first) return MATCHES_NOTHING;
  if (typed.replace(/^#|\s/g, '').length < (rules.shortestPart ?? 0)) {
    return { patterns: terms.map((term) => `% ${term.text} %|%`), keys: `'@${first.text}'` };
  }
  const keys = indexedTerms(terms.map((term) => term.text)).map(
    (each) => `'@${[...each].slice(-LONGEST_KEY).join('')}':*`,
  );
  return {
    patterns: terms.map((term) => (term.inNumbers ? `%${term.text}%` : `%${term.text}%|%`)),
    keys: keys.join(' & ') || undefined,
  };
}

/** Beside a number, a word is likely to be the start of every code, and to fetch every row. */
function indexedTerms(texts: string[]): string[] {
  const indexed = texts.filter((each) => [...each].length >= SHORTEST_KEY);
  const numbers = indexed.filter((each) => /\d/.test(each));
  return numbers.length > 0 ? numbers : indexed;
}

export type SearchedTable = PgTable & { searchText: PgColumn };

/** The search as a filter that reads each row, which suits a list of thousands. */
export function isFound(table: SearchedTable, { patterns }: Slots<TextSearch>): SQL | undefined {
  return patterns && sql`${table.searchText} like all(${patterns})`;
}

/** A kept plan would take every filter to be common, and skim the whole history for a rare one. */
export function preparedSearch<Values extends TextSearch, Row>(
  build: Parameters<typeof preparedQuery<Values, Row[]>>[0],
): (db: Db, values: Values) => Promise<Row[]> {
  return preparedQuery(build, { replanWith: 'patterns' });
}

const SKIMMED_ROWS = 1000;

/**
 * The condition for a page of a list that has a `searchIndex`. A common text fills the
 * page from the list's first rows, which are skimmed. A rarer one is then looked up, period by
 * period. Lists in any other order than newest first hold only current work, and are read whole.
 */
export function searchCondition(
  table: SearchedTable,
  filters: SQL | undefined,
  sort: SortOrder,
  slots: Slots<TextSearch & PageWindow & { from?: Instant }>,
  scope?: { column: PgColumn; value: SQL },
): SQL | undefined {
  const { time, seq, orderBy } = sort;
  const listed = and(filters, sort.after(slots));
  const matching = and(listed, isFound(table, slots));
  if (!slots.keys || !sort.isNewestFirst) return matching;

  const inOrder = sql`order by ${sql.join(orderBy, sql`, `)}`;
  const inScope = scope && sql`where ${scope.column} = ${scope.value}`;
  const earliest = slots.from ?? sql`(select min(${time}) from ${table} ${inScope})`;
  const indexed = sql`search_rows(${getTableName(table)}, ${scope?.value ?? ''}, period, ${slots.keys})`;
  const found = sql`
    with skimmed (place, at, seq, words) as (
      select ctid, ${time}, ${seq}, ${table.searchText} from ${table}
      where ${listed ?? sql`true`} ${inOrder} limit ${SKIMMED_ROWS})
    select place from skimmed where words like all(${slots.patterns})
    union all
    select older.place
    from (select at, seq from skimmed offset ${SKIMMED_ROWS - 1}) edge,
      generate_series(search_period(edge.at), search_period(${earliest}), -1) period,
      lateral (
        select ctid as place
        from (select ctid, * from ${table} where ctid = any((select ${indexed})::tid[]) offset 0) ${table}
        where ${matching} and (${time}, ${seq}) < (edge.at, edge.seq) ${inOrder}) older
    limit ${slots.rowCount}`;
  return sql`${table}.ctid = any(array(${found}))`;
}
