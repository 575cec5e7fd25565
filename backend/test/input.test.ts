import { limits } from '@delivery-ops/domain';
import { describe, expect, test } from 'vitest';
import { encodeCursor } from '../src/database/paging';
import { createOrder, onlineRider, orderBody, readOrder } from './support/dispatch';
import { allRoutes, pathWith, sendText } from './support/route-table';
import { ok, useWorld } from './support/world';

const world = useWorld();

const awkwardText = ['', ' ', '\0', "'%_\\", '-1', '1e99', '9999-12-31', 'x'.repeat(3000)];
const awkwardValues = [...awkwardText, '\ud800', null, true, -1, 5e-324, 1e308, [], [null], {}];
const farCursors = [
  encodeCursor(['2030-01-01T00:00:00.000Z', Number.MAX_SAFE_INTEGER]),
  encodeCursor([Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER]),
];

const guarded = allRoutes.filter(({ access }) => access !== 'open');
const callerOf = ({ access }) => (access === 'platform' ? world.platform : world.admin);

function expectRefusal({ status, body }, field, message = '') {
  expect([status, body.code, body.details?.[0].field]).toEqual([400, 'invalid_input', field]);
  expect(body.message).toContain(message);
}

describe('every route', () => {
  const queried = guarded.filter(({ method, query }) => method === 'GET' && query?.shape);
  test.each(queried)('$path answers an awkward query, or names the field', async (route) => {
    for (const field of Object.keys(route.query.shape)) {
      for (const value of [...awkwardText, ...(field === 'cursor' ? farCursors : [])]) {
        const query = new URLSearchParams({ [field]: value });
        const { status, body } = await callerOf(route).get(`${pathWith(route, 'none')}?${query}`);
        expect([200, 400, 404], `${query}`.slice(0, 60)).toContain(status);
        if (status === 400) expect(body.details.map((at) => at.field).join()).toContain(field);
      }
    }
  });

  const withParams = guarded.filter(({ params }) => params);
  test.each(withParams)('$method $path refuses an id that cannot exist', async (route) => {
    for (const id of ['\0', "'%", 'x'.repeat(300)]) {
      const body = route.method === 'GET' ? undefined : {};
      const reply = await callerOf(route).call(route.method, pathWith(route, id), body);
      expect(['invalid_input', 'not_found']).toContain(reply.body.code);
    }
  });

  const withBody = guarded.filter(({ body }) => body);
  test.each(withBody)('$method $path refuses a body that is no JSON object', async (route) => {
    const send = (...body) =>
      sendText(world, callerOf(route), route.method, pathWith(route, 'none'), ...body);
    for (const body of [['{"a":'], ['[]'], ['7'], ['<a/>', 'application/xml']]) {
      expect(await send(...body)).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
    }
  });
});

/** Copies of the value, each with one part of it replaced. */
function* withOnePartAwkward(value) {
  if (typeof value !== 'object') return;
  for (const [key, part] of Object.entries(value)) {
    for (const other of [...awkwardValues, ...withOnePartAwkward(part)]) {
      yield Object.assign(structuredClone(value), { [key]: other });
    }
  }
}

test('no value in any field of an order, rider or position makes the server fail', async () => {
  const at = '2030-03-15T12:00:00Z';
  const { id, ...order } = orderBody({ scheduledFor: at, note: 'Gate 4' });
  const rider = { name: 'Ada', phone: '0801234', vehicle: 'car', rating: 4, verticals: ['food'] };
  const batch = { positions: [{ riderId: 'ada', online: true, lat: 6, lng: 3, at }] };
  let sent = 0;
  const sends = [
    [order, (body) => world.platform.post('/platform/orders', { ...body, id: `${id}-${sent++}` })],
    [rider, (body) => world.platform.put('/platform/riders/ada', body)],
    [batch, (body) => world.platform.post('/platform/rider-positions', body)],
  ];
  for (const [valid, send] of sends) {
    await ok(send(valid));
    for (const body of withOnePartAwkward(valid)) {
      expect([200, 400], JSON.stringify(body).slice(0, 600)).toContain((await send(body)).status);
    }
  }
});

describe('bad input names its field and changes nothing', () => {
  const item = { name: 'Rice', qty: 1, price: '1.00' };

  test.each([
    ['total', { total: 120 }, 'as a string'],
    ['total', { total: '1.005' }, 'two decimals'],
    ['currency', { currency: 'USD' }, 'NGN'],
    ['customerName', { customerName: '  ' }, 'Required'],
    ['storeId', { storeId: 'nowhere' }, 'No such store'],
    ['scheduledFor', { scheduledFor: '2030-03-16 10:00' }, 'Use a time such as'],
    ['pickup.lat', { pickup: { lat: 91, lng: 3, text: 'Marina' } }, '90'],
    ['items.1.qty', { items: [item, { ...item, qty: 0 }] }, ''],
    ['items', { items: Array(201).fill(item) }, 'At most 200 items'],
    ['items', { items: Array(400_000).fill(0) }, 'At most 200 items'],
    ['note', { note: 'x'.repeat(2001) }, 'At most 2,000 characters'],
  ])('%s of a new order (%#)', async (field, fields, message) => {
    const body = orderBody(fields);
    expectRefusal(await world.platform.post('/platform/orders', body), field, message);
    expect((await world.ops.get(`/orders/${body.id}`)).status).toBe(404);
  });

  test.each([
    ['reason', 'transition', { to: 'cancelled' }, 'Reason required'],
    ['reason', 'transition', { to: 'cancelled', reason: ' \n ' }, 'Reason required'],
    ['to', 'transition', { to: 'shipped' }, 'accepted'],
    ['version', 'transition', { to: 'accepted', version: 2 ** 40 }, ''],
    ['riderId', 'assign', {}, ''],
    ['text', 'notes', { text: '  ' }, 'Note required'],
  ])('%s of %s (%#)', async (field, action, body, message) => {
    const order = await createOrder(world);
    expectRefusal(await world.ops.post(`/orders/${order.id}/${action}`, body), field, message);
    expect(await readOrder(world, order)).toEqual(order);
  });
});

test('each stated limit is allowed in full, and refused by name past it', async () => {
  const { id } = await onlineRider(world);
  const report = (count, position = { riderId: id, online: true }) =>
    world.platform.post('/platform/rider-positions', { positions: Array(count).fill(position) });
  await ok(report(1000));
  expectRefusal(await report(1001), 'positions', '1,000 positions');
  expectRefusal(await report(300_000, {}), 'positions', '1,000 positions');

  await ok(world.ops.get('/orders?limit=200'));
  expectRefusal(await world.ops.get('/orders?limit=201'), 'limit', '200 rows');

  const items = Array(200).fill({ name: 'Rice', qty: 1, price: '0' });
  await createOrder(world, { items, note: 'x'.repeat(2000), total: '999999999999.99' });
  const huge = orderBody({ note: 'x'.repeat(limits.bodyBytes) });
  expect(await world.platform.post('/platform/orders', huge)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('1 MB') },
  });
});

test("people's text comes back as typed, and amounts, phones and times in one form", async () => {
  const customerName = `Ọlá "O'Neil" <b>$1</b> \\ 🛵`;
  const order = await createOrder(world, {
    customerName,
    customerPhone: '+234 (801) 234-5678',
    total: '007.5',
    scheduledFor: '2030-03-16T10:00:00+01:00',
  });
  expect(await readOrder(world, order)).toMatchObject({
    customerName,
    customerPhone: '+2348012345678',
    total: '7.50',
    scheduledFor: '2030-03-16T09:00:00.000Z',
  });
});

test.each([
  ['/me', 200],
  ['/orders?limit=0', 400],
  ['/orders/%zz', 400],
  ['/platform/changes', 401],
  ['/nowhere', 404],
])("the reply to %s is a %i with the server's time", async (path, expected) => {
  const { status, headers } = await world.ops.get(path);
  expect(status).toBe(expected);
  expect(headers.get('x-server-time')).toMatch(/^2030-03-15T09:/);
});

describe('/docs', () => {
  test('is a page', async () => {
    const page = await fetch(`${world.url}/docs`);
    expect(await page.text()).toContain('swagger-ui');
  });

  test('describes every route, with the credential that it needs', async () => {
    const { paths } = await (await fetch(`${world.url}/docs/json`)).json();
    for (const { name, method, path, access, summary, body } of allRoutes) {
      const described = paths[`/api/v1${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
      expect(described, name).toMatchObject({ operationId: name, summary });
      const credential = { open: [], platform: ['platformKey'] }[access] ?? ['accessToken'];
      expect(Object.keys(described.security?.[0] ?? {}), name).toEqual(credential);
      if (body) expect(described, name).toHaveProperty('requestBody');
    }
  });
});
