import type { ChangeFeedPage, PageQuery } from '@delivery-ops/domain';
import { z } from 'zod';
import { cursorNumber, decodeCursor, encodeCursor } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { readSettledChanges } from '../../repositories/change-feed';

const positionAndSequence = z.tuple([cursorNumber, cursorNumber]);

export async function listChanges(
  { database }: Context,
  { cursor, limit }: PageQuery,
): Promise<ChangeFeedPage> {
  const [position, seq] = cursor ? decodeCursor(cursor, positionAndSequence) : [0, 0];
  const rows = await readSettledChanges(database.db, { position, seq, limit });
  const last = rows.at(-1) ?? { position, seq };
  return {
    items: rows.map((row) => ({ ...row, id: `${row.position}-${row.seq}` })),
    nextCursor: encodeCursor([last.position, last.seq]),
  };
}
