import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { staff } from '../src/database/tables/staff';
import { assignedOrder, onlineRider } from './support/dispatch';
import { allRoutes, pathWith, sendText } from './support/route-table';
import { ok, useWorld } from './support/world';

const world = useWorld();

const everyone = ['admin', 'ops', 'partners', 'finance', 'analyst'];
const OPEN = 'checks credentials of its own';

/** Who may call what, by method and path alone. The first match holds, and none is a failure. */
const policy = [
  [/^GET \/auth\/(authorize|callback)$/, OPEN],
  [/^POST \/(auth\/(token|refresh|sign-out)|provider\/callback)$/, OPEN],
  [/ \/platform\//, ['platform']],
  [/^GET \/orders(\/:id)?$/, ['admin', 'ops', 'analyst']],
  [/ \/(orders|bookings|dispatch|riders|pickup-points|landmarks)(\/|$)/, ['admin', 'ops']],
  [/ \/(stores|store-duplicates)(\/|$)/, ['admin', 'partners']],
  [/ \/(withdrawals|bill-payments|billers|bulk-runs)(\/|$)/, ['admin', 'finance']],
  [/ \/(finance|payment-cases|reconciliations|statement-files)(\/|$)/, ['admin', 'finance']],
  [/ \/(staff|payment-attempts)(\/|$)/, ['admin']],
  [/^GET \/audit(\/|$)/, ['admin', 'ops', 'partners', 'finance']],
  // An analyst's list of alerts is empty.
  [/^GET \/alerts(\/|$)/, everyone],
  [/^(GET \/(me|dashboard|metrics|live)|POST \/devices)$/, everyone],
];

function policyFor({ method, path }) {
  return policy.find(([pattern]) => pattern.test(`${method} ${path}`))?.[1];
}

/** No record has this id and no body parses, so a call that gets in still changes nothing. */
async function outcomeOf(route, caller) {
  const path = pathWith(route, 'no-such-record');
  const { status, body } = await (route.method === 'GET'
    ? caller.get(path)
    : sendText(world, caller, route.method, path, '{'));
  return [200, 400, 404].includes(status) ? 'let in' : `${status} ${body.code}`;
}

describe('every route by every caller', () => {
  let callers;
  beforeAll(async () => {
    await world.database.db.insert(staff).values({
      id: 'former',
      email: 'former@example.test',
      displayName: 'Former Admin',
      role: 'superAdmin',
      active: false,
      createdAt: world.context.clock.now(),
    });
    callers = {
      ...Object.fromEntries(everyone.map((name) => [name, world[name]])),
      platform: world.platform,
      anonymous: world.anonymous,
      unknownToken: world.withToken('never-issued'),
      refreshToken: world.withToken(world.admin.refreshToken),
      stranger: await world.signIn('stranger@example.test'),
      disabled: await world.signIn('former@example.test'),
    };
  });

  function expectedOf(allowed, name) {
    if (allowed.includes(name)) return 'let in';
    if (allowed.includes('platform')) return '401 unauthenticated';
    if (name === 'stranger' || name === 'disabled') return '403 no_admin_access';
    return everyone.includes(name) ? '403 forbidden' : '401 unauthenticated';
  }

  const guarded = allRoutes.filter((route) => policyFor(route) !== OPEN);
  test.each(guarded)('$method $path', async (route) => {
    const allowed = policyFor(route);
    expect(allowed, 'The policy above must say who may call it').toBeDefined();
    const actual = {};
    const expected = {};
    for (const [name, caller] of Object.entries(callers)) {
      actual[name] = await outcomeOf(route, caller);
      expected[name] = expectedOf(allowed, name);
    }
    expect(actual).toEqual(expected);
  });
});

test('an analyst reads an order without any phone number', async () => {
  const { id } = await assignedOrder(world, (await onlineRider(world)).id);

  expect(await ok(world.ops.get(`/orders/${id}`))).toHaveProperty('customerPhone');
  for (const path of [`/orders/${id}`, '/orders']) {
    const text = JSON.stringify(await ok(world.analyst.get(path)));
    expect(text).toContain(id);
    expect(text).not.toContain('+234');
  }
});

test.each([
  ['admin', true],
  ['ops', true],
  ['analyst', true],
  ['partners', false],
  ['finance', false],
])("%s sees today's orders, and the dispatch tiles: %s", async (name, seesTiles) => {
  const dashboard = await ok(world[name].get('/dashboard'));
  expect(Object.keys(dashboard.ordersToday)).toHaveLength(6);
  expect('stuckOrders' in dashboard).toBe(seesTiles);
  expect('onlineRiders' in dashboard).toBe(seesTiles);
});

test("the audit log keeps to a role's own areas, whatever the filter asks for", async () => {
  const { id } = await assignedOrder(world, (await onlineRider(world)).id);
  const counts = {};
  for (const name of ['admin', 'ops', 'partners', 'finance']) {
    const { items } = await ok(world[name].get(`/audit?entityType=order&entityId=${id}`));
    counts[name] = items.length;
  }
  expect(counts).toEqual({ admin: 2, ops: 2, partners: 0, finance: 0 });
});

test('a new role holds from the next request, with the same token', async () => {
  const setRole = (role) =>
    world.database.db.update(staff).set({ role }).where(eq(staff.id, 'opsLead'));

  await setRole('analyst');
  expect((await world.ops.get('/riders')).status).toBe(403);
  await setRole('opsLead');
  expect((await world.ops.get('/riders')).status).toBe(200);
});

test('requests that arrive together are each judged by their own token', async () => {
  const callers = [...everyone, 'anonymous', 'platform'].flatMap((name) => Array(4).fill(name));
  const ask = (path) => Promise.all(callers.map((name) => world[name].get(path)));
  const [asStaff, asPlatform] = await Promise.all([ask('/me'), ask('/platform/changes')]);

  expect(asStaff.map(({ status, body }) => body.email ?? status)).toEqual(
    callers.map((name) => (everyone.includes(name) ? `${name}@example.test` : 401)),
  );
  expect(asPlatform.map(({ status }) => status)).toEqual(
    callers.map((name) => (name === 'platform' ? 200 : 401)),
  );
});
