import { multiplyMoney, sumMoney, type Money } from '../money';
import { labelTable } from '../newer-values';
import { can, type Role } from '../permissions';
import { allow, refuse, roleForbids, type Verdict } from '../verdict';
import { assigneeNoun, isService, type Vertical } from '../verticals';
import {
  openOrderStatuses,
  type Order,
  type OrderEvent,
  type OrderStatus,
  type PaymentState,
  type UndeliveredReason,
} from './schemas';

export const orderSteps = {
  accept: { from: ['pending'], to: 'accepted' },
  assign: { from: ['accepted'], to: 'assigned' },
  reassign: { from: ['assigned'], to: 'assigned' },
  unassign: { from: ['assigned'], to: 'accepted' },
  decline: { from: ['assigned'], to: 'accepted' },
  pickUp: { from: ['assigned'], to: 'pickedUp' },
  handOver: { from: ['pickedUp'], to: 'pickedUp' },
  complete: { from: ['pickedUp'], to: 'completed' },
  cancel: { from: ['pending', 'accepted', 'assigned'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderAction = keyof typeof orderSteps;

export type OrderMover = Role | 'platform';
type OrderState = Pick<Order, 'status' | 'vertical'>;

const statusLabels = labelTable<OrderStatus>({
  pending: 'Pending',
  accepted: 'Accepted',
  assigned: 'Assigned',
  pickedUp: 'Picked up',
  completed: 'Completed',
  cancelled: 'Cancelled',
});

export function orderStatusLabel(status: OrderStatus, kind?: Vertical): string {
  return status === 'pickedUp' && kind && isService(kind) ? 'In progress' : statusLabels[status];
}

export const undeliveredLabels = labelTable<UndeliveredReason>({
  refused: 'Customer refused',
  unreachable: 'Customer unreachable',
  damaged: 'Damaged',
});

function refuseByStatus({ status, vertical }: OrderState, consequence: string): Verdict {
  const label = orderStatusLabel(status, vertical).toLowerCase();
  return refuse('wrong_state', `This order is ${label}, so ${consequence}`);
}

export function judgeOrderAction(
  action: OrderAction,
  order: OrderState,
  mover: OrderMover,
): Verdict {
  if (mover !== 'platform' && (action === 'decline' || !can(mover, 'orders.manage'))) {
    return roleForbids;
  }
  const legalFrom: readonly OrderStatus[] = orderSteps[action].from;
  return legalFrom.includes(order.status)
    ? allow
    : refuseByStatus(order, 'that step does not apply');
}

/** The step that wrote an event of the timeline. */
export function stepOf({
  fromStatus,
  toStatus,
  staffId,
}: Pick<OrderEvent, 'fromStatus' | 'toStatus' | 'staffId'>): OrderAction | undefined {
  const step = (Object.keys(orderSteps) as OrderAction[]).find((action) => {
    const { from, to } = orderSteps[action];
    return to === toStatus && from.some((status) => status === fromStatus);
  });
  return step === 'unassign' && staffId === null ? 'decline' : step;
}

/** The action meant by asking for a status, or null where no request can lead there. */
export function actionTowards(
  to: OrderStatus,
  order: OrderState,
  mover: OrderMover,
): OrderAction | null {
  switch (to) {
    case 'accepted':
      // A store's late "accepted" must not take the rider off the order.
      return order.status === 'assigned' && mover !== 'platform' ? 'unassign' : 'accept';
    case 'pickedUp':
      return 'pickUp';
    case 'completed':
      return 'complete';
    case 'cancelled':
      return 'cancel';
    case 'pending':
    case 'assigned':
      return null;
  }
}

/** Refuses an assignment made without knowing who has the order now. */
export function judgeReplacement(
  order: Pick<Order, 'status' | 'vertical' | 'riderId' | 'riderName'>,
  replacesRiderId: string | undefined,
): Verdict {
  if (occupiesRider(order.status) && order.riderId !== replacesRiderId) {
    const holder = order.riderName ?? `another ${assigneeNoun(order.vertical)}`;
    return refuse('already_assigned', `Already assigned to ${holder}`);
  }
  return allow;
}

/** A replaced rider's phone may go on reporting. */
export function judgeReporter(
  order: Pick<Order, 'vertical' | 'riderId' | 'riderName'>,
  riderId: string,
): Verdict {
  if (order.riderId === riderId) return allow;
  const assignee = assigneeNoun(order.vertical);
  return refuse(
    'wrong_state',
    order.riderName
      ? `This order's ${assignee} is ${order.riderName}`
      : `This order has no ${assignee}`,
  );
}

export const activeOrderStatuses = ['assigned', 'pickedUp'] as const;

/** Whether an order in this status counts towards its rider's active orders. */
export function occupiesRider(status: OrderStatus): boolean {
  return activeOrderStatuses.some((active) => active === status);
}

/** An order that ends undelivered owes a refund, whether it was paid before that or after. */
export function paymentStateOf(
  order: Pick<Order, 'status' | 'paymentState' | 'undeliveredReason'>,
  reported?: 'paid' | 'refunded',
): PaymentState {
  const { status, paymentState, undeliveredReason } = order;
  const state = paymentState === 'refunded' ? paymentState : (reported ?? paymentState);
  return state === 'paid' && (status === 'cancelled' || undeliveredReason) ? 'refundDue' : state;
}

/** What an order's total holds beyond its items: fees, or if negative, discounts. */
export function unlistedAmountOf({ items, total }: Pick<Order, 'items' | 'total'>): Money {
  return sumMoney([total, ...items.map(({ price, qty }) => multiplyMoney(price, -qty))]);
}

export const waitingOrderStatuses = ['pending', 'accepted'] as const;

export function isWaiting(status: OrderStatus): boolean {
  return waitingOrderStatuses.some((waiting) => waiting === status);
}

export function isOpenOrder(status: OrderStatus): boolean {
  return openOrderStatuses.some((open) => open === status);
}

/** Only a booking that has no rider yet can be reserved. It is no step: nothing moves. */
export function judgeReservation(
  order: OrderState & Pick<Order, 'scheduledFor'>,
  role: Role,
): Verdict {
  if (!can(role, 'orders.manage')) return roleForbids;
  if (!order.scheduledFor) return refuse('wrong_state', 'Only a scheduled order can be reserved');
  return isWaiting(order.status) ? allow : refuseByStatus(order, 'it cannot be reserved');
}

export function judgeAmendment(order: OrderState): Verdict {
  return isOpenOrder(order.status) ? allow : refuseByStatus(order, 'it cannot be amended');
}

/** A shorter search finds only a code that it spells in full. */
export const MIN_CODE_SEARCH = 3;
