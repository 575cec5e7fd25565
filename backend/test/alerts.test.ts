import { describe, expect, test } from 'vitest';
import { createServer } from '../src/server';
import { overdueAlerts } from '../src/workers/alerts';
import {
  acceptedOrder,
  assignedOrder,
  createOrder,
  onlineRider,
  reportPositions,
} from './support/dispatch';
import { paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld();

async function alertsAbout({ id }, who = 'ops') {
  const { items } = await ok(world[who].get('/alerts?limit=200'));
  return items.filter(({ entityId }) => entityId === id);
}

async function timesRaised({ id }) {
  const { rows } = await world.database.db.execute(
    `select 1 from changes where type = 'alert.raised' and entity_id = '${id}'`,
  );
  return rows.length;
}

const report = (rider, online) => reportPositions(world, { riderId: rider.id, online });

describe('An unassigned order', () => {
  test('alerts after 10 minutes, once, and only the roles that cover orders', async () => {
    const order = await acceptedOrder(world);
    await world.advance(590);
    expect(await alertsAbout(order)).toEqual([]);

    await world.advance(20);
    await world.advance(600);
    expect(await alertsAbout(order)).toMatchObject([
      {
        category: 'orderUnassigned',
        entityType: 'order',
        message: expect.stringContaining(order.code),
      },
    ]);
    expect(await timesRaised(order)).toBe(1);
    expect(await alertsAbout(order, 'admin')).toHaveLength(1);
    for (const who of ['partners', 'finance', 'analyst']) {
      expect(await alertsAbout(order, who)).toEqual([]);
    }
  });

  test('keeps its alert when accepted, loses it when assigned, and can alert again', async () => {
    const order = await createOrder(world);
    await world.advance(660);
    const [first] = await alertsAbout(order);
    await ok(world.ops.post(`/orders/${order.id}/transition`, { to: 'accepted' }));
    expect(await alertsAbout(order)).toEqual([first]);

    const rider = await onlineRider(world);
    await ok(world.ops.post(`/orders/${order.id}/assign`, { riderId: rider.id }));
    expect(await alertsAbout(order)).toEqual([]);

    await ok(world.ops.post(`/orders/${order.id}/transition`, { to: 'accepted' }));
    await world.advance(300);
    expect(await alertsAbout(order)).toEqual([]);
    await world.advance(360);
    expect((await alertsAbout(order))[0].id).not.toBe(first.id);
  });

  test('alerts once when two nodes sweep together, and not again after a restart', async () => {
    const orders = await Promise.all(Array.from({ length: 20 }, () => createOrder(world)));
    const later = new Date(Date.parse(orders[0].createdAt) + 660_000).toISOString();
    async function sweepOnNewNode() {
      const node = await createServer({ ...world.context, clock: { now: () => later } });
      await overdueAlerts.run(node.context);
      await node.app.close();
    }
    await Promise.all([sweepOnNewNode(), sweepOnNewNode()]);
    await sweepOnNewNode();

    expect(await Promise.all(orders.map(timesRaised))).toEqual(orders.map(() => 1));
  });

  test('booked for tomorrow raises nothing today', async () => {
    const order = await createOrder(world, { scheduledFor: '2030-03-16T12:00:00Z' });
    await world.advance(660);
    expect(await alertsAbout(order)).toEqual([]);
  });
});

describe('A rider on an order', () => {
  test('alerts after 5 silent minutes, and again only in a new episode', async () => {
    const rider = await onlineRider(world, { activeOrders: 2 });
    const idle = await onlineRider(world);
    await world.advance(290);
    expect(await alertsAbout(rider)).toEqual([]);
    await world.advance(20);
    expect(await alertsAbout(rider)).toMatchObject([{ category: 'riderOffline' }]);
    expect(await alertsAbout(idle)).toEqual([]);

    await report(rider, true);
    expect(await alertsAbout(rider)).toEqual([]);
    await world.advance(310);
    expect(await timesRaised(rider)).toBe(2);
  });

  test('who keeps reporting offline alerts 5 minutes after the first report', async () => {
    const rider = await onlineRider(world, { activeOrders: 1 });
    await world.advance(200);
    await report(rider, false);
    await world.advance(200);
    await report(rider, false);
    expect(await alertsAbout(rider)).toEqual([]);
    await world.advance(110);
    expect(await alertsAbout(rider)).toHaveLength(1);
  });

  test('loses the alert with their last active order', async () => {
    const rider = await onlineRider(world);
    const orders = [await assignedOrder(world, rider.id), await assignedOrder(world, rider.id)];
    await world.advance(310);
    for (const { id } of orders) {
      expect(await alertsAbout(rider)).toHaveLength(1);
      await ok(world.ops.post(`/orders/${id}/transition`, { to: 'accepted' }));
    }
    expect(await alertsAbout(rider)).toEqual([]);
  });
});

test("one biller's failures are one row, which shrinks to its last bill", async () => {
  const { billAfter, act } = paymentSteps(world);
  const bills = [];
  for (const billerName of ['Lagoon Power', 'Lagoon Power', 'Kite TV', 'Lagoon Power']) {
    bills.push(await billAfter(['fail'], { billerName }));
  }
  const rows = async (query = '') => (await ok(world.finance.get(`/alerts/groups${query}`))).items;
  expect(await rows()).toMatchObject([
    { group: 'Lagoon Power', entityId: null, message: '3 payments to Lagoon Power failed.' },
    { entityId: bills[2].id, count: 1 },
  ]);
  expect((await ok(world.finance.get('/alerts'))).items).toHaveLength(4);
  expect(await rows('?category=withdrawalRequested')).toEqual([]);
  expect(await rows('?category=orderUnassigned')).toEqual([]);

  for (const bill of [bills[1], bills[3]]) await ok(act('refund', bill));
  expect(await rows()).toMatchObject([{ entityId: bills[2].id }, { entityId: bills[0].id }]);
});

test('a device token belongs to its latest sign-in, and ends with it', async () => {
  const stored = async () => (await world.database.db.execute('select token from devices')).rows;
  await ok(world.finance.post('/devices', { token: 'phone' }));
  await ok(world.ops.post('/devices', { token: 'replaced' }));
  await ok(world.ops.post('/devices', { token: 'phone', platform: 'android' }));
  expect(await stored()).toEqual([{ token: 'phone' }]);
  expect((await world.ops.post('/devices', { token: ' ' })).status).toBe(400);

  await ok(world.ops.post('/auth/sign-out'));
  expect(await stored()).toEqual([]);
});
