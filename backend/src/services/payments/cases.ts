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
import { closeCaseIfOpen, findCase, searchOpenCases } from '../../repositories/payment-cases';
import { resolveAlert } from '../alerts';
import type { Context } from '../context';
import { staffWrite, type Actor } from '../write';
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
  return staffWrite(context, actor, async (opened) => {
    const { db, now, staff } = opened;
    const { entityType, entityId, amount } = await readCase(db, id);
    const payable = entityType === 'paymentCase' ? null : payableOf(entityType);
    await payable?.lock(opened, entityId);
    if (!(await closeCaseIfOpen(db, { id, outcome, note, closedAt: now, closedBy: staff.id }))) {
      throw new Refusal('wrong_state', 'This case is already closed');
    }
    await resolveAlert(opened, caseAlertOf(entityType), id);
    await payable?.follow(opened, entityId);
    const atRisk = formatMoney(amount, context.settings.currency);
    const detail = `Closed a case of ${atRisk} as ${caseOutcomeLabels[outcome].toLowerCase()}: ${note}`;
    await opened.audit({ action: 'paymentCase.close', entityType, entityId, detail });
    opened.announce('billPayments', { id });
    return readCase(db, id);
  });
}
