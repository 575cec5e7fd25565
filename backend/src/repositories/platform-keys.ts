import type { Instant } from '@delivery-ops/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { batchedLookup } from '../database/batched-lookup';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { platformKeys } from '../database/tables/platform-keys';

type PlatformKey = typeof platformKeys.$inferSelect;

export const findLiveKey = batchedLookup(
  preparedQuery((db, slots: Slots<{ keys: readonly string[] }>) =>
    db
      .select({ key: platformKeys.digest })
      .from(platformKeys)
      .where(and(isAnyOf(platformKeys.digest, slots.keys), isNull(platformKeys.revokedAt))),
  ),
);

export async function insertKey(db: Db, key: typeof platformKeys.$inferInsert): Promise<void> {
  await db.insert(platformKeys).values(key);
}

export async function listKeys(db: Db): Promise<PlatformKey[]> {
  return db.select().from(platformKeys).orderBy(platformKeys.createdAt);
}

/** False when no live key has this id. */
export async function revokeKey(db: Db, id: string, revokedAt: Instant): Promise<boolean> {
  const revoked = await db
    .update(platformKeys)
    .set({ revokedAt })
    .where(and(eq(platformKeys.id, id), isNull(platformKeys.revokedAt)))
    .returning();
  return revoked.length > 0;
}
