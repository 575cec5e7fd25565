import { assigneeNoun, SECOND, silenceThreshold, stuckThreshold } from '@delivery-ops/domain';
import { inBatches } from '../core/batches';
import type { Context } from '../kernel/context';
import { transact, type Write } from '../kernel/write';
import {
  findUnalertedOfflineRiders,
  findUnalertedStuckOrders,
  lockOfflineRiders,
  lockStuckOrders,
} from '../repositories/dispatch-alerts';
import { raiseAlerts } from '../services/alerts/episodes';
import type { Worker } from './scheduler';

/** Keeps each transaction short, since staff wait for the rows that it holds. */
const ROWS_PER_BATCH = 1000;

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
  for await (const batch of inBatches(causes, ROWS_PER_BATCH)) {
    const ids = batch.map(({ id }) => id);
    await transact(context, (write) => alert(write, ids));
  }
}

/** Raises the alerts that time alone causes. The write that ends a cause resolves its alert. */
export const dispatchAlerts: Worker = {
  name: 'Raising order and rider alerts',
  everyMs: 5 * SECOND,
  async run(context) {
    const [{ db }, now] = [context.database, context.clock.now()];
    const stuck = await findUnalertedStuckOrders(db, { threshold: stuckThreshold(now) });
    await alertInBatches(context, stuck, alertStuckOrders);
    const offline = await findUnalertedOfflineRiders(db, { threshold: silenceThreshold(now) });
    await alertInBatches(context, offline, alertOfflineRiders);
  },
};
