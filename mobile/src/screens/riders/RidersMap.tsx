import { hasPosition } from '@delivery-ops/domain';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '../../api/reads';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import { Loaded, StaleDataNotice } from '../../features/loading/Loaded';
import { LiveMap, markerIdOfPickup, STOP_MARKER } from '../../features/riders/LiveMap';
import { MapSheet } from '../../features/riders/MapSheet';
import { riderPolling } from '../../features/riders/presence';
import { useOnline } from '../../store/connectivity';

export function RidersMap(): ReactElement {
  const online = useList(
    'listRiders',
    { query: { online: true } },
    { ...riderPolling, structuralSharing: false },
  );
  const riders = useMemo(() => online.data?.filter(hasPosition) ?? [], [online.data]);
  const points = useRead('listPickupPoints', {}, riderPolling);
  const pickups = useMemo(
    () => points.data?.items.filter(({ waiting }) => waiting > 0) ?? [],
    [points.data],
  );
  // The map frames what it opens with.
  const awaitsPickups = useOnline() && !points.data && !points.error;

  const [chosenId, setChosenId] = useState<string>();
  const choose = useCallback((id: string) => id.startsWith(STOP_MARKER) || setChosenId(id), []);
  const close = useCallback(() => setChosenId(undefined), []);
  const rider = riders.find(({ id }) => id === chosenId);
  const pickup = pickups.find((point) => markerIdOfPickup(point) === chosenId);
  if (chosenId && !rider && !pickup) close();

  // Deferred, so that the map is not drawn again before the sheet has opened.
  const busyId = useDeferredValue(rider?.activeOrderCount ? rider.id : '');
  const stops = useRead(
    'getRiderRound',
    { params: { id: busyId } },
    { ...riderPolling, enabled: busyId !== '' },
  ).data?.stops;
  const round = useMemo(() => stops && { riderId: busyId, stops }, [busyId, stops]);

  if (!online.data || awaitsPickups || riders.length + pickups.length === 0) {
    return (
      <Page>
        <Loaded read={awaitsPickups ? { ...online, data: undefined } : online}>
          {() => (
            <MessageCard
              icon="map-outline"
              title="No riders to show"
              message="Online riders appear here once they report a position."
            />
          )}
        </Loaded>
      </Page>
    );
  }
  return (
    <View className="flex-1 overflow-hidden">
      <StaleDataNotice read={online} />
      <LiveMap riders={riders} pickups={pickups} round={round} onChoose={choose} />
      <MapSheet rider={rider} stops={stops} pickup={pickup} onClose={close} />
    </View>
  );
}
