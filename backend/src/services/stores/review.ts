import {
  judgeReview,
  judgeStoreVersion,
  reviewSteps,
  type Store,
  type StoreReview,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type AuditedAction } from '../../kernel/write';
import { lockStore, updateStore } from '../../repositories/stores';
import { resolveAlert } from '../alerts/episodes';
import { emitStoreChanged } from './queries';

export function reviewStore(
  context: Context,
  actor: Actor,
  id: string,
  { decision, note, version }: StoreReview,
): Promise<Store> {
  return transactAsStaff(context, actor, async (write) => {
    const store = found(await lockStore(write.db, { id }), 'store');
    enforce(judgeReview(decision, store));
    enforce(judgeStoreVersion(store, version));

    const { to } = reviewSteps[decision];
    const row = await updateStore(write.db, {
      id,
      reviewStatus: to,
      reviewNote: note ?? null,
      version: store.version + 1,
    });
    await resolveAlert(write, 'storeSubmitted', id);
    write.audit(reviewAudit(store, { decision, note }));
    // Its orders show whether it is suspended.
    if ([store.reviewStatus, to].includes('suspended'))
      write.notifyStaff('orders', { topic: 'orders' });
    return emitStoreChanged(write, row);
  });
}

export function reviewAudit(
  { id, name }: Pick<Store, 'id' | 'name'>,
  { decision, note }: StoreReview,
): AuditedAction {
  const done = `${reviewSteps[decision].done} ${name}`;
  const detail = note ? `${done}: ${note}` : done;
  return { action: `store.${decision}`, entityType: 'store', entityId: id, detail };
}
