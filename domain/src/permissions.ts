import { z } from 'zod';
import { labelTable } from './newer-values';

export const roles = ['superAdmin', 'opsLead', 'partnerManager', 'financeLead', 'analyst'] as const;
export const role = z.enum(roles);
export type Role = z.infer<typeof role>;

export const roleLabels = labelTable<Role>({
  superAdmin: 'Super admin',
  opsLead: 'Operations lead',
  partnerManager: 'Partner manager',
  financeLead: 'Finance lead',
  analyst: 'Analyst',
});

export const areas = [
  'orders',
  'riders',
  'stores',
  'withdrawals',
  'billPayments',
  'staff',
] as const;
export type Area = (typeof areas)[number];

/** The areas that a role acts in. Its alerts and its part of the audit log follow from these. */
export const areasOf: Record<Role, readonly Area[]> = {
  superAdmin: areas,
  opsLead: ['orders', 'riders'],
  partnerManager: ['stores'],
  financeLead: ['withdrawals', 'billPayments'],
  analyst: [],
};

const rolesWith = {
  'overview.read': roles,
  'orders.read': ['superAdmin', 'opsLead', 'analyst'],
  'audit.read': ['superAdmin', 'opsLead', 'partnerManager', 'financeLead'],
  'alerts.receive': ['superAdmin', 'opsLead', 'partnerManager', 'financeLead'],
  'attempts.settle': ['superAdmin'],
} satisfies Record<string, readonly Role[]>;

export type Permission = `${Area}.manage` | keyof typeof rolesWith;

export function can(holder: Role, permission: Permission): boolean {
  const listed: Partial<Record<Permission, readonly Role[]>> = rolesWith;
  return (
    listed[permission]?.includes(holder) ??
    areasOf[holder].some((area) => permission === `${area}.manage`)
  );
}

/** Everyone sees their own areas' dashboard tiles, and the analyst sees them all. */
export function seesTileOf(holder: Role, area: Area): boolean {
  return holder === 'analyst' || areasOf[holder].includes(area);
}
