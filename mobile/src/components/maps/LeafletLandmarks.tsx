import type { Coordinates } from '@delivery-ops/domain';
import {
  bounds,
  circleMarker,
  divIcon,
  layerGroup,
  marker,
  point,
  type Bounds,
  type Map,
} from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { usePalette } from '../../theme/use-palette';
import type { MapLandmark } from './markers';

const NAME_SIZE = point(110, 14);
const PIN_REACH = point(12, 12);
const MOST_NAMES = 16;

/** Where a name may stand: from its place to its own top left corner. The first that is free is used. */
const sides = [
  { textAlign: 'left', offset: point(24, -7) },
  { textAlign: 'right', offset: point(-24 - NAME_SIZE.x, -7) },
  { textAlign: 'center', offset: point(-NAME_SIZE.x / 2, 16) },
] as const;

interface Name extends Coordinates {
  text: string;
  side: (typeof sides)[number];
}

/** As many as can be read, clear of the pins and of each other. The first have the first claim. */
function readableNames(
  map: Map,
  places: readonly MapLandmark[],
  pins: readonly Coordinates[],
): Name[] {
  const view = bounds([0, 0], map.getSize());
  const taken = pins.map((pin) => {
    const centre = map.latLngToContainerPoint(pin);
    return bounds(centre.subtract(PIN_REACH), centre.add(PIN_REACH));
  });
  const isFree = (room: Bounds) =>
    view.contains(room) && !taken.some((other) => other.overlaps(room));

  const names: Name[] = [];
  for (const { lat, lng, name: text } of places) {
    if (names.length === MOST_NAMES) break;
    if (!text || names.some((name) => name.text === text)) continue;
    const at = map.latLngToContainerPoint({ lat, lng });
    const roomOn = ({ offset }: Name['side']) =>
      bounds(at.add(offset), at.add(offset).add(NAME_SIZE));
    const side = sides.find((each) => isFree(roomOn(each)));
    if (!side) continue;
    taken.push(roomOn(side).pad(0.25));
    names.push({ lat, lng, text, side });
  }
  return names;
}

function LandmarkName({ map, lat, lng, text, side }: Name & { map: Map }): null {
  useEffect(() => {
    // An element, since Leaflet would read a string as markup.
    const html = Object.assign(document.createElement('div'), { textContent: text });
    html.style.textAlign = side.textAlign;
    const iconAnchor = side.offset.multiplyBy(-1);
    const icon = divIcon({ html, className: 'landmark-name', iconSize: NAME_SIZE, iconAnchor });
    const options = { icon, interactive: false, keyboard: false, pane: 'shadowPane' };
    const name = marker({ lat, lng }, options).addTo(map);
    return () => void name.remove();
  }, [map, lat, lng, text, side]);
  return null;
}

interface Props {
  map: Map;
  places: readonly MapLandmark[];
  pins: readonly Coordinates[];
}

export function Landmarks({ map, places, pins }: Props): ReactElement[] {
  const { outline } = usePalette().colors;
  useEffect(() => {
    const look = { radius: 3, weight: 1.5, color: outline, interactive: false };
    const rings = layerGroup(places.map((place) => circleMarker(place, look))).addTo(map);
    return () => void rings.remove();
  }, [map, places, outline]);

  return readableNames(map, places, pins).map((name) => (
    <LandmarkName key={name.text} map={map} {...name} />
  ));
}
