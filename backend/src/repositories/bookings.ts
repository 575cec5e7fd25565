import { limits, openOrderStatuses, type DaySpan, type Vertical } from '@delivery-ops/domain';
import { and, eq, gte, isNotNull, lt, or, sql } from 'drizzle-orm';
import { isAnyOf, isOneOf } from '../database/expressions';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';

export const findBookings = preparedQuery((db, slots: Slots<DaySpan>) => {
  const riderId = sql<string>`coalesce(${orders.riderId}, ${orders.reservedRiderId})`;
  return db
    .select({
      orderId: orders.id,
      code: orders.code,
      riderId,
      scheduledFor: sql`${orders.scheduledFor}`.mapWith(orders.scheduledFor),
    })
    .from(orders)
    .where(
      and(
        isOneOf(orders.status, openOrderStatuses),
        isNotNull(riderId),
        gte(orders.scheduledFor, slots.from),
        lt(orders.scheduledFor, slots.until),
      ),
    )
    .orderBy(orders.scheduledFor, orders.seq);
});

/** Those who name the vertical come before those who serve all. */
export const findReservableRiders = preparedQuery((db, slots: Slots<{ vertical: Vertical }>) => {
  const servesAll = sql`cardinality(${riders.verticals}) = 0`;
  return db
    .select({ id: riders.id, name: riders.name })
    .from(riders)
    .where(
      and(eq(riders.status, 'active'), or(servesAll, isAnyOf(slots.vertical, riders.verticals))),
    )
    .orderBy(servesAll, riders.name, riders.id)
    .limit(limits.onlineRiders);
});
