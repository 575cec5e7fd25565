import {
  businessDayOf,
  RECONCILED_DAYS,
  shiftDay,
  spanOfDay,
  sumMoney,
  type BillAttention,
  type BillStatus,
  type BillTotals,
  type BusinessDay,
  type Money,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { tallyBillsByStatus, tallyBillsNeedingAttention } from '../../repositories/bill-payments';
import { tallyOpenCases } from '../../repositories/payment-cases';
import { findLatestReconciliation } from '../../repositories/reconciliations';

export async function readAttention({ database, clock }: Context): Promise<BillAttention> {
  const bills = await tallyBillsNeedingAttention(database.db, { now: clock.now() });
  const cases = await tallyOpenCases(database.db, {});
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
    tallies.find((tally) => tally.status === status)?.amount ?? '0.00';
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
