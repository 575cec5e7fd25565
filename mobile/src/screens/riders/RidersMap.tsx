import { mapStateAt, type MapState, type Rider } from '@delivery-ops/domain';
import { StackActions } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useList, useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { MarkerMap } from '../../components/maps/MarkerMap';
import { MessageCard } from '../../components/MessageCard';
import { Page, PinnedBar } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { Loaded, Outdated } from '../../features/loading/Loaded';
import { mapStateLooks } from '../../features/riders/looks';
import { presencePolling } from '../../features/riders/presence';
import { RiderSheet } from '../../features/riders/RiderSheet';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';

/** The browser's map has no streets, so the pick-up points of open orders stand in for them. */
const showsPickups = Platform.OS === 'web';

type PlacedRider = Rider & { lat: number; lng: number };

function isPlaced<Row extends Rider>(rider: Row): rider is Row & PlacedRider {
  return rider.lat !== null && rider.lng !== null;
}

export function RidersMap(): ReactElement {
  const online = useList(
    'listRiders',
    { query: { online: true } },
    { ...presencePolling, structuralSharing: false },
  );
  const riders = useMemo(() => online.data?.filter(isPlaced) ?? [], [online.data]);
  const [chosenId, choose] = useState<string>();
  const chosen = riders.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) choose(undefined);

  if (riders.length === 0) {
    return (
      <Page>
        <Loaded read={online}>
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
    <>
      <Outdated read={online} />
      <LiveMap riders={riders} onChoose={choose} />
      {chosen && <RiderSheet rider={chosen} onClose={() => choose(undefined)} />}
    </>
  );
}

interface LiveMapProps {
  riders: PlacedRider[];
  onChoose: (id: string) => void;
}

const LiveMap = memo(function LiveMap({ riders, onChoose }: LiveMapProps): ReactElement {
  const navigator = useNavigator();
  const pickups = useRead('listPickupPoints', {}, { ...presencePolling, enabled: showsPickups });

  // One string, so that the clock's tick redraws the map only when some rider's state changes.
  const stateList = useClock((now) => riders.map(mapStateAt(now)).join());
  const states = useMemo(() => stateList.split(',') as MapState[], [stateList]);
  const markers = useMemo(
    () =>
      riders.map(({ id, lat, lng, name }, index) => {
        const { label, tone } = mapStateLooks[states[index] ?? 'stale'];
        return { id, lat, lng, tone, label: `${name}: ${label}` };
      }),
    [riders, states],
  );

  return (
    <>
      <View className="flex-1 bg-muted">
        <MarkerMap
          label="Online riders"
          markers={markers}
          landmarks={pickups.data?.items}
          onPress={onChoose}
        />
      </View>
      <PinnedBar>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            {Object.entries(mapStateLooks).map(([state, look]) => (
              <StatusChip
                key={state}
                {...look}
                label={`${look.label} · ${states.filter((each) => each === state).length}`}
              />
            ))}
            {showsPickups && <StatusChip icon="ellipse-outline" tone="amber" label="Pick-up" />}
          </View>
          <Button
            compact
            kind="soft"
            icon="list"
            label="List"
            onPress={() => navigator.dispatch(StackActions.popTo('Riders', { status: 'online' }))}
          />
        </View>
      </PinnedBar>
    </>
  );
});
