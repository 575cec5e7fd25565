import type { Instant } from '@delivery-ops/domain';
import { and, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { preparedRowQuery, type Slots } from '../database/prepared-query';
import { changeFeedHead, changes, webhookRelay as relay } from '../database/tables/change-feed';
import { isAfter } from './change-feed';

export type Relay = typeof relay.$inferSelect;

/** When the oldest change that the receiver has not taken was made. */
export const oldestUnrelayedAt: SQL = sql`(select ${changes.at} from ${changes} where ${isAfter(relay)}
  order by ${changes.position}, ${changes.seq} limit 1)`;

export async function insertRelayAtFeedEnd(db: Db, dueAt: Instant): Promise<void> {
  const position = sql`(select position + 1 from ${changeFeedHead})`;
  await db.insert(relay).values({ position, seq: 0, dueAt }).onConflictDoNothing();
}

/** Gives nothing unless the relay is due and has a change to send. */
export const leaseRelay = preparedRowQuery(
  (db, { now, ...lease }: Slots<{ now: Instant; leaseId: string; dueAt: Instant }>) =>
    db
      .update(relay)
      .set(lease)
      .where(and(lte(relay.dueAt, now), isNotNull(oldestUnrelayedAt)))
      .returning(),
);

/** Gives nothing once another node has taken the lease over. */
export const updateLeasedRelay = preparedRowQuery(
  (db, { leaseId, ...changed }: Slots<Partial<Relay> & { leaseId: string }>) =>
    db.update(relay).set(changed).where(eq(relay.leaseId, leaseId)).returning(),
);
