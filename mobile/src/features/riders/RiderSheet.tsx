import type { Rider } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useNavigator } from '../../services/navigation';
import { Loaded } from '../loading/Loaded';
import { ActiveOrders, Whereabouts } from './RiderFacts';

export function RiderSheet({
  rider,
  onClose,
}: {
  rider: Rider;
  onClose: () => void;
}): ReactElement {
  const navigator = useNavigator();
  const read = useRead('getRider', { params: { id: rider.id } });

  function open(screen: 'OrderDetail' | 'RiderDetail', id: string): void {
    onClose();
    navigator.navigate(screen, { id });
  }

  return (
    <Sheet title={rider.name} onClose={onClose}>
      <Whereabouts rider={rider} />
      <Loaded read={read}>
        {({ activeOrders }) => (
          <ActiveOrders orders={activeOrders} onOpen={(id) => open('OrderDetail', id)} />
        )}
      </Loaded>
      <Button kind="outline" label="Open rider" onPress={() => open('RiderDetail', rider.id)} />
    </Sheet>
  );
}
