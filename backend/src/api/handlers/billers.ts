import type { billerRoutes } from '@delivery-ops/domain';
import { pauseBiller, resumeBiller } from '../../services/billers/actions';
import { listBillerHealth } from '../../services/billers/queries';
import type { HandlersOf } from './types';

export const billerHandlers: HandlersOf<typeof billerRoutes> = {
  listBillerHealth: async (context) => ({ items: await listBillerHealth(context) }),
  pauseBiller: (context, { actor, body }) => pauseBiller(context, actor, body),
  resumeBiller: (context, { actor, body }) => resumeBiller(context, actor, body),
};
