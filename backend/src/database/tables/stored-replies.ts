import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** The first success of each staff action that came with an idempotency key. */
export const storedReplies = pgTable(
  'stored_replies',
  {
    keyDigest: text().primaryKey(),
    requestDigest: text().notNull(),
    reply: json().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('stored_replies_created').on(table.createdAt)],
);
