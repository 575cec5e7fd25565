import { APP_CLIENT_ID, APP_REDIRECT_PATH, routes } from '@delivery-ops/domain';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { call, loadStaff } from '../../api/client';
import { CallFailure } from '../../api/failure';
import { API_URL } from '../../config/settings';
import { secureStorage } from '../../services/secure-storage';
import { signInBrowser } from '../../services/sign-in-browser';
import { useSession } from '../../store/session';

/** Stored, because a page is left for the provider's, and Android may end an app that is covered. */
interface Attempt {
  state: string;
  codeVerifier: string;
  redirectUri: string;
}

const ATTEMPT = 'sign-in-attempt';
const NOT_FINISHED = 'Signing in did not finish. Try again.';

export async function startSignIn(): Promise<void> {
  useSession.setState({ tokens: undefined, endedBy: undefined });
  const redirectUri = makeRedirectUri({ path: APP_REDIRECT_PATH });
  const request = new AuthRequest({ clientId: APP_CLIENT_ID, redirectUri });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: API_URL + routes.authorize.path,
  });
  const { state, codeVerifier = '' } = request;
  await secureStorage.setItem(
    ATTEMPT,
    JSON.stringify({ state, codeVerifier, redirectUri } satisfies Attempt),
  );

  const answer = await signInBrowser.visit(url, redirectUri);
  if (answer) await finishSignIn(answer);
}

/** Finishes a sign-in whose answer has started the app. */
export async function resumeSignIn(): Promise<void> {
  const launchUrl = await signInBrowser.takeLaunchUrl();
  if (launchUrl) await finishSignIn(launchUrl);
}

async function finishSignIn(url: string): Promise<void> {
  const attempt = JSON.parse((await secureStorage.getItem(ATTEMPT)) ?? 'null') as Attempt | null;
  if (!attempt) return;
  const answer = new URL(url).searchParams;
  // An answer to a sign-in that this device did not begin could be someone else's.
  if (attempt.state !== answer.get('state')) return;
  await secureStorage.removeItem(ATTEMPT);

  const code = answer.get('code');
  if (!code)
    throw new CallFailure('unauthenticated', answer.get('error_description') ?? NOT_FINISHED);
  const { codeVerifier, redirectUri } = attempt;
  useSession.setState({
    tokens: await call('exchangeCode', { body: { code, codeVerifier, redirectUri } }),
  });
  await loadStaff();
}
