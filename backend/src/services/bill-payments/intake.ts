import type { BillPaymentDetail, NewBillPayment } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import { insertBillIfNew } from '../../repositories/bill-payments';
import type { Context } from '../context';
import { startAttempt } from '../payments/attempts';
import { write, type Write } from '../write';
import { readBill } from './reading';
import { restateBill } from './standing';

export function receiveBill(context: Context, bill: NewBillPayment): Promise<BillPaymentDetail> {
  return write(context, async (opened) => {
    const { db, now } = opened;
    if (await insertBillIfNew(db, { ...bill, createdAt: now, statusSince: now })) {
      return attemptBill(context, opened, { ...bill, attempts: 0 }, null);
    }
    const held = await readBill(db, bill.id);
    const fields = Object.keys(bill) as (keyof NewBillPayment)[];
    if (fields.every((field) => held[field] === bill[field])) return held;
    throw new Refusal('id_taken', `Another bill payment already has the id ${bill.id}`);
  });
}

export async function attemptBill(
  context: Context,
  opened: Write,
  bill: NewBillPayment & { attempts: number },
  staffId: string | null,
): Promise<BillPaymentDetail> {
  const { id, amount, category, billerName, customerRef } = bill;
  const destination = { category, billerName, customerRef };
  await startAttempt(context, opened, {
    entityType: 'billPayment',
    entityId: id,
    number: bill.attempts + 1,
    request: { kind: 'bill', amount, currency: context.settings.currency, destination },
    staffId,
  });
  return restateBill(opened, id);
}
