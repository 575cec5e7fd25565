import type { NewWithdrawal, Withdrawal } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { requireOwnCurrency } from '../../kernel/currency';
import { transact } from '../../kernel/write';
import { insertWithdrawalIfNew } from '../../repositories/withdrawals';
import { isSameMovement } from '../balances/earnings';
import { findOwner } from '../balances/movements';
import { askAfterCommit } from '../payments/questions';
import { lockPayment, recomputePayment } from '../payments/recompute';
import { emitWithdrawalChanged } from '../payments/records';
import { readWithdrawal } from './queries';

export function receiveWithdrawal(context: Context, request: NewWithdrawal): Promise<Withdrawal> {
  const { id, currency } = request;
  requireOwnCurrency(context, currency);

  return transact(context, async (write) => {
    const { db, now } = write;
    const { name, recipientRef, accountLast4 } = await findOwner(db, request);
    if (!recipientRef || !accountLast4) {
      throw new Refusal('blocked', `${name} has no bank details to pay to`);
    }
    const key = { entityType: 'withdrawal', entityId: id } as const;
    // After a restore, a request that looks new or pending may have been paid already.
    askAfterCommit(context, write, key);
    const row = { ...request, recipientRef, accountLast4, createdAt: now };
    if (!(await insertWithdrawalIfNew(db, row))) {
      const kept = await readWithdrawal(db, id);
      if (isSameMovement(kept, request)) return kept;
      throw new Refusal('id_taken', `Another withdrawal already has the id ${id}`);
    }
    await recomputePayment(write, await lockPayment(context, write, key));
    return emitWithdrawalChanged(write, id);
  });
}
