import { SECOND } from '@delivery-ops/domain';
import { raiseOverdueAlerts } from '../services/alerts/overdue';
import type { Worker } from './scheduler';

export const overdueAlerts: Worker = {
  name: 'Raising order and rider alerts',
  everyMs: 5 * SECOND,
  run: raiseOverdueAlerts,
};
