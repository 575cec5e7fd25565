import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { ProviderUnreachable, type Operation } from '../../providers/payments';
import type { PaymentKey } from '../../repositories/payment-attempts';
import { observe } from './observations';
import type { RecomputeResult } from './recompute';
import { listPossibleAttempts, type PossibleAttempt } from './refs';

/** For long work: few enough to leave connections and the provider's slots to those who wait. */
export const QUESTIONS_AT_ONCE = 8;

interface Priority {
  /** A person waits for the answer. */
  urgent?: boolean;
}

export interface Answer {
  /** As it stood before the question. */
  attempt: PossibleAttempt;
  /** Null if the provider has no record of the ref, and absent if it could not be asked. */
  operation?: Operation | null;
}

/** Asks the provider and keeps what it says. Rejects with `ProviderUnreachable` if it says nothing. */
export async function askAbout(
  context: Context,
  attempt: PossibleAttempt,
  { urgent }: Priority = {},
): Promise<RecomputeResult & { operation: Operation | null }> {
  const { ref, acknowledged, request } = attempt;
  const lookup = { acknowledged, destination: request.destination, urgent };
  const operation = await context.payments.find(ref, lookup);
  return { operation, ...(await observe(context, attempt, operation)) };
}

/** Asks about every ref of a record at once, used or not. */
export async function askAboutPayment(
  context: Context,
  key: PaymentKey,
  priority?: Priority,
): Promise<Answer[]> {
  const ask = async (attempt: PossibleAttempt): Promise<Answer> => {
    const answer = await unlessUnreachable(context, askAbout(context, attempt, priority));
    return { attempt, operation: answer?.operation };
  };
  return Promise.all((await listPossibleAttempts(context, key)).map(ask));
}

/** For a record that the provider may know better than we do, as after a restore. */
export function askAfterCommit(context: Context, write: Write, key: PaymentKey): void {
  write.afterCommit('Asking about a payment', () => askAboutPayment(context, key));
}

/**
 * For a statement row that does not agree with its attempt. The row may be out of date, so the
 * provider is asked first, and again if the row then still takes the attempt further.
 */
export async function observeStatementRow(
  context: Context,
  attempt: PossibleAttempt,
  row: Operation,
): Promise<RecomputeResult> {
  const asked = await askAbout(context, attempt);
  const listed = await observe(context, attempt, row, { mayBeOld: true });
  if (listed.moved) await askAbout(context, { ...attempt, state: row.state, acknowledged: true });
  return { moved: asked.moved || listed.moved };
}

/** For work that can do without an answer, or is tried again later: silence is only logged. */
export async function unlessUnreachable<Result>(
  context: Context,
  call: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof ProviderUnreachable)) throw error;
    context.log.warn({ err: error.cause }, 'The payment provider gave no usable answer');
    return undefined;
  }
}
