import { MINUTE, shift, silenceThreshold, type Instant } from '@delivery-ops/domain';
import { learnTimings, type Timings } from '@delivery-ops/domain/dispatch/planner/timings';
import type { Fleet } from '@delivery-ops/domain/dispatch/planner/workloads';
import type { Db } from '../../database/database';
import type { Context } from '../../kernel/context';
import {
  findActiveOrders,
  findFleetRiders,
  findRecentDeliveries,
} from '../../repositories/dispatch';

const DELIVERIES_LEARNED_FROM = 2000;
const RELEARN_AFTER_MS = 10 * MINUTE;

/** The online riders, or the one named, with their active orders. */
export async function readFleet({ database, clock }: Context, riderId?: string): Promise<Fleet> {
  const { db } = database;
  const now = clock.now();
  const [riders, orders, timings] = await Promise.all([
    findFleetRiders(db, { riderId, silentBefore: silenceThreshold(now) }),
    findActiveOrders(db, { riderId }),
    readTimings(db, now),
  ]);
  return { now, riders, orders, timings };
}

const learned = new WeakMap<Db, { timings: Timings; keptUntil: Instant }>();

async function readTimings(db: Db, now: Instant): Promise<Timings> {
  const kept = learned.get(db);
  if (kept && now < kept.keptUntil) return kept.timings;

  const rows = await findRecentDeliveries(db, { rowCount: DELIVERIES_LEARNED_FROM });
  const timings = learnTimings(
    rows.flatMap(({ pickedUpAt, completedAt, ...order }) =>
      pickedUpAt && completedAt ? { ...order, pickedUpAt, completedAt } : [],
    ),
  );
  // Kept less long while deliveries are few, since each new one then changes the answer more.
  const keptUntil = shift(now, (RELEARN_AFTER_MS * rows.length) / DELIVERIES_LEARNED_FROM);
  learned.set(db, { timings, keptUntil });
  return timings;
}
