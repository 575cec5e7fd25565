import type { Coordinates } from '@delivery-ops/domain';
import { polyline, tileLayer, type Map } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStaff } from '../../store/session';
import { usePalette } from '../../theme/use-palette';
import { Notice } from '../Notice';
import { Text } from '../Text';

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

export function Route({ map, places }: { map: Map; places: readonly Coordinates[] }): null {
  const { ink } = usePalette().tones.brand;
  useEffect(() => {
    const look = { color: ink, weight: 3, dashArray: '1 7', interactive: false };
    const line = polyline([...places], look).addTo(map);
    return () => void line.remove();
  }, [map, places, ink]);
  return null;
}
