import { MINUTE, shift, type Instant, type Vertical } from '@delivery-ops/domain';
import type { Chance } from '../chance';
import { madeUpOrder, tomorrowAt } from '../city/orders';
import { cityRiders } from '../city/riders';
import type { OrderStory, Step } from './order-story';
import { DISPATCHER_ID } from './staff';

const pipeline = ['accept', 'assign', 'pickUp'] as const;

interface OpenOrder {
  vertical: Vertical;
  minutesOld: number;
  stepsTaken: number;
  riderId?: string;
  /** The hour of tomorrow that it is booked for. */
  hour?: number;
  followUp?: string;
  /** It can be collected now, so Dispatch suggests a rider at once. */
  isReady?: boolean;
}

/** What a newcomer finds, oldest first. `rider-1` is at capacity and `rider-6` has gone offline. */
const openingScene: OpenOrder[] = [
  { vertical: 'cleaning', minutesOld: 88, stepsTaken: 1, hour: 9 },
  {
    vertical: 'store',
    minutesOld: 84,
    stepsTaken: 3,
    riderId: 'rider-6',
    followUp: 'The rider does not answer. Hand the order over.',
  },
  { vertical: 'cleaning', minutesOld: 71, stepsTaken: 1, hour: 9 },
  { vertical: 'cleaning', minutesOld: 50, stepsTaken: 1, hour: 14 },
  { vertical: 'skincare', minutesOld: 34, stepsTaken: 3, riderId: 'rider-32' },
  { vertical: 'store', minutesOld: 26, stepsTaken: 2, riderId: 'rider-6' },
  { vertical: 'food', minutesOld: 24, stepsTaken: 3, riderId: 'rider-13' },
  { vertical: 'food', minutesOld: 21, stepsTaken: 3, riderId: 'rider-29' },
  { vertical: 'food', minutesOld: 19, stepsTaken: 1 },
  { vertical: 'errand', minutesOld: 16, stepsTaken: 0 },
  { vertical: 'store', minutesOld: 13, stepsTaken: 1 },
  { vertical: 'food', minutesOld: 12, stepsTaken: 2, riderId: 'rider-1' },
  { vertical: 'store', minutesOld: 10, stepsTaken: 2, riderId: 'rider-1' },
  { vertical: 'errand', minutesOld: 9, stepsTaken: 2, riderId: 'rider-1' },
  { vertical: 'food', minutesOld: 7, stepsTaken: 2, riderId: 'rider-17' },
  { vertical: 'mealPrep', minutesOld: 5, stepsTaken: 0 },
  { vertical: 'errand', minutesOld: 3, stepsTaken: 1, isReady: true },
  { vertical: 'food', minutesOld: 3, stepsTaken: 1, isReady: true },
  { vertical: 'store', minutesOld: 2, stepsTaken: 1, isReady: true },
  { vertical: 'food', minutesOld: 2, stepsTaken: 0 },
  { vertical: 'food', minutesOld: 1, stepsTaken: 0 },
];

export function openOrders(now: Instant, firstNumber: number, chance: Chance): OrderStory[] {
  return openingScene.map((open, index) => {
    const { vertical, minutesOld, stepsTaken, riderId, hour, followUp } = open;
    const rider = cityRiders.find(({ id }) => id === riderId) ?? chance.pick(cityRiders);
    const createdAt = shift(now, -minutesOld * MINUTE);
    const order = madeUpOrder(firstNumber + index, chance, vertical, rider.home);
    if (open.isReady) order.readyAt = now;
    if (hour) order.scheduledFor = tomorrowAt(hour, now);
    const steps = pipeline.slice(0, stepsTaken).map((action, position): Step => ({
      action,
      at: shift(createdAt, ((position + 1) * minutesOld * MINUTE) / 4),
      staffId: action === 'pickUp' ? undefined : DISPATCHER_ID,
    }));
    return { order, createdAt, rider, steps, followUp };
  });
}
