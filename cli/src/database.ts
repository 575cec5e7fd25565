import { systemClock } from '@delivery-ops/backend/core/clock';
import type { Database } from '@delivery-ops/backend/database/database';
import { openPostgres } from '@delivery-ops/backend/database/postgres';
import type { OperatorTools } from '@delivery-ops/backend/kernel/context';
import { databaseEnvironment, readEnvironment } from './settings';

export async function openMigrated(url: string, poolSize?: number): Promise<Database> {
  const database = openPostgres(url, poolSize);
  await database.migrate().catch((cause: unknown) => {
    throw new Error('Cannot use the database at DATABASE_URL', { cause });
  });
  return database;
}

export async function withDatabase(work: (tools: OperatorTools) => Promise<void>): Promise<void> {
  const database = await openMigrated(readEnvironment(databaseEnvironment).DATABASE_URL);
  await work({ database, clock: systemClock }).finally(() => database.close());
}
