import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, shift, type SessionTokens } from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import { digestOf, newSecret } from '../../core/secrets';
import type { Context } from '../../kernel/context';
import { transact, type Actor, type Write } from '../../kernel/write';
import {
  deleteSessionOf,
  findByAccessToken,
  insertSession,
  insertTokens,
  lockByRefreshToken,
  markRefreshed,
} from '../../repositories/sessions';
import { bindInvitation } from '../../repositories/staff';

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE;
const SESSION_LIFE_MS = 7 * DAY;

const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Please sign in again');
const noAdminAccess = (): Refusal => new Refusal('no_admin_access', 'No admin access');

export interface SignedInAccount {
  issuer: string;
  subject: string;
  /** Only an address that the identity provider has verified. */
  verifiedEmail?: string;
}

/** Any account gets a session. Whether it has a staff record is asked on each request. */
export async function startSession(
  write: Write,
  { verifiedEmail, ...account }: SignedInAccount,
): Promise<SessionTokens & { sessionId: string }> {
  const { db, now } = write;
  const invited = verifiedEmail ? await bindInvitation(db, verifiedEmail, account) : [];
  for (const { id } of invited) write.notifyStaff('staff', { id });
  const sessionId = randomUUID();
  await insertSession(db, { id: sessionId, ...account, expiresAt: shift(now, SESSION_LIFE_MS) });
  return { sessionId, ...(await issueTokens(write, sessionId, null)) };
}

/**
 * Replies get lost, so the refresh token used last stays good until one issued from it is used.
 * Any other token of the session can only be a copy, and ends the session.
 */
export async function refreshSession(
  context: Context,
  token: string,
  admit: (sessionId: string) => Promise<void>,
): Promise<SessionTokens> {
  const digest = digestOf(token);
  const tokens = await transact(context, async (write) => {
    const session = await lockByRefreshToken(write.db, { digest, now: write.now });
    if (!session) return undefined;
    if (![digest, session.parentDigest].includes(session.lastRefreshDigest)) {
      await deleteSessionOf(write.db, digest);
      return undefined;
    }
    await admit(session.id);
    if (!session.hasAccess) throw noAdminAccess();
    await markRefreshed(write.db, session.id, digest);
    return issueTokens(write, session.id, digest);
  });
  if (!tokens) throw signInAgain();
  return tokens;
}

export async function endSession({ database }: Context, tokenDigest: string): Promise<void> {
  if (!(await deleteSessionOf(database.db, tokenDigest))) throw signInAgain();
}

type FoundSession = Awaited<ReturnType<typeof findByAccessToken>>;

/** The sign-in that an access token belongs to. `actorOf` says whether it may still be used. */
export function findSession({ database }: Context, accessToken: string): Promise<FoundSession> {
  return findByAccessToken(database.db, digestOf(accessToken));
}

export function actorOf({ clock }: Context, session: FoundSession): Actor {
  if (!session || session.expiresAt <= clock.now()) throw signInAgain();
  if (!session.hasAccess) throw noAdminAccess();
  return { staff: session.staff.parse(), sessionId: session.sessionId };
}

async function issueTokens(
  { db, now }: Write,
  sessionId: string,
  parentDigest: string | null,
): Promise<SessionTokens> {
  const tokens = { accessToken: newSecret(), refreshToken: newSecret() };
  await insertTokens(db, {
    sessionId,
    parentDigest,
    accessDigest: digestOf(tokens.accessToken),
    accessExpiresAt: shift(now, ACCESS_TOKEN_LIFE_MS),
    refreshDigest: digestOf(tokens.refreshToken),
  });
  return tokens;
}
