import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { inject } from 'vitest';
import { openPglite } from '../../src/database/pglite';
import { openPostgres } from '../../src/database/postgres';

const serverUrl = process.env.TEST_DATABASE_URL;

async function onServer(command) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** An empty database: on the PostgreSQL at TEST_DATABASE_URL, or else PGlite. Closing drops it. */
export async function openTestDatabase() {
  if (!serverUrl) {
    return openPglite({ loadDataDir: new Blob([await readFile(inject('pgliteTemplate'))]) });
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  const database = openPostgres(url);
  const close = () => database.close().then(() => onServer(`drop database ${name} with (force)`));
  return { ...database, url, close };
}
