import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { actors } from '@delivery-ops/sandbox/demo/parts';
import { startDemo } from '@delivery-ops/sandbox/demo/start';
import { MovableClock } from '@delivery-ops/sandbox/stand-in/movable-clock';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signInAt } from '../../../sandbox/test/sign-in';
import { openPglite } from '../../src/database/pglite';
import { contradictions } from '../support/contradictions';
import { openTestDatabase } from '../support/database';
import { paymentSteps } from '../support/payments';
import { ok, useWorld } from '../support/world';
import { answers, restore } from './fixtures';

/** Records of which 0.1.0 kept the provider's last word only in a case. */
const KEPT_IN_A_CASE =
  /other-amount|failed-after-delivery|payout-delivered-late|payout-drawn-again|rider-(late|closed)/;

// The tests share one database and run in order: first they only read, then they carry on its work.
describe('a database that 0.1.0 wrote', () => {
  const world = useWorld({ startAt: answers.stoppedAt }, async () =>
    restore(await openTestDatabase(), 'business.sql'),
  );
  const { read, act, providerSays } = paymentSteps(world);
  const get = (path) => ok(world.admin.get(path));
  const idsAt = async (path) => (await get(path)).items.map(({ id }) => id);
  const providerRefs = async () =>
    (await ok(world.switches.get('/provider/operations'))).items.map(({ ref }) => ref);

  async function changesAfter(cursor) {
    const query = new URLSearchParams({ limit: 200, ...(cursor && { cursor }) });
    const { items, nextCursor } = await ok(world.platform.get(`/platform/changes?${query}`));
    return items.length === 0 ? [] : [...items, ...(await changesAfter(nextCursor))];
  }

  test('every record reads as it did', async () => {
    // This number was stored with the (0) after its country code.
    const mended = { '/stores/store-rejected': { phone: '+2348030000003' } };
    for (const [path, record] of Object.entries(answers.records)) {
      if (!KEPT_IN_A_CASE.test(path))
        expect.soft(await get(path), path).toMatchObject({ ...record, ...mended[path] });
    }
  });

  test.each(Object.entries(answers.lists))('%s keeps its rows', async (path, rows) => {
    const { items } = await get(path);
    for (const row of rows.filter(({ entityId }) => !KEPT_IN_A_CASE.test(entityId))) {
      expect.soft(items).toContainEqual(expect.objectContaining(row));
    }
  });

  test('every case stays with its record, open or closed', async () => {
    const withCases = Object.entries(answers.records).filter(([, { cases }]) => cases?.length);
    expect(withCases).toHaveLength(11);
    for (const [path, { cases }] of withCases) {
      expect.soft((await get(path)).cases, path).toMatchObject(cases);
    }
  });

  test('what the provider said counts, also where only a case kept it', async () => {
    await world.advance(0);
    for (const state of ['open', 'closed']) {
      const short = await read(`bill-other-amount-${state}`);
      expect(short.status).toBe('success');
      expect((await act('refund', short)).status).toBe(409);
      expect((await read(`bill-failed-after-delivery-${state}`)).status).toBe('success');
      expect((await get(`/withdrawals/payout-delivered-late-${state}`)).status).toBe('paid');
    }
    expect((await read('bill-failed-for-other-amount')).status).toBe('failed');
    expect((await get('/withdrawals/payout-other-amount')).status).toBe('paid');
    expect((await get('/withdrawals/payout-delivered-late-open')).availableBalance).toBe('0.00');
    // This rider earned 300.00, and withdrew it again after the first payout had "failed".
    expect((await get('/withdrawals/payout-drawn-again')).availableBalance).toBe('-300.00');

    const [{ id }] = (await read('bill-failed-after-delivery-open')).cases;
    await ok(
      world.finance.post(`/payment-cases/${id}/close`, { outcome: 'corrected', note: 'Yes' }),
    );
    await ok(act('refund', { id: 'bill-failed-after-delivery-open' }));
  });

  test.each([
    ['/orders?q=LG-1001', ['order-completed']],
    ['/orders?q=ogunlesi adebayo', ['order-completed']],
    ['/orders?q=%2B234 807 000 0001', ['order-completed']],
    ["/riders?q=o'neil", ['rider-suspended']],
    ['/stores?q=eko cafe', ['store-suspended']],
    [
      `/bill-payments?q=${answers.records['/bill-payments/bill-exhausted'].attemptLog[0].ref}`,
      ['bill-exhausted'],
    ],
    ['/stores?q=kitchen', ['store-active']],
    ['/bill-payments?q=Ògúnlẹ́sì', ['bill-delivered']],
    ['/bill-payments?q=8030000008', ['bill-failed']],
  ])('%s finds its record', async (path, ids) => {
    expect(await idsAt(path)).toEqual(ids);
  });

  test('sign-ins go on, and those that had ended stay ended', async () => {
    const { live, spentRefreshToken, disabled, unusedCode } = answers.signIns;
    const me = ({ accessToken }) => world.withToken(accessToken).get('/me');
    const refresh = (refreshToken) => world.anonymous.post('/auth/refresh', { refreshToken });

    expect((await ok(me(live))).email).toBe('ops@example.test');
    const renewed = await ok(refresh(live.refreshToken));
    expect((await me(renewed)).status).toBe(200);
    expect((await refresh(spentRefreshToken)).status).toBe(401);
    expect((await me(disabled)).status).toBeOneOf([401, 403]);
    const begunBefore = await ok(world.anonymous.post('/auth/token', unusedCode));
    expect((await ok(me(begunBefore))).email).toBe('analyst@example.test');
  });

  test('the feed is whole, and its cursors resume where they were', async () => {
    const { length, cursor, idsAfterCursor, lastCursor } = answers.feed;
    const idsAfter = async (from) => (await changesAfter(from)).map(({ id }) => id);
    expect((await idsAfter()).indexOf(idsAfterCursor.at(-1))).toBe(length - 1);
    expect((await idsAfter(cursor)).slice(0, idsAfterCursor.length)).toEqual(idsAfterCursor);

    await ok(world.ops.post('/orders/order-pending/transition', { to: 'accepted' }));
    await expect
      .poll(() => changesAfter(lastCursor))
      .toContainEqual(
        expect.objectContaining({ type: 'order.changed', entityId: 'order-pending' }),
      );
    expect(await idsAfter(lastCursor)).not.toContain(idsAfterCursor.at(-1));
  });

  test('what the platform sends again is recognised, and adds nothing', async () => {
    const holdings = async () => ({
      orders: await idsAt('/orders'),
      bills: await idsAt('/bill-payments'),
      withdrawals: await idsAt('/withdrawals'),
      balance: (await get('/stores/store-active')).balance,
      attempts: (await read('bill-delivered')).attemptLog,
    });
    const before = await holdings();
    for (const { path, body } of answers.intake) {
      await ok(world.platform.post(path, body));
      const altered = { ...body, amount: '1.00', total: '1.00' };
      expect((await world.platform.post(path, altered)).status, path).toBe(409);
    }
    expect(await holdings()).toEqual(before);
  });

  test('a creation is recognised although 0.1.0 kept its nulls and pasted marks', async () => {
    const [order, bill] = answers.intake;
    const customerName = '\u202aAda\u00a0Obi\u202c';
    const execute = (statement) => world.database.db.execute(statement);
    await execute(
      `update bill_payments set customer_name = '${customerName}' where id = '${bill.body.id}'`,
    );
    await execute(`update orders set customer_name = '${customerName}', customer_phone = '+4402079460000',
      intake_digest = 'of the body as it was sent' where id = '${order.body.id}'`);

    await ok(world.platform.post(bill.path, { ...bill.body, customerName }));
    const asSent = {
      ...order.body,
      customerName,
      customerPhone: '+44 (0)20 7946 0000',
      scheduledFor: null,
    };
    await ok(world.platform.post(order.path, asSent));
    expect((await world.platform.post(order.path, { ...asSent, note: null })).status).toBe(409);
  });

  test("a store sent again as it first was keeps staff's commission", async () => {
    const first = { ...answers.records['/stores/store-active'], commissionPct: 12.5 };
    const store = await ok(world.platform.put('/platform/stores/store-active', first));
    expect(store.commissionPct).toBe(10);
  });

  test.each(answers.keyedActions)('a repeat of $path gets its first reply', async (action) => {
    const { who, path, body, key, reply } = action;
    const audited = await idsAt('/audit?limit=200');
    expect(await ok(world[who].post(path, body, { 'idempotency-key': key }))).toMatchObject(reply);
    expect(await idsAt('/audit?limit=200')).toEqual(audited);
  });

  test('open attempts settle under the refs that they had', async () => {
    const attemptOf = (path) => answers.records[path].attemptLog[0];
    const known = new Set([
      ...(await providerRefs()),
      attemptOf('/bill-payments/bill-request-lost').ref,
    ]);
    await providerSays(attemptOf('/bill-payments/bill-held'), 'delivered');
    await providerSays(attemptOf('/withdrawals/payout-processing'), 'delivered');
    await world.advance(600);

    for (const id of ['bill-held', 'bill-reply-lost', 'bill-request-lost']) {
      const { ref } = attemptOf(`/bill-payments/${id}`);
      expect(await read(id)).toMatchObject({ status: 'success', attemptLog: [{ ref }] });
    }
    expect((await get('/withdrawals/payout-processing')).status).toBe('paid');
    expect(new Set(await providerRefs())).toEqual(known);
  });

  test('unfinished work can be finished', async () => {
    await ok(act('retry', { id: 'bill-failed' }));
    expect(await read('bill-failed')).toMatchObject({ status: 'success', attempts: 2 });
    expect((await act('retry', { id: 'bill-exhausted' })).status).toBe(409);
    expect((await ok(act('refund', { id: 'bill-exhausted' }))).status).toBe('refunded');
    expect((await act('refund', { id: 'bill-refunded' })).status).toBe(409);
    expect((await ok(act('token', { id: 'bill-delivered' }))).token).toMatch(/^[\d ]{24}$/);

    const approved = await ok(world.finance.post('/withdrawals/payout-pending/approve'));
    expect(approved.availableBalance).toBe('350.00');
    await ok(world.ops.post('/orders/order-picked-up/transition', { to: 'completed' }));
    expect((await get('/riders/rider-busy')).activeOrderCount).toBe(1);
  });
});

test('a demo folder of 0.1.0 opens, and its city lives on', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-ops-upgrade-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const old = await restore(
    await openPglite({ dataDir: join(folder, 'database') }),
    'demo-city.sql',
  );
  // A PGlite with another format on disk could open this folder, but none that 0.1.0 made.
  const format = 'select pg_control_version, catalog_version_no from pg_control_system()';
  expect((await old.pglite.query(format)).rows).toEqual([
    { pg_control_version: 1905, catalog_version_no: 202610061 },
  ]);
  await old.close();

  const clock = new MovableClock('2030-03-16T12:00:00.000Z');
  const demo = await startDemo({ folder, port: 0, clock, say: () => undefined });
  onTestFinished(() => demo.close());
  demo.simulator.stop();
  await demo.context.background.settled();
  for (const actor of actors) await demo.simulator.play(actor);

  const admin = await signInAt(demo.origin, 'admin@example.test');
  expect((await admin('getDashboard', {})).onlineRiders).toBeGreaterThan(5);
  expect((await admin('listPaymentCases', { query: {} })).items).toHaveLength(1);
  for (const [rule, from] of Object.entries(contradictions)) {
    expect((await demo.context.database.db.execute(`select from ${from}`)).rows, rule).toEqual([]);
  }
});
