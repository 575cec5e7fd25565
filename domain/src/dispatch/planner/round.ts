import type { RoundStop } from '../schemas';
import { kmBetween, SAME_PLACE_KM, type Point } from './points';
import type { Pace } from './timings';

// Throughout the planner, a time is a number of minutes from now.

export interface Trip {
  from: Point;
  to: Point;
  isCollected: boolean;
  ready: number;
  /** What is left of a service. A delivery has none. */
  workMinutes: number;
  /** How much each minute until its delivery counts. */
  weight: number;
}

export interface Waypoint {
  place: Point;
  time: number;
}

/** Its time is when the order changes hands. */
export interface Stop<Job extends Trip> extends Waypoint {
  job: Job;
  kind: RoundStop['kind'];
  /** From leaving the stop before. */
  minutesAway: number;
  previous: Stop<Job> | undefined;
}

export interface Round<Job extends Trip> {
  /** The sum of its weighted delivery times. */
  deliveryMinutes: number;
  last: Stop<Job> | undefined;
}

interface RiderStart {
  start: Waypoint;
  pace: Pace;
}

function stopAfter<Job extends Trip>(
  { start, pace }: RiderStart,
  previous: Stop<Job> | undefined,
  job: Job,
  kind: RoundStop['kind'],
): Stop<Job> {
  const place = kind === 'pickup' ? job.from : job.to;
  const km = kmBetween(previous ? previous.place : start.place, place);
  const walk = pace.stopMinutes / 2;
  const minutesAway = km * pace.minutesPerKm + walk;

  let arrival = (previous ? previous.time + walk : start.time) + minutesAway;
  if (km < SAME_PLACE_KM) {
    // A rider seen at the door is part of the way in, and orders at one counter share the walk.
    if (!previous) arrival = walk / 2;
    else if (previous.kind === 'pickup' && kind === 'pickup') arrival = previous.time;
  }
  const time = kind === 'pickup' ? Math.max(arrival, job.ready) : arrival + job.workMinutes;
  return { place, time, job, kind, minutesAway, previous };
}

/** The order of stops that delivers soonest. Three jobs have at most 90, so all are considered. */
export function bestRound<Job extends Trip>(rider: RiderStart, jobs: readonly Job[]): Round<Job> {
  const best: Round<Job> = { deliveryMinutes: Infinity, last: undefined };
  const open = jobs.map((job) => ({ job, stopsLeft: job.isCollected ? 1 : 2 }));

  function goOn(last: Stop<Job> | undefined, delivered: number, weightLeft: number): void {
    if (delivered + weightLeft * (last?.time ?? 0) >= best.deliveryMinutes) return;
    if (weightLeft === 0) {
      best.deliveryMinutes = delivered;
      best.last = last;
    }
    for (const next of open) {
      const { job, stopsLeft } = next;
      if (stopsLeft === 0) continue;
      const stop = stopAfter(rider, last, job, stopsLeft === 2 ? 'pickup' : 'dropoff');
      const weight = stopsLeft === 2 ? 0 : job.weight;
      next.stopsLeft -= 1;
      goOn(stop, delivered + weight * stop.time, weightLeft - weight);
      next.stopsLeft += 1;
    }
  }

  const weight = jobs.reduce((sum, job) => sum + job.weight, 0);
  goOn(undefined, 0, weight);
  return best;
}

export function stopsUpTo<Job extends Trip>(last: Stop<Job> | undefined): Stop<Job>[] {
  return last ? [...stopsUpTo(last.previous), last] : [];
}
