import { orders } from '@delivery-ops/backend/database/tables/orders';
import { riders } from '@delivery-ops/backend/database/tables/riders';
import {
  activeOrderStatuses,
  distanceKm,
  isService,
  MINUTE,
  SECOND,
  shift,
  undeliveredReasons,
  type Coordinates,
  type RiderPosition,
} from '@delivery-ops/domain';
import { inArray } from 'drizzle-orm';
import { spotIn } from '../city/districts';
import { cityRiders } from '../city/riders';
import { breakdownNote } from './mishaps';
import type { SimulatedParty, Scene } from './party';

type Job = typeof orders.$inferSelect;

const BUSY_KM_PER_TURN = 0.1;
const IDLE_KM_PER_TURN = 0.02;
/** Long enough for a person to take the next step themselves. */
const SHORTEST_LEG_MS = 4 * MINUTE;
const REPAIR_MS = 75 * MINUTE;

const onShift = cityRiders.filter((rider) => ['working', 'weakSignal'].includes(rider.shift));

export const ridersOnTheRoad: SimulatedParty = {
  name: 'riders',
  everyMs: 5 * SECOND,
  async takeTurn(scene) {
    const { db, now, chance, platform } = scene;
    const lastKnown = await db.select().from(riders);
    const jobs = await db
      .select()
      .from(orders)
      .where(inArray(orders.status, activeOrderStatuses))
      .orderBy(orders.seq);

    const positions: RiderPosition[] = [];
    for (const { id, name, home, shift: state } of onShift) {
      const known = lastKnown.find((rider) => rider.id === id);
      const here = { lat: known?.lat ?? home.lat, lng: known?.lng ?? home.lng };
      const job = jobs.find(({ riderId }) => riderId === id);
      if (job?.followUpNote === breakdownNote(name) && job.updatedAt > shift(now, -REPAIR_MS)) {
        positions.push({ riderId: id, online: false });
        continue;
      }
      const next = job
        ? stepTowards(here, nextStop(job), BUSY_KM_PER_TURN)
        : stepTowards(here, spotIn(home, chance), IDLE_KM_PER_TURN);
      const hasFix = state !== 'weakSignal' || job;
      positions.push({ riderId: id, online: true, ...(hasFix && next) });
      if (job && distanceKm(here, nextStop(job)) === 0) await reportArrival(job, scene);
    }
    await platform('reportRiderPositions', { body: { positions } });
  },
};

function nextStop(job: Job): Coordinates {
  return job.status === 'pickedUp' || isService(job.vertical) ? job.dropoff : job.pickup;
}

function stepTowards(from: Coordinates, to: Coordinates, km: number): Coordinates {
  const share = Math.min(1, km / distanceKm(from, to));
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

async function reportArrival(job: Job, { now, chance, platform }: Scene): Promise<void> {
  if (job.updatedAt > shift(now, -SHORTEST_LEG_MS) || (job.scheduledFor ?? now) > now) return;
  const params = { id: job.id };
  const forgotToStart = isService(job.vertical) && chance.happens(0.3);
  const to = job.status === 'assigned' && !forgotToStart ? 'pickedUp' : 'completed';
  const fails = job.status === 'pickedUp' && chance.happens(0.06);
  const undeliveredReason = fails ? chance.pick(undeliveredReasons) : undefined;
  if (to === 'completed' && !fails && job.paymentState === 'unpaid') {
    await platform('reportOrderPayment', { params, body: { paymentState: 'paid' } });
  }
  const at = shift(now, -chance.whole(0, 60) * SECOND);
  const riderId = job.riderId ?? undefined;
  await platform('reportOrderStatus', { params, body: { to, undeliveredReason, riderId, at } });
}
