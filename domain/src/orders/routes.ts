import { z } from 'zod';
import { bulkItems, bulkReply } from '../bulk';
import {
  businessDay,
  byId,
  commaList,
  freeText,
  instantInput,
  noteText,
  queryFlag,
  REASON_REQUIRED,
  reasonText,
  recordId,
  recordVersion,
  searchText,
} from '../fields';
import { limits } from '../limits';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { vertical } from '../verticals';
import {
  booking,
  listedOrder,
  newOrder,
  orderAmendment,
  orderDetail,
  orderStatus,
  paymentStates,
  reservableRider,
  undeliveredReason,
} from './schemas';

const orderFilter = pageQuery.extend({
  vertical: vertical.optional(),
  status: commaList(orderStatus).optional(),
  date: businessDay.optional().describe('The business day of creation'),
  q: searchText
    .optional()
    .describe(
      "Any part of the code or the customer's name, from 3 characters, or their phone number. An analyst's search ignores phones",
    ),
  stuck: queryFlag.optional().describe('Only orders waiting over 10 minutes, longest first'),
  late: queryFlag.optional().describe('Only open orders past their dueAt, longest overdue first'),
  upcoming: queryFlag.optional().describe('Only bookings still to start, soonest first'),
  scheduledOn: businessDay.optional().describe('The business day of the booking, soonest first'),
  followUp: queryFlag.optional().describe('Only orders whose follow-up is not done'),
  storeId: recordId.optional(),
  riderId: recordId.optional(),
  paymentState: z.enum(paymentStates).optional(),
});
export type OrderFilter = z.output<typeof orderFilter>;

/** The time that a list runs by: newest first for `createdAt`, and earliest first for the others. */
export function orderSortOf(
  filter: Partial<Pick<OrderFilter, 'stuck' | 'late' | 'upcoming' | 'scheduledOn'>>,
): 'waitingSince' | 'dueAt' | 'scheduledFor' | 'createdAt' {
  if (filter.stuck) return 'waitingSince';
  if (filter.late) return 'dueAt';
  return filter.upcoming || filter.scheduledOn ? 'scheduledFor' : 'createdAt';
}

const optionalReason = freeText(limits.noteCharacters).optional();
const reasonRequired = { path: ['reason'], error: REASON_REQUIRED };

const transition = z
  .object({
    to: orderStatus,
    reason: optionalReason,
    undeliveredReason: undeliveredReason.optional().describe('Completes it as not delivered'),
  })
  .refine((sent) => sent.to === 'completed' || !sent.undeliveredReason, {
    path: ['undeliveredReason'],
    error: 'Send it only with "to": "completed"',
  });

const staffTransition = transition
  .safeExtend({ version: recordVersion.optional() })
  .refine(({ to, reason }) => to !== 'cancelled' || Boolean(reason), reasonRequired);
export type OrderTransition = z.output<typeof staffTransition>;

const statusReport = transition.safeExtend({
  riderId: recordId.optional().describe("Who reports it. Refused unless it is the order's rider"),
  at: instantInput.optional().describe('When it happened'),
});
export type OrderStatusReport = z.output<typeof statusReport>;

const decline = z.object({ riderId: recordId, reason: optionalReason });
export type OrderDecline = z.output<typeof decline>;

const assignment = z.object({
  riderId: recordId,
  replacesRiderId: recordId.optional().describe('To reassign: the rider who has the order now'),
  version: recordVersion.optional(),
});
export type OrderAssignment = z.output<typeof assignment>;

const handOver = assignment.extend({
  replacesRiderId: recordId.describe('The rider who has the order now'),
  reason: reasonText,
});
export type OrderHandOver = z.output<typeof handOver>;

const newNote = z.object({
  text: noteText,
  followUp: z.boolean().optional().describe('True asks for a follow-up, and false marks it done'),
});
export type NewOrderNote = z.output<typeof newNote>;

const bulkAction = z
  .object({
    action: z.enum(['accept', 'assign', 'cancel']),
    reason: optionalReason,
    items: bulkItems(
      byId.extend({ version: recordVersion.optional(), riderId: recordId.optional() }),
      'order',
    ),
  })
  .refine(({ action, reason }) => action !== 'cancel' || Boolean(reason), reasonRequired)
  .refine(({ action, items }) => action !== 'assign' || items.every((item) => item.riderId), {
    path: ['items'],
    error: 'Give each order a riderId',
  });
export type BulkOrderAction = z.output<typeof bulkAction>;

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    access: 'orders.read',
    summary: 'Orders, newest first',
    query: orderFilter,
    output: pageOf(listedOrder),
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
  handOverOrder: {
    method: 'POST',
    path: '/orders/:id/hand-over',
    access: 'orders.manage',
    summary: 'Give a picked-up order to another rider',
    params: byId,
    body: handOver,
    output: orderDetail,
  },
  reserveOrder: {
    method: 'POST',
    path: '/orders/:id/reserve',
    access: 'orders.manage',
    summary: 'Name who is to take a booking, online or not',
    params: byId,
    body: z.object({ riderId: recordId.nullish().describe('Null clears the reservation') }),
    output: orderDetail,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    access: 'orders.manage',
    summary: "Riders' bookings on a moment's business day or within two hours of it, soonest first",
    query: z.object({ at: instantInput }),
    output: z.object({ items: z.array(booking) }),
    refreshOn: ['orders'],
  },
  listReservableRiders: {
    method: 'GET',
    path: '/bookings/riders',
    access: 'orders.manage',
    summary: 'Up to 5,000 active riders who serve a vertical, online or not, its specialists first',
    query: z.object({ vertical }),
    output: z.object({ items: z.array(reservableRider) }),
  },
  actOnOrders: {
    method: 'POST',
    path: '/orders/bulk',
    access: 'orders.manage',
    summary: 'Accept, assign or cancel many orders, each as if alone',
    body: bulkAction,
    output: bulkReply,
  },
  addOrderNote: {
    method: 'POST',
    path: '/orders/:id/notes',
    access: 'orders.manage',
    summary: 'Add a note to an order, which may ask for a follow-up or mark it done',
    params: byId,
    body: newNote,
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
  getPlatformOrder: {
    method: 'GET',
    path: '/platform/orders/:id',
    access: 'platform',
    summary: 'An order as it is now',
    params: byId,
    output: orderDetail,
  },
  amendOrder: {
    method: 'PATCH',
    path: '/platform/orders/:id',
    access: 'platform',
    summary: "Correct an open order's drop-off, phone or times",
    params: byId,
    body: orderAmendment,
    output: orderDetail,
  },
  reportOrderStatus: {
    method: 'POST',
    path: '/platform/orders/:id/transition',
    access: 'platform',
    summary: "Report a store's acceptance, a rider's pick-up or completion, or a cancellation",
    params: byId,
    body: statusReport,
    output: orderDetail,
  },
  reportOrderDecline: {
    method: 'POST',
    path: '/platform/orders/:id/decline',
    access: 'platform',
    summary: 'Report that the assigned rider will not take an order',
    params: byId,
    body: decline,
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
