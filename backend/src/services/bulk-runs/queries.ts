import {
  HOUR,
  shift,
  type BulkRun,
  type BulkRunResults,
  type BulkRunTally,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import {
  findRecentRuns,
  findResults,
  findRun,
  findUnresolvedItems,
  tallyRun,
} from '../../repositories/bulk-runs';

export function listRecentRuns({ database, clock }: Context, staffId: string): Promise<BulkRun[]> {
  return findRecentRuns(database.db, { staffId, since: shift(clock.now(), -HOUR), limit: 3 });
}

export async function isRunDone({ database }: Context, id: string): Promise<boolean> {
  return found(await findRun(database.db, { id }), 'run').finishedAt !== null;
}

export async function readRunResults(context: Context, id: string): Promise<BulkRunResults> {
  // In this order, so that a run which is called done has all its results.
  const done = await isRunDone(context, id);
  return { id, done, results: await findResults(context.database.db, id) };
}

export async function readRunTally(
  { database: { db } }: Context,
  id: string,
): Promise<BulkRunTally> {
  const tally = found(await tallyRun(db, { id }), 'run');
  return { ...tally, items: await findUnresolvedItems(db, { id, limit: 50 }) };
}
