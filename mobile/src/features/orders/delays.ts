import { isLate, isStuck, type Order } from '@delivery-ops/domain';
import { useClock } from '../../store/clock';
import { formatDuration } from '../time/format';

/** How long a stuck order has waited, kept ticking; nothing for any other order. */
export function useStuckFor(order: Order): string | undefined {
  return useClock((now) =>
    isStuck(order, now) ? formatDuration(order.waitingSince, now) : undefined,
  );
}

/** How far a late order is past its due time, in the same way. */
export function useLateBy(order: Order): string | undefined {
  return useClock((now) => (isLate(order, now) ? formatDuration(order.dueAt, now) : undefined));
}
