import { judgeSettling, type PaymentAttempt, type Settlement } from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { findAttempt } from '../../repositories/payment-attempts';
import { lockAttempt, moveAttempt } from './learning';

export function settleAttempt(
  context: Context,
  actor: Actor,
  ref: string,
  { state, note }: Settlement,
): Promise<PaymentAttempt> {
  return transactAsStaff(context, actor, async (write) => {
    const read = async () => found(await findAttempt(write.db, { ref }), 'attempt');
    const attempt = await lockAttempt(write, await read());
    enforce(judgeSettling(attempt, actor.staff.role, write.now));
    await moveAttempt(write, attempt, state, `Settled by ${actor.staff.displayName}: ${note}`);
    await write.audit({
      action: 'paymentAttempt.settle',
      entityType: attempt.entityType,
      entityId: attempt.entityId,
      detail: `Settled attempt ${attempt.number} as ${state}: ${note}`,
    });
    return read();
  });
}
