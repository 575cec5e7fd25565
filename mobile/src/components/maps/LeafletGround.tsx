import type { Coordinates } from '@delivery-ops/domain';
import {
  bounds,
  circleMarker,
  divIcon,
  layerGroup,
  marker,
  polyline,
  tileLayer,
  type Bounds,
  type Map,
} from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStaff } from '../../store/session';
import { usePalette } from '../../theme/use-palette';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { MapLandmark } from './markers';

/** The operator's own streets. Without that setting, no tile is ever asked for. */
export function Streets({ map }: { map: Map }): ReactElement {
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

const NAME_POINTS = { width: 110, height: 14, belowPlace: 14 };
const MOST_NAMES = 16;

/** Rings, with the names of as many as can be read. The first have the first claim. */
export function Landmarks({ map, places }: { map: Map; places: readonly MapLandmark[] }): null {
  const { outline } = usePalette().colors;
  useEffect(() => {
    const look = { radius: 3, weight: 1.5, color: outline, interactive: false };
    const rings = layerGroup(places.map((place) => circleMarker(place, look))).addTo(map);
    const names = layerGroup().addTo(map);

    function writeNames(): void {
      names.clearLayers();
      const { width, height, belowPlace } = NAME_POINTS;
      const [inView, taken] = [map.getBounds(), [] as Bounds[]];
      for (const place of places) {
        if (!place.name || !inView.contains(place)) continue;
        const corner = map.latLngToContainerPoint(place);
        const room = bounds(corner, corner.add([width, height + belowPlace]));
        if (taken.some((other) => other.overlaps(room))) continue;
        if (taken.push(room) > MOST_NAMES) return;
        const icon = divIcon({
          // An element, since Leaflet would read a string as markup.
          html: Object.assign(document.createElement('div'), { textContent: place.name }),
          className: 'landmark-name',
          iconSize: [width, height],
          iconAnchor: [width / 2, -belowPlace],
        });
        marker(place, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(
          names,
        );
      }
    }

    writeNames();
    map.on('moveend', writeNames);
    return () => {
      map.off('moveend', writeNames);
      rings.remove();
      names.remove();
    };
  }, [map, places, outline]);
  return null;
}

export function Route({ map, places }: { map: Map; places: readonly Coordinates[] }): null {
  const { ink } = usePalette().tones.brand;
  useEffect(() => {
    const look = { color: ink, weight: 3, dashArray: '1 7', interactive: false };
    const line = polyline([...places], look).addTo(map);
    return () => void line.remove();
  }, [map, places, ink]);
  return null;
}
