import { and, eq, getTableColumns } from 'drizzle-orm';
import { rowStatement, statement, type Slots } from '../database/statement';
import { ledgerEntries } from '../database/tables/payments';
import { staffNameOf } from './staff';

type NewEntry = typeof ledgerEntries.$inferInsert;

/** Rejects a second entry of one kind for one record. */
export const insertLedgerEntry = statement((db, slots: Slots<NewEntry>) =>
  db.insert(ledgerEntries).values(slots),
);

export const findLedgerEntry = rowStatement(
  (db, slots: Slots<Pick<NewEntry, 'kind' | 'entityId'>>) =>
    db
      .select({ ...getTableColumns(ledgerEntries), staffName: staffNameOf(ledgerEntries.staffId) })
      .from(ledgerEntries)
      .where(and(eq(ledgerEntries.kind, slots.kind), eq(ledgerEntries.entityId, slots.entityId))),
);
