import {
  can,
  MAX_BILL_ATTEMPTS,
  SECOND,
  shift,
  type Instant,
  type StaffMember,
} from '@delivery-ops/domain';
import pLimit from 'p-limit';
import { Refusal } from '../../core/errors';
import { resultOf } from '../../kernel/bulk';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { CallQueue } from '../../providers/call-queue';
import {
  findItemIfWaiting,
  findWaitingItems,
  leaseAbandonedRun,
  refuseWaitingItems,
  saveResultIfWaiting,
  updateRun,
  type RunItem,
  type RunRow,
} from '../../repositories/bulk-runs';
import { findStaffMember } from '../../repositories/staff';
import { actOnBill } from '../bill-payments/actions';

/** For all of a node's runs: half of the default pool, so that other requests get a connection. */
const limitWriters = pLimit(5);

export const leaseFrom = (now: Instant): Instant => shift(now, 30 * SECOND);

/** Takes over from a node that died, or met an error, in the middle of a run. */
export async function resumeAbandonedRuns(context: Context): Promise<void> {
  for (;;) {
    const now = context.clock.now();
    const run = await leaseAbandonedRun(context.database.db, { now, leasedUntil: leaseFrom(now) });
    if (!run) return;
    await carryOut(context, run);
  }
}

/** Acts on each waiting bill as the person who asked, for as long as their role allows it. */
export async function carryOut(context: Context, run: RunRow): Promise<void> {
  const { database, clock, payments, live, background } = context;
  const { db } = database;
  const { id } = run;

  async function report(change: Partial<RunRow>): Promise<void> {
    await updateRun(db, { id, ...change });
    live.notifyStaff({ area: 'billPayments', topic: 'billPayments', id });
  }
  // By the clock, since one answer from the provider may take longer than the lease.
  const renewLease = () => report({ leasedUntil: leaseFrom(clock.now()) });
  const renewing = setInterval(
    () => void background.run("Renewing a run's lease", renewLease),
    SECOND,
  );

  try {
    while (!payments.isClosed()) {
      if (!(await findStarterIfAllowed(context, run))) {
        const message = 'The person who started the run may no longer act on bills';
        await refuseWaitingItems(db, { runId: id, message });
      }
      const waiting = await findWaitingItems(db, { runId: id });
      if (waiting.length === 0) return await report({ finishedAt: clock.now() });
      await workThrough(withFewWriters(context), run, waiting);
    }
  } finally {
    clearInterval(renewing);
  }
}

/**
 * Keeps a pool of bills under way, which billers share as they do the provider's slots. A stop, a lost
 * role or an error lets those finish, and starts no more.
 */
async function workThrough(
  context: Context,
  run: RunRow,
  items: (RunItem & { billerName: string | null })[],
): Promise<void> {
  const { database, payments } = context;
  // A bill takes a call for each of its refs, and one bill's worth is left for a person.
  const pool = new CallQueue(Math.max(1, Math.floor(payments.concurrency / MAX_BILL_ATTEMPTS) - 1));
  const errors: unknown[] = [];
  let isInterrupted = false;

  async function take(item: RunItem): Promise<void> {
    if (isInterrupted || errors.length > 0 || payments.isClosed()) return;
    const staff = await findStarterIfAllowed(context, run);
    if (staff && (await findItemIfWaiting(database.db, item)))
      await actOnItem(context, run, staff, item);
    else isInterrupted = true;
  }

  await Promise.all(
    items.map((item) =>
      pool.run(item.billerName ?? '', () =>
        take(item).catch((error: unknown) => errors.push(error)),
      ),
    ),
  );
  if (errors.length > 0) throw errors[0];
}

function withFewWriters(context: Context): Context {
  const { database } = context;
  return {
    ...context,
    database: {
      ...database,
      transaction: (work) => limitWriters(() => database.transaction(work)),
    },
  };
}

async function findStarterIfAllowed(
  { database }: Context,
  { staffId }: RunRow,
): Promise<StaffMember | undefined> {
  const staff = await findStaffMember(database.db, { id: staffId });
  return staff?.active && can(staff.role, 'billPayments.manage') ? staff : undefined;
}

async function actOnItem(
  context: Context,
  { action }: RunRow,
  staff: StaffMember,
  { runId, place, billId: id, version }: RunItem,
): Promise<void> {
  // The result commits with the action, so no crash, stop or second node can part or repeat them.
  async function alsoWrite({ db }: Write): Promise<void> {
    const saved = await saveResultIfWaiting(db, { runId, place, ok: true, message: null });
    if (!saved) throw new Refusal('wrong_state', 'The run has moved past this bill');
  }
  const seen = { id, version: version ?? undefined };
  const { ok, message = null } = await resultOf(id, () =>
    actOnBill(context, { staff }, action, seen, { urgent: false, alsoWrite }),
  );
  // A question that shutdown cut off is no refusal. The next node asks it again.
  if (ok || context.payments.isClosed()) return;
  await saveResultIfWaiting(context.database.db, { runId, place, ok, message });
}
