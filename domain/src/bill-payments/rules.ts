import { labelTable } from '../newer-values';
import type { AttemptState } from '../payments/schemas';
import { can, type Role } from '../permissions';
import type { Instant } from '../time';
import { allow, refuse, roleForbids, type Verdict } from '../verdict';
import type { BillCategory, BillPayment, BillPaymentDetail, BillStatus } from './schemas';

export const MAX_BILL_ATTEMPTS = 3;

export const billActions = ['retry', 'refund'] as const;
export type BillAction = (typeof billActions)[number];

export const billStatusLabels = labelTable<BillStatus>({
  pending: 'Pending',
  success: 'Success',
  failed: 'Failed',
  refunded: 'Refunded',
});

export const billCategoryLabels = labelTable<BillCategory>({
  airtime: 'Airtime',
  data: 'Data',
  electricity: 'Electricity',
  tv: 'TV',
  water: 'Water',
});

export function billStatusOf(attempts: readonly AttemptState[], isRefunded: boolean): BillStatus {
  if (isRefunded) return 'refunded';
  if (attempts.includes('delivered')) return 'success';
  return attempts.includes('open') ? 'pending' : 'failed';
}

const whyNotFailed = labelTable<Exclude<BillStatus, 'failed'>>({
  pending: 'This bill is still pending with the provider',
  success: 'The provider has delivered this bill',
  refunded: 'This bill is already refunded',
});

export function judgeBillAction(
  action: BillAction,
  bill: Pick<BillPayment, 'status' | 'attempts' | 'hasOpenCase'>,
  role: Role,
): Verdict {
  if (!can(role, 'billPayments.manage')) return roleForbids;
  if (bill.status !== 'failed') return refuse('wrong_state', whyNotFailed[bill.status]);
  if (bill.hasOpenCase) return refuse('blocked', "Close this bill's open case first");
  if (action === 'retry' && bill.attempts >= MAX_BILL_ATTEMPTS) {
    return refuse('blocked', `All ${MAX_BILL_ATTEMPTS} attempts are used. Refund it instead`);
  }
  return allow;
}

export function judgeTokenSending(bill: Pick<BillPaymentDetail, 'status' | 'hasToken'>): Verdict {
  if (bill.status === 'success' && bill.hasToken) return allow;
  return refuse('wrong_state', 'Only a delivered prepaid bill has a token to send');
}

export function needsAttention(bill: Pick<BillPayment, 'attentionSince'>, now: Instant): boolean {
  return bill.attentionSince !== null && bill.attentionSince <= now;
}
