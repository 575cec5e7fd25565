import { formatMoney, MAX_BILL_ATTEMPTS, type BillPayment } from '@delivery-ops/domain';
import type { Deed } from '../write';

type Named = Pick<BillPayment, 'id' | 'customerName' | 'amount'>;

export function billDeed(id: string, action: string, detail: string): Deed {
  return { action: `billPayment.${action}`, entityType: 'billPayment', entityId: id, detail };
}

export function retryDeed({ id, customerName }: Named, attempt: number): Deed {
  const detail = `Retried ${customerName}'s bill: attempt ${attempt} of ${MAX_BILL_ATTEMPTS}`;
  return billDeed(id, 'retry', detail);
}

export function refundDeed({ id, customerName, amount }: Named, currency: string): Deed {
  const detail = `Refunded ${formatMoney(amount, currency)} to ${customerName}'s wallet`;
  return billDeed(id, 'refund', detail);
}
