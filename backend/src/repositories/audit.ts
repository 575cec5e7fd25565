import type { EntityType } from '@delivery-ops/domain';
import { and, eq, exists, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { auditEntries } from '../database/tables/audit';
import { staff } from '../database/tables/staff';

export const insertAuditEntry = preparedQuery(
  (db, slots: Slots<typeof auditEntries.$inferInsert>) => db.insert(auditEntries).values(slots),
);

interface AuditSearch extends PageWindow {
  entityTypes: EntityType[];
  entityId?: string;
  staffId?: string;
}

/** Merges a page of each type, so that a rare type is never sought among all the others. */
export const searchAuditEntries = preparedQuery((db, slots: Slots<AuditSearch>) => {
  const newest = newestFirst(auditEntries.at, auditEntries.seq);
  const page = db
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.entityType, sql`wanted`),
        slots.entityId && eq(auditEntries.entityId, slots.entityId),
        slots.staffId && eq(auditEntries.staffId, slots.staffId),
        newest.after(slots),
      ),
    )
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount)
    .as('page');
  const { seq, staffId, action, entityType, entityId, detail, at } = page;
  const entry = { seq, staffId, action, entityType, entityId, detail, at };
  return db
    .select({ ...entry, id: sql<string>`${seq}::text`, staffName: staff.displayName })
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
    return db
      .select({ id: staff.id, name: staff.displayName })
      .from(staff)
      .where(exists(db.select().from(auditEntries).where(theirs)))
      .orderBy(staff.displayName);
  },
);
