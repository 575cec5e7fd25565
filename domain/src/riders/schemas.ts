import { z } from 'zod';
import { bankAccount } from '../bank';
import { instant, instantInput, nameText, phoneNumber, recordId } from '../fields';
import { money } from '../money';
import { labelTable } from '../newer-values';
import { order } from '../orders/schemas';
import { latitude, longitude } from '../places';
import { vertical, verticalList } from '../verticals';

export const vehicles = ['bike', 'motorbike', 'car', 'none'] as const;
export type Vehicle = (typeof vehicles)[number];

export const vehicleLabels = labelTable<Vehicle>({
  bike: 'Bike',
  motorbike: 'Motorbike',
  car: 'Car',
  none: 'No vehicle',
});

export const riderStatuses = ['active', 'suspended'] as const;
export const riderStatus = z.enum(riderStatuses);

export const rider = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  vehicle: z.enum(vehicles),
  verticals: z.array(vertical).describe('Empty when the rider serves all'),
  status: riderStatus,
  online: z.boolean().describe('False too after 5 minutes of silence'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  lastSeenAt: instant.nullable().describe('When the rider was last heard'),
  locatedAt: instant.nullable().describe('When they were at lat and lng'),
  activeOrderCount: z.int(),
  completedCount: z.int(),
  rating: z.number().describe('0 until rated'),
});
export type Rider = z.infer<typeof rider>;

export const riderDetail = rider.extend({
  balance: money,
  activeOrders: z.array(order.pick({ id: true, code: true, vertical: true, status: true })),
});
export type RiderDetail = z.infer<typeof riderDetail>;

export const riderProfile = z.object({
  name: nameText,
  phone: phoneNumber,
  vehicle: z.enum(vehicles),
  rating: z.number().min(0).max(5).optional(),
  verticals: verticalList.optional(),
  bank: bankAccount.optional(),
});
export type RiderProfile = z.output<typeof riderProfile>;

export const riderPosition = z
  .object({
    riderId: recordId,
    online: z.boolean(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    at: instantInput.nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    error: 'Send lat and lng together',
  });
export type RiderPosition = z.output<typeof riderPosition>;

/** One position that cannot be read must not lose the rest of its batch. */
export const sentPosition = z.union([
  riderPosition,
  z.unknown().transform((unread) => ({ unread })),
]);
export type SentPosition = z.output<typeof sentPosition>;

export const positionReceipt = z.object({
  unknownRiderIds: z.array(z.string()),
  unreadable: z.array(
    z.object({
      index: z.int().describe('Its place in the batch, from 0'),
      riderId: z.string().nullable(),
      field: z.string(),
      message: z.string(),
    }),
  ),
});
export type PositionReceipt = z.infer<typeof positionReceipt>;
