import {
  businessDayOf,
  HOUR,
  metricRanges,
  shift,
  shiftDay,
  spanOfDay,
  verticals,
  type BusinessDay,
  type DailyMetric,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { listDailyMetrics, listSettledDays, recountDays } from '../../repositories/daily-metrics';

const LONGEST_RANGE = Math.max(...metricRanges.map(Number));

/** An order stamped just before midnight may commit after it, or come from a node that runs late. */
const LATE_ORDER_MS = HOUR;

const noOrders = {
  orderCount: 0,
  grossValue: '0.00',
  completed: 0,
  cancelled: 0,
  newCustomers: 0,
  avgDeliveryMin: 0,
};

function periodUpToToday({ clock, settings: { timeZone } }: Context, length: number) {
  const since = shiftDay(businessDayOf(clock.now(), timeZone), 1 - length);
  const dates: BusinessDay[] = Array.from({ length }, (_, index) => shiftDay(since, index));
  return { period: { timeZone, since }, dates };
}

export async function readMetrics(context: Context, days: number): Promise<DailyMetric[]> {
  const { period, dates } = periodUpToToday(context, days);
  const rows = await listDailyMetrics(context.database.db, period);
  const counted = new Map(rows.map((row) => [row.date + row.vertical, row]));
  return dates.flatMap((date) =>
    verticals.map((vertical) => counted.get(date + vertical) ?? { date, vertical, ...noOrders }),
  );
}

/** Counts again each day that can still change, which keeps the roll-up out of every order's write. */
export async function rollUpMetrics(context: Context): Promise<void> {
  const { db } = context.database;
  const { period, dates } = periodUpToToday(context, LONGEST_RANGE);
  const { timeZone } = period;
  const settled = new Set((await listSettledDays(db, period)).map(({ date }) => date));
  const days = dates
    .filter((date) => !settled.has(date))
    .map((date) => ({ date, ...spanOfDay(date, timeZone) }));
  await recountDays(db, {
    timeZone,
    days,
    closedBefore: shift(context.clock.now(), -LATE_ORDER_MS),
  });
}
