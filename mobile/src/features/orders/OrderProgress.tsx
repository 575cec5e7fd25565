import {
  openOrderStatuses,
  orderStatusLabel,
  type OrderDetail,
  type OrderEvent,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { History } from '../../components/History';
import { Notice } from '../../components/Notice';
import { StepDots } from '../../components/StepDots';
import { useCan } from '../../store/session';
import { presencePolling } from '../riders/presence';
import { useMomentFormat } from '../time/hooks';
import { orderStatusLook } from './looks';
import { useStuckFor } from './OrderRow';

const pipeline = [...openOrderStatuses, 'completed'] as const;

function AbsentRider({ id, advice }: { id: string; advice: string }): ReactElement | null {
  const { data: rider } = useRead('getRider', { params: { id } }, presencePolling);
  if (!rider || rider.online) return null;
  return <Notice icon="moon-outline" message={`${rider.name} is offline. ${advice}`} />;
}

/** Where the order stands: its step in the pipeline, what holds it up, or why it was cancelled. */
export function OrderProgress({ order }: { order: OrderDetail }): ReactElement {
  const stuckFor = useStuckFor(order);
  const readsRiders = useCan('riders.manage');
  if (order.status === 'cancelled') {
    const message = order.cancelReason
      ? `Cancelled: ${order.cancelReason}`
      : 'Cancelled with no reason given';
    return <Notice tone="red" icon="close-circle-outline" message={message} />;
  }
  return (
    <>
      <StepDots
        steps={pipeline.map((status) => orderStatusLabel(status, order.vertical))}
        reached={pipeline.indexOf(order.status)}
      />
      {stuckFor ? <Notice tone="red" message={`Stuck: waiting ${stuckFor}`} /> : null}
      {readsRiders && order.riderId && order.status !== 'completed' ? (
        <AbsentRider
          id={order.riderId}
          advice={order.status === 'assigned' ? 'Call them, or reassign.' : 'Call them.'}
        />
      ) : null}
    </>
  );
}

/** Leaving `assigned` for the same or an earlier status is named for the deed, not the status. */
function deedOf({ fromStatus, toStatus }: OrderEvent): string | undefined {
  if (fromStatus !== 'assigned') return undefined;
  if (toStatus === 'assigned') return 'Reassigned';
  return toStatus === 'accepted' ? 'Unassigned' : undefined;
}

export function OrderTimeline({ order }: { order: OrderDetail }): ReactElement {
  const formatMoment = useMomentFormat();
  const changes = order.events.map((event) => {
    const { label, tone } = orderStatusLook({ status: event.toStatus, vertical: order.vertical });
    return {
      title: deedOf(event) ?? label,
      detail: [event.note, `by ${event.staffName ?? 'the platform'}`].filter(Boolean).join(' · '),
      when: formatMoment(event.at),
      tone,
    };
  });
  const placed = { title: 'Placed', when: formatMoment(order.createdAt), tone: 'grey' } as const;
  return (
    <Card caption="Timeline">
      <History entries={[placed, ...changes]} />
    </Card>
  );
}
