import { z } from 'zod';
import { nothing, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { staffAlert } from './schemas';

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    access: 'overview.read',
    summary: "The open alerts of the role's areas, newest first",
    query: pageQuery,
    output: pageOf(staffAlert),
    refreshOn: ['alerts'],
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'overview.read',
    summary: "Keep a device's push token until this sign-in ends",
    body: z.object({
      token: requiredText(500),
      platform: requiredText(20).optional().meta({ example: 'android' }),
    }),
    output: nothing,
  },
} as const satisfies RouteTable;
