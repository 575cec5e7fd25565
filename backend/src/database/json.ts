import { Column, is, sql, type AnyColumn, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import { JsonText } from '../core/json-text';

/** Where each field of a value comes from. */
type FieldsOf<Value> = {
  [Key in keyof Value]-?: SQL<Value[Key]> | AnyColumn<{ data: Value[Key] }>;
};

/** PostgreSQL would write a time with an offset, and an amount as a number. */
function inApiForm(field: SQLWrapper): SQLWrapper {
  const type = is(field, Column) ? field.getSQLType() : '';
  if (type.startsWith('numeric')) return sql`${field}::text`;
  if (!type.startsWith('timestamp')) return field;
  return sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function jsonObject(fields: [name: string, field: SQLWrapper][]): SQL {
  const columns = fields.map(
    ([name, field]) => sql`${inApiForm(field)} as ${sql.identifier(name)}`,
  );
  return sql`select to_json(object) from (select ${sql.join(columns, sql`, `)}) object`;
}

/**
 * A row as JSON, with only the fields that its schema declares. This spares a node most of a
 * list's work: reading each cell and writing it out again.
 */
export function jsonRow<Schema extends z.ZodObject>(
  { shape }: Schema,
  fields: FieldsOf<z.output<Schema>>,
): SQL<JsonText<z.output<Schema>>> {
  const declared = Object.entries<SQLWrapper>(fields).filter(([name]) => name in shape);
  return sql`(${jsonObject(declared)})::text`.mapWith(
    (text: string) => new JsonText<z.output<Schema>>(text),
  );
}

/** Child rows as a JSON array, so that a record and its lists are one query and one snapshot. */
export function jsonList<Item>(
  fields: FieldsOf<Item>,
  source: { from: SQLWrapper; where: SQL | undefined; orderBy: SQLWrapper },
): SQL<Item[]> {
  const items = sql`
    select (${jsonObject(Object.entries<SQLWrapper>(fields))})
    from ${source.from} where ${source.where} order by ${source.orderBy}`;
  return sql<Item[]>`to_json(array(${items}))`;
}
