import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pLimit from 'p-limit';
import type pg from 'pg';
import { drizzleOptions, type Database, type Db } from './database';
import { isLockTimeout } from './failures';
import { timeouts } from './timeouts';

/** Enough to wait behind several of our own writes to the same record. */
const BRIEF_LOCK_WAIT_MS = 100;
const WAITING_SHARE_OF_POOL = 0.3;

/** So that the driver's failures here are told apart from our own, as in any query. */
const failAs =
  (statement: string) =>
  (cause: Error): never => {
    throw new DrizzleQueryError(statement, [], cause);
  };

/**
 * A transaction that meets a held lock is rolled back, and begun again among the few that may wait.
 * So however many requests want one held record, the rest of the pool serves all the others.
 */
export function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const limitLockWaiters = pLimit(Math.ceil(pool.options.max * WAITING_SHARE_OF_POOL));

  // One handle per connection, so that statements prepared on it outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, Db>();
  function handleOf(client: pg.PoolClient): Db {
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    return handle;
  }

  async function run<Result>(
    work: (db: Db) => Promise<Result>,
    lockWaitMs: number,
  ): Promise<Result> {
    const client = await pool.connect().catch(failAs('begin'));
    let isBroken = false;
    try {
      // To PostgreSQL, 0 means for ever.
      const lockTimeout = Math.max(1, Math.round(lockWaitMs));
      await client.query(`begin; set local lock_timeout = ${lockTimeout}`).catch(failAs('begin'));
      const result = await work(handleOf(client));
      await client.query('commit').catch(failAs('commit'));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return (work) =>
    run(work, BRIEF_LOCK_WAIT_MS).catch((error: unknown) => {
      if (!isLockTimeout(error)) throw error;
      const deadline = performance.now() + timeouts.lock;
      return limitLockWaiters(() => run(work, deadline - performance.now()));
    });
}
