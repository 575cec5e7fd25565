import { labelTable } from '../newer-values';
import { can, type Role } from '../permissions';
import { DAY, MINUTE, SECOND, shift, type Instant } from '../time';
import { allow, refuse, roleForbids, type Verdict } from '../verdict';
import {
  attemptStates,
  type AttemptState,
  type CaseCause,
  type CaseOutcome,
  type PaymentAttempt,
} from './schemas';

export const LONG_PENDING_MS = 15 * MINUTE;

export function outranks(reported: AttemptState, held: AttemptState): boolean {
  return attemptStates.indexOf(reported) > attemptStates.indexOf(held);
}

/** Whether an operation in this state leaves the money with us. */
export function isUndone(state?: AttemptState): boolean {
  return state === 'failed' || state === 'reversed';
}

/** How long an open attempt rests after it has been checked `checks` times. */
export function checkDelayMs(checks: number): number {
  return Math.min(10 * SECOND * 2 ** checks, 5 * MINUTE);
}

export function judgeSettling(
  attempt: Pick<PaymentAttempt, 'state' | 'createdAt'>,
  role: Role,
  now: Instant,
): Verdict {
  if (!can(role, 'attempts.settle')) return roleForbids;
  if (attempt.state !== 'open') {
    return refuse('wrong_state', `This attempt is already ${attempt.state}`);
  }
  if (now > shift(attempt.createdAt, DAY)) return allow;
  return refuse('blocked', 'An attempt can be settled by hand once it has been open for 24 hours');
}

/** Whether closing the case as corrected makes its attempt count as reversed. */
export function correctsDelivery({ cause }: { cause: CaseCause }): boolean {
  return cause === 'failedAfterDelivery';
}

export const caseCauseLabels = labelTable<CaseCause>({
  deliveredAfterRefund: 'Delivered after a refund',
  deliveredTwice: 'Delivered more than once',
  deliveredAfterRelease: 'Paid after the amount was returned',
  deliveredWithoutApproval: 'Paid without an approval',
  deliveredAfterReversal: 'Called delivered after a reversal',
  amountDiffers: 'Amount differs',
  failedAfterDelivery: 'Called failed after delivery',
  forgottenByProvider: 'Missing at the provider',
  unknownOperation: 'Operation that we never sent',
  statementDiffers: 'Another state in the statement file',
  statementAmountDiffers: 'Another amount in the statement file',
  notInStatement: 'Missing from the statement file',
});

export const caseOutcomeLabels = labelTable<CaseOutcome>({
  recovered: 'Recovered',
  writtenOff: 'Written off',
  corrected: 'Corrected',
});
