import { z } from 'zod';
import {
  byId,
  commaList,
  freeText,
  NOTE_REQUIRED,
  recordId,
  recordVersion,
  searchText,
} from '../fields';
import { limits } from '../limits';
import { pageOf, pageQuery } from '../paging';
import { latitude, longitude } from '../places';
import type { RouteTable } from '../route-spec';
import { likenesses, reviewDecisions, reviewSteps } from './rules';
import { reviewStatus, store, storeProfile } from './schemas';

const storeFilter = pageQuery.extend({
  reviewStatus: commaList(reviewStatus).optional(),
  q: searchText.optional().describe('Any part of a name or phone number'),
});
export type StoreFilter = z.output<typeof storeFilter>;

const review = z
  .object({
    decision: z.enum(reviewDecisions),
    note: freeText(limits.noteCharacters).optional(),
    version: recordVersion.optional(),
  })
  .refine(({ decision, note }) => !reviewSteps[decision].needsNote || Boolean(note), {
    path: ['note'],
    error: NOTE_REQUIRED,
  });
export type StoreReview = z.output<typeof review>;

const storeEdit = storeProfile.extend({ version: recordVersion }).partial();
export type StoreEdit = z.output<typeof storeEdit>;

const duplicateQuery = storeProfile.pick({ name: true, phone: true }).extend({
  lat: z.coerce.number<number>().pipe(latitude),
  lng: z.coerce.number<number>().pipe(longitude),
  exceptId: recordId.optional().describe("The store's own id, if it has one"),
});

export const storeRoutes = {
  listStores: {
    method: 'GET',
    path: '/stores',
    access: 'stores.manage',
    summary: 'Stores, newest first',
    query: storeFilter,
    output: pageOf(store),
    refreshOn: ['stores'],
  },
  listLikelyDuplicateStores: {
    method: 'GET',
    path: '/store-duplicates',
    access: 'stores.manage',
    summary: 'Up to three stores with this phone number, or with this name at this place',
    query: duplicateQuery,
    output: z.object({
      items: z.array(
        store
          .pick({ id: true, name: true, reviewStatus: true })
          .extend({ likeness: z.enum(likenesses) }),
      ),
    }),
    refreshOn: ['stores'],
  },
  getStore: {
    method: 'GET',
    path: '/stores/:id',
    access: 'stores.manage',
    summary: 'A store',
    params: byId,
    output: store,
    refreshOn: ['stores'],
  },
  createStore: {
    method: 'POST',
    path: '/stores',
    access: 'stores.manage',
    summary: 'Create a store, in Pending review',
    body: storeProfile,
    output: store,
  },
  editStore: {
    method: 'PATCH',
    path: '/stores/:id',
    access: 'stores.manage',
    summary: 'Change the given fields of a store',
    params: byId,
    body: storeEdit,
    output: store,
  },
  reviewStore: {
    method: 'POST',
    path: '/stores/:id/review',
    access: 'stores.manage',
    summary: 'Approve, request changes, reject, suspend or reinstate',
    params: byId,
    body: review,
    output: store,
  },
  submitStore: {
    method: 'PUT',
    path: '/platform/stores/:id',
    access: 'platform',
    summary: 'Submit a store for review, or submit it again',
    params: byId,
    body: storeProfile,
    output: store,
  },
} as const satisfies RouteTable;
