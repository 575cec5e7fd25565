import { z } from 'zod';
import { instant } from '../fields';
import type { Area } from '../permissions';

export const entityTypes = [
  'order',
  'rider',
  'store',
  'withdrawal',
  'billPayment',
  'biller',
  'bulkRun',
  'paymentCase',
  'reconciliation',
  'statementFile',
  'staff',
] as const;
export const entityType = z.enum(entityTypes);
export type EntityType = z.infer<typeof entityType>;

export const areaOfEntity: Record<EntityType, Area> = {
  order: 'orders',
  rider: 'riders',
  store: 'stores',
  withdrawal: 'withdrawals',
  billPayment: 'billPayments',
  biller: 'billPayments',
  bulkRun: 'billPayments',
  paymentCase: 'billPayments',
  reconciliation: 'billPayments',
  statementFile: 'billPayments',
  staff: 'staff',
};

export function entityTypesIn(areas: readonly Area[]): EntityType[] {
  return entityTypes.filter((type) => areas.includes(areaOfEntity[type]));
}

export const auditEntry = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string(),
  staffEmail: z.string(),
  action: z.string().meta({ example: 'order.assign' }),
  entityType,
  entityId: z.string(),
  detail: z.string().describe('What was done, in words'),
  at: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;
