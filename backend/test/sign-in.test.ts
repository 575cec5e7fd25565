import { randomUUID } from 'node:crypto';
import { walkThroughSignIn } from '@delivery-ops/sandbox/identity/visit';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { digestOf } from '../src/core/secrets';
import { sessions, sessionTokens } from '../src/database/tables/sessions';
import { pendingSignIns, signInCodes } from '../src/database/tables/sign-in';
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

/** Signs in through the real provider, with the claims of its ID token and userinfo changed. */
async function returnWithClaims(inToken, inUserinfo = { email: undefined }) {
  const answer = await providersAnswer();
  const realFetch = fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const reply = await realFetch(url, request);
    if (`${url}`.endsWith('/identity/me')) {
      return Response.json({ ...(await reply.json()), sub: inToken.sub, ...inUserinfo });
    }
    if (!`${url}`.endsWith('/identity/token')) return reply;
    const tokens = await reply.json();
    const [header, payload, signature] = tokens.id_token.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), ...inToken };
    const changed = Buffer.from(JSON.stringify(claims)).toString('base64url');
    return Response.json({ ...tokens, id_token: [header, changed, signature].join('.') });
  });
  return returnedBy(await open(answer));
}

test.each([
  [200, { email_verified: true }],
  [200, { email_verified: 'true' }],
  [200, { xms_edov: true }],
  [403, {}],
  [403, { email_verified: false }],
  [403, { email_verified: 'false' }],
  [403, { xms_edov: false }],
  [403, { email_verified: false, xms_edov: true }],
  [403, {}, { email: 'another@example.test', email_verified: true }],
])('an invited address gets %i with the claims %j (%#)', async (status, claims, inUserinfo) => {
  const email = `${randomUUID()}@example.test`;
  await invite(email);
  const { code } = await returnWithClaims({ sub: email, email, ...claims }, inUserinfo);
  expect((await me(await ok(exchange(code)))).status).toBe(status);
});

test.each([
  ['only looks like an invited one', '\u212Aemi@example.test'],
  ["is already another account's", 'ops@example.test'],
])('a verified address that %s gets no access', async (_, email) => {
  await invite('kemi@example.test').onConflictDoNothing();
  const { code } = await returnWithClaims({ sub: 'newcomer', email, email_verified: true });
  expect((await me(await ok(exchange(code)))).status).toBe(403);
});

test('a missing email_verified claim is named in the log', async () => {
  const warn = vi.spyOn(world.context.log, 'warn');
  await returnWithClaims({ sub: 'unvouched' }, { email_verified: undefined });
  expect(warn.mock.calls.join()).toContain('sent no email_verified claim');
});

test('a login from before this sign-in began is refused', async () => {
  const returned = await returnWithClaims({ sub: 'last', auth_time: Date.now() / 1000 - 600 });
  expect([returned.error, returned.code]).toEqual(['access_denied', undefined]);
});

test("another provider's account with the same subject and address gets no access", async () => {
  const { identity } = world.context;
  const { issuer } = identity;
  onTestFinished(() => void Object.assign(identity, { issuer }));
  identity.issuer = 'https://another.example/';
  expect((await signInAs(OPS.email)).body.code).toBe('no_admin_access');
});

test.each([
  [{ nonce: 'another' }],
  [{ aud: 'another-client' }],
  [{ iss: 'https://elsewhere.example' }],
  [{ exp: 1 }],
  [{ sub: 'one' }, { sub: 'another' }],
])('an ID token with %j gives the app no code', async (...claims) => {
  const returned = await returnWithClaims({ sub: 'someone', ...claims[0] }, claims[1]);
  expect([returned.error, returned.code]).toEqual(['temporarily_unavailable', undefined]);
});

test.each([
  { redirect_uri: 'https://elsewhere.example/signed-in', response_type: 'token' },
  { redirect_uri: `${APP}/more` },
  { redirect_uri: `${APP}?next=1` },
  { redirect_uri: `${APP} ` },
  { redirect_uri: APP.toUpperCase() },
  { client_id: 'another-app' },
])('authorizing with %o is refused without a redirect', async (change) => {
  const { status, headers, body } = await world.anonymous.get(authorizePath(change));
  expect([status, headers.get('location')]).toEqual([400, null]);
  expect(body.details[0].field).toBe(Object.keys(change)[0]);
});

test.each([
  [{ code_challenge_method: 'plain' }, 'invalid_request'],
  [{ code_challenge: '' }, 'invalid_request'],
  [{ response_type: 'token' }, 'unsupported_response_type'],
])('authorizing with %o returns to the app with %s and its exact state', async (change, error) => {
  const state = ' a&b=c ';
  const reply = await world.anonymous.get(authorizePath({ ...change, state }));
  expect(reply.headers.get('location').split('?')[0]).toBe(APP);
  expect(returnedBy(reply)).toMatchObject({ error, state });
});

test('a verifier that is short enough to guess is refused, even if it matches', async () => {
  const start = `${world.url}/api/v1${authorizePath({ code_challenge: digestOf('short') })}`;
  const code = (await walkThroughSignIn(start, OPS, APP)).searchParams.get('code');
  expect((await exchange(code, { codeVerifier: 'short' })).status).toBe(400);
});

test('of two exchanges of one code at once, one gets tokens, which no cache may keep', async () => {
  const code = await codeFor(OPS);
  const replies = await Promise.all([exchange(code), exchange(code)]);
  const [won, lost] = replies.sort((one, other) => one.status - other.status);
  expect([won.status, lost.status]).toEqual([200, 401]);
  expect(won.headers.get('cache-control')).toBe('no-store');
});

test('a wrong verifier or redirect gets no tokens, and a replayed code ends its session', async () => {
  const code = await codeFor(OPS);
  expect((await exchange(code, { redirectUri: `${world.url}/signed-in` })).status).toBe(401);
  expect((await exchange(code, { codeVerifier: 'w'.repeat(43) })).status).toBe(401);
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

test('a code lasts a minute, and a login at the provider 15', async () => {
  const [code, answer] = [await codeFor(OPS), await providersAnswer()];
  await world.advance(61);
  expect((await exchange(code)).status).toBe(401);
  // Without the workers, which would prune it.
  world.context.clock.advance(14 * 60_000);
  expect(returnedBy(await open(answer))).toMatchObject({ error: 'access_denied' });
});

test('sign-ins and idempotency keys are kept for 7 days, and pruned in the hour after', async () => {
  await world.advance(0);
  const { id } = await createOrder(world);
  await ok(world.ops.post(`/orders/${id}/notes`, { text: 'Kept' }, { 'idempotency-key': 'k' }));
  await Promise.all([codeFor(OPS), providersAnswer()]);
  const tables = [sessions, sessionTokens, storedReplies, pendingSignIns, signInCodes];
  const haveRowsAfter = async (hours) => {
    await ok(world.switches.post('/clock', { advanceSeconds: hours * 3600 }));
    return Promise.all(tables.map(async (table) => (await world.database.db.$count(table)) > 0));
  };
  expect(await haveRowsAfter(7 * 24 - 1)).toEqual([true, true, true, false, false]);
  expect(await haveRowsAfter(2)).toEqual([false, false, false, false, false]);
});
