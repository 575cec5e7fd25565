import { setTimeout as sleep } from 'node:timers/promises';
import {
  businessDayOf,
  MINUTE,
  SECOND,
  shift,
  spanOfDay,
  type Instant,
  type Reconciliation,
  type ReconciliationStatus,
} from '@delivery-ops/domain';
import { found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { refuseIfKeyUsed } from '../../kernel/idempotency';
import { transact, transactAsStaff, type Actor } from '../../kernel/write';
import { ProviderUnreachable } from '../../providers/payments';
import { tallyOpenCases } from '../../repositories/payment-cases';
import {
  claimReconciliation,
  findLatestReconciliation,
  findReconciliation,
  findUnfinishedReconciliation,
  updateOwnReconciliation,
  type ReconciliationRow,
} from '../../repositories/reconciliations';
import { raiseAlert, resolveAlert } from '../alerts/episodes';
import {
  nothingFound,
  StatementComparison,
  type ReconciliationCounts,
} from './provider-statements';

/** A run whose node has not been heard from for this long is taken over. */
const LEASE_MS = 3 * MINUTE;
const RENEW_EVERY_MS = SECOND;
const PERSON_WAITS_MS = 10 * SECOND;
const LOOK_EVERY_MS = 50;

const failedRunAlert = { category: 'reconciliationFailed', causeId: 'nightly' } as const;

const failureWords = {
  provider_unreachable: 'The payment provider could not be reached',
  internal: 'Something went wrong on the server',
};

/** Starts a run or joins the one under way, and answers when it ends or the person has waited enough. */
export async function reconcileOnDemand(context: Context, actor: Actor): Promise<Reconciliation> {
  await refuseIfKeyUsed(context, actor.requestKey);
  const run = await waitForRun(context, await startOrJoin(context));
  if (run.failure)
    throw new Refusal(run.failure, `${failureWords[run.failure]}. Try again shortly`);

  const { done, operations, corrected, mismatches } = run;
  return transactAsStaff(context, actor, async (write) => {
    write.audit({
      action: 'reconciliation.run',
      entityType: 'reconciliation',
      entityId: businessDayOf(write.now, context.settings.timeZone),
      detail: done
        ? `Reconciled with the provider: ${operations} compared, ${corrected} corrected, ${mismatches} mismatched`
        : 'Started reconciling with the provider',
    });
    return run;
  });
}

/** Due from the business's midnight until a run has finished. */
export async function reconcileNightly(context: Context): Promise<void> {
  const { database, clock, settings } = context;
  const today = spanOfDay(businessDayOf(clock.now(), settings.timeZone), settings.timeZone);
  if (await findLatestReconciliation(database.db, today)) return;
  const run = await claimRun(context);
  if (run) await carryOut(context, run, { isNightly: true });
}

export async function readReconciliationStatus({
  database: { db },
  clock,
}: Context): Promise<ReconciliationStatus> {
  const unfinished = await findUnfinishedReconciliation(db, {});
  const isRunning = unfinished !== undefined && isUnderWay(unfinished, clock.now());
  return {
    latest: (await findLatestReconciliation(db, {})) ?? null,
    isRunning,
    failure: unfinished && !isRunning ? failureWords[unfinished.failure ?? 'internal'] : null,
    openCases: await tallyOpenCases(db, {}),
  };
}

function isUnderWay({ done, failure, leaseUntil }: ReconciliationRow, now: Instant): boolean {
  return !done && !failure && leaseUntil !== null && leaseUntil > now;
}

function claimRun(context: Context): Promise<ReconciliationRow | undefined> {
  return transact(context, async (write) => {
    const start = { ranAt: write.now, leaseUntil: shift(write.now, LEASE_MS) };
    const run = await claimReconciliation(write.db, { ...nothingFound(), ...start });
    if (run) write.notifyStaff('billPayments', { id: 'reconciliation' });
    return run;
  });
}

async function startOrJoin(context: Context): Promise<ReconciliationRow> {
  const own = await claimRun(context);
  if (own) void context.background.run('Reconciling payments', () => carryOut(context, own));
  // The run that held the lease may have ended in between.
  return (
    own ?? (await findUnfinishedReconciliation(context.database.db, {})) ?? startOrJoin(context)
  );
}

/** The run may be another node's, so it is followed through the database. */
async function waitForRun(
  { database, clock }: Context,
  started: ReconciliationRow,
): Promise<ReconciliationRow> {
  const patience = AbortSignal.timeout(PERSON_WAITS_MS);
  let run = started;
  while (isUnderWay(run, clock.now()) && !patience.aborted) {
    await sleep(LOOK_EVERY_MS);
    run = found(await findReconciliation(database.db, { seq: run.seq }), 'reconciliation');
  }
  return run;
}

async function carryOut(
  context: Context,
  { seq, ranAt }: ReconciliationRow,
  { isNightly = false } = {},
): Promise<void> {
  const { database, clock, log } = context;
  let renewedAt = ranAt;
  async function renewLease(soFar: ReconciliationCounts): Promise<void> {
    if (clock.now() < shift(renewedAt, RENEW_EVERY_MS)) return;
    renewedAt = clock.now();
    const renewal = { seq, ranAt, ...soFar, leaseUntil: shift(renewedAt, LEASE_MS) };
    if (!(await updateOwnReconciliation(database.db, renewal)))
      throw new Error('Another node has taken the run over');
  }

  const ending = await new StatementComparison(context, renewLease).run(ranAt).then(
    (counts) => ({ ...counts, done: true, failure: null }),
    (err: unknown) => {
      const isProvider = err instanceof ProviderUnreachable;
      log[isProvider ? 'warn' : 'error']({ err }, 'Reconciling payments failed');
      return { failure: isProvider ? 'provider_unreachable' : 'internal' } as const;
    },
  );

  await transact(context, async (write) => {
    if (!(await updateOwnReconciliation(write.db, { seq, ranAt, ...ending, leaseUntil: null })))
      return;
    write.notifyStaff('billPayments', { id: 'reconciliation' });
    if (!ending.failure) {
      await resolveAlert(write, failedRunAlert.category, failedRunAlert.causeId);
    } else if (isNightly) {
      const message = `${failureWords[ending.failure]}, so the night's reconciliation did not finish.`;
      await raiseAlert(write, { ...failedRunAlert, message });
    }
  });
}
