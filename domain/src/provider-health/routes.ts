import type { RouteTable } from '../route-spec';
import { providerFloat, providerHealth } from './schemas';

const read = { method: 'GET', access: 'billPayments.manage' } as const;

export const providerHealthRoutes = {
  getProviderHealth: {
    ...read,
    path: '/finance/provider',
    summary: 'Whether the payment provider answers, what waits for it, and our float with it',
    output: providerHealth,
    refreshOn: ['alerts'],
  },
  getFloat: {
    ...read,
    path: '/finance/float',
    summary: 'Our prepaid balance with the payment provider, and how long it lasts',
    output: providerFloat,
  },
} as const satisfies RouteTable;
