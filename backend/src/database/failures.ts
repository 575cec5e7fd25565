import { errorOf } from '../core/thrown';

const UNREACHABLE = 'The database cannot be reached';

/** By PostgreSQL's error code, or by Node's for a connection that failed. */
const passingTroubles: [code: RegExp, description: string][] = [
  [/^(080|57P0|53300|25P03)/, UNREACHABLE],
  [/^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EADDRNOTAVAIL)/, UNREACHABLE],
  [/^(55P03|40P01)/, 'Other work is holding this record'],
  [/^57014/, 'The database took too long'],
  [/^53100/, "The database's disk is full"],
  [/^25006/, 'The database is read-only'],
];

/** The driver's own errors have no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/**
 * What is wrong with the database, when the request was sound and may be repeated. If the trouble
 * cut a commit short, it may have committed.
 */
export function databaseTroubleOf(thrown: unknown): string | undefined {
  const { code = '', message } = errorOf(thrown);
  if (LOST_CONNECTION.test(message)) return UNREACHABLE;
  return passingTroubles.find(([codes]) => codes.test(code))?.[1];
}

export const isLockTimeout = (thrown: unknown): boolean => errorOf(thrown).code === '55P03';
export const isMissingTable = (thrown: unknown): boolean => errorOf(thrown).code === '42P01';
