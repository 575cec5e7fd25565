import { hasPosition, occupiesRider, staleAt, type Order } from '@delivery-ops/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/reads';
import { MarkerMap } from '../../components/maps/MarkerMap';
import { canDrawMaps, type MapMarker } from '../../components/maps/markers';
import { useClock } from '../../store/clock';
import { useOnline } from '../../store/connectivity';
import { useCan } from '../../store/session';

/** A map is slow to set up, so the rest of the order shows first. */
const WAIT_MS = 400;

export function OrderMap({ order }: { order: Order }): ReactElement | null {
  const online = useOnline();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => setIsDue(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, [online]);

  if (!canDrawMaps() || !(online || isDue)) return null;
  return (
    <View className="h-40 overflow-hidden rounded-md bg-muted">
      {isDue && <TripMap order={order} />}
    </View>
  );
}

function TripMap({ order }: { order: Order }): ReactElement {
  const { pickup, dropoff, status, riderId } = order;
  const id = useCan('riders.manage') && occupiesRider(status) ? (riderId ?? '') : '';
  const rider = useRead('getRider', { params: { id } }, { enabled: id !== '' }).data;
  const isStale = useClock((now) => rider && staleAt(now)(rider));

  const from: MapMarker = { ...pickup, id: 'from', label: 'Pickup', tone: 'green', badge: 'A' };
  const to: MapMarker = { ...dropoff, id: 'to', label: 'Drop-off', tone: 'red', badge: 'B' };
  const onTheWay: MapMarker[] =
    rider && hasPosition(rider)
      ? [{ ...rider, id: 'rider', label: rider.name, tone: isStale ? 'grey' : 'brand' }]
      : [];
  const markers = [from, to, ...onTheWay];
  return (
    <MarkerMap
      still
      label="Map of this order"
      markers={markers}
      followed={markers}
      route={status === 'pickedUp' ? [from, ...onTheWay, to] : [...onTheWay, from, to]}
    />
  );
}
