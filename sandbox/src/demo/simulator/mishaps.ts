import { orderEvents, orders } from '@delivery-ops/backend/database/tables/orders';
import { stores } from '@delivery-ops/backend/database/tables/stores';
import { judgeAssignee, MINUTE, shift, waitingOrderStatuses } from '@delivery-ops/domain';
import { and, count, desc, eq, gt, inArray, isNotNull, lt, type SQL } from 'drizzle-orm';
import { cityRiders } from '../city/riders';
import { DISPATCHER_ID } from '../seeds/staff';
import type { SimulatedParty, Scene } from './party';

const EVERY_MS = 3 * MINUTE;
const CLOSURE_NOTE = 'Closed for now: the power is out.';

export const breakdownNote = (riderName: string): string =>
  `${riderName} has broken down. Hand the order over.`;

const rota = [
  riderDeclines,
  storeCloses,
  riderBreaksDown,
  addressIsCorrected,
  replacedRiderCollects,
  storeReopens,
  followUpsEnd,
];

/** One thing after another goes wrong, so that a newcomer meets each within half an hour or so. */
export const mishaps: SimulatedParty = {
  name: 'mishaps',
  everyMs: EVERY_MS,
  async takeTurn(scene) {
    await rota[Math.floor(Date.parse(scene.now) / EVERY_MS) % rota.length]?.(scene);
  },
};

async function newestOrder({ db }: Scene, ...conditions: SQL[]) {
  const [order] = await db
    .select()
    .from(orders)
    .where(and(...conditions))
    .orderBy(desc(orders.createdAt))
    .limit(1);
  return order;
}

/** By the colleague, so that nothing undoes what the visitor has done. */
function justAssignedOrder(scene: Scene) {
  const hers = scene.db
    .select({ id: orderEvents.orderId })
    .from(orderEvents)
    .where(
      and(eq(orderEvents.staffId, DISPATCHER_ID), gt(orderEvents.at, shift(scene.now, -EVERY_MS))),
    );
  return newestOrder(scene, eq(orders.status, 'assigned'), inArray(orders.id, hers));
}

async function riderDeclines(scene: Scene): Promise<void> {
  const order = await justAssignedOrder(scene);
  if (!order?.riderId) return;
  const body = { riderId: order.riderId, reason: scene.chance.pick(['Too far', 'Out of fuel']) };
  await scene.platform('reportOrderDecline', { params: { id: order.id }, body });
}

async function replacedRiderCollects(scene: Scene): Promise<void> {
  const order = await justAssignedOrder(scene);
  if (!order?.riderId) return;
  const online = await scene.dispatcher('listRiders', { query: { online: true } });
  const other = online?.items.find((rider) => judgeAssignee(rider, order).allowed);
  if (!other) return;
  const params = { id: order.id };
  await scene.dispatcher('assignOrder', {
    params,
    body: { riderId: other.id, replacesRiderId: order.riderId },
  });
  await scene.platform('reportOrderStatus', {
    params,
    body: { to: 'pickedUp', riderId: order.riderId },
  });
}

async function riderBreaksDown(scene: Scene): Promise<void> {
  const order = await newestOrder(
    scene,
    eq(orders.status, 'pickedUp'),
    eq(orders.vertical, 'food'),
  );
  const rider = cityRiders.find(({ id }) => id === order?.riderId);
  if (!order || !rider) return;
  const body = { text: breakdownNote(rider.name), followUp: true };
  await scene.dispatcher('addOrderNote', { params: { id: order.id }, body });
}

const isWaiting = inArray(orders.status, waitingOrderStatuses);

async function addressIsCorrected(scene: Scene): Promise<void> {
  const order = await newestOrder(scene, isWaiting);
  if (!order) return;
  const text = order.dropoff.text.replace(/\d+/, (house) => String(Number(house) + 10));
  await scene.platform('amendOrder', {
    params: { id: order.id },
    body: { dropoff: { ...order.dropoff, text } },
  });
}

/** The one with the fewest waiting orders, so that there is still something to dispatch. */
async function storeCloses(scene: Scene): Promise<void> {
  const [order] = await scene.db
    .select({ storeId: orders.storeId })
    .from(orders)
    .where(and(isWaiting, isNotNull(orders.storeId)))
    .groupBy(orders.storeId)
    .orderBy(count())
    .limit(1);
  if (!order?.storeId) return;
  const body = { decision: 'suspend', note: CLOSURE_NOTE } as const;
  await scene.partnerManager('reviewStore', { params: { id: order.storeId }, body });
}

async function storeReopens({ db, partnerManager }: Scene): Promise<void> {
  const closed = await db
    .select({ id: stores.id })
    .from(stores)
    .where(eq(stores.reviewNote, CLOSURE_NOTE));
  for (const params of closed) {
    await partnerManager('reviewStore', { params, body: { decision: 'reinstate' } });
  }
}

async function followUpsEnd({ db, now, dispatcher }: Scene): Promise<void> {
  const settled = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(isNotNull(orders.followUpNote), lt(orders.completedAt, shift(now, -60 * MINUTE))));
  for (const params of settled) {
    await dispatcher('addOrderNote', { params, body: { text: 'It arrived.', followUp: false } });
  }
}
