import type { Coordinates } from '@delivery-ops/domain';
import { control, latLngBounds, Map, type LeafletMouseEvent } from 'leaflet';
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
import { usePalette } from '../../theme/use-palette';
import './controls.css';
import { Landmarks } from './LeafletLandmarks';
import { Route, Streets } from './LeafletLayers';
import { LeafletPin } from './LeafletPin';
import {
  CLOSEST_ZOOM,
  GROUP_ZOOM_STEP,
  keyOfPlaces,
  MARKER_POINTS,
  STREET_ZOOM,
  type MarkerMapProps,
} from './markers';
import { pinsIn, type MapPin, type Viewport } from './pins';

function frame(map: Map, places: readonly Coordinates[], coveredShare = 0): void {
  if (places.length === 0) return void map.fitWorld();
  map.fitBounds(latLngBounds([...places]), {
    paddingTopLeft: [48, 32],
    paddingBottomRight: [72, 32 + map.getSize().y * coveredShare],
    maxZoom: STREET_ZOOM,
  });
}

function isInView(map: Map, place: Coordinates, coveredShare: number): boolean {
  const isCovered = map.latLngToContainerPoint(place).y > map.getSize().y * (1 - coveredShare);
  return map.getBounds().contains(place) && !isCovered;
}

function viewportOf(map: Map): Viewport {
  const seen = map.getBounds();
  return {
    bounds: [seen.getWest(), seen.getSouth(), seen.getEast(), seen.getNorth()],
    zoom: map.getZoom(),
  };
}

/** The targets of neighbours overlap, so a tap goes to the nearest one, not to the topmost. */
function pinPressed(map: Map, click: MouseEvent, pins: readonly MapPin[]): MapPin | undefined {
  const { x, y, width, height } = (click.target as Element).getBoundingClientRect();
  // A press by key has no place but its button's.
  const middle = new MouseEvent('click', { clientX: x + width / 2, clientY: y + height / 2 });
  const point = map.mouseEventToContainerPoint(click.detail === 0 ? middle : click);
  return pins
    .map((pin) => ({ pin, away: map.latLngToContainerPoint(pin).distanceTo(point) }))
    .filter(({ away }) => away <= MARKER_POINTS * Math.SQRT1_2)
    .sort((a, b) => a.away - b.away)[0]?.pin;
}

export function MapSurface(props: MarkerMapProps): ReactElement {
  const { label, markers, landmarks, route = [], followed = [], onPress, onPressMap } = props;
  const { coveredShare = 0, inPage, still } = props;
  const { colors } = usePalette();
  const [opening] = useState(markers.length > 0 ? markers : landmarks);
  const [view, setView] = useState<{ map: Map; viewport: Viewport }>();
  const map = view?.map;
  const pins = useMemo(() => (view ? pinsIn(view.viewport, markers) : []), [view, markers]);

  const mount = useCallback(
    (container: HTMLDivElement) => {
      const made = new Map(container, {
        preferCanvas: true,
        attributionControl: false,
        zoomControl: false,
        zoomAnimation: false,
        scrollWheelZoom: !inPage,
        zoomSnap: 0.25,
        keyboard: !still,
        maxZoom: CLOSEST_ZOOM,
      });
      if (!still) control.zoom({ position: 'topright' }).addTo(made);
      control.scale({ imperial: false }).addTo(made);
      made.on('moveend', () => setView({ map: made, viewport: viewportOf(made) }));
      frame(made, opening ?? []);
      // A notice above the map changes its size, and Leaflet watches only the window's.
      const sizes = new ResizeObserver(() => container.clientHeight > 0 && made.invalidateSize());
      sizes.observe(container);
      return () => {
        sizes.disconnect();
        made.remove();
      };
    },
    [opening, inPage, still],
  );

  const press = useEffectEvent((pressed: Map, event: LeafletMouseEvent) => {
    const pin = onPress && pinPressed(pressed, event.originalEvent, pins);
    if (!pin) onPressMap?.(event.latlng.wrap());
    else if (pin.group) pressed.setView(pin, pressed.getZoom() + GROUP_ZOOM_STEP);
    else onPress(pin.id);
  });
  useEffect(() => void map?.on('click', (event) => press(map, event)), [map]);

  const follow = useEffectEvent(() => {
    if (!map || followed.every((place) => isInView(map, place, coveredShare))) return;
    frame(map, [...followed, ...route], coveredShare);
  });
  const followedKey = keyOfPlaces(followed);
  useEffect(() => follow(), [followedKey]);

  return (
    <View className="flex-1">
      <div
        ref={mount}
        role="region"
        aria-label={label}
        style={{
          flex: 1,
          zIndex: 0,
          pointerEvents: still ? 'none' : undefined,
          background: `radial-gradient(${colors.line} 1.5px, ${colors.muted} 1.5px) 0 0 / 24px 24px`,
        }}
      />
      {map && <Streets map={map} />}
      {map && landmarks && <Landmarks map={map} places={landmarks} pins={pins} />}
      {map && route.length > 1 && <Route map={map} places={route} />}
      {map && pins.map((pin) => <LeafletPin key={pin.id} pin={pin} map={map} onPress={onPress} />)}
    </View>
  );
}
