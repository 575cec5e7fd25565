import { staleAt, vehicleLabels, type Rider, type RiderDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Fact } from '../../components/Fact';
import { Row, RowGroup } from '../../components/RowGroup';
import { StatusChip } from '../../components/StatusChip';
import { useClock } from '../../store/clock';
import { orderStatusLook, verticalLook } from '../orders/looks';
import { formatAge } from '../time/format';

export function VehicleAndLastSeen({ rider }: { rider: Rider }): ReactElement {
  const { vehicle, lastSeenAt, locatedAt } = rider;
  const lastFix = useClock((now) =>
    locatedAt && locatedAt !== lastSeenAt && staleAt(now)(rider) ? formatAge(locatedAt, now) : '',
  );
  const lastSeen = useClock((now) => (lastSeenAt ? formatAge(lastSeenAt, now) : 'Never'));
  return (
    <Columns>
      <Fact label="Vehicle" value={vehicleLabels[vehicle]} />
      <Fact label="Last seen" value={lastSeen} />
      {lastFix ? <Fact label="Last position" value={lastFix} /> : null}
    </Columns>
  );
}

interface Props {
  caption?: string;
  orders: RiderDetail['activeOrders'];
  detailOf?: (orderId: string) => string | undefined;
  onOpen: (orderId: string) => void;
}

export function ActiveOrders({
  caption = 'Active orders',
  orders,
  detailOf,
  onOpen,
}: Props): ReactElement {
  return (
    <RowGroup caption={caption}>
      {orders.length === 0 && <Row icon="receipt-outline" tone="grey" label="No active orders" />}
      {orders.map((order) => (
        <Row
          key={order.id}
          {...verticalLook(order.vertical)}
          label={order.code}
          detail={detailOf?.(order.id)}
          onPress={() => onOpen(order.id)}
        >
          <StatusChip {...orderStatusLook(order)} />
        </Row>
      ))}
    </RowGroup>
  );
}
