import { and, eq, isNull } from 'drizzle-orm';
import { rowStatement, type Slots } from '../database/statement';
import { platformKeys } from '../database/tables/platform-keys';

export const findLiveKey = rowStatement((db, slots: Slots<{ digest: string }>) =>
  db
    .select({ id: platformKeys.id })
    .from(platformKeys)
    .where(and(eq(platformKeys.digest, slots.digest), isNull(platformKeys.revokedAt))),
);
