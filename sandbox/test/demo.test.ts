import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, totalsOf, unexplainedIn, verticals } from '@delivery-ops/domain';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { contradictions } from '../../backend/test/support/contradictions';
import { cli, root, startCli } from '../../cli/test/support/serve';
import { startDemo } from '../src/demo/start';
import { actors } from '../src/demo/parts';
import { MovableClock } from '../src/stand-in/movable-clock';
import { signInAt } from './sign-in';

// A loopback address stands in for the computer's address on a phone's network.
const lanAddress = '127.0.0.2';
const clock = new MovableClock('2030-03-15T12:00:00.000Z');
let options;
let demo;

/** Leaves a lock and half a database behind. */
async function killFirstStart(folder) {
  const env = { ...process.env, PORT: '0' };
  const child = spawn(process.execPath, [...cli, 'demo', '--data', folder], { cwd: root, env });
  const isHalfMade = () => existsSync(join(folder, 'database-draft/base'));
  await vi.waitUntil(isHalfMade, 90_000).finally(() => child.kill('SIGKILL'));
  await once(child, 'exit');
}

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-ops-demo-'));
  await killFirstStart(folder);
  options = { folder, port: 0, lanAddress, clock, say: () => undefined };
  demo = await startDemo(options);
  demo.simulator.stop();
  await demo.context.background.settled();
});

afterAll(async () => {
  await demo.close();
  await rm(options.folder, { recursive: true });
});

const count = async (from) =>
  Number((await demo.context.database.pglite.query(`select count(*) from ${from}`)).rows[0].count);

async function expectConsistentCity() {
  for (const [rule, from] of Object.entries(contradictions))
    expect(await count(from), rule).toBe(0);
  expect(await count(`orders where updated_at > '${clock.now()}'`)).toBe(0);
}

test('after a killed first start, the city has 90 days of consistent history', async () => {
  await expectConsistentCity();
  expect(await count('(select distinct vertical from orders) v')).toBe(verticals.length);
  expect(await count('(select distinct created_at::date from orders) d')).toBeGreaterThan(89);
});

test('seeded decisions on withdrawals and stores are in the audit log', async () => {
  const unaudited = 'not exists (select from audit_entries where entity_id = decided.id)';
  expect(await count(`withdrawals decided where status <> 'pending' and ${unaudited}`)).toBe(0);
  expect(await count(`stores decided where review_note is not null and ${unaudited}`)).toBe(0);
});

test('analytics cover the whole history from the start', async () => {
  const analyst = await signInAt(demo.origin, 'analyst@example.test', 'deliveryops://signed-in');
  const { items } = await analyst('getMetrics', { query: { days: '90' } });
  // Today's count may lag behind the simulator.
  const today = items.at(-1).date;
  const inRange = `orders where created_at >= '${items[0].date} Africa/Lagos'
    and created_at < '${today} Africa/Lagos'`;
  expect(totalsOf(items.filter(({ date }) => date < today)).orderCount).toBe(await count(inRange));
  expect(new Set(items.filter((row) => row.completed > 0).map((row) => row.date)).size).toBe(90);
});

test('a phone signs in through Expo Go or its own build, and finds work waiting', async () => {
  expect(demo.origin).toContain(`//${lanAddress}:`);
  await signInAt(demo.origin, 'ops@example.test', 'deliveryops://signed-in');
  const expoGo = `exp://${lanAddress}:8081/--/signed-in`;
  const ops = await signInAt(demo.origin, 'ops@example.test', expoGo);

  expect((await ops('getDashboard', {})).stuckOrders).toBe(3);
  const { items } = await ops('listRiders', { query: {} });
  const isStale = ({ locatedAt }) => Date.parse(clock.now()) - Date.parse(locatedAt) > 120_000;
  expect(items.filter((rider) => rider.activeOrderCount === 3)).toHaveLength(1);
  expect(items.filter((rider) => rider.online && isStale(rider))).toHaveLength(1);
  expect(items.filter((rider) => !rider.online && rider.activeOrderCount > 0)).toHaveLength(1);
});

test('there are bills in every state, and the provider knows each attempt', async () => {
  const finance = await signInAt(demo.origin, 'finance@example.test');
  expect(await count('(select distinct status from bill_payments) s')).toBe(4);
  expect(await count("bill_payments where status = 'failed' and attempts = 3")).toBe(1);
  expect(await finance('reconcilePayments', { body: {} })).toMatchObject({ mismatches: 0 });
  expect((await finance('getFloat', {})).amount).toMatch(/^\d+\.\d\d$/);
  const { items } = await finance('listBillPayments', { query: { attention: true } });
  expect(items.filter((bill) => bill.status === 'pending')).toHaveLength(1);
  expect(items.filter((bill) => bill.hasOpenCase)).toHaveLength(1);
});

async function letHalfAnHourPass() {
  for (let elapsed = 0; elapsed < 30 * 60_000; elapsed += 5000) {
    clock.advance(5000);
    for (const actor of actors) if (elapsed % actor.everyMs === 0) await demo.simulator.play(actor);
  }
}

test('the sample statement has one difference of each kind, and the months add up', async () => {
  const finance = await signInAt(demo.origin, 'finance@example.test');
  const body = await (await fetch(demo.sampleStatementUrl)).blob();
  const headers = { authorization: `Bearer ${finance.accessToken}` };
  const reply = await fetch(`${demo.origin}/api/v1/statement-files`, {
    method: 'POST',
    headers,
    body,
  });
  expect(await reply.json()).toMatchObject({
    unread: 0,
    differences: ['state', 'amount', 'notInFile', 'notOurs'].map((kind) => ({ kind })),
  });

  const { days } = await finance('getPeriodReport', { query: { from: '2029-12-01' } });
  expect(new Set(days.map(unexplainedIn))).toEqual(new Set(['0.00']));
});

test('left alone for half an hour, orders complete and neither pile up nor run out', async () => {
  const completedBefore = await count("orders where status = 'completed'");
  await letHalfAnHourPass();
  const waiting = await count(
    `orders where status in ('pending', 'accepted') and waiting_since <= '${clock.now()}'`,
  );
  expect(waiting).toBeGreaterThan(4);
  expect(waiting).toBeLessThan(16);
  expect(await count("orders where status = 'completed'")).toBeGreaterThan(completedBefore + 8);
  expect(await count("stores where review_status = 'pendingReview'")).toBe(4);
  await expectConsistentCity();
});

test('each kind of mishap happens before long', async () => {
  let unmet = [
    `orders where status = 'pickedUp' and due_at < '${clock.now()}'`,
    `orders where scheduled_for > '${clock.now()}'`,
    'orders where undelivered_reason is not null',
    "order_events where note like 'Declined by %'",
    "order_notes where kind = 'amendment'",
    "order_notes where kind = 'refusedReport'",
    "order_notes where kind = 'followUp' and text like '%broken down%'",
    "audit_entries where action = 'store.suspend' and entity_id like 'store-%'",
  ];
  for (let round = 0; round < 6 && unmet.length > 0; round++) {
    if (round > 0) await letHalfAnHourPass();
    const counts = await Promise.all(unmet.map(count));
    unmet = unmet.filter((_, index) => counts[index] === 0);
  }
  expect(unmet).toEqual([]);
});

test('a city reopened days later has lived on', async () => {
  const orders = await count('orders');
  await demo.close();
  clock.advance(3 * DAY);
  demo = await startDemo(options);
  demo.simulator.stop();
  await demo.context.background.settled();
  expect(await count('orders')).toBeGreaterThan(orders + 120);
  await expectConsistentCity();

  const analyst = await signInAt(demo.origin, 'analyst@example.test');
  const { items } = await analyst('getMetrics', { query: { days: '7' } });
  expect(new Set(items.filter((row) => row.completed > 0).map((row) => row.date)).size).toBe(7);
  expect(Math.max(...items.map((row) => row.avgDeliveryMin))).toBeLessThan(120);
});

test('a second demo is refused, and a kill in mid-write loses nothing acknowledged', async () => {
  const orders = await count('orders');
  await demo.close();
  const other = await startCli(
    ['demo', '--data', options.folder],
    { PORT: '0' },
    /ready at (\S+)\n/,
  );
  await expect(startDemo(options)).rejects.toThrow('Another demo is using');

  const ops = await signInAt(other.origin, 'ops@example.test');
  const params = { id: (await ops('listOrders', { query: {} })).items[0].id };
  let acknowledged = 0;
  const writeNote = async () => {
    await ops('addOrderNote', { params, body: { text: 'Before the kill' } });
    if (++acknowledged === 5) await other.stop('SIGKILL');
  };
  await Promise.allSettled(Array.from({ length: 40 }, writeNote));
  expect(acknowledged).toBeGreaterThanOrEqual(5);

  demo = await startDemo(options);
  expect(await count("order_notes where text = 'Before the kill'")).toBeGreaterThanOrEqual(
    acknowledged,
  );
  expect(await count('orders')).toBeGreaterThanOrEqual(orders);
});
