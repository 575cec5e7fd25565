import { Refusal } from '../core/errors';
import { digestOf } from '../core/secrets';
import { findLiveKey } from '../repositories/platform-keys';
import type { Context } from './context';

export async function authenticatePlatform({ database }: Context, key: string): Promise<void> {
  if (!(await findLiveKey(database.db, { digest: digestOf(key) }))) {
    throw new Refusal('unauthenticated', 'This route needs a valid platform key');
  }
}
