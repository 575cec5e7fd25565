import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { openPostgres } from '@delivery-ops/backend/database/postgres';
import { describe, expect, test } from 'vitest';
import { signInAt } from '../../sandbox/test/sign-in';
import { runCli, settingsFor, startServe } from './support/serve';

async function execute(env, statement) {
  const database = openPostgres(env.DATABASE_URL);
  return (await database.db.execute(statement).finally(() => database.close())).rows;
}

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('admin creates the first super admin and restores one; keys work until revoked', async () => {
    const env = await settingsFor();
    const [{ origin, output }, admin, created] = await Promise.all([
      startServe(env),
      runCli(['admin', ' Ada@Example.test '], env),
      runCli(['key', 'create', 'Order service'], env),
    ]);
    expect(admin.stdout).toContain('ada@example.test is a super admin');
    const ada = await signInAt(origin, 'ada@example.test');
    expect(await ada('getMe', {})).toMatchObject({ role: 'superAdmin' });

    await execute(env, "update staff set active = false, role = 'analyst', auth_subject = 'lost'");
    await runCli(['admin', 'ada@example.test', '--rebind'], env);
    const restored = await signInAt(origin, 'ada@example.test');
    expect(await restored('getMe', {})).toMatchObject({ role: 'superAdmin', active: true });

    await runCli(['admin', 'ada@example.test', '--rebind'], env);
    await signInAt(origin, 'ada@example.test');
    await expect(restored('getMe', {})).rejects.toThrow();

    await execute(
      env,
      "update staff set role = 'analyst', auth_issuer = 'https://old.example.test'",
    );
    expect((await runCli(['rebind', '--all'], env)).stdout).toContain('ada@example.test');
    const moved = await signInAt(origin, 'ada@example.test');
    expect(await moved('getMe', {})).toMatchObject({ role: 'analyst' });

    const key = created.stdout.trim();
    const headers = { authorization: `Bearer ${key}`, 'x-forwarded-for': '127.0.0.9' };
    const readFeed = () => fetch(`${origin}/api/v1/platform/changes`, { headers });
    expect((await readFeed()).status).toBe(200);
    const { stdout: listing } = await runCli(['key', 'list'], env);
    expect(listing).toContain('Order service');
    await runCli(['key', 'revoke', listing.split(' ')[0]], env);
    expect((await readFeed()).status).toBe(401);

    for (const hidden of [key, ada.accessToken, 'code=', '127.0.0.9']) {
      expect(listing + output()).not.toContain(hidden);
    }
  });

  test('serve limits one runaway person alone, and finishes a request on SIGTERM', async () => {
    const env = await settingsFor();
    const [{ origin, stop }] = await Promise.all([
      startServe({ ...env, STAFF_RATE_LIMIT: '20' }),
      ...['ada', 'bola'].map((name) => runCli(['admin', `${name}@example.test`], env)),
    ]);
    expect((await fetch(`${origin}/ready`)).status).toBe(200);
    expect((await fetch(`${origin}/stand-in/clock`, { method: 'POST' })).status).toBe(404);

    const ada = await signInAt(origin, 'ada@example.test');
    await Promise.all(Array.from({ length: 20 }, () => ada('getMe', {})));
    await expect(ada('getMe', {})).rejects.toThrow('429');
    const bola = await signInAt(origin, 'bola@example.test');
    expect(await bola('getMe', {})).toMatchObject({ email: 'bola@example.test' });

    const slow = request(`${origin}/api/v1/auth/refresh`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slow, 'continue');
    const exitCode = stop();
    await expect.poll(() => fetch(`${origin}/health`).catch(() => 'refused')).toBe('refused');
    slow.end(JSON.stringify({ refreshToken: bola.refreshToken }));
    expect((await once(slow, 'response'))[0].statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('listing keys migrates nothing, and serve refuses what a newer release migrated', async () => {
    const env = await settingsFor();
    expect(await runCli(['key', 'list'], env)).toMatchObject({
      code: 0,
      stderr: expect.stringContaining('No keys yet'),
    });
    expect(await execute(env, 'select relname from pg_stat_user_tables')).toEqual([]);

    await runCli(['key', 'create', 'Order service'], env);
    await execute(env, "insert into drizzle.__drizzle_migrations values (default, 'later', 9e12)");
    const { code, stderr } = await runCli(['serve'], env);
    expect(code).toBe(1);
    expect(stderr).toContain('A newer release');
  });
});
