import type { BulkBillAction, BulkResult } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { refuseIfKeyUsed, requestKeyOf, withReplay } from '../../kernel/idempotency';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { actOnBill } from './actions';

/** Each bill commits on its own, under its own key, so a call cut short can be sent again. */
export async function actOnBills(
  context: Context,
  actor: Actor,
  { action, items }: BulkBillAction,
): Promise<{ results: BulkResult[] }> {
  const callKey = actor.requestKey;
  await refuseIfKeyUsed(context, callKey);

  const results = await Promise.all(
    items.map(async (item, place): Promise<BulkResult> => {
      const requestKey =
        callKey && requestKeyOf(actor.staff.id, `${callKey.keyDigest}/${place}`, [action, item]);
      try {
        const act = () => actOnBill(context, { ...actor, requestKey }, action, item);
        await withReplay(context, requestKey, act);
        return { id: item.id, ok: true };
      } catch (error) {
        if (error instanceof Refusal) return { id: item.id, ok: false, message: error.message };
        throw error;
      }
    }),
  );
  return transactAsStaff(context, actor, () => Promise.resolve({ results }));
}
