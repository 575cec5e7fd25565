import { outranks } from '@delivery-ops/domain';
import { isRepeat, type Observation } from '@delivery-ops/domain/payments/observations';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import type { Operation } from '../../providers/payments';
import { insertAttemptIfNew } from '../../repositories/payment-attempts';
import { insertObservation } from '../../repositories/payment-history';
import { lockPayment, readHistory, recomputePayment, type RecomputeResult } from './recompute';
import type { Payment } from './records';
import type { PossibleAttempt } from './refs';

const UNCHANGED: RecomputeResult = { moved: false };
const EMPTY_FIELDS = {
  contradicts: null,
  amount: null,
  providerRef: null,
  reason: null,
  token: null,
};

/** Keeps one thing that we were told about an attempt of a locked record, with all that follows. */
export async function addObservation(
  write: Write,
  record: Payment,
  observed: Pick<Observation, 'ref' | 'source' | 'state'> & Partial<Observation>,
): Promise<RecomputeResult> {
  const observation = { ...EMPTY_FIELDS, ...observed, at: write.now };
  const history = await readHistory(write, record);
  if (isRepeat(observation, history.observations)) return UNCHANGED;
  await insertObservation(write.db, observation);
  history.observations.push(observation);
  return recomputePayment(write, record, history);
}

/** Whether the provider's record says nothing that the attempt does not already show. */
export function agreesWith(attempt: PossibleAttempt, operation: Operation): boolean {
  const { state, amount, providerRef, token, reason } = operation;
  return (
    attempt.acknowledged === true &&
    state === attempt.state &&
    (amount === null || amount === attempt.request.amount) &&
    (providerRef === null || providerRef === attempt.providerRef) &&
    (token === null || token === attempt.token) &&
    (reason === null || attempt.reason !== null)
  );
}

/**
 * Keeps the provider's record of a ref, or its lack of one. `asked` is the attempt as it stood before
 * the question. A record that `mayBeOld`, as on a statement, contradicts nothing.
 */
export async function observe(
  context: Context,
  asked: PossibleAttempt,
  operation: Operation | null,
  { mayBeOld = false } = {},
): Promise<RecomputeResult> {
  if (operation ? agreesWith(asked, operation) : !asked.acknowledged) return UNCHANGED;
  const { ref, state: known } = asked;
  const goesBack = operation && known && !mayBeOld && outranks(known, operation.state);
  const observed = { ref, state: null, ...operation, contradicts: goesBack ? known : null };

  return transact(context, async (write) => {
    const record = await lockPayment(context, write, asked);
    const { db, now } = write;
    // An operation under an unused ref is an attempt that a restore lost.
    if (!known) await insertAttemptIfNew(db, { ...asked, createdAt: now, nextCheckAt: now });
    return addObservation(write, record, { ...observed, source: 'provider' });
  });
}
