import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createOrder, orderBody } from './support/dispatch';
import { useWorld } from './support/world';

const world = useWorld();

test.each([
  ['a list', 'ops', '/orders', 200],
  ['an export', 'finance', '/bill-payments/export.csv', 200],
  ['a refusal', 'anonymous', '/orders', 401],
  ['an error', 'ops', '/orders/nowhere', 404],
])('%s is never cached or taken for a page', async (_, caller, path, expected) => {
  const { status, headers } = await world[caller].get(path);
  expect(status).toBe(expected);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('a page runs only its own scripts and cannot be framed by another site', async () => {
  const { headers } = await fetch(`${world.url}/docs`);
  expect(headers.get('content-type')).toContain('text/html');
  expect(headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a caller that takes %s gets a list as %s', async (accepted, encoding) => {
  for (let count = 0; count < 5; count++) await createOrder(world);
  const { headers, body } = await world.ops.call('GET', '/orders?limit=5', undefined, {
    'accept-encoding': accepted,
  });
  expect(headers.get('content-encoding')).toBe(encoding);
  expect(body.items).toHaveLength(5);
});

test("an offer of h2c, as Java's client makes, is passed over", async () => {
  const order = orderBody();
  const headers = {
    authorization: `Bearer ${world.platform.token}`,
    'content-type': 'application/json',
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
    'http2-settings': 'AAMAAABk',
  };
  for (const [method, path, body] of [
    ['POST', '/orders', JSON.stringify(order)],
    ['GET', '/changes'],
  ]) {
    const call = request(`${world.url}/api/v1/platform${path}`, { method, headers }).end(body);
    const [reply] = await once(call, 'response');
    expect(reply.statusCode).toBe(200);
    expect(JSON.stringify(await json(reply))).toContain(order.id);
  }
});
