import { DrizzleQueryError } from 'drizzle-orm';
import { errorOf } from '../core/thrown';

const UNREACHABLE = 'The database cannot be reached';

/** By PostgreSQL's error code, or by Node's for a connection that failed. */
const transientErrors: [code: RegExp, description: string][] = [
  [/^(080|57P0|53300|25P03)/, UNREACHABLE],
  [/^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EADDRNOTAVAIL)/, UNREACHABLE],
  [/^(55P03|40P01)/, 'Other work is holding this record'],
  [/^57014/, 'The database took too long'],
  [/^53100/, "The database's disk is full"],
  [/^25006/, 'The database is read-only'],
];

/** When pg loses a connection or cannot get one, its query fails with a bare error that has no code. */
function isLostConnection(thrown: unknown): boolean {
  const isBare = thrown instanceof DrizzleQueryError && thrown.cause?.constructor === Error;
  return isBare && !errorOf(thrown).code;
}

/**
 * What is wrong with the database, when the request was sound and may be repeated. If the trouble
 * cut a commit short, it may have committed.
 */
export function databaseTroubleOf(thrown: unknown): string | undefined {
  if (isLostConnection(thrown)) return UNREACHABLE;
  const { code = '' } = errorOf(thrown);
  return transientErrors.find(([codes]) => codes.test(code))?.[1];
}

export const isLockTimeout = (thrown: unknown): boolean => errorOf(thrown).code === '55P03';
export const isMissingTable = (thrown: unknown): boolean => errorOf(thrown).code === '42P01';
