import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { drizzleOptions, type Database } from './database';
import { migrationsFolder, refuseNewerDatabase } from './migrations';
import { PoolSockets } from './pool-sockets';
import { refuseTransactionPooling } from './pooler';
import { listenOn } from './postgres-listener';
import { transactionsOn } from './postgres-transactions';
import { timeouts } from './timeouts';

const MIGRATION_LOCK = 7_460_001;

/** Sent as statements, since a pooler refuses them as a connection's parameters. */
const SET_TIMEOUTS = `
  set lock_timeout = ${timeouts.lock};
  set statement_timeout = ${timeouts.statement};
  set idle_in_transaction_session_timeout = ${timeouts.idleTransaction}`;

/** A migration takes as long as its data needs, and other nodes wait for it. */
const BEGIN_MIGRATING = `
  set statement_timeout = 0;
  set lock_timeout = 0;
  select pg_advisory_lock(${MIGRATION_LOCK});
  set lock_timeout = ${timeouts.migrationLock}`;

/** A broken connection fails the query that uses it. Unheard, its event would end the process. */
const ignore = (): void => undefined;

export function openPostgres(url: string, poolSize = 10): Database {
  const config = { connectionString: url, connectionTimeoutMillis: timeouts.connection };
  const sockets = new PoolSockets();
  const hooks = {
    stream: sockets.open,
    onConnect: (client: pg.ClientBase) => client.on('error', ignore).query(SET_TIMEOUTS),
  };
  const pool = new pg.Pool({ ...config, ...hooks, max: poolSize });
  pool.on('error', ignore);

  return {
    db: drizzle(pool, drizzleOptions),
    transaction: transactionsOn(pool),
    listen: (channel, listener) => listenOn(config, channel, listener, sockets.setSilent),

    async migrate() {
      await refuseTransactionPooling(config);
      const client = await pool.connect();
      try {
        await client.query(BEGIN_MIGRATING);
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
