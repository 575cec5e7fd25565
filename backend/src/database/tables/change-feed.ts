import { changeTypes } from '@delivery-ops/domain';
import { bigint, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../columns';

export const changes = pgTable(
  'changes',
  {
    position: bigint({ mode: 'number' }).notNull(),
    seq: sequence(),
    type: text({ enum: changeTypes }).notNull(),
    entityId: text().notNull(),
    data: json().$type<Record<string, unknown>>().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.position, table.seq] })],
);

/** Positions count from the newest `base`. Each restore from a dump adds a higher one. */
export const changeFeedEras = pgTable('change_feed_eras', {
  base: bigint({ mode: 'number' }).primaryKey(),
  tableOid: bigint({ mode: 'number' }).notNull(),
});
