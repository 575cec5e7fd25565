import { changeTypes } from '@delivery-ops/domain';
import {
  bigint,
  boolean,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sequence } from '../columns';

/** A new change waits here, beyond the feed's end, until it has committed and is given a place. */
export const UNPLACED = Number.MAX_SAFE_INTEGER;

export const changes = pgTable(
  'changes',
  {
    position: bigint({ mode: 'number' }).notNull().default(UNPLACED),
    seq: sequence(),
    /** Null for what 0.1.0 stored, which goes by its position and `seq`. */
    id: uuid().defaultRandom(),
    type: text({ enum: changeTypes }).notNull(),
    entityId: text().notNull(),
    data: json().$type<Record<string, unknown>>().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.position, table.seq] })],
);

export const changeFeedHead = pgTable('change_feed_head', {
  isOnlyRow: boolean().primaryKey().default(true),
  /** The last position given out. */
  position: bigint({ mode: 'number' }).notNull(),
  /** The server process and the file that it was given out on. Every kind of restore changes one. */
  storage: text(),
});

export const webhookRelay = pgTable('webhook_relay', {
  isOnlyRow: boolean().primaryKey().default(true),
  /** With `seq`, the last change that the receiver took. */
  position: bigint({ mode: 'number' }).notNull(),
  seq: bigint({ mode: 'number' }).notNull(),
  failures: integer().notNull().default(0),
  /** The end of a node's lease, or of the wait after a failure. */
  dueAt: instant().notNull(),
  leaseId: text(),
});
