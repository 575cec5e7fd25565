const TABLES = `
  select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
  where table_schema = 'public' and is_generated = 'NEVER' group by table_name`;

/** Copies every table aside, and gives a function that puts them back. PGlite has no pg_dump. */
export async function backUp(database) {
  const { rows: tables } = await database.db.execute(TABLES);
  const run = (statements) =>
    database.transaction(async (db) => {
      await db.execute('set local statement_timeout = 0');
      for (const statement of statements) await db.execute(statement);
    });

  await run([
    'create schema backup',
    ...tables.map(({ name }) => `create table backup.${name} as table ${name}`),
  ]);
  return () =>
    run([
      // Triggers and foreign keys stay out of it, as they do in pg_restore.
      'set local session_replication_role = replica',
      `truncate ${tables.map(({ name }) => name).join(', ')}`,
      ...tables.map(
        ({ name, columns }) =>
          `insert into ${name} (${columns}) overriding system value select ${columns} from backup.${name}`,
      ),
      'drop schema backup cascade',
    ]);
}
