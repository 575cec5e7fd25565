import type { storeRoutes } from '@delivery-ops/domain';
import { createStore, editStore, reviewStore } from '../../services/stores/actions';
import { submitStore } from '../../services/stores/intake';
import { listLikelyDuplicates, listStores, readStore } from '../../services/stores/queries';
import type { HandlersOf } from './types';

export const storeHandlers: HandlersOf<typeof storeRoutes> = {
  listStores: (context, { query }) => listStores(context, query),
  listLikelyDuplicateStores: (context, { query }) => listLikelyDuplicates(context, query),
  getStore: ({ database }, { params }) => readStore(database.db, params.id),
  createStore: (context, { actor, body }) => createStore(context, actor, body),
  editStore: (context, { actor, params, body }) => editStore(context, actor, params.id, body),
  reviewStore: (context, { actor, params, body }) => reviewStore(context, actor, params.id, body),
  submitStore: (context, { params, body }) => submitStore(context, params.id, body),
};
