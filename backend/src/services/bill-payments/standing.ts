import {
  billPayment,
  billStatusOf,
  formatMoney,
  LONG_PENDING_MS,
  shift,
  type BillPaymentDetail,
  type Instant,
  type NewBillPayment,
} from '@delivery-ops/domain';
import type { Write } from '../../kernel/write';
import { lockBill, updateBill, type BillRow } from '../../repositories/bill-payments';
import type { AttemptRow } from '../../repositories/payment-attempts';
import { raiseAlert, resolveAlert } from '../alerts/episodes';
import { openCase } from '../payments/case-opening';
import type { Payable } from '../payments/payable';
import { readBill, searchKeysOf, type Bill } from './queries';

export const payableBill: Payable = {
  lock: ({ db }, id) => lockBill(db, { id }),
  async follow(write, id, moved) {
    if (moved?.state === 'delivered') await openCaseIfPaidTwice(write, moved);
    await restateBill(write, id);
  },
};

async function openCaseIfPaidTwice(write: Write, delivered: AttemptRow): Promise<void> {
  const { id, customerName, amount, refund, attemptLog } = await readBill(
    write.db,
    delivered.entityId,
  );
  if (!refund && attemptLog.filter(({ state }) => state === 'delivered').length === 1) return;
  const bill = `${customerName}'s bill ${id} of ${formatMoney(amount, delivered.request.currency)}`;
  await openCase(write, delivered, {
    cause: refund ? 'deliveredAfterRefund' : 'deliveredTwice',
    summary: `${bill} was delivered ${refund ? 'after it was refunded' : 'more than once'}.`,
    amount,
  });
}

/** Stores what a locked bill's attempts, refund and cases now make of it, and tells everyone. */
export async function restateBill(write: Write, id: string): Promise<BillPaymentDetail> {
  const before = await readBill(write.db, id);
  const standing = standingOf(before, write.now);
  await updateBill(write.db, { id, ...standing });
  const bill = { ...before, ...standing };
  if (bill.status !== before.status) await moveAlerts(write, before, bill);
  await write.addToFeed('billPayment.changed', id, billPayment.parse(bill));
  write.notifyStaff('billPayments', { id });
  return bill;
}

type Standing = Omit<BillRow, keyof NewBillPayment | 'seq' | 'createdAt'>;

export function standingOf(bill: Bill, now: Instant): Standing {
  const { attemptLog } = bill;
  const states = attemptLog.map(({ state }) => state);
  const status = billStatusOf(states, Boolean(bill.refund));
  const hasMoved = status !== bill.status || attemptLog.length !== bill.attempts;
  const statusSince = hasMoved ? now : bill.statusSince;
  const deciding = attemptLog.find(({ state }) => state === 'delivered') ?? attemptLog.at(-1);
  const caseSince = bill.cases.find(({ closedAt }) => !closedAt)?.openedAt;
  const isUnsettled = status === 'failed' || status === 'pending';
  const graceMs = status === 'pending' ? LONG_PENDING_MS : 0;

  return {
    status,
    statusSince,
    version: bill.version + Number(hasMoved),
    attempts: attemptLog.length,
    providerRef: deciding?.providerRef ?? null,
    reason: status === 'failed' || status === 'refunded' ? (deciding?.reason ?? null) : null,
    hasOpenCase: caseSince !== undefined,
    // A retry does not send the customer to the back of the queue.
    waitingSince: earliest(caseSince, isUnsettled && bill.createdAt),
    attentionSince: earliest(caseSince, isUnsettled && shift(statusSince, graceMs)),
    alertedAsPending: bill.alertedAsPending && !hasMoved,
    searchKeys: searchKeysOf(bill),
  };
}

function earliest(...times: (Instant | false | undefined)[]): Instant | null {
  return times.filter((time) => typeof time === 'string').sort()[0] ?? null;
}

async function moveAlerts(write: Write, before: Bill, bill: Bill): Promise<void> {
  if (before.alertedAsPending) await resolveAlert(write, 'billPaymentPending', bill.id);
  if (before.status === 'failed') await resolveAlert(write, 'billPaymentFailed', bill.id);
  if (bill.status !== 'failed') return;
  await raiseAlert(write, {
    category: 'billPaymentFailed',
    entityId: bill.id,
    message: `${bill.customerName}'s payment to ${bill.billerName} failed.`,
  });
}
