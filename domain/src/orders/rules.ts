import { can, type Role } from '../permissions';
import { MINUTE, shift, type Instant } from '../time';
import { allow, refuse, roleForbids, type Verdict } from '../verdict';
import { assigneeNoun, isService, type Vertical } from '../verticals';
import type { Order, OrderStatus, PaymentState } from './schemas';

export const orderSteps = {
  accept: { from: ['pending'], to: 'accepted' },
  assign: { from: ['accepted'], to: 'assigned' },
  reassign: { from: ['assigned'], to: 'assigned' },
  unassign: { from: ['assigned'], to: 'accepted' },
  pickUp: { from: ['assigned'], to: 'pickedUp' },
  complete: { from: ['pickedUp'], to: 'completed' },
  cancel: { from: ['pending', 'accepted', 'assigned'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderAction = keyof typeof orderSteps;

export type OrderMover = Role | 'platform';
type OrderState = Pick<Order, 'status' | 'vertical'>;

const statusLabels: Record<OrderStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  assigned: 'Assigned',
  pickedUp: 'Picked up',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export function orderStatusLabel(status: OrderStatus, kind?: Vertical): string {
  return status === 'pickedUp' && kind && isService(kind) ? 'In progress' : statusLabels[status];
}

export function judgeOrderAction(
  action: OrderAction,
  order: OrderState,
  mover: OrderMover,
): Verdict {
  if (mover !== 'platform' && !can(mover, 'orders.manage')) return roleForbids;
  const legalFrom: readonly OrderStatus[] = orderSteps[action].from;
  if (legalFrom.includes(order.status)) return allow;
  const label = orderStatusLabel(order.status, order.vertical).toLowerCase();
  return refuse('wrong_state', `This order is ${label}, so that step does not apply`);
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

export const activeOrderStatuses = ['assigned', 'pickedUp'] as const;

/** Whether an order in this status counts towards its rider's active orders. */
export function occupiesRider(status: OrderStatus): boolean {
  return activeOrderStatuses.some((active) => active === status);
}

/** An order both paid and cancelled, in either order, owes a refund until one is reported. */
export function paymentStateOf(
  status: OrderStatus,
  current: PaymentState,
  reported?: 'paid' | 'refunded',
): PaymentState {
  const state = current === 'refunded' ? current : (reported ?? current);
  return state === 'paid' && status === 'cancelled' ? 'refundDue' : state;
}

export const waitingOrderStatuses = ['pending', 'accepted'] as const;
const STUCK_AFTER_MS = 10 * MINUTE;
const SCHEDULE_LEAD_MS = 60 * MINUTE;

/** When the wait starts for an order that was created or unassigned at `now`. */
export function waitStart(now: Instant, scheduledFor: Instant | null): Instant {
  const due = scheduledFor && shift(scheduledFor, -SCHEDULE_LEAD_MS);
  return due && due > now ? due : now;
}

/** A waiting order is stuck when its wait began before this. */
export function stuckThreshold(now: Instant): Instant {
  return shift(now, -STUCK_AFTER_MS);
}

export function isStuck(order: Pick<Order, 'status' | 'waitingSince'>, now: Instant): boolean {
  const isWaiting = waitingOrderStatuses.some((status) => status === order.status);
  return isWaiting && order.waitingSince < stuckThreshold(now);
}

/** A shorter search finds only a code that it spells in full. */
export const MIN_CODE_SEARCH = 3;

/** The form in which codes and searches for them are compared. */
export function searchableCode(typed: string): string {
  return typed.replace(/\s/g, '').replace(/^#/, '').toLowerCase();
}
