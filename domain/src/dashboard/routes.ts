import { z } from 'zod';
import type { RouteTable } from '../route-spec';
import { vertical } from '../verticals';

const dashboard = z.object({
  ordersToday: z.record(vertical, z.int()),
  waitingOrders: z.int().optional().describe('Pending or accepted, less bookings for later'),
  stuckOrders: z.int().optional(),
  lateOrders: z.int().optional(),
  followUpOrders: z.int().optional(),
  onlineRiders: z.int().optional(),
  pendingStores: z.int().optional(),
  pendingWithdrawals: z.int().optional(),
  failedBillPayments: z.int().optional(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    access: 'overview.read',
    summary: "Today's orders and the counts that the role may see",
    output: dashboard,
    refreshOn: ['dashboard'],
  },
} as const satisfies RouteTable;
