import { and, eq } from 'drizzle-orm';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { ledgerEntries } from '../database/tables/payments';

type NewEntry = typeof ledgerEntries.$inferInsert;

/** Rejects a second collection, refund, earning or reserve for one record. */
export const insertLedgerEntry = preparedQuery((db, slots: Slots<NewEntry>) =>
  db.insert(ledgerEntries).values(slots),
);

export const insertLedgerEntryIfNew = preparedRowQuery((db, slots: Slots<NewEntry>) =>
  db
    .insert(ledgerEntries)
    .values(slots)
    .onConflictDoNothing()
    .returning({ seq: ledgerEntries.seq }),
);

export const findLedgerEntry = preparedRowQuery(
  (db, slots: Slots<Pick<NewEntry, 'kind' | 'entityId'>>) =>
    db
      .select()
      .from(ledgerEntries)
      .where(and(eq(ledgerEntries.kind, slots.kind), eq(ledgerEntries.entityId, slots.entityId))),
);
