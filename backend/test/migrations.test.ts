import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from './support/database';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

/** Every column, constraint and index, a line each. */
const CATALOGUE = `
  select concat_ws(' ', attrelid::regclass, attname, format_type(atttypid, atttypmod),
    case when attnotnull then 'not null' end, attidentity, attgenerated, pg_get_expr(adbin, adrelid)) as line
  from pg_attribute
  join pg_class on pg_class.oid = attrelid
  left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped
  union all
  select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint
  where connamespace = 'public'::regnamespace and contype in ('c', 'f', 'p', 'u')
  union all
  select indexdef from pg_indexes where schemaname = 'public'
  order by line`;

async function statementsThatCreateTheTables() {
  const files = readdirSync(new URL('../src/database/tables', import.meta.url));
  const modules = await Promise.all(
    files.map((file) => import(/* @vite-ignore */ `../src/database/tables/${file}`)),
  );
  const declared = Object.assign({}, ...modules);
  return generateMigration(
    generateDrizzleJson({}),
    generateDrizzleJson(declared, undefined, undefined, 'snake_case'),
  );
}

test('the migrations build exactly the tables that the code declares', async () => {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const catalogue = async () => (await database.db.execute(CATALOGUE)).rows.map(({ line }) => line);
  await database.migrate();
  const migrated = await catalogue();

  const { rows } = await database.db.execute(
    `select string_agg(quote_ident(tablename), ', ') as tables from pg_tables where schemaname = 'public'`,
  );
  await database.db.execute(`drop table ${rows[0].tables} cascade`);
  for (const statement of await statementsThatCreateTheTables()) {
    await database.db.execute(statement);
  }

  expect(migrated).toEqual(await catalogue());
});
