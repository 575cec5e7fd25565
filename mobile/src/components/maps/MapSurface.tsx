import type { Coordinates } from '@delivery-ops/domain';
import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useColorScheme, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { usePalette } from '../../theme/use-palette';
import { Notice } from '../Notice';
import {
  canDrawMaps,
  GROUP_ZOOM_STEP,
  keyOfPlaces,
  STREET_ZOOM,
  TILE_POINTS,
  type MarkerMapProps,
} from './markers';
import { PinIcon } from './PinIcon';
import { isSamePin, pictureOf, pinsIn, type PinProps, type Viewport } from './pins';

const NARROWEST_DEGREES = 360 / 2 ** STREET_ZOOM;
const MARGIN = 1.3;
/** Until the map has been measured. */
const USUAL_WIDTH = 390;
const WORLD: Region = { latitude: 0, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };

function span(values: number[]): [middle: number, width: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(NARROWEST_DEGREES, (high - low) * MARGIN)];
}

function regionAround(places: readonly Coordinates[], coveredShare = 0): Region {
  if (places.length === 0) return WORLD;
  const [middle, height] = span(places.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = span(places.map(({ lng }) => lng));
  const latitudeDelta = height / (1 - coveredShare);
  const latitude = middle - (latitudeDelta - height) / 2;
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function viewportOf(region: Region, width: number): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const [wide, high] = [longitudeDelta / 2, latitudeDelta / 2];
  return {
    bounds: [longitude - wide, latitude - high, longitude + wide, latitude + high],
    zoom: Math.log2((360 / longitudeDelta) * (width / TILE_POINTS)),
  };
}

const Pin = memo(function Pin({
  pin,
  map,
  onPress,
}: PinProps & { map: RefObject<MapView | null> }): ReactElement {
  const center = { latitude: pin.lat, longitude: pin.lng };
  async function zoomIn(): Promise<void> {
    const { zoom = 0 } = (await map.current?.getCamera()) ?? {};
    map.current?.animateCamera({ center, zoom: zoom + GROUP_ZOOM_STEP });
  }
  return (
    <Marker
      // Android keeps the first picture of a custom marker, so a new picture needs a new marker.
      key={`${pictureOf(pin)} ${useColorScheme()}`}
      aria-label={pin.label}
      coordinate={center}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
      onPress={() => (pin.group ? void zoomIn() : onPress?.(pin.id))}
    >
      <PinIcon pin={pin} />
    </Marker>
  );
}, isSamePin);

export function MapSurface(props: MarkerMapProps): ReactElement {
  const { label, markers, landmarks = [], route = [], followed = [], onPress, onPressMap } = props;
  const { coveredShare = 0, still = false } = props;
  const { tones } = usePalette();
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(USUAL_WIDTH);
  const [initialRegion] = useState(() => regionAround(markers.length > 0 ? markers : landmarks));
  const [region, setRegion] = useState(initialRegion);
  const [hasTiles, setHasTiles] = useState(false);
  const pins = useMemo(() => pinsIn(viewportOf(region, width), markers), [region, width, markers]);

  const follow = useEffectEvent(() => {
    const [west, bottom, east, north] = viewportOf(region, width).bounds;
    const south = bottom + (north - bottom) * coveredShare;
    if (followed.every(({ lat, lng }) => lat > south && lat < north && lng > west && lng < east)) {
      return;
    }
    map.current?.animateToRegion(regionAround([...followed, ...route], coveredShare));
  });
  const followedKey = keyOfPlaces(followed);
  useEffect(() => follow(), [followedKey]);

  if (!canDrawMaps()) {
    return (
      <View className="flex-1 justify-center p-4">
        <Notice
          icon="map-outline"
          message="No map: this app was built without a Google Maps key."
        />
      </View>
    );
  }
  return (
    <View
      className="flex-1"
      pointerEvents={still ? 'none' : 'auto'}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_WIDTH)}
    >
      <MapView
        ref={map}
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapLoaded={() => setHasTiles(true)}
        onRegionChangeComplete={setRegion}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
        style={{ flex: 1 }}
      >
        {route.length > 1 && (
          <Polyline
            coordinates={route.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
            strokeColor={tones.brand.ink}
            strokeWidth={3}
          />
        )}
        {pins.map((pin) => (
          <Pin key={pin.id} pin={pin} map={map} onPress={onPress} />
        ))}
      </MapView>
      {!hasTiles && !still && (
        <View pointerEvents="none" className="absolute left-4 right-4 top-3">
          <Notice icon="map-outline" message="Waiting for Google Maps to send the streets." />
        </View>
      )}
    </View>
  );
}
