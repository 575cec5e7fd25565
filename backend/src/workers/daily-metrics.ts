import { ROLL_UP_EVERY_MS } from '@delivery-ops/domain';
import { rollUpMetrics } from '../services/analytics/daily-metrics';
import type { Worker } from './scheduler';

export const metricsRollUp: Worker = {
  name: 'Daily metrics',
  everyMs: ROLL_UP_EVERY_MS,
  run: rollUpMetrics,
};
