import type { Earning, Money } from '@delivery-ops/domain';
import { found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { findLedgerEntry } from '../../repositories/ledger';
import { findOwner, moveBalance } from './movements';

export function isSameMovement(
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
      if (!isSameMovement(found(kept, 'earning'), earning)) {
        throw new Refusal('id_taken', `Another earning already has the id ${earning.id}`);
      }
    }
    const { balance } = await findOwner(write.db, earning);
    return { balance };
  });
}
