import { MINUTE, SECOND } from '@delivery-ops/domain';
import { alertOnLongPendingBills } from '../services/bill-payments/long-pending';
import { checkDueAttempts } from '../services/payments/attempts';
import { reconcileNightly } from '../services/payments/reconciliation';
import type { Worker } from './scheduler';

export const paymentWorkers: Worker[] = [
  { name: 'Checking open payments', everyMs: 2 * SECOND, run: checkDueAttempts },
  { name: 'Reconciling payments', everyMs: 5 * MINUTE, run: reconcileNightly },
  { name: 'Alerting on long-pending bills', everyMs: 10 * SECOND, run: alertOnLongPendingBills },
];
