import { expect, test } from 'vitest';
import { transact } from '../src/kernel/write';
import { assignedOrder, createOrder, onlineRider, reportPositions } from './support/dispatch';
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
test.runIf(process.env.TEST_DATABASE_URL)('a change that commits late is not missed', async () => {
  const reader = feedReader();
  let order;
  await transact(world.context, async ({ addToFeed }) => {
    await addToFeed('rider.changed', 'slow', {});
    order = await createOrder(world);
    await reader.catchUp();
  });
  await expect.poll(() => reader.about({ id: 'slow' }, order)).toHaveLength(2);
});
