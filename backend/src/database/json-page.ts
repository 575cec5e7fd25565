import { limits, type Instant, type Page, type PageQuery } from '@delivery-ops/domain';
import { sql, type SQL } from 'drizzle-orm';
import { JsonText } from '../core/json-text';
import { instantOf } from './columns';
import type { Db } from './database';
import { encodeCursor, windowOf, type PageWindow, type SortOrder } from './paging';
import type { Preparable, Slots } from './prepared-query';
import { searchCondition, type SearchedTable, type TextSearch } from './search';

const MOST_ROWS = sql.raw(String(limits.rowsPerPage + 1));

interface JsonPage<Item> {
  items: JsonText<Item[]>;
  hasMore: boolean;
  lastTime: Instant;
  lastSeq: number;
}

/** A whole page as one row, for the lists that are read most. `item` comes from `jsonRow`. */
export function selectJsonPage<Item>(
  db: Db,
  item: SQL<JsonText<Item>>,
  list: { from: SearchedTable; filters: SQL | undefined; sort: SortOrder },
  slots: Slots<TextSearch & PageWindow>,
): Preparable<JsonPage<Item>[]> {
  const { from, filters, sort } = list;
  const { rowCount } = slots;
  const listed = db
    .select({ item, time: sql`${sort.time}`, seq: sql`${sort.seq}` })
    .from(from)
    .where(searchCondition(from, filters, sort, slots))
    .orderBy(...sort.orderBy);
  // PostgreSQL keeps a plan only if it can see a limit. A filter is better planned for its value.
  const keepsPlan = slots.fitsApiPage && !filters && !slots.patterns;
  const rows = keepsPlan
    ? sql`(select * from (${listed} limit ${MOST_ROWS}) most limit ${rowCount})`
    : listed.limit(rowCount);
  const last = sql`${rowCount} - 1`;
  return db
    .select({
      items: sql`concat('[', array_to_string((array_agg(item))[:${last}], ','), ']')`.mapWith(
        (text: string) => new JsonText<Item[]>(text),
      ),
      hasMore: sql<boolean>`count(*) > ${last}`,
      lastTime: sql`(array_agg(time))[${last}]`.mapWith(instantOf),
      lastSeq: sql`(array_agg(seq))[${last}]`.mapWith(Number),
    })
    .from(sql`${rows} page (item, time, seq)`);
}

/** As `readPage`, for a query made by `selectJsonPage`. */
export async function readJsonPage<Item>(
  query: PageQuery,
  read: (window: PageWindow) => Promise<JsonPage<Item>[]>,
): Promise<JsonText<Page<Item>>> {
  const [{ items, hasMore, lastTime, lastSeq }] = (await read(windowOf(query))) as [JsonPage<Item>];
  const nextCursor = hasMore ? encodeCursor([lastTime, lastSeq]) : null;
  return new JsonText(`{"items":${items.text},"nextCursor":${JSON.stringify(nextCursor)}}`);
}
