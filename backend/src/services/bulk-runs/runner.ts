import { can, SECOND, shift, type Instant, type StaffMember } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import { resultOf } from '../../kernel/bulk';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import {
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

/** Below the size of the database's pool, so that other requests get a connection meanwhile. */
const BILLS_AT_ONCE = 8;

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
  const { database, clock, payments, live } = context;
  const { db } = database;
  const { id } = run;
  let fromPlace = 0;

  while (!payments.isClosed()) {
    const staff = await findStaffMember(db, { id: run.staffId });
    const batch = await findWaitingItems(db, { runId: id, fromPlace, limit: BILLS_AT_ONCE });
    if (staff?.active && can(staff.role, 'billPayments.manage')) {
      await Promise.all(batch.map((item) => actOnItem(context, run, staff, item)));
    } else {
      const message = 'The person who started the run may no longer act on bills';
      await refuseWaitingItems(db, { runId: id, message });
    }

    const last = batch.at(-1);
    const now = clock.now();
    await updateRun(db, last ? { id, leasedUntil: leaseFrom(now) } : { id, finishedAt: now });
    live.notifyStaff({ area: 'billPayments', topic: 'billPayments', id });
    if (!last) return;
    fromPlace = last.place + 1;
  }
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
    actOnBill(context, { staff, sessionId: runId }, action, seen, { urgent: false, alsoWrite }),
  );
  // A question that shutdown cut off is no refusal. The next node asks it again.
  if (ok || context.payments.isClosed()) return;
  await saveResultIfWaiting(context.database.db, { runId, place, ok, message });
}
