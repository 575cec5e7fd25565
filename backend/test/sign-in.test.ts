import { walkThroughSignIn } from '@delivery-ops/sandbox/identity/visit';
import { afterEach, expect, test, vi } from 'vitest';
import { digestOf } from '../src/core/secrets';
import { sessions } from '../src/database/tables/sessions';
import { pendingSignIns } from '../src/database/tables/sign-in';
import { staff } from '../src/database/tables/staff';
import { storedReplies } from '../src/database/tables/stored-replies';
import { createOrder } from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld({ settings: { logLevel: 'silent' } });
afterEach(() => vi.restoreAllMocks());

const APP = 'deliveryops://signed-in';
const VERIFIER = 'v'.repeat(43);
const OPS = { email: 'ops@example.test' };

const authorizePath = (changes = {}) =>
  `/auth/authorize?${new URLSearchParams({
    response_type: 'code',
    client_id: 'delivery-ops-app',
    redirect_uri: APP,
    state: 'app state',
    code_challenge: digestOf(VERIFIER),
    code_challenge_method: 'S256',
    ...changes,
  })}`;
const walk = (form, stopAt = APP) =>
  walkThroughSignIn(`${world.url}/api/v1${authorizePath()}`, form, stopAt);
const providersAnswer = () => walk(OPS, `${world.url}/api/v1/auth/callback`);
const open = (url) => fetch(url, { redirect: 'manual' });
const returnedBy = (reply) =>
  Object.fromEntries(new URL(reply.headers.get('location')).searchParams);
const codeFor = async (form) => (await walk(form)).searchParams.get('code');
const exchange = (code, changes) =>
  world.anonymous.post('/auth/token', {
    code,
    codeVerifier: VERIFIER,
    redirectUri: APP,
    ...changes,
  });
const me = ({ accessToken }) => world.withToken(accessToken).get('/me');
const signInAs = async (email) => me(await ok(exchange(await codeFor({ email }))));
const invite = (email) =>
  world.database.db.insert(staff).values({
    id: email,
    email,
    displayName: email,
    role: 'analyst',
    createdAt: world.context.clock.now(),
  });

test('a staff member comes back to the app with its state and a code that signs them in', async () => {
  const { searchParams } = await walk(OPS);
  expect(searchParams.get('state')).toBe('app state');
  expect((await me(await ok(exchange(searchParams.get('code'))))).body.role).toBe('opsLead');
});

test('the provider is asked for a fresh login, with secrets that the app never saw', async () => {
  const asked = returnedBy(await world.anonymous.get(authorizePath()));
  expect(asked).toMatchObject({ prompt: 'login', code_challenge_method: 'S256' });
  expect(asked.nonce).toHaveLength(43);
  expect(asked.state).not.toBe('app state');
  expect(asked.code_challenge).not.toBe(digestOf(VERIFIER));
});

test('an account has no admin access until it is invited', async () => {
  expect((await signInAs('new@example.test')).body.code).toBe('no_admin_access');
  await invite('new@example.test');
  expect((await signInAs(' New@Example.test ')).body.role).toBe('analyst');
});

test('an unverified e-mail does not claim an invitation', async () => {
  await invite('unverified@example.test');
  vi.spyOn(world.context.identity, 'identify').mockResolvedValue({
    subject: 'someone-else',
    email: 'unverified@example.test',
    emailVerified: false,
  });
  expect((await signInAs('unverified@example.test')).body.code).toBe('no_admin_access');
});

test.each([
  { redirect_uri: 'https://elsewhere.example/signed-in' },
  { redirect_uri: `${APP}/more` },
  { code_challenge_method: 'plain' },
  { response_type: 'token' },
])('authorizing with %o is refused without a redirect', async (change) => {
  const { status, headers, body } = await world.anonymous.get(authorizePath(change));
  expect([status, headers.get('location')]).toEqual([400, null]);
  expect(body.details[0].field).toBe(Object.keys(change)[0]);
});

test('a wrong verifier or redirect gets no tokens, and a replayed code ends its session', async () => {
  const code = await codeFor(OPS);
  expect((await exchange(code, { redirectUri: `${world.url}/signed-in` })).status).toBe(401);
  const tokens = await ok(exchange(code));
  expect((await exchange(code, { codeVerifier: 'w'.repeat(43) })).status).toBe(401);
  expect((await me(tokens)).status).toBe(200);
  expect((await exchange(code)).status).toBe(401);
  expect((await me(tokens)).status).toBe(401);
});

test("the provider's answer is taken once, and only with its own state and issuer", async () => {
  const altered = async (name, value) => {
    const answer = await providersAnswer();
    answer.searchParams.set(name, value);
    return open(answer);
  };
  expect((await altered('state', 'wrong')).status).toBe(400);
  const anothersCode = (await providersAnswer()).searchParams.get('code');
  expect(returnedBy(await altered('code', anothersCode))).not.toHaveProperty('code');
  expect(returnedBy(await altered('iss', 'https://elsewhere.example'))).not.toHaveProperty('code');

  const answer = await providersAnswer();
  expect(returnedBy(await open(answer))).toHaveProperty('code');
  expect((await open(answer)).status).toBe(400);
});

test('cancelling, or a provider that is down, returns to the app with the reason', async () => {
  expect((await walk({ cancel: '' })).searchParams.get('error')).toBe('access_denied');
  vi.spyOn(world.context.identity, 'loginUrl').mockRejectedValue(new Error('down'));
  expect(returnedBy(await world.anonymous.get(authorizePath()))).toMatchObject({
    error: 'temporarily_unavailable',
    state: 'app state',
  });
});

test('a code lasts a minute, and expired sign-ins and idempotency keys are pruned', async () => {
  const { db } = world.database;
  const code = await codeFor(OPS);
  const { id } = await createOrder(world);
  await ok(world.ops.post(`/orders/${id}/notes`, { text: 'Kept' }, { 'idempotency-key': 'k' }));
  await world.advance(61);
  expect((await exchange(code)).status).toBe(401);
  expect(await db.$count(storedReplies)).toBe(1);

  await ok(world.switches.post('/clock', { advanceSeconds: 8 * 24 * 3600 }));
  for (const table of [sessions, pendingSignIns, storedReplies]) {
    expect(await db.$count(table)).toBe(0);
  }
});
