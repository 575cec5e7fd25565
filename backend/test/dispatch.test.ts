import { describe, expect, test } from 'vitest';
import {
  acceptedOrder,
  assignedOrder,
  auditOfOrder,
  createOrder,
  onlineRider,
  orderBody,
  readOrder,
  readRider,
  reportPositions,
} from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();

const move = ({ id }, to, more, by = world.ops) =>
  by.post(`/orders/${id}/transition`, { to, ...more });
const report = ({ id }, to) => world.platform.post(`/platform/orders/${id}/transition`, { to });
const assign = ({ id }, rider, more) =>
  world.ops.post(`/orders/${id}/assign`, { riderId: rider.id, ...more });
const cancel = (order, by) => move(order, 'cancelled', { reason: 'Customer asked' }, by);
const countOf = async (rider) => (await readRider(world, rider)).activeOrderCount;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const several = (length, make) => Promise.all(Array.from({ length }, make));

describe('the pipeline', () => {
  test('an order is accepted, assigned, picked up and completed, each step on record', async () => {
    const rider = await onlineRider(world, { activeOrders: 1 });
    const order = await assignedOrder(world, rider.id);
    expect(order).toMatchObject({ status: 'assigned', riderName: rider.name });
    expect(order.events).toHaveLength(2);
    expect(await auditOfOrder(world, order)).toHaveLength(2);
    expect(await countOf(rider)).toBe(2);

    await ok(report(order, 'pickedUp'));
    expect((await cancel(order)).status).toBe(409);
    const { events } = await ok(move(order, 'completed'));
    expect(events.map(({ toStatus, staffId }) => [toStatus, staffId])).toEqual([
      ['accepted', 'opsLead'],
      ['assigned', 'opsLead'],
      ['pickedUp', null],
      ['completed', 'opsLead'],
    ]);
    expect(await auditOfOrder(world, order)).toHaveLength(3);
    expect(await readRider(world, rider)).toMatchObject({ activeOrderCount: 1, completedCount: 1 });
  });

  test("only staff unassign: a store's late acceptance leaves the rider on", async () => {
    const rider = await onlineRider(world);
    const order = await assignedOrder(world, rider.id);
    await report(order, 'accepted');
    expect({ ...(await readOrder(world, order)), notes: [] }).toEqual(order);
    expect(await ok(move(order, 'accepted'))).toMatchObject({ status: 'accepted', riderId: null });
    expect(await countOf(rider)).toBe(0);
  });

  test('an offline rider, or one who serves other verticals, is refused with why', async () => {
    const order = await acceptedOrder(world);
    const offline = await onlineRider(world);
    await reportPositions(world, { riderId: offline.id, online: false });
    const cleaner = await onlineRider(world, { verticals: ['cleaning'] });

    expect((await assign(order, offline)).body.message).toBe(`${offline.name} is offline`);
    expect((await assign(order, cleaner)).body.message).toContain('does not take food orders');
    expect((await assign(order, { id: 'nobody' })).status).toBe(404);
    expect(await readOrder(world, order)).toEqual(order);
  });

  test('a note moves neither the version nor the timeline', async () => {
    const order = await createOrder(world, { note: 'Ring twice' });
    const noted = await ok(world.ops.post(`/orders/${order.id}/notes`, { text: ' Called ' }));
    expect(noted).toMatchObject({ version: order.version, events: [] });
    expect(noted.notes.map(({ text }) => text)).toEqual(['Ring twice', 'Called']);
  });

  test('paid and cancelled, in either order, owes a refund until one is reported', async () => {
    const pay = ({ id }, paymentState) =>
      ok(world.platform.post(`/platform/orders/${id}/payment`, { paymentState }));
    expect((await ok(cancel(await createOrder(world)))).paymentState).toBe('refundDue');

    const order = await createOrder(world, { paymentState: 'unpaid' });
    expect((await ok(cancel(order))).paymentState).toBe('unpaid');
    expect((await pay(order, 'paid')).paymentState).toBe('refundDue');
    expect((await pay(order, 'refunded')).paymentState).toBe('refunded');
    expect((await pay(order, 'paid')).paymentState).toBe('refunded');
  });
});

describe('people acting at once', () => {
  test('accepting from a stale screen leaves a cancelled order cancelled', async () => {
    const order = await createOrder(world);
    const cancelled = await ok(cancel(order, world.admin));
    expect((await move(order, 'accepted', { version: order.version })).status).toBe(409);
    expect((await move(order, 'accepted')).status).toBe(409);
    expect(await readOrder(world, order)).toEqual(cancelled);
  });

  test("a stale Accept does not take off a colleague's rider", async () => {
    const order = await assignedOrder(world, (await onlineRider(world)).id);
    const { body } = await move(order, 'accepted', { version: order.version - 2 });
    expect(body.code).toBe('stale_version');
    expect(await readOrder(world, order)).toEqual(order);
  });

  test('of 20 assignments to one order, 19 are told who has it', async () => {
    const riders = await several(20, () => onlineRider(world));
    const order = await acceptedOrder(world);
    const { version } = order;
    const replies = await Promise.all(riders.map((rider) => assign(order, rider, { version })));

    const { riderId, riderName, events } = await readOrder(world, order);
    const refusals = replies.filter(({ status }) => status === 409);
    expect(refusals.map(({ body }) => body.message)).toEqual(
      Array(19).fill(`Already assigned to ${riderName}`),
    );
    expect(events).toHaveLength(2);
    expect(await Promise.all(riders.map(countOf))).toEqual(
      riders.map(({ id }) => Number(id === riderId)),
    );
  });

  test("one of five orders gets a rider's last slot", async () => {
    const rider = await onlineRider(world, { activeOrders: 2 });
    const orders = await several(5, () => acceptedOrder(world));
    const replies = await Promise.all(orders.map((order) => assign(order, rider)));
    expect(statusesOf(replies)).toEqual([200, 409, 409, 409, 409]);
    expect(await countOf(rider)).toBe(3);
  });

  test('complete wins over cancel, and frees the rider once', async () => {
    const rider = await onlineRider(world, { activeOrders: 1 });
    const order = await assignedOrder(world, rider.id);
    await ok(move(order, 'pickedUp'));
    const complete = () => move(order, 'completed');
    const replies = await Promise.all([complete(), cancel(order), complete()]);
    expect(statusesOf(replies)).toEqual([200, 409, 409]);
    expect(await readRider(world, rider)).toMatchObject({ activeOrderCount: 1, completedCount: 1 });
  });

  test('of unassign and pick-up, one happens and the count follows it', async () => {
    const rider = await onlineRider(world);
    const order = await assignedOrder(world, rider.id);
    const replies = await Promise.all([move(order, 'accepted'), report(order, 'pickedUp')]);
    expect(statusesOf(replies)).toEqual([200, 409]);
    expect(await countOf(rider)).toBe(replies[0].status === 200 ? 0 : 1);
  });
});

describe('reassigning', () => {
  const reassign = (order, from, to) => assign(order, to, { replacesRiderId: from.id });

  test('moves one order between the counts, as one event and one audit entry', async () => {
    const [from, to] = await several(2, () => onlineRider(world, { activeOrders: 1 }));
    const order = await assignedOrder(world, from.id);
    expect((await ok(reassign(order, from, to))).events).toHaveLength(3);
    expect(await auditOfOrder(world, order)).toHaveLength(3);
    expect([await countOf(from), await countOf(to)]).toEqual([1, 2]);

    const late = await reassign(order, from, await onlineRider(world));
    expect(late.body.message).toBe(`Already assigned to ${to.name}`);
  });

  test('to a full rider changes nothing', async () => {
    const from = await onlineRider(world);
    const full = await onlineRider(world, { activeOrders: 3 });
    const order = await assignedOrder(world, from.id);
    expect((await reassign(order, from, full)).status).toBe(409);
    expect(await readOrder(world, order)).toEqual(order);
    expect(await auditOfOrder(world, order)).toHaveLength(2);
    expect([await countOf(from), await countOf(full)]).toEqual([1, 3]);
  });

  test('in both directions at once does not deadlock', async () => {
    const [a, b] = await several(2, () => onlineRider(world));
    const [first, second] = [await assignedOrder(world, a.id), await assignedOrder(world, b.id)];
    const replies = await Promise.all([reassign(first, a, b), reassign(second, b, a)]);
    expect(statusesOf(replies)).toEqual([200, 200]);
    expect([await countOf(a), await countOf(b)]).toEqual([1, 1]);
  });
});

describe('repeated requests', () => {
  const keyed = (key, path, body, by = world.ops) =>
    by.post(path, body, { 'idempotency-key': key });

  test('Accept sent again after its reply was lost succeeds, and happens once', async () => {
    const order = await createOrder(world);
    const path = `/orders/${order.id}/transition`;
    const accept = () => keyed('lost', path, { to: 'accepted', version: order.version });
    await ok(world.switches.post('/faults', { path: `/api/v1${path}`, dropReply: true, times: 1 }));

    await expect(accept()).rejects.toThrow();
    expect((await readOrder(world, order)).status).toBe('accepted');
    expect((await ok(accept())).events).toHaveLength(1);
    expect(await auditOfOrder(world, order)).toHaveLength(1);
  });

  test('a late repeat of Accept gets its first reply, and unassigns nobody', async () => {
    const order = await createOrder(world);
    const accept = () => ok(keyed('late', `/orders/${order.id}/transition`, { to: 'accepted' }));
    const first = await accept();
    const rider = await onlineRider(world);
    const assigned = await ok(assign(order, rider));

    expect(await accept()).toEqual(first);
    expect(await readOrder(world, order)).toEqual(assigned);
    expect(await countOf(rider)).toBe(1);
  });

  test('ten copies of a note at once are one note, and ten equal replies', async () => {
    const order = await createOrder(world);
    const send = () => ok(keyed('ten', `/orders/${order.id}/notes`, { text: 'Once' }));
    const replies = await several(10, send);
    const stored = await readOrder(world, order);
    expect(stored.notes).toHaveLength(1);
    expect(replies).toEqual(Array(10).fill(stored));
  });

  test('a key belongs to one person and one request, and a refusal does not spend it', async () => {
    const order = await createOrder(world);
    const path = `/orders/${order.id}/notes`;
    expect((await keyed('mine', '/orders/nothing/notes', { text: 'One' })).status).toBe(404);
    await ok(keyed('mine', path, { text: 'One' }));
    expect((await keyed('mine', path, { text: 'Two' })).body.code).toBe('key_reused');
    const { notes } = await ok(keyed('mine', path, { text: 'One' }, world.admin));
    expect(notes.map(({ staffId }) => staffId)).toEqual(['opsLead', 'superAdmin']);
  });

  test('the platform may repeat a creation or a transition, but not reuse an id', async () => {
    const body = orderBody({ note: 'Gate code 12' });
    const create = (fields) => world.platform.post('/platform/orders', { ...body, ...fields });
    expect(statusesOf(await several(3, () => create()))).toEqual([200, 200, 200]);
    expect((await create({ total: '1.00' })).body.code).toBe('id_taken');
    expect((await create({ paymentState: 'unpaid' })).body.code).toBe('id_taken');
    await several(3, () => ok(report(body, 'accepted')));

    const order = await readOrder(world, body);
    expect(order).toMatchObject({ total: '120.00', status: 'accepted' });
    expect([order.events.length, order.notes.length]).toEqual([1, 1]);
  });
});
