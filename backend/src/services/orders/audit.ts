import {
  orderStatusLabel,
  orderSteps,
  undeliveredLabels,
  type Order,
  type OrderAction,
  type OrderTransition,
} from '@delivery-ops/domain';
import type { AuditedAction } from '../../kernel/write';

type AuditedOrder = Pick<Order, 'id' | 'code' | 'vertical'>;

/** A step in words, for the audit log and for the order's timeline. */
interface StepWording {
  audited: AuditedAction;
  note: string | null;
}

export function orderAudit(
  { id }: AuditedOrder,
  action: OrderAction | 'reserve' | 'note',
  detail: string,
): AuditedAction {
  return { action: `order.${action}`, entityType: 'order', entityId: id, detail };
}

export function withReason(done: string, reason?: string | null): string {
  return reason ? `${done}: ${reason}` : done;
}

/** For the steps that give the order to nobody. `from` is the rider whom an unassignment frees. */
export function describeTransition(
  order: AuditedOrder,
  action: OrderAction,
  { reason, undeliveredReason }: Pick<OrderTransition, 'reason' | 'undeliveredReason'>,
  from?: string,
): StepWording {
  if (action === 'unassign') return describeMove(order, action, `from ${from}`, reason);
  const status = undeliveredReason
    ? 'not delivered'
    : orderStatusLabel(orderSteps[action].to, order.vertical).toLowerCase();
  const note = undeliveredReason
    ? withReason(undeliveredLabels[undeliveredReason], reason)
    : reason || null;
  const done = withReason(`Marked order ${order.code} ${status}`, note);
  return { audited: orderAudit(order, action, done), note };
}

const moveVerbs = {
  assign: 'Assigned',
  reassign: 'Reassigned',
  handOver: 'Handed over',
  unassign: 'Unassigned',
};

export type AssigningAction = Exclude<keyof typeof moveVerbs, 'unassign'>;

export function describeAssignment(
  order: AuditedOrder,
  action: AssigningAction,
  { from, to, reason }: { from?: string | null; to: string; reason?: string },
): StepWording {
  return describeMove(order, action, from ? `from ${from} to ${to}` : `to ${to}`, reason);
}

function describeMove(
  order: AuditedOrder,
  action: keyof typeof moveVerbs,
  riders: string,
  reason?: string,
): StepWording {
  const verb = moveVerbs[action];
  const how = withReason(riders, reason);
  return {
    audited: orderAudit(order, action, `${verb} order ${order.code} ${how}`),
    note: `${verb} ${how}`,
  };
}
