// Runs the demo on the local network and, once it is ready, Expo with its QR code.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { root } from './npm.js';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

const candidates = Object.values(networkInterfaces())
  .flat()
  .map(({ address }) => address)
  .filter((address) => PRIVATE_ADDRESS.test(address));
const address = process.env.LAN_ADDRESS ?? (candidates.length === 1 ? candidates[0] : undefined);
if (!address) {
  console.error("Set LAN_ADDRESS to this computer's address on the phone's network.");
  if (candidates.length > 0) console.error(`It has these: ${candidates.join(', ')}`);
  process.exit(1);
}

const expo = createRequire(join(root, 'mobile/package.json')).resolve('expo/bin/cli');
const children = [];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/**
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} options
 */
function run(args, options) {
  const child = spawn(process.execPath, args, options).on('exit', (status) => {
    process.exitCode ??= status ?? 0;
    stopAll();
  });
  children.push(child);
  return child;
}

const demo = run(
  ['--import=tsx', 'cli/src/main.ts', 'demo', '--lan', address, ...process.argv.slice(2)],
  { cwd: root, stdio: ['ignore', 'pipe', 'inherit'] },
);

for await (const line of createInterface({ input: demo.stdout })) {
  console.log(line);
  const origin = /ready at (\S+)/.exec(line)?.[1];
  if (origin) {
    run([expo, 'start', '--port=8081'], {
      cwd: join(root, 'mobile'),
      env: { ...process.env, EXPO_PUBLIC_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: address },
      stdio: 'inherit',
    });
  }
}
