import type { riderRoutes } from '@delivery-ops/domain';
import { recordPositions } from '../../services/rider-positions';
import { getRider, listRiders, saveRider } from '../../services/riders';
import type { HandlersOf } from './types';

export const riderHandlers: HandlersOf<typeof riderRoutes> = {
  listRiders: (context, { query }) => listRiders(context, query),
  getRider: (context, { params }) => getRider(context, params.id),
  saveRider: (context, { params, body }) => saveRider(context, params.id, body),
  reportRiderPositions: (context, { body }) => recordPositions(context, body.positions),
};
