import { groupBy } from '../../groups';
import type { Order } from '../../orders/schemas';
import { vehicles, type Vehicle } from '../../riders/schemas';
import { MINUTE, type Instant } from '../../time';
import { isService } from '../../verticals';
import { kmBetween, pointOf } from './points';

type Source = Pick<Order, 'vertical' | 'storeId' | 'pickup'>;

export interface Delivery
  extends Source, Pick<Order, 'riderId' | 'dropoff' | 'scheduledFor' | 'readyAt' | 'createdAt'> {
  vehicle: Vehicle;
  pickedUpAt: Instant;
  completedAt: Instant;
}

export interface Pace {
  /** Of the straight line, so the bends and the traffic of the roads are in it. */
  minutesPerKm: number;
  /** Half of it passes before the order changes hands, and half after. */
  stopMinutes: number;
}

export interface Timings {
  paces: Record<Vehicle, Pace>;
  /** The minutes from creation to pick-up that are usual for an order's store or vertical. */
  preparationOf(order: Source): number;
}

const DEFAULT_KM_AN_HOUR: Record<Vehicle, number> = {
  motorbike: 19.2,
  car: 19.2,
  bike: 12,
  none: 5,
};
const DEFAULT_STOP_MINUTES = 4;

const ENOUGH_DELIVERIES = 10;
const ENOUGH_FOR_A_STORE = 5;
/** A shorter distance is lost in the time that stops take. */
const SHORTEST_RIDE_KM = 0.3;

export const minutesBetween = (from: Instant, to: Instant): number =>
  (Date.parse(to) - Date.parse(from)) / MINUTE;

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

function medianOf(values: number[], fewest: number): number | undefined {
  return values.length < fewest ? undefined : values.sort((a, b) => a - b)[values.length >> 1];
}

/** Medians throughout, since some steps are reported long after they happen. */
export function learnTimings(completed: readonly Delivery[]): Timings {
  const deliveries = completed.filter(({ vertical }) => !isService(vertical));
  const rides = groupBy(directRides(deliveries), ({ vehicle }) => vehicle);
  const paces = vehicles.map((vehicle) => [vehicle, paceOf(vehicle, rides.get(vehicle) ?? [])]);

  const unbooked = deliveries.filter(({ scheduledFor }) => scheduledFor === null);
  const ofStore = preparationBy(unbooked, storeOf, ENOUGH_FOR_A_STORE);
  const ofVertical = preparationBy(unbooked, ({ vertical }) => vertical, ENOUGH_DELIVERIES);
  return {
    paces: Object.fromEntries(paces) as Timings['paces'],
    preparationOf: (order) => ofStore(order) ?? ofVertical(order) ?? 0,
  };
}

/** Those whose rider made no other stop between pick-up and delivery. */
function directRides(deliveries: Delivery[]): Delivery[] {
  return [...groupBy(deliveries, ({ riderId }) => riderId).values()].flatMap((ofRider) =>
    ofRider
      .flatMap((ride) => [ride.pickedUpAt, ride.completedAt].map((at) => ({ ride, at })))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
      .filter(({ ride }, index, stops) => stops[index + 1]?.ride === ride)
      .map(({ ride }) => ride),
  );
}

/** Fits minutes = stop + km × pace. Each short ride, beside a long one, shows what a stop takes. */
function paceOf(vehicle: Vehicle, deliveries: Delivery[]): Pace {
  const rides = deliveries
    .map(({ pickup, dropoff, pickedUpAt, completedAt }) => ({
      km: kmBetween(pointOf(pickup), pointOf(dropoff)),
      minutes: minutesBetween(pickedUpAt, completedAt),
    }))
    // Nobody makes 120 km/h: both steps were entered afterwards.
    .filter(({ km, minutes }) => km > SHORTEST_RIDE_KM && minutes > km / 2)
    .sort((a, b) => a.km - b.km);

  const stops = rides.flatMap((short, index) => {
    const long = rides[index + Math.ceil(rides.length / 2)];
    if (!long || long.km - short.km < SHORTEST_RIDE_KM) return [];
    return short.minutes - (short.km * (long.minutes - short.minutes)) / (long.km - short.km);
  });
  const stopMinutes = clamp(medianOf(stops, ENOUGH_DELIVERIES) ?? DEFAULT_STOP_MINUTES, 1, 10);
  const perKm = rides.map(({ km, minutes }) => (minutes - stopMinutes) / km);
  const minutesPerKm = medianOf(perKm, ENOUGH_DELIVERIES) ?? 60 / DEFAULT_KM_AN_HOUR[vehicle];
  return { stopMinutes, minutesPerKm: clamp(minutesPerKm, 0.75, 30) };
}

function storeOf({ storeId, pickup }: Source): string {
  return storeId ?? `${pickup.lat},${pickup.lng}`;
}

function preparationBy(
  deliveries: Delivery[],
  keyOf: (order: Source) => string,
  fewest: number,
): (order: Source) => number | undefined {
  const usual = new Map<string, number | undefined>();
  for (const [key, group] of groupBy(deliveries, keyOf)) {
    const minutes = group.map((one) =>
      minutesBetween(one.createdAt, one.readyAt ?? one.pickedUpAt),
    );
    usual.set(key, medianOf(minutes, fewest));
  }
  return (order) => usual.get(keyOf(order));
}
