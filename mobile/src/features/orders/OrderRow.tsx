import { assigneeNoun, isStuck, type Order } from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { formatDuration } from '../time/format';
import { useAge, useMomentFormat } from '../time/hooks';
import { orderStatusLook, verticalLook } from './looks';

/** How long a stuck order has waited, kept ticking; nothing for any other order. */
export function useStuckFor(order: Order): string | undefined {
  return useClock((now) =>
    isStuck(order, now) ? formatDuration(order.waitingSince, now) : undefined,
  );
}

export const OrderRow = memo(function OrderRow({ order }: { order: Order }): ReactElement {
  const navigator = useNavigator();
  const formatMoment = useMomentFormat();
  const age = useAge(order.createdAt);
  const stuckFor = useStuckFor(order);
  const kind = verticalLook(order.vertical);
  const [firstName] = order.customerName.split(/\s+/);
  const booking = order.scheduledFor && formatMoment(order.scheduledFor);

  return (
    <RecordCard
      mark={kind}
      title={order.code}
      subtitle={[kind.label, firstName, booking].filter(Boolean).join(' · ')}
      status={orderStatusLook(order)}
      onPress={() => navigator.navigate('OrderDetail', { id: order.id })}
    >
      <Remark
        icon="person-circle-outline"
        tone={order.riderName ? 'brand' : 'secondary'}
        text={order.riderName ?? `No ${assigneeNoun(order.vertical)}`}
      />
      {stuckFor ? (
        <Remark icon="alert-circle-outline" tone="red" text={`Waiting ${stuckFor}`} />
      ) : (
        <Remark icon="time-outline" text={age} />
      )}
    </RecordCard>
  );
});
