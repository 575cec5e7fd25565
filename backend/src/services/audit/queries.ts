import {
  areasOf,
  entityTypesIn,
  MIN_CODE_SEARCH,
  spanOfDay,
  type AuditEntry,
  type AuditFilter,
  type Page,
  type Role,
  type RouteReply,
} from '@delivery-ops/domain';
import { readPage } from '../../database/paging';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import { findAuditedPeople, searchAuditEntries } from '../../repositories/audit';

export function listAuditEntries(
  { database, settings: { timeZone } }: Context,
  role: Role,
  filter: AuditFilter,
): Promise<Page<AuditEntry>> {
  const readable = entityTypesIn(areasOf[role]);
  return readPage(filter, 'at', (window) =>
    searchAuditEntries(database.db, {
      ...window,
      ...textSearchOf(filter.q, { shortestPart: MIN_CODE_SEARCH }),
      from: filter.from && spanOfDay(filter.from, timeZone).from,
      until: filter.to && spanOfDay(filter.to, timeZone).until,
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
