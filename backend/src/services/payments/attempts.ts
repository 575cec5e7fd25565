import { randomUUID } from 'node:crypto';
import { checkDelayMs, shift } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { ProviderUnreachable } from '../../providers/payments';
import {
  findAttemptsOf,
  insertAttempt,
  lockDueAttempts,
  updateAttempt,
  type AttemptOwner,
  type AttemptRow,
} from '../../repositories/payment-attempts';
import { learn } from './learning';

/** Below the provider client's limit, so that a backlog leaves room for what staff ask. */
const CHECKS_AT_ONCE = 8;

type NewAttempt = AttemptOwner & Pick<AttemptRow, 'number' | 'request' | 'staffId'>;

/** The ref is committed before it is sent, so the provider never holds one that we could forget. */
export async function startAttempt(
  context: Context,
  write: Write,
  attempt: NewAttempt,
): Promise<void> {
  const [started] = await insertAttempt(write.db, {
    ...attempt,
    ref: randomUUID(),
    nextCheckAt: shift(write.now, checkDelayMs(0)),
    createdAt: write.now,
  });
  if (started) write.afterCommit('Sending a payment', () => send(context, started));
}

function send(context: Context, attempt: AttemptRow): Promise<boolean> {
  return wasAnswered(context, async () =>
    learn(context, attempt, await context.payments.send(attempt.ref, attempt.request)),
  );
}

/** Asks the provider and keeps what it says. Rejects with `ProviderUnreachable` if it says nothing. */
export async function checkAttempt(context: Context, attempt: AttemptRow): Promise<void> {
  const record = await context.payments.find(attempt.ref);
  if (record || attempt.acknowledged) await learn(context, attempt, record);
  else void context.background.run('Resending a payment', () => resend(context, attempt));
}

/** Held back while another attempt stands delivered: sending would knowingly pay twice. */
async function resend(context: Context, { ref, entityType, entityId }: AttemptRow): Promise<void> {
  const attempts = await findAttemptsOf(context.database.db, { entityType, entityId });
  const unsent = attempts.find((attempt) => attempt.ref === ref && attempt.state === 'open');
  if (unsent && attempts.every(({ state }) => state !== 'delivered')) await send(context, unsent);
}

/** For work that is tried again later: silence is logged, and is no failure. */
export async function wasAnswered(context: Context, ask: () => Promise<unknown>): Promise<boolean> {
  try {
    await ask();
    return true;
  } catch (error) {
    if (!(error instanceof ProviderUnreachable)) throw error;
    context.log.warn({ err: error.cause }, 'The payment provider gave no usable answer');
    return false;
  }
}

export function checkEach(context: Context, attempts: AttemptRow[]): Promise<boolean[]> {
  return Promise.all(
    attempts.map((attempt) => wasAnswered(context, () => checkAttempt(context, attempt))),
  );
}

/** Stops early when the provider is silent, and leaves the rest for the next sweep. */
export async function checkDueAttempts(context: Context): Promise<void> {
  const dueBy = context.clock.now();
  let answers: boolean[];
  do {
    const claimed = await context.database.transaction(async (db) => {
      const due = await lockDueAttempts(db, { dueBy, limit: CHECKS_AT_ONCE });
      for (const { ref, checks } of due) {
        // The next check's time is also the lease that keeps other nodes off this one.
        const nextCheckAt = shift(context.clock.now(), checkDelayMs(checks + 1));
        await updateAttempt(db, { ref, checks: checks + 1, nextCheckAt });
      }
      return due;
    });
    answers = await checkEach(context, claimed);
  } while (answers.includes(true));
}
