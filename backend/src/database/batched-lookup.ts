import DataLoader from 'dataloader';
import type { Db } from './database';

/**
 * Finds a row by its key, in one query for all the requests that arrived together. Nothing is
 * kept: each answer was read after it was asked for.
 */
export function batchedLookup<Row extends { key: string }>(
  findAll: (db: Db, values: { keys: readonly string[] }) => Promise<Row[]>,
): (db: Db, key: string) => Promise<Row | undefined> {
  const loaders = new WeakMap<Db, DataLoader<string, Row | undefined>>();

  function loaderFor(db: Db): DataLoader<string, Row | undefined> {
    async function load(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const rows = new Map((await findAll(db, { keys })).map((row) => [row.key, row]));
      return keys.map((key) => rows.get(key));
    }
    return new DataLoader(load, { cache: false, batchScheduleFn: setImmediate });
  }

  return (db, key) => {
    const loader = loaders.get(db) ?? loaderFor(db);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
