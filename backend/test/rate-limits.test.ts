import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerRateLimits } from '../src/api/rate-limits';
import { newSecret } from '../src/core/secrets';
import { defaultRateLimits } from '../src/core/settings';
import { ok, useWorld } from './support/world';

const rateLimits = { staff: 10, platform: 30, anonymous: 5 };
const PROXY = '127.0.0.1';
const world = useWorld({ settings: { rateLimits, trustedProxies: [PROXY] } });

/** Requests are injected, so that they can come from any address. */
const callFrom = (remoteAddress, forwarded) => (token, path, payload) =>
  world.app.inject({
    remoteAddress,
    method: payload ? 'POST' : 'GET',
    url: `/api/v1${path}`,
    payload,
    headers: {
      authorization: `Bearer ${token}`,
      ...(forwarded && { 'x-forwarded-for': forwarded }),
    },
  });
const statusOf = async (call) => (await call).statusCode;
const signIn = () => world.signIn('ops@example.test');

async function expectLimited(allowed, status, send) {
  for (let count = 0; count < allowed; count++) expect(await statusOf(send(count))).toBe(status);
  const reply = await send(allowed);
  expect([reply.statusCode, reply.json().code]).toEqual([429, 'rate_limited']);
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
}

test.each([
  ['/me', 200],
  ['/staff', 403],
])(
  "a runaway on %s is stopped, but not the office or the person's other phone",
  async (path, status) => {
    const office = callFrom('192.0.2.1');
    const [runaway, ...others] = [await signIn(), await signIn(), await signIn()];
    await expectLimited(rateLimits.staff, status, () => office(runaway.token, path));
    for (const { token } of others) expect(await statusOf(office(token, '/me'))).toBe(200);
  },
);

test('a runaway refresh is stopped, and spends no token', async () => {
  const refresh = ({ refreshToken }) =>
    callFrom('192.0.2.2')('', '/auth/refresh', { refreshToken });
  let tokens = await signIn();
  await expectLimited(rateLimits.staff, 200, async () => {
    const reply = await refresh(tokens);
    if (reply.statusCode === 200) tokens = reply.json();
    return reply;
  });
  expect(await statusOf(refresh(await signIn()))).toBe(200);

  rateLimits.staff += 10;
  expect(await statusOf(refresh(tokens))).toBe(200);
});

test('made-up credentials share one count for their address, and lock nobody out there', async () => {
  const office = callFrom('192.0.2.3');
  const expired = await signIn();
  await world.advance(16 * 60);
  const guesses = [
    () => office(newSecret(), '/me'),
    () => office(newSecret(), '/platform/changes'),
    () => office('', '/auth/refresh', { refreshToken: newSecret() }),
    () => office('', '/provider/callback', { ref: 'unsigned' }),
  ];
  await expectLimited(rateLimits.anonymous, 401, (count) => guesses[count % guesses.length]());
  for (const guess of guesses) expect(await statusOf(guess())).toBe(429);

  expect(await statusOf(office(world.ops.token, '/me'))).toBe(200);
  expect(await statusOf(office(world.platform.token, '/platform/changes'))).toBe(200);
  // The app refreshes on a 401, and on nothing else.
  const { statusCode, headers } = await office(expired.token, '/me');
  expect([statusCode, headers['www-authenticate']]).toEqual([401, 'Bearer']);
  const { refreshToken } = expired;
  expect(await statusOf(office('', '/auth/refresh', { refreshToken }))).toBe(200);
});

test("a runaway on one platform route leaves the platform's other routes open", async () => {
  const call = (...request) => callFrom('192.0.2.4')(world.platform.token, ...request);
  await expectLimited(rateLimits.platform, 200, () => call('/platform/changes'));
  const positions = [{ riderId: 'unknown', online: false }];
  expect(await statusOf(call('/platform/rider-positions', { positions }))).toBe(200);
});

test('by default, 2,000 riders can report one by one every 5 seconds', async () => {
  // The real limits before an empty route, which makes a minute of reports quick to send.
  const app = fastify();
  await registerRateLimits(app, defaultRateLimits);
  const url = '/api/v1/platform/rider-positions';
  app.post(url, async () => '');
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());

  const statuses = new Set();
  for (let second = 0; second < 60; second += 5) {
    const reports = Array.from({ length: 2000 }, () => app.inject({ method: 'POST', url }));
    for (const { statusCode } of await Promise.all(reports)) statuses.add(statusCode);
    vi.advanceTimersByTime(5000);
  }
  expect([...statuses]).toEqual([200]);
});

test('a forwarded address is believed from a trusted proxy, and from nobody else', async () => {
  const begin = (peer, forwarded) => callFrom(peer, forwarded)('', '/auth/authorize');
  const { anonymous } = rateLimits;
  await expectLimited(anonymous, 400, (count) => begin('192.0.2.5', `198.51.100.${count}`));
  await expectLimited(anonymous, 400, (count) => begin(PROXY, `198.51.100.${count}, 192.0.2.6`));
  expect(await statusOf(begin(PROXY, '192.0.2.7'))).toBe(400);
});

test('callers that never finish their request are dropped, while others are served', async () => {
  const { server } = world.app;
  expect([server.headersTimeout, server.requestTimeout]).toEqual([10_000, 30_000]);
  Object.assign(server, { headersTimeout: 300, requestTimeout: 600 });
  const head = 'POST /api/v1/auth/refresh HTTP/1.1\r\nHost: test\r\n';
  const halfBody = `${head}Content-Type: application/json\r\nContent-Length: 99\r\n\r\n{`;
  const replies = [];
  for (const start of ['', head, halfBody]) {
    const socket = connect(server.address().port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(start);
    replies.push(text(socket));
  }

  await ok(world.admin.get('/me'));
  for (const reply of await Promise.all(replies)) expect(reply).toMatch(/^HTTP\/1.1 408/);
});
