import { formatMoney, type Money, type NewWithdrawal, type Withdrawal } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import { insertWithdrawalIfNew } from '../../repositories/withdrawals';
import { raiseAlert } from '../alerts';
import type { Context } from '../context';
import { requireOwnCurrency } from '../currency';
import { write } from '../write';
import { findOwner, isSameClaim } from './balances';
import { publishWithdrawal, readWithdrawal } from './reading';

export function receiveWithdrawal(context: Context, request: NewWithdrawal): Promise<Withdrawal> {
  const { id, currency } = request;
  requireOwnCurrency(context, currency);

  return write(context, async (opened) => {
    const { db, now } = opened;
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
    await raiseAlert(opened, requestAlertOf(request, name));
    return publishWithdrawal(opened, id);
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
