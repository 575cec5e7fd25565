import {
  riderPosition,
  lastPositionAfter,
  silenceThreshold,
  type PositionReceipt,
  type SentPosition,
  type LastPosition,
} from '@delivery-ops/domain';
import { z } from 'zod';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { lockLastPositions, saveLastPositions } from '../../repositories/rider-positions';
import { resolveAlert } from '../alerts/episodes';

export function recordPositions(context: Context, sent: SentPosition[]): Promise<PositionReceipt> {
  const positions = sent.filter((position) => 'riderId' in position);
  const unreadable = sent.flatMap((position, index) =>
    'unread' in position ? [{ index, ...faultOf(position.unread) }] : [],
  );

  return transact(context, async (write) => {
    const { db, now, notifyStaff } = write;
    const silentBefore = silenceThreshold(now);
    const ids = [...new Set(positions.map(({ riderId }) => riderId))];
    const before = await lockLastPositions(db, { ids, silentBefore });
    const stored = new Map<string, LastPosition>(before.map((rider) => [rider.id, rider]));
    const moved = new Map<string, LastPosition>();

    for (const position of positions) {
      const id = position.riderId;
      const known = moved.get(id) ?? stored.get(id);
      const seen = known && lastPositionAfter(known, position, now);
      if (!seen) continue;
      moved.set(id, seen);
      if (seen.online !== known.online) notifyStaff('riders', { id });
    }

    await saveLastPositions(db, [...moved.values()], silentBefore);
    for (const { id, online, activeOrderCount } of before) {
      const seen = moved.get(id);
      const isBack = !online && seen?.online && seen.lastSeenAt && seen.lastSeenAt >= silentBefore;
      if (isBack && activeOrderCount > 0) await resolveAlert(write, 'riderOffline', id);
    }
    notifyStaff('riders', { topic: 'positions' });
    return { unknownRiderIds: ids.filter((id) => !stored.has(id)), unreadable };
  });
}

const named = z.object({ riderId: z.string().max(200) });

function faultOf(unread: unknown): Omit<PositionReceipt['unreadable'][number], 'index'> {
  const [problem] = riderPosition.safeParse(unread).error?.issues ?? [];
  return {
    riderId: named.safeParse(unread).data?.riderId ?? null,
    field: problem?.path.join('.') ?? '',
    message: problem?.message ?? '',
  };
}
