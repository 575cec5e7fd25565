import type { PayableType } from '@delivery-ops/domain';
import { payableBill } from '../bill-payments/standing';
import type { Payable } from './payable';

const payables: Partial<Record<PayableType, Payable>> = { billPayment: payableBill };

export function payableOf(type: PayableType): Payable {
  return payables[type] as Payable;
}
