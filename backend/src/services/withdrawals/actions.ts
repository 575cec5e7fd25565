import {
  formatMoney,
  judgeWithdrawalApproval,
  judgeWithdrawalRejection,
  type BulkReply,
  type Withdrawal,
  type WithdrawalDetail,
} from '@delivery-ops/domain';
import { enforce } from '../../core/errors';
import { actOnEach } from '../../kernel/bulk';
import type { Context } from '../../kernel/context';
import {
  transactAsStaff,
  type Actor,
  type AuditedAction,
  type StaffWrite,
} from '../../kernel/write';
import { balancesOf } from '../../repositories/balances';
import { updateWithdrawal } from '../../repositories/withdrawals';
import { startAttempt } from '../payments/attempts';
import { askAfterCommit } from '../payments/questions';
import { lockPayment, recomputePayment } from '../payments/recompute';
import type { Payments } from '../payments/records';
import { readWithdrawal } from './queries';

const keyOf = (entityId: string) => ({ entityType: 'withdrawal', entityId }) as const;

export function approveWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
): Promise<WithdrawalDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, staff } = write;
    const request = await lockPayment(context, write, keyOf(id));
    // Always the withdrawal's lock first, then its owner's.
    await balancesOf[request.ownerType].lock(db, { id: request.ownerId });
    enforce(judgeWithdrawalApproval(await readWithdrawal(db, id), staff));
    await startAttempt(context, write, request, 1, staff.id);
    return recordDecision(write, request, null);
  });
}

export function approveWithdrawals(
  context: Context,
  actor: Actor,
  items: { id: string }[],
): Promise<BulkReply> {
  return actOnEach(context, actor, items, (each, { id }) => approveWithdrawal(context, each, id));
}

export function rejectWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
  reason: string,
): Promise<WithdrawalDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const request = await lockPayment(context, write, keyOf(id));
    enforce(judgeWithdrawalRejection(request, write.staff));
    // If a restore lost its approval, the owner must not be left to ask for the money again.
    askAfterCommit(context, write, keyOf(id));
    return recordDecision(write, request, reason);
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
  request: Payments['withdrawal'],
  rejectionReason: string | null,
): Promise<WithdrawalDetail> {
  const { db, now, staff } = write;
  const decision = { id: request.id, decidedBy: staff.id, decidedAt: now, rejectionReason };
  await updateWithdrawal(db, decision);
  await recomputePayment(write, { ...request, ...decision });
  write.audit(decisionAudit(request, rejectionReason));
  return readWithdrawal(db, request.id);
}
