import { z } from 'zod';
import { byId, commaList, instant, nothing, queryFlag, searchText } from '../fields';
import { limits } from '../limits';
import { rowSequence } from '../live/lists';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import {
  positionReceipt,
  rider,
  riderDetail,
  riderProfile,
  riderStatus,
  sentPosition,
} from './schemas';

const riderFilter = pageQuery.extend({
  q: searchText.optional().describe('Any part of a name or phone number'),
  status: commaList(riderStatus).optional(),
  online: queryFlag.optional().describe('True returns all online riders in one page, up to 5,000'),
});
export type RiderFilter = z.output<typeof riderFilter>;

export const riderRoutes = {
  listRiders: {
    method: 'GET',
    path: '/riders',
    access: 'riders.manage',
    summary: 'Riders, newest first',
    query: riderFilter,
    output: pageOf(rider.extend({ createdAt: instant, seq: rowSequence })),
    refreshOn: ['riders', 'positions'],
  },
  getRider: {
    method: 'GET',
    path: '/riders/:id',
    access: 'riders.manage',
    summary: 'A rider with their active orders',
    params: byId,
    output: riderDetail,
    refreshOn: ['riders', 'positions'],
  },
  suspendRider: {
    method: 'POST',
    path: '/riders/:id/suspend',
    access: 'riders.manage',
    summary: 'Give a rider no new work. Their active orders stay with them',
    params: byId,
    body: nothing,
    output: riderDetail,
  },
  reactivateRider: {
    method: 'POST',
    path: '/riders/:id/reactivate',
    access: 'riders.manage',
    summary: 'Let a suspended rider take work again',
    params: byId,
    body: nothing,
    output: riderDetail,
  },
  saveRider: {
    method: 'PUT',
    path: '/platform/riders/:id',
    access: 'platform',
    summary: 'Create a rider or update their profile',
    params: byId,
    body: riderProfile,
    output: riderDetail,
  },
  reportRiderPositions: {
    method: 'POST',
    path: '/platform/rider-positions',
    access: 'platform',
    summary: 'Report where riders are and whether they are online',
    body: z.object({
      positions: z
        .array(sentPosition)
        .max(limits.positionsPerBatch, 'At most 1,000 positions a batch'),
    }),
    output: positionReceipt,
  },
} as const satisfies RouteTable;
