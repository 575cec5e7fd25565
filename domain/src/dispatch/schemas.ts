import { z } from 'zod';
import { instant } from '../fields';
import { order } from '../orders/schemas';
import { coordinates, place } from '../places';

const plannedOrder = order.pick({ version: true, code: true, vertical: true }).extend({
  orderId: z.string(),
  from: z.string().describe("The store's name, or else the pick-up address"),
  to: z.string().describe('The drop-off address'),
});
export type PlannedOrder = z.infer<typeof plannedOrder>;

const suggestion = z.object({
  riderId: z.string(),
  riderName: z.string(),
  distanceKm: z.number().describe("In a straight line, to the pick-up or a service's address"),
  pickupAt: instant,
  deliveryAt: instant,
  why: z.enum(['reserved', 'idle', 'collectingThere', 'sameTrip', 'afterDelivery']),
});
export type Suggestion = z.infer<typeof suggestion>;

export const dispatchPlan = z.object({
  assignments: z.array(plannedOrder.extend(suggestion.shape)),
  held: z.array(
    plannedOrder.extend({
      until: instant,
      suggestion: suggestion.optional().describe('Who would take it as things stand'),
    }),
  ),
  unplaced: z.array(plannedOrder.extend({ reason: z.string().describe('Fit to show') })),
  pending: z
    .array(plannedOrder.extend({ storeSuspended: z.boolean() }))
    .describe('Not planned until they are accepted'),
});
export type DispatchPlan = z.infer<typeof dispatchPlan>;

export const roundStop = place.extend({
  orderId: z.string(),
  code: z.string(),
  kind: z.enum(['pickup', 'dropoff']),
  at: instant.describe('Expected'),
});
export type RoundStop = z.infer<typeof roundStop>;

export const busyRider = z.object({
  riderId: z.string(),
  headingTo: z.string().describe('Their next stop'),
  freeAt: instant.describe('When their last order is expected to be done'),
});
export type BusyRider = z.infer<typeof busyRider>;

export const landmark = coordinates.extend({ name: z.string() });
export type Landmark = z.infer<typeof landmark>;
export const MOST_LANDMARKS = 300;

export const pickupPoint = landmark.extend({
  waiting: z.int().describe('How many orders there wait for a rider'),
  longestWaiting: z
    .array(order.pick({ id: true, code: true, vertical: true, status: true }))
    .describe('Up to five of them'),
});
export type PickupPoint = z.infer<typeof pickupPoint>;
