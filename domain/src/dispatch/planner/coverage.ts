import type { Order } from '../../orders/schemas';
import type { Instant } from '../../time';
import { kmBetween, pointOf, type Point } from './points';
import type { Waypoint } from './round';
import { minutesBetween } from './timings';
import type { Workload } from './workloads';

export type RecentOrder = Pick<Order, 'pickup' | 'createdAt'>;

/** So many of the newest orders stand for where the next will come from. */
export const DEMAND_SAMPLE = 100;

/** A rider's use to a store fades with the ride there, and more slowly with the wait for them. */
const FADING_RIDE_MINUTES = 8;
const FADING_WAIT_MINUTES = 30;
/** The delay that a rider spares coming orders, for each order an hour that falls to them. */
const MINUTES_SPARED = 1;
/** However scarce riders are, orders that may come must not outweigh those that have. */
const MOST_MINUTES_SPARED = 24;

/** The minutes of delay that a rider who is free at some place and time spares coming orders. */
export type Coverage = (free: Waypoint) => number;

/**
 * A rider is worth most near busy stores that few others can reach. Counting that makes the plan
 * give an order with time in hand to an outlying rider, and keep the central one for an urgent one.
 */
export function coverageOf(
  recent: readonly RecentOrder[],
  workloads: readonly Workload[],
  now: Instant,
): Coverage {
  const minutesPerKm =
    workloads.reduce((sum, { pace }) => sum + pace.minutesPerKm, 0) / workloads.length;
  const nearness = (a: Point, b: Point): number =>
    Math.exp((-kmBetween(a, b) * minutesPerKm) / FADING_RIDE_MINUTES);
  const soonness = (time: number): number => Math.exp(-time / FADING_WAIT_MINUTES);

  const demand = ordersAnHour(recent, now);
  const riders = workloads.map(({ free }) => ({ place: free.place, share: soonness(free.time) }));
  const stores = recent.map(({ pickup }) => {
    const place = pointOf(pickup);
    // From half a rider, so that the first to come near is not worth everything.
    const ridersNear = riders.reduce(
      (sum, rider) => sum + nearness(rider.place, place) * rider.share,
      0.5,
    );
    const spared = Math.min(MOST_MINUTES_SPARED, (MINUTES_SPARED * demand) / ridersNear);
    return { place, worth: spared / recent.length };
  });

  const worthAt = new Map<Point, number>();
  return ({ place, time }) => {
    let worth = worthAt.get(place);
    if (worth === undefined) {
      worth = stores.reduce((sum, store) => sum + store.worth * nearness(store.place, place), 0);
      worthAt.set(place, worth);
    }
    return worth * soonness(time);
  };
}

function ordersAnHour(recent: readonly RecentOrder[], now: Instant): number {
  const ages = recent.map(({ createdAt }) => minutesBetween(createdAt, now));
  const inLastHour = ages.filter((age) => age < 60).length;
  return inLastHour < DEMAND_SAMPLE ? inLastHour : (inLastHour * 60) / Math.max(1, ...ages);
}
