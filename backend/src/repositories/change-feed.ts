import { and, eq, isNotNull, lt, lte, max, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { changeFeedHead as head, changes, UNPLACED } from '../database/tables/change-feed';

export interface FeedCursor {
  position: number;
  seq: number;
}

const unplaced = sql.raw(String(UNPLACED));
export const isUnplaced = eq(changes.position, unplaced);

export function isAfter({ position, seq }: Record<keyof FeedCursor, SQLWrapper>): SQL {
  return sql`(${changes.position}, ${changes.seq}) > (${position}, ${seq})`;
}

const storage = sql`extract(epoch from pg_postmaster_start_time()) || pg_relation_filepath('changes')`;
const microseconds = sql`(extract(epoch from clock_timestamp()) * 1e6)::bigint`;

/**
 * A restored database cannot know how far its readers had got, so on new storage the position leaps
 * to the time. Positions otherwise rise far slower than the clock, so that clears every cursor.
 */
const nextPosition = sql`greatest(
  ${head.position} + 1,
  case when ${head.storage} is distinct from ${storage} then ${microseconds} end)`;

/**
 * Moves committed changes to the feed's end. Serial numbers commit out of order, but positions do
 * not, since the head stays locked until commit. Writers never wait for it, nor it for them.
 */
export const placeChanges = preparedQuery((db, slots: Slots<{ limit: number }>) => {
  const waiting = db
    .select({ seq: changes.seq })
    .from(changes)
    .where(isUnplaced)
    .orderBy(changes.seq)
    .limit(slots.limit)
    .as('waiting');
  const lastSeq = db.select({ seq: max(waiting.seq) }).from(waiting);
  const advanced = db
    .$with('advanced')
    .as(
      db
        .update(head)
        .set({ position: nextPosition, storage })
        .where(isNotNull(lastSeq))
        .returning({ position: head.position }),
    );
  return db
    .with(advanced)
    .update(changes)
    .set({ position: sql`${db.select().from(advanced)}` })
    .where(and(isUnplaced, lte(changes.seq, lastSeq)));
});

export const findPlacedChanges = preparedQuery((db, slots: Slots<FeedCursor & { limit: number }>) =>
  db
    .select()
    .from(changes)
    .where(and(isAfter(slots), lt(changes.position, unplaced)))
    .orderBy(changes.position, changes.seq)
    .limit(slots.limit),
);
