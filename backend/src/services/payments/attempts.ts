import { setTimeout as sleep } from 'node:timers/promises';
import { checkDelayMs, SECOND, shift } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import {
  extendLeases,
  findAttempt,
  findRefsDue,
  insertAttemptIfNew,
  leaseDueAttempts,
  scheduleNextCheck,
  type AttemptRow,
} from '../../repositories/payment-attempts';
import { observe } from './observations';
import { askAbout, unlessUnreachable } from './questions';
import { readPayment, type Payment } from './records';
import { attemptOf, type PossibleAttempt } from './refs';

/** Short, so that a dead node's attempts are soon taken over. A live node renews it as needed. */
const LEASE_MS = 15 * SECOND;
const RENEWED_WITHIN_MS = 5 * SECOND;

const CHECKS_A_BATCH = 50;
/** Waiting for a batch spares the database. Waiting no longer keeps a slow biller out of the way. */
const BATCH_WAIT_MS = 500;

/** The ref is committed before it is sent, so the provider never holds one that we could forget. */
export async function startAttempt(
  context: Context,
  write: Write,
  record: Payment,
  number: number,
  staffId: string | null,
): Promise<void> {
  const started = await insertAttemptIfNew(write.db, {
    ...attemptOf(record, number),
    staffId,
    nextCheckAt: shift(write.now, checkDelayMs(0)),
    createdAt: write.now,
  });
  if (started) write.afterCommit('Sending a payment', () => send(context, started));
}

async function send(context: Context, attempt: AttemptRow): Promise<void> {
  const reply = await unlessUnreachable(
    context,
    context.payments.send(attempt.ref, attempt.request),
  );
  if (reply) await observe(context, attempt, reply);
}

/** For a ref that the provider never got. A bill that is delivered or refunded must not be paid. */
export async function sendAgain(context: Context, unreceived: PossibleAttempt): Promise<void> {
  const { db } = context.database;
  const { status } = await readPayment(db, unreceived, context.settings);
  const attempt = await findAttempt(db, { ref: unreceived.ref });
  const isUnpaid = status === 'pending' || status === 'processing';
  if (isUnpaid && attempt?.state === 'open' && !attempt.acknowledged) await send(context, attempt);
}

export async function checkDueAttempts(context: Context): Promise<void> {
  const { database, clock, background } = context;
  const dueBy = clock.now();
  for (;;) {
    const until = shift(clock.now(), LEASE_MS);
    const due = await leaseDueAttempts(database.db, { dueBy, until, limit: CHECKS_A_BATCH });
    const checks = due.map((one) =>
      background.run('Checking a payment', () => check(context, one)),
    );
    if (due.length < CHECKS_A_BATCH) return;
    await Promise.race([Promise.all(checks), sleep(BATCH_WAIT_MS)]);
  }
}

async function check(context: Context, attempt: AttemptRow): Promise<void> {
  const answer = await unlessUnreachable(context, askAbout(context, attempt));
  if (answer?.operation === null) await sendAgain(context, attempt);
  const at = shift(context.clock.now(), checkDelayMs(attempt.checkCount));
  await scheduleNextCheck(context.database.db, { ref: attempt.ref, at, wasAnswered: !!answer });
}

/** Keeps every node off the attempts whose calls this one still has queued or under way. */
export async function renewLeases({ database: { db }, clock, payments }: Context): Promise<void> {
  const expiring = await findRefsDue(db, { dueBy: shift(clock.now(), RENEWED_WITHIN_MS) });
  const refs = expiring.map(({ ref }) => ref).filter((ref) => payments.isBusyWith(ref));
  if (refs.length > 0) await extendLeases(db, { refs, until: shift(clock.now(), LEASE_MS) });
}
