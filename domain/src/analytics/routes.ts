import { z } from 'zod';
import { money } from '../money';
import type { RouteTable } from '../route-spec';
import { SECOND } from '../time';
import { vertical } from '../verticals';

/** How often the roll-up is brought up to date, and so how often reading it again is of use. */
export const ROLL_UP_EVERY_MS = 30 * SECOND;

export const metricRanges = ['7', '30', '90'] as const;

const dailyMetric = z.object({
  date: z.iso.date().describe('The business day on which the orders were created'),
  vertical,
  orderCount: z.int(),
  grossValue: money.describe('The total of the completed orders'),
  completed: z.int(),
  cancelled: z.int(),
  newCustomers: z.int(),
  avgDeliveryMin: z.number().describe('Per completed order, and 0 when there is none'),
});
export type DailyMetric = z.infer<typeof dailyMetric>;

export const analyticsRoutes = {
  getMetrics: {
    method: 'GET',
    path: '/metrics',
    access: 'overview.read',
    summary: 'One row for each day and vertical, oldest first and ending today',
    query: z.object({ days: z.enum(metricRanges, 'Use 7, 30 or 90').default('7') }),
    output: z.object({ items: z.array(dailyMetric) }),
  },
} as const satisfies RouteTable;
