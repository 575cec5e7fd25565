import {
  businessDayOf,
  HOUR,
  RECONCILED_DAYS,
  shift,
  shiftDay,
  spanOfDay,
  sumMoney,
  type BillAttention,
  type BillerHealth,
  type BillStatus,
  type BillTotals,
  type BusinessDay,
  type Money,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import {
  countAttemptsByBiller,
  tallyBillsByStatus,
  tallyBillsNeedingAttention,
  tallyFailedByBiller,
} from '../../repositories/bill-payments';
import { tallyOpenCases } from '../../repositories/payment-cases';
import { findLatestReconciliation } from '../../repositories/reconciliations';

const NOTHING = { count: 0, amount: '0.00' };

export async function readAttention({ database, clock }: Context): Promise<BillAttention> {
  const bills = (await tallyBillsNeedingAttention(database.db, { now: clock.now() })) ?? NOTHING;
  const cases = (await tallyOpenCases(database.db, {})) ?? NOTHING;
  return { ...bills, openCases: cases.count, amountInCases: cases.amount };
}

export async function readTotals(
  { database: { db }, clock, settings: { timeZone } }: Context,
  date: BusinessDay = businessDayOf(clock.now(), timeZone),
): Promise<BillTotals> {
  const day = spanOfDay(date, timeZone);
  const { until } = spanOfDay(shiftDay(date, RECONCILED_DAYS), timeZone);
  const tallies = await tallyBillsByStatus(db, day);
  const amountIn = (status: BillStatus): Money =>
    (tallies.find((tally) => tally.status === status) ?? NOTHING).amount;
  return {
    date,
    collected: sumMoney(tallies.map(({ amount }) => amount)),
    delivered: amountIn('success'),
    refunded: amountIn('refunded'),
    pending: amountIn('pending'),
    owed: amountIn('failed'),
    reconciliation: (await findLatestReconciliation(db, { from: day.from, until })) ?? null,
  };
}

export async function listBillerHealth({ database, clock }: Context): Promise<BillerHealth[]> {
  const recent = await countAttemptsByBiller(database.db, { since: shift(clock.now(), -HOUR) });
  const owed = await tallyFailedByBiller(database.db, {});
  const billers = new Map<string, BillerHealth>();
  const idle = { delivered: 0, failed: 0, open: 0, successRate: null };

  for (const { count, amount, ...biller } of owed) {
    billers.set(keyOf(biller), { ...biller, ...idle, owedCount: count, owedAmount: amount });
  }
  for (const row of recent) {
    const settled = row.delivered + row.failed;
    const successRate = settled > 0 ? row.delivered / settled : null;
    const { owedCount = 0, owedAmount = '0.00' } = billers.get(keyOf(row)) ?? {};
    billers.set(keyOf(row), { ...row, successRate, owedCount, owedAmount });
  }
  return [...billers.values()].sort(worstFirst);
}

function keyOf(biller: Pick<BillerHealth, 'category' | 'billerName'>): string {
  return `${biller.category}/${biller.billerName}`;
}

function worstFirst(one: BillerHealth, other: BillerHealth): number {
  return (
    (one.successRate ?? 1) - (other.successRate ?? 1) ||
    other.failed - one.failed ||
    other.open + other.owedCount - (one.open + one.owedCount) ||
    keyOf(one).localeCompare(keyOf(other))
  );
}
