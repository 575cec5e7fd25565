import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { drizzleOptions, type Database, type Db } from './database';
import { migrationsFolder, refuseNewerDatabase } from './migrations';
import { PoolSockets } from './outage';
import { listenOn } from './postgres-listener';

const MIGRATION_LOCK = 7_460_001;
/** A node that is cut off in a transaction would keep its locks and hold up the change feed. */
const END_ABANDONED_TRANSACTIONS = "set idle_in_transaction_session_timeout = '10s'";

/** A broken connection fails the query that uses it. Unheard, its event would end the process. */
const ignore = (): void => undefined;

export function openPostgres(url: string, poolSize = 10): Database {
  const config = { connectionString: url, connectionTimeoutMillis: 5000 };
  const sockets = new PoolSockets();
  const hooks = {
    stream: sockets.open,
    onConnect: (client: pg.ClientBase) =>
      client.on('error', ignore).query(END_ABANDONED_TRANSACTIONS),
  };
  const pool = new pg.Pool({ ...config, ...hooks, max: poolSize });
  pool.on('error', ignore);

  // One handle per connection, so that statements prepared on it outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, Db>();
  function handleOf(client: pg.PoolClient): Db {
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    return handle;
  }

  return {
    db: drizzle(pool, drizzleOptions),

    async transaction(work) {
      const client = await pool.connect();
      let isBroken = false;
      try {
        await client.query('begin');
        const result = await work(handleOf(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },

    listen: (channel, listener) => listenOn(config, channel, listener, sockets.setSilent),

    async migrate() {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder });
        await refuseNewerDatabase(drizzle(client));
      } finally {
        // Closing the connection frees the lock.
        client.release(true);
      }
    },

    close: () => pool.end(),
  };
}
