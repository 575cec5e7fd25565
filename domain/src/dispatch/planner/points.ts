import { EARTH_RADIUS_KM, radians, type Coordinates } from '../../places';
import { lowest } from './lowest';

/** A place in kilometres from the Earth's centre, so that a distance needs no trigonometry. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export function pointOf({ lat, lng }: Coordinates): Point {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(radians(lat));
  return {
    x: fromAxis * Math.cos(radians(lng)),
    y: fromAxis * Math.sin(radians(lng)),
    z: EARTH_RADIUS_KM * Math.sin(radians(lat)),
  };
}

/** Over 100 km it is a metre short of the great circle. */
export function kmBetween(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** About what a phone's fix can tell apart. */
export const SAME_PLACE_KM = 0.03;

const SAMPLED_ONE_IN = 10;

/** Gives a search for the items nearest to a point: about `count`, as a sample sets the radius. */
export function nearestAmong<Item>(
  items: readonly Item[],
  count: number,
  placeOf: (item: Item) => Point,
): (point: Point) => readonly Item[] {
  if (items.length <= count) return () => items;
  // Copied, so that they lie together in memory.
  const places = items.map((item) => {
    const { x, y, z } = placeOf(item);
    return { x, y, z, item };
  });
  const sample = places.filter((_, index) => index % SAMPLED_ONE_IN === 0);
  return (point) => {
    const edge = lowest(sample, count / SAMPLED_ONE_IN, (place) => kmBetween(place, point)).at(-1);
    const radius = edge ? kmBetween(edge, point) : Infinity;
    return places.filter((place) => kmBetween(place, point) <= radius).map(({ item }) => item);
  };
}
