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
import { staffWrite, type Actor, type StaffWrite } from '../write';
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
    const deed = { action: 'withdrawal.approve', detail: `Approved ${inWords(request)}` };
    return recordDecision(opened, { id, status: 'processing', reason: null }, deed);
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
    const deed = { action: 'withdrawal.reject', detail: `Rejected ${inWords(request)}: ${reason}` };
    return recordDecision(opened, { id, status: 'rejected', reason }, deed);
  });
}

function inWords({ amount, currency, ownerName }: Withdrawal): string {
  return `a withdrawal of ${formatMoney(amount, currency)} for ${ownerName}`;
}

async function recordDecision(
  opened: StaffWrite,
  decision: Pick<Withdrawal, 'id' | 'status' | 'reason'>,
  deed: { action: string; detail: string },
): Promise<WithdrawalDetail> {
  const { db, now, staff } = opened;
  await updateWithdrawal(db, { ...decision, decidedBy: staff.id, decidedAt: now });
  await opened.audit({ ...deed, entityType: 'withdrawal', entityId: decision.id });
  await resolveAlert(opened, 'withdrawalRequested', decision.id);
  return publishWithdrawal(opened, decision.id);
}
