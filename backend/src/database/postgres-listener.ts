import pg from 'pg';
import type { ChannelListener } from './database';

const BEAT_MS = 500;
/** Counted in beats and not timed, so that a stall of this process is not blamed on the server. */
const SILENT_BEATS = 6;

/**
 * Holds a LISTEN connection of its own, and makes a new one whenever it breaks. It keeps asking
 * for a sign of life, since a server that has frozen or been cut off closes nothing.
 */
export async function listenOn(
  config: pg.ClientConfig,
  channel: string,
  listener: ChannelListener,
  setSilent: (isSilent: boolean) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let beatsUnanswered = 0;

  function hangUp(): void {
    client?.connection.stream.destroy();
    client = undefined;
  }

  async function connect(): Promise<void> {
    const next = (client = new pg.Client({ ...config, application_name: 'delivery-ops listener' }));
    next.on('error', () => client === next && hangUp());
    next.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await next.connect();
    await next.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async function reconnect(): Promise<void> {
    await connect();
    setSilent(false);
    listener.onGap();
  }

  function beat(): void {
    beatsUnanswered += 1;
    if (beatsUnanswered === 1) {
      void (client?.query('select') ?? reconnect())
        .catch(hangUp)
        .finally(() => (beatsUnanswered = 0));
    } else if (beatsUnanswered > SILENT_BEATS) {
      setSilent(true);
      hangUp();
    }
  }

  await connect();
  const beating = setInterval(beat, BEAT_MS).unref();
  return async () => {
    clearInterval(beating);
    await client?.end();
  };
}
