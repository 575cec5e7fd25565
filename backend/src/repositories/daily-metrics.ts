import { verticals, type BusinessDay, type DaySpan, type Instant } from '@delivery-ops/domain';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { dailyMetrics } from '../database/tables/daily-metrics';

interface Period {
  timeZone: string;
  since: BusinessDay;
}

const { timeZone, settled, ...figures } = getTableColumns(dailyMetrics);

const isWithin = (slots: Slots<Period>) =>
  and(eq(timeZone, slots.timeZone), gte(figures.date, slots.since));

export const listDailyMetrics = preparedQuery((db, slots: Slots<Period>) =>
  db.select(figures).from(dailyMetrics).where(isWithin(slots)),
);

export const listSettledDays = preparedQuery((db, slots: Slots<Period>) =>
  db
    .select({ date: figures.date })
    .from(dailyMetrics)
    .where(isWithin(slots))
    .groupBy(figures.date)
    .having(sql`bool_and(${settled})`),
);

interface Recount {
  timeZone: string;
  days: (DaySpan & { date: BusinessDay })[];
  /** No further order can appear in a day that ended before this. */
  closedBefore: Instant;
}

/** Rows are written in key order, so that two nodes counting at once cannot deadlock. */
export async function recountDays(db: Db, recount: Recount): Promise<void> {
  await db.execute(sql`
    insert into daily_metrics (time_zone, date, vertical, order_count, gross_value, completed,
      cancelled, new_customers, avg_delivery_min, settled)
    select ${recount.timeZone}, day.date, kind, placed, gross, completed, cancelled, firsts, minutes,
      day.until < ${recount.closedBefore} and placed = completed + cancelled
    from json_to_recordset(${JSON.stringify(recount.days)}::text::json)
      as day (date date, "from" timestamptz, until timestamptz)
    cross join unnest(${sql.param(verticals)}::text[]) as kind
    cross join lateral (
      select count(*) as placed,
        coalesce(sum(total) filter (where delivered), 0) as gross,
        count(*) filter (where delivered) as completed,
        count(*) filter (where status = 'cancelled' or undelivered_reason is not null) as cancelled,
        count(*) filter (where seq = (
          select seq from orders where customer_id = own.customer_id order by created_at, seq limit 1
        )) as firsts,
        coalesce(round(avg(
          greatest(0, extract(epoch from completed_at - greatest(created_at, scheduled_for)))
        ) filter (where delivered) / 60, 2), 0) as minutes
      from orders own,
        lateral (select status = 'completed' and undelivered_reason is null as delivered) outcome
      where vertical = kind and created_at >= day."from" and created_at < day.until
    ) counted
    order by day.date, kind
    on conflict (time_zone, date, vertical) do update set
      order_count = excluded.order_count, gross_value = excluded.gross_value,
      completed = excluded.completed, cancelled = excluded.cancelled,
      new_customers = excluded.new_customers, avg_delivery_min = excluded.avg_delivery_min,
      settled = excluded.settled`);
}
