import type { Coordinates } from '@delivery-ops/domain';
import {
  circleMarker,
  control,
  latLngBounds,
  layerGroup,
  Map,
  tileLayer,
  type LeafletMouseEvent,
} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useStaff } from '../../store/session';
import { usePalette } from '../../theme/use-palette';
import { Notice } from '../Notice';
import { Text } from '../Text';
import './controls.css';
import { LeafletPin } from './LeafletPin';
import { GROUP_ZOOM_STEP, MARKER_POINTS, STREET_ZOOM, type MarkerMapProps } from './markers';
import { spotsIn, type Spot, type Viewport } from './spots';

function frame(map: Map, places: readonly Coordinates[]): void {
  if (places.length === 0) map.fitWorld();
  else map.fitBounds(latLngBounds([...places]), { padding: [72, 32], maxZoom: STREET_ZOOM });
}

function viewportOf(map: Map): Viewport {
  const seen = map.getBounds();
  return {
    bounds: [seen.getWest(), seen.getSouth(), seen.getEast(), seen.getNorth()],
    zoom: map.getZoom(),
  };
}

/** The targets of neighbours overlap, so a tap goes to the nearest one, not to the topmost. */
function spotPressed(map: Map, click: MouseEvent, spots: readonly Spot[]): Spot | undefined {
  const { x, y, width, height } = (click.target as Element).getBoundingClientRect();
  // A press by key has no place but its button's.
  const middle = new MouseEvent('click', { clientX: x + width / 2, clientY: y + height / 2 });
  const point = map.mouseEventToContainerPoint(click.detail === 0 ? middle : click);
  return spots
    .map((spot) => ({ spot, away: map.latLngToContainerPoint(spot).distanceTo(point) }))
    .filter(({ away }) => away <= MARKER_POINTS * Math.SQRT1_2)
    .sort((a, b) => a.away - b.away)[0]?.spot;
}

/** The operator's own streets. Without that setting, no tile is ever asked for. */
function Streets({ map }: { map: Map }): ReactElement {
  const { url, credit } = useStaff().mapTiles ?? {};
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!url) return;
    // Tile servers commonly admit a site by its origin.
    const tiles = tileLayer(url, { referrerPolicy: 'strict-origin' })
      .on({ loading: () => setFailed(false), tileerror: () => setFailed(true) })
      .addTo(map);
    return () => void tiles.remove();
  }, [map, url]);
  return (
    <>
      {failed && (
        <View pointerEvents="none" className="absolute left-4 right-16 top-3">
          <Notice icon="map-outline" message="The map's tile server did not send the streets." />
        </View>
      )}
      {credit ? (
        <View className="absolute bottom-0 right-0 max-w-[65%] bg-card px-1.5">
          <Text variant="micro" tone="secondary">
            {credit}
          </Text>
        </View>
      ) : null}
    </>
  );
}

export function MapSurface(props: MarkerMapProps): ReactElement {
  const { label, markers, landmarks, followed, inPage, onPress, onPressGround } = props;
  const { colors, tones } = usePalette();
  const [opening] = useState(markers.length > 0 ? markers : landmarks);
  const [view, setView] = useState<{ map: Map; viewport: Viewport }>();
  const map = view?.map;
  const spots = useMemo(() => (view ? spotsIn(view.viewport, markers) : []), [view, markers]);

  const mount = useCallback(
    (ground: HTMLDivElement) => {
      const made = new Map(ground, {
        preferCanvas: true,
        attributionControl: false,
        zoomControl: false,
        zoomAnimation: false,
        scrollWheelZoom: !inPage,
        zoomSnap: 0.25,
        maxZoom: 18,
      });
      control.zoom({ position: 'topright' }).addTo(made);
      control.scale({ imperial: false }).addTo(made);
      made.on('moveend', () => setView({ map: made, viewport: viewportOf(made) }));
      frame(made, opening ?? []);
      // A notice above the map changes its size, and Leaflet watches only the window's.
      const sizes = new ResizeObserver(() => ground.clientHeight > 0 && made.invalidateSize());
      sizes.observe(ground);
      return () => {
        sizes.disconnect();
        made.remove();
      };
    },
    [opening, inPage],
  );

  const press = useEffectEvent((pressed: Map, event: LeafletMouseEvent) => {
    const spot = onPress && spotPressed(pressed, event.originalEvent, spots);
    if (!spot) onPressGround?.(event.latlng.wrap());
    else if (spot.group) pressed.setView(spot, pressed.getZoom() + GROUP_ZOOM_STEP);
    else onPress(spot.id);
  });
  useEffect(() => void map?.on('click', (event) => press(map, event)), [map]);

  const follow = useEffectEvent(() => {
    if (map && followed && !map.getBounds().contains(followed)) frame(map, [followed]);
  });
  useEffect(() => follow(), [followed?.lat, followed?.lng]);

  useEffect(() => {
    if (!map || !landmarks) return;
    const look = { radius: 4, weight: 2, color: tones.amber.ink, interactive: false };
    const layer = layerGroup(landmarks.map((place) => circleMarker(place, look))).addTo(map);
    return () => void layer.remove();
  }, [map, landmarks, tones]);

  return (
    <View className="flex-1">
      <div
        ref={mount}
        role="region"
        aria-label={label}
        style={{
          flex: 1,
          zIndex: 0,
          background: `radial-gradient(${colors.line} 1.5px, ${colors.muted} 1.5px) 0 0 / 24px 24px`,
        }}
      />
      {map && <Streets map={map} />}
      {map &&
        spots.map((spot) => <LeafletPin key={spot.id} spot={spot} map={map} onPress={onPress} />)}
    </View>
  );
}
