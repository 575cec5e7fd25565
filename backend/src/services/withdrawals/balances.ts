import { type Earning, type Money, type OwnerType } from '@delivery-ops/domain';
import { found, invalidInput, Refusal } from '../../core/errors';
import type { Db } from '../../database/database';
import { balancesOf } from '../../repositories/balances';
import { findLedgerEntry, insertLedgerEntryIfNew } from '../../repositories/ledger';
import { findStore } from '../../repositories/stores';
import type { Context } from '../context';
import { publishRider } from '../riders';
import { publishStore } from '../stores/reading';
import { write, type Write } from '../write';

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
  opened: Write,
  kind: 'earning' | 'reserve' | 'release',
  { id, ownerType, ownerId, amount: size }: Earning,
  staffId?: string,
): Promise<boolean> {
  const amount = kind === 'reserve' ? `-${size}` : size;
  const entry = { kind, entityId: id, ownerType, ownerId, amount, staffId, at: opened.now };
  if (!(await insertLedgerEntryIfNew(opened.db, entry))) return false;
  if (!(await balancesOf[ownerType].add(opened.db, { id: ownerId, amount })))
    throw noSuch(ownerType);
  if (ownerType === 'rider') await publishRider(opened, ownerId);
  else await publishStore(opened, await findStore(opened.db, { id: ownerId }));
  opened.announce('withdrawals', { topic: 'withdrawals' });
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
  return write(context, async (opened) => {
    if (!(await moveBalance(opened, 'earning', earning))) {
      const kept = await findLedgerEntry(opened.db, { kind: 'earning', entityId: earning.id });
      if (!isSameClaim(found(kept, 'earning'), earning)) {
        throw new Refusal('id_taken', `Another earning already has the id ${earning.id}`);
      }
    }
    const { balance } = await findOwner(opened.db, earning);
    return { balance };
  });
}
