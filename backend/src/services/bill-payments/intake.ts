import type { BillPaymentDetail, NewBillPayment } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { insertBillIfNew } from '../../repositories/bill-payments';
import { startAttempt } from '../payments/attempts';
import { readBill } from './queries';
import { restateBill } from './standing';

export function receiveBill(context: Context, bill: NewBillPayment): Promise<BillPaymentDetail> {
  return transact(context, async (write) => {
    const { db, now } = write;
    if (await insertBillIfNew(db, { ...bill, createdAt: now, statusSince: now })) {
      return attemptBill(context, write, { ...bill, attempts: 0 }, null);
    }
    const held = await readBill(db, bill.id);
    const fields = Object.keys(bill) as (keyof NewBillPayment)[];
    if (fields.every((field) => held[field] === bill[field])) return held;
    throw new Refusal('id_taken', `Another bill payment already has the id ${bill.id}`);
  });
}

export async function attemptBill(
  context: Context,
  write: Write,
  bill: NewBillPayment & { attempts: number },
  staffId: string | null,
): Promise<BillPaymentDetail> {
  const { id, amount, category, billerName, customerRef } = bill;
  const destination = { category, billerName, customerRef };
  await startAttempt(context, write, {
    entityType: 'billPayment',
    entityId: id,
    number: bill.attempts + 1,
    request: { kind: 'bill', amount, currency: context.settings.currency, destination },
    staffId,
  });
  return restateBill(write, id);
}
