import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { usePalette } from '../../theme/use-palette';
import { Notice } from '../Notice';
import { Placard } from '../Placard';
import type { MapMarker, MarkerMapProps } from './markers';

const NARROWEST_DEGREES = 0.02;
const MARGIN = 1.3;

function span(values: number[]): [middle: number, width: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(NARROWEST_DEGREES, (high - low) * MARGIN)];
}

function regionAround(markers: readonly MapMarker[]): Region | undefined {
  if (markers.length === 0) return undefined;
  const [latitude, latitudeDelta] = span(markers.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = span(markers.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Google's map ends the app when it is drawn without a key. */
function hasMapsKey(): boolean {
  const keyed = Constants.expoConfig?.extra?.mapsKeyed as Record<string, boolean> | undefined;
  return keyed?.[Platform.OS] ?? false;
}

export function MarkerMap({ label, markers, onPress }: MarkerMapProps): ReactElement {
  const { colors, tones } = usePalette();
  const [initialRegion] = useState(() => regionAround(markers));
  const [hasTiles, setHasTiles] = useState(false);
  if (!hasMapsKey()) {
    return (
      <Placard
        icon="map-outline"
        tone="amber"
        title="No map in this build"
        message="It was built without a Google Maps key. Everything else works."
      />
    );
  }
  return (
    <View className="flex-1">
      <MapView
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => setHasTiles(true)}
        style={{ flex: 1 }}
      >
        {markers.map(({ id, lat, lng, tone, label: name }) => (
          <Marker
            // Android keeps the first picture of a custom marker, so a new tone needs a new marker.
            key={`${id} ${tones[tone].ink}`}
            aria-label={name}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={{ x: 0.5, y: 0.5 }}
            tracksViewChanges={false}
            onPress={() => onPress?.(id)}
          >
            <View className="h-11 w-11 items-center justify-center">
              <View
                className="h-6 w-6 rounded-full border-2"
                style={{ backgroundColor: tones[tone].ink, borderColor: colors.inverse }}
              />
            </View>
          </Marker>
        ))}
      </MapView>
      {!hasTiles && (
        <View className="absolute left-4 right-4 top-3">
          <Notice icon="map-outline" message="Waiting for Google Maps to send the streets." />
        </View>
      )}
    </View>
  );
}
