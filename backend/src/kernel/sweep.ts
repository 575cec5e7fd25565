import { databaseTroubleOf, isLockTimeout } from '../database/failures';
import type { Context } from './context';
import { transact, type Write } from './write';

/**
 * Gives each record a transaction of its own. One that is locked, or fails, is left to the next sweep.
 * Only trouble with the whole database ends this one.
 */
export async function sweep<Item>(
  context: Context,
  items: readonly Item[],
  work: (write: Write, item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) {
    try {
      await transact(context, (write) => work(write, item));
    } catch (err) {
      if (databaseTroubleOf(err) && !isLockTimeout(err)) throw err;
      context.log.error({ err }, 'A sweep passed over a record');
    }
  }
}
