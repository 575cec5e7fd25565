import type { auditRoutes } from '@delivery-ops/domain';
import { listAuditedPeople, listAuditEntries } from '../../services/audit/queries';
import type { HandlersOf } from './types';

export const auditHandlers: HandlersOf<typeof auditRoutes> = {
  listAuditEntries: (context, { actor, query }) =>
    listAuditEntries(context, actor.staff.role, query),
  listAuditedPeople: (context, { actor }) => listAuditedPeople(context, actor.staff.role),
};
