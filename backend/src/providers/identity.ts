import * as oidc from 'openid-client';

export interface Identity {
  subject: string;
  verifiedEmail: string | null;
  /** Why there is no verified address, for the operator's log. */
  emailProblem?: string;
  /** Null if the provider does not say. */
  loggedInMsAgo: number | null;
}

/** The secrets that tie the provider's answer to the one sign-in that asked for it. */
export interface LoginSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider {
  /** Whose subjects these are. */
  issuer: string;
  /** Where to send the browser for a fresh login. */
  loginUrl(secrets: LoginSecrets): Promise<string>;
  /** Who logged in, from the query that the browser came back with. Null if the provider refused. */
  identify(answer: Record<string, string>, secrets: LoginSecrets): Promise<Identity | null>;
}

export interface IdentitySettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

const TIMEOUT_SECONDS = 10;
const MAX_LOGIN_AGE_SECONDS = 60;
/** Some other letters turn into these in lower case, and could then claim another's invitation. */
const ASCII = /^[!-~]+$/;

export function openIdProvider(settings: IdentitySettings, callbackUrl: string): IdentityProvider {
  // Found on first use, so that a provider that is down does not keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  const configuration = async (): Promise<oidc.Configuration> =>
    (discovered ??= await discover(settings));

  return {
    issuer: new URL(settings.issuer).href,

    async loginUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        // The next person to hold the phone must not enter as the last.
        prompt: 'login',
        // Obliges the provider to say when the login was.
        max_age: String(MAX_LOGIN_AGE_SECONDS),
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async identify(answer, { state, nonce, codeVerifier }) {
      if (answer.error === 'access_denied') return null;
      const provider = await configuration();
      const tokens = await oidc.authorizationCodeGrant(
        provider,
        new URL(`?${new URLSearchParams(answer).toString()}`, callbackUrl),
        { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
      );
      const claims = tokens.claims();
      if (!claims) throw new Error('The identity provider sent no ID token');
      const { sub: subject, auth_time: loginTime } = claims;
      // Glewlwyd does not know the time when it makes the token, and sends 0.
      const loggedInMsAgo = loginTime ? Date.now() - loginTime * 1000 : null;
      let email = emailIn(claims);
      if (!email.verifiedEmail && provider.serverMetadata().userinfo_endpoint) {
        email = emailIn(await oidc.fetchUserInfo(provider, tokens.access_token, subject));
      }
      return { subject, loggedInMsAgo, ...email };
    },
  };
}

function discover(settings: IdentitySettings): Promise<oidc.Configuration> {
  const issuer = new URL(settings.issuer);
  return oidc.discovery(issuer, settings.clientId, settings.clientSecret, undefined, {
    timeout: TIMEOUT_SECONDS,
    // `serve` accepts an http issuer on loopback only.
    execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

/** Reads one set of claims alone, so that one address's verification never vouches for another. */
function emailIn(
  claims: oidc.IDToken | oidc.UserInfoResponse,
): Pick<Identity, 'verifiedEmail' | 'emailProblem'> {
  const none = (emailProblem: string) => ({ verifiedEmail: null, emailProblem });
  const { email } = claims;
  // Microsoft Entra sends `xms_edov` instead, and some providers send the flag as text.
  const flag = claims.email_verified ?? claims.xms_edov;
  if (flag === undefined) return none('the identity provider sent no email_verified claim');
  if (flag !== true && flag !== 'true' && flag !== '1') return none('email_verified is not true');
  if (typeof email !== 'string') return none('the identity provider sent no email claim');
  return ASCII.test(email) ? { verifiedEmail: email } : none('its address is not plain ASCII');
}
