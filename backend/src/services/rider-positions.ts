import { silenceThreshold, type RiderPosition } from '@delivery-ops/domain';
import { lockRiders, saveSightings, type Sighting } from '../repositories/riders';
import { resolveAlert } from './alerts';
import type { Context } from './context';
import { write } from './write';

export function recordPositions(
  context: Context,
  positions: RiderPosition[],
): Promise<{ unknownRiderIds: string[] }> {
  return write(context, async (opened) => {
    const { db, now, announce } = opened;
    const silentBefore = silenceThreshold(now);
    const ids = [...new Set(positions.map(({ riderId }) => riderId))];
    const before = await lockRiders(db, { ids, silentBefore });
    const latest = new Map<string, Sighting>(before.map((rider) => [rider.id, rider]));
    const moved = new Map<string, Sighting>();

    for (const { riderId: id, online, lat, lng, at } of positions) {
      const known = moved.get(id) ?? latest.get(id);
      const lastSeenAt = at && at < now ? at : now;
      if (!known || (known.lastSeenAt && lastSeenAt < known.lastSeenAt)) continue;
      moved.set(id, { id, online, lastSeenAt, lat: lat ?? known.lat, lng: lng ?? known.lng });
      if (online !== known.online) announce('riders', { id });
    }

    await saveSightings(db, [...moved.values()], silentBefore);
    for (const { id, online, activeOrderCount } of before) {
      const seen = moved.get(id);
      const isBack = !online && seen?.online && seen.lastSeenAt && seen.lastSeenAt >= silentBefore;
      if (isBack && activeOrderCount > 0) await resolveAlert(opened, 'riderOffline', id);
    }
    announce('riders', { topic: 'positions' });
    return { unknownRiderIds: ids.filter((id) => !latest.has(id)) };
  });
}
