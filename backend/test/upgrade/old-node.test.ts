import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../support/database';
import statements from './0.1.0/statements.json';
import { restore } from './fixtures';

// 0.1.0 runs one of these statements before it calls the provider or commits a ledger entry.
test('a 0.1.0 node that was left running can move no money', async () => {
  const database = await restore(await openTestDatabase(), 'business.sql');
  onTestFinished(() => database.close());

  async function whatItCanDo() {
    const able = [];
    for (const [step, statement] of Object.entries(statements)) {
      const accepted = database.transaction(async (db) => {
        await db.execute(`prepare step as ${statement}`);
        return db.execute('deallocate step');
      });
      if (await accepted.catch(() => false)) able.push(step);
    }
    return able;
  }

  expect(await whatItCanDo()).toEqual(Object.keys(statements));
  await database.migrate();
  expect(await whatItCanDo()).toEqual([]);
});
