import type { Instant } from '@delivery-ops/domain';
import { lt, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { sessions } from '../database/tables/sessions';
import { pendingSignIns, signInCodes } from '../database/tables/sign-in';
import { storedReplies } from '../database/tables/stored-replies';

export async function pingDatabase(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function deleteExpiredSignIns(db: Db, now: Instant): Promise<void> {
  for (const table of [pendingSignIns, signInCodes, sessions]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
}

export async function deleteRepliesBefore(db: Db, cutoff: Instant): Promise<void> {
  await db.delete(storedReplies).where(lt(storedReplies.createdAt, cutoff));
}
