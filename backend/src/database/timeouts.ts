import { SECOND } from '@delivery-ops/domain';

/** In milliseconds. docs/faults.md lists them for operators. */
export const timeouts = {
  connection: 5 * SECOND,
  lock: 3 * SECOND,
  /** Work that needs longer can `set local statement_timeout` in its transaction. */
  statement: 15 * SECOND,
  /** A node that is cut off in a transaction would otherwise keep its locks. */
  idleTransaction: 10 * SECOND,
  migrationLock: 30 * SECOND,
};
