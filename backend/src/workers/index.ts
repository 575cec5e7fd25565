import { overdueAlerts } from './alerts';
import { changeFeedWorkers } from './change-feed';
import { metricsRollUp } from './daily-metrics';
import { invitationRetries } from './invitations';
import { paymentWorkers } from './payments';
import { pruning } from './pruning';
import type { Worker } from './scheduler';

/** In the order in which they catch up: one may make work for those after it. */
export const workers: Worker[] = [
  ...paymentWorkers,
  overdueAlerts,
  metricsRollUp,
  invitationRetries,
  ...changeFeedWorkers,
  pruning,
];
