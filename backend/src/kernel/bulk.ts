import type { BulkReply, BulkResult } from '@delivery-ops/domain';
import { Refusal } from '../core/errors';
import { databaseTroubleOf, isLockTimeout } from '../database/failures';
import type { Context } from './context';
import { refuseIfKeyUsed, requestKeyOf, withReplay } from './idempotency';
import { transactAsStaff, type Actor } from './write';

/** A refusal, or a lock that others hold, is the record's result. Any other failure is thrown. */
export async function resultOf(id: string, act: () => Promise<unknown>): Promise<BulkResult> {
  try {
    await act();
    return { id, ok: true };
  } catch (error) {
    if (error instanceof Refusal) return { id, ok: false, message: error.message };
    if (isLockTimeout(error)) return { id, ok: false, message: databaseTroubleOf(error) };
    throw error;
  }
}

/**
 * Does a single record's action to each item in turn, so the earlier of two rivals wins. Each
 * commits on its own, under its own key, so a call that was cut short can be sent again.
 */
export async function actOnEach<Item extends { id: string }>(
  context: Context,
  actor: Actor,
  items: readonly Item[],
  act: (actor: Actor, item: Item) => Promise<unknown>,
): Promise<BulkReply> {
  const { staff, requestKey: callKey } = actor;
  await refuseIfKeyUsed(context, callKey);

  const results: BulkResult[] = [];
  for (const [index, item] of items.entries()) {
    const requestKey =
      callKey && requestKeyOf(staff.id, `${callKey.keyDigest}/${index}`, callKey.requestDigest);
    const actOnce = () =>
      withReplay(context, requestKey, () => act({ ...actor, requestKey }, item));
    results.push(await resultOf(item.id, actOnce));
  }
  return transactAsStaff(context, actor, () => ({ results }));
}
