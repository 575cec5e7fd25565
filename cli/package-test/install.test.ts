import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAt } from '../../sandbox/test/sign-in';
import { guide } from '../test/support/guides';
import {
  emptyDatabaseUrl,
  LISTENING,
  root,
  settingsFor,
  startProcess,
} from '../test/support/serve';

if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server');

const deploying = guide('deploying.md').examples;
const platform = guide('platform.md').examples;
let folder;

// As an operator's shell would be: without what npm and Vitest add for the checkout.
const ownVariables = Object.entries(process.env).filter(
  ([name]) => !/^(npm_(package|config_local|lifecycle|command)|NODE_ENV)/.test(name),
);
const inFolder = (env) => ({ cwd: folder, env: { ...Object.fromEntries(ownVariables), ...env } });
const shell = async (scripts, env) =>
  (await promisify(execFile)('sh', ['-ec', scripts.join('\n')], inFolder(env))).stdout;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'delivery-ops-package-'));
  await shell(['cd "$CHECKOUT"', 'npm pack --pack-destination "$OLDPWD"'], { CHECKOUT: root });
  await shell(deploying['1. Install']);
});

afterAll(() => rm(folder, { recursive: true }));

test('following the guides takes an order from intake to completed, and restores it', async () => {
  const env = await settingsFor();
  const [setUp, serve] = deploying['4. First admin, platform key, start'];
  const PLATFORM_KEY = (await shell([setUp, 'echo "$PLATFORM_KEY"'], env))
    .trim()
    .split('\n')
    .at(-1);
  const server = await startProcess('sh', ['-c', serve], inFolder(env), LISTENING);

  const [[, preamble], ...sections] = Object.entries(platform).filter(([, all]) => all.length > 0);
  const call = (scripts) => shell([...preamble, ...scripts], { ...env, PLATFORM_KEY });
  const ada = await signInAt(server.origin, 'ada@example.com');
  const params = { id: 'order-1' };
  for (const [heading, scripts] of sections) {
    if (heading === 'Finishing an order') {
      await ada('assignOrder', { params, body: { riderId: 'rider-1' } });
    }
    await call(scripts);
  }
  const order = await ada('getOrder', { params });
  expect(order).toMatchObject({ status: 'completed', paymentState: 'paid' });
  const { nextCursor } = JSON.parse(await call(platform['The change feed']));

  const RESTORED_DATABASE_URL = await emptyDatabaseUrl();
  await shell(deploying['Backup and restore'], { ...env, RESTORED_DATABASE_URL });
  expect(await server.stop()).toBe(0);
  const restored = inFolder({ ...env, DATABASE_URL: RESTORED_DATABASE_URL });
  await startProcess('sh', ['-c', serve], restored, LISTENING);
  expect(await ada('getOrder', { params })).toEqual(order);

  await call([platform['New orders'][0].replace('order-1', 'after-restore')]);
  await expect
    .poll(() => call([`platform GET '/changes?cursor=${nextCursor}'`]), { timeout: 15_000 })
    .toContain('after-restore');
});

test('each command has help, and none but the demo loads the sandbox', async () => {
  for (const command of ['demo', 'serve', 'admin', 'key']) {
    const help = await shell([`node_modules/.bin/delivery-ops ${command} --help`]);
    expect(help).toContain(`Usage: delivery-ops ${command}`);
  }

  const loaded = new Set([await realpath(join(folder, 'node_modules/.bin/delivery-ops'))]);
  for (const file of loaded) {
    const code = await readFile(file, 'utf8');
    expect(/^\/\/ sandbox\/|from "oidc-provider"/m.test(code), file).toBe(false);
    for (const [, path] of code.matchAll(/^(?:import|} from) "(\.[^"]+)";$/gm)) {
      loaded.add(join(dirname(file), path));
    }
  }
  expect(loaded.size).toBeGreaterThan(1);
});

test('the installed demo serves the app, its files and the API reference, without Expo', async () => {
  const installed = await readdir(join(folder, 'node_modules'));
  expect(installed.filter((name) => /^@?(expo|react|metro)/.test(name))).toEqual([]);

  const command = join(folder, 'node_modules/.bin/delivery-ops');
  const { origin } = await startProcess(
    command,
    ['demo'],
    inFolder({ PORT: '0' }),
    /ready at (\S+)\n/,
  );
  const ops = await signInAt(origin, 'ops@example.test');
  expect((await ops('getDashboard', {})).stuckOrders).toBeGreaterThan(0);

  const built = await readdir(join(root, 'mobile/dist'), { recursive: true });
  const files = built.filter((path) => /\.(html|js|css|ttf|png)$/.test(path));
  for (const path of [...files, 'docs', 'docs/json', 'docs/static/swagger-ui-bundle.js']) {
    expect((await fetch(`${origin}/${path}`, { method: 'HEAD' })).status, path).toBe(200);
  }
});
