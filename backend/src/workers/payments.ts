import { MINUTE, SECOND } from '@delivery-ops/domain';
import { resumeAbandonedRuns } from '../services/bulk-runs/runner';
import { reconcileNightly } from '../services/finance/reconciliation';
import { checkDueAttempts, renewLeases } from '../services/payments/attempts';
import { closeExplainedCases } from '../services/payments/cases';
import { recomputeOutdatedPayments } from '../services/payments/recompute';
import { watchFloat } from '../services/provider-health/float';
import { alertOnOutage, probeProvider } from '../services/provider-health/outage';
import type { Worker } from './scheduler';

export const paymentWorkers: Worker[] = [
  { name: 'Resuming bulk runs', everyMs: 5 * SECOND, run: resumeAbandonedRuns },
  { name: 'Renewing leases on payments', everyMs: 2 * SECOND, run: renewLeases },
  { name: 'Checking open payments', everyMs: 2 * SECOND, run: checkDueAttempts },
  { name: 'Reconciling payments', everyMs: 5 * MINUTE, run: reconcileNightly },
  { name: 'Recomputing payments', everyMs: 10 * SECOND, run: recomputeOutdatedPayments },
  { name: 'Closing explained cases', everyMs: MINUTE, run: closeExplainedCases },
  { name: 'Probing the payment provider', everyMs: 20 * SECOND, run: probeProvider },
  { name: 'Alerting on an outage', everyMs: 10 * SECOND, run: alertOnOutage },
  { name: 'Watching the float', everyMs: 20 * SECOND, run: watchFloat },
];
