import { randomUUID } from 'node:crypto';
import {
  judgeReview,
  judgeStoreVersion,
  reviewSteps,
  storeFieldLabels,
  type Store,
  type StoreEdit,
  type StoreProfile,
  type StoreReview,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type AuditedAction } from '../../kernel/write';
import { lockStore, updateStore } from '../../repositories/stores';
import { resolveAlert } from '../alerts/episodes';
import { changedFields, saveChanges } from './changes';
import { addForReview, storableOf } from './intake';
import { emitStoreChanged, readStore } from './queries';

export async function createStore(
  context: Context,
  actor: Actor,
  profile: StoreProfile,
): Promise<Store> {
  const fields = await storableOf(context, profile, profile.name);
  return transactAsStaff(context, actor, async (write) => {
    const id = randomUUID();
    const row = await addForReview(write, id, fields);
    const detail = `Created ${fields.name}`;
    write.audit({ action: 'store.create', entityType: 'store', entityId: id, detail });
    return emitStoreChanged(write, row);
  });
}

export async function editStore(
  context: Context,
  actor: Actor,
  id: string,
  { version, ...edits }: StoreEdit,
): Promise<Store> {
  const name = edits.name ?? (await readStore(context.database.db, id)).name;
  const fields = await storableOf(context, edits, name);
  return transactAsStaff(context, actor, async (write) => {
    const store = found(await lockStore(write.db, { id }), 'store');
    enforce(judgeStoreVersion(store, version));
    const changed = changedFields(store, fields);
    if (changed.length === 0) return store;

    const detail = `Edited ${store.name}: ${changed.map((field) => storeFieldLabels[field]).join(', ')}`;
    write.audit({ action: 'store.edit', entityType: 'store', entityId: id, detail });
    return saveChanges(write, store, fields, 'staff');
  });
}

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
