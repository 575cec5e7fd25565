import type { PayableType } from '@delivery-ops/domain';
import { payableBill } from '../bill-payments/standing';
import { payableWithdrawal } from '../withdrawals/payout';
import type { Payable } from './payable';

const payables: Record<PayableType, Payable> = {
  billPayment: payableBill,
  withdrawal: payableWithdrawal,
};

export function payableOf(type: PayableType): Payable {
  return payables[type];
}
