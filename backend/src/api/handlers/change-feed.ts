import type { changeFeedRoutes } from '@delivery-ops/domain';
import { listChanges } from '../../services/change-feed/queries';
import type { HandlersOf } from './types';

export const changeFeedHandlers: HandlersOf<typeof changeFeedRoutes> = {
  listChanges: (context, { query }) => listChanges(context, query),
};
