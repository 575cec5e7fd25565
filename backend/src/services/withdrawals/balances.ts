import { type Earning, type Money, type OwnerType } from '@delivery-ops/domain';
import { found, invalidInput, Refusal } from '../../core/errors';
import type { Db } from '../../database/database';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { balancesOf } from '../../repositories/balances';
import { findLedgerEntry, insertLedgerEntryIfNew } from '../../repositories/ledger';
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

/** The only way that a balance changes. A record makes each kind of move once: a repeat gives false. */
export async function moveBalance(
  write: Write,
  kind: 'earning' | 'reserve' | 'release',
  { id, ownerType, ownerId, amount: size }: Earning,
  staffId?: string,
): Promise<boolean> {
  const amount = kind === 'reserve' ? `-${size}` : size;
  const entry = { kind, entityId: id, ownerType, ownerId, amount, staffId, at: write.now };
  if (!(await insertLedgerEntryIfNew(write.db, entry))) return false;
  if (!(await balancesOf[ownerType].add(write.db, { id: ownerId, amount })))
    throw noSuch(ownerType);
  if (ownerType === 'rider') await emitRiderChanged(write, ownerId);
  else await emitStoreChanged(write, await findStore(write.db, { id: ownerId }));
  write.notifyStaff('withdrawals', { topic: 'withdrawals' });
  return true;
}

export function isSameClaim(
  kept: Record<keyof Omit<Earning, 'id'>, string>,
  sent: Earning,
): boolean {
  return (
    kept.ownerType === sent.ownerType &&
    kept.ownerId === sent.ownerId &&
    kept.amount === sent.amount
  );
}

export function receiveEarning(context: Context, earning: Earning): Promise<{ balance: Money }> {
  return transact(context, async (write) => {
    if (!(await moveBalance(write, 'earning', earning))) {
      const kept = await findLedgerEntry(write.db, { kind: 'earning', entityId: earning.id });
      if (!isSameClaim(found(kept, 'earning'), earning)) {
        throw new Refusal('id_taken', `Another earning already has the id ${earning.id}`);
      }
    }
    const { balance } = await findOwner(write.db, earning);
    return { balance };
  });
}
