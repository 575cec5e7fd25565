import type { EntityType } from '@delivery-ops/domain';
import { and, eq, exists, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { statement, type Slots } from '../database/statement';
import { auditEntries } from '../database/tables/audit';
import { staff } from '../database/tables/staff';

export const insertAuditEntry = statement((db, slots: Slots<typeof auditEntries.$inferInsert>) =>
  db.insert(auditEntries).values(slots),
);

interface AuditSearch extends PageWindow {
  entityTypes: EntityType[];
  entityId?: string;
  staffId?: string;
}

const newest = newestFirst(auditEntries.at, auditEntries.seq);

export const searchAuditEntries = statement((db, slots: Slots<AuditSearch>) =>
  db
    .select({
      ...getTableColumns(auditEntries),
      id: sql<string>`${auditEntries.seq}::text`,
      staffName: staff.displayName,
    })
    .from(auditEntries)
    .innerJoin(staff, eq(staff.id, auditEntries.staffId))
    .where(
      and(
        isAnyOf(auditEntries.entityType, slots.entityTypes),
        slots.entityId && eq(auditEntries.entityId, slots.entityId),
        slots.staffId && eq(auditEntries.staffId, slots.staffId),
        newest.after(slots),
      ),
    )
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);

export const findAuditedPeople = statement((db, slots: Slots<Pick<AuditSearch, 'entityTypes'>>) => {
  const theirs = and(
    eq(auditEntries.staffId, staff.id),
    isAnyOf(auditEntries.entityType, slots.entityTypes),
  );
  return db
    .select({ id: staff.id, name: staff.displayName })
    .from(staff)
    .where(exists(db.select().from(auditEntries).where(theirs)))
    .orderBy(staff.displayName);
});
