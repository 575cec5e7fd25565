import { assigneeNoun, chunksOf, silenceThreshold, stuckThreshold } from '@delivery-ops/domain';
import { mapConcurrently } from '../../core/concurrency';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import {
  findUnalertedOfflineRiders,
  findUnalertedStuckOrders,
  lockOfflineRiders,
  lockStuckOrders,
} from '../../repositories/overdue';
import { raiseAlerts } from './episodes';

/** Keeps each transaction short, since staff wait for the rows that it holds. */
const ROWS_PER_BATCH = 1000;
/** The database works on one while this node prepares the other. */
const BATCHES_AT_ONCE = 2;

async function alertStuckOrders(write: Write, ids: string[]): Promise<void> {
  const stuck = await lockStuckOrders(write.db, { ids, threshold: stuckThreshold(write.now) });
  await raiseAlerts(
    write,
    stuck.map(({ id, code, vertical }) => ({
      category: 'orderUnassigned',
      entityId: id,
      message: `${code} has waited more than 10 minutes for a ${assigneeNoun(vertical)}.`,
    })),
  );
  for (const { id } of stuck) write.notifyStaff('orders', { id });
}

async function alertOfflineRiders(write: Write, ids: string[]): Promise<void> {
  const offline = await lockOfflineRiders(write.db, {
    ids,
    threshold: silenceThreshold(write.now),
  });
  await raiseAlerts(
    write,
    offline.map(({ id, name }) => ({
      category: 'riderOffline',
      entityId: id,
      message: `${name} has an active order and has been offline for more than 5 minutes.`,
    })),
  );
  for (const { id } of offline) write.notifyStaff('riders', { id });
}

async function alertInBatches(
  context: Context,
  causes: { id: string }[],
  alert: (write: Write, ids: string[]) => Promise<void>,
): Promise<void> {
  const ids = causes.map(({ id }) => id);
  await mapConcurrently(chunksOf(ids, ROWS_PER_BATCH), BATCHES_AT_ONCE, (batch) =>
    transact(context, (write) => alert(write, batch)),
  );
}

/** Raises the alerts that time alone causes. The write that ends a cause resolves its alert. */
export async function raiseOverdueAlerts(context: Context): Promise<void> {
  const [{ db }, now] = [context.database, context.clock.now()];
  const stuck = await findUnalertedStuckOrders(db, { threshold: stuckThreshold(now) });
  await alertInBatches(context, stuck, alertStuckOrders);
  const offline = await findUnalertedOfflineRiders(db, { threshold: silenceThreshold(now) });
  await alertInBatches(context, offline, alertOfflineRiders);
}
