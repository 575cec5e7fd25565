import {
  isOpenOrder,
  occupiesRider,
  openOrderStatuses,
  orderStatusLabel,
  undeliveredLabels,
  type OrderDetail,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';
import { StepDots } from '../../components/StepDots';
import { useCan } from '../../store/session';
import { riderPolling } from '../riders/presence';
import { useLateBy, useStuckFor } from './delays';
import { SuspendedStoreWarning } from './warnings';

interface Props {
  order: OrderDetail;
}

const pipeline = [...openOrderStatuses, 'completed'] as const;

/** Where the order stands: its step in the pipeline and what holds it up, or why it failed. */
export function OrderProgress({ order }: Props): ReactElement {
  const { status, cancelReason, undeliveredReason } = order;
  if (status === 'cancelled' || undeliveredReason) {
    const cancelled = cancelReason
      ? `Cancelled: ${cancelReason}`
      : 'Cancelled with no reason given';
    const message = undeliveredReason
      ? `Not delivered: ${undeliveredLabels[undeliveredReason]}`
      : cancelled;
    return <Notice tone="red" icon="close-circle-outline" message={message} />;
  }
  return (
    <>
      <StepDots
        steps={pipeline.map((step) => orderStatusLabel(step, order.vertical))}
        reached={pipeline.indexOf(status)}
      />
      {isOpenOrder(status) && <Holdups order={order} />}
    </>
  );
}

function Holdups({ order }: Props): ReactElement {
  const stuckFor = useStuckFor(order);
  const lateBy = useLateBy(order);
  const readsRiders = useCan('riders.manage');
  const delays = [lateBy && `Late by ${lateBy}`, stuckFor && `Stuck: waiting ${stuckFor}`];
  const delay = delays.filter(Boolean).join(' · ');
  return (
    <>
      {delay ? <Notice tone="red" icon="alarm-outline" message={delay} /> : null}
      <SuspendedStoreWarning order={order} />
      {readsRiders && order.riderId && occupiesRider(order.status) ? (
        <AbsentRider
          id={order.riderId}
          remedy={order.status === 'assigned' ? 'reassign' : 'hand over'}
        />
      ) : null}
    </>
  );
}

function AbsentRider({ id, remedy }: { id: string; remedy: string }): ReactElement | null {
  const { data: rider } = useRead('getRider', { params: { id } }, riderPolling);
  if (rider?.status === 'suspended') {
    return (
      <Notice
        icon="ban-outline"
        message={`${rider.name} is suspended. Let them finish, or ${remedy}.`}
      />
    );
  }
  if (!rider || rider.online) return null;
  return (
    <Notice icon="moon-outline" message={`${rider.name} is offline. Call them, or ${remedy}.`} />
  );
}

/** What the platform last amended or had refused, until the next step or note shows it was seen. */
export function PlatformNotice({ order: { notes, events } }: Props): ReactElement | null {
  const note = notes.at(-1);
  const isPlatforms = note?.kind === 'amendment' || note?.kind === 'refusedReport';
  if (!isPlatforms || events.some(({ at }) => at > note.at)) return null;
  return <Notice icon="information-circle-outline" message={note.text} />;
}
