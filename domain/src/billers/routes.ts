import { z } from 'zod';
import type { RouteTable } from '../route-spec';
import { SECOND } from '../time';
import { biller, billerHealth, billerState } from './schemas';

const access = 'billPayments.manage';
const actionOnBiller = { method: 'POST', access, body: biller, output: billerState } as const;

export const billerRoutes = {
  listBillerHealth: {
    method: 'GET',
    path: '/bill-payments/billers',
    access,
    summary:
      'Billers that are paused, or have recent or open attempts or failed bills, worst first',
    output: z.object({ items: z.array(billerHealth) }),
    refreshOn: ['billPayments'],
    minRefetchMs: 2 * SECOND,
  },
  pauseBiller: {
    ...actionOnBiller,
    path: '/billers/pause',
    refusesRepeats: true,
    summary: 'Tell the platform to stop selling a biller. Bills that still arrive are sent',
  },
  resumeBiller: {
    ...actionOnBiller,
    path: '/billers/resume',
    refusesRepeats: true,
    summary: 'Tell the platform to sell a paused biller again',
  },
} as const satisfies RouteTable;
