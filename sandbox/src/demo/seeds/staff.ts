import { staff } from '@delivery-ops/backend/database/tables/staff';
import { DAY, shift, type Role } from '@delivery-ops/domain';
import {
  staffAccounts,
  STAND_IN_ISSUER,
  subjectOf,
  type MadeUpAccount,
} from '../../identity/accounts';
import { HISTORY_DAYS, insertAll, type Seed } from './seed';

/** The colleague on shift, whom the simulator plays. */
export const dispatcher: MadeUpAccount = {
  email: 'dispatch@example.test',
  name: 'Bisola Martins',
  role: 'opsLead',
};
export const DISPATCHER_ID = 'staff-dispatcher';

export function staffIdOf(role: Role): string {
  return `staff-${role}`;
}

export const seedStaff: Seed = ({ db, now }) =>
  insertAll(
    db,
    staff,
    [...staffAccounts, dispatcher].map((account) => ({
      id: account === dispatcher ? DISPATCHER_ID : staffIdOf(account.role),
      authIssuer: STAND_IN_ISSUER,
      authSubject: subjectOf(account.email),
      displayName: account.name,
      email: account.email,
      role: account.role,
      withdrawalLimit: account.role === 'financeLead' ? '50000.00' : '0.00',
      createdAt: shift(now, -(HISTORY_DAYS + 30) * DAY),
    })),
  );
