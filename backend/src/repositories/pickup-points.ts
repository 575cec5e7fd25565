import {
  limits,
  MOST_LANDMARKS,
  openOrderStatuses,
  waitingOrderStatuses,
  type Instant,
  type PickupPoint,
} from '@delivery-ops/domain';
import { desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../database/expressions';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { orders } from '../database/tables/orders';
import { stores } from '../database/tables/stores';

const coordinatesOf = (place: SQLWrapper) => ({
  lat: sql<number>`(${place} ->> 'lat')::float8`,
  lng: sql<number>`(${place} ->> 'lng')::float8`,
});

export const findPickupPoints = preparedQuery((db, slots: Slots<{ now: Instant }>) => {
  const { lat, lng } = coordinatesOf(orders.pickup);
  const ifWaiting = sql`filter (where
    ${isOneOf(orders.status, waitingOrderStatuses)} and ${orders.waitingSince} <= ${slots.now})`;
  const waiting = sql<number>`(count(*) ${ifWaiting})::int`;
  return db
    .select({
      lat,
      lng,
      name: sql<string>`coalesce(min(${stores.name}), min(${orders.pickup} ->> 'text'))`,
      waiting,
      longestWaiting: sql<PickupPoint['longestWaiting']>`coalesce(to_json((array_agg(
        json_build_object('id', ${orders.id}, 'code', ${orders.code},
          'vertical', ${orders.vertical}, 'status', ${orders.status})
        order by ${orders.waitingSince}, ${orders.seq}) ${ifWaiting})[1:5]), '[]')`,
    })
    .from(orders)
    .leftJoin(stores, eq(stores.id, orders.storeId))
    .where(isOneOf(orders.status, openOrderStatuses))
    .groupBy(lat, lng)
    .orderBy(desc(waiting), lat, lng)
    .limit(limits.pickupPoints);
});

export const findLandmarks = preparedQuery((db) =>
  db
    .select({ ...coordinatesOf(stores.address), name: stores.name })
    .from(stores)
    .where(eq(stores.reviewStatus, 'active'))
    .orderBy(stores.createdAt, stores.seq)
    .limit(MOST_LANDMARKS),
);
