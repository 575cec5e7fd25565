import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, type BulkRunResults, type NewBulkRun } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { withReplay } from '../../kernel/idempotency';
import { transactAsStaff, type Actor, type StaffWrite } from '../../kernel/write';
import { found } from '../../core/errors';
import { findRun, insertRun, refuseWaitingItems, type RunItem } from '../../repositories/bulk-runs';
import { isRunDone, readRunResults } from './queries';
import { carryOut, leaseFrom } from './runner';

const CALLER_WAITS_MS = 10 * SECOND;
const LOOK_EVERY_MS = 100;

/** A repeat of the call starts nothing, and answers with the same run as it stands by then. */
export async function startRun(
  context: Context,
  actor: Actor,
  wanted: NewBulkRun,
): Promise<BulkRunResults> {
  const { id } = await withReplay(context, actor.requestKey, () =>
    transactAsStaff(context, actor, (write) => storeRun(context, write, wanted)),
  );
  const deadline = performance.now() + (wanted.wait === false ? 0 : CALLER_WAITS_MS);
  while (performance.now() < deadline && !(await isRunDone(context, id)))
    await sleep(LOOK_EVERY_MS);
  return readRunResults(context, id);
}

async function storeRun(
  context: Context,
  write: StaffWrite,
  { action, items }: NewBulkRun,
): Promise<{ id: string }> {
  const { db, now, staff } = write;
  const id = randomUUID();
  const run = {
    id,
    action,
    staffId: staff.id,
    createdAt: now,
    leasedUntil: leaseFrom(now),
    finishedAt: null,
  };
  await insertRun(db, run, itemsOf(id, items));
  write.afterCommit('A bulk run', () => carryOut(context, run));
  return { id };
}

/** A bill that is listed twice could otherwise be retried twice. */
function itemsOf(runId: string, bills: NewBulkRun['items']): RunItem[] {
  const listed = new Set<string>();
  return bills.map(({ id: billId, version = null }, place) => {
    const result = listed.has(billId)
      ? { ok: false, message: 'This bill is listed more than once' }
      : { ok: null, message: null };
    listed.add(billId);
    return { runId, place, billId, version, ...result };
  });
}

export function stopRun(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Record<string, never>> {
  return transactAsStaff(context, actor, async (write) => {
    const { action } = found(await findRun(write.db, { id }), 'run');
    const message = `${write.staff.displayName} stopped the run`;
    const { length } = await refuseWaitingItems(write.db, { runId: id, message });
    if (length > 0) {
      const left = length === 1 ? '1 bill' : `${length.toLocaleString('en')} bills`;
      write.audit({
        action: 'bulkRun.stop',
        entityType: 'bulkRun',
        entityId: id,
        detail: `Stopped a bulk ${action} with ${left} to go`,
      });
    }
    return {};
  });
}
