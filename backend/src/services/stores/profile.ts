import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { judgeEditedStore, type Store, type StoreProfile } from '@delivery-ops/domain';
import { enforce, found, invalidInput, Refusal } from '../../core/errors';
import { insertStoreIfNew, lockStore, updateStore, type StoreRow } from '../../repositories/stores';
import { raiseAlert } from '../alerts';
import { registerBankAccount, type PayoutAccount } from '../bank-accounts';
import type { Context } from '../context';
import { staffWrite, write, type Actor, type Write } from '../write';
import { publishStore, searchKeysOfName } from './reading';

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
  const fields = await storableOf(context, profile);
  return staffWrite(context, actor, async (opened) => {
    const id = randomUUID();
    const row = await addForReview(opened, id, fields);
    const detail = `Created ${fields.name}`;
    await opened.audit({ action: 'store.create', entityType: 'store', entityId: id, detail });
    return publishStore(opened, row);
  });
}

export async function editStore(
  context: Context,
  actor: Actor,
  id: string,
  edits: Partial<StoreProfile>,
): Promise<Store> {
  const fields = await storableOf(context, edits);
  return staffWrite(context, actor, async (opened) => {
    const store = found(await lockStore(opened.db, { id }), 'store');
    const changed = changedColumns(store, fields);
    if (changed.length === 0) return store;

    const detail = `Edited ${store.name}: ${changed.map((column) => editable[column]).join(', ')}`;
    await opened.audit({ action: 'store.edit', entityType: 'store', entityId: id, detail });
    return saveChanges(opened, store, fields);
  });
}

export async function submitStore(
  context: Context,
  id: string,
  profile: StoreProfile,
): Promise<Store> {
  const fields = await storableOf(context, profile);
  return write(context, async (opened) => {
    const added = await addForReview(opened, id, fields);
    if (added) return publishStore(opened, added);

    const store = found(await lockStore(opened.db, { id }), 'store');
    if (store.reviewStatus === 'rejected') {
      throw new Refusal('wrong_state', `${store.name} was rejected and cannot be submitted again`);
    }
    if (store.reviewStatus === 'changesRequested') {
      await alertReviewers(opened, id, fields.name);
      return saveChanges(opened, store, { ...fields, reviewStatus: 'pendingReview' });
    }
    return changedColumns(store, fields).length === 0 ? store : saveChanges(opened, store, fields);
  });
}

async function storableOf<Profile extends Partial<StoreProfile>>(
  context: Context,
  { bank, ...fields }: Profile,
): Promise<Storable<Profile>> {
  const insecure = fields.documents?.findIndex(({ url }) => !/^https:/i.test(url)) ?? -1;
  if (insecure >= 0 && !context.settings.allowsHttpDocuments) {
    const field = `documents.${insecure}.url`;
    throw invalidInput({ field, message: 'Use a link that starts with https://' });
  }
  return { ...fields, ...(bank && (await registerBankAccount(context, bank))) };
}

/** Gives nothing if the id is in use. */
async function addForReview(
  opened: Write,
  id: string,
  fields: Storable<StoreProfile>,
): Promise<StoreRow | undefined> {
  const row = await insertStoreIfNew(opened.db, {
    ...fields,
    id,
    searchKeys: searchKeysOfName(fields.name),
    reviewStatus: 'pendingReview',
    createdAt: opened.now,
  });
  if (row) await alertReviewers(opened, id, row.name);
  return row;
}

async function alertReviewers(opened: Write, entityId: string, name: string): Promise<void> {
  const message = `${name} is waiting for review.`;
  await raiseAlert(opened, { category: 'storeSubmitted', entityId, message });
}

function changedColumns(store: StoreRow, fields: Partial<StoreRow>): Editable[] {
  return (Object.keys(editable) as Editable[]).filter(
    (column) => fields[column] !== undefined && !isDeepStrictEqual(fields[column], store[column]),
  );
}

async function saveChanges(
  opened: Write,
  store: StoreRow,
  fields: Partial<StoreRow>,
): Promise<Store> {
  enforce(judgeEditedStore({ ...store, ...fields }));
  const hasNewAccount = changedColumns(store, fields).includes('payoutRecipientRef');
  const bankChangedAt = hasNewAccount ? opened.now : undefined;
  const searchKeys = searchKeysOfName(fields.name ?? store.name);
  const row = await updateStore(opened.db, { ...fields, id: store.id, searchKeys, bankChangedAt });
  return publishStore(opened, row);
}
