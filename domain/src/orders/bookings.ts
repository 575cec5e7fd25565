import { judgeAssignee } from '../riders/rules';
import type { Rider } from '../riders/schemas';
import { HOUR, type Instant } from '../time';
import type { Verdict } from '../verdict';
import type { Order } from './schemas';
import { waitStart } from './timing';

export const CLASH_WITHIN_MS = 2 * HOUR;

/** A reservation is for later, so it does not matter who is online or busy now. */
export function judgeReservedRider(
  rider: Rider,
  order: Pick<Order, 'vertical' | 'riderId'>,
): Verdict {
  return judgeAssignee({ ...rider, online: true, activeOrderCount: 0 }, order);
}

/** Whether two booked times are too close for one person. */
export function bookingsClash(one: Instant, other: Instant): boolean {
  return Math.abs(Date.parse(one) - Date.parse(other)) <= CLASH_WITHIN_MS;
}

/** A booking that is more than an hour away: one to reserve, rather than to assign or start. */
export function isEarly({ scheduledFor }: Pick<Order, 'scheduledFor'>, now: Instant): boolean {
  return waitStart(now, scheduledFor) > now;
}
