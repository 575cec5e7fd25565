import type { dashboardRoutes } from '@delivery-ops/domain';
import { readDashboard } from '../../services/dashboard/queries';
import type { HandlersOf } from './types';

export const dashboardHandlers: HandlersOf<typeof dashboardRoutes> = {
  getDashboard: (context, { actor }) => readDashboard(context, actor.staff.role),
};
