import { systemClock } from '@delivery-ops/backend/core/clock';
import type { Database, Db } from '@delivery-ops/backend/database/database';
import { isMissingTable } from '@delivery-ops/backend/database/failures';
import { openPostgres } from '@delivery-ops/backend/database/postgres';
import type { OperatorTools } from '@delivery-ops/backend/kernel/context';
import { databaseEnvironment, readEnvironment } from './settings';

function cannotUse(cause: unknown): never {
  throw new Error('Cannot use the database at DATABASE_URL', { cause });
}

export async function openMigrated(url: string, poolSize?: number): Promise<Database> {
  const database = openPostgres(url, poolSize);
  await database.migrate().catch(cannotUse);
  return database;
}

/** For a command that writes. */
export async function withDatabase(work: (tools: OperatorTools) => Promise<void>): Promise<void> {
  const database = await openMigrated(readEnvironment(databaseEnvironment).DATABASE_URL);
  await work({ database, clock: systemClock }).finally(() => database.close());
}

/** For a command that only looks. It never migrates, since an older release may be running. */
export async function readRows<Row>(read: (db: Db) => Promise<Row[]>): Promise<Row[]> {
  const database = openPostgres(readEnvironment(databaseEnvironment).DATABASE_URL);
  return read(database.db)
    .catch((error: unknown) => (isMissingTable(error) ? [] : cannotUse(error)))
    .finally(() => database.close());
}
