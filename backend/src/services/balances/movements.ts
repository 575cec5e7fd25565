import type { Earning, LedgerKind, Money, OwnerType } from '@delivery-ops/domain';
import { invalidInput, type Refusal } from '../../core/errors';
import type { Db } from '../../database/database';
import type { Write } from '../../kernel/write';
import { balancesOf } from '../../repositories/balances';
import { insertLedgerEntryIfNew } from '../../repositories/ledger';
import { findStore } from '../../repositories/stores';
import { emitRiderChanged } from '../riders/queries';
import { emitStoreChanged } from '../stores/queries';

interface Payee {
  name: string;
  balance: Money;
  recipientRef: string | null;
  accountLast4: string | null;
}

function noSuch(ownerType: OwnerType): Refusal {
  return invalidInput({ field: 'ownerId', message: `No such ${ownerType}` });
}

export async function findOwner(
  db: Db,
  { ownerType, ownerId }: Pick<Earning, 'ownerType' | 'ownerId'>,
): Promise<Payee> {
  const owner = await balancesOf[ownerType].find(db, { id: ownerId });
  if (!owner) throw noSuch(ownerType);
  return owner;
}

/** The only way that a balance changes. Gives false for an earning that is already there. */
export async function moveBalance(
  write: Write,
  kind: LedgerKind,
  { id, ownerType, ownerId, amount: size }: Earning,
  staffId: string | null = null,
): Promise<boolean> {
  const amount = kind === 'reserve' || kind === 'debit' ? `-${size}` : size;
  const entry = { kind, entityId: id, ownerType, ownerId, amount, staffId, at: write.now };
  if (!(await insertLedgerEntryIfNew(write.db, entry))) return false;
  if (!(await balancesOf[ownerType].add(write.db, { id: ownerId, amount })))
    throw noSuch(ownerType);
  if (ownerType === 'rider') await emitRiderChanged(write, ownerId);
  else await emitStoreChanged(write, await findStore(write.db, { id: ownerId }));
  write.notifyStaff('withdrawals', { topic: 'withdrawals' });
  return true;
}
