import { distanceKm, type Coordinates } from '../places';
import { MINUTE, shift, type Instant } from '../time';
import { allow, refuse, type Verdict } from '../verdict';
import { verticalLabels } from '../verticals';
import type { Order } from '../orders/schemas';
import type { Rider } from './schemas';

export const MAX_ACTIVE_ORDERS = 3;
const SILENT_AFTER_MS = 5 * MINUTE;

/** A rider last heard before this is offline, whatever they last said. */
export function silenceThreshold(now: Instant): Instant {
  return shift(now, -SILENT_AFTER_MS);
}

/** Whether this rider can be given this order. A refusal reads on from the rider's name. */
export function judgeAssignee(rider: Rider, order: Pick<Order, 'vertical' | 'riderId'>): Verdict {
  const unavailable = (why: string): Verdict => refuse('blocked', `${rider.name} ${why}`);
  if (rider.id === order.riderId) return unavailable('already has this order');
  if (rider.status === 'suspended') return unavailable('is suspended');
  if (!rider.online) return unavailable('is offline');
  if (rider.verticals.length > 0 && !rider.verticals.includes(order.vertical)) {
    return unavailable(`does not take ${verticalLabels[order.vertical].toLowerCase()} orders`);
  }
  if (rider.activeOrderCount >= MAX_ACTIVE_ORDERS) {
    return unavailable(`already has ${MAX_ACTIVE_ORDERS} active orders`);
  }
  return allow;
}

export interface RiderAtDistance {
  rider: Rider;
  km: number | null;
}

/** Nearest first, the less busy of two equally near, and those with no position last. */
export function byDistanceFrom(pickup: Coordinates, riders: readonly Rider[]): RiderAtDistance[] {
  const rank = ({ km }: RiderAtDistance): number => km ?? Number.MAX_VALUE;
  return riders
    .map((rider) => {
      const { lat, lng } = rider;
      return { rider, km: lat === null || lng === null ? null : distanceKm(pickup, { lat, lng }) };
    })
    .sort((a, b) => rank(a) - rank(b) || a.rider.activeOrderCount - b.rider.activeOrderCount);
}

export function judgeRiderStatus(rider: Rider, wanted: Rider['status']): Verdict {
  return rider.status === wanted
    ? refuse('wrong_state', `${rider.name} is already ${wanted}`)
    : allow;
}

const STALE_AFTER_MS = 2 * MINUTE;

export type MapState = 'idle' | 'busy' | 'stale';

/** Gives each rider's state at one moment. */
export function mapStateAt(now: Instant): (rider: Rider) => MapState {
  const staleBefore = shift(now, -STALE_AFTER_MS);
  return ({ lastSeenAt, activeOrderCount }) => {
    if (lastSeenAt === null || lastSeenAt < staleBefore) return 'stale';
    return activeOrderCount > 0 ? 'busy' : 'idle';
  };
}
