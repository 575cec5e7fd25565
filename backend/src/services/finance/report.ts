import {
  businessDayOf,
  spanOfDay,
  sumMoney,
  type BusinessDay,
  type DaySpan,
  type Period,
  type PeriodReport,
} from '@delivery-ops/domain';
import { invalidInput } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { sumBillMovements, tallyCases, tallyPayouts } from '../../repositories/finance';

/** Up to today unless it says otherwise. A period with no first day starts at `earliest`, or else is one day. */
export function resolvePeriod(
  { clock, settings: { timeZone } }: Context,
  asked: Partial<Period>,
  earliest?: BusinessDay,
): Period & { span: DaySpan } {
  const { to = businessDayOf(clock.now(), timeZone), from = earliest ?? to } = asked;
  if (from > to)
    throw invalidInput({ field: 'from', message: `Must not be after to, which is ${to}` });
  return {
    from,
    to,
    span: { from: spanOfDay(from, timeZone).from, until: spanOfDay(to, timeZone).until },
  };
}

export async function readReport(context: Context, asked: Partial<Period>): Promise<PeriodReport> {
  const { db } = context.database;
  const { from, to, span } = resolvePeriod(context, asked);
  const sums = await sumBillMovements(db, span, context.settings.timeZone);
  const billers = sums.flatMap(({ billerName, ...sum }) =>
    billerName === null
      ? []
      : { ...sum, billerName, closing: sumMoney([sum.opening, sum.heldChange]) },
  );
  const total = (part: 'opening' | 'collected' | 'delivered' | 'refunded' | 'closing') =>
    sumMoney(billers.map((biller) => biller[part]));

  let held = total('opening');
  const days = sums.flatMap(({ date, ...sum }) => {
    if (date === null) return [];
    const opening = held;
    held = sumMoney([held, sum.heldChange]);
    return { ...sum, date, opening, closing: held };
  });

  return {
    from,
    to,
    opening: total('opening'),
    collected: total('collected'),
    delivered: total('delivered'),
    refunded: total('refunded'),
    closing: total('closing'),
    days,
    billers,
    cases: await tallyCases(db, span),
    payouts: await tallyPayouts(db, span),
  };
}
