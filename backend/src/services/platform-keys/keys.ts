import { randomBytes } from 'node:crypto';
import { Refusal } from '../../core/errors';
import { digestOf, newSecret } from '../../core/secrets';
import type { Context, OperatorTools } from '../../kernel/context';
import { findLiveKey, insertKey } from '../../repositories/platform-keys';

export async function authenticatePlatform({ database }: Context, key: string): Promise<void> {
  if (!(await findLiveKey(database.db, digestOf(key)))) {
    throw new Refusal('unauthenticated', 'This route needs a valid platform key');
  }
}

/** Only the key's digest is kept, so this is the one time that it can be shown. */
export async function createPlatformKey(
  { database, clock }: OperatorTools,
  name: string,
): Promise<{ id: string; key: string }> {
  const id = randomBytes(4).toString('hex');
  const key = `dok_${newSecret()}`;
  await insertKey(database.db, { id, name, digest: digestOf(key), createdAt: clock.now() });
  return { id, key };
}
