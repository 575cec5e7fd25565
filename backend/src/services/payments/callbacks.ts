import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { askAbout } from './questions';
import { findAttemptForRef } from './refs';

/** A callback is only a reason to ask, so its repeats and its order cannot matter. */
export async function handleCallback(
  context: Context,
  ref: string,
  signed: { body: string; headers: Record<string, string> },
): Promise<void> {
  if (!context.payments.hasSigned(signed.body, signed.headers)) {
    throw new Refusal('unauthenticated', 'The signature is wrong or out of date');
  }
  const attempt = await findAttemptForRef(context, ref);
  if (attempt) await askAbout(context, attempt);
}
