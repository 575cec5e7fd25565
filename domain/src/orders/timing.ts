import { HOUR, MINUTE, shift, type Instant } from '../time';
import { isService } from '../verticals';
import { isOpenOrder, isWaiting } from './rules';
import type { Order } from './schemas';

const STUCK_AFTER_MS = 10 * MINUTE;
const SCHEDULE_LEAD_MS = HOUR;
const DUE_AFTER_MS = HOUR;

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
  return isWaiting(order.status) && order.waitingSince < stuckThreshold(now);
}

export function dueTimeOf(
  order: Pick<Order, 'createdAt'> & Partial<Pick<Order, 'promisedAt' | 'scheduledFor'>>,
): Instant {
  return order.promisedAt ?? order.scheduledFor ?? shift(order.createdAt, DUE_AFTER_MS);
}

/** A service is due to start, not to end, so one in progress is no longer late. */
export function isLate(order: Pick<Order, 'status' | 'vertical' | 'dueAt'>, now: Instant): boolean {
  const isInProgress = order.status === 'pickedUp' && isService(order.vertical);
  return isOpenOrder(order.status) && !isInProgress && order.dueAt < now;
}

export const unstartedOrderStatuses = ['pending', 'accepted', 'assigned'] as const;

/** A booking whose time has not come, and that nobody has started. */
export function isUpcoming(order: Pick<Order, 'status' | 'scheduledFor'>, now: Instant): boolean {
  const isUnstarted = unstartedOrderStatuses.some((status) => status === order.status);
  return isUnstarted && order.scheduledFor !== null && order.scheduledFor >= now;
}
