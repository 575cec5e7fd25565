import type { Instant } from '../time';
import type { Rider, RiderPosition } from './schemas';

/** What is known of a rider's whereabouts. */
export interface LastPosition extends Pick<
  Rider,
  'id' | 'online' | 'lat' | 'lng' | 'lastSeenAt' | 'locatedAt'
> {
  /** The last report's time by the rider's own phone. It orders reports, and dates nothing. */
  phoneTime: Instant | null;
}

/** What is known after a report, or null if the report is older than one already taken. */
export function lastPositionAfter(
  known: LastPosition,
  { online, lat, lng, at }: RiderPosition,
  now: Instant,
): LastPosition | null {
  const phoneTime = at && at > now ? now : (at ?? null);
  if (phoneTime && known.phoneTime && phoneTime < known.phoneTime) return null;

  const lastSeenAt = heardAt(known, phoneTime, now);
  // Late, or from a slow clock. Only its time is kept: if the next one's is later, that one counts.
  if (known.lastSeenAt && lastSeenAt < known.lastSeenAt) return { ...known, phoneTime };

  // Phones say 0,0 when they have no fix.
  const hasFix = typeof lat === 'number' && typeof lng === 'number' && (lat !== 0 || lng !== 0);
  const place = hasFix && { lat, lng, locatedAt: lastSeenAt };
  return { ...known, ...place, online, lastSeenAt, phoneTime };
}

/** A phone whose reports advance is heard now, whatever its clock says. A repeat is no news. */
function heardAt(known: LastPosition, phoneTime: Instant | null, now: Instant): Instant {
  if (!phoneTime) return now;
  if (!known.phoneTime || !known.lastSeenAt) return phoneTime;
  return phoneTime > known.phoneTime ? now : known.lastSeenAt;
}
