import { judgeSettling, type PaymentAttempt, type Settlement } from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import { findAttempt } from '../../repositories/payment-attempts';
import type { Context } from '../context';
import { staffWrite, type Actor } from '../write';
import { lockAttempt, moveAttempt } from './learning';

export function settleAttempt(
  context: Context,
  actor: Actor,
  ref: string,
  { state, note }: Settlement,
): Promise<PaymentAttempt> {
  return staffWrite(context, actor, async (opened) => {
    const read = async () => found(await findAttempt(opened.db, { ref }), 'attempt');
    const attempt = await lockAttempt(opened, await read());
    enforce(judgeSettling(attempt, actor.staff.role, opened.now));
    await moveAttempt(opened, attempt, state, `Settled by ${actor.staff.displayName}: ${note}`);
    await opened.audit({
      action: 'paymentAttempt.settle',
      entityType: attempt.entityType,
      entityId: attempt.entityId,
      detail: `Settled attempt ${attempt.number} as ${state}: ${note}`,
    });
    return read();
  });
}
