import { SECOND } from '@delivery-ops/domain';
import { extendFeed } from '../services/change-feed/queries';
import { relayChanges } from '../services/change-feed/webhooks';
import type { Worker } from './scheduler';

export const changeFeedWorkers: Worker[] = [
  // Readers extend it too. But a change that a backup holds unplaced is read again after a restore.
  { name: 'Extending the change feed', everyMs: SECOND / 2, run: extendFeed },
  { name: 'Sending webhooks', everyMs: SECOND / 4, run: relayChanges },
];
