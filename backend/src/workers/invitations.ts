import { SECOND } from '@delivery-ops/domain';
import { mailDueInvitations } from '../services/staff/invitations';
import type { Worker } from './scheduler';

export const invitationRetries: Worker = {
  name: 'Mailing invitations',
  everyMs: 10 * SECOND,
  run: mailDueInvitations,
};
