import { readFileSync } from 'node:fs';

const fixture = (name) => readFileSync(new URL(`0.1.0/${name}`, import.meta.url), 'utf8');

/** What 0.1.0 was sent and what it answered, just before `business.sql` was dumped. */
export const answers = JSON.parse(fixture('answers.json'));

/** Replaces all that a database holds with the tables of 0.1.0 and one of its dumps. */
export async function restore(database, dump) {
  const script = `
    drop schema if exists public, drizzle, sandbox cascade;
    create schema public;
    ${fixture('schema.sql')}
    ${fixture(dump)}`;
  await (database.pglite ? database.pglite.exec(script) : database.db.execute(script));
  return database;
}
