import type { storeRoutes } from '@delivery-ops/domain';
import { createStore, editStore, submitStore } from '../../services/stores/profile';
import { getStore, listLikelyDuplicates, listStores } from '../../services/stores/queries';
import { reviewStore } from '../../services/stores/review';
import type { HandlersOf } from './types';

export const storeHandlers: HandlersOf<typeof storeRoutes> = {
  listStores: (context, { query }) => listStores(context, query),
  listLikelyDuplicateStores: (context, { query }) => listLikelyDuplicates(context, query),
  getStore: (context, { params }) => getStore(context, params.id),
  createStore: (context, { actor, body }) => createStore(context, actor, body),
  editStore: (context, { actor, params, body }) => editStore(context, actor, params.id, body),
  reviewStore: (context, { actor, params, body }) => reviewStore(context, actor, params.id, body),
  submitStore: (context, { params, body }) => submitStore(context, params.id, body),
};
