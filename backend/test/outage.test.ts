import { once } from 'node:events';
import { openBooks } from '@delivery-ops/sandbox/payments/books';
import { STAND_IN_KEY, startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../src/database/postgres';
import { openTestDatabase } from './support/database';
import { onlineRider, orderBody, readRider } from './support/dispatch';
import { openLinkTo } from './support/link';
import { paymentSteps } from './support/payments';
import { clientFor, ok, useWorld } from './support/world';

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  const settings = { logLevel: 'silent' };
  const world = useWorld({ settings });

  test.for(['refuse', 'swallow'])(
    'a network that will %s gives 503 until mended',
    async (fault) => {
      const direct = await openTestDatabase();
      const link = await openLinkTo(direct.url);
      const database = openPostgres(link.url);
      const { url, context, close } = await startStandIn({ database, settings });
      onTestFinished(async () => {
        await close();
        await database.close();
        link.refuse();
        await direct.close();
      });
      const root = clientFor(url);
      const tokens = await ok(root.post('/stand-in/sign-in', { email: 'ops@example.test' }));
      const ops = clientFor(`${url}/api/v1`, tokens.accessToken);
      const platform = clientFor(`${url}/api/v1`, STAND_IN_KEY);
      const order = orderBody();
      const calls = [
        () => root.get('/ready'),
        () => ops.get('/me'),
        () => platform.post('/platform/orders', order),
        () => root.post('/api/v1/auth/refresh', { refreshToken: tokens.refreshToken }),
      ];

      link[fault]();
      // More than the pool holds, so that some wait for a connection.
      const crowd = Array.from({ length: 10 }, () => calls).flat();
      for (const { status, body } of await Promise.all(crowd.map((call) => call()))) {
        expect([status, body.code]).toEqual([503, 'unavailable']);
      }
      expect((await root.get('/health')).status).toBe(200);

      const phonesTold = once(context.live, 'gap');
      await link.mend();
      await phonesTold;
      for (const call of calls) await ok(call());
    },
  );

  test.for([
    ['disk_full', "The database's disk is full"],
    ['query_canceled', 'The database took too long'],
    ['read_only_sql_transaction', 'The database is read-only'],
  ])('%s is named, and the write can be repeated', async ([condition, message]) => {
    const { platform, database } = world;
    const order = orderBody();
    await database.db.execute(`
      create function fail() returns trigger language plpgsql as 'begin raise ${condition}; end';
      create trigger fail before insert on changes execute function fail()`);
    const { status, body } = await platform.post('/platform/orders', order);
    await database.db.execute('drop function fail cascade');

    expect([status, body.message]).toEqual([503, expect.stringContaining(message)]);
    expect((await platform.get(`/platform/orders/${order.id}`)).status).toBe(404);
    await ok(platform.post('/platform/orders', order));
  });

  test('a crowd behind one held record is refused, and holds up no other request', async () => {
    const { platform, database } = world;
    const holder = new pg.Client(database.url);
    onTestFinished(() => holder.end());
    const { id } = await ok(platform.post('/platform/orders', orderBody()));
    const accept = () => platform.post(`/platform/orders/${id}/transition`, { to: 'accepted' });
    const waiters = async () =>
      (
        await holder.query(
          'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
        )
      ).rowCount;
    await holder.connect();
    await holder.query('begin; select from orders for update');

    const refusals = [];
    const crowd = Array.from({ length: 40 }, () => accept().then((reply) => refusals.push(reply)));
    await expect.poll(waiters).toBeGreaterThan(0);
    await ok(platform.post('/platform/orders', orderBody()));
    expect(refusals).toEqual([]);
    await Promise.all(crowd);
    for (const { status, body } of refusals) {
      expect([status, body.message]).toEqual([503, expect.stringContaining('holding this record')]);
    }

    const patient = accept();
    await holder.query('select pg_sleep(0.5); rollback');
    expect(await ok(patient)).toMatchObject({ status: 'accepted' });
  });

  test('a held record is one refusal of a bulk call, and the others go ahead', async () => {
    const { platform, ops, database } = world;
    const orders = [orderBody(), orderBody(), orderBody()];
    for (const order of orders) await ok(platform.post('/platform/orders', order));
    const holder = new pg.Client(database.url);
    onTestFinished(() => holder.end());
    await holder.connect();
    await holder.query(`begin; select from orders where id = '${orders[1].id}' for update`);

    const items = orders.map(({ id }) => ({ id }));
    expect((await ok(ops.post('/orders/bulk', { action: 'accept', items }))).results).toEqual([
      { id: orders[0].id, ok: true },
      { id: orders[1].id, ok: false, message: 'Other work is holding this record' },
      { id: orders[2].id, ok: true },
    ]);
  });

  test("a held rider keeps back no other rider's position, and gets theirs once free", async () => {
    const riders = [await onlineRider(world), await onlineRider(world), await onlineRider(world)];
    const latitudes = () =>
      Promise.all(riders.map(async (one) => (await readRider(world, one)).lat));
    const [, before] = await latitudes();
    const holder = new pg.Client(world.database.url);
    onTestFinished(() => holder.end());
    await holder.connect();
    await holder.query(`begin; select from riders where id = '${riders[1].id}' for update`);
    const positions = riders.map(({ id }) => ({ riderId: id, online: true, lat: 6.6, lng: 3.4 }));
    const report = () => world.platform.post('/platform/rider-positions', { positions });

    expect((await report()).status).toBe(503);
    expect(await latitudes()).toEqual([6.6, before, 6.6]);

    const patient = report();
    await holder.query('select pg_sleep(0.5); rollback');
    expect(await ok(patient)).toMatchObject({ unknownRiderIds: [] });
    expect(await latitudes()).toEqual([6.6, 6.6, 6.6]);
  });

  test('a held bill keeps no other from its alert, and gets its own once it is free', async () => {
    const { billAfter, alertsOf } = paymentSteps(world);
    const { db } = world.database;
    const bills = [await billAfter(['hold']), await billAfter(['hold']), await billAfter(['hold'])];
    const alerted = ['billPaymentPending'];
    // What a held lock ends in, without its three seconds.
    await db.execute(`
      create function held() returns trigger language plpgsql as 'begin raise lock_not_available; end';
      create trigger held before update on bill_payments
        for each row when (old.id = '${bills[1].id}') execute function held()`);

    await world.advance(16 * 60);
    expect(await Promise.all(bills.map(alertsOf))).toEqual([alerted, [], alerted]);

    await db.execute('drop function held cascade');
    await world.advance(0);
    expect(await alertsOf(bills[1])).toEqual(alerted);
  });

  test('stand-in providers that open their books at once on an empty database share them', async () => {
    const first = await openTestDatabase();
    const second = openPostgres(first.url);
    onTestFinished(() => second.close().then(() => first.close()));
    // Connected beforehand, so that neither has a head start.
    await Promise.all([first, second].map(({ db }) => db.execute('select')));

    const [one, other] = await Promise.all([first, second].map(openBooks));

    const entry = { ref: 'shared', state: 'delivered', amount: '1.00' };
    await one.add([{ ...entry, createdAt: '2030-03-15T09:00:00.000Z' }]);
    expect(await other.list()).toMatchObject([entry]);
  });

  test('nodes that start at once migrate one after the other', async () => {
    const database = await openTestDatabase();
    onTestFinished(() => database.close());
    await Promise.all([database.migrate(), database.migrate(), database.migrate()]);
    const { rows } = await database.db.execute(
      'select created_at from drizzle.__drizzle_migrations',
    );
    expect(rows.length).toBeGreaterThan(0);
    expect(new Set(rows.map(({ created_at }) => created_at)).size).toBe(rows.length);
  });
});
