import type { dispatchRoutes } from '@delivery-ops/domain';
import { listLandmarks, listPickupPoints } from '../../services/dispatch/places';
import { getDispatchPlan, getRiderRound, listBusyRiders } from '../../services/dispatch/queries';
import type { HandlersOf } from './types';

export const dispatchHandlers: HandlersOf<typeof dispatchRoutes> = {
  getDispatchPlan: (context, { query }) => getDispatchPlan(context, query.orderId),
  listBusyRiders,
  listPickupPoints,
  listLandmarks,
  getRiderRound: (context, { params }) => getRiderRound(context, params.id),
};
