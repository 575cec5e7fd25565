import {
  riderPosition,
  lastPositionAfter,
  silenceThreshold,
  type PositionReceipt,
  type RiderPosition,
  type SentPosition,
  type LastPosition,
} from '@delivery-ops/domain';
import { z } from 'zod';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { lockLastPositions, saveLastPositions } from '../../repositories/rider-positions';
import { resolveAlert } from '../alerts/episodes';

export async function recordPositions(
  context: Context,
  sent: SentPosition[],
): Promise<PositionReceipt> {
  const positions = sent.filter((position) => 'riderId' in position);
  const unreadable = sent.flatMap((position, index) =>
    'unread' in position ? [{ index, ...faultOf(position.unread) }] : [],
  );

  // A rider whom other work holds is waited for apart, or all the rest would go silent with them.
  const passedOver = await storePositions(context, positions, { skipLocked: true });
  const unknown = passedOver.length > 0 ? await storePositions(context, passedOver) : [];
  return { unknownRiderIds: riderIdsOf(unknown), unreadable };
}

const riderIdsOf = (positions: RiderPosition[]): string[] => [
  ...new Set(positions.map(({ riderId }) => riderId)),
];

/** Gives back the positions of the riders whom it did not get. */
function storePositions(
  context: Context,
  positions: RiderPosition[],
  locking: { skipLocked?: true } = {},
): Promise<RiderPosition[]> {
  return transact(context, async (write) => {
    const { db, now, notifyStaff } = write;
    const silentBefore = silenceThreshold(now);
    const ids = riderIdsOf(positions);
    const before = await lockLastPositions(db, { ids, silentBefore, ...locking });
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
    return positions.filter(({ riderId }) => !stored.has(riderId));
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
