import type { Instant, Page, PageQuery } from '@delivery-ops/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { JsonText } from '../core/json-text';
import { instantOf } from './columns';
import type { Db } from './database';
import { encodeCursor, windowOf, type PageWindow, type SortOrder } from './paging';
import type { Preparable, Slot } from './prepared-query';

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
  list: { from: PgTable; where: SQL | undefined; sort: SortOrder; rowCount: Slot },
): Preparable<JsonPage<Item>[]> {
  const { from, where, sort, rowCount } = list;
  const rows = db
    .select({ item, time: sql`${sort.time}`, seq: sql`${sort.seq}` })
    .from(from)
    .where(where)
    .orderBy(...sort.orderBy)
    .limit(rowCount);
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
