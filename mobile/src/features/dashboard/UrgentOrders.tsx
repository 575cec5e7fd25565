import type { Dashboard, Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { ActionTrigger } from '../actions/ActionBar';
import { Loaded } from '../loading/Loaded';
import { counted } from '../numbers/counted';
import { orderActions } from '../orders/actions';
import { orderPolling } from '../orders/filters';
import { verticalLook } from '../orders/looks';
import { formatDuration } from '../time/format';

function StuckOrder({ order }: { order: Order }): ReactElement {
  const navigator = useNavigator();
  const { role } = useStaff();
  const waited = useClock((now) => formatDuration(order.waitingSince, now));
  const next = orderActions(order, role, navigator).find(({ verdict }) => verdict?.allowed);
  const { icon, tone } = verticalLook(order.vertical);
  return (
    <Row
      icon={icon}
      tone={tone}
      label={order.code}
      detail={`Waiting ${waited}`}
      onPress={() => navigator.navigate('OrderDetail', { id: order.id })}
      control={
        next && (
          <ActionTrigger
            {...next}
            compact
            kind="soft"
            icon={undefined}
            label={order.status === 'pending' ? 'Accept' : 'Assign'}
            spokenLabel={`${next.label}, ${order.code}`}
            className="min-w-20"
          />
        )
      }
    />
  );
}

/** What needs a person now: the orders that have waited longest, then the late and the follow-ups. */
export function UrgentOrders({
  lateOrders = 0,
  followUpOrders = 0,
}: Partial<Dashboard>): ReactElement {
  const navigator = useNavigator();
  const stuck = useRead('listOrders', { query: { stuck: true, limit: 3 } }, orderPolling);
  return (
    <Loaded read={stuck}>
      {({ items }) => (
        <RowGroup caption="Needs attention">
          {items.map((order) => (
            <StuckOrder key={order.id} order={order} />
          ))}
          {lateOrders > 0 && (
            <Row
              icon="alarm-outline"
              tone="red"
              label={`Chase ${counted(lateOrders, 'late order')}`}
              onPress={() => navigator.navigate('Orders', { status: 'late' })}
            />
          )}
          {followUpOrders > 0 && (
            <Row
              icon="flag-outline"
              tone="amber"
              label={`Follow up on ${counted(followUpOrders, 'order')}`}
              onPress={() => navigator.navigate('Orders', { status: 'followUp' })}
            />
          )}
          {items.length + lateOrders + followUpOrders === 0 && (
            <Row
              icon="checkmark-done-outline"
              tone="green"
              label="No stuck orders"
              detail="None is late, either."
            />
          )}
        </RowGroup>
      )}
    </Loaded>
  );
}
