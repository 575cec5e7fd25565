import type { dispatchRoutes } from '@delivery-ops/domain';
import { getDispatchPlan, getRiderRound, listBusyRiders } from '../../services/dispatch/queries';
import type { HandlersOf } from './types';

export const dispatchHandlers: HandlersOf<typeof dispatchRoutes> = {
  getDispatchPlan: (context, { query }) => getDispatchPlan(context, query.orderId),
  listBusyRiders,
  getRiderRound: (context, { params }) => getRiderRound(context, params.id),
};
