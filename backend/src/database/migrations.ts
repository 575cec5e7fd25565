import { fileURLToPath } from 'node:url';
import { gt } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { bigint, pgSchema } from 'drizzle-orm/pg-core';
import type { Db } from './database';

export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

const applied = pgSchema('drizzle').table('__drizzle_migrations', {
  writtenAt: bigint('created_at', { mode: 'number' }),
});

/** Drizzle's migrator lets old code run on tables that it does not know. */
export async function refuseNewerDatabase(db: Db): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis);
  if ((await db.$count(applied, gt(applied.writtenAt, Math.max(...known)))) > 0) {
    throw new Error('A newer release of delivery-ops has migrated it. Upgrade this one');
  }
}
