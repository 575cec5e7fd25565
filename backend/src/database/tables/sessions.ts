import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** One sign-in on one device. Deleting it ends its tokens too. */
export const sessions = pgTable('sessions', {
  id: text().primaryKey(),
  /** Null only between the upgrade from 0.1.0 and the next start. */
  issuer: text(),
  subject: text().notNull(),
  lastRefreshDigest: text(),
  expiresAt: instant().notNull(),
});

export const sessionTokens = pgTable(
  'session_tokens',
  {
    accessDigest: text().primaryKey(),
    accessExpiresAt: instant().notNull(),
    refreshDigest: text().notNull().unique('session_tokens_refresh_digest'),
    /** The refresh token that this pair was issued for. */
    parentDigest: text(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index('session_tokens_session').on(table.sessionId)],
);
