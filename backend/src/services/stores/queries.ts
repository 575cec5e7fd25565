import {
  store as storeSchema,
  type Page,
  type Store,
  type StoreFilter,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import { readPage } from '../../database/paging';
import { endingsOf, keysOf, keyStartingWith, searchPage } from '../../database/text-search';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { findStore, searchStores, type StoreRow } from '../../repositories/stores';

export function listStores({ database }: Context, filter: StoreFilter): Promise<Page<Store>> {
  const wanted = filter.q ? keyStartingWith(filter.q.toLowerCase()) : undefined;
  return readPage(filter, 'createdAt', (window) =>
    searchPage(wanted, window, (search) =>
      searchStores(database.db, { ...search, statuses: filter.reviewStatus }),
    ),
  );
}

export function searchKeysOfName(name: string): string {
  return keysOf(endingsOf(name.toLowerCase()));
}

export async function getStore({ database }: Context, id: string): Promise<Store> {
  return found(await findStore(database.db, { id }), 'store');
}

/** Tells the platform and the phones how a write left a store. */
export async function emitStoreChanged(write: Write, row: StoreRow | undefined): Promise<Store> {
  const store = storeSchema.parse(row);
  await write.addToFeed('store.changed', store.id, store);
  write.notifyStaff('stores', { id: store.id });
  return store;
}
