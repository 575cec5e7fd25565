import type { AlertCategory, Instant } from '@delivery-ops/domain';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { preparedQuery, type Slot, type Slots } from '../database/prepared-query';
import { alerts } from '../database/tables/alerts';
import { orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';
import { isStuckSince } from './orders';

// `except` hashes or sorts both sides. A join that was planned while there were few alerts would
// compare every cause with every alert.

type Sweep = { threshold: Instant };

function alertedOf(db: Db, category: AlertCategory) {
  return db.select({ id: alerts.causeId }).from(alerts).where(eq(alerts.category, category));
}

function isOfflineOnAnOrder(threshold: Slot): SQL | undefined {
  const offlineSince = sql`coalesce(${riders.offlineSince}, ${riders.lastSeenAt})`;
  return and(gt(riders.activeOrderCount, 0), lt(offlineSince, threshold));
}

export const findUnalertedStuckOrders = preparedQuery((db, slots: Slots<Sweep>) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(isStuckSince(slots.threshold))
    .except(alertedOf(db, 'orderUnassigned')),
);

export const findUnalertedOfflineRiders = preparedQuery((db, slots: Slots<Sweep>) =>
  db
    .select({ id: riders.id })
    .from(riders)
    .where(isOfflineOnAnOrder(slots.threshold))
    .except(alertedOf(db, 'riderOffline')),
);

// Each row is locked, so it cannot recover between being judged and getting its alert. One that
// someone else holds is left for the next sweep.

export const lockStuckOrders = preparedQuery(
  (db, slots: Slots<Sweep & { ids: string[] }>) =>
    db
      .select({ id: orders.id, code: orders.code, vertical: orders.vertical })
      .from(orders)
      .where(and(isAnyOf(orders.id, slots.ids), isStuckSince(slots.threshold)))
      .orderBy(orders.waitingSince, orders.seq)
      .for('no key update', { skipLocked: true }),
  { replanWith: 'ids' },
);

export const lockOfflineRiders = preparedQuery((db, slots: Slots<Sweep & { ids: string[] }>) =>
  db
    .select({ id: riders.id, name: riders.name })
    .from(riders)
    .where(and(isAnyOf(riders.id, slots.ids), isOfflineOnAnOrder(slots.threshold)))
    .for('no key update', { skipLocked: true }),
);
