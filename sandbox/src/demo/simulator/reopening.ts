import { orders } from '@delivery-ops/backend/database/tables/orders';
import type { Context } from '@delivery-ops/backend/kernel/context';
import { reportOrderStatus } from '@delivery-ops/backend/services/orders/reports';
import { activeOrderStatuses, HOUR, MINUTE, shift } from '@delivery-ops/domain';
import { and, inArray, isNull, lt } from 'drizzle-orm';

const STEP_MS = 12 * MINUTE;

/** Orders on the road when the demo closed arrived soon after, rather than days later at its reopening. */
export async function finishRidesLeftOpen(context: Context): Promise<void> {
  const isStale = lt(orders.updatedAt, shift(context.clock.now(), -2 * HOUR));
  const rides = await context.database.db
    .select()
    .from(orders)
    .where(and(inArray(orders.status, activeOrderStatuses), isNull(orders.scheduledFor), isStale));
  for (const { id, status, updatedAt } of rides) {
    const report = (to: 'pickedUp' | 'completed', steps: number) => {
      const clock = { now: () => shift(updatedAt, steps * STEP_MS) };
      return reportOrderStatus({ ...context, clock }, id, { to });
    };
    if (status === 'assigned') await report('pickedUp', 1);
    await report('completed', 2);
  }
}
