import type { DaySpan, EntityType } from '@delivery-ops/domain';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { searchCondition, preparedSearch, type TextSearch } from '../database/search';
import { auditEntries } from '../database/tables/audit';
import { staff } from '../database/tables/staff';

export const insertAuditEntry = preparedQuery(
  (db, slots: Slots<typeof auditEntries.$inferInsert>) => db.insert(auditEntries).values(slots),
);

interface AuditSearch extends PageWindow, TextSearch, Partial<DaySpan> {
  entityTypes: EntityType[];
  entityId?: string;
  staffId?: string;
}

/** Merges a page of each type, so that a rare type is never sought among all the others. */
export const searchAuditEntries = preparedSearch((db, slots: Slots<AuditSearch>) => {
  const newest = newestFirst(auditEntries.at, auditEntries.seq);
  const type = { column: auditEntries.entityType, value: sql`wanted` };
  const filters = and(
    eq(type.column, type.value),
    slots.entityId && eq(auditEntries.entityId, slots.entityId),
    slots.staffId && eq(auditEntries.staffId, slots.staffId),
    slots.from && gte(auditEntries.at, slots.from),
    slots.until && lt(auditEntries.at, slots.until),
  );
  const page = db
    .select()
    .from(auditEntries)
    .where(searchCondition(auditEntries, filters, newest, slots, type))
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount)
    .as('page');
  const { seq, staffId, action, entityType, entityId, detail, at } = page;
  const entry = { seq, staffId, action, entityType, entityId, detail, at };
  return db
    .select({
      ...entry,
      id: sql<string>`${seq}::text`,
      staffName: staff.displayName,
      staffEmail: staff.email,
    })
    .from(sql`(select distinct unnest(${slots.entityTypes}::text[]) as wanted) types`)
    .crossJoinLateral(page)
    .innerJoin(staff, eq(staff.id, staffId))
    .orderBy(...newestFirst(at, seq).orderBy)
    .limit(slots.rowCount);
});

export const findAuditedPeople = preparedQuery(
  (db, slots: Slots<Pick<AuditSearch, 'entityTypes'>>) => {
    const theirs = and(
      eq(auditEntries.staffId, staff.id),
      isAnyOf(auditEntries.entityType, slots.entityTypes),
    );
    // In the index's own order, so that its first entry settles it.
    const firstEntry = db
      .select({ entityType: auditEntries.entityType })
      .from(auditEntries)
      .where(theirs)
      .orderBy(auditEntries.entityType)
      .limit(1)
      .as('first_entry');
    return db
      .select({ id: staff.id, name: staff.displayName, email: staff.email })
      .from(staff)
      .crossJoinLateral(firstEntry)
      .orderBy(staff.displayName, staff.email);
  },
);
