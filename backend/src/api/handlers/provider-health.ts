import type { providerHealthRoutes } from '@delivery-ops/domain';
import { readFloat } from '../../services/provider-health/float';
import { readOutage } from '../../services/provider-health/outage';
import type { HandlersOf } from './types';

export const providerHealthHandlers: HandlersOf<typeof providerHealthRoutes> = {
  getProviderHealth: async (context) => ({
    outage: await readOutage(context),
    float: await readFloat(context),
  }),
  getFloat: (context) => readFloat(context),
};
