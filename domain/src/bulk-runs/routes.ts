import { z } from 'zod';
import { bulkItems } from '../bulk';
import { byId, nothing, recordId, recordVersion } from '../fields';
import { limits } from '../limits';
import type { RouteTable } from '../route-spec';
import { SECOND } from '../time';
import { bulkRun, bulkRunResults, bulkRunTally } from './schemas';

const newBulkRun = z.object({
  action: bulkRun.shape.action,
  items: bulkItems(
    byId.extend({ version: recordVersion.optional() }),
    'bill',
    limits.billsPerBulkRun,
  ),
  wait: z.boolean().optional().describe('False answers as soon as the run is stored'),
});
export type NewBulkRun = z.output<typeof newBulkRun>;

const access = 'billPayments.manage';

export const bulkRunRoutes = {
  actOnBillPayments: {
    method: 'POST',
    path: '/bill-payments/bulk',
    access,
    summary: 'Start a run of retries or refunds. Answers when it is done, or after 10 seconds',
    body: newBulkRun,
    output: bulkRunResults,
  },
  listBulkRuns: {
    method: 'GET',
    path: '/bulk-runs',
    access,
    summary: 'Your runs that are under way or ended in the last hour: the newest three',
    output: z.object({ items: z.array(bulkRun) }),
    minRefetchMs: 2 * SECOND,
    refreshOn: ['billPayments'],
  },
  getBulkRunResults: {
    method: 'GET',
    path: '/bill-payments/bulk/:id',
    access,
    summary: 'What a run has done with each bill so far',
    params: byId,
    output: bulkRunResults,
  },
  getBulkRunTally: {
    method: 'GET',
    // Not `:id`, because any bill's change outdates it.
    path: '/bulk-runs/:runId',
    access,
    summary: "A run's progress, and what became of its bills",
    params: z.object({ runId: recordId }),
    output: bulkRunTally,
    minRefetchMs: SECOND / 2,
    refreshOn: ['billPayments'],
  },
  stopBulkRun: {
    method: 'POST',
    path: '/bulk-runs/:id/stop',
    access,
    summary: 'Leave the bills that a run has not reached as they are',
    params: byId,
    body: nothing,
    output: nothing,
  },
} as const satisfies RouteTable;
