import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { ChannelListener } from './database';

const RECONNECT_MS = 500;

/** Holds a LISTEN connection of its own, and makes a new one whenever it breaks. */
export async function listenOn(
  config: pg.ClientConfig,
  channel: string,
  listener: ChannelListener,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let client: pg.Client;

  async function connect(): Promise<void> {
    const next = new pg.Client({ ...config, keepAlive: true });
    client = next;
    next.on('error', () => void next.end());
    next.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await next.connect();
    await next.query(`listen ${pg.escapeIdentifier(channel)}`);
    next.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    await sleep(RECONNECT_MS, undefined, { ref: false });
    if (!isStopped) await connect().then(() => listener.onGap(), reconnect);
  }

  await connect();
  return async () => {
    isStopped = true;
    await client.end();
  };
}
