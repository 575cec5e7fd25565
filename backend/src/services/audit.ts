import {
  areaOfEntity,
  areasOf,
  entityTypes,
  entityTypesIn,
  type AuditEntry,
  type AuditFilter,
  type Page,
  type Role,
  type RouteReply,
} from '@delivery-ops/domain';
import { readPage } from '../database/paging';
import { findAuditedPeople, searchAuditEntries } from '../repositories/audit';
import type { Context } from './context';

export function listAuditEntries(
  { database }: Context,
  role: Role,
  filter: AuditFilter,
): Promise<Page<AuditEntry>> {
  const asked = filter.entityType ?? entityTypes;
  return readPage(filter, 'at', (window) =>
    searchAuditEntries(database.db, {
      ...window,
      entityTypes: asked.filter((type) => areasOf[role].includes(areaOfEntity[type])),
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
