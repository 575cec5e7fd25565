import {
  formatMoney,
  judgeBillAction,
  MAX_BILL_ATTEMPTS,
  type BillAction,
  type BillPaymentDetail,
} from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import { ProviderSilence } from '../../providers/payments';
import { findBillDetail, lockBill, type BillRow } from '../../repositories/bill-payments';
import { insertLedgerEntry } from '../../repositories/ledger';
import { findAttemptsOf } from '../../repositories/payment-attempts';
import type { Context } from '../context';
import { checkEach } from '../payments/attempts';
import { staffWrite, type Actor, type StaffWrite } from '../write';
import { attemptBill } from './intake';
import { readBill } from './reading';
import { restateBill } from './standing';

interface SeenBill {
  id: string;
  version?: number;
}

const stale = (): Refusal =>
  new Refusal('stale_version', 'This bill has changed since you opened it. Look again');

/** One answer for each attempt: whether the provider could be asked about it. */
async function askAboutBill(context: Context, entityId: string): Promise<boolean[]> {
  const owner = { entityType: 'billPayment', entityId } as const;
  return checkEach(context, await findAttemptsOf(context.database.db, owner));
}

function auditBill(opened: StaffWrite, id: string, action: string, detail: string): Promise<void> {
  const entry = { action: `billPayment.${action}`, entityId: id, detail };
  return opened.audit({ ...entry, entityType: 'billPayment' });
}

export async function actOnBill(
  context: Context,
  actor: Actor,
  action: BillAction,
  { id, version }: SeenBill,
): Promise<BillPaymentDetail> {
  const answers = await askAboutBill(context, id);
  return staffWrite(context, actor, async (opened) => {
    const bill = found(await lockBill(opened.db, { id }), 'bill payment');
    enforce(judgeBillAction(action, bill, actor.staff.role));
    // An attempt made since the question is one that the provider was not asked about.
    if (bill.attempts !== answers.length || bill.version !== (version ?? bill.version)) {
      throw stale();
    }
    if (answers.includes(false)) throw new ProviderSilence(null);
    return (action === 'retry' ? retry : refund)(context, opened, bill);
  });
}

async function retry(
  context: Context,
  opened: StaffWrite,
  bill: BillRow,
): Promise<BillPaymentDetail> {
  const attempt = `attempt ${bill.attempts + 1} of ${MAX_BILL_ATTEMPTS}`;
  await auditBill(opened, bill.id, 'retry', `Retried ${bill.customerName}'s bill: ${attempt}`);
  return attemptBill(context, opened, bill, opened.staff.id);
}

async function refund(
  { settings: { currency } }: Context,
  opened: StaffWrite,
  { id, customerId, customerName, amount }: BillRow,
): Promise<BillPaymentDetail> {
  await insertLedgerEntry(opened.db, {
    kind: 'refund',
    entityId: id,
    ownerType: 'customer',
    ownerId: customerId,
    amount,
    staffId: opened.staff.id,
    at: opened.now,
  });
  await opened.publish('wallet.credited', id, { billPaymentId: id, customerId, amount, currency });
  const detail = `Refunded ${formatMoney(amount, currency)} to ${customerName}'s wallet`;
  await auditBill(opened, id, 'refund', detail);
  return restateBill(opened, id);
}

export async function checkBill(
  context: Context,
  actor: Actor,
  { id, version }: SeenBill,
): Promise<BillPaymentDetail> {
  const bill = await readBill(context.database.db, id);
  if (bill.version !== (version ?? bill.version)) throw stale();
  if ((await askAboutBill(context, id)).includes(false)) throw new ProviderSilence(null);
  return staffWrite(context, actor, async (opened) => {
    await auditBill(opened, id, 'check', `Asked the provider about ${bill.customerName}'s bill`);
    return readBill(opened.db, id);
  });
}

export function revealToken(
  context: Context,
  actor: Actor,
  id: string,
): Promise<{ token: string }> {
  return staffWrite(context, actor, async (opened) => {
    const { token, customerName } = found(await findBillDetail(opened.db, { id }), 'bill payment');
    if (token === null) throw new Refusal('wrong_state', 'This bill has no prepaid token');
    await auditBill(opened, id, 'revealToken', `Looked at ${customerName}'s prepaid token`);
    return { token };
  });
}
