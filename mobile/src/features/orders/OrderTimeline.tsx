import { stepOf, type OrderAction, type OrderDetail, type OrderEvent } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { History, type HistoryEntry } from '../../components/History';
import { useMomentFormat } from '../time/hooks';
import { orderStatusLook } from './looks';

/** A status says little of these. Their notes say what happened, and name the riders. */
const riderChanges: (OrderAction | undefined)[] = [
  'assign',
  'reassign',
  'unassign',
  'decline',
  'handOver',
];

function entryOf(event: OrderEvent, order: OrderDetail): Omit<HistoryEntry, 'when'> {
  const { label, tone } = orderStatusLook({ ...order, status: event.toStatus });
  const author = event.staffName ? `by ${event.staffName}` : 'reported by the platform';
  if (riderChanges.includes(stepOf(event))) {
    return { title: event.note ?? 'Unassigned', detail: author, tone };
  }
  return { title: label, detail: [event.note, author].filter(Boolean).join(' · '), tone };
}

export function OrderTimeline({ order }: { order: OrderDetail }): ReactElement {
  const formatMoment = useMomentFormat();
  const placed = { title: 'Placed', when: formatMoment(order.createdAt), tone: 'grey' } as const;
  const steps = order.events.map((event) => ({
    ...entryOf(event, order),
    when: formatMoment(event.at),
  }));
  return (
    <Card caption="Timeline">
      <History entries={[placed, ...steps]} />
    </Card>
  );
}
