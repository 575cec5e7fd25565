import type { bulkRunRoutes } from '@delivery-ops/domain';
import { startRun, stopRun } from '../../services/bulk-runs/actions';
import { listRecentRuns, readRunResults, readRunTally } from '../../services/bulk-runs/queries';
import type { HandlersOf } from './types';

export const bulkRunHandlers: HandlersOf<typeof bulkRunRoutes> = {
  actOnBillPayments: (context, { actor, body }) => startRun(context, actor, body),
  listBulkRuns: async (context, { actor }) => ({
    items: await listRecentRuns(context, actor.staff.id),
  }),
  getBulkRunResults: (context, { params }) => readRunResults(context, params.id),
  getBulkRunTally: (context, { params }) => readRunTally(context, params.runId),
  stopBulkRun: (context, { actor, params }) => stopRun(context, actor, params.id),
};
