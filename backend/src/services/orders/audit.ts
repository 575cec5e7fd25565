import { orderStatusLabel, orderSteps, type Order, type OrderAction } from '@delivery-ops/domain';
import type { AuditedAction } from '../../kernel/write';

type Named = Pick<Order, 'id' | 'code' | 'vertical'>;

export function orderAudit(
  { id }: Named,
  action: OrderAction | 'note',
  detail: string,
): AuditedAction {
  return { action: `order.${action}`, entityType: 'order', entityId: id, detail };
}

/** For the steps that name no rider. */
export function stepAudit(
  order: Named,
  action: OrderAction,
  reason?: string | null,
): AuditedAction {
  const status = orderStatusLabel(orderSteps[action].to, order.vertical).toLowerCase();
  const done =
    action === 'unassign'
      ? `Unassigned order ${order.code}`
      : `Marked order ${order.code} ${status}`;
  return orderAudit(order, action, reason ? `${done}: ${reason}` : done);
}

/** An assignment in words, for the audit log and for the order's timeline. */
export function describeAssignment(
  order: Named,
  to: string,
  from?: string | null,
): { audited: AuditedAction; note: string } {
  const verb = from ? 'Reassigned' : 'Assigned';
  const riders = from ? `from ${from} to ${to}` : `to ${to}`;
  return {
    audited: orderAudit(
      order,
      from ? 'reassign' : 'assign',
      `${verb} order ${order.code} ${riders}`,
    ),
    note: `${verb} ${riders}`,
  };
}
