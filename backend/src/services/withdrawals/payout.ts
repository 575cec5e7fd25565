import { formatMoney } from '@delivery-ops/domain';
import type { AttemptRow } from '../../repositories/payment-attempts';
import { lockWithdrawal, updateWithdrawal } from '../../repositories/withdrawals';
import { openCase } from '../payments/case-opening';
import type { Payable } from '../payments/payable';
import type { Write } from '../write';
import { moveBalance } from './balances';
import { publishWithdrawal, readWithdrawal } from './reading';

export const payableWithdrawal: Payable = {
  lock: ({ db }, id) => lockWithdrawal(db, { id }),
  async follow(opened, id, moved) {
    if (moved) await followPayout(opened, moved);
    return publishWithdrawal(opened, id);
  },
};

async function followPayout(opened: Write, payout: AttemptRow): Promise<void> {
  const withdrawal = await readWithdrawal(opened.db, payout.entityId);
  const { id, status, amount, currency, ownerName } = withdrawal;

  if (payout.state !== 'delivered') {
    await moveBalance(opened, 'release', withdrawal);
    await updateWithdrawal(opened.db, { id, status: 'failed', reason: payout.reason });
  } else if (status === 'failed') {
    const paid = formatMoney(amount, currency);
    const summary = `The provider paid ${paid} to ${ownerName} after it was returned to their balance.`;
    await openCase(opened, payout, { cause: 'deliveredAfterRelease', summary, amount });
  } else {
    await updateWithdrawal(opened.db, { id, status: 'paid' });
  }
}
