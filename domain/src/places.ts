import { z } from 'zod';
import { requiredText } from './fields';

export const latitude = z.number('Use a number from -90 to 90').min(-90).max(90);
export const longitude = z.number('Use a number from -180 to 180').min(-180).max(180);

export const coordinates = z.object({ lat: latitude, lng: longitude });
export type Coordinates = z.infer<typeof coordinates>;

export const place = coordinates.extend({ text: requiredText(500) });
export type Place = z.infer<typeof place>;

export const mapTiles = z.object({
  url: z.string().describe('A template with {z}, {x} and {y}'),
  credit: z.string().optional(),
});
export type MapTiles = z.infer<typeof mapTiles>;

export const EARTH_RADIUS_KM = 6371;
export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance by the haversine formula, rounded to 0.1 km. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine))) * 10) / 10;
}
