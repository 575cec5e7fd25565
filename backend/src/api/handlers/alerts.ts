import type { alertRoutes } from '@delivery-ops/domain';
import { listAlerts } from '../../services/alerts';
import { registerDevice } from '../../services/devices';
import type { HandlersOf } from './types';

export const alertHandlers: HandlersOf<typeof alertRoutes> = {
  listAlerts: (context, { actor, query }) => listAlerts(context, actor.staff, query),
  registerDevice: (context, { actor, body }) => registerDevice(context, actor, body),
};
