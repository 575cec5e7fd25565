import { judgeReview, reviewSteps, type Store, type StoreReview } from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import { lockStore, updateStore } from '../../repositories/stores';
import { resolveAlert } from '../alerts';
import type { Context } from '../context';
import { staffWrite, type Actor, type Deed } from '../write';
import { publishStore } from './reading';

export function reviewStore(
  context: Context,
  actor: Actor,
  id: string,
  { decision, note }: StoreReview,
): Promise<Store> {
  return staffWrite(context, actor, async (opened) => {
    const store = found(await lockStore(opened.db, { id }), 'store');
    enforce(judgeReview(decision, store));

    const { to } = reviewSteps[decision];
    const row = await updateStore(opened.db, { id, reviewStatus: to, reviewNote: note || null });
    await resolveAlert(opened, 'storeSubmitted', id);
    await opened.audit(reviewDeed(store, { decision, note }));
    return publishStore(opened, row);
  });
}

export function reviewDeed(
  { id, name }: Pick<Store, 'id' | 'name'>,
  { decision, note }: StoreReview,
): Deed {
  const done = `${reviewSteps[decision].done} ${name}`;
  const detail = note ? `${done}: ${note}` : done;
  return { action: `store.${decision}`, entityType: 'store', entityId: id, detail };
}
