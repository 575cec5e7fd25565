import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { routes } from '@delivery-ops/domain';
import { expect, onTestFinished, test } from 'vitest';
import { serveEnvironment } from '../src/settings';
import { guide } from './support/guides';
import { runCli } from './support/serve';

test('serve names every missing or wrong setting at once, and repeats no value', async () => {
  const { code, stderr } = await runCli(['serve'], {
    DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/db',
    PUBLIC_URL: 'http://ops.example.test',
    OIDC_ISSUER: 'login.example.test',
    OIDC_CLIENT_ID: '  ',
    PAYMENTS_URL: 'http://127.0.0.1.example.test',
    STAFF_RATE_LIMIT: '0',
    TIME_ZONE: 'Lagos',
    PORT: 'eighty',
    WEBHOOK_URL: 'https://user:hunter2@platform.example.test/changes',
    TRUSTED_PROXIES: 'true',
    MAP_TILES_URL: 'https://{s}.tiles.example.test/{z}/{x}/{y}.png',
  });
  expect(code).toBe(1);
  expect(stderr).not.toContain('hunter2');
  expect(stderr).toContain('PUBLIC_URL: Use https');
  expect(stderr).toContain('MAP_TILES_URL: Use one host');
  expect(stderr).toContain('WEBHOOK_URL: Leave out the user');
  expect(stderr).toContain('PAYMENTS_URL: Use https');
  expect(stderr).toContain('STAFF_RATE_LIMIT: Use a whole number');
  for (const name of ['OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET', 'CURRENCY', 'WEBHOOK_SECRET']) {
    expect(stderr).toContain(`${name}: Not set`);
  }
  for (const name of ['DATABASE_URL', 'OIDC_ISSUER', 'TIME_ZONE', 'PORT', 'TRUSTED_PROXIES']) {
    expect(stderr).toContain(`${name}: Use`);
  }
});

test('the demo says plainly that its port is taken', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());
  const { port } = holder.address();
  const { code, stderr } = await runCli(['demo'], { PORT: port });
  expect(code).toBe(1);
  expect(stderr).toBe(`Port ${port} on 127.0.0.1 is taken. Set PORT to another.\n`);
});

test('the demo says plainly that the disk is full', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-ops-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { code, stderr } = await runCli(['demo', '--data', folder], {
    PORT: '0',
    NODE_OPTIONS: '--import=tsx --import=./cli/test/support/full-disk.ts',
  });
  expect([code, stderr]).toEqual([1, 'No space left on device\n']);
});

test('the guides cover every setting and every platform route', () => {
  for (const name of Object.keys(serveEnvironment.shape)) {
    expect(guide('deploying.md').text).toContain(`| \`${name}\``);
  }
  for (const { method, path } of Object.values(routes).filter((it) => it.access === 'platform')) {
    expect(guide('platform.md').text).toContain(`\`${method} ${path}\``);
  }
});
