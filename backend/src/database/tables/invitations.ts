import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const unsentInvitations = pgTable('unsent_invitations', {
  staffId: text().primaryKey(),
  tries: integer().notNull(),
  /** Also the lease that keeps other nodes off the try under way. */
  nextTryAt: instant().notNull(),
});
