import { lazy, type ReactElement } from 'react';
import { View } from 'react-native';
import { Boundary } from '../Boundary';
import { Notice } from '../Notice';
import type { MarkerMapProps } from './markers';

const MapSurface = lazy(async () => ({ default: (await import('./MapSurface')).MapSurface }));

const missingMap = (
  <View className="flex-1 justify-center p-4">
    <Notice message="The map did not load. It comes back when you next open the app online." />
  </View>
);

/** The only way to the map libraries, so that a browser loads them with its first map. */
export function MarkerMap(props: MarkerMapProps): ReactElement {
  return (
    <Boundary whileLoading={null} ifFailed={missingMap}>
      <MapSurface {...props} />
    </Boundary>
  );
}
