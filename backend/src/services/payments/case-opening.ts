import { randomUUID } from 'node:crypto';
import { areaOfEntity, type AlertCategory, type PaymentCase } from '@delivery-ops/domain';
import { insertCaseIfNew } from '../../repositories/payment-cases';
import type { AttemptOwner } from '../../repositories/payment-attempts';
import { raiseAlert } from '../alerts';
import type { Write } from '../write';

export function caseAlertOf(entityType: PaymentCase['entityType']): AlertCategory {
  return entityType === 'withdrawal' ? 'withdrawalCase' : 'billPaymentCase';
}

/** Opens a case once for each operation and cause, and says whether this call did. */
export async function openCase(
  opened: Write,
  operation: { ref: string } & Partial<AttemptOwner>,
  { cause, summary, amount }: Pick<PaymentCase, 'cause' | 'summary' | 'amount'>,
): Promise<boolean> {
  const id = randomUUID();
  const { ref, entityType = 'paymentCase', entityId = id } = operation;
  const row = {
    id,
    entityType,
    entityId,
    ref,
    cause,
    summary,
    amount,
    openedAt: opened.now,
  } as const;
  if (!(await insertCaseIfNew(opened.db, row))) return false;
  await raiseAlert(opened, {
    category: caseAlertOf(entityType),
    entityId: operation.entityId ?? null,
    caseId: id,
    message: summary,
  });
  opened.announce(areaOfEntity[entityType], { id: entityId });
  return true;
}
