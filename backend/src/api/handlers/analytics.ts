import type { analyticsRoutes } from '@delivery-ops/domain';
import { readMetrics } from '../../services/analytics/daily-metrics';
import type { HandlersOf } from './types';

export const analyticsHandlers: HandlersOf<typeof analyticsRoutes> = {
  getMetrics: async (context, { query }) => ({
    items: await readMetrics(context, Number(query.days)),
  }),
};
