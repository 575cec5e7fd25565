import { describe, expect, onTestFinished, test } from 'vitest';
import { metricsServerFor } from '../src/api/prometheus';
import { changes } from '../src/database/tables/change-feed';
import { transact } from '../src/kernel/write';
import { httpWebhookReceiver } from '../src/providers/webhook';
import { createServer } from '../src/server';
import { prepareRelay, relayChanges } from '../src/services/change-feed/webhooks';
import { assignedOrder, createOrder, onlineRider, reportPositions } from './support/dispatch';
import { newBill } from './support/payments';
import { startWebhookReceiver } from './support/webhook-receiver';
import { ok, useWorld } from './support/world';

const world = useWorld();

/** A platform's reader, which keeps its cursor and all that it has read. */
function feedReader(limit = 200) {
  const changes = [];
  let cursor = '';
  async function catchUp() {
    const page = await ok(world.platform.get(`/platform/changes?limit=${limit}&cursor=${cursor}`));
    expect(page.nextCursor).toBeTruthy();
    cursor = page.nextCursor;
    changes.push(...page.items);
    return page.items.length > 0 ? catchUp() : changes;
  }
  const about = async (...records) =>
    (await catchUp()).filter(({ entityId }) => records.some(({ id }) => id === entityId));
  return { catchUp, about };
}

test("an empty feed's cursor resumes, with an order's changes oldest first", async () => {
  const reader = feedReader(2);
  expect(await reader.catchUp()).toEqual([]);
  const rider = await onlineRider(world);
  const order = await assignedOrder(world, rider.id);

  await expect
    .poll(() => reader.about(order))
    .toMatchObject([
      { type: 'order.changed', data: { status: 'pending' } },
      { type: 'order.changed', data: { status: 'accepted' } },
      { type: 'order.changed', data: { status: 'assigned', riderId: rider.id } },
    ]);
});

test("positions, refusals and staff's notes stay out of it", async () => {
  const [rider, order] = [await onlineRider(world), await createOrder(world)];
  const path = `/orders/${order.id}`;
  await reportPositions(world, { riderId: rider.id, online: true, lat: 7, lng: 4 });
  await ok(world.ops.post(`${path}/notes`, { text: 'Between us' }));
  expect((await world.ops.post(`${path}/transition`, { to: 'completed' })).status).toBe(409);
  await ok(world.ops.post(`${path}/transition`, { to: 'cancelled', reason: 'Store closed' }));

  const reader = feedReader();
  await expect
    .poll(() => reader.about(rider, order))
    .toMatchObject([
      { type: 'rider.changed' },
      { data: { status: 'pending' } },
      { data: { cancelReason: 'Store closed', paymentState: 'refundDue' } },
    ]);
  expect(JSON.stringify(await reader.catchUp())).not.toContain('Between us');
});

test('a reader that pages during 40 writes gets each exactly once', async () => {
  const reader = feedReader(7);
  let isWriting = true;
  const writing = Promise.all(Array.from({ length: 40 }, () => createOrder(world))).finally(() => {
    isWriting = false;
  });
  while (isWriting) await reader.catchUp();
  const orders = await writing;

  await expect
    .poll(async () => (await reader.about(...orders)).map(({ entityId }) => entityId).sort())
    .toEqual(orders.map(({ id }) => id).sort());
});

// PGlite has one connection, so its transactions never overlap.
test.runIf(process.env.TEST_DATABASE_URL)(
  'a change that commits late is not missed, and holds up no other',
  async () => {
    const reader = feedReader();
    const order = await transact(world.context, async ({ db, now }) => {
      await db
        .insert(changes)
        .values({ type: 'rider.changed', entityId: 'slow', data: {}, at: now });
      const quick = await createOrder(world);
      expect(await reader.about(quick)).toHaveLength(1);
      return quick;
    });
    expect(await reader.about({ id: 'slow' }, order)).toMatchObject([
      { entityId: order.id },
      { entityId: 'slow' },
    ]);
  },
);

describe('webhooks', () => {
  async function connectReceiver() {
    const receiver = await startWebhookReceiver();
    await world.advance(0);
    world.context.webhook = httpWebhookReceiver(receiver.url, receiver.secret);
    onTestFinished(() => void (world.context.webhook = undefined));
    await prepareRelay(world.context);
    return receiver;
  }

  test('carry the feed from the present on, in order, however many nodes relay', async () => {
    await createOrder(world);
    const reader = feedReader();
    const receiver = await connectReceiver();
    const past = (await reader.catchUp()).length;

    await assignedOrder(world, (await onlineRider(world)).id);
    await Promise.all(Array.from({ length: 4 }, () => relayChanges(world.context)));
    await world.advance(0);
    const news = (await reader.catchUp()).slice(past);
    expect(news.length).toBeGreaterThan(3);
    expect(receiver.taken).toEqual(news.map((change) => ({ ...change, timestamp: change.at })));
    expect(receiver.offered).toEqual(news.map(({ id }) => id));
  });

  test.for([500, 404, 302])(
    'wait behind a change that got %i, also after a restart',
    async (status) => {
      const receiver = await connectReceiver();
      receiver.status = status;
      const orders = [await createOrder(world), await createOrder(world)];
      for (const seconds of [0, 1, 2, 4, 8, 16, 32]) await world.advance(seconds);
      const tries = receiver.offered.length;
      await world.advance(20);
      expect(receiver.offered).toEqual(Array(tries).fill(receiver.offered[0]));
      expect(tries).toBeGreaterThan(5);

      receiver.status = 200;
      await prepareRelay(world.context);
      await world.advance(60);
      expect(receiver.taken.slice(0, 2)).toMatchObject(orders.map(({ id }) => ({ entityId: id })));
    },
  );
});

test('metrics count requests by route, and show what is falling behind', async () => {
  const receiver = await startWebhookReceiver();
  const webhook = httpWebhookReceiver(receiver.url, receiver.secret);
  const node = await createServer({ ...world.context, webhook });
  onTestFinished(() => node.app.close());
  const metrics = metricsServerFor(node.app, node.context);
  async function scrape() {
    const lines = (await metrics.inject('/metrics')).body.matchAll(/^delivery_ops_(\S+) (.+)/gm);
    return Object.fromEntries([...lines].map(([, name, value]) => [name, Number(value)]));
  }
  await world.advance(3600);
  await relayChanges(node.context);
  const before = await scrape();
  expect(before).toMatchObject({ webhook_lag_seconds: 0, oldest_open_attempt_seconds: 0 });

  await createOrder(world);
  await ok(world.switches.post('/provider/script', { outcomes: ['hold'] }));
  await ok(world.platform.post('/platform/bill-payments', newBill()));
  const now = await world.advance(1200);
  await ok(world.finance.post('/reconciliations'));
  await node.app.inject('/api/v1/orders/one');
  await node.app.inject('/api/v1/orders/another');
  expect(await scrape()).toMatchObject({
    database_up: 1,
    feed_lag_seconds: expect.closeTo(0, -2),
    webhook_lag_seconds: expect.closeTo(1200, -2),
    oldest_open_attempt_seconds: expect.closeTo(1200, -2),
    stuck_orders: before.stuck_orders + 1,
    last_reconciliation_timestamp_seconds: expect.closeTo(Date.parse(now) / 1000, -2),
    'request_duration_seconds_count{method="GET",route="/api/v1/orders/:id",status="401"}': 2,
  });
});
