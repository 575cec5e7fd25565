import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { choosePort } from '../src/ports';

const times = (count, make) => Promise.all(Array.from({ length: count }, () => make()));

async function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('chosen ports differ, and stay free while other servers start', async () => {
  const chosen = await times(150, () => choosePort('127.0.0.1'));
  await times(300, () => listenOn(0));
  expect(await Promise.all(chosen.map(listenOn))).toEqual(chosen);
});
