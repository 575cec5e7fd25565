import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { callbackUrlOf } from '@delivery-ops/backend/services/sign-in/authorization';
import { standInIdentity } from '@delivery-ops/sandbox/identity/provider';
import { choosePort } from '@delivery-ops/sandbox/ports';
import { onTestFinished } from 'vitest';
import { openTestDatabase } from '../../../backend/test/support/database';

export const root = fileURLToPath(new URL('../../..', import.meta.url));
export const cli = ['--import=tsx', 'cli/src/main.ts'];
const { PATH } = process.env;

/** Gives `{ code, stdout, stderr }`, also when the command fails. */
export function runCli(args, env = {}) {
  return promisify(execFile)(process.execPath, [...cli, ...args], {
    cwd: root,
    env: { PATH, ...env },
  })
    .then((output) => ({ code: 0, ...output }))
    .catch((failure) => failure);
}

/** Starts a process for this test, and waits until its output matches `ready`. */
export async function startProcess(command, args, options, ready) {
  const child = spawn(command, args, options);
  const exited = once(child, 'exit');
  onTestFinished(() => child.kill('SIGKILL'));
  let output = '';
  let match;
  await new Promise((resolve, reject) => {
    const hear = (chunk) => {
      output += chunk;
      if ((match ??= ready.exec(output))) resolve();
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    exited.then(() => reject(new Error(`It exited early:\n${output}`)));
  });
  const stop = async (signal = 'SIGTERM') => (child.kill(signal), (await exited)[0]);
  return { origin: match[1], stop, output: () => output };
}

export const LISTENING = /listening at (http:[^"]+)"/;

export function startCli(args, env, ready) {
  const options = { cwd: root, env: { PATH, ...env } };
  return startProcess(process.execPath, [...cli, ...args], options, ready);
}

export const startServe = (env) => startCli(['serve'], env, LISTENING);

export async function emptyDatabaseUrl() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  return database.url;
}

/** Has only empty statements. A test that pays brings a provider of its own. */
async function startIdlePaymentProvider() {
  const idle = createServer((_request, reply) => reply.end('{"items":[]}')).listen(0, '127.0.0.1');
  await once(idle, 'listening');
  onTestFinished(() => void idle.close());
  return `http://127.0.0.1:${idle.address().port}`;
}

/** Valid settings for `serve`, with a database and an identity provider that last for this test. */
export async function settingsFor(databaseUrl, publicUrl) {
  const provider = createServer().listen(0, '127.0.0.1');
  await once(provider, 'listening');
  onTestFinished(() => void provider.close());
  const DATABASE_URL = databaseUrl ?? (await emptyDatabaseUrl());
  const PORT = String(await choosePort('127.0.0.1'));
  const PUBLIC_URL = publicUrl ?? `http://127.0.0.1:${PORT}`;
  const issuer = `http://127.0.0.1:${provider.address().port}`;
  const { settings, listener } = standInIdentity(issuer, callbackUrlOf(PUBLIC_URL));
  provider.on('request', listener);
  return {
    DATABASE_URL,
    PORT,
    PUBLIC_URL,
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: settings.clientId,
    OIDC_CLIENT_SECRET: settings.clientSecret,
    PAYMENTS_URL: await startIdlePaymentProvider(),
    PAYMENTS_KEY: 'made-up',
    PAYMENTS_CALLBACK_SECRET: `whsec_${'A'.repeat(32)}`,
    CURRENCY: 'NGN',
    TIME_ZONE: 'Africa/Lagos',
  };
}
