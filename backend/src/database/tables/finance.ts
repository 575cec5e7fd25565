import type { StatementDifference, UnreadRows } from '@delivery-ops/domain';
import { not } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../columns';

const unreadColumns = {
  unread: integer().notNull().default(0),
  unreadRows: json().$type<UnreadRows['unreadRows']>().notNull().default([]),
};

/** At most one is unfinished. A new run takes that row over once its lease is gone. */
export const reconciliations = pgTable(
  'reconciliations',
  {
    seq: sequence().primaryKey(),
    /** When it started, which also tells a run from the one that took it over. */
    ranAt: instant().notNull(),
    done: boolean().notNull().default(true),
    leaseUntil: instant(),
    failure: text({ enum: ['provider_unreachable', 'internal'] }),
    operations: integer().notNull(),
    corrected: integer().notNull(),
    mismatches: integer().notNull(),
    ...unreadColumns,
  },
  (table) => [
    index('reconciliations_newest').on(table.ranAt),
    uniqueIndex('reconciliations_one_unfinished').on(table.done).where(not(table.done)),
  ],
);

/** What the last check of each file found. The file itself is not kept. */
export const statementFiles = pgTable(
  'statement_files',
  {
    id: text().primaryKey(),
    seq: sequence(),
    name: text().notNull(),
    checkedAt: instant().notNull(),
    checkedBy: text().notNull(),
    firstOperationAt: instant().notNull(),
    lastOperationAt: instant().notNull(),
    matched: integer().notNull(),
    differenceCount: integer().notNull(),
    differences: json().$type<StatementDifference[]>().notNull(),
    ...unreadColumns,
  },
  (table) => [index('statement_files_newest').on(table.checkedAt, table.seq)],
);
