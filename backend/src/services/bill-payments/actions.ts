import { judgeBillAction, type BillAction, type BillPaymentDetail } from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type StaffWrite } from '../../kernel/write';
import { ProviderUnreachable } from '../../providers/payments';
import { findBillDetail, lockBill, type BillRow } from '../../repositories/bill-payments';
import { insertLedgerEntry } from '../../repositories/ledger';
import { findAttemptsOf } from '../../repositories/payment-attempts';
import { checkEach } from '../payments/attempts';
import { billAudit, refundAudit, retryAudit } from './audit';
import { attemptBill } from './intake';
import { readBill } from './queries';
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
  return transactAsStaff(context, actor, async (write) => {
    const bill = found(await lockBill(write.db, { id }), 'bill payment');
    enforce(judgeBillAction(action, bill, actor.staff.role));
    // An attempt made since the question is one that the provider was not asked about.
    if (bill.attempts !== answers.length || bill.version !== (version ?? bill.version)) {
      throw stale();
    }
    if (answers.includes(false)) throw new ProviderUnreachable();
    return (action === 'retry' ? retry : refund)(context, write, bill);
  });
}

async function retry(
  context: Context,
  write: StaffWrite,
  bill: BillRow,
): Promise<BillPaymentDetail> {
  await write.audit(retryAudit(bill, bill.attempts + 1));
  return attemptBill(context, write, bill, write.staff.id);
}

async function refund(
  { settings: { currency } }: Context,
  write: StaffWrite,
  bill: BillRow,
): Promise<BillPaymentDetail> {
  const { id, customerId, amount } = bill;
  await insertLedgerEntry(write.db, {
    kind: 'refund',
    entityId: id,
    ownerType: 'customer',
    ownerId: customerId,
    amount,
    staffId: write.staff.id,
    at: write.now,
  });
  await write.addToFeed('wallet.credited', id, { billPaymentId: id, customerId, amount, currency });
  await write.audit(refundAudit(bill, currency));
  return restateBill(write, id);
}

export async function checkBill(
  context: Context,
  actor: Actor,
  { id, version }: SeenBill,
): Promise<BillPaymentDetail> {
  const bill = await readBill(context.database.db, id);
  if (bill.version !== (version ?? bill.version)) throw stale();
  if ((await askAboutBill(context, id)).includes(false)) throw new ProviderUnreachable();
  return transactAsStaff(context, actor, async (write) => {
    await write.audit(
      billAudit(id, 'check', `Asked the provider about ${bill.customerName}'s bill`),
    );
    return readBill(write.db, id);
  });
}

export function revealToken(
  context: Context,
  actor: Actor,
  id: string,
): Promise<{ token: string }> {
  return transactAsStaff(context, actor, async (write) => {
    const { token, customerName } = found(await findBillDetail(write.db, { id }), 'bill payment');
    if (token === null) throw new Refusal('wrong_state', 'This bill has no prepaid token');
    await write.audit(billAudit(id, 'revealToken', `Looked at ${customerName}'s prepaid token`));
    return { token };
  });
}
