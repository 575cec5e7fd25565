import { APP_CLIENT_ID, APP_REDIRECT_PATH, routes } from '@delivery-ops/domain';
import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { call, loadStaff } from '../../api/client';
import { CallFailure } from '../../api/failure';
import { API_URL } from '../../config/settings';
import { useSession } from '../../store/session';

// In a browser the sign-in popup ends on this app, and hands its result to the window that opened it.
maybeCompleteAuthSession();

const discovery = { authorizationEndpoint: API_URL + routes.authorize.path };
const NOT_FINISHED = 'Signing in did not finish. Try again.';
const NO_BROWSER = 'The sign-in window did not open. Allow pop-ups, then try again.';

interface SignIn {
  start: () => void;
  busy: boolean;
  problem?: string;
}

export function useSignIn(): SignIn {
  const [state, setState] = useState<Omit<SignIn, 'start'>>({ busy: false });
  // A new value makes a new request, so that no two attempts share a state or a PKCE verifier.
  const [attempt, setAttempt] = useState(randomUUID);
  const redirectUri = makeRedirectUri({ path: APP_REDIRECT_PATH });
  const [request, , openBrowser] = useAuthRequest(
    { clientId: APP_CLIENT_ID, redirectUri, state: attempt },
    discovery,
  );

  /** Resolves to what went wrong, if anything did. */
  async function signIn(codeVerifier: string): Promise<string | undefined> {
    const result = await openBrowser({ preferEphemeralSession: true });
    if (result.type === 'error') return result.params.error_description ?? NOT_FINISHED;
    if (result.type !== 'success') return undefined;
    const body = { code: result.params.code ?? '', codeVerifier, redirectUri };
    useSession.setState({ tokens: await call('exchangeCode', { body }) });
    await loadStaff();
    return undefined;
  }

  function start(): void {
    if (!request?.codeVerifier) return;
    useSession.setState({ tokens: undefined, endedBy: undefined });
    setState({ busy: true });
    void signIn(request.codeVerifier)
      .catch((error: unknown) => (error instanceof CallFailure ? error.message : NO_BROWSER))
      .then((problem) => {
        setAttempt(randomUUID());
        setState({ busy: false, problem });
      });
  }

  return { start, problem: state.problem, busy: state.busy || request?.state !== attempt };
}
