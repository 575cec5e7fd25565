import { formatMoney, MAX_BILL_ATTEMPTS, type BillPayment } from '@delivery-ops/domain';
import type { AuditedAction } from '../../kernel/write';

type AuditedBill = Pick<BillPayment, 'id' | 'customerName' | 'amount'>;

export function billAudit(id: string, action: string, detail: string): AuditedAction {
  return { action: `billPayment.${action}`, entityType: 'billPayment', entityId: id, detail };
}

export function retryAudit({ id, customerName }: AuditedBill, attempt: number): AuditedAction {
  const detail = `Retried ${customerName}'s bill: attempt ${attempt} of ${MAX_BILL_ATTEMPTS}`;
  return billAudit(id, 'retry', detail);
}

export function refundAudit(
  { id, customerName, amount }: AuditedBill,
  currency: string,
): AuditedAction {
  const detail = `Refunded ${formatMoney(amount, currency)} to ${customerName}'s wallet`;
  return billAudit(id, 'refund', detail);
}
