import {
  API_PREFIX,
  APP_REDIRECT_PATH,
  MINUTE,
  routes,
  shift,
  type ParsedBy,
  type Routes,
  type SessionTokens,
} from '@delivery-ops/domain';
import { invalidInput, Refusal } from '../../core/errors';
import { digestOf, newSecret } from '../../core/secrets';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import {
  deleteSession,
  insertCode,
  insertPendingSignIn,
  lockCode,
  markCodeUsed,
  takePendingSignIn,
  type PendingSignIn,
} from '../../repositories/sign-in';
import { startSession } from './sessions';

const LOGIN_LIFE_MS = 15 * MINUTE;
const CODE_LIFE_MS = MINUTE;
const CLOCK_TOLERANCE_MS = MINUTE;
const S256_CHALLENGE = /^[\w-]{43}$/;

const refusals = {
  notCodeFlow: { error: 'unsupported_response_type', error_description: 'Use response_type=code.' },
  noPkce: { error: 'invalid_request', error_description: 'Send an S256 code_challenge.' },
  expired: { error: 'access_denied', error_description: 'Signing in took too long. Try again.' },
  denied: { error: 'access_denied', error_description: 'Signing in was cancelled or refused.' },
  staleLogin: {
    error: 'access_denied',
    error_description: "Sign out of your organisation's sign-in service, then try again.",
  },
  providerFailed: {
    error: 'temporarily_unavailable',
    error_description: "Your organisation's sign-in service could not be used. Try again shortly.",
  },
};

/** The redirect address to register with the identity provider. */
export function callbackUrlOf(origin: string): string {
  return origin + API_PREFIX + routes.finishAuthorizing.path;
}

/** Where the web app and the phone app ask to be sent back to. */
export function appRedirects(origin: string, scheme: string): string[] {
  return [`${origin}/${APP_REDIRECT_PATH}`, `${scheme}://${APP_REDIRECT_PATH}`];
}

/** Gives the address to send the browser to. */
export async function beginSignIn(
  { database, clock, settings, identity, log }: Context,
  query: ParsedBy<Routes['authorize']>['query'],
): Promise<string> {
  if (!settings.signInRedirects.includes(query.redirect_uri)) {
    throw invalidInput({ field: 'redirect_uri', message: 'Not an address of this app' });
  }
  const app = { redirectUri: query.redirect_uri, appState: query.state ?? null };
  const { code_challenge: codeChallenge = '' } = query;
  if (query.response_type !== 'code') return backToApp(app, refusals.notCodeFlow);
  if (query.code_challenge_method !== 'S256' || !S256_CHALLENGE.test(codeChallenge)) {
    return backToApp(app, refusals.noPkce);
  }

  const { state, ...proof } = { state: newSecret(), nonce: newSecret(), codeVerifier: newSecret() };

  const loginUrl = await identity
    .loginUrl({ state, ...proof })
    .catch((err: unknown) => log.error({ err }, 'The identity provider could not be reached'));
  if (!loginUrl) return backToApp(app, refusals.providerFailed);

  await insertPendingSignIn(database.db, {
    ...app,
    ...proof,
    stateDigest: digestOf(state),
    codeChallenge,
    expiresAt: shift(clock.now(), LOGIN_LIFE_MS),
  });
  return loginUrl;
}

/** Gives the app's address, with a code or with the reason why there is none. */
export async function finishSignIn(
  { database, clock, identity, log }: Context,
  answer: ParsedBy<Routes['finishAuthorizing']>['query'],
): Promise<string> {
  const pending = await takePendingSignIn(database.db, digestOf(answer.state));
  if (!pending) {
    throw invalidInput({ field: 'state', message: 'This sign-in is over. Start again in the app' });
  }
  if (pending.expiresAt <= clock.now()) return backToApp(pending, refusals.expired);

  const person = await identity
    .identify(answer, { ...pending, state: answer.state })
    .catch((err: unknown) => log.error({ err }, "The identity provider's answer was not accepted"));
  if (!person) return backToApp(pending, refusals[person === null ? 'denied' : 'providerFailed']);
  const loginTook = LOGIN_LIFE_MS - (Date.parse(pending.expiresAt) - Date.parse(clock.now()));
  if (person.loggedInMsAgo === null) {
    log.warn('The ID token has no auth_time, so the login may not have been a fresh one');
  } else if (person.loggedInMsAgo > loginTook + CLOCK_TOLERANCE_MS) {
    log.error('The identity provider reused an earlier login: it must honour prompt=login');
    return backToApp(pending, refusals.staleLogin);
  }
  if (person.emailProblem) log.warn(`This account can claim no invitation: ${person.emailProblem}`);

  const code = newSecret();
  await insertCode(database.db, {
    digest: digestOf(code),
    subject: person.subject,
    verifiedEmail: person.verifiedEmail,
    redirectUri: pending.redirectUri,
    codeChallenge: pending.codeChallenge,
    expiresAt: shift(clock.now(), CODE_LIFE_MS),
  });
  return backToApp(pending, { code });
}

export async function exchangeCode(
  context: Context,
  { code, codeVerifier, redirectUri }: ParsedBy<Routes['exchangeCode']>['body'],
): Promise<SessionTokens> {
  const digest = digestOf(code);
  const tokens = await transact(context, async (write) => {
    const issued = await lockCode(write.db, digest, write.now);
    // Checked first, so that someone who has only seen the code cannot end its session.
    if (issued?.codeChallenge !== digestOf(codeVerifier) || issued.redirectUri !== redirectUri) {
      return undefined;
    }
    if (issued.sessionId) {
      await deleteSession(write.db, issued.sessionId);
      return undefined;
    }
    const { sessionId, ...pair } = await startSession(write, {
      issuer: context.identity.issuer,
      subject: issued.subject,
      verifiedEmail: issued.verifiedEmail ?? undefined,
    });
    await markCodeUsed(write.db, digest, sessionId);
    return pair;
  });
  if (!tokens) throw new Refusal('unauthenticated', 'Signing in did not finish. Try again.');
  return tokens;
}

function backToApp(
  { redirectUri, appState }: Pick<PendingSignIn, 'redirectUri' | 'appState'>,
  result: Record<string, string>,
): string {
  const query = new URLSearchParams(appState ? { ...result, state: appState } : result);
  return `${redirectUri}?${query.toString()}`;
}
