import { Column, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Decoder = DriverValueDecoder<unknown, unknown>;

/** Parts of a prepared query that Drizzle's types hide. Without them, it maps rows by itself. */
interface Selection {
  fields?: { path: [string, ...string[]]; field: unknown }[];
  customResultMapper?: (rows: unknown[][]) => unknown;
}

function decoderOf(field: unknown): Decoder | undefined {
  if (is(field, Column)) return field;
  return ((is(field, SQL.Aliased) ? field.sql : field) as { decoder?: Decoder }).decoder;
}

/**
 * Drizzle works out how to decode each cell anew, which takes a fifth of a list's time. For a
 * selection without nested objects, this does it once.
 */
export function withRowMapper<Prepared extends object>(prepared: Prepared): Prepared {
  const selection: Selection = prepared;
  const columns = selection.fields?.flatMap(({ path: [name, ...deeper], field }, index) => {
    const decoder = decoderOf(field);
    return decoder && deeper.length === 0 ? { name, index, decoder } : [];
  });
  if (!columns || columns.length !== selection.fields?.length) return prepared;

  const blank = Object.fromEntries<unknown>(columns.map(({ name }) => [name, null]));
  selection.customResultMapper = (rows) =>
    rows.map((cells) => {
      const row = { ...blank };
      for (const { name, index, decoder } of columns) {
        const cell = cells[index];
        if (cell !== null) row[name] = decoder.mapFromDriverValue(cell);
      }
      return row;
    });
  return prepared;
}
