import { judgeTokenSending, type BillPaymentDetail } from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import type { Db } from '../../database/database';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { findBillDetail } from '../../repositories/bill-payments';
import { billAudit } from './audit';
import { readBill } from './queries';

/** A refunded bill's token stays with finance, or the customer would have both. */
export async function readBillWithToken(
  db: Db,
  id: string,
): Promise<BillPaymentDetail & { token: string | null }> {
  const bill = await readBill(db, id);
  const delivered = bill.status === 'success' ? await findBillDetail(db, { id }) : undefined;
  return { ...bill, token: delivered?.token ?? null };
}

export function revealToken(
  context: Context,
  actor: Actor,
  id: string,
): Promise<{ token: string }> {
  return transactAsStaff(context, actor, async (write) => {
    const { token, customerName } = found(await findBillDetail(write.db, { id }), 'bill payment');
    if (token === null) throw new Refusal('wrong_state', 'This bill has no prepaid token');
    write.audit(billAudit(id, 'revealToken', `Looked at ${customerName}'s prepaid token`));
    return { token };
  });
}

/** The feed is kept for good, so it gets only the request. The platform reads the token itself. */
export function sendTokenAgain(
  context: Context,
  actor: Actor,
  id: string,
): Promise<BillPaymentDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const bill = await readBill(write.db, id);
    enforce(judgeTokenSending(bill));
    const { customerId, customerName } = bill;
    write.addToFeed('billPayment.tokenRequested', id, { billPaymentId: id, customerId });
    write.audit(billAudit(id, 'sendToken', `Had ${customerName}'s prepaid token sent again`));
    return bill;
  });
}
