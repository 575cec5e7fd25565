import type { alertRoutes } from '@delivery-ops/domain';
import { registerDevice } from '../../services/alerts/devices';
import { listAlertGroups, listAlerts } from '../../services/alerts/queries';
import type { HandlersOf } from './types';

export const alertHandlers: HandlersOf<typeof alertRoutes> = {
  listAlerts: (context, { actor, query }) => listAlerts(context, actor.staff, query),
  listAlertGroups: (context, { actor, query }) => listAlertGroups(context, actor.staff, query),
  registerDevice: (context, { actor, body }) => registerDevice(context, actor, body),
};
