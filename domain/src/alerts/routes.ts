import { z } from 'zod';
import { nothing, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { alertCategories, alertGroup, staffAlert } from './schemas';

const alertFilter = pageQuery.extend({ category: z.enum(alertCategories).optional() });
export type AlertFilter = z.output<typeof alertFilter>;

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    access: 'overview.read',
    summary: "The open alerts of the role's areas, newest first",
    query: alertFilter,
    output: pageOf(staffAlert),
    refreshOn: ['alerts'],
  },
  listAlertGroups: {
    method: 'GET',
    path: '/alerts/groups',
    access: 'overview.read',
    summary: "The same alerts, with those of one cause, such as a biller's outage, as one row",
    query: alertFilter,
    output: pageOf(alertGroup),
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
