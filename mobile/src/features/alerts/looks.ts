import { alertKinds, type AlertCategory } from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import { markTable } from '../../components/looks';

export const alertMarks = markTable<AlertCategory>({
  orderUnassigned: { icon: 'hourglass-outline', tone: 'red' },
  riderOffline: { icon: 'bicycle-outline', tone: 'amber' },
  storeSubmitted: { icon: 'storefront-outline', tone: 'cyan' },
  withdrawalRequested: { icon: 'wallet-outline', tone: 'blue' },
  payoutFailed: { icon: 'wallet-outline', tone: 'red' },
  payoutPending: { icon: 'time-outline', tone: 'amber' },
  withdrawalCase: { icon: 'warning-outline', tone: 'violet' },
  providerDown: { icon: 'cloud-offline-outline', tone: 'red' },
  floatLow: { icon: 'battery-dead-outline', tone: 'red' },
  billPaymentFailed: { icon: 'flash-off-outline', tone: 'red' },
  billPaymentPending: { icon: 'time-outline', tone: 'amber' },
  reconciliationFailed: { icon: 'git-compare-outline', tone: 'red' },
  billPaymentCase: { icon: 'warning-outline', tone: 'violet' },
});

export function alertLook(category: AlertCategory): Look {
  return { ...alertMarks[category], label: alertKinds[category].title };
}
