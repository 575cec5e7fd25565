import { z } from 'zod';
import {
  freeText,
  instant,
  instantInput,
  nameText,
  phoneNumber,
  recordId,
  requiredText,
} from '../fields';
import { limits } from '../limits';
import { amountOrZero, currencyCode, money } from '../money';
import { place } from '../places';
import { vertical } from '../verticals';

export const openOrderStatuses = ['pending', 'accepted', 'assigned', 'pickedUp'] as const;
export const orderStatuses = [...openOrderStatuses, 'completed', 'cancelled'] as const;
export const orderStatus = z.enum(orderStatuses);
export type OrderStatus = z.infer<typeof orderStatus>;

export const paymentStates = ['unpaid', 'paid', 'refundDue', 'refunded'] as const;
export type PaymentState = (typeof paymentStates)[number];

const orderItem = z.object({
  name: nameText,
  qty: z.int().min(1).max(10_000),
  price: amountOrZero.describe('For one'),
});
export type OrderItem = z.infer<typeof orderItem>;

export const order = z.object({
  id: z.string(),
  code: z.string(),
  vertical,
  status: orderStatus,
  version: z.int().describe('Moves with the status and the rider'),
  customerName: z.string(),
  storeId: z.string().nullable(),
  pickup: place,
  dropoff: place,
  scheduledFor: instant.nullable(),
  items: z.array(orderItem),
  total: money,
  currency: z.string(),
  paymentState: z.enum(paymentStates),
  riderId: z.string().nullable(),
  riderName: z.string().nullable(),
  cancelReason: z.string().nullable(),
  waitingSince: instant.describe('When the wait for a rider began, or will begin'),
  createdAt: instant,
  updatedAt: instant,
});
export type Order = z.infer<typeof order>;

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

const orderNote = z.object({
  id: z.string(),
  text: z.string(),
  staffId: z.string().nullable().describe("Null for the customer's own note"),
  staffName: z.string().nullable(),
  at: instant,
});
export type OrderNote = z.infer<typeof orderNote>;

export const orderDetail = order.extend({
  customerId: z.string(),
  customerPhone: z.string().optional().describe('Left out for analysts'),
  riderPhone: z.string().optional().describe('Left out for analysts'),
  storeName: z.string().nullable(),
  events: z.array(orderEvent).describe('Oldest first'),
  notes: z.array(orderNote).describe('Oldest first'),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const newOrder = z.object({
  id: recordId,
  code: requiredText(80),
  vertical,
  customerId: requiredText(200),
  customerName: nameText,
  customerPhone: phoneNumber.nullish(),
  storeId: recordId.nullish(),
  pickup: place,
  dropoff: place,
  scheduledFor: instantInput.nullish(),
  items: z.array(orderItem).max(limits.itemsPerOrder, `At most ${limits.itemsPerOrder} items`),
  total: amountOrZero,
  currency: currencyCode,
  paymentState: z.enum(['unpaid', 'paid']),
  note: freeText(limits.noteCharacters).nullish(),
});
export type NewOrder = z.output<typeof newOrder>;
