import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPostgres } from '@delivery-ops/backend/database/postgres';
import { startPostgresCluster } from '@delivery-ops/sandbox/postgres-cluster';
import { expect, inject, onTestFailed, onTestFinished, test } from 'vitest';
import { openLiveSocket } from '../../backend/test/support/live';
import { clientFor } from '../../backend/test/support/world';
import { signInAt } from '../../sandbox/test/sign-in';
import { runCli, settingsFor, startServe } from '../test/support/serve';
import { startGlewlwyd } from './glewlwyd';
import { freeAddress, printedInGuide, startMailpit, startNginx, startPgBouncer } from './programs';

const ADA = 'ada@example.test';

async function serveWithAdmin(env, walk) {
  const [node] = await Promise.all([startServe(env), runCli(['admin', ADA], env)]);
  const signIn = (email) => signInAt(env.PUBLIC_URL, email, undefined, walk);
  onTestFailed(() => console.error(node.output()));
  const ada = await signIn(ADA);
  const invite = (email) => ada('inviteStaffMember', { body: { email, role: 'analyst' } });
  return { ...node, origin: env.PUBLIC_URL, ada, signIn, invite };
}

async function expectLiveChanges({ origin, ada, invite }) {
  // News of a first sign-in ends that person's live connections, so let it pass.
  await sleep(1000);
  const heard = [];
  const socket = openLiveSocket(origin, ada.accessToken).on('message', (text) => heard.push(text));
  await once(socket, 'open');
  const { id } = await invite('bola@example.test');
  await expect.poll(() => heard.join()).toContain(id);
  socket.terminate();
}

test('Glewlwyd signs in invited people whose address is verified, and nobody else', async () => {
  const env = await settingsFor();
  const { settings, walk } = await startGlewlwyd(env.PUBLIC_URL, [
    { email: ADA, verified: 'yes' },
    { email: 'unverified@example.test', verified: 'no' },
    { email: 'stranger@example.test', verified: 'yes' },
  ]);
  const { ada, signIn, invite } = await serveWithAdmin({ ...env, ...settings }, walk);
  const recordOf = async (email) =>
    (await clientFor(env.PUBLIC_URL, (await signIn(email)).accessToken).get('/api/v1/me')).body;

  const me = await ada('getMe', {});
  expect(me).toMatchObject({ email: ADA, role: 'superAdmin' });
  expect(await recordOf(ADA)).toMatchObject({ id: me.id });

  await invite('unverified@example.test');
  expect((await recordOf('unverified@example.test')).code).toBe('no_admin_access');
  expect((await recordOf('stranger@example.test')).code).toBe('no_admin_access');
});

test("nginx with the guide's configuration carries sign-in, live changes and large bodies", async () => {
  const env = await settingsFor(undefined, `https://${await freeAddress()}`);
  await startNginx(env);
  const node = await serveWithAdmin({ ...env, TRUSTED_PROXIES: '127.0.0.1' });
  await expectLiveChanges(node);

  const { call } = clientFor(node.origin, node.ada.accessToken);
  const claimed = { 'accept-encoding': 'gzip', 'x-forwarded-for': '127.0.0.9' };
  const { headers } = await call('GET', '/docs/json', undefined, claimed);
  expect(headers.get('content-encoding')).toBe('gzip');
  const oversized = await call('POST', '/api/v1/staff', { displayName: 'x'.repeat(1_100_000) });
  expect(oversized.body.code).toBe('too_large');
  expect(node.output()).not.toContain('127.0.0.9');
});

test('PgBouncer works in session mode, and is refused by name in transaction mode', async () => {
  const env = await settingsFor();
  const behind = async (mode) => ({
    ...env,
    DATABASE_URL: await startPgBouncer(env.DATABASE_URL, mode),
  });
  const { code, stderr } = await runCli(['serve'], await behind('transaction'));
  expect([code, stderr]).toEqual([1, expect.stringMatching(/transaction mode.*PgBouncer/)]);
  await expectLiveChanges(await serveWithAdmin(await behind('session')));
});

test("the guide's role is enough for PostgreSQL, whose certificate sslmode checks", async () => {
  const { certificate, key } = inject('tls');
  const cluster = await startPostgresCluster();
  const { db, close } = openPostgres(cluster.url);
  onTestFinished(() => close().then(cluster.remove));
  await cluster.addFile('server.crt', await readFile(certificate));
  await cluster.addFile('server.key', await readFile(key));
  await cluster.stop('fast');
  await cluster.start({ ssl: 'on' });
  for (const statement of printedInGuide('sql').trim().split('\n')) await db.execute(statement);

  const url = `postgres://delivery_ops@${new URL(cluster.url).host}/delivery_ops`;
  for (const mode of ['verify-full', 'require']) {
    const { stderr } = await runCli(['key', 'list'], { DATABASE_URL: `${url}?sslmode=${mode}` });
    expect(stderr).toContain('self-signed certificate');
  }
  const env = await settingsFor(`${url}?sslmode=verify-full&sslrootcert=${certificate}`);
  const node = await serveWithAdmin(env);
  await expectLiveChanges(node);
  const { stdout: platformKey } = await runCli(['key', 'create', 'Orders'], env);
  const feed = await clientFor(node.origin, platformKey.trim()).get('/api/v1/platform/changes');
  expect(feed.status).toBe(200);
  const { rows } = await db.execute(`select distinct ssl
    from pg_stat_ssl join pg_stat_activity using (pid) where usename = 'delivery_ops'`);
  expect(rows).toEqual([{ ssl: true }]);
});

test('Mailpit receives an invitation, also one made while it was down', async () => {
  const smtpAddress = await freeAddress();
  const env = { ...(await settingsFor()), SMTP_URL: `smtp://${smtpAddress}` };
  const { invite } = await serveWithAdmin(env);
  const invitationTo = (Address) => [
    { To: [{ Address }], Text: expect.stringContaining(env.PUBLIC_URL) },
  ];

  const mailpit = await startMailpit(smtpAddress);
  expect((await invite('bola@example.test')).mail).toBe('sent');
  expect(await mailpit.inbox()).toMatchObject(invitationTo('bola@example.test'));

  await mailpit.stop();
  expect((await invite('chidi@example.test')).mail).toBe('failed');
  const { inbox } = await startMailpit(smtpAddress);
  await expect
    .poll(inbox, { timeout: 60_000, interval: 1000 })
    .toMatchObject(invitationTo('chidi@example.test'));
});
