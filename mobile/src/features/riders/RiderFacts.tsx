import { vehicleLabels, type Rider, type RiderDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Fact } from '../../components/Fact';
import { Row, RowGroup } from '../../components/RowGroup';
import { StatusChip } from '../../components/StatusChip';
import { useClock } from '../../store/clock';
import { orderStatusLook, verticalLook } from '../orders/looks';
import { formatAge } from '../time/format';

export function Whereabouts({ rider: { vehicle, lastSeenAt } }: { rider: Rider }): ReactElement {
  const lastSeen = useClock((now) => (lastSeenAt ? formatAge(lastSeenAt, now) : 'Never'));
  return (
    <Columns>
      <Fact label="Vehicle" value={vehicleLabels[vehicle]} />
      <Fact label="Last seen" value={lastSeen} />
    </Columns>
  );
}

interface Props {
  orders: RiderDetail['activeOrders'];
  onOpen: (orderId: string) => void;
}

export function ActiveOrders({ orders, onOpen }: Props): ReactElement {
  return (
    <RowGroup caption="Active orders">
      {orders.length === 0 && <Row icon="receipt-outline" tone="grey" label="No active orders" />}
      {orders.map((order) => (
        <Row
          key={order.id}
          {...verticalLook(order.vertical)}
          label={order.code}
          onPress={() => onOpen(order.id)}
        >
          <StatusChip {...orderStatusLook(order)} />
        </Row>
      ))}
    </RowGroup>
  );
}
