import type { Money } from '@delivery-ops/domain';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { preparedRowQuery, type Slot, type Slots } from '../database/prepared-query';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';

type Owners = typeof stores | typeof riders;

const selectPayee = (db: Db, owners: Owners, id: Slot) =>
  db
    .select({
      name: owners.name,
      balance: owners.balance,
      recipientRef: owners.payoutRecipientRef,
      accountLast4: owners.accountLast4,
    })
    .from(owners)
    .where(eq(owners.id, id));

const balanceStatements = (owners: Owners) => ({
  find: preparedRowQuery((db, slots: Slots<{ id: string }>) => selectPayee(db, owners, slots.id)),
  lock: preparedRowQuery((db, slots: Slots<{ id: string }>) =>
    selectPayee(db, owners, slots.id).for('no key update'),
  ),
  add: preparedRowQuery((db, slots: Slots<{ id: string; amount: Money }>) =>
    db
      .update(owners)
      .set({ balance: sql`${owners.balance} + ${slots.amount}` })
      .where(eq(owners.id, slots.id))
      .returning({ id: owners.id }),
  ),
});

export const balancesOf = { store: balanceStatements(stores), rider: balanceStatements(riders) };
