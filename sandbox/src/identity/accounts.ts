import type { Role } from '@delivery-ops/domain';

export interface MadeUpAccount {
  email: string;
  name: string;
  role: Role;
}

/** One made-up member of staff for each role. */
export const staffAccounts: readonly MadeUpAccount[] = [
  { email: 'ops@example.test', name: 'Tunde Bakare', role: 'opsLead' },
  { email: 'finance@example.test', name: 'Ngozi Eze', role: 'financeLead' },
  { email: 'partners@example.test', name: 'Halima Yusuf', role: 'partnerManager' },
  { email: 'analyst@example.test', name: 'Kelechi Obi', role: 'analyst' },
  { email: 'admin@example.test', name: 'Adaeze Okafor', role: 'superAdmin' },
];

/** Known to the identity provider, but not on the staff. */
export const visitorAccount = { email: 'visitor@example.test', name: 'Segun Adewale' };

/** Not its address, which moves with the port from one start to the next. */
export const STAND_IN_ISSUER = 'stand-in';
const SUBJECT_PREFIX = 'stand-in|';

export function subjectOf(email: string): string {
  return SUBJECT_PREFIX + email.toLowerCase();
}

export function emailOf(subject: string): string {
  return subject.slice(SUBJECT_PREFIX.length);
}
