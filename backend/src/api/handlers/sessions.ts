import type { sessionRoutes } from '@delivery-ops/domain';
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
    await endSession(context, body.refreshToken ?? bearerOf(request));
    return {};
  },
  getMe: ({ settings: { currency, timeZone, mapTiles } }, { actor }) => ({
    ...actor.staff,
    currency,
    timeZone,
    mapTiles,
  }),
};
