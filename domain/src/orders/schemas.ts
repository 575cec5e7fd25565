import { z } from 'zod';
import {
  customerId,
  freeText,
  instant,
  instantInput,
  nameText,
  phoneNumber,
  recordId,
  requiredText,
} from '../fields';
import { limits } from '../limits';
import { rowSequence } from '../live/lists';
import { amountOrZero, currencyCode, money, signedAmount } from '../money';
import { place } from '../places';
import { vertical } from '../verticals';

export const openOrderStatuses = ['pending', 'accepted', 'assigned', 'pickedUp'] as const;
export const orderStatuses = [...openOrderStatuses, 'completed', 'cancelled'] as const;
export const orderStatus = z.enum(orderStatuses);
export type OrderStatus = z.infer<typeof orderStatus>;

export const paymentStates = ['unpaid', 'paid', 'refundDue', 'refunded'] as const;
export type PaymentState = (typeof paymentStates)[number];

export const undeliveredReasons = ['refused', 'unreachable', 'damaged'] as const;
export const undeliveredReason = z.enum(undeliveredReasons);
export type UndeliveredReason = z.infer<typeof undeliveredReason>;

const orderItem = z.object({
  name: nameText,
  qty: z.int().min(1).max(10_000),
  price: signedAmount.describe('For one. Negative for a discount'),
});
export type OrderItem = z.infer<typeof orderItem>;

export const order = z.object({
  id: z.string(),
  code: z.string(),
  vertical,
  status: orderStatus,
  version: z.int().describe('Moves with the status, the rider and an amendment'),
  customerName: z.string(),
  storeId: z.string().nullable(),
  storeName: z.string().nullable(),
  storeSuspended: z.boolean(),
  pickup: place,
  dropoff: place,
  scheduledFor: instant.nullable(),
  readyAt: instant.nullable().describe('When it can be collected'),
  promisedAt: instant.nullable().describe('When the customer was told to expect it'),
  dueAt: instant.describe('promisedAt, else scheduledFor, else an hour after creation'),
  items: z.array(orderItem),
  total: money,
  currency: z.string(),
  paymentState: z.enum(paymentStates),
  riderId: z.string().nullable(),
  riderName: z.string().nullable(),
  reservedRiderId: z.string().nullable().describe('Who is meant to take a booking'),
  reservedRiderName: z.string().nullable(),
  cancelReason: z.string().nullable(),
  undeliveredReason: undeliveredReason.nullable().describe('Set if completed but not delivered'),
  followUpNote: z.string().nullable().describe('The note that asks for a follow-up, until done'),
  waitingSince: instant.describe('When the wait for a rider began, or will begin'),
  createdAt: instant,
  updatedAt: instant,
});
export type Order = z.infer<typeof order>;

export const listedOrder = order.extend({ seq: rowSequence });

const orderEvent = z.object({
  id: z.string(),
  orderId: z.string(),
  fromStatus: orderStatus,
  toStatus: orderStatus,
  staffId: z.string().nullable().describe('Null when the platform made the change'),
  staffName: z.string().nullable(),
  note: z.string().nullable(),
  at: instant,
});
export type OrderEvent = z.infer<typeof orderEvent>;

export const orderNoteKinds = [
  'note',
  'followUp',
  'followUpDone',
  'amendment',
  'refusedReport',
] as const;

const orderNote = z.object({
  id: z.string(),
  kind: z.enum(orderNoteKinds),
  text: z.string(),
  staffId: z.string().nullable().describe("Null for the customer's note and the platform's"),
  staffName: z.string().nullable(),
  at: instant,
});
export type OrderNote = z.infer<typeof orderNote>;

export const orderDetail = order.extend({
  customerId: z.string().optional().describe('Left out for analysts'),
  customerPhone: z.string().optional().describe('Left out for analysts'),
  riderPhone: z.string().optional().describe('Left out for analysts'),
  storePhone: z.string().optional().describe('Left out for analysts'),
  declinedRiderIds: z.array(z.string()),
  events: z.array(orderEvent).describe('Oldest first'),
  notes: z.array(orderNote).describe('Oldest first'),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const newOrder = z.object({
  id: recordId,
  code: requiredText(80),
  vertical,
  customerId,
  customerName: nameText,
  customerPhone: phoneNumber.optional(),
  storeId: recordId.optional(),
  pickup: place,
  dropoff: place,
  scheduledFor: instantInput.optional(),
  readyAt: instantInput.optional(),
  promisedAt: instantInput.optional(),
  items: z.array(orderItem).max(limits.itemsPerOrder, `At most ${limits.itemsPerOrder} items`),
  total: amountOrZero,
  currency: currencyCode,
  paymentState: z.enum(['unpaid', 'paid']),
  note: freeText(limits.noteCharacters).optional(),
});
export type NewOrder = z.output<typeof newOrder>;

export const orderAmendment = z
  .object({
    dropoff: place,
    customerPhone: phoneNumber,
    scheduledFor: instantInput,
    readyAt: instantInput,
    promisedAt: instantInput,
  })
  .partial();
export type OrderAmendment = z.output<typeof orderAmendment>;

/** A scheduled order that is open, and assigned to or reserved for a rider. */
export const booking = z.object({
  orderId: z.string(),
  code: z.string(),
  riderId: z.string(),
  scheduledFor: instant,
});
export type Booking = z.infer<typeof booking>;

export const reservableRider = z.object({ id: z.string(), name: z.string() });
export type ReservableRider = z.infer<typeof reservableRider>;
