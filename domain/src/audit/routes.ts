import { z } from 'zod';
import { businessDay, commaList, recordId, searchText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { areas } from '../permissions';
import type { RouteTable } from '../route-spec';
import { auditEntry, entityType } from './schemas';

const auditFilter = pageQuery
  .extend({
    entityType: commaList(entityType).optional(),
    entityId: recordId.optional(),
    staffId: recordId.optional(),
    q: searchText.optional().describe("A record's code or name, or other words of the entry"),
    from: businessDay.optional().describe('The first business day'),
    to: businessDay.optional().describe('The last business day'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before `from`',
  });
export type AuditFilter = z.output<typeof auditFilter>;

export const auditRoutes = {
  listAuditEntries: {
    method: 'GET',
    path: '/audit',
    access: 'audit.read',
    summary: "What staff did in the role's own areas, newest first",
    query: auditFilter,
    output: pageOf(auditEntry),
    refreshOn: areas,
  },
  listAuditedPeople: {
    method: 'GET',
    path: '/audit/people',
    access: 'audit.read',
    summary: "Who has an entry in the role's own areas, by name",
    output: z.object({
      items: z.array(z.object({ id: z.string(), name: z.string(), email: z.string() })),
    }),
    refreshOn: ['staff'],
  },
} as const satisfies RouteTable;
