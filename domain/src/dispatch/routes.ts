import { z } from 'zod';
import { byId, recordId } from '../fields';
import type { RouteTable } from '../route-spec';
import { busyRider, dispatchPlan, roundStop } from './schemas';

// Every position and every minute changes these a little, so they name no `refreshOn`.
export const dispatchRoutes = {
  getDispatchPlan: {
    method: 'GET',
    path: '/dispatch/plan',
    access: 'orders.manage',
    summary: 'Who should take each accepted order, longest waiting first. It changes nothing',
    query: z.object({
      orderId: recordId.optional().describe("Only this order's part of the plan"),
    }),
    output: dispatchPlan,
  },
  listBusyRiders: {
    method: 'GET',
    path: '/dispatch/busy-riders',
    access: 'orders.manage',
    summary: 'Where each online rider with an order is heading, and when they come free',
    output: z.object({ items: z.array(busyRider) }),
  },
  getRiderRound: {
    method: 'GET',
    path: '/riders/:id/round',
    access: 'riders.manage',
    summary: "The stops of a rider's active orders, in the order that delivers them soonest",
    params: byId,
    output: z.object({ stops: z.array(roundStop) }),
  },
} as const satisfies RouteTable;
