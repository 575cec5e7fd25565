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
  // Nested, because Drizzle drops table names from columns at the top level of a selected field.
  return sql`(${sql`select ${column} from ${column.table} where ${where}`})`;
}
