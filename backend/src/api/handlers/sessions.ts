import type { sessionRoutes } from '@delivery-ops/domain';
import { endSession, refreshSession } from '../../services/sessions';
import { bearerOf } from '../access';
import type { HandlersOf } from './types';

export const sessionHandlers: HandlersOf<typeof sessionRoutes> = {
  refreshSession: (context, { body }) => refreshSession(context, body.refreshToken),
  async signOut(context, { body, request }) {
    await endSession(context, body.refreshToken ?? bearerOf(request));
    return {};
  },
  getMe: ({ settings: { currency, timeZone } }, { actor }) => ({
    ...actor.staff,
    currency,
    timeZone,
  }),
};
