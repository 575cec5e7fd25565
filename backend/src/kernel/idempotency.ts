import { Refusal } from '../core/errors';
import { digestOf } from '../core/secrets';
import { findStoredReply } from '../repositories/stored-replies';
import type { Context } from './context';

export interface RequestKey {
  keyDigest: string;
  requestDigest: string;
}

/** The key salts the request's digest and is not kept, so no account number can be guessed from it. */
export function requestKeyOf(staffId: string, key: string, request: unknown): RequestKey {
  return {
    keyDigest: digestOf(JSON.stringify([staffId, key])),
    requestDigest: digestOf(JSON.stringify([key, request])),
  };
}

/**
 * A repeated action cannot commit: a rule refuses it, or storing its reply hits the first one's
 * key. So the key is looked up only after a failure, and a first request pays nothing for it.
 */
export async function withReplay<Reply>(
  context: Context,
  key: RequestKey | undefined,
  act: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await act();
  } catch (error) {
    const first = key && (await findStoredReply(context.database.db, key));
    if (!first) throw error;
    if (first.requestDigest === key.requestDigest) return first.reply as Reply;
    throw keyReused();
  }
}

/** For an action of several transactions, which must not begin again. `withReplay` then answers. */
export async function refuseIfKeyUsed(context: Context, key?: RequestKey): Promise<void> {
  if (key && (await findStoredReply(context.database.db, key))) throw keyReused();
}

function keyReused(): Refusal {
  return new Refusal('key_reused', 'This Idempotency-Key was already used for another request');
}
