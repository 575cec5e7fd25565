import { assigneeNoun, SECOND, silenceThreshold, stuckThreshold } from '@delivery-ops/domain';
import { transact, type Write } from '../kernel/write';
import {
  lockUnalertedOfflineRiders,
  lockUnalertedStuckOrders,
} from '../repositories/dispatch-alerts';
import { raiseAlert } from '../services/alerts/episodes';
import type { Worker } from './scheduler';

/** Keeps each transaction short, since staff wait for the rows that it holds. */
const rowCount = 100;

async function alertStuckOrders(write: Write): Promise<number> {
  const threshold = stuckThreshold(write.now);
  const stuck = await lockUnalertedStuckOrders(write.db, { threshold, rowCount });
  for (const { id, code, vertical } of stuck) {
    const message = `${code} has waited more than 10 minutes for a ${assigneeNoun(vertical)}.`;
    await raiseAlert(write, { category: 'orderUnassigned', entityId: id, message });
    write.notifyStaff('orders', { id });
  }
  return stuck.length;
}

async function alertOfflineRiders(write: Write): Promise<number> {
  const threshold = silenceThreshold(write.now);
  const offline = await lockUnalertedOfflineRiders(write.db, { threshold, rowCount });
  for (const { id, name } of offline) {
    const message = `${name} has an active order and has been offline for more than 5 minutes.`;
    await raiseAlert(write, { category: 'riderOffline', entityId: id, message });
    write.notifyStaff('riders', { id });
  }
  return offline.length;
}

/** Raises the alerts that time alone causes. The write that ends a cause resolves its alert. */
export const dispatchAlerts: Worker = {
  name: 'Raising order and rider alerts',
  everyMs: 5 * SECOND,
  async run(context) {
    for (const alertBatch of [alertStuckOrders, alertOfflineRiders]) {
      let found = rowCount;
      while (found === rowCount) found = await transact(context, alertBatch);
    }
  },
};
