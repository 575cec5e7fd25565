import type { Instant } from '@delivery-ops/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../database/database';
import { sessions } from '../database/tables/sessions';
import { pendingSignIns, signInCodes } from '../database/tables/sign-in';

export type PendingSignIn = typeof pendingSignIns.$inferSelect;

export async function insertPendingSignIn(db: Db, pending: PendingSignIn): Promise<void> {
  await db.insert(pendingSignIns).values(pending);
}

/** Removes it too, so that the provider's answer is taken once. */
export async function takePendingSignIn(
  db: Db,
  stateDigest: string,
): Promise<PendingSignIn | undefined> {
  const [pending] = await db
    .delete(pendingSignIns)
    .where(eq(pendingSignIns.stateDigest, stateDigest))
    .returning();
  return pending;
}

export async function insertCode(db: Db, code: typeof signInCodes.$inferInsert): Promise<void> {
  await db.insert(signInCodes).values(code);
}

export async function lockCode(
  db: Db,
  digest: string,
  now: Instant,
): Promise<typeof signInCodes.$inferSelect | undefined> {
  const [code] = await db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.digest, digest), gt(signInCodes.expiresAt, now)))
    .for('update');
  return code;
}

export async function markCodeUsed(db: Db, digest: string, sessionId: string): Promise<void> {
  await db.update(signInCodes).set({ sessionId }).where(eq(signInCodes.digest, digest));
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}
