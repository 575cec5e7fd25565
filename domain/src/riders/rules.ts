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

export type AssigneeObstacle = 'hasOrder' | 'suspended' | 'offline' | 'otherVerticals' | 'full';

type Assignee = Pick<Rider, 'id' | 'status' | 'online' | 'verticals' | 'activeOrderCount'>;
type Assignable = Pick<Order, 'vertical' | 'riderId'>;

/** What keeps this rider from being given this order, if anything does. */
export function assigneeObstacle(rider: Assignee, order: Assignable): AssigneeObstacle | null {
  if (rider.id === order.riderId) return 'hasOrder';
  if (rider.status === 'suspended') return 'suspended';
  if (!rider.online) return 'offline';
  if (rider.verticals.length > 0 && !rider.verticals.includes(order.vertical)) {
    return 'otherVerticals';
  }
  return rider.activeOrderCount >= MAX_ACTIVE_ORDERS ? 'full' : null;
}

export function judgeAssignee(rider: Assignee & Pick<Rider, 'name'>, order: Assignable): Verdict {
  const obstacle = assigneeObstacle(rider, order);
  if (!obstacle) return allow;
  const why: Record<AssigneeObstacle, string> = {
    hasOrder: 'already has this order',
    suspended: 'is suspended',
    offline: 'is offline',
    otherVerticals: `does not take ${verticalLabels[order.vertical].toLowerCase()} orders`,
    full: `already has ${MAX_ACTIVE_ORDERS} active orders`,
  };
  return refuse('blocked', `${rider.name} ${why[obstacle]}`);
}

export function hasPosition<Row extends Pick<Rider, 'lat' | 'lng'>>(
  rider: Row,
): rider is Row & Coordinates {
  return rider.lat !== null && rider.lng !== null;
}

export interface RiderAtDistance {
  rider: Rider;
  km: number | null;
}

/** Nearest first, the less busy of two equally near, and those with no position last. */
export function byDistanceFrom(pickup: Coordinates, riders: readonly Rider[]): RiderAtDistance[] {
  const rank = ({ km }: RiderAtDistance): number => km ?? Number.MAX_VALUE;
  return riders
    .map((rider) => ({ rider, km: hasPosition(rider) ? distanceKm(pickup, rider) : null }))
    .sort((a, b) => rank(a) - rank(b) || a.rider.activeOrderCount - b.rider.activeOrderCount);
}

export function judgeRiderStatus(rider: Rider, wanted: Rider['status']): Verdict {
  return rider.status === wanted
    ? refuse('wrong_state', `${rider.name} is already ${wanted}`)
    : allow;
}

const STALE_AFTER_MS = 2 * MINUTE;

/** Tells whose position is too old, at one moment, to say where they are. */
export function staleAt(now: Instant): (rider: Pick<Rider, 'locatedAt'>) => boolean {
  const staleBefore = shift(now, -STALE_AFTER_MS);
  return ({ locatedAt }) => locatedAt === null || locatedAt < staleBefore;
}

export type MapState = 'idle' | 'busy' | 'stale' | 'suspended';

/** Gives each rider's state at one moment. */
export function mapStateAt(now: Instant): (rider: Rider) => MapState {
  const isStale = staleAt(now);
  return (rider) => {
    if (isStale(rider)) return 'stale';
    if (rider.status === 'suspended') return 'suspended';
    return rider.activeOrderCount > 0 ? 'busy' : 'idle';
  };
}
