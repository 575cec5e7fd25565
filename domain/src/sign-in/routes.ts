import { z } from 'zod';
import { freeText, nothing, requiredText } from '../fields';
import { liveMessage } from '../live';
import type { RouteTable } from '../route-spec';
import { APP_CLIENT_ID, secret, sessionTokens, signedInStaff } from './schemas';

export const signInRoutes = {
  authorize: {
    method: 'GET',
    path: '/auth/authorize',
    access: 'open',
    summary: "Start signing in; redirects to the organisation's identity provider",
    query: z.object({
      response_type: z.literal('code'),
      client_id: z.literal(APP_CLIENT_ID),
      redirect_uri: requiredText(2000),
      state: freeText(512).optional(),
      code_challenge: z.string().regex(/^[\w-]{43}$/, 'Use the S256 challenge of a PKCE verifier'),
      code_challenge_method: z.literal('S256'),
    }),
    output: z.string(),
    repliesWith: 'redirect',
  },
  finishAuthorizing: {
    method: 'GET',
    path: '/auth/callback',
    access: 'open',
    summary: 'Where the identity provider returns to; redirects to the app with a code',
    query: z.object({ state: secret }).catchall(z.string()),
    output: z.string(),
    repliesWith: 'redirect',
  },
  exchangeCode: {
    method: 'POST',
    path: '/auth/token',
    access: 'open',
    summary: 'Exchange a sign-in code for tokens',
    body: z.object({ code: secret, codeVerifier: secret, redirectUri: requiredText(2000) }),
    output: sessionTokens,
  },
} as const satisfies RouteTable;

export const sessionRoutes = {
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'open',
    summary: 'Exchange a refresh token for a new pair of tokens',
    body: z.object({ refreshToken: secret }),
    output: sessionTokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'open',
    summary: 'End the sign-in that the refresh token or the Bearer token belongs to',
    body: z.object({ refreshToken: secret.optional() }),
    output: nothing,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'overview.read',
    summary: 'The signed-in staff member',
    output: signedInStaff,
  },
  openLiveChannel: {
    method: 'GET',
    path: '/live',
    access: 'overview.read',
    summary: 'A WebSocket that says what has changed. Also takes the subprotocol bearer.<token>',
    output: liveMessage,
    repliesWith: 'socket',
  },
} as const satisfies RouteTable;
