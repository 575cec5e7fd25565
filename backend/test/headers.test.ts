import { expect, test } from 'vitest';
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
