import type { Instant } from '@delivery-ops/domain';
import { eq, lte } from 'drizzle-orm';
import { preparedQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { unsentInvitations as unsent } from '../database/tables/invitations';

export const saveUnsentInvitation = preparedQuery((db, slots: Slots<typeof unsent.$inferSelect>) =>
  db.insert(unsent).values(slots).onConflictDoUpdate({ target: unsent.staffId, set: slots }),
);

export const lockDueInvitation = preparedRowQuery((db, { now }: Slots<{ now: Instant }>) =>
  db
    .select()
    .from(unsent)
    .where(lte(unsent.nextTryAt, now))
    .orderBy(unsent.nextTryAt)
    .limit(1)
    .for('update', { skipLocked: true }),
);

export const deleteUnsentInvitation = preparedQuery((db, { staffId }: Slots<{ staffId: string }>) =>
  db.delete(unsent).where(eq(unsent.staffId, staffId)),
);
