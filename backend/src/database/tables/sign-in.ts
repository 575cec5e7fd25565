import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** What the app asked for, which its code is good for and nothing else. */
const appRequest = {
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
};

/** A person who is away at the identity provider. */
export const pendingSignIns = pgTable('pending_sign_ins', {
  stateDigest: text().primaryKey(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  appState: text(),
  ...appRequest,
});

export const signInCodes = pgTable('sign_in_codes', {
  digest: text().primaryKey(),
  subject: text().notNull(),
  verifiedEmail: text(),
  /** Set once the code is used, so that a replay can end the session that it gave. */
  sessionId: text(),
  ...appRequest,
});
