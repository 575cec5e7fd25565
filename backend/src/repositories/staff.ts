import {
  and,
  eq,
  getTableColumns,
  isNull,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { staff } from '../database/tables/staff';

export const staffColumns = getTableColumns(staff);

export function staffNameOf(staffId: SQLWrapper): SQL<string | null> {
  const name = sql`select ${staff.displayName} from ${staff} where ${staff.id} = ${staffId}`;
  return sql`(${name})`;
}

/** Binds an open invitation to the account, unless the account has a record already. */
export async function bindInvitation(db: Db, email: string, subject: string): Promise<void> {
  const bound = alias(staff, 'bound');
  await db
    .update(staff)
    .set({ authSubject: subject })
    .where(
      and(
        eq(staff.email, email.toLowerCase()),
        isNull(staff.authSubject),
        notExists(db.select().from(bound).where(eq(bound.authSubject, subject))),
      ),
    );
}
