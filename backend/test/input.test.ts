import { limits } from '@delivery-ops/domain';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createOrder, onlineRider, orderBody, readOrder } from './support/dispatch';
import { allRoutes } from './support/route-table';
import { callerOf } from './support/valid-requests';
import { ok, useWorld } from './support/world';

const world = useWorld();

function expectRefusal({ status, body }, field, message = '') {
  expect([status, body.code, body.details?.[0].field]).toEqual([400, 'invalid_input', field]);
  expect(body.message).toContain(message);
}

// Finding a fault in each of half a million entries would hold up every other request.
test('every list in a body has a greatest length', () => {
  for (const { name, body } of allRoutes.filter((route) => route.body)) {
    JSON.stringify(z.toJSONSchema(body, { io: 'input', unrepresentable: 'any' }), (field, part) => {
      if (part?.type === 'array') expect(part.maxItems, `${field} of ${name}`).toBeDefined();
      return part;
    });
  }
});

describe('bad input names its field and changes nothing', () => {
  const item = { name: 'Rice', qty: 1, price: '1.00' };

  test.each([
    ['total', { total: 120 }, 'as a string'],
    ['total', { total: '1.005' }, 'two decimals'],
    ['total', { total: '1000000000000' }, '12 digits'],
    ['total', { total: '-1.00' }, 'Use an amount'],
    ['currency', { currency: 'USD' }, 'NGN'],
    ['customerName', { customerName: '  ' }, 'Required'],
    ['storeId', { storeId: 'nowhere' }, 'No such store'],
    ['scheduledFor', { scheduledFor: '2030-03-16 10:00' }, 'no offset'],
    ['scheduledFor', { scheduledFor: '2030-02-30T10:00Z' }, 'Use a time such as'],
    ['scheduledFor', { scheduledFor: '16/03/2030 10:00' }, 'Use a time such as'],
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
    ['reason', 'transition', { to: 'cancelled', reason: 'x'.repeat(2001) }, '2,000 characters'],
    ['text', 'notes', { text: 'x'.repeat(2001) }, '2,000 characters'],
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

  for (const route of allRoutes.filter(({ query }) => query?.shape?.limit)) {
    const list = (limit) => callerOf(world, route).get(`${route.path}?limit=${limit}`);
    await ok(list(200));
    expectRefusal(await list(201), 'limit', '200 rows');
  }

  const retry = (length) =>
    world.finance.post('/bill-payments/bulk', {
      action: 'retry',
      items: Array.from({ length }, (_, index) => ({ id: `bill-${index}` })),
    });
  await ok(retry(20));
  expectRefusal(await retry(5001), 'items', '5,000 bills');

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

describe('input as people and devices send it', () => {
  test.each([
    '2030-03-16T10:00+01:00',
    '2030-03-16 10:00:00+0100',
    '2030-03-16 10:00:00.000000+01',
    '2030-03-16 05:30:00 -0330',
    '2030-03-16t09:00z',
  ])('%s is nine in the morning, UTC', async (scheduledFor) => {
    const order = await createOrder(world, { scheduledFor });
    expect(order.scheduledFor).toBe('2030-03-16T09:00:00.000Z');
  });

  test.each([
    ['\u202a+234\u00a0803\u2011000\u20110001\u202c', '+2348030000001'],
    ['+234 (0)803 000 0001', '+2348030000001'],
    ['(+234) (0) 803.000.0001', '+2348030000001'],
    ['(0)803 000 0001', '08030000001'],
  ])('the phone number %s is dialled as %s', async (customerPhone, dialled) => {
    expect((await createOrder(world, { customerPhone })).customerPhone).toBe(dialled);
  });

  test('pasted text loses its invisible marks, and an emoji keeps its joiners', async () => {
    const pasted = {
      code: '\u202aLG-77\u200b\u202c',
      customerName: '\ufeffAda\u00a0Obi 👩\u200d🍳',
    };
    expect(await createOrder(world, pasted)).toMatchObject({
      code: 'LG-77',
      customerName: 'Ada Obi 👩\u200d🍳',
    });
    const invitation = { email: '\u200eAda@Example.test\u200b ', role: 'analyst' };
    expect((await ok(world.admin.post('/staff', invitation))).email).toBe('ada@example.test');
  });

  test.each([null, '', ' \u200b'])('an optional field sent as %j is left out', async (blank) => {
    const bare = { ...orderBody(), customerPhone: undefined, note: undefined };
    const blanks = { customerPhone: blank, scheduledFor: blank, storeId: blank, note: blank };
    const order = await ok(world.platform.post('/platform/orders', { ...bare, ...blanks }));
    expect(order).toMatchObject({ scheduledFor: null, storeId: null, notes: [] });
    expect(await ok(world.platform.post('/platform/orders', bare))).toEqual(order);

    const { id, name, phone, vehicle } = await onlineRider(world, { rating: 4.5 });
    for (const bank of [blank, { bankCode: blank, accountNumber: blank }]) {
      const profile = { name, phone, vehicle, rating: blank, verticals: blank, bank };
      expect((await ok(world.platform.put(`/platform/riders/${id}`, profile))).rating).toBe(4.5);
    }
  });

  test('an empty filter is no filter', async () => {
    const unfiltered = await ok(world.ops.get('/orders'));
    const emptied = '/orders?status=&vertical=&date=&q=&stuck=&limit=&cursor=';
    expect(await ok(world.ops.get(emptied))).toEqual(unfiltered);
  });

  test('a customerId is any text, on a bill as on an order', async () => {
    const customer = { customerId: 'idp|64f1', customerName: 'Ada Obi' };
    const biller = { category: 'tv', billerName: 'Sky Dish', customerRef: '70123', amount: '9.00' };
    const bill = { id: 'bill-of-idp', ...customer, ...biller };
    expect(await ok(world.platform.post('/platform/bill-payments', bill))).toMatchObject(customer);
    expect(await createOrder(world, customer)).toMatchObject(customer);
  });

  test.each([
    ['0123456789', '0123456789'],
    ['0123456789', '000013'],
    ['GTB 0123456789', '9876543210'],
    ['31926819', '31926819'],
  ])('the bank code %s is refused as an account number', async (bankCode, accountNumber) => {
    const rider = { name: 'Sani', phone: '08030000001', vehicle: 'car' };
    const reply = await world.platform.put('/platform/riders/sani', {
      ...rider,
      bank: { bankCode, accountNumber },
    });
    expectRefusal(reply, 'bank.bankCode', 'looks like an account number');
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
