import { z } from 'zod';
import { nothing } from '../fields';
import { liveMessage } from '../live/messages';
import type { RouteTable } from '../route-spec';
import { APP_CLIENT_ID, secret, sessionTokens, signedInStaff } from './schemas';

export const signInRoutes = {
  authorize: {
    method: 'GET',
    path: '/auth/authorize',
    access: 'open',
    summary: "Start signing in; redirects to the organisation's identity provider",
    query: z.object({
      client_id: z.literal(APP_CLIENT_ID),
      redirect_uri: z.string(),
      state: z
        .string()
        .regex(/^[ -~]{0,512}$/, 'Use at most 512 ASCII characters')
        .optional(),
      // A fault in one of these is reported to the app at its redirect address.
      response_type: z.string().optional().describe('Required: `code`'),
      code_challenge: z.string().optional().describe('Required: the challenge of a PKCE verifier'),
      code_challenge_method: z.string().optional().describe('Required: `S256`'),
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
    body: z.object({
      code: secret,
      codeVerifier: z
        .string()
        .regex(/^[\w.~-]{43,128}$/, 'Use a PKCE verifier of 43 to 128 characters'),
      redirectUri: z.string(),
    }),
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
    body: z.object({
      refreshToken: secret.optional(),
      tokenDigest: secret.optional().describe('In place of a token, its SHA-256 in base64'),
    }),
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
    summary: 'A WebSocket that carries changes. Also takes the subprotocol bearer.<token>',
    output: liveMessage,
    repliesWith: 'socket',
  },
} as const satisfies RouteTable;
