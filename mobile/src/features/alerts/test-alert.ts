import { alertKinds, type AlertCategory } from '@delivery-ops/domain';
import { call } from '../../api/client';
import { raiseLocally } from '../../services/push/local-channel';
import { serverNow } from '../../store/clock';

export const TEST_ALERT_ID = 'test';

/** Raises an alert on this device alone. An order alert opens the newest order, if one can be had. */
export async function raiseTestAlert(category: AlertCategory): Promise<void> {
  const newest =
    category === 'orderUnassigned'
      ? await call('listOrders', { query: { limit: 1 } }).catch(() => undefined)
      : undefined;
  const order = newest?.items[0];
  raiseLocally([
    {
      id: TEST_ALERT_ID,
      category,
      entityType: alertKinds[category].entityType ?? null,
      entityId: order?.id ?? null,
      title: 'Test alert',
      message: `Alerts reach this device. Tap to open ${order?.code ?? 'your alerts'}.`,
      raisedAt: serverNow(),
      group: null,
      count: 1,
      seq: 0,
    },
  ]);
}
