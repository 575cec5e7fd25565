import type { riderRoutes } from '@delivery-ops/domain';
import { setRiderStatus } from '../../services/riders/actions';
import { saveRider } from '../../services/riders/intake';
import { recordPositions } from '../../services/riders/positions';
import { listRiders, readRider } from '../../services/riders/queries';
import type { HandlersOf } from './types';

export const riderHandlers: HandlersOf<typeof riderRoutes> = {
  listRiders: (context, { query }) => listRiders(context, query),
  getRider: ({ database, clock }, { params }) => readRider(database.db, params.id, clock.now()),
  suspendRider: (context, { actor, params }) =>
    setRiderStatus(context, actor, params.id, 'suspended'),
  reactivateRider: (context, { actor, params }) =>
    setRiderStatus(context, actor, params.id, 'active'),
  saveRider: (context, { params, body }) => saveRider(context, params.id, body),
  reportRiderPositions: (context, { body }) => recordPositions(context, body.positions),
};
