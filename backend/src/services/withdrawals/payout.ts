import { formatMoney } from '@delivery-ops/domain';
import type { Write } from '../../kernel/write';
import type { AttemptRow } from '../../repositories/payment-attempts';
import { lockWithdrawal, updateWithdrawal } from '../../repositories/withdrawals';
import { openCase } from '../payments/case-opening';
import type { Payable } from '../payments/payable';
import { moveBalance } from './balances';
import { emitWithdrawalChanged, readWithdrawal } from './queries';

export const payableWithdrawal: Payable = {
  lock: ({ db }, id) => lockWithdrawal(db, { id }),
  async follow(write, id, moved) {
    if (moved) await followPayout(write, moved);
    return emitWithdrawalChanged(write, id);
  },
};

async function followPayout(write: Write, payout: AttemptRow): Promise<void> {
  const withdrawal = await readWithdrawal(write.db, payout.entityId);
  const { id, status, amount, currency, ownerName } = withdrawal;

  if (payout.state !== 'delivered') {
    await moveBalance(write, 'release', withdrawal);
    await updateWithdrawal(write.db, { id, status: 'failed', reason: payout.reason });
  } else if (status === 'failed') {
    const paid = formatMoney(amount, currency);
    const summary = `The provider paid ${paid} to ${ownerName} after it was returned to their balance.`;
    await openCase(write, payout, { cause: 'deliveredAfterRelease', summary, amount });
  } else {
    await updateWithdrawal(write.db, { id, status: 'paid' });
  }
}
