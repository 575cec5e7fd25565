import { digestOf, newSecret } from '@delivery-ops/backend/core/secrets';
import { callerOf } from '../src/demo/simulator/caller';
import { walkThroughSignIn } from '../src/identity/visit';

/** Signs in as the app does, through every redirect, and gives a caller of routes by name. */
export async function signInAt(
  origin,
  email,
  redirectUri = `${origin}/signed-in`,
  walk = walkThroughSignIn,
) {
  const codeVerifier = newSecret();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'delivery-ops-app',
    redirect_uri: redirectUri,
    code_challenge: digestOf(codeVerifier),
    code_challenge_method: 'S256',
  });
  const start = `${origin}/api/v1/auth/authorize?${query}`;
  const code = (await walk(start, { email }, redirectUri)).searchParams.get('code');
  const anonymous = callerOf(origin, () => 'none');
  const tokens = await anonymous('exchangeCode', { body: { code, codeVerifier, redirectUri } });
  return Object.assign(
    callerOf(origin, () => tokens.accessToken),
    tokens,
  );
}
