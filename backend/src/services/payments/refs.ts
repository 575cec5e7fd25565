import { MAX_BILL_ATTEMPTS } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import {
  findAttempt,
  findAttemptsOf,
  type AttemptRow,
  type PayableKey,
} from '../../repositories/payment-attempts';
import { findPayableByRefStem } from '../../repositories/payment-history';
import { readPayable, requestFor, type Payable } from './records';

/** An attempt that we made, or else one that a restore may have lost, which has no `state`. */
export type PossibleAttempt = Partial<AttemptRow> &
  Pick<AttemptRow, keyof PayableKey | 'ref' | 'number' | 'request'>;

/** The same record and number always give the same ref, which the provider pays at most once. */
export function attemptOf(record: Payable, number: number): PossibleAttempt {
  const { entityType, id: entityId, refStem } = record;
  return { entityType, entityId, number, ref: refStem + number, request: requestFor(record) };
}

/** One for each of the record's refs, used or not. */
export async function listPossibleAttempts(
  { database: { db }, settings }: Context,
  key: PayableKey,
): Promise<PossibleAttempt[]> {
  const record = await readPayable(db, key, settings);
  const made = await findAttemptsOf(db, key);
  const length = key.entityType === 'billPayment' ? MAX_BILL_ATTEMPTS : 1;
  return Array.from(
    { length },
    (_, place) => made.find(({ number }) => number === place + 1) ?? attemptOf(record, place + 1),
  );
}

/** Gives nothing for a ref that belongs to no record. */
export async function findAttemptUnder(
  context: Context,
  ref: string,
): Promise<PossibleAttempt | undefined> {
  const { db } = context.database;
  const made = await findAttempt(db, { ref });
  if (made) return made;
  const owner = await findPayableByRefStem(db, { refStem: ref.slice(0, -1) });
  return owner && (await listPossibleAttempts(context, owner)).find((one) => one.ref === ref);
}
