import {
  mapStateAt,
  type Coordinates,
  type MapState,
  type PickupPoint,
  type Rider,
  type RoundStop,
} from '@delivery-ops/domain';
import { StackActions } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { MarkerMap } from '../../components/maps/MarkerMap';
import { keyOfPlaces, type MapMarker } from '../../components/maps/markers';
import { PinnedBar } from '../../components/Page';
import { SHEET_SHARE } from '../../components/Sheet';
import { StatusChip } from '../../components/StatusChip';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { useIsWide } from '../../theme/use-is-wide';
import { mapStateLooks, stopLabels } from './looks';

/** A rider's marker has the rider's id, which can be neither of these. */
export const markerIdOfPickup = (pickup: Coordinates): string => keyOfPlaces([pickup]);
export const STOP_MARKER = 'stop:';

interface Props {
  riders: readonly (Rider & Coordinates)[];
  pickups: readonly PickupPoint[];
  /** The chosen rider's, if they have one. */
  round?: { riderId: string; stops: readonly RoundStop[] };
  onChoose: (markerId: string) => void;
}

export const LiveMap = memo(function LiveMap(props: Props): ReactElement {
  const { riders, pickups, round, onChoose } = props;
  const hasStreets = useStaff().mapTiles || Platform.OS !== 'web';
  const stores = useRead('listLandmarks', {}, { enabled: !hasStreets }).data?.items;
  const landmarks = useMemo(() => [...pickups, ...(stores ?? [])], [pickups, stores]);

  // One string, so that the clock's tick redraws the map only when some rider's state changes.
  const stateList = useClock((now) => riders.map(mapStateAt(now)).join());
  const states = useMemo(() => stateList.split(',') as MapState[], [stateList]);
  const markers = useMemo(
    (): MapMarker[] => [
      // Both bear numbers, so they take turns.
      ...(round?.stops.map(markerOfStop) ?? pickups.map(markerOfPickup)),
      ...riders.map(({ id, lat, lng, name }, index) => {
        const { label, tone } = mapStateLooks[states[index] ?? 'stale'];
        return { id, lat, lng, tone, label: `${name}: ${label}` };
      }),
    ],
    [round, pickups, riders, states],
  );
  const onRound = round && riders.find(({ id }) => id === round.riderId);

  return (
    <>
      <View className="flex-1 bg-muted">
        <MarkerMap
          label="Online riders"
          markers={markers}
          landmarks={landmarks}
          route={onRound && [onRound, ...round.stops]}
          followed={round?.stops}
          coveredShare={SHEET_SHARE}
          onPress={onChoose}
        />
      </View>
      <Legend states={states} waiting={pickups.reduce((sum, { waiting }) => sum + waiting, 0)} />
    </>
  );
});

function markerOfStop({ lat, lng, code, kind }: RoundStop, index: number): MapMarker {
  const badge = String(index + 1);
  const label = `Stop ${badge}: ${stopLabels[kind]} of ${code}`;
  return { id: STOP_MARKER + badge, lat, lng, tone: 'brand', badge, label };
}

function markerOfPickup({ lat, lng, name, waiting }: PickupPoint): MapMarker {
  const [id, label] = [markerIdOfPickup({ lat, lng }), `${name}: ${waiting} waiting`];
  return { id, lat, lng, tone: 'amber', badge: waiting > 99 ? '99+' : String(waiting), label };
}

function Legend({ states, waiting }: { states: MapState[]; waiting: number }): ReactElement {
  const navigator = useNavigator();
  const isBesideList = useIsWide();
  return (
    <PinnedBar>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {Object.entries(mapStateLooks).map(([state, look]) => {
            const count = states.filter((each) => each === state).length;
            if (state === 'suspended' && count === 0) return null;
            return <StatusChip key={state} {...look} label={`${look.label} · ${count}`} />;
          })}
          <StatusChip icon="square-outline" tone="amber" label={`Waiting · ${waiting}`} />
        </View>
        {!isBesideList && (
          <Button
            compact
            kind="soft"
            icon="list"
            label="List"
            onPress={() => navigator.dispatch(StackActions.popTo('Riders', { status: 'online' }))}
          />
        )}
      </View>
    </PinnedBar>
  );
}
