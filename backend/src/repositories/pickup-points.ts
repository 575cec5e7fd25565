import { limits, openOrderStatuses, type Place } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { isOneOf } from '../database/expressions';
import { preparedQuery } from '../database/prepared-query';
import { orders } from '../database/tables/orders';

const ofPickup = (axis: keyof Place) =>
  sql<number>`(${orders.pickup} ->> ${sql.raw(`'${axis}'`)})::float8`;

export const findPickupPoints = preparedQuery((db) =>
  db
    .selectDistinct({ lat: ofPickup('lat'), lng: ofPickup('lng') })
    .from(orders)
    .where(isOneOf(orders.status, openOrderStatuses))
    .limit(limits.pickupPoints),
);
