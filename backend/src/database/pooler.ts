import { once } from 'node:events';
import pg from 'pg';
import { timeouts } from './timeouts';

const CHANNEL = 'delivery_ops_probe';

/**
 * In transaction mode a pooler loses notifications, settings and the migration's lock, and reports
 * none of it. It shows by a notification that never arrives.
 */
export async function refuseTransactionPooling(config: pg.ClientConfig): Promise<void> {
  const [listener, sender] = [new pg.Client(config), new pg.Client(config)];
  try {
    await listener.connect();
    await sender.connect();
    await listener.query(`listen ${CHANNEL}`);
    const signal = AbortSignal.timeout(timeouts.connection);
    const notification = once(listener, 'notification', { signal }).catch(() => undefined);
    await sender.query(`notify ${CHANNEL}`);
    if (await notification) return;
    throw new Error(
      'It is behind a pooler in transaction mode, such as PgBouncer, which drops notifications. Set pool_mode = session, or connect to PostgreSQL itself',
    );
  } finally {
    await Promise.all([listener.end(), sender.end()]);
  }
}
