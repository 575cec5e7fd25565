import { isEarly, type Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useClock } from '../../store/clock';
import { formatDuration } from '../time/format';
import { useMomentFormat } from '../time/hooks';

export function SuspendedStoreWarning({ order }: { order: Order }): ReactElement | null {
  if (!order.storeSuspended) return null;
  return <Notice icon="ban-outline" message={`${order.storeName} is suspended.`} />;
}

/** For assigning or starting a booking long before its time. */
export function EarlyWarning({ order }: { order: Order }): ReactElement | null {
  const { scheduledFor } = order;
  const formatMoment = useMomentFormat();
  const earlyBy = useClock((now) =>
    scheduledFor && isEarly(order, now) ? formatDuration(now, scheduledFor) : undefined,
  );
  if (!scheduledFor || !earlyBy) return null;
  const message = `This is ${earlyBy} early. Booked for: ${formatMoment(scheduledFor)}.`;
  return <Notice icon="calendar-outline" message={message} />;
}
