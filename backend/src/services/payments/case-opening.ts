import { randomUUID } from 'node:crypto';
import { areaOfEntity, type AlertCategory, type PaymentCase } from '@delivery-ops/domain';
import type { Write } from '../../kernel/write';
import type { AttemptOwner } from '../../repositories/payment-attempts';
import { insertCaseIfNew } from '../../repositories/payment-cases';
import { raiseAlert } from '../alerts/episodes';

export function caseAlertOf(entityType: PaymentCase['entityType']): AlertCategory {
  return entityType === 'withdrawal' ? 'withdrawalCase' : 'billPaymentCase';
}

/** Opens a case once for each operation and cause, and says whether this call did. */
export async function openCase(
  write: Write,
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
    openedAt: write.now,
  } as const;
  if (!(await insertCaseIfNew(write.db, row))) return false;
  await raiseAlert(write, {
    category: caseAlertOf(entityType),
    entityId: operation.entityId ?? null,
    causeId: id,
    message: summary,
  });
  write.notifyStaff(areaOfEntity[entityType], { id: entityId });
  return true;
}
