import { listKeys, revokeKey } from '@delivery-ops/backend/repositories/platform-keys';
import { createPlatformKey } from '@delivery-ops/backend/services/platform-keys/keys';
import { nameText } from '@delivery-ops/domain';
import { Command } from 'commander';
import { checkedBy } from '../arguments';
import { readRows, withDatabase } from '../database';

export const keyCommand = new Command('key')
  .description("manage the keys that the platform's servers call with")
  .addHelpText('afterAll', '\nNeeds DATABASE_URL.');

keyCommand
  .command('create')
  .description('print a new key, once')
  .argument('<name>', 'what will use it', checkedBy(nameText))
  .action((name: string) =>
    withDatabase(async (tools) => {
      const { id, key } = await createPlatformKey(tools, name);
      console.error(`Created key ${id}. Keep it now: it cannot be shown again.`);
      console.log(key);
    }),
  );

keyCommand
  .command('list')
  .description('list the keys, without their secrets')
  .action(async () => {
    const keys = await readRows(listKeys);
    if (keys.length === 0)
      console.error('No keys yet. Make one with: delivery-ops key create <name>');
    for (const { id, name, createdAt, revokedAt } of keys) {
      console.log(
        [id, revokedAt ? `revoked ${revokedAt}` : `created ${createdAt}`, name].join('  '),
      );
    }
  });

keyCommand
  .command('revoke')
  .description('refuse a key from its next request on')
  .argument('<id>', 'as `key list` shows it')
  .action((id: string) =>
    withDatabase(async ({ database, clock }) => {
      if (!(await revokeKey(database.db, id, clock.now()))) {
        throw new Error('No live key has that id. See: delivery-ops key list');
      }
      console.log(`Revoked key ${id}.`);
    }),
  );
