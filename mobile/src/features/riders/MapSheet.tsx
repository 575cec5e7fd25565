import type { PickupPoint, Rider, RoundStop } from '@delivery-ops/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useNavigator } from '../../services/navigation';
import { Loaded } from '../loading/Loaded';
import { useTimeOfDay } from '../time/hooks';
import { stopLabels } from './looks';
import { ActiveOrders, VehicleAndLastSeen } from './RiderFacts';

interface Props {
  rider: Rider | undefined;
  /** The rider's, as the map numbers them. */
  stops: readonly RoundStop[] | undefined;
  pickup: PickupPoint | undefined;
  onClose: () => void;
}

/** Tells of the rider or the pick-up that is chosen on the map. */
export function MapSheet({ rider, stops = [], pickup, onClose }: Props): ReactElement {
  const navigator = useNavigator();
  const title = rider?.name ?? pickup?.name;
  // The tap waits for the title alone.
  const hasOpened = useDeferredValue(title) === title;
  const openRider = rider && (
    <Button
      compact
      kind="soft"
      label="Open"
      spokenLabel="Open rider"
      onPress={() => navigator.navigate('RiderDetail', { id: rider.id })}
    />
  );
  const openOrder = (id: string): void => navigator.navigate('OrderDetail', { id });
  return (
    <Sheet title={title} action={openRider} onClose={onClose}>
      {rider && <VehicleAndLastSeen rider={rider} />}
      {rider && hasOpened && <Round id={rider.id} stops={stops} onOpen={openOrder} />}
      {pickup && (
        <ActiveOrders
          caption={`${pickup.waiting} waiting`}
          orders={pickup.longestWaiting}
          onOpen={openOrder}
        />
      )}
    </Sheet>
  );
}

interface RoundProps {
  id: string;
  stops: readonly RoundStop[];
  onOpen: (orderId: string) => void;
}

function Round({ id, stops, onOpen }: RoundProps): ReactElement {
  const read = useRead('getRider', { params: { id } });
  const timeOf = useTimeOfDay();
  const stopsOf = (orderId: string): string =>
    stops
      .flatMap(({ orderId: of, kind, at }, index) =>
        of === orderId ? `${index + 1}. ${stopLabels[kind]} ${timeOf(at)}` : [],
      )
      .join('\n');
  return (
    <Loaded read={read}>
      {({ activeOrders }) => (
        <ActiveOrders orders={activeOrders} detailOf={stopsOf} onOpen={onOpen} />
      )}
    </Loaded>
  );
}
