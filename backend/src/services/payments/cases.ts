import { randomUUID } from 'node:crypto';
import {
  areaOfEntity,
  type AlertCategory,
  type CaseClosing,
  type CaseFilter,
  type Page,
  type PaymentCase,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { sweep } from '../../kernel/sweep';
import type { Write } from '../../kernel/write';
import type { PaymentKey } from '../../repositories/payment-attempts';
import {
  closeCaseIfOpen,
  findCase,
  findExplainedCases,
  insertCaseIfNew,
  searchCases,
} from '../../repositories/payment-cases';
import { raiseAlert, resolveAlert } from '../alerts/episodes';

export function listCases({ database }: Context, filter: CaseFilter): Promise<Page<PaymentCase>> {
  return readPage(filter, 'listedAt', (window) => searchCases[filter.status](database.db, window));
}

export async function readCase(db: Db, id: string): Promise<PaymentCase> {
  return found(await findCase(db, { id }), 'case');
}

/**
 * Opens a case once for each operation and cause. If the operation has a record,
 * lock that first and recompute it afterwards.
 */
export async function openCase(
  write: Write,
  operation: { ref: string } & Partial<PaymentKey>,
  { cause, summary, amount }: Pick<PaymentCase, 'cause' | 'summary' | 'amount'>,
): Promise<void> {
  const id = randomUUID();
  const { ref, entityType = 'paymentCase', entityId = id } = operation;
  const row = { id, entityType, entityId, ref, cause, summary, amount } as const;
  if (!(await insertCaseIfNew(write.db, { ...row, openedAt: write.now }))) return;
  await raiseAlert(write, {
    category: caseAlertOf(entityType),
    entityId: operation.entityId ?? null,
    causeId: id,
    message: summary,
  });
  notifyOfCase(write, row);
}

/** Gives false if the case was closed already. */
export async function endCase(
  write: Write,
  { id, entityType }: Pick<PaymentCase, 'id' | 'entityType'>,
  closing: CaseClosing & { closedBy: string | null },
): Promise<boolean> {
  if (!(await closeCaseIfOpen(write.db, { id, ...closing, closedAt: write.now }))) return false;
  await resolveAlert(write, caseAlertOf(entityType), id);
  notifyOfCase(write, { id, entityType });
  return true;
}

/** After a restore, a statement can list an operation before the platform has sent its record again. */
export async function closeExplainedCases(context: Context): Promise<void> {
  await sweep(context, await findExplainedCases(context.database.db, {}), (write, explained) => {
    const note = `It belongs to ${explained.recordId}, which has been handed in since`;
    return endCase(write, explained, { outcome: 'corrected', note, closedBy: null });
  });
}

function caseAlertOf(entityType: PaymentCase['entityType']): AlertCategory {
  return entityType === 'withdrawal' ? 'withdrawalCase' : 'billPaymentCase';
}

function notifyOfCase(
  write: Write,
  { id, entityType }: Pick<PaymentCase, 'id' | 'entityType'>,
): void {
  write.notifyStaff(areaOfEntity.paymentCase, { id });
  // A payout's case blocks all of its owner's withdrawals.
  if (entityType === 'withdrawal') write.notifyStaff('withdrawals', { topic: 'withdrawals' });
}
