import { assigneeObstacle, MAX_ACTIVE_ORDERS } from '../../riders/rules';
import type { Coverage } from './coverage';
import { kmBetween } from './points';
import { bestRound, type Waypoint } from './round';
import type { Job, Workload } from './workloads';

/** A minute of a rider's riding or waiting, against a minute of a customer's wait. */
export const RIDER_MINUTE = 0.1;
/** For each further pick-up whose ready time is a guess: one that is late holds up the others. */
const GUESS_MINUTES = 4;
/** For work that would still occupy a rider when their reserved service must be given out. */
const LOST_RESERVATION_MINUTES = 60;

export function mayTake({ rider }: Workload, { order }: Job): boolean {
  return !assigneeObstacle(rider, order) && !order.declinedRiderIds.includes(rider.id);
}

export function fitTogether(jobs: readonly Job[]): boolean {
  return jobs.length <= (jobs.some(({ isService }) => isService) ? 1 : MAX_ACTIVE_ORDERS);
}

/** When a rider who comes free there and then can be at a job's pick-up. */
export function arrivalFor({ pace }: Workload, free: Waypoint, job: Job): number {
  return free.time + kmBetween(free.place, job.from) * pace.minutesPerKm + pace.stopMinutes;
}

/** What the plan minimises, in minutes, for one rider. Infinite if they cannot add those jobs. */
export function costOf(workload: Workload, added: readonly Job[], coverage: Coverage): number {
  const jobs = [...workload.jobs, ...added];
  if (added.length > 0 && !fitTogether(jobs)) return Infinity;

  const { deliveryMinutes, last } = bestRound(workload, jobs);
  const free = last ?? workload.start;
  const guesses = jobs.filter((job) => !job.isCollected && job.ready < job.likelyReady).length;
  const risk = GUESS_MINUTES * Math.max(0, guesses - 1);
  const harm = added.length > 0 ? harmToBookings(workload, free) : 0;
  return deliveryMinutes + RIDER_MINUTE * free.time + risk + harm - coverage(free);
}

function harmToBookings(workload: Workload, free: Waypoint): number {
  let harm = 0;
  for (const booking of workload.bookings) {
    if (arrivalFor(workload, free, booking) > booking.ready) return Infinity;
    if (booking.isService && free.time > booking.holdEnds) harm = LOST_RESERVATION_MINUTES;
  }
  return harm;
}
