import { silenceThreshold, type RiderPosition } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { lockRiders, savePositions, type LastPosition } from '../../repositories/riders';
import { resolveAlert } from '../alerts/episodes';

export function recordPositions(
  context: Context,
  positions: RiderPosition[],
): Promise<{ unknownRiderIds: string[] }> {
  return transact(context, async (write) => {
    const { db, now, notifyStaff } = write;
    const silentBefore = silenceThreshold(now);
    const ids = [...new Set(positions.map(({ riderId }) => riderId))];
    const before = await lockRiders(db, { ids, silentBefore });
    const latest = new Map<string, LastPosition>(before.map((rider) => [rider.id, rider]));
    const moved = new Map<string, LastPosition>();

    for (const { riderId: id, online, lat, lng, at } of positions) {
      const known = moved.get(id) ?? latest.get(id);
      const lastSeenAt = at && at < now ? at : now;
      if (!known || (known.lastSeenAt && lastSeenAt < known.lastSeenAt)) continue;
      moved.set(id, { id, online, lastSeenAt, lat: lat ?? known.lat, lng: lng ?? known.lng });
      if (online !== known.online) notifyStaff('riders', { id });
    }

    await savePositions(db, [...moved.values()], silentBefore);
    for (const { id, online, activeOrderCount } of before) {
      const seen = moved.get(id);
      const isBack = !online && seen?.online && seen.lastSeenAt && seen.lastSeenAt >= silentBefore;
      if (isBack && activeOrderCount > 0) await resolveAlert(write, 'riderOffline', id);
    }
    notifyStaff('riders', { topic: 'positions' });
    return { unknownRiderIds: ids.filter((id) => !latest.has(id)) };
  });
}
