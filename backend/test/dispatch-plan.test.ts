import { beforeEach, expect, test } from 'vitest';
import { createServer } from '../src/server';
import {
  acceptedOrder,
  assignedOrder,
  createOrder,
  onlineRider,
  readOrder,
  readRider,
  reportPositions,
} from './support/dispatch';
import { clientFor, ok, useWorld } from './support/world';

const world = useWorld();
const readPlan = (lead = world.ops) => ok(lead.get('/dispatch/plan'));
const several = (length, make) => Promise.all(Array.from({ length }, make));
const report = ({ id }, to) => ok(world.platform.post(`/platform/orders/${id}/transition`, { to }));
const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 60_000;

beforeEach(async () => {
  await world.advance(301);
  const { items } = await ok(world.ops.get('/orders?status=pending,accepted'));
  for (const order of items) await report(order, 'cancelled');
});

test('the plan answers for each waiting order, and changes nothing', async () => {
  const now = await world.advance(0);
  const rider = await onlineRider(world, { verticals: ['food'] });
  const ready = await acceptedOrder(world);
  const tomorrow = await acceptedOrder(world, { scheduledFor: '2030-03-16T12:00:00Z' });
  const errand = await acceptedOrder(world, { vertical: 'errand' });
  const declined = await assignedOrder(world, rider.id);
  await ok(world.platform.post(`/platform/orders/${declined.id}/decline`, { riderId: rider.id }));
  const pending = await createOrder(world);

  const plan = await readPlan();
  expect(plan).toMatchObject({
    assignments: [{ orderId: ready.id, version: 2, riderId: rider.id, distanceKm: 1.6 }],
    held: [{ orderId: tomorrow.id, until: '2030-03-16T11:00:00.000Z' }],
    unplaced: [
      { orderId: errand.id, reason: 'Nobody online takes errand orders' },
      { orderId: declined.id, reason: 'Declined by every rider who could take it' },
    ],
    pending: [{ orderId: pending.id }],
  });
  expect(plan.assignments[0].pickupAt > now).toBe(true);
  expect(await readOrder(world, ready)).toEqual(ready);
  expect(await ok(world.ops.get(`/dispatch/plan?orderId=${errand.id}`))).toMatchObject({
    assignments: [],
    unplaced: [{ orderId: errand.id }],
  });

  await world.advance(121);
  expect((await readPlan()).unplaced[0]).toMatchObject({
    orderId: ready.id,
    reason: 'No rider is online with a fresh position',
  });
});

test("a rider's round has their stops in order, and says when they come free", async () => {
  const rider = await onlineRider(world);
  const far = await assignedOrder(world, rider.id);
  const nextDoor = { lat: 6.461, lng: 3.41, text: 'Next door' };
  const carried = await assignedOrder(world, rider.id, { dropoff: nextDoor });
  await report(carried, 'pickedUp');

  const { stops } = await ok(world.ops.get(`/riders/${rider.id}/round`));
  expect(stops).toMatchObject([
    { orderId: carried.id, kind: 'dropoff', ...nextDoor },
    { orderId: far.id, kind: 'pickup' },
    { orderId: far.id, kind: 'dropoff' },
  ]);
  expect((await ok(world.ops.get('/dispatch/busy-riders'))).items).toMatchObject([
    { riderId: rider.id, headingTo: 'Next door' },
  ]);
  expect((await world.ops.get('/riders/nobody/round')).status).toBe(404);
});

test("pace and preparation are learned from the business's own deliveries", async () => {
  const fleet = await several(10, () => onlineRider(world, { vehicle: 'car' }));
  const orders = await Promise.all(fleet.map(({ id }) => assignedOrder(world, id)));
  await world.advance(25 * 60);
  for (const order of orders) await report(order, 'pickedUp');
  await world.advance(43 * 60);
  for (const order of orders) await report(order, 'completed');
  await world.advance(60);

  await reportPositions(world, { riderId: fleet[0].id, online: true, lat: 6.451, lng: 3.4 });
  const order = await acceptedOrder(world);
  const [{ suggestion }] = (await readPlan()).held;
  expect(minutesBetween(order.createdAt, suggestion.pickupAt)).toBeCloseTo(25, 0);
  expect(minutesBetween(suggestion.pickupAt, suggestion.deliveryAt)).toBeCloseTo(43, 0);
});

test('two leads who confirm overlapping plans on two nodes overload nobody', async () => {
  const second = await createServer(world.context);
  const origin = await second.app.listen({ host: '127.0.0.1', port: 0 });
  const colleague = clientFor(`${origin}/api/v1`, world.admin.token);
  const fleet = await several(4, () => onlineRider(world));
  const readyAt = await world.advance(0);
  const confirm = async (lead, assignments) => {
    const items = assignments.map(({ orderId: id, version, riderId }) => ({
      id,
      version,
      riderId,
    }));
    return (await ok(lead.post('/orders/bulk', { action: 'assign', items }))).results;
  };

  const early = await several(12, () => acceptedOrder(world, { readyAt }));
  const mine = (await readPlan()).assignments;
  // Half of them are put off, so that the later plan fills the same places with other orders.
  await world.database.db.execute(
    `update orders set waiting_since = '2031-01-01'
    where id in (${early.slice(6).map(({ id }) => `'${id}'`)})`,
  );
  await several(6, () => acceptedOrder(world, { readyAt }));
  const theirs = (await readPlan(colleague)).assignments.reverse();
  expect(new Set([...mine, ...theirs].map(({ orderId }) => orderId)).size).toBe(18);

  const results = await Promise.all([confirm(world.ops, mine), confirm(colleague, theirs)]);
  await second.app.close();
  const assigned = results.flat().flatMap(({ ok, id }) => (ok ? id : []));
  expect(assigned).toHaveLength(12);
  const carried = await Promise.all(fleet.map((rider) => readRider(world, rider)));
  expect(carried.map(({ activeOrderCount }) => activeOrderCount)).toEqual([3, 3, 3, 3]);
  expect(carried.flatMap(({ activeOrders }) => activeOrders.map(({ id }) => id)).sort()).toEqual(
    assigned.sort(),
  );
  for (const { ok, message } of results.flat()) {
    if (!ok) expect(message).toMatch(/Already assigned to|already has 3 active orders/);
  }
});
