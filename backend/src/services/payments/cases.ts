import {
  caseOutcomeLabels,
  formatMoney,
  type CaseClosing,
  type Page,
  type PageQuery,
  type PaymentCase,
} from '@delivery-ops/domain';
import { found, Refusal } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { closeCaseIfOpen, findCase, searchOpenCases } from '../../repositories/payment-cases';
import { resolveAlert } from '../alerts/episodes';
import { caseAlertOf } from './case-opening';
import { payableOf } from './payables';

export function listOpenCases({ database }: Context, query: PageQuery): Promise<Page<PaymentCase>> {
  return readPage(query, 'openedAt', (window) => searchOpenCases(database.db, window));
}

export async function readCase(db: Db, id: string): Promise<PaymentCase> {
  return found(await findCase(db, { id }), 'case');
}

export function closeCase(
  context: Context,
  actor: Actor,
  id: string,
  { outcome, note }: CaseClosing,
): Promise<PaymentCase> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, staff } = write;
    const { entityType, entityId, amount } = await readCase(db, id);
    const payable = entityType === 'paymentCase' ? null : payableOf(entityType);
    await payable?.lock(write, entityId);
    if (!(await closeCaseIfOpen(db, { id, outcome, note, closedAt: now, closedBy: staff.id }))) {
      throw new Refusal('wrong_state', 'This case is already closed');
    }
    await resolveAlert(write, caseAlertOf(entityType), id);
    await payable?.follow(write, entityId);
    const atRisk = formatMoney(amount, context.settings.currency);
    const detail = `Closed a case of ${atRisk} as ${caseOutcomeLabels[outcome].toLowerCase()}: ${note}`;
    await write.audit({ action: 'paymentCase.close', entityType, entityId, detail });
    write.notifyStaff('billPayments', { id });
    return readCase(db, id);
  });
}
