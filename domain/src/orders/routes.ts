import { z } from 'zod';
import {
  businessDay,
  byId,
  commaList,
  freeText,
  noteText,
  queryFlag,
  recordId,
  recordVersion,
  searchText,
} from '../fields';
import { limits } from '../limits';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { vertical } from '../verticals';
import { newOrder, order, orderDetail, orderStatus } from './schemas';

const orderFilter = pageQuery.extend({
  vertical: vertical.optional(),
  status: commaList(orderStatus).optional(),
  date: businessDay.optional().describe('The business day of creation'),
  q: searchText.optional().describe('Any part of a code, from 3 characters'),
  stuck: queryFlag.optional().describe('Only orders waiting over 10 minutes, longest first'),
});
export type OrderFilter = z.output<typeof orderFilter>;

const transition = z.object({
  to: orderStatus,
  reason: freeText(limits.noteCharacters).nullish(),
});

const staffTransition = transition
  .extend({ version: recordVersion.optional() })
  .refine(({ to, reason }) => to !== 'cancelled' || Boolean(reason), {
    path: ['reason'],
    error: 'Reason required',
  });
export type OrderTransition = z.output<typeof staffTransition>;

const assignment = z.object({
  riderId: recordId,
  replacesRiderId: recordId.optional().describe('To reassign: the rider who has the order now'),
  version: recordVersion.optional(),
});
export type OrderAssignment = z.output<typeof assignment>;

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    access: 'orders.read',
    summary: 'Orders, newest first',
    query: orderFilter,
    output: pageOf(order),
    refreshOn: ['orders'],
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    access: 'orders.read',
    summary: 'An order with its timeline and notes',
    params: byId,
    output: orderDetail,
    refreshOn: ['orders'],
  },
  transitionOrder: {
    method: 'POST',
    path: '/orders/:id/transition',
    access: 'orders.manage',
    summary: 'Accept, unassign, mark picked up, complete or cancel an order',
    params: byId,
    body: staffTransition,
    output: orderDetail,
  },
  assignOrder: {
    method: 'POST',
    path: '/orders/:id/assign',
    access: 'orders.manage',
    summary: 'Assign a rider, or replace the assigned one',
    params: byId,
    body: assignment,
    output: orderDetail,
  },
  addOrderNote: {
    method: 'POST',
    path: '/orders/:id/notes',
    access: 'orders.manage',
    summary: 'Add a note to an order',
    params: byId,
    body: z.object({ text: noteText }),
    output: orderDetail,
  },
  receiveOrder: {
    method: 'POST',
    path: '/platform/orders',
    access: 'platform',
    summary: 'Hand in a new order',
    body: newOrder,
    output: orderDetail,
  },
  reportOrderStatus: {
    method: 'POST',
    path: '/platform/orders/:id/transition',
    access: 'platform',
    summary: "Report a store's acceptance, a rider's pick-up or completion, or a cancellation",
    params: byId,
    body: transition,
    output: orderDetail,
  },
  reportOrderPayment: {
    method: 'POST',
    path: '/platform/orders/:id/payment',
    access: 'platform',
    summary: 'Report that an order was paid or refunded',
    params: byId,
    body: z.object({ paymentState: z.enum(['paid', 'refunded']) }),
    output: orderDetail,
  },
} as const satisfies RouteTable;
