import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const platformKeys = pgTable('platform_keys', {
  id: text().primaryKey(),
  name: text().notNull(),
  digest: text().notNull().unique('platform_keys_digest'),
  createdAt: instant().notNull(),
  revokedAt: instant(),
});
