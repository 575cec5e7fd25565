import type { Instant } from '@delivery-ops/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../database/database';
import { platformKeys } from '../database/tables/platform-keys';
import { staff } from '../database/tables/staff';

type PlatformKey = typeof platformKeys.$inferSelect;

export async function upsertSuperAdmin(
  db: Db,
  invited: Pick<typeof staff.$inferInsert, 'id' | 'email' | 'displayName' | 'createdAt'>,
  alsoChange: Partial<Pick<typeof staff.$inferInsert, 'displayName' | 'authSubject'>>,
): Promise<{ id: string }[]> {
  const access = { role: 'superAdmin', active: true } as const;
  return db
    .insert(staff)
    .values({ ...invited, ...access })
    .onConflictDoUpdate({ target: staff.email, set: { ...access, ...alsoChange } })
    .returning({ id: staff.id });
}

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
