import { z } from 'zod';
import type { Rider } from '../riders/schemas';
import { shift, type Instant } from '../time';

const figure = z.number().nullable();

export const riderMove = z
  .array(figure)
  .describe("A rider's seq, lat and lng, and the milliseconds from lastSeenAt and locatedAt to at");
export type PackedPosition = z.infer<typeof riderMove>;

export type RiderLocation = Pick<Rider, 'lat' | 'lng' | 'lastSeenAt' | 'locatedAt'> & {
  seq: number;
};

/** A tenth of a metre. */
const DECIMALS = 6;

export function moveOf(rider: RiderLocation, at: Instant): PackedPosition {
  const place = [rider.lat, rider.lng].map((degrees) => degrees && +degrees.toFixed(DECIMALS));
  const ageOf = (time: Instant | null) => (time ? Date.parse(at) - Date.parse(time) : null);
  return [rider.seq, ...place, ageOf(rider.lastSeenAt), ageOf(rider.locatedAt)];
}

/** The rows of riders who did not move stay the same objects. */
export function afterMoves<Row extends { seq: number }>(
  rows: Row[],
  moves: PackedPosition[],
  at: Instant,
): Row[] {
  const bySeq = new Map(moves.map(([seq, ...move]) => [seq, move]));
  const timeOf = (age?: number | null) => (typeof age === 'number' ? shift(at, -age) : null);
  return rows.map((row) => {
    const move = bySeq.get(row.seq);
    if (!move) return row;
    const [lat, lng, seen, located] = move;
    return { ...row, lat, lng, lastSeenAt: timeOf(seen), locatedAt: timeOf(located) };
  });
}
