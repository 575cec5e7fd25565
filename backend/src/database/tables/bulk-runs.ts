import { billActions } from '@delivery-ops/domain';
import { isNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const bulkRuns = pgTable(
  'bulk_runs',
  {
    id: text().primaryKey(),
    action: text({ enum: billActions }).notNull(),
    staffId: text().notNull(),
    createdAt: instant().notNull(),
    /** Until then, other nodes leave the run to the one that has it. */
    leasedUntil: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [
    index('bulk_runs_by_staff').on(table.staffId, table.finishedAt),
    index('bulk_runs_unfinished').on(table.leasedUntil).where(isNull(table.finishedAt)),
  ],
);

export const bulkRunItems = pgTable(
  'bulk_run_items',
  {
    runId: text()
      .notNull()
      .references(() => bulkRuns.id),
    place: integer().notNull(),
    /** As it was asked for, so there may be no such bill. */
    billId: text().notNull(),
    version: integer(),
    /** Null until the run reaches the bill. */
    ok: boolean(),
    message: text(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.place] })],
);
