import { lazy, Suspense, type ReactElement } from 'react';
import type { MarkerMapProps } from './markers';

const MapSurface = lazy(async () => ({ default: (await import('./MapSurface')).MapSurface }));

/** The only way to the map libraries, so that a browser loads them with its first map. */
export function MarkerMap(props: MarkerMapProps): ReactElement {
  return (
    <Suspense>
      <MapSurface {...props} />
    </Suspense>
  );
}
