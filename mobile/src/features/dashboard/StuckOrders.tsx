import type { Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { ActionTrigger } from '../actions/ActionBar';
import { Loaded } from '../loading/Loaded';
import { orderActions } from '../orders/actions';
import { stuckPolling } from '../orders/filters';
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

/** The orders that have waited longest, each with its next step. */
export function StuckOrders(): ReactElement {
  const stuck = useRead('listOrders', { query: { stuck: true, limit: 5 } }, stuckPolling);
  return (
    <Loaded read={stuck}>
      {({ items }) => (
        <RowGroup caption="Waiting longest">
          {items.map((order) => (
            <StuckOrder key={order.id} order={order} />
          ))}
          {items.length === 0 && (
            <Row
              icon="checkmark-done-outline"
              tone="green"
              label="No stuck orders"
              detail="Nothing has waited more than 10 minutes."
            />
          )}
        </RowGroup>
      )}
    </Loaded>
  );
}
