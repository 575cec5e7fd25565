import { assigneeNoun, SECOND, silenceThreshold, stuckThreshold } from '@delivery-ops/domain';
import {
  lockUnalertedOfflineRiders,
  lockUnalertedStuckOrders,
} from '../repositories/dispatch-alerts';
import { raiseAlert } from '../services/alerts';
import { write, type Write } from '../services/write';
import type { Worker } from './scheduler';

/** Keeps each transaction short, since staff wait for the rows that it holds. */
const rowCount = 100;

async function alertStuckOrders(opened: Write): Promise<number> {
  const threshold = stuckThreshold(opened.now);
  const stuck = await lockUnalertedStuckOrders(opened.db, { threshold, rowCount });
  for (const { id, code, vertical } of stuck) {
    const message = `${code} has waited more than 10 minutes for a ${assigneeNoun(vertical)}.`;
    await raiseAlert(opened, { category: 'orderUnassigned', entityId: id, message });
    opened.announce('orders', { id });
  }
  return stuck.length;
}

async function alertOfflineRiders(opened: Write): Promise<number> {
  const threshold = silenceThreshold(opened.now);
  const offline = await lockUnalertedOfflineRiders(opened.db, { threshold, rowCount });
  for (const { id, name } of offline) {
    const message = `${name} has an active order and has been offline for more than 5 minutes.`;
    await raiseAlert(opened, { category: 'riderOffline', entityId: id, message });
    opened.announce('riders', { id });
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
      while (found === rowCount) found = await write(context, alertBatch);
    }
  },
};
