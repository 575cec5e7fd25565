import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { judgeEditedStore, type Store, type StoreProfile } from '@delivery-ops/domain';
import { enforce, found, invalidInput, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, transact, type Actor, type Write } from '../../kernel/write';
import { insertStoreIfNew, lockStore, updateStore, type StoreRow } from '../../repositories/stores';
import { raiseAlert } from '../alerts/episodes';
import { registerBankAccount, type PayoutAccount } from '../bank-accounts/registration';
import { emitStoreChanged, getStore, searchKeysOfName } from './queries';

type Storable<Profile> = Omit<Profile, 'bank'> & Partial<PayoutAccount>;

/** The columns that an edit can change, in the audit log's words. */
const editable = {
  name: 'name',
  verticals: 'verticals',
  address: 'address',
  phone: 'phone',
  commissionPct: 'commission',
  hours: 'opening hours',
  documents: 'documents',
  payoutRecipientRef: 'bank details',
};
type Editable = keyof typeof editable;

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
    await write.audit({ action: 'store.create', entityType: 'store', entityId: id, detail });
    return emitStoreChanged(write, row);
  });
}

export async function editStore(
  context: Context,
  actor: Actor,
  id: string,
  edits: Partial<StoreProfile>,
): Promise<Store> {
  const name = edits.name ?? (await getStore(context, id)).name;
  const fields = await storableOf(context, edits, name);
  return transactAsStaff(context, actor, async (write) => {
    const store = found(await lockStore(write.db, { id }), 'store');
    const changed = changedColumns(store, fields);
    if (changed.length === 0) return store;

    const detail = `Edited ${store.name}: ${changed.map((column) => editable[column]).join(', ')}`;
    await write.audit({ action: 'store.edit', entityType: 'store', entityId: id, detail });
    return saveChanges(write, store, fields);
  });
}

export async function submitStore(
  context: Context,
  id: string,
  profile: StoreProfile,
): Promise<Store> {
  const fields = await storableOf(context, profile, profile.name);
  return transact(context, async (write) => {
    const added = await addForReview(write, id, fields);
    if (added) return emitStoreChanged(write, added);

    const store = found(await lockStore(write.db, { id }), 'store');
    if (store.reviewStatus === 'rejected') {
      throw new Refusal('wrong_state', `${store.name} was rejected and cannot be submitted again`);
    }
    if (store.reviewStatus === 'changesRequested') {
      await alertReviewers(write, id, fields.name);
      return saveChanges(write, store, { ...fields, reviewStatus: 'pendingReview' });
    }
    return changedColumns(store, fields).length === 0 ? store : saveChanges(write, store, fields);
  });
}

async function storableOf<Profile extends Partial<StoreProfile>>(
  context: Context,
  { bank, ...fields }: Profile,
  name: string,
): Promise<Storable<Profile>> {
  const insecure = fields.documents?.findIndex(({ url }) => !/^https:/i.test(url)) ?? -1;
  if (insecure >= 0 && !context.settings.allowsHttpDocuments) {
    const field = `documents.${insecure}.url`;
    throw invalidInput({ field, message: 'Use a link that starts with https://' });
  }
  return { ...fields, ...(bank && (await registerBankAccount(context, bank, name))) };
}

/** Gives nothing if the id is in use. */
async function addForReview(
  write: Write,
  id: string,
  fields: Storable<StoreProfile>,
): Promise<StoreRow | undefined> {
  const row = await insertStoreIfNew(write.db, {
    ...fields,
    id,
    searchKeys: searchKeysOfName(fields.name),
    reviewStatus: 'pendingReview',
    createdAt: write.now,
  });
  if (row) await alertReviewers(write, id, row.name);
  return row;
}

async function alertReviewers(write: Write, entityId: string, name: string): Promise<void> {
  const message = `${name} is waiting for review.`;
  await raiseAlert(write, { category: 'storeSubmitted', entityId, message });
}

function changedColumns(store: StoreRow, fields: Partial<StoreRow>): Editable[] {
  return (Object.keys(editable) as Editable[]).filter(
    (column) => fields[column] !== undefined && !isDeepStrictEqual(fields[column], store[column]),
  );
}

async function saveChanges(
  write: Write,
  store: StoreRow,
  fields: Partial<StoreRow>,
): Promise<Store> {
  enforce(judgeEditedStore({ ...store, ...fields }));
  const hasNewAccount = changedColumns(store, fields).includes('payoutRecipientRef');
  const bankChangedAt = hasNewAccount && store.payoutRecipientRef ? write.now : undefined;
  const searchKeys = searchKeysOfName(fields.name ?? store.name);
  const row = await updateStore(write.db, { ...fields, id: store.id, searchKeys, bankChangedAt });
  return emitStoreChanged(write, row);
}
