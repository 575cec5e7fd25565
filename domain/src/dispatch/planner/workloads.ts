import { groupBy } from '../../groups';
import { occupiesRider } from '../../orders/rules';
import type { Order, OrderDetail } from '../../orders/schemas';
import type { Coordinates, Place } from '../../places';
import { hasPosition } from '../../riders/rules';
import type { Rider } from '../../riders/schemas';
import { MINUTE, shift, type Instant } from '../../time';
import { isService } from '../../verticals';
import type { RoundStop } from '../schemas';
import { kmBetween, pointOf } from './points';
import { bestRound, stopsUpTo, type Stop, type Trip, type Waypoint } from './round';
import { minutesBetween, type Pace, type Timings } from './timings';

export interface OpenOrder
  extends
    Pick<Order, 'id' | 'code' | 'version' | 'vertical' | 'status' | 'pickup' | 'dropoff'>,
    Pick<Order, 'storeId' | 'storeName' | 'storeSuspended'>,
    Pick<Order, 'scheduledFor' | 'readyAt' | 'waitingSince' | 'createdAt'>,
    Pick<OrderDetail, 'riderId' | 'reservedRiderId' | 'declinedRiderIds'> {
  pickedUpAt: Instant | null;
}

type FleetRider = Omit<Rider, 'phone' | 'lastSeenAt' | 'completedCount' | 'rating'>;

export interface Fleet {
  now: Instant;
  riders: readonly FleetRider[];
  /** With every active order of those riders. */
  orders: readonly OpenOrder[];
  timings: Timings;
}

export interface Job extends Trip {
  order: OpenOrder;
  isService: boolean;
  /** Later than `ready` where that is a guess. */
  likelyReady: number;
  /** It is held no longer than this. */
  holdEnds: number;
}

export interface Workload {
  rider: FleetRider & Coordinates;
  pace: Pace;
  start: Waypoint;
  /** The jobs that the plan may not move. */
  jobs: Job[];
  /** Where and when those are done. */
  free: Waypoint;
  /** Bookings reserved for the rider, which they must reach in time. */
  bookings: Job[];
}

/** Two minutes short of stuck. */
const LONGEST_HOLD_MINUTES = 8;
const SERVICE_MINUTES = 120;
const BOOKING_WEIGHT = 10;
/**
 * Riders are sent for this share of the usual preparation time. Half of all orders are ready
 * sooner than usual, and riders who never came early would never show that a store has sped up.
 */
const EARLY_SHARE = 0.6;

/** A service is done at the customer's address from start to end. */
export function startOf(order: OpenOrder): Place {
  return isService(order.vertical)
    ? order.dropoff
    : { ...order.pickup, text: order.storeName ?? order.pickup.text };
}

export function jobOf(order: OpenOrder, { now, timings }: Fleet): Job {
  const [from, to] = [pointOf(startOf(order)), pointOf(order.dropoff)];
  const timeOf = (at: Instant): number => minutesBetween(now, at);
  const service = isService(order.vertical);

  function readyTimes(): [aimedAt: number, likely?: number] {
    if (order.readyAt) return [timeOf(order.readyAt)];
    if (order.scheduledFor) {
      // A service is booked to start, and a delivery to arrive, even by bike.
      const { minutesPerKm, stopMinutes } = timings.paces.bike;
      const ride = service ? 0 : kmBetween(from, to) * minutesPerKm + stopMinutes;
      return [timeOf(order.scheduledFor) - ride];
    }
    const [created, usual] = [timeOf(order.createdAt), timings.preparationOf(order)];
    return [created + usual * EARLY_SHARE, created + usual];
  }

  const [ready, likelyReady = ready] = readyTimes();
  return {
    order,
    from,
    to,
    ready,
    likelyReady,
    isService: service,
    isCollected: order.status === 'pickedUp',
    workMinutes: service ? Math.max(0, SERVICE_MINUTES + timeOf(order.pickedUpAt ?? now)) : 0,
    weight: order.scheduledFor ? BOOKING_WEIGHT : 1,
    holdEnds: timeOf(order.waitingSince) + LONGEST_HOLD_MINUTES,
  };
}

/** One for each rider who has a position. */
export function workloadsOf(fleet: Fleet): Workload[] {
  const active = fleet.orders.filter(({ status }) => occupiesRider(status));
  const ordersOf = groupBy(active, ({ riderId }) => riderId);
  return fleet.riders.filter(hasPosition).map((rider) => {
    const pace = fleet.timings.paces[rider.vehicle];
    const jobs = (ordersOf.get(rider.id) ?? []).map((order) => jobOf(order, fleet));
    const walksOut = jobs.map(({ order: { pickedUpAt } }) =>
      pickedUpAt ? minutesBetween(fleet.now, pickedUpAt) + pace.stopMinutes / 2 : 0,
    );
    const start = { place: pointOf(rider), time: Math.max(0, ...walksOut) };
    const { place, time } = bestRound({ start, pace }, jobs).last ?? start;
    return { rider, pace, start, jobs, free: { place, time }, bookings: [] };
  });
}

/** A round as people are told it: with each order ready when it is likely to be. */
export function timetableOf(workload: Workload, jobs: readonly Job[]): Stop<Job>[] {
  const likely = jobs.map((job) => ({ ...job, ready: job.likelyReady }));
  return stopsUpTo(bestRound(workload, likely).last);
}

/** The stops that each busy rider has ahead, by the rider's id. */
export function roundsOf(fleet: Fleet): Map<string, RoundStop[]> {
  const describe = ({ job: { order }, kind, time }: Stop<Job>): RoundStop => ({
    ...(kind === 'pickup' ? startOf(order) : order.dropoff),
    orderId: order.id,
    code: order.code,
    kind,
    at: shift(fleet.now, time * MINUTE),
  });
  return new Map(
    workloadsOf(fleet)
      .filter(({ jobs }) => jobs.length > 0)
      .map((workload) => [workload.rider.id, timetableOf(workload, workload.jobs).map(describe)]),
  );
}
