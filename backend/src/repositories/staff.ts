import type { StaffChange, StaffMember } from '@delivery-ops/domain';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  notExists,
  or,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { lookUp } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { auditEntries } from '../database/tables/audit';
import { staff } from '../database/tables/staff';

export const staffColumns = getTableColumns(staff);

export function staffNameOf(staffId: SQLWrapper): SQL<string | null> {
  return lookUp(staff.displayName, eq(staff.id, staffId));
}

/** Binds an open invitation to the account, unless the account has a record already. */
export function bindInvitation(
  db: Db,
  email: string,
  { issuer, subject }: { issuer: string; subject: string },
): Promise<{ id: string }[]> {
  const bound = alias(staff, 'bound');
  return db
    .update(staff)
    .set({ authIssuer: issuer, authSubject: subject })
    .where(
      and(
        eq(staff.email, email.toLowerCase()),
        isNull(staff.authSubject),
        notExists(
          db
            .select()
            .from(bound)
            .where(and(eq(bound.authSubject, subject), eq(bound.authIssuer, issuer))),
        ),
      ),
    )
    .returning({ id: staff.id });
}

const newest = newestFirst(staff.createdAt, staff.seq);

export const searchStaff = preparedQuery((db, slots: Slots<PageWindow>) =>
  db
    .select()
    .from(staff)
    .where(newest.after(slots))
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);

export const findStaffMember = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(staff).where(eq(staff.id, slots.id)),
);

/** Gives nothing when the address is taken. */
export async function insertStaffMember(
  db: Db,
  member: typeof staff.$inferInsert,
): Promise<StaffMember | undefined> {
  const [inserted] = await db.insert(staff).values(member).onConflictDoNothing().returning();
  return inserted;
}

/** Locks every super admin too, so that two of them cannot each count on the other staying. */
export async function lockWithSuperAdmins(db: Db, id: string): Promise<StaffMember[]> {
  return db
    .select()
    .from(staff)
    .where(or(eq(staff.id, id), eq(staff.role, 'superAdmin')))
    .orderBy(staff.id)
    .for('no key update');
}

export async function saveStaffAccess(db: Db, id: string, change: StaffChange): Promise<void> {
  await db.update(staff).set(change).where(eq(staff.id, id));
}

export const lockStaffMember = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(staff).where(eq(staff.id, slots.id)).for('update'),
);

/** Gives nothing for someone whom the audit log names as having acted. */
export const deleteStaffMemberIfUnaudited = preparedRowQuery((db, slots: Slots<{ id: string }>) => {
  const theirEntries = db.select().from(auditEntries).where(eq(auditEntries.staffId, staff.id));
  return db
    .delete(staff)
    .where(and(eq(staff.id, slots.id), notExists(theirEntries)))
    .returning({ id: staff.id });
});

export async function upsertSuperAdmin(
  db: Db,
  invited: Pick<typeof staff.$inferInsert, 'id' | 'email' | 'displayName' | 'createdAt'>,
  displayName?: string,
): Promise<{ id: string }[]> {
  const access = { role: 'superAdmin', active: true } as const;
  return db
    .insert(staff)
    .values({ ...invited, ...access })
    .onConflictDoUpdate({ target: staff.email, set: { ...access, displayName } })
    .returning({ id: staff.id });
}

export const lockBoundStaff = preparedQuery((db, slots: Slots<{ email?: string }>) =>
  db
    .select({ id: staff.id, email: staff.email })
    .from(staff)
    .where(and(isNotNull(staff.authSubject), slots.email && eq(staff.email, slots.email)))
    .orderBy(staff.id)
    .for('no key update'),
);

export const clearAccount = preparedQuery((db, slots: Slots<{ id: string }>) =>
  db.update(staff).set({ authSubject: null, authIssuer: null }).where(eq(staff.id, slots.id)),
);
