import * as oidc from 'openid-client';

export interface Identity {
  subject: string;
  verifiedEmail: string | null;
}

/** The secrets that tie the provider's answer to the one sign-in that asked for it. */
export interface LoginSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider {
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
/** Some other letters turn into these in lower case, and could then claim another's invitation. */
const ASCII = /^[!-~]+$/;

export function openIdProvider(settings: IdentitySettings, callbackUrl: string): IdentityProvider {
  // Found on first use, so that a provider that is down does not keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  const configuration = async (): Promise<oidc.Configuration> =>
    (discovered ??= await discover(settings));

  return {
    async loginUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        // The next person to hold the phone must not enter as the last.
        prompt: 'login',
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
      const fromToken = identityIn(claims);
      if (fromToken.verifiedEmail || !provider.serverMetadata().userinfo_endpoint) return fromToken;
      return identityIn(await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub));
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
function identityIn(claims: oidc.IDToken | oidc.UserInfoResponse): Identity {
  const { sub: subject, email } = claims;
  // Microsoft Entra sends `xms_edov` instead, and some providers send the flag as text.
  const flag = claims.email_verified ?? claims.xms_edov;
  const isVerified = flag === true || flag === 'true' || flag === '1';
  const isUsable = isVerified && typeof email === 'string' && ASCII.test(email);
  return { subject, verifiedEmail: isUsable ? email : null };
}
