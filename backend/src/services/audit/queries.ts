import {
  areasOf,
  entityTypesIn,
  type AuditEntry,
  type AuditFilter,
  type Page,
  type Role,
  type RouteReply,
} from '@delivery-ops/domain';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { findAuditedPeople, searchAuditEntries } from '../../repositories/audit';

export function listAuditEntries(
  { database }: Context,
  role: Role,
  filter: AuditFilter,
): Promise<Page<AuditEntry>> {
  const readable = entityTypesIn(areasOf[role]);
  return readPage(filter, 'at', (window) =>
    searchAuditEntries(database.db, {
      ...window,
      entityTypes: filter.entityType?.filter((type) => readable.includes(type)) ?? readable,
      entityId: filter.entityId,
      staffId: filter.staffId,
    }),
  );
}

export async function listAuditedPeople(
  { database }: Context,
  role: Role,
): Promise<RouteReply<'listAuditedPeople'>> {
  return {
    items: await findAuditedPeople(database.db, { entityTypes: entityTypesIn(areasOf[role]) }),
  };
}
