import { formatMoney, type Money, type NewWithdrawal, type Withdrawal } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { requireOwnCurrency } from '../../kernel/currency';
import { transact } from '../../kernel/write';
import { insertWithdrawalIfNew } from '../../repositories/withdrawals';
import { raiseAlert } from '../alerts/episodes';
import { findOwner, isSameClaim } from './balances';
import { emitWithdrawalChanged, readWithdrawal } from './queries';

export function receiveWithdrawal(context: Context, request: NewWithdrawal): Promise<Withdrawal> {
  const { id, currency } = request;
  requireOwnCurrency(context, currency);

  return transact(context, async (write) => {
    const { db, now } = write;
    const { name, recipientRef, accountLast4 } = await findOwner(db, request);
    if (!recipientRef || !accountLast4) {
      throw new Refusal('blocked', `${name} has no bank details to pay to`);
    }
    const row = { ...request, recipientRef, accountLast4, createdAt: now };
    if (!(await insertWithdrawalIfNew(db, row))) {
      const kept = await readWithdrawal(db, id);
      if (isSameClaim(kept, request)) return kept;
      throw new Refusal('id_taken', `Another withdrawal already has the id ${id}`);
    }
    await raiseAlert(write, requestAlertOf(request, name));
    return emitWithdrawalChanged(write, id);
  });
}

export function requestAlertOf(
  { id, amount, currency }: NewWithdrawal,
  ownerName: string,
): { category: 'withdrawalRequested'; entityId: string; message: string; amountToApprove: Money } {
  return {
    category: 'withdrawalRequested',
    entityId: id,
    message: `${ownerName} asks to withdraw ${formatMoney(amount, currency)}.`,
    amountToApprove: amount,
  };
}
