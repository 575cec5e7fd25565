import {
  store as storeSchema,
  type Page,
  type Store,
  type StoreFilter,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import { containing } from '../../database/expressions';
import { readPage } from '../../database/paging';
import { findStore, searchStores, type StoreRow } from '../../repositories/stores';
import type { Context } from '../context';
import type { Write } from '../write';

export function listStores({ database }: Context, filter: StoreFilter): Promise<Page<Store>> {
  return readPage(filter, 'createdAt', (window) =>
    searchStores(database.db, {
      ...window,
      statuses: filter.reviewStatus,
      namePattern: filter.q ? containing(filter.q) : undefined,
    }),
  );
}

export async function getStore({ database }: Context, id: string): Promise<Store> {
  return found(await findStore(database.db, { id }), 'store');
}

/** Tells the platform and the phones how a write left a store. */
export async function publishStore(opened: Write, row: StoreRow | undefined): Promise<Store> {
  const store = storeSchema.parse(row);
  await opened.publish('store.changed', store.id, store);
  opened.announce('stores', { id: store.id });
  return store;
}
