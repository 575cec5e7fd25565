import type { Money } from '@delivery-ops/domain';
import { count, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Like `inArray`, for a slot that holds an array. */
export function isAnyOf(column: SQLWrapper, list: SQLWrapper): SQL {
  return sql`${column} = any(${list})`;
}

/** Writes constants into the SQL itself, where a partial index or a check needs to see them. */
export function isOneOf(column: SQLWrapper, constants: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(constants.map((value) => `'${value}'`).join(', '))})`;
}

/** How many rows there are, and what their amounts add up to. */
export function tally(amount: SQLWrapper): { count: SQL<number>; amount: SQL<Money> } {
  return { count: count(), amount: sql`coalesce(sum(${amount}), 0.00)` };
}

export function countWhere(condition: SQLWrapper | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** One value from another table. Unlike a join, it is fetched only for the rows that are returned. */
export function lookUp(column: PgColumn, where: SQL | undefined): SQL<string | null> {
  // Nested, as in `jsonList`.
  return sql`(${sql`select ${column} from ${column.table} where ${where}`})`;
}

/** A time inside `jsonList`, in the form that `toISOString` gives. */
export function isoTime(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Child rows as a JSON array, so that a record and its lists are one query and one snapshot. */
export function jsonList<Item>(
  fields: Record<keyof Item & string, SQLWrapper>,
  source: { from: SQLWrapper; where: SQL | undefined; orderBy: SQLWrapper },
): SQL<Item[]> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  const list = sql`
    select coalesce(
      json_agg(json_build_object(${sql.join(pairs, sql`, `)}) order by ${source.orderBy}), '[]')
    from ${source.from} where ${source.where}`;
  // Nested, because Drizzle drops table names from columns at the top level of a selected field.
  return sql<Item[]>`(${list})`;
}
