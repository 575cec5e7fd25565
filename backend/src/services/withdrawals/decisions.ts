import {
  formatMoney,
  judgeWithdrawalApproval,
  judgeWithdrawalRejection,
  type Withdrawal,
  type WithdrawalDetail,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import {
  transactAsStaff,
  type Actor,
  type AuditedAction,
  type StaffWrite,
} from '../../kernel/write';
import { balancesOf } from '../../repositories/balances';
import { lockWithdrawal, updateWithdrawal } from '../../repositories/withdrawals';
import { resolveAlert } from '../alerts/episodes';
import { startAttempt } from '../payments/attempts';
import { moveBalance } from './balances';
import { emitWithdrawalChanged, readWithdrawal } from './queries';

export function approveWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
): Promise<WithdrawalDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, staff } = write;
    const row = found(await lockWithdrawal(db, { id }), 'withdrawal');
    const { amount, currency, recipientRef } = row;
    // Always the withdrawal's lock first, then its owner's.
    await balancesOf[row.ownerType].lock(db, { id: row.ownerId });
    const request = await readWithdrawal(db, id);
    enforce(judgeWithdrawalApproval(request, staff));

    await moveBalance(write, 'reserve', request, staff.id);
    await startAttempt(context, write, {
      entityType: 'withdrawal',
      entityId: id,
      number: 1,
      request: { kind: 'payout', amount, currency, destination: { recipientRef } },
      staffId: staff.id,
    });
    return recordDecision(write, request, { status: 'processing', reason: null });
  });
}

export function rejectWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
  reason: string,
): Promise<WithdrawalDetail> {
  return transactAsStaff(context, actor, async (write) => {
    await lockWithdrawal(write.db, { id });
    const request = await readWithdrawal(write.db, id);
    enforce(judgeWithdrawalRejection(request, write.staff));
    return recordDecision(write, request, { status: 'rejected', reason });
  });
}

/** Only a rejection has a reason. */
export function decisionAudit(
  { id, amount, currency, ownerName }: Pick<Withdrawal, 'id' | 'amount' | 'currency' | 'ownerName'>,
  reason: string | null,
): AuditedAction {
  const request = `a withdrawal of ${formatMoney(amount, currency)} for ${ownerName}`;
  const about = { entityType: 'withdrawal', entityId: id } as const;
  return reason === null
    ? { ...about, action: 'withdrawal.approve', detail: `Approved ${request}` }
    : { ...about, action: 'withdrawal.reject', detail: `Rejected ${request}: ${reason}` };
}

async function recordDecision(
  write: StaffWrite,
  request: Withdrawal,
  decision: Pick<Withdrawal, 'status' | 'reason'>,
): Promise<WithdrawalDetail> {
  const { db, now, staff } = write;
  const { id } = request;
  await updateWithdrawal(db, { id, ...decision, decidedBy: staff.id, decidedAt: now });
  await write.audit(decisionAudit(request, decision.reason));
  await resolveAlert(write, 'withdrawalRequested', id);
  return emitWithdrawalChanged(write, id);
}
