import { and, eq } from 'drizzle-orm';
import { rowStatement, statement, type Slots } from '../database/statement';
import { ledgerEntries } from '../database/tables/payments';

type NewEntry = typeof ledgerEntries.$inferInsert;

/** Rejects a second entry of one kind for one record. */
export const insertLedgerEntry = statement((db, slots: Slots<NewEntry>) =>
  db.insert(ledgerEntries).values(slots),
);

export const insertLedgerEntryIfNew = rowStatement((db, slots: Slots<NewEntry>) =>
  db
    .insert(ledgerEntries)
    .values(slots)
    .onConflictDoNothing()
    .returning({ seq: ledgerEntries.seq }),
);

export const findLedgerEntry = rowStatement(
  (db, slots: Slots<Pick<NewEntry, 'kind' | 'entityId'>>) =>
    db
      .select()
      .from(ledgerEntries)
      .where(and(eq(ledgerEntries.kind, slots.kind), eq(ledgerEntries.entityId, slots.entityId))),
);
