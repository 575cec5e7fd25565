import { judgeBillAction, type BillAction, type BillPaymentDetail } from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import { ProviderSilence } from '../../providers/payments';
import { findBillDetail, lockBill, type BillRow } from '../../repositories/bill-payments';
import { insertLedgerEntry } from '../../repositories/ledger';
import { findAttemptsOf } from '../../repositories/payment-attempts';
import type { Context } from '../context';
import { checkEach } from '../payments/attempts';
import { staffWrite, type Actor, type StaffWrite } from '../write';
import { billDeed, refundDeed, retryDeed } from './deeds';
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
  await opened.audit(retryDeed(bill, bill.attempts + 1));
  return attemptBill(context, opened, bill, opened.staff.id);
}

async function refund(
  { settings: { currency } }: Context,
  opened: StaffWrite,
  bill: BillRow,
): Promise<BillPaymentDetail> {
  const { id, customerId, amount } = bill;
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
  await opened.audit(refundDeed(bill, currency));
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
    await opened.audit(
      billDeed(id, 'check', `Asked the provider about ${bill.customerName}'s bill`),
    );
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
    await opened.audit(billDeed(id, 'revealToken', `Looked at ${customerName}'s prepaid token`));
    return { token };
  });
}
