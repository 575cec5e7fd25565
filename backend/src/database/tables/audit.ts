import { entityTypes } from '@delivery-ops/domain';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../columns';
import { searchIndex, searchText } from '../search';

/** Append-only, by trigger. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    seq: sequence().primaryKey(),
    staffId: text().notNull(),
    action: text().notNull(),
    entityType: text({ enum: entityTypes }).notNull(),
    entityId: text().notNull(),
    detail: text().notNull(),
    at: instant().notNull(),
    // Bills and withdrawals have no code, and go by their id.
    searchText: searchText({
      words: [
        'detail',
        "case when entity_type in ('billPayment', 'withdrawal') then entity_id end",
      ],
    }),
  },
  (table) => [
    index('audit_entries_by_type').on(table.entityType, table.at, table.seq),
    index('audit_entries_by_staff').on(table.staffId, table.entityType, table.at, table.seq),
    index('audit_entries_by_entity').on(table.entityId),
    searchIndex('audit_entries_by_text', {
      words: table.searchText,
      time: table.at,
      scope: table.entityType,
    }),
  ],
);
