import type { Page, PageQuery, StaffMember } from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { findStaffMember, searchStaff } from '../../repositories/staff';

export function listStaff({ database }: Context, query: PageQuery): Promise<Page<StaffMember>> {
  return readPage(query, 'createdAt', (window) => searchStaff(database.db, window));
}

export async function readStaffMember(db: Db, id: string): Promise<StaffMember> {
  return found(await findStaffMember(db, { id }), 'staff member');
}
