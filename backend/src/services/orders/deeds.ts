import { orderStatusLabel, orderSteps, type Order, type OrderAction } from '@delivery-ops/domain';
import type { Deed } from '../write';

type Named = Pick<Order, 'id' | 'code' | 'vertical'>;

export function orderDeed({ id }: Named, action: OrderAction | 'note', detail: string): Deed {
  return { action: `order.${action}`, entityType: 'order', entityId: id, detail };
}

/** For the steps that name no rider. */
export function stepDeed(order: Named, action: OrderAction, reason?: string | null): Deed {
  const status = orderStatusLabel(orderSteps[action].to, order.vertical).toLowerCase();
  const done =
    action === 'unassign'
      ? `Unassigned order ${order.code}`
      : `Marked order ${order.code} ${status}`;
  return orderDeed(order, action, reason ? `${done}: ${reason}` : done);
}

/** An assignment in words, for the audit log and for the order's timeline. */
export function describeHandover(
  order: Named,
  to: string,
  from?: string | null,
): { deed: Deed; note: string } {
  const verb = from ? 'Reassigned' : 'Assigned';
  const riders = from ? `from ${from} to ${to}` : `to ${to}`;
  return {
    deed: orderDeed(order, from ? 'reassign' : 'assign', `${verb} order ${order.code} ${riders}`),
    note: `${verb} ${riders}`,
  };
}
