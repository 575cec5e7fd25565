import type { EntityType } from '../audit/schemas';
import { areasOf, type Area, type Role } from '../permissions';
import { alertCategories, type AlertCategory } from './schemas';

interface AlertKind {
  /** The roles that act in this area get the alert. Only a super admin acts in `staff`. */
  area: Area;
  title: string;
  /** Absent for an alert that is about no record. */
  entityType?: EntityType;
  /** The sentence for several open alerts that were raised with one `group`. */
  describeGroup?: (count: string, group: string) => string;
}

export const alertKinds: Record<AlertCategory, AlertKind> = {
  orderUnassigned: { area: 'orders', entityType: 'order', title: 'Order unassigned' },
  riderOffline: { area: 'riders', entityType: 'rider', title: 'Rider offline on an order' },
  storeSubmitted: { area: 'stores', entityType: 'store', title: 'New store submission' },
  withdrawalRequested: { area: 'withdrawals', entityType: 'withdrawal', title: 'New withdrawal' },
  payoutFailed: { area: 'withdrawals', entityType: 'withdrawal', title: 'Payout failed' },
  payoutPending: { area: 'withdrawals', entityType: 'withdrawal', title: 'Payout still pending' },
  withdrawalCase: { area: 'withdrawals', entityType: 'withdrawal', title: 'Payout case opened' },
  providerDown: { area: 'billPayments', title: 'Payment provider not answering' },
  floatLow: { area: 'billPayments', title: 'Float running low' },
  billPaymentFailed: {
    area: 'billPayments',
    entityType: 'billPayment',
    title: 'Bill payment failed',
    describeGroup: (count, biller) => `${count} payments to ${biller} failed.`,
  },
  billPaymentPending: {
    area: 'billPayments',
    entityType: 'billPayment',
    title: 'Bill payment still pending',
    describeGroup: (count, biller) => `${count} payments to ${biller} are still pending.`,
  },
  billPaymentCase: {
    area: 'billPayments',
    entityType: 'billPayment',
    title: 'Bill payment case opened',
  },
  reconciliationFailed: { area: 'billPayments', title: 'Reconciliation failed' },
};

export function alertCategoriesOf(holder: Role): AlertCategory[] {
  return alertCategories.filter((category) => areasOf[holder].includes(alertKinds[category].area));
}
