import {
  exceeds,
  formatMoney,
  outranks,
  type AttemptState,
  type PaymentCase,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import type { Operation } from '../../providers/payments';
import { findAttempt, updateAttempt, type AttemptRow } from '../../repositories/payment-attempts';
import { openCase } from './case-opening';
import { payableOf } from './payables';

export type Lesson = 'nothing' | 'moved' | 'surprise';

type Surprise = Pick<PaymentCase, 'cause' | 'summary' | 'amount'>;

/**
 * Keeps the provider's record of an attempt, or its lack of one. `asked` is the attempt as it stood
 * before the question: judged against that, a slow reply overtaken by a newer one is no surprise.
 */
export async function learn(
  context: Context,
  asked: AttemptRow,
  record: Operation | null,
): Promise<Lesson> {
  if (record && agrees(asked, record)) return 'nothing';
  const { ref, entityId } = asked;
  const payable = payableOf(asked.entityType);
  const surprise = surpriseIn(asked, record);

  return transact(context, async (write) => {
    const attempt = await lockAttempt(write, asked);
    if (record) {
      const providerRef = record.providerRef ?? attempt.providerRef;
      const token = record.token ?? attempt.token;
      await updateAttempt(write.db, { ref, acknowledged: true, providerRef, token });
    }
    if (surprise) {
      if (await openCase(write, attempt, surprise)) await payable.follow(write, entityId);
      return 'surprise';
    }
    if (record && outranks(record.state, attempt.state)) {
      await moveAttempt(write, attempt, record.state, record.reason ?? null);
      return 'moved';
    }
    await payable.follow(write, entityId);
    return 'nothing';
  });
}

/** Whether a record has nothing to teach. */
export function agrees(attempt: AttemptRow, record: Operation): boolean {
  return (
    attempt.acknowledged &&
    !outranks(record.state, attempt.state) &&
    !surpriseIn(attempt, record) &&
    (record.providerRef ?? attempt.providerRef) === attempt.providerRef &&
    (record.token ?? attempt.token) === attempt.token
  );
}

/** Locks the attempt's record, and reads the attempt again under that lock. */
export async function lockAttempt(write: Write, attempt: AttemptRow): Promise<AttemptRow> {
  await payableOf(attempt.entityType).lock(write, attempt.entityId);
  return found(await findAttempt(write.db, { ref: attempt.ref }), 'attempt');
}

export async function moveAttempt(
  write: Write,
  attempt: AttemptRow,
  state: AttemptState,
  reason: string | null,
): Promise<void> {
  const change = { state, reason, settledAt: write.now };
  await updateAttempt(write.db, { ref: attempt.ref, ...change });
  await payableOf(attempt.entityType).follow(write, attempt.entityId, { ...attempt, ...change });
}

function surpriseIn(attempt: AttemptRow, record: Operation | null): Surprise | null {
  const { amount, currency, kind } = attempt.request;
  const payment = `${kind} ${attempt.entityId} of ${formatMoney(amount, currency)}`;
  if (!record) {
    const summary = `The provider accepted ${payment}, and now has no record of it.`;
    return { cause: 'forgottenByProvider', summary, amount };
  }
  if (record.amount && record.amount !== amount) {
    return {
      cause: 'amountDiffers',
      summary: `The provider shows ${formatMoney(record.amount, currency)} for ${payment}.`,
      amount: exceeds(record.amount, amount) ? record.amount : amount,
    };
  }
  if (record.state === 'failed' && attempt.state === 'delivered') {
    const summary = `The provider calls ${payment} failed after it was delivered.`;
    return { cause: 'failedAfterDelivery', summary, amount };
  }
  return null;
}
