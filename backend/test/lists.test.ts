import { describe, expect, test } from 'vitest';
import { orders } from '../src/database/tables/orders';
import {
  acceptedOrder,
  assignedOrder,
  createOrder,
  onlineRider,
  readOrder,
  readRider,
  reportPositions,
} from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();

const idsOf = (records) => records.map(({ id }) => id);
const listed = async (path) => idsOf((await ok(world.ops.get(path))).items);

async function pagedThrough(path, betweenPages = () => {}) {
  const ids = [];
  let page = await ok(world.ops.get(path));
  for (; page.nextCursor; page = await ok(world.ops.get(`${path}&cursor=${page.nextCursor}`))) {
    ids.push(...idsOf(page.items));
    await betweenPages();
  }
  return [...ids, ...idsOf(page.items)];
}

function advanceTo(instant) {
  return world.advance((Date.parse(instant) - Date.parse(world.context.clock.now())) / 1000);
}

describe('the orders list', () => {
  test('pages neither skip nor repeat, with equal times and new orders arriving', async () => {
    const made = [];
    for (let count = 0; count < 7; count++) made.unshift(await createOrder(world));
    await world.database.db.update(orders).set({ createdAt: made[0].createdAt });

    expect(await pagedThrough('/orders?limit=2', () => createOrder(world))).toEqual(idsOf(made));
  });

  test('the audit log pages in the same way', async () => {
    const { id } = await createOrder(world);
    const addNote = () => ok(world.ops.post(`/orders/${id}/notes`, { text: 'Called' }));
    for (let count = 0; count < 4; count++) await addNote();
    const all = await listed(`/audit?entityId=${id}`);

    expect(all).toHaveLength(4);
    expect(await pagedThrough(`/audit?entityId=${id}&limit=2`, addNote)).toEqual(all);
  });

  test('filters combine, and status takes a comma list', async () => {
    const pending = await createOrder(world, { vertical: 'cleaning' });
    const accepted = await acceptedOrder(world, { vertical: 'cleaning' });
    await acceptedOrder(world);

    const path = '/orders?vertical=cleaning&status=';
    expect(await listed(`${path}accepted`)).toEqual([accepted.id]);
    expect(await listed(`${path}pending,accepted`)).toEqual([accepted.id, pending.id]);
  });

  test('search finds any part of a code as people type it, and wildcards are text', async () => {
    const { id } = await createOrder(world, { code: 'GR-7Q4K' });
    const search = (typed) => listed(`/orders?q=${encodeURIComponent(typed)}`);
    for (const typed of ['GR-7Q4K', '7q4', ' #gr-7 q4k '])
      expect(await search(typed)).toEqual([id]);
    for (const typed of ['7q', '%%%', 'G_-7']) expect(await search(typed)).toEqual([]);
  });

  test("search takes quotes and the index's own signs as text", async () => {
    const { id } = await createOrder(world, { code: "O'KZ\\&|:*!🛵1" });
    for (const typed of ["o'kz", 'kz\\&|:*', 'z!🛵1']) {
      expect(await listed(`/orders?q=${encodeURIComponent(typed)}`)).toEqual([id]);
    }
  });

  test('search pages through many matches and few in the order of the list', async () => {
    const ids = [];
    for (const number of [1, 2, 3, 4, 5]) {
      ids.unshift((await createOrder(world, { code: `PAGED-${number}` })).id);
      await createOrder(world);
    }
    expect(await pagedThrough('/orders?q=paged&limit=2')).toEqual(ids);
  });
});

describe('time', () => {
  const stuck = () => pagedThrough('/orders?stuck=true&limit=5');

  test('an order counts as waiting from its first second, and a booking for later does not', async () => {
    const waiting = async () => (await ok(world.ops.get('/dashboard'))).waitingOrders;
    const before = await waiting();
    await createOrder(world);
    await acceptedOrder(world, { scheduledFor: '2031-01-01T09:00:00Z' });
    expect(await waiting()).toBe(before + 1);
  });

  test('an order is stuck after 10 minutes, longest waiting first, as the tile counts', async () => {
    const [first, second] = [await createOrder(world), await acceptedOrder(world)];
    await world.advance(9 * 60);
    expect(await stuck()).not.toContain(first.id);

    await world.advance(61);
    const ids = await stuck();
    expect(ids.slice(-2)).toEqual([first.id, second.id]);
    expect((await ok(world.ops.get('/dashboard'))).stuckOrders).toBe(ids.length);
  });

  test('unassigning starts the wait again', async () => {
    const { id } = await assignedOrder(world, (await onlineRider(world)).id);
    await world.advance(20 * 60);
    expect(await stuck()).not.toContain(id);
    await ok(world.ops.post(`/orders/${id}/transition`, { to: 'accepted' }));
    expect(await stuck()).not.toContain(id);
    await world.advance(601);
    expect(await stuck()).toContain(id);
  });

  test('a cleaning booked on Friday for Saturday waits from an hour before it', async () => {
    const scheduledFor = '2030-03-16T09:00:00.000Z';
    const order = await createOrder(world, { vertical: 'cleaning', scheduledFor });
    expect(await readOrder(world, order)).toMatchObject({ scheduledFor });

    await advanceTo('2030-03-16T08:09:00Z');
    expect(await stuck()).not.toContain(order.id);
    await advanceTo('2030-03-16T08:11:00Z');
    expect(await stuck()).toContain(order.id);
  });

  test("the day turns at the business's midnight, and open orders stay listed", async () => {
    await advanceTo('2030-03-17T22:58:00Z');
    const before = await createOrder(world);
    await advanceTo('2030-03-17T23:01:00Z');
    const after = await createOrder(world);

    expect(await listed('/orders?date=2030-03-17')).toEqual([before.id]);
    expect(await listed('/orders?date=2030-03-18')).toEqual([after.id]);
    expect(await listed('/orders?limit=2')).toEqual([after.id, before.id]);
    expect((await ok(world.ops.get('/dashboard'))).ordersToday.food).toBe(1);
  });
});

describe('riders and their positions', () => {
  const seen = ({ id }, more) => ({ riderId: id, online: true, lat: 7, lng: 4, ...more });

  test('a rider silent for over 5 minutes is offline in the list, tile and record', async () => {
    const [silent, heard] = [await onlineRider(world), await onlineRider(world)];
    await world.advance(4 * 60);
    await reportPositions(world, seen(heard));
    expect(await listed('/riders?online=true&limit=1')).toEqual([heard.id, silent.id]);

    await world.advance(61);
    expect(await listed('/riders?online=true')).toEqual([heard.id]);
    expect((await ok(world.ops.get('/dashboard'))).onlineRiders).toBe(1);
    expect((await readRider(world, silent)).online).toBe(false);
  });

  test('an older position is ignored, in its own batch or a later one', async () => {
    const rider = await onlineRider(world);
    const [earlier, later] = [await world.advance(10), await world.advance(10)];
    const stale = seen(rider, { lat: 1, online: false, at: earlier });
    await reportPositions(world, seen(rider, { at: later }), stale);
    await reportPositions(world, stale);
    expect(await readRider(world, rider)).toMatchObject({
      lat: 7,
      online: true,
      lastSeenAt: later,
    });
  });

  test('a position from the future is taken as now, so it blocks no later one', async () => {
    const rider = await onlineRider(world);
    await reportPositions(world, seen(rider, { at: '2099-01-01T00:00:00Z' }));
    expect((await readRider(world, rider)).lastSeenAt).toMatch(/^2030-/);
    await reportPositions(world, seen(rider, { lat: 8 }));
    expect((await readRider(world, rider)).lat).toBe(8);
  });

  test('unknown riders are reported, and the rest of the batch is kept', async () => {
    const rider = await onlineRider(world);
    const reply = await reportPositions(world, seen({ id: 'ghost' }), seen(rider));
    expect(reply).toEqual({ unknownRiderIds: ['ghost'], unreadable: [] });
    expect((await readRider(world, rider)).lat).toBe(7);
  });

  test.each([
    ['lat', { lat: 91 }],
    ['at', { at: '1969-12-31T23:59:59Z' }],
  ])('one of 1,000 positions with a bad %s is named, and the rest kept', async (field, fault) => {
    const [good, bad] = [await onlineRider(world), await onlineRider(world)];
    const batch = Array(1000).fill(seen(good)).with(412, seen(bad, fault));
    const { unreadable } = await reportPositions(world, ...batch);
    expect(unreadable).toEqual([
      { index: 412, riderId: bad.id, field, message: expect.stringMatching(/\d/) },
    ]);
    expect((await readRider(world, good)).lat).toBe(7);
    expect((await readRider(world, bad)).lat).toBe(6.46);
  });

  test('a phone with no fix is heard, and its rider keeps a place that ages', async () => {
    const rider = await onlineRider(world);
    const { locatedAt } = await readRider(world, rider);
    await world.advance(4 * 60);
    await reportPositions(world, seen(rider, { lat: 0, lng: 0 }));
    await world.advance(4 * 60);
    expect(await readRider(world, rider)).toMatchObject({
      online: true,
      lat: 6.46,
      lng: 3.41,
      locatedAt,
    });
  });

  test('a rider whose clock is 10 minutes slow is online while their reports advance', async () => {
    const rider = await onlineRider(world);
    const slow = (now) => seen(rider, { at: new Date(Date.parse(now) - 600_000).toISOString() });
    await reportPositions(world, slow(await world.advance(6 * 60)));
    const last = slow(await world.advance(30));
    await reportPositions(world, last);
    const order = await createOrder(world);
    await ok(world.ops.post(`/orders/${order.id}/transition`, { to: 'accepted' }));
    await ok(world.ops.post(`/orders/${order.id}/assign`, { riderId: rider.id }));

    await world.advance(301);
    await reportPositions(world, last);
    expect(await readRider(world, rider)).toMatchObject({ online: false, lat: 7 });
  });

  test('a report without coordinates, or a new profile, keeps position and count', async () => {
    const rider = await onlineRider(world, { activeOrders: 1 });
    await reportPositions(world, { riderId: rider.id, online: false, lat: null });
    const profile = { name: 'Ngozi Eze', phone: '+234 809 555 0101', vehicle: 'car' };
    expect(await ok(world.platform.put(`/platform/riders/${rider.id}`, profile))).toMatchObject({
      online: false,
      lat: 6.46,
      activeOrderCount: 1,
    });
    for (const typed of ['NGOZI', '0809 555 0101']) {
      expect(await listed(`/riders?q=${typed}`)).toEqual([rider.id]);
    }
  });
});

test('the longest page is full, and leads on to the rest', async () => {
  const made = [];
  for (let count = 0; count < 201; count++) made.unshift(await createOrder(world));

  expect(await listed('/orders?limit=200')).toEqual(idsOf(made.slice(0, 200)));
  expect((await pagedThrough('/orders?limit=200')).slice(0, 201)).toEqual(idsOf(made));
});
