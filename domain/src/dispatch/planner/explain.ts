import { occupiesRider } from '../../orders/rules';
import { distanceKm } from '../../places';
import { assigneeObstacle } from '../../riders/rules';
import { MINUTE, shift, type Instant } from '../../time';
import { assigneeNoun, verticalLabels } from '../../verticals';
import type { PlannedOrder, Suggestion } from '../schemas';
import { kmBetween, SAME_PLACE_KM } from './points';
import type { Stop } from './round';
import { startOf, timetableOf, type Job, type OpenOrder, type Workload } from './workloads';

export function plannedOrderOf(order: OpenOrder): PlannedOrder {
  const { id: orderId, version, code, vertical, storeName, pickup, dropoff } = order;
  return { orderId, version, code, vertical, from: storeName ?? pickup.text, to: dropoff.text };
}

/** `round` is all that the rider would have, this job included. */
export function suggest(
  job: Job,
  workload: Workload,
  round: readonly Job[],
  now: Instant,
): Suggestion {
  const { rider } = workload;
  const [pickup, dropoff] = timetableOf(workload, round).filter(
    (stop) => stop.job.order === job.order,
  );
  if (!pickup || !dropoff) throw new Error(`The round lacks order ${job.order.id}`);
  return {
    riderId: rider.id,
    riderName: rider.name,
    distanceKm: distanceKm(rider, startOf(job.order)),
    pickupAt: shift(now, pickup.time * MINUTE),
    deliveryAt: shift(now, dropoff.time * MINUTE),
    why: whySuggested(pickup, workload),
  };
}

function whySuggested({ job, previous }: Stop<Job>, { rider, jobs }: Workload): Suggestion['why'] {
  const isAtSameCounter = ({ order, isCollected, from }: Job): boolean =>
    occupiesRider(order.status) && !isCollected && kmBetween(from, job.from) < SAME_PLACE_KM;
  if (job.order.reservedRiderId === rider.id) return 'reserved';
  if (previous?.kind === 'dropoff') return 'afterDelivery';
  if (jobs.some(isAtSameCounter)) return 'collectingThere';
  return previous || jobs.length > 0 ? 'sameTrip' : 'idle';
}

export function whyUnplaced({ order }: Job, workloads: readonly Workload[]): string {
  if (order.storeSuspended) return 'Its store is suspended';
  const noun = assigneeNoun(order.vertical);
  if (workloads.length === 0) return `No ${noun} is online with a fresh position`;

  const serves = ({ rider }: Workload): boolean =>
    assigneeObstacle(rider, order) !== 'otherVerticals';
  if (!workloads.some(serves)) {
    return `Nobody online takes ${verticalLabels[order.vertical].toLowerCase()} orders`;
  }
  return workloads.some((one) => serves(one) && !order.declinedRiderIds.includes(one.rider.id))
    ? `Every ${noun} is busy or booked`
    : `Declined by every ${noun} who could take it`;
}
