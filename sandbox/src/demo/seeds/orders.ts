import type { Db } from '@delivery-ops/backend/database/database';
import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { orderEvents, orderNotes, orders } from '@delivery-ops/backend/database/tables/orders';
import { riders } from '@delivery-ops/backend/database/tables/riders';
import { activeOrderStatuses, type OrderStatus } from '@delivery-ops/domain';
import { and, count, eq, inArray, max } from 'drizzle-orm';
import { openOrders } from './open-orders';
import { rowsOf, type OrderStory } from './order-story';
import { pastOrders } from './past-orders';
import { insertAll, type Seed } from './seed';

export const seedOrders: Seed = async ({ db, now, chance }) => {
  const past = pastOrders(now, chance);
  await insertStories(db, [...past, ...openOrders(now, past.length + 1, chance)]);
};

/** The orders of the hours or days for which the demo was closed. */
export const seedMissedOrders: Seed = async ({ db, now, chance }) => {
  const [known] = await db.select({ count: count(), latest: max(orders.createdAt) }).from(orders);
  await insertStories(
    db,
    pastOrders(now, chance, { count: known?.count ?? 0, latest: known?.latest ?? '' }),
  );
};

async function insertStories(db: Db, stories: OrderStory[]): Promise<void> {
  const rows = stories.map(rowsOf);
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
}
