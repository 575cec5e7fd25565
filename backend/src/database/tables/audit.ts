import { entityTypes } from '@delivery-ops/domain';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../columns';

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
  },
  (table) => [
    index('audit_entries_by_type').on(table.entityType, table.at, table.seq),
    index('audit_entries_by_staff').on(table.staffId, table.entityType, table.at, table.seq),
    index('audit_entries_by_entity').on(table.entityId),
  ],
);
