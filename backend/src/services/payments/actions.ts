import {
  caseOutcomeLabels,
  correctsDelivery,
  formatMoney,
  judgeSettling,
  type CaseClosing,
  type PaymentAttempt,
  type PaymentCase,
  type Settlement,
} from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { findAttempt, updateAttempt } from '../../repositories/payment-attempts';
import { endCase, readCase } from './cases';
import { addObservation } from './observations';
import { lockPayment, recomputePayment } from './recompute';

export function settleAttempt(
  context: Context,
  actor: Actor,
  ref: string,
  { state, note }: Settlement,
): Promise<PaymentAttempt> {
  return transactAsStaff(context, actor, async (write) => {
    const read = async () => found(await findAttempt(write.db, { ref }), 'attempt');
    const record = await lockPayment(context, write, await read());
    const { entityType, entityId, number, ...attempt } = await read();
    enforce(judgeSettling(attempt, write.staff.role, write.now));
    const reason = `Settled by ${write.staff.displayName}: ${note}`;
    await addObservation(write, record, { ref, source: 'settlement', state, reason });
    const detail = `Settled attempt ${number} as ${state}: ${note}`;
    write.audit({ action: 'paymentAttempt.settle', entityType, entityId, detail });
    return read();
  });
}

export function closeCase(
  context: Context,
  actor: Actor,
  id: string,
  { outcome, note }: CaseClosing,
): Promise<PaymentCase> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, staff } = write;
    const closing = await readCase(db, id);
    const { entityType, entityId, ref, amount } = closing;
    const record =
      entityType !== 'paymentCase' && (await lockPayment(context, write, { entityType, entityId }));
    if (!(await endCase(write, closing, { outcome, note, closedBy: staff.id }))) {
      throw new Refusal('wrong_state', 'This case is already closed');
    }
    if (record && outcome === 'corrected' && correctsDelivery(closing)) {
      const reason = `Corrected by ${staff.displayName}: ${note}`;
      await addObservation(write, record, { ref, source: 'correction', state: 'reversed', reason });
      // The provider may have changed its mind again since the case opened.
      await updateAttempt(db, { ref, nextCheckAt: now });
    } else if (record) {
      await recomputePayment(write, record);
    }
    const atRisk = formatMoney(amount, context.settings.currency);
    const detail = `Closed a case of ${atRisk} as ${caseOutcomeLabels[outcome].toLowerCase()}: ${note}`;
    write.audit({ action: 'paymentCase.close', entityType, entityId, detail });
    return readCase(db, id);
  });
}
