import { setImmediate as yieldToTimers } from 'node:timers/promises';
import type { Db } from '@delivery-ops/backend/database/database';
import type { Instant } from '@delivery-ops/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Chance } from '../chance';

export const HISTORY_DAYS = 90;

/** Fills one area's tables in a new demo. All seeds share one transaction. */
export type Seed = (city: { db: Db; now: Instant; chance: Chance }) => Promise<void>;

const ROWS_PER_INSERT = 500;

export async function insertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db.insert(table).values(rows.slice(start, start + ROWS_PER_INSERT));
    await yieldToTimers();
  }
}
