import type { Store, StoreProfile } from '@delivery-ops/domain';
import { found, invalidInput, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { insertStoreIfNew, lockStore, updateStore, type StoreRow } from '../../repositories/stores';
import { raiseAlert } from '../alerts/episodes';
import { registerBankAccount, type PayoutAccount } from '../bank-accounts/registration';
import { changedFields, changesSinceLastSubmission, saveChanges } from './changes';
import { emitStoreChanged } from './queries';

type Storable<Profile> = Omit<Profile, 'bank'> & Partial<PayoutAccount>;

export async function submitStore(
  context: Context,
  id: string,
  profile: StoreProfile,
): Promise<Store> {
  const fields = await storableOf(context, profile, profile.name);
  return transact(context, async (write) => {
    const added = await addForReview(write, id, { ...fields, lastSubmission: fields });
    if (added) return emitStoreChanged(write, added);

    const store = found(await lockStore(write.db, { id }), 'store');
    if (store.reviewStatus === 'rejected') {
      throw new Refusal('wrong_state', `${store.name} was rejected and cannot be submitted again`);
    }
    const news = changesSinceLastSubmission(fields, store);
    await updateStore(write.db, { id, lastSubmission: { ...store.lastSubmission, ...fields } });
    if (store.reviewStatus === 'changesRequested') {
      await alertReviewers(write, id, news.name ?? store.name);
      return saveChanges(write, store, { ...news, reviewStatus: 'pendingReview' }, 'platform');
    }
    if (changedFields(store, news).length === 0) return store;
    return saveChanges(write, store, news, 'platform');
  });
}

export async function storableOf<Profile extends Partial<StoreProfile>>(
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
export async function addForReview(
  write: Write,
  id: string,
  fields: Storable<StoreProfile> & { lastSubmission?: Partial<Store> },
): Promise<StoreRow | undefined> {
  const row = await insertStoreIfNew(write.db, {
    ...fields,
    id,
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
