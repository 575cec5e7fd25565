import {
  formatMoney,
  judgeWithdrawalApproval,
  judgeWithdrawalRejection,
  type Withdrawal,
  type WithdrawalDetail,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import { balancesOf } from '../../repositories/balances';
import { lockWithdrawal, updateWithdrawal } from '../../repositories/withdrawals';
import { resolveAlert } from '../alerts';
import type { Context } from '../context';
import { startAttempt } from '../payments/attempts';
import { staffWrite, type Actor, type Deed, type StaffWrite } from '../write';
import { moveBalance } from './balances';
import { publishWithdrawal, readWithdrawal } from './reading';

export function approveWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
): Promise<WithdrawalDetail> {
  return staffWrite(context, actor, async (opened) => {
    const { db, staff } = opened;
    const row = found(await lockWithdrawal(db, { id }), 'withdrawal');
    const { amount, currency, recipientRef } = row;
    // Always the withdrawal's lock first, then its owner's.
    await balancesOf[row.ownerType].lock(db, { id: row.ownerId });
    const request = await readWithdrawal(db, id);
    enforce(judgeWithdrawalApproval(request, staff));

    await moveBalance(opened, 'reserve', request, staff.id);
    await startAttempt(context, opened, {
      entityType: 'withdrawal',
      entityId: id,
      number: 1,
      request: { kind: 'payout', amount, currency, destination: { recipientRef } },
      staffId: staff.id,
    });
    return recordDecision(opened, request, { status: 'processing', reason: null });
  });
}

export function rejectWithdrawal(
  context: Context,
  actor: Actor,
  id: string,
  reason: string,
): Promise<WithdrawalDetail> {
  return staffWrite(context, actor, async (opened) => {
    await lockWithdrawal(opened.db, { id });
    const request = await readWithdrawal(opened.db, id);
    enforce(judgeWithdrawalRejection(request, opened.staff));
    return recordDecision(opened, request, { status: 'rejected', reason });
  });
}

/** Only a rejection has a reason. */
export function decisionDeed(
  { id, amount, currency, ownerName }: Pick<Withdrawal, 'id' | 'amount' | 'currency' | 'ownerName'>,
  reason: string | null,
): Deed {
  const request = `a withdrawal of ${formatMoney(amount, currency)} for ${ownerName}`;
  const about = { entityType: 'withdrawal', entityId: id } as const;
  return reason === null
    ? { ...about, action: 'withdrawal.approve', detail: `Approved ${request}` }
    : { ...about, action: 'withdrawal.reject', detail: `Rejected ${request}: ${reason}` };
}

async function recordDecision(
  opened: StaffWrite,
  request: Withdrawal,
  decision: Pick<Withdrawal, 'status' | 'reason'>,
): Promise<WithdrawalDetail> {
  const { db, now, staff } = opened;
  const { id } = request;
  await updateWithdrawal(db, { id, ...decision, decidedBy: staff.id, decidedAt: now });
  await opened.audit(decisionDeed(request, decision.reason));
  await resolveAlert(opened, 'withdrawalRequested', id);
  return publishWithdrawal(opened, id);
}
