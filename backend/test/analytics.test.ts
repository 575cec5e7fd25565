import { totalsOf, verticals } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createOrder, onlineRider, reportPositions } from './support/dispatch';
import { ok, useWorld } from './support/world';

// It is 22:30 on Saturday in London, and the clocks go forward on Sunday 31 March.
const timeZone = 'Europe/London';
const world = useWorld({ startAt: '2030-03-30T22:30:00.000Z', settings: { timeZone } });

const placed = [];
async function place(fields) {
  placed.push(await createOrder(world, fields));
  return placed.at(-1);
}

const move = ({ id }, to, reason) =>
  ok(world.platform.post(`/platform/orders/${id}/transition`, { to, reason }));

let rider;
async function complete(order) {
  rider ??= await onlineRider(world);
  await reportPositions(world, { riderId: rider.id, online: true, lat: 6.46, lng: 3.41 });
  await move(order, 'accepted');
  await ok(world.ops.post(`/orders/${order.id}/assign`, { riderId: rider.id }));
  await move(order, 'pickedUp');
  await move(order, 'completed');
}

async function metrics(days = 7) {
  await world.advance(0);
  return (await ok(world.analyst.get(`/metrics?days=${days}`))).items;
}

const totalsOn = async (date) => totalsOf((await metrics()).filter((row) => row.date === date));

async function expectPlainRecount() {
  const orders = await Promise.all(placed.map(({ id }) => ok(world.ops.get(`/orders/${id}`))));
  const dayOf = (order) => new Date(order.createdAt).toLocaleDateString('sv', { timeZone });
  const isFirst = (order) => orders.find((any) => any.customerId === order.customerId) === order;
  const minutesOf = ({ events, scheduledFor, createdAt }) =>
    Math.max(0, new Date(events.at(-1).at) - new Date(scheduledFor ?? createdAt)) / 60_000;

  for (const { date, vertical, ...figures } of await metrics()) {
    const own = orders.filter((order) => dayOf(order) === date && order.vertical === vertical);
    const done = own.filter((order) => order.status === 'completed');
    const minutes = done.reduce((sum, order) => sum + minutesOf(order) / done.length, 0);
    expect(figures, `${date} ${vertical}`).toEqual({
      orderCount: own.length,
      grossValue: done.reduce((sum, order) => sum + Number(order.total), 0).toFixed(2),
      completed: done.length,
      cancelled: own.filter((order) => order.status === 'cancelled').length,
      newCustomers: own.filter(isFirst).length,
      avgDeliveryMin: expect.closeTo(minutes, 1),
    });
  }
}

test.each([
  [7, '2030-03-24'],
  [30, '2030-03-01'],
  [90, '2029-12-31'],
])('%i days without orders are zeros from %s to today', async (days, first) => {
  const items = await metrics(days);
  expect(items).toHaveLength(days * verticals.length);
  expect([items[0].date, items.at(-1).date]).toEqual([first, '2030-03-30']);
  expect(totalsOf(items)).toEqual({
    grossValue: '0.00',
    orderCount: 0,
    newCustomers: 0,
    completionPercent: null,
    avgDeliveryMin: null,
  });
});

test('another range is refused by name', async () => {
  const { status, body } = await world.analyst.get('/metrics?days=14');
  expect(status).toBe(400);
  expect(JSON.stringify(body)).toContain('Use 7, 30 or 90');
});

test('the roll-up equals a recount across midnight and a 23-hour day', async () => {
  const steps = 26;
  for (let hour = 0; hour < steps; hour++) {
    const previous = placed.at(-1);
    const customerId = `regular-${(hour * hour) % 11}`;
    await place({ vertical: verticals[hour % 4], customerId, total: `${100 + hour}.35` });
    if (hour % 5 === 4) await move(previous, 'cancelled', 'Customer left');
    else if (previous) await complete(previous);
    await world.advance(3600);
  }
  await expectPlainRecount();
  const days = await Promise.all(['2030-03-30', '2030-03-31', '2030-04-01'].map(totalsOn));
  expect(days.map((day) => day.orderCount)).toEqual([2, 23, 1]);
});

test('an order that finishes days later counts on the day it was created', async () => {
  const booked = await place({ vertical: 'cleaning', scheduledFor: '2030-04-03T00:00:00.000Z' });
  const early = await place({ vertical: 'skincare', scheduledFor: '2030-04-05T00:00:00.000Z' });
  await world.advance(2 * 86_400);
  expect((await totalsOn('2030-04-01')).grossValue).toBe('0.00');

  await complete(booked);
  await complete(early);
  expect((await totalsOn('2030-04-01')).grossValue).toBe('240.00');
  await expectPlainRecount();
});

test('a settled day is left alone, and counted again once its rows are deleted', async () => {
  const { db } = world.database;
  await db.execute(sql`update daily_metrics set order_count = 0 where date = '2030-03-31'`);
  expect((await totalsOn('2030-03-31')).orderCount).toBe(0);
  await db.execute(sql`delete from daily_metrics`);
  await expectPlainRecount();
});

test('totals weigh delivery time by order, and leave open orders out of the rate', () => {
  const day = { grossValue: '0.10', newCustomers: 1 };
  const busy = { ...day, orderCount: 9, completed: 3, cancelled: 1, avgDeliveryMin: 20 };
  const quiet = { ...day, orderCount: 1, completed: 1, cancelled: 0, avgDeliveryMin: 60 };
  expect(totalsOf([busy, quiet])).toMatchObject({ completionPercent: 80, avgDeliveryMin: 30 });
});
