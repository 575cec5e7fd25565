import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

/** These end below 32768, where systems begin to hand out ports to whoever asks for any. */
const FIRST_PORT = 26_000;
const PAIRS = 3_000;
const TRIES = 50;

async function occupy(host: string, port: number): Promise<Server> {
  const holder = createServer((caller) => caller.destroy()).listen(port, host);
  await once(holder, 'listening');
  return holder;
}

async function requireFree(host: string, port: number): Promise<number> {
  await once((await occupy(host, port)).close(), 'close');
  return port;
}

/** Holding the next port up, for as long as this process lives, keeps other choosers off the pair. */
async function reserve(host: string, triesLeft: number): Promise<number> {
  const port = FIRST_PORT + 2 * randomInt(PAIRS);
  try {
    (await occupy(host, port + 1)).unref();
    return await requireFree(host, port);
  } catch (error) {
    if (triesLeft === 0) throw error;
    return reserve(host, triesLeft - 1);
  }
}

/**
 * For a server whose address is needed before it listens, or that restarts on the same address.
 * Rejects if the wanted port is taken. Without one, it gives a port that stays free.
 */
export function choosePort(host: string, wanted = 0): Promise<number> {
  return wanted === 0 ? reserve(host, TRIES) : requireFree(host, wanted);
}
