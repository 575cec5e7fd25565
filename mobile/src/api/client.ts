import type { RouteInput, RouteName, RouteReply } from '@delivery-ops/domain';
import { useConnectivity } from '../store/connectivity';
import { useSession, type SignOutCause } from '../store/session';
import { forgetCache } from './cache';
import { failureOf, unreachable } from './failure';
import { signOutOnServer } from './sign-outs';
import { exchange } from './transport';

const REFUSED_REFRESH = [400, 401, 403];
let refreshing: Promise<void> | undefined;

export function call<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  headers?: Record<string, string>,
): Promise<RouteReply<Name>> {
  return asSignedIn((credentials) => exchange(name, input, { ...headers, ...credentials }));
}

/** Sends a request as the signed-in person, refreshing their token once if it has expired. */
export async function asSignedIn<Reply>(
  send: (credentials: Record<string, string>) => Promise<Reply>,
): Promise<Reply> {
  const currentToken = () => useSession.getState().tokens?.accessToken;
  const attempt = (token?: string) => send(token ? { authorization: `Bearer ${token}` } : {});

  const firstToken = currentToken();
  const askedBy = useSession.getState().staff?.id;
  // On a shared phone, a slow answer can arrive after the next person has signed in.
  const isSamePerson = () => useSession.getState().staff?.id === askedBy;
  try {
    return await attempt(firstToken).catch(async (error: unknown) => {
      if (failureOf(error).status !== 401 || !firstToken || !isSamePerson()) throw error;
      // Another call may have refreshed while this one was on its way.
      if (currentToken() === firstToken) {
        await (refreshing ??= renewTokens().finally(() => (refreshing = undefined)));
      }
      return attempt(currentToken());
    });
  } catch (error) {
    if (failureOf(error).code === 'no_admin_access' && isSamePerson()) endSession('noAccess');
    throw error;
  }
}

async function renewTokens(): Promise<void> {
  const { tokens: spent } = useSession.getState();
  if (!spent) return;
  const isSameSignIn = () => useSession.getState().tokens === spent;
  try {
    const tokens = await exchange('refreshSession', { body: { refreshToken: spent.refreshToken } });
    if (isSameSignIn()) useSession.setState({ tokens });
  } catch (error) {
    if (!REFUSED_REFRESH.includes(failureOf(error).status ?? 0)) {
      useConnectivity.setState({ serverAnswers: false });
      throw unreachable();
    }
    const hasLostAccess = failureOf(error).code === 'no_admin_access';
    if (isSameSignIn()) endSession(hasLostAccess ? 'noAccess' : 'expired');
    throw error;
  }
}

/** Fetches the staff record, so that a changed role or limit takes hold. */
export async function loadStaff(): Promise<void> {
  const staff = await call('getMe', {});
  const { tokens, staff: known } = useSession.getState();
  if (known && known.id !== staff.id) return;
  if (!staff.active) endSession('noAccess');
  else if (tokens && JSON.stringify(staff) !== JSON.stringify(known)) {
    if (known?.role !== staff.role) forgetCache();
    useSession.setState({ staff });
  }
}

/** Signs out on this device at once, and on the server as soon as it can be reached. */
export function endSession(endedBy?: SignOutCause): void {
  const { tokens } = useSession.getState();
  useSession.setState({ tokens: undefined, staff: undefined, endedBy });
  forgetCache();
  if (tokens) void signOutOnServer(tokens.refreshToken);
}
