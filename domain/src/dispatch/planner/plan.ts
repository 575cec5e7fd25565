import { isWaiting } from '../../orders/rules';
import { staleAt } from '../../riders/rules';
import { MINUTE, shift } from '../../time';
import type { DispatchPlan } from '../schemas';
import { arrivalFor, fitTogether, mayTake } from './cost';
import { coverageOf, type RecentOrder } from './coverage';
import { plannedOrderOf, suggest, whyUnplaced } from './explain';
import { Matching } from './matching';
import { bestRound, stopsUpTo } from './round';
import { jobOf, workloadsOf, type Fleet, type Job, type Workload } from './workloads';

export interface PlanInput extends Fleet {
  recentOrders: readonly RecentOrder[];
}

/** A hold ends this long before the rider must leave, for a person to see the plan and confirm. */
const NOTICE_MINUTES = 3;
const SHORTEST_HOLD_MINUTES = 0.25;

export function planDispatch(input: PlanInput): DispatchPlan {
  const steps = planInSteps(input);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Yields often, so that a server can answer other requests while it plans. */
export function* planInSteps(input: PlanInput): Generator<void, DispatchPlan> {
  const { now, orders, recentOrders } = input;
  const isStale = staleAt(now);
  const riders = input.riders.filter(
    (rider) => rider.online && rider.status === 'active' && !isStale(rider),
  );
  const workloads = workloadsOf({ ...input, riders });
  yield;
  const waiting = orders
    .filter(({ status }) => isWaiting(status))
    .map((order) => jobOf(order, input))
    .sort((a, b) => a.holdEnds - b.holdEnds);
  const isDue = ({ order }: Job): boolean =>
    order.status === 'accepted' && !order.storeSuspended && order.waitingSince <= now;

  const reserved = honourReservations(waiting, workloads, isDue);
  yield;
  const matching = new Matching(workloads, coverageOf(recentOrders, workloads, now));
  yield* matching.share(waiting.filter((job) => isDue(job) && !reserved.has(job)));

  const plan: DispatchPlan = { assignments: [], held: [], unplaced: [], pending: [] };
  for (const job of waiting) {
    const { status, storeSuspended, waitingSince } = job.order;
    const order = plannedOrderOf(job.order);
    const workload = matching.riderFor(job) ?? reserved.get(job);
    const round = workload ? matching.jobsOf(workload) : [];

    if (status === 'pending') {
      plan.pending.push({ ...order, storeSuspended });
    } else if (workload && round.includes(job)) {
      const suggestion = suggest(job, workload, round, now);
      const hold = holdFor(job, workload, round);
      if (hold < SHORTEST_HOLD_MINUTES) plan.assignments.push({ ...order, ...suggestion });
      else plan.held.push({ ...order, suggestion, until: shift(now, hold * MINUTE) });
    } else if (workload) {
      plan.held.push({ ...order, until: shift(now, job.holdEnds * MINUTE) });
    } else if (waitingSince > now && !storeSuspended) {
      plan.held.push({ ...order, until: waitingSince });
    } else {
      plan.unplaced.push({ ...order, reason: whyUnplaced(job, workloads) });
    }
    yield;
  }
  return plan;
}

/**
 * Gives each due booking to its reserved rider, or lets it wait a little for one who is finishing
 * other work, and returns those. Other bookings still ahead are noted for the rider to keep.
 */
function honourReservations(
  waiting: readonly Job[],
  workloads: readonly Workload[],
  isDue: (job: Job) => boolean,
): Map<Job, Workload> {
  const workloadOf = new Map(workloads.map((workload) => [workload.rider.id, workload]));
  const settled = new Map<Job, Workload>();
  for (const job of waiting) {
    const { reservedRiderId, storeSuspended } = job.order;
    const workload = reservedRiderId && !storeSuspended && workloadOf.get(reservedRiderId);
    if (!workload || !mayTake(workload, job)) continue;

    if (!isDue(job)) {
      if (job.ready > 0) workload.bookings.push(job);
    } else if (fitTogether([...workload.jobs, job])) {
      workload.jobs.push(job);
      workload.free = bestRound(workload, workload.jobs).last ?? workload.start;
      settled.set(job, workload);
    } else if (job.holdEnds > 0 && arrivalFor(workload, workload.free, job) <= job.ready) {
      workload.bookings.push(job);
      settled.set(job, workload);
    }
  }
  return settled;
}

/** How long an order that is still being prepared can wait for a better rider to come free. */
function holdFor(job: Job, workload: Workload, round: readonly Job[]): number {
  if (job.order.scheduledFor) return 0;
  const pickup = stopsUpTo(bestRound(workload, round).last).find((stop) => stop.job === job);
  const mustLeave = pickup ? pickup.time - pickup.minutesAway : 0;
  return Math.min(mustLeave - NOTICE_MINUTES, job.ready, job.holdEnds);
}
