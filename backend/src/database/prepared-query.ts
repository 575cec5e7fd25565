import { sql, type Placeholder, type Query, type SQL } from 'drizzle-orm';
import { digestOf } from '../core/secrets';
import type { Db } from './database';
import { withRowMapper } from './row-mapper';

/** Drizzle takes a placeholder wherever it takes SQL, though its types say so only in places. */
export type Slot = Placeholder & SQL;

/** A slot for each value. An optional value that was left out has none. */
export type Slots<Values> = { [Key in keyof Values]: Slot | Extract<Values[Key], undefined> };

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  toSQL(): Query;
  prepare(name: string): Prepared<Result>;
}

/**
 * A query that Drizzle builds, and PostgreSQL parses, once for each set of values present:
 * building costs more than running. `slots.status && eq(…, slots.status)` is an optional filter.
 * PostgreSQL may come to keep one plan for all values, except while `replanWith` is among them.
 */
export function preparedQuery<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => Preparable<Result>,
  { replanWith }: { replanWith?: keyof Values } = {},
): (db: Db, values: Values) => Promise<Result> {
  const preparedOn = new WeakMap<Db, Map<string, Prepared<Result>>>();

  function prepare(db: Db, keys: string[]): Prepared<Result> {
    const slots = Object.fromEntries(keys.map((key) => [key, sql.placeholder(key)]));
    const query = build(db, slots as Slots<Values>);
    const isUnnamed = replanWith !== undefined && replanWith in slots;
    return withRowMapper(query.prepare(isUnnamed ? '' : digestOf(query.toSQL().sql)));
  }

  return (db, values) => {
    const given = values as Record<string, unknown>;
    const keys = Object.keys(given).filter((key) => given[key] !== undefined);
    const shapes = preparedOn.get(db) ?? new Map<string, Prepared<Result>>();
    const shape = keys.join();
    const prepared = shapes.get(shape) ?? prepare(db, keys);
    preparedOn.set(db, shapes.set(shape, prepared));
    return prepared.execute(given);
  };
}

/** As `preparedQuery`, for a query that gives at most one row. */
export function preparedRowQuery<Values extends object, Row>(
  build: (db: Db, slots: Slots<Values>) => Preparable<Row[]>,
): (db: Db, values: Values) => Promise<Row | undefined> {
  const run = preparedQuery(build);
  return async (db, values) => (await run(db, values))[0];
}

/** As `preparedQuery`, for what always gives one row: an insert, or a count with no `group by`. */
export const preparedOneRowQuery = preparedRowQuery as <Values extends object, Row>(
  build: (db: Db, slots: Slots<Values>) => Preparable<Row[]>,
) => (db: Db, values: Values) => Promise<Row>;
