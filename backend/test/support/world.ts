import { STAND_IN_KEY, startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { afterAll, beforeAll } from 'vitest';
import { openTestDatabase } from './database';

const people = ['admin', 'ops', 'partners', 'finance', 'analyst'];

/** Calls give `{ status, body, headers }`. */
export function clientFor(base, token) {
  const call = async (method, path, body, headers = {}) => {
    const reply = await fetch(base + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    const content = await (isJson ? reply.json() : reply.text());
    return { status: reply.status, headers: reply.headers, body: content };
  };
  return {
    token,
    call,
    get: (path) => call('GET', path),
    post: (path, body = {}, headers) => call('POST', path, body, headers),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body, headers) => call('PATCH', path, body, headers),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/**
 * A stand-in on its own database for one test file, with a client for each caller: `admin`, `ops`,
 * `partners`, `finance`, `analyst`, `platform`, `anonymous`, and `switches` for `/stand-in/…`.
 */
export function useWorld(options = {}, openDatabase = openTestDatabase) {
  const world = {
    withToken: (token) => clientFor(`${world.url}/api/v1`, token),
    async signIn(email) {
      const tokens = await ok(world.switches.post('/sign-in', { email }));
      return { ...world.withToken(tokens.accessToken), ...tokens };
    },
    /** Moves the clock, finishes the work due, and signs everyone in again. */
    async advance(advanceSeconds) {
      const { now } = await ok(world.switches.post('/clock', { advanceSeconds }));
      for (const name of people) world[name] = await world.signIn(`${name}@example.test`);
      return now;
    },
  };

  beforeAll(async () => {
    world.database = await openDatabase();
    // Mid-morning, so that no test meets midnight by accident.
    const startAt = '2030-03-15T09:00:00.000Z';
    Object.assign(world, await startStandIn({ database: world.database, startAt, ...options }));
    world.switches = clientFor(`${world.url}/stand-in`);
    world.platform = world.withToken(STAND_IN_KEY);
    world.anonymous = world.withToken();
    await world.advance(0);
  });

  afterAll(async () => {
    await world.close();
    await world.database.close();
  });

  return world;
}
