import { LONG_PENDING_MS, shift } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { lockNewlyLongPending, updateBill } from '../../repositories/bill-payments';
import { raiseAlert } from '../alerts/episodes';

export async function alertOnLongPendingBills(context: Context): Promise<void> {
  while ((await transact(context, alertOnSome)) > 0);
}

async function alertOnSome(write: Write): Promise<number> {
  const since = shift(write.now, -LONG_PENDING_MS);
  const bills = await lockNewlyLongPending(write.db, { since });
  for (const { id, customerName, billerName } of bills) {
    await updateBill(write.db, { id, alertedAsPending: true });
    await raiseAlert(write, {
      category: 'billPaymentPending',
      entityId: id,
      message: `${customerName}'s payment to ${billerName} has been pending for over 15 minutes.`,
    });
    write.notifyStaff('billPayments', { id });
  }
  return bills.length;
}
