import { activeOrderStatuses, waitingOrderStatuses, type OrderStatus } from '@delivery-ops/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isOneOf } from '../database/expressions';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';
import { isOnline, type Presence } from './riders';

const tripColumns = {
  vertical: orders.vertical,
  storeId: orders.storeId,
  pickup: orders.pickup,
  dropoff: orders.dropoff,
  riderId: orders.riderId,
  scheduledFor: orders.scheduledFor,
  readyAt: orders.readyAt,
  pickedUpAt: orders.pickedUpAt,
  createdAt: orders.createdAt,
};

function selectOpenOrders(db: Db) {
  return db
    .select({
      ...tripColumns,
      id: orders.id,
      code: orders.code,
      version: orders.version,
      status: orders.status,
      storeName: stores.name,
      storeSuspended: sql<boolean>`${stores.reviewStatus} is not distinct from 'suspended'`,
      reservedRiderId: orders.reservedRiderId,
      declinedRiderIds: orders.declinedRiderIds,
      waitingSince: orders.waitingSince,
    })
    .from(orders)
    .leftJoin(stores, eq(stores.id, orders.storeId));
}

export const findLongestWaiting = preparedQuery(
  (db, slots: Slots<{ status: OrderStatus; rowCount: number }>) =>
    selectOpenOrders(db)
      .where(and(isOneOf(orders.status, waitingOrderStatuses), eq(orders.status, slots.status)))
      .orderBy(orders.waitingSince, orders.seq)
      .limit(slots.rowCount),
);

export const findActiveOrders = preparedQuery((db, slots: Slots<{ riderId?: string }>) =>
  selectOpenOrders(db)
    .where(
      and(
        isOneOf(orders.status, activeOrderStatuses),
        slots.riderId && eq(orders.riderId, slots.riderId),
      ),
    )
    .orderBy(orders.seq),
);

/** Those online, or the one named. */
export const findFleetRiders = preparedQuery((db, slots: Slots<{ riderId?: string } & Presence>) =>
  db
    .select({
      id: riders.id,
      name: riders.name,
      online: isOnline(slots.silentBefore),
      status: riders.status,
      vehicle: riders.vehicle,
      verticals: riders.verticals,
      activeOrderCount: riders.activeOrderCount,
      lat: riders.lat,
      lng: riders.lng,
      locatedAt: riders.locatedAt,
    })
    .from(riders)
    .where(slots.riderId ? eq(riders.id, slots.riderId) : isOnline(slots.silentBefore))
    .orderBy(riders.seq),
);

const newestFirst = [desc(orders.createdAt), desc(orders.seq)];

export const findRecentOrders = preparedQuery((db, slots: Slots<{ rowCount: number }>) =>
  db
    .select({ pickup: orders.pickup, createdAt: orders.createdAt })
    .from(orders)
    .orderBy(...newestFirst)
    .limit(slots.rowCount),
);

export const findRecentDeliveries = preparedQuery((db, slots: Slots<{ rowCount: number }>) =>
  db
    .select({ ...tripColumns, completedAt: orders.completedAt, vehicle: riders.vehicle })
    .from(orders)
    .innerJoin(riders, eq(riders.id, orders.riderId))
    .where(eq(orders.status, 'completed'))
    .orderBy(...newestFirst)
    .limit(slots.rowCount),
);
