import { MAX_BILL_ATTEMPTS } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import {
  findAttempt,
  findAttemptsOf,
  type AttemptRow,
  type PaymentKey,
} from '../../repositories/payment-attempts';
import { findPaymentByRefStem } from '../../repositories/payment-history';
import { readPayment, requestFor, type Payment } from './records';

/** An attempt that we made, or else one that a restore may have lost, which has no `state`. */
export type PossibleAttempt = Partial<AttemptRow> &
  Pick<AttemptRow, keyof PaymentKey | 'ref' | 'number' | 'request'>;

/** The same record and number always give the same ref, which the provider pays at most once. */
export function attemptOf(record: Payment, number: number): PossibleAttempt {
  const { entityType, id: entityId, refStem } = record;
  return { entityType, entityId, number, ref: refStem + number, request: requestFor(record) };
}

/** One for each of the record's refs, used or not. */
export async function listPossibleAttempts(
  { database: { db }, settings }: Context,
  key: PaymentKey,
): Promise<PossibleAttempt[]> {
  const record = await readPayment(db, key, settings);
  const made = await findAttemptsOf(db, key);
  const length = key.entityType === 'billPayment' ? MAX_BILL_ATTEMPTS : 1;
  return Array.from(
    { length },
    (_, index) => made.find(({ number }) => number === index + 1) ?? attemptOf(record, index + 1),
  );
}

/** Gives nothing for a ref that belongs to no record. */
export async function findAttemptForRef(
  context: Context,
  ref: string,
): Promise<PossibleAttempt | undefined> {
  const { db } = context.database;
  const made = await findAttempt(db, { ref });
  if (made) return made;
  const owner = await findPaymentByRefStem(db, { refStem: ref.slice(0, -1) });
  return owner && (await listPossibleAttempts(context, owner)).find((one) => one.ref === ref);
}
