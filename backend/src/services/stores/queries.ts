import {
  likenessOf,
  nationalPart,
  store as storeSchema,
  type RouteReply,
  type StoreIdentity,
  type Page,
  type Store,
  type StoreFilter,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import {
  findStore,
  findStoresByNameOrPhone,
  searchStores,
  type StoreRow,
} from '../../repositories/stores';

export function listStores({ database }: Context, filter: StoreFilter): Promise<Page<Store>> {
  const search = textSearchOf(filter.q, { shortestNumber: 4 });
  return readPage(filter, 'createdAt', (window) =>
    searchStores(database.db, { ...window, ...search, statuses: filter.reviewStatus }),
  );
}

const DUPLICATES_SHOWN = 3;

export async function listLikelyDuplicates(
  { database }: Context,
  { exceptId, ...sought }: StoreIdentity & { exceptId?: string },
): Promise<RouteReply<'listLikelyDuplicateStores'>> {
  const candidates = await findStoresByNameOrPhone(database.db, {
    namePatterns: textSearchOf(sought.name).patterns ?? [],
    phoneEnding: nationalPart(sought.phone),
  });
  const items = candidates.flatMap((store) => {
    const likeness = likenessOf(sought, { ...store, ...store.address });
    return likeness && store.id !== exceptId ? { ...store, likeness } : [];
  });
  return { items: items.slice(0, DUPLICATES_SHOWN) };
}

export async function readStore(db: Db, id: string): Promise<Store> {
  return found(await findStore(db, { id }), 'store');
}

/** Tells the platform and the phones how a write left a store. */
export async function emitStoreChanged(write: Write, row: StoreRow | undefined): Promise<Store> {
  const store = storeSchema.parse(row);
  write.addToFeed('store.changed', store.id, store);
  write.notifyStaff('stores', { id: store.id });
  return store;
}
