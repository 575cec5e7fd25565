import { EARTH_RADIUS_KM, radians, type Coordinates } from '../../places';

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
