import type { ChangeFeedPage, FeedChange, PageQuery } from '@delivery-ops/domain';
import { z } from 'zod';
import { cursorNumber, decodeCursor, encodeCursor } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { findPlacedChanges, placeChanges, type FeedCursor } from '../../repositories/change-feed';

const PLACED_AT_ONCE = 5000;
const positionAndSequence = z.tuple([cursorNumber, cursorNumber]);

export async function extendFeed({ database }: Context): Promise<void> {
  await placeChanges(database.db, { limit: PLACED_AT_ONCE });
}

export async function readChangesAfter(
  context: Context,
  { position, seq }: FeedCursor,
  limit: number,
): Promise<{ change: FeedChange; place: FeedCursor }[]> {
  await extendFeed(context);
  const rows = await findPlacedChanges(context.database.db, { position, seq, limit });
  return rows.map(({ position, seq, id, ...change }) => ({
    change: { id: id ?? `${position}-${seq}`, ...change },
    place: { position, seq },
  }));
}

export async function listChanges(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<ChangeFeedPage> {
  const [position, seq] = cursor ? decodeCursor(cursor, positionAndSequence) : [0, 0];
  const page = await readChangesAfter(context, { position, seq }, limit);
  const last = page.at(-1)?.place ?? { position, seq };
  return {
    items: page.map(({ change }) => change),
    nextCursor: encodeCursor([last.position, last.seq]),
  };
}
