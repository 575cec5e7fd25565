import { isDeepStrictEqual } from 'node:util';
import { areaOfEntity, type PaymentType } from '@delivery-ops/domain';
import { derivePayment } from '@delivery-ops/domain/payments/derivation';
import { found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { sweep } from '../../kernel/sweep';
import type { Write } from '../../kernel/write';
import { updateAttempt } from '../../repositories/payment-attempts';
import {
  findHistoryOf,
  findOutdatedPayments,
  type StoredHistory,
} from '../../repositories/payment-history';
import { raiseAlert, resolveAlert } from '../alerts/episodes';
import { openCase } from './cases';
import {
  addLedgerEntry,
  emitPaymentChanged,
  readPayment,
  savePayment,
  type Payment,
  type Payments,
} from './records';

export interface RecomputeResult {
  /** Whether an attempt reached another state. */
  moved: boolean;
}

/** The record's lock guards its attempts, observations, cases and ledger entries too. */
export function lockPayment<Type extends PaymentType>(
  { settings: { currency } }: { settings: { currency: string } },
  { db }: Write,
  key: { entityType: Type; entityId: string },
): Promise<Payments[Type]> {
  return readPayment(db, key, { currency, lock: true }) as Promise<Payments[Type]>;
}

export async function readHistory({ db }: Write, record: Payment): Promise<StoredHistory> {
  return found(await findHistoryOf[record.entityType](db, { id: record.id }), 'payment');
}

/** Stores what follows from a locked record's history. Call it after adding anything to that. */
export async function recomputePayment(
  write: Write,
  record: Payment,
  knownHistory?: StoredHistory,
): Promise<RecomputeResult> {
  const { entityType, id: entityId } = record;
  const history = knownHistory ?? (await readHistory(write, record));
  const derived = derivePayment(record, history, write.now);

  let moved = false;
  for (const [index, attempt] of derived.attempts.entries()) {
    const stored = history.attempts[index];
    if (isDeepStrictEqual(attempt, stored)) continue;
    const hasSettled = attempt.state !== stored?.state;
    await updateAttempt(write.db, { ...attempt, nextCheckAt: hasSettled ? null : undefined });
    moved ||= hasSettled;
  }
  for (const kind of derived.entries) await addLedgerEntry(write, record, kind);
  for (const { ref, ...details } of derived.cases) {
    await openCase(write, { ref, entityType, entityId }, details);
  }

  const outdated = new Set(history.openAlerts.map(({ category }) => category));
  for (const alert of derived.alerts) {
    if (!outdated.delete(alert.category)) await raiseAlert(write, { ...alert, entityId });
  }
  for (const category of outdated) await resolveAlert(write, category, entityId);

  await savePayment(write.db, derived);
  if (!isDeepStrictEqual(derived.record, record)) await emitPaymentChanged(write, derived.record);
  else write.notifyStaff(areaOfEntity[entityType], { id: entityId });
  return { moved };
}

/** For what time alone changes, such as an attempt that has now been open too long. */
export async function recomputeOutdatedPayments(context: Context): Promise<void> {
  const now = context.clock.now();
  const outdated = await findOutdatedPayments(context.database.db, { now });
  await sweep(context, outdated, async (write, key) =>
    recomputePayment(write, await lockPayment(context, write, key)),
  );
}
