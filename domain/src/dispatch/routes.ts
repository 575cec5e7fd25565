import { z } from 'zod';
import { byId, recordId } from '../fields';
import type { RouteTable } from '../route-spec';
import { SECOND } from '../time';
import {
  busyRider,
  dispatchPlan,
  landmark,
  MOST_LANDMARKS,
  pickupPoint,
  roundStop,
} from './schemas';

/** In a rush some order is always changing, and these replies cannot be patched. */
const afterOrderChanges = { refreshOn: ['orders'], minRefetchMs: 10 * SECOND } as const;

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
    ...afterOrderChanges,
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
    refreshOn: ['riders'],
  },
  listPickupPoints: {
    method: 'GET',
    path: '/pickup-points',
    access: 'riders.manage',
    summary: 'Where open orders are picked up: each place once, up to 2,000',
    output: z.object({ items: z.array(pickupPoint) }),
    ...afterOrderChanges,
  },
  listLandmarks: {
    method: 'GET',
    path: '/landmarks',
    access: 'riders.manage',
    summary: `Up to ${MOST_LANDMARKS} active stores, which give a map with no streets its bearings`,
    output: z.object({ items: z.array(landmark) }),
  },
} as const satisfies RouteTable;
