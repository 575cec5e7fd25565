import type { sessionRoutes } from '@delivery-ops/domain';
import { digestOf } from '../../core/secrets';
import { endSession, refreshSession } from '../../services/sign-in/sessions';
import { bearerOf } from '../access';
import { countRequest } from '../rate-limits';
import type { HandlersOf } from './types';

export const sessionHandlers: HandlersOf<typeof sessionRoutes> = {
  refreshSession: (context, { body, request, reply }) =>
    refreshSession(context, body.refreshToken, (sessionId) => {
      request.sessionId = sessionId;
      return countRequest(request, reply);
    }),
  async signOut(context, { body, request }) {
    const digest = body.tokenDigest
      ? Buffer.from(body.tokenDigest, 'base64').toString('base64url')
      : digestOf(body.refreshToken ?? bearerOf(request));
    await endSession(context, digest);
    return {};
  },
  getMe: ({ settings: { currency, timeZone, mapTiles, minAppVersion } }, { actor }) => ({
    ...actor.staff,
    currency,
    timeZone,
    mapTiles,
    minAppVersion,
  }),
};
