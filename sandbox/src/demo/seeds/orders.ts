import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { orderEvents, orderNotes, orders } from '@delivery-ops/backend/database/tables/orders';
import { riders } from '@delivery-ops/backend/database/tables/riders';
import { activeOrderStatuses, type OrderStatus } from '@delivery-ops/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { openOrders } from './open-orders';
import { rowsOf } from './order-story';
import { pastOrders } from './past-orders';
import { insertAll, type Seed } from './seed';

export const seedOrders: Seed = async ({ db, now, chance }) => {
  const past = pastOrders(now, chance);
  const rows = [...past, ...openOrders(now, past.length + 1, chance)].map(rowsOf);
  await insertAll(
    db,
    orders,
    rows.map(({ order }) => order),
  );
  await insertAll(
    db,
    orderEvents,
    rows.flatMap(({ events }) => events),
  );
  await insertAll(
    db,
    orderNotes,
    rows.flatMap(({ notes }) => notes),
  );
  await insertAll(
    db,
    auditEntries,
    rows.flatMap(({ audit }) => audit),
  );

  const ordersOfRider = (statuses: readonly OrderStatus[]) =>
    db.$count(orders, and(eq(orders.riderId, riders.id), inArray(orders.status, statuses)));
  await db.update(riders).set({
    activeOrderCount: ordersOfRider(activeOrderStatuses),
    completedCount: ordersOfRider(['completed']),
  });
};
