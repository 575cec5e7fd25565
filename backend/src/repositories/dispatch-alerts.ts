import type { AlertCategory, Instant } from '@delivery-ops/domain';
import { and, eq, gt, lt, notExists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../database/database';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { alerts } from '../database/tables/alerts';
import { orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';
import { isStuckSince } from './orders';

// Each row is locked, so it cannot recover between being found and getting its alert. One that
// someone else holds is left for the next sweep.

type Sweep = Slots<{ threshold: Instant; rowCount: number }>;

function lacksAlert(db: Db, category: AlertCategory, id: SQLWrapper): SQL {
  const isItsAlert = and(eq(alerts.category, category), eq(alerts.causeId, id));
  return notExists(db.select({ seq: alerts.seq }).from(alerts).where(isItsAlert));
}

export const lockUnalertedStuckOrders = preparedQuery((db, slots: Sweep) =>
  db
    .select({ id: orders.id, code: orders.code, vertical: orders.vertical })
    .from(orders)
    .where(and(isStuckSince(slots.threshold), lacksAlert(db, 'orderUnassigned', orders.id)))
    .orderBy(orders.waitingSince, orders.seq)
    .limit(slots.rowCount)
    .for('no key update', { skipLocked: true }),
);

export const lockUnalertedOfflineRiders = preparedQuery((db, slots: Sweep) =>
  db
    .select({ id: riders.id, name: riders.name })
    .from(riders)
    .where(
      and(
        gt(riders.activeOrderCount, 0),
        lt(sql`coalesce(${riders.offlineSince}, ${riders.lastSeenAt})`, slots.threshold),
        lacksAlert(db, 'riderOffline', riders.id),
      ),
    )
    .limit(slots.rowCount)
    .for('no key update', { skipLocked: true }),
);
