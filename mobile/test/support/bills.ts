import type { BillPaymentDetail, NewBillPayment } from '@delivery-ops/domain';
import { randomUUID } from 'node:crypto';
import type { StandIn } from './stand-in';

/** Sets what the provider does with the next new attempts. */
export function scriptProvider(standIn: StandIn, ...outcomes: string[]): Promise<unknown> {
  return standIn.control('POST /provider/script', { outcomes });
}

export async function settledBill(standIn: StandIn, id: string): Promise<BillPaymentDetail> {
  await standIn.control('POST /clock', { advanceSeconds: 0 });
  return standIn.as('financeLead', `GET /bill-payments/${id}`);
}

/** A bill whose attempts have had these outcomes, the first at intake and the rest by Retry. */
export async function billAfter(
  standIn: StandIn,
  outcomes: string[],
  fields: Partial<NewBillPayment> = {},
): Promise<BillPaymentDetail> {
  const id = randomUUID();
  await scriptProvider(standIn, ...outcomes);
  await standIn.platform('POST /bill-payments', {
    id,
    customerId: 'customer-1',
    customerName: 'Ngozi Eze',
    category: 'electricity',
    billerName: 'Lagoon Power',
    customerRef: '04512345678',
    amount: '5000.00',
    ...fields,
  });
  let bill = await settledBill(standIn, id);
  while (bill.attempts < outcomes.length) {
    await standIn.as('financeLead', `POST /bill-payments/${id}/retry`);
    bill = await settledBill(standIn, id);
  }
  return bill;
}
