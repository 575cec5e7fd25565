import { isDeepStrictEqual } from 'node:util';
import { judgeEditedStore, type Store, type StoreProfile } from '@delivery-ops/domain';
import { enforce } from '../../core/errors';
import type { Write } from '../../kernel/write';
import { updateStore, type StoreRow } from '../../repositories/stores';
import { emitStoreChanged } from './queries';

const HISTORY_LENGTH = 20;

const columnsOfField: Record<keyof StoreProfile, (keyof Store)[]> = {
  name: ['name'],
  verticals: ['verticals'],
  address: ['address'],
  phone: ['phone'],
  commissionPct: ['commissionPct'],
  hours: ['hours'],
  documents: ['documents'],
  bank: ['bankCode', 'accountLast4', 'payoutRecipientRef'],
};

/** The fields that were sent, and differ. */
export function changedFields(
  before: Partial<Store>,
  sent: Partial<Store>,
): (keyof StoreProfile)[] {
  const differs = (column: keyof Store): boolean =>
    sent[column] !== undefined && !isDeepStrictEqual(sent[column], before[column]);
  return (Object.keys(columnsOfField) as (keyof StoreProfile)[]).filter((field) =>
    columnsOfField[field].some(differs),
  );
}

/** What a resubmission says that the last one did not. The rest would only undo staff's edits. */
export function changesSinceLastSubmission(sent: Partial<Store>, store: StoreRow): Partial<Store> {
  const last = store.lastSubmission;
  // Some providers give one account a new reference each time, which must not displace staff's.
  const staffChoseAccount = store.payoutRecipientRef !== last.payoutRecipientRef;
  const compared = staffChoseAccount ? { ...sent, payoutRecipientRef: undefined } : sent;
  const columns = changedFields(last, compared).flatMap((field) => columnsOfField[field]);
  return Object.fromEntries(columns.map((column) => [column, sent[column]]));
}

export async function saveChanges(
  write: Write,
  before: StoreRow,
  changes: Partial<Store>,
  by: Store['history'][number]['by'],
): Promise<Store> {
  const after = { ...before, ...changes };
  enforce(judgeEditedStore(after));
  const replacesAccount =
    before.payoutRecipientRef !== null && after.payoutRecipientRef !== before.payoutRecipientRef;
  const entries = [
    after.commissionPct !== before.commissionPct &&
      `Commission from ${before.commissionPct}% to ${after.commissionPct}%`,
    replacesAccount && `Account from •••• ${before.accountLast4} to •••• ${after.accountLast4}`,
  ].flatMap((change) => (change ? { change, by, at: write.now } : []));
  const row = await updateStore(write.db, {
    ...changes,
    id: before.id,
    version: before.version + 1,
    history: [...before.history, ...entries].slice(-HISTORY_LENGTH),
    bankChangedAt: replacesAccount ? write.now : undefined,
  });
  // Its orders show the name.
  if (after.name !== before.name) write.notifyStaff('orders', { topic: 'orders' });
  return emitStoreChanged(write, row);
}
