import { on, once } from 'node:events';
import { liveMessage } from '@delivery-ops/domain';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { staff } from '../src/database/tables/staff';
import { LiveBus } from '../src/kernel/live-bus';
import { transact } from '../src/kernel/write';
import { assignedOrder, createOrder, onlineRider, reportPositions } from './support/dispatch';
import { openLiveSocket } from './support/live';
import { ok, useWorld } from './support/world';

const world = useWorld();

// A first sign-in changes the person's record, and word of that would close a test's connection.
beforeAll(async () => {
  world.context.live.notifyStaff({ area: 'stores', topic: 'stores' });
  for await (const [notices] of on(world.context.live, 'notices')) {
    if (notices.some(({ topic }) => topic === 'stores')) break;
  }
});

async function listenAs({ token }, watch) {
  const socket = openLiveSocket(world.url, token);
  const messages = [];
  socket.on('message', (text) => messages.push(liveMessage.parse(JSON.parse(text))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  if (Array.isArray(watch)) {
    socket.send(JSON.stringify({ watch }));
    socket.ping();
    await once(socket, 'pong');
  }
  const updatesOf = (read) => messages.flatMap(({ updates }) => updates?.[read] ?? []);
  const changes = () => messages.flatMap((message) => message.changes ?? []);
  return {
    socket,
    messages,
    closed,
    updatesOf,
    rowsOf: (list) => updatesOf(list).flatMap(({ reply }) => reply?.items ?? []),
    topics: () => changes().map(({ topic }) => topic),
    heardOf: (topic, id) =>
      changes().some((change) => change.topic === topic && (change.ids?.includes(id) ?? true)),
  };
}

test('a phone that watches nothing is told of a new order by its id alone', async () => {
  const phone = await listenAs(world.ops);
  const order = await createOrder(world);

  await expect.poll(() => phone.heardOf('orders', order.id)).toBe(true);
  expect(phone.topics()).toContain('dashboard');
  expect(JSON.stringify(phone.messages)).not.toContain(order.customerName);
  expect(phone.socket.protocol).not.toContain(world.ops.token);
});

test('each role hears only of what it may read', async () => {
  const [ops, analyst, finance] = await Promise.all(
    [world.ops, world.analyst, world.finance].map(listenAs),
  );
  const rider = await onlineRider(world);
  const order = await assignedOrder(world, rider.id);
  await expect.poll(() => ops.heardOf('riders', rider.id)).toBe(true);
  await expect.poll(() => analyst.heardOf('orders', order.id)).toBe(true);
  await expect.poll(finance.topics).toContain('dashboard');

  await expect.poll(ops.topics, { timeout: 5000 }).toContain('positions');
  expect(new Set(analyst.topics())).toEqual(new Set(['orders', 'dashboard']));
  expect(new Set(finance.topics())).toEqual(new Set(['dashboard']));
});

test('whatever a role watches, it is sent just what its routes would answer', async () => {
  const rider = await onlineRider(world, { phone: '+2348077770002' });
  const order = await assignedOrder(world, rider.id, { customerPhone: '+2348077770001' });
  const paths = {
    listOrders: '/orders?limit=1',
    listRiders: '/riders?limit=1',
    [`getOrder/${order.id}`]: `/orders/${order.id}`,
    [`getRider/${rider.id}`]: `/riders/${rider.id}`,
    getDashboard: '/dashboard',
  };
  const unwatchable = ['listStaff', 'listChanges', 'getOrder'];
  const people = [world.admin, world.ops, world.partners, world.finance, world.analyst];
  const phones = await Promise.all(
    people.map((person) => listenAs(person, [...Object.keys(paths), ...unwatchable])),
  );
  await ok(world.ops.post(`/orders/${order.id}/transition`, { to: 'cancelled', reason: 'Asked' }));

  for (const [index, phone] of phones.entries()) {
    for (const [read, path] of Object.entries(paths)) {
      const { status, body } = await people[index].get(path);
      const answered = status === 200 ? (body.items?.[0] ?? body) : undefined;
      const sent = () =>
        phone.rowsOf(read).at(-1) ?? phone.updatesOf(read).findLast(({ reply }) => reply)?.reply;
      await expect.poll(sent, { timeout: 5000 }).toEqual(answered);
    }
    expect(unwatchable.flatMap(phone.updatesOf)).toEqual([]);
  }
  const heardPhoneNumbers = phones.map(({ messages }) =>
    JSON.stringify(messages).includes('807777'),
  );
  expect(heardPhoneNumbers).toEqual([true, true, false, false, false]);
});

test("a note reaches the order's screen, though its version stays", async () => {
  const order = await createOrder(world);
  const phone = await listenAs(world.ops, [`getOrder/${order.id}`]);
  await ok(world.admin.post(`/orders/${order.id}/notes`, { text: 'Gate code 41' }));

  await expect
    .poll(() => phone.updatesOf(`getOrder/${order.id}`).at(-1)?.reply)
    .toMatchObject({ version: order.version, notes: [{ text: 'Gate code 41' }] });
});

test('positions go only to phones that show riders, and only those that moved', async () => {
  const [moving] = [await onlineRider(world), await onlineRider(world)];
  const [map, list] = [
    await listenAs(world.ops, ['listRiders']),
    await listenAs(world.ops, ['listOrders']),
  ];
  const lastMoves = () => map.updatesOf('listRiders').findLast(({ moves }) => moves)?.moves ?? [];
  for (const lat of [6.471234, 6.481234]) {
    await reportPositions(world, { riderId: moving.id, online: true, lat, lng: 3.41 });
    await expect.poll(() => lastMoves().flat(), { timeout: 5000 }).toContain(lat);
  }

  expect(lastMoves()).toHaveLength(1);
  expect(JSON.stringify(list.messages)).not.toContain('6.481234');
});

test("a sign-in's ninth connection closes its oldest, and no other sign-in's", async () => {
  const other = await listenAs(world.ops);
  const person = await world.signIn('ops@example.test');
  const tabs = [];
  while (tabs.length < 9) tabs.push(await listenAs(person));
  await tabs[0].closed;

  const { id } = await createOrder(world);
  for (const phone of [other, ...tabs.slice(1)]) {
    await expect.poll(() => phone.heardOf('orders', id)).toBe(true);
  }
});

test('a token that is not staff opens no connection', async () => {
  await expect(listenAs(world.platform)).rejects.toThrow('401');
  await expect(listenAs(await world.signIn('stranger@example.test'))).rejects.toThrow('403');
});

test.each([
  ['talks', (socket) => socket.send('{}')],
  ['sends too large a frame', (socket) => socket.send(Buffer.alloc(100_000))],
  ['sends text that is not UTF-8', (socket) => socket.send(Buffer.of(0xff), { binary: false })],
  ['floods pings', (socket) => Array.from({ length: 500 }, () => socket.ping())],
  ['floods pongs', (socket) => Array.from({ length: 500 }, () => socket.pong())],
])('a connection that %s is dropped, and no other', async (_, misbehave) => {
  const [unruly, other] = [await listenAs(world.ops), await listenAs(world.ops)];
  other.socket.ping();
  misbehave(unruly.socket);
  await unruly.closed;

  const { id } = await createOrder(world);
  await expect.poll(() => other.heardOf('orders', id)).toBe(true);
});

test('a connection that stops reading is dropped, and another misses nothing', async () => {
  const { clients } = world.app.websocketServer;
  await expect.poll(() => clients.size).toBe(0);
  const [stalled, reading] = [await listenAs(world.partners), await listenAs(world.partners)];
  stalled.socket.pause();

  const ids = ['x'.repeat(1_000_000)];
  let sent = 0;
  for (; clients.size === 2 && sent < 1000; sent++) {
    world.context.live.emit('notices', [{ area: 'stores', topic: 'stores', ids }]);
    while (reading.topics().filter((topic) => topic === 'stores').length <= sent) {
      await once(reading.socket, 'message');
    }
  }
  expect(clients.size).toBe(1);
  await expect
    .poll(() => reading.topics().filter((topic) => topic === 'stores'))
    .toHaveLength(sent);
});

test.each([
  ['/live', 'bearer.', 401],
  ['/live', `bearer.${'x'.repeat(5000)}`, 401],
  ['/nowhere', 'delivery-ops', 404],
])('a handshake for %s with a broken token is refused (%#)', async (path, protocol, status) => {
  const socket = new WebSocket(`${world.url.replace('http', 'ws')}/api/v1${path}`, protocol);
  await expect(once(socket, 'open')).rejects.toThrow(String(status));
});

test('a write that rolls back announces nothing', async () => {
  const phone = await listenAs(world.partners);
  const notifyStaff = (id, then = () => {}) =>
    transact(world.context, async (write) => then(write.notifyStaff('stores', { id })));
  await expect(notifyStaff('undone', () => Promise.reject(new Error('No')))).rejects.toThrow('No');
  await notifyStaff('done');

  await expect.poll(() => phone.heardOf('stores', 'done')).toBe(true);
  expect(phone.heardOf('stores', 'undone')).toBe(false);
});

test('a burst of 500 changes on another node arrives as one message', async () => {
  const phone = await listenAs(world.finance);
  const otherNode = new LiveBus(world.database, world.context.background);
  for (let count = 0; count < 500; count++) {
    otherNode.notifyStaff({ area: 'withdrawals', topic: 'withdrawals', id: `withdrawal-${count}` });
  }
  await expect.poll(() => phone.heardOf('withdrawals', 'withdrawal-499')).toBe(true);
  expect(phone.topics().filter((topic) => topic === 'withdrawals')).toHaveLength(1);
});

test('phones are told to catch up when changes may have been missed', async () => {
  const phone = await listenAs(world.ops);
  world.context.live.emit('gap');
  await expect.poll(() => phone.messages).toContainEqual({ type: 'resync' });
});

test('a node that starts, and one that falls silent, count as gaps on the others', async () => {
  const [staying, leaving] = [1, 2].map(
    () => new LiveBus(world.database, world.context.background),
  );
  const startOf = (node) => Promise.all([node.start(), once(staying, 'gap')]);
  const [stopStaying] = await startOf(staying);
  const [stopLeaving] = await startOf(leaving);
  await stopLeaving();
  staying.notifyStaff({ area: 'stores', topic: 'stores' });
  await once(staying, 'notices');

  const gap = vi.fn();
  staying.on('gap', gap);
  staying.beat();
  staying.beat();
  expect(gap).not.toHaveBeenCalled();
  staying.beat();
  expect(gap).toHaveBeenCalled();
  await stopStaying();
});

test("a change to a person's record closes their connection, and no other", async () => {
  const [changed, other] = [await listenAs(world.ops), await listenAs(world.admin)];
  world.context.live.notifyStaff({ area: 'staff', topic: 'staff', id: 'opsLead' });

  expect(await changed.closed).toBe(4001);
  await expect.poll(other.topics).toContain('staff');
  expect(other.socket.readyState).toBe(WebSocket.OPEN);
});

test('the beat closes connections whose sign-in or role has gone', async () => {
  const leaving = await world.signIn('ops@example.test');
  const [signedOut, demoted, staying] = await Promise.all(
    [leaving, world.finance, world.ops].map(listenAs),
  );
  await ok(leaving.post('/auth/sign-out'));
  await world.database.db.update(staff).set({ role: 'analyst' }).where(eq(staff.id, 'financeLead'));
  world.context.live.emit('beat');

  expect([await signedOut.closed, await demoted.closed]).toEqual([4001, 4001]);
  await expect.poll(() => staying.messages).toContainEqual({ type: 'beat' });
});
