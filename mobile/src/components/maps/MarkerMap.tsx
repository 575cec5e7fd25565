import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../Notice';
import type { MarkerMapProps } from './markers';

function MissingMap(): ReactElement {
  return (
    <View className="flex-1 justify-center p-4">
      <Notice message="The map did not load. It comes back when you next open the app online." />
    </View>
  );
}

// A failed download must not take the form around the map with it.
const MapSurface = lazy<ComponentType<MarkerMapProps>>(async () => {
  try {
    return { default: (await import('./MapSurface')).MapSurface };
  } catch {
    return { default: MissingMap };
  }
});

/** The only way to the map libraries, so that a browser loads them with its first map. */
export function MarkerMap(props: MarkerMapProps): ReactElement {
  return (
    <Suspense>
      <MapSurface {...props} />
    </Suspense>
  );
}
