import {
  billerIdOf,
  HANGING_AFTER_MS,
  HOUR,
  shift,
  worstBillerFirst,
  type Biller,
  type BillerHealth,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import {
  countAttemptsByBiller,
  findPausedBillers,
  tallyFailedByBiller,
} from '../../repositories/billers';

const idle = {
  delivered: 0,
  failed: 0,
  open: 0,
  hanging: 0,
  successRate: null,
  owedCount: 0,
  owedAmount: '0.00',
  pausedAt: null,
};

export async function listBillerHealth({
  database: { db },
  clock,
}: Context): Promise<BillerHealth[]> {
  const billers = new Map<string, BillerHealth>();
  function add(facts: Biller & Partial<BillerHealth>): void {
    const id = billerIdOf(facts);
    billers.set(id, { ...idle, ...billers.get(id), ...facts });
  }

  const now = clock.now();
  const ages = { since: shift(now, -HOUR), hangingBefore: shift(now, -HANGING_AFTER_MS) };
  for (const row of await countAttemptsByBiller(db, ages)) {
    const counted = row.delivered + row.failed + row.hanging;
    add({ ...row, successRate: counted > 0 ? row.delivered / counted : null });
  }
  for (const { count, amount, ...biller } of await tallyFailedByBiller(db, {})) {
    add({ ...biller, owedCount: count, owedAmount: amount });
  }
  for (const paused of await findPausedBillers(db, {})) add(paused);
  return [...billers.values()].sort(worstBillerFirst);
}
