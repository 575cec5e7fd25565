import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPglite } from '../../src/database/pglite';

/** A fresh PGlite takes seconds, and one loaded from this migrated template under one. */
export default async function setup({ provide }) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'delivery-ops-test-'));
  const database = await openPglite();
  await database.migrate();
  const dump = await database.pglite.dumpDataDir('none');
  await database.close();
  await writeFile(join(folder, 'template.tar'), Buffer.from(await dump.arrayBuffer()));
  provide('pgliteTemplate', join(folder, 'template.tar'));
  return () => rm(folder, { recursive: true });
}
