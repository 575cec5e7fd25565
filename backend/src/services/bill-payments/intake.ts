import { newBillPayment, type BillPaymentDetail, type NewBillPayment } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { isStoredAs } from '../../kernel/repeats';
import { transact } from '../../kernel/write';
import { insertBillIfNew } from '../../repositories/bill-payments';
import { startAttempt } from '../payments/attempts';
import { askAfterCommit } from '../payments/questions';
import { lockPayment, recomputePayment } from '../payments/recompute';
import { addLedgerEntry } from '../payments/records';
import { readBill } from './queries';

export function receiveBill(
  context: Context,
  { refunded, ...sent }: NewBillPayment,
): Promise<BillPaymentDetail> {
  const key = { entityType: 'billPayment', entityId: sent.id } as const;
  return transact(context, async (write) => {
    const isNew = await insertBillIfNew(write.db, { ...sent, createdAt: write.now });
    const bill = await lockPayment(context, write, key);
    const fields = Object.keys(sent) as (keyof typeof sent)[];
    // An optional field that we did not keep the first time makes no other bill of it.
    const stored = Object.fromEntries(fields.map((field) => [field, bill[field] ?? sent[field]]));
    if (!isStoredAs(newBillPayment, sent, stored)) {
      throw new Refusal('id_taken', `Another bill payment already has the id ${sent.id}`);
    }

    if (isNew && !refunded) await startAttempt(context, write, bill, 1, null);
    else askAfterCommit(context, write, key);
    if (refunded && bill.status !== 'refunded') await addLedgerEntry(write, bill, 'refund');
    await recomputePayment(write, bill);
    return readBill(write.db, sent.id);
  });
}
