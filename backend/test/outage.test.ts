import { once } from 'node:events';
import { STAND_IN_KEY, startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../src/database/postgres';
import { openTestDatabase } from './support/database';
import { orderBody } from './support/dispatch';
import { openLinkTo } from './support/link';
import { clientFor, ok } from './support/world';

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test.for(['refuse', 'swallow'])(
    'a network that will %s gives 503 until mended',
    async (fault) => {
      const direct = await openTestDatabase();
      const link = await openLinkTo(direct.url);
      const database = openPostgres(link.url);
      const { url, context, close } = await startStandIn({ database });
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

  test('nodes that start at once migrate one after the other', async () => {
    const database = await openTestDatabase();
    onTestFinished(() => database.close());
    await Promise.all([database.migrate(), database.migrate(), database.migrate()]);
    const { rows } = await database.db.execute('select hash from drizzle.__drizzle_migrations');
    expect(rows.length).toBeGreaterThan(0);
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
  });
});
