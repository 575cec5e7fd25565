import { staffMember, type Instant } from '@delivery-ops/domain';
import { and, eq, exists, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { batchedLookup } from '../database/batched-lookup';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { jsonRow } from '../database/json';
import { preparedQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { sessions, sessionTokens } from '../database/tables/sessions';
import { staff } from '../database/tables/staff';
import { staffColumns } from './staff';

const isOwner = and(eq(staff.authSubject, sessions.subject), eq(staff.authIssuer, sessions.issuer));

export const findByAccessToken = batchedLookup(
  preparedQuery((db, slots: Slots<{ keys: readonly string[] }>) =>
    db
      .select({
        key: sessionTokens.accessDigest,
        sessionId: sessions.id,
        expiresAt: sql`least(${sessionTokens.accessExpiresAt}, ${sessions.expiresAt})`.mapWith(
          sessions.expiresAt,
        ),
        hasAccess: staff.active,
        staff: jsonRow(staffMember, staffColumns),
      })
      .from(sessionTokens)
      .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
      .leftJoin(staff, isOwner)
      .where(isAnyOf(sessionTokens.accessDigest, slots.keys)),
  ),
);

export const lockByRefreshToken = preparedRowQuery(
  (db, slots: Slots<{ digest: string; now: Instant }>) =>
    db
      .select({
        id: sessions.id,
        lastRefreshDigest: sessions.lastRefreshDigest,
        parentDigest: sessionTokens.parentDigest,
        hasAccess: staff.active,
      })
      .from(sessionTokens)
      .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
      .leftJoin(staff, isOwner)
      .where(and(eq(sessionTokens.refreshDigest, slots.digest), gt(sessions.expiresAt, slots.now)))
      .for('update', { of: sessions }),
);

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function insertTokens(db: Db, pair: typeof sessionTokens.$inferInsert): Promise<void> {
  await db.insert(sessionTokens).values(pair);
}

export async function markRefreshed(db: Db, id: string, lastRefreshDigest: string): Promise<void> {
  await db.update(sessions).set({ lastRefreshDigest }).where(eq(sessions.id, id));
}

/** Deletes the session that either kind of token belongs to, expired or not. */
export async function deleteSessionOf(db: Db, digest: string): Promise<boolean> {
  const owner = db
    .select({ id: sessionTokens.sessionId })
    .from(sessionTokens)
    .where(or(eq(sessionTokens.accessDigest, digest), eq(sessionTokens.refreshDigest, digest)));
  const deleted = await db.delete(sessions).where(inArray(sessions.id, owner)).returning();
  return deleted.length > 0;
}

export async function deleteSessionsOfStaff(db: Db, staffId: string): Promise<void> {
  const owner = db
    .select()
    .from(staff)
    .where(and(eq(staff.id, staffId), isOwner));
  await db.delete(sessions).where(exists(owner));
}

/** 0.1.0 stored subjects alone, and a migration cannot know which provider issued them. */
export async function fillInIssuer(db: Db, issuer: string): Promise<void> {
  await db
    .update(staff)
    .set({ authIssuer: issuer })
    .where(and(isNotNull(staff.authSubject), isNull(staff.authIssuer)));
  await db.update(sessions).set({ issuer }).where(isNull(sessions.issuer));
}
