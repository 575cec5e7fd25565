import {
  instantInput,
  limits,
  type Instant,
  type Page,
  type PageQuery,
} from '@delivery-ops/domain';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidInput } from '../core/errors';
import type { Slots } from './prepared-query';

export function encodeCursor(parts: readonly (string | number)[]): string {
  return Buffer.from(parts.join('|')).toString('base64url');
}

export function decodeCursor<Parts>(cursor: string, parts: z.ZodType<Parts>): Parts {
  const decoded = parts.safeParse(Buffer.from(cursor, 'base64url').toString().split('|'));
  if (decoded.success) return decoded.data;
  throw invalidInput({ field: 'cursor', message: 'Not a cursor that this list gave out' });
}

export const cursorNumber = z.coerce.number().int().min(0);
const timeAndSequence = z.tuple([instantInput, cursorNumber]);

/** The values that a paged statement takes beside its filters. */
export interface PageWindow {
  afterTime?: Instant;
  afterSeq?: number;
  /** One more than the page holds, which shows whether another follows. */
  rowCount: number;
  /** An export reads longer pages than the API gives. */
  fitsApiPage?: true;
}

export interface SortOrder {
  time: SQLWrapper;
  seq: SQLWrapper;
  isNewestFirst: boolean;
  after(slots: Slots<PageWindow>): SQL | undefined;
  orderBy: SQL[];
}

function sortOrder(time: SQLWrapper, seq: SQLWrapper, isNewestFirst: boolean): SortOrder {
  const [comparison, direction] = isNewestFirst ? [sql`<`, desc] : [sql`>`, asc];
  return {
    time,
    seq,
    isNewestFirst,
    after: ({ afterTime, afterSeq }) =>
      afterTime && sql`(${time}, ${seq}) ${comparison} (${afterTime}, ${afterSeq})`,
    orderBy: [direction(time), direction(seq)],
  };
}

export function newestFirst(time: SQLWrapper, seq: SQLWrapper): SortOrder {
  return sortOrder(time, seq, true);
}

export function oldestFirst(time: SQLWrapper, seq: SQLWrapper): SortOrder {
  return sortOrder(time, seq, false);
}

/** Pages by the last row seen rather than by offset, so that new rows shift nothing. */
export function windowOf({ limit, cursor }: PageQuery): PageWindow {
  const [afterTime, afterSeq] = cursor ? decodeCursor(cursor, timeAndSequence) : [];
  return {
    afterTime,
    afterSeq,
    rowCount: limit + 1,
    fitsApiPage: limit <= limits.rowsPerPage || undefined,
  };
}

export async function readPage<TimeKey extends string, Row extends Record<TimeKey, Instant>>(
  query: PageQuery,
  timeKey: TimeKey,
  read: (window: PageWindow) => Promise<(Row & { seq: number })[]>,
): Promise<Page<Row>> {
  const { limit } = query;
  const rows = await read(windowOf(query));
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? encodeCursor([last[timeKey], last.seq]) : null,
  };
}
