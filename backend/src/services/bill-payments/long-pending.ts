import { LONG_PENDING_MS, shift } from '@delivery-ops/domain';
import { lockNewlyLongPending, updateBill } from '../../repositories/bill-payments';
import { raiseAlert } from '../alerts';
import type { Context } from '../context';
import { write, type Write } from '../write';

export async function alertOnLongPendingBills(context: Context): Promise<void> {
  while ((await write(context, alertOnSome)) > 0);
}

async function alertOnSome(opened: Write): Promise<number> {
  const since = shift(opened.now, -LONG_PENDING_MS);
  const bills = await lockNewlyLongPending(opened.db, { since });
  for (const { id, customerName, billerName } of bills) {
    await updateBill(opened.db, { id, alertedAsPending: true });
    await raiseAlert(opened, {
      category: 'billPaymentPending',
      entityId: id,
      message: `${customerName}'s payment to ${billerName} has been pending for over 15 minutes.`,
    });
    opened.announce('billPayments', { id });
  }
  return bills.length;
}
