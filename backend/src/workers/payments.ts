import { MINUTE, SECOND } from '@delivery-ops/domain';
import { reconcileNightly } from '../services/finance/reconciliation';
import { checkDueAttempts, renewLeases } from '../services/payments/attempts';
import { closeExplainedCases } from '../services/payments/cases';
import { recomputeOutdatedPayments } from '../services/payments/recompute';
import type { Worker } from './scheduler';

export const paymentWorkers: Worker[] = [
  { name: 'Renewing leases on payments', everyMs: 2 * SECOND, run: renewLeases },
  { name: 'Checking open payments', everyMs: 2 * SECOND, run: checkDueAttempts },
  { name: 'Reconciling payments', everyMs: 5 * MINUTE, run: reconcileNightly },
  { name: 'Recomputing payments', everyMs: 10 * SECOND, run: recomputeOutdatedPayments },
  { name: 'Closing explained cases', everyMs: MINUTE, run: closeExplainedCases },
];
