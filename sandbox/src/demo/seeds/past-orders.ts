import {
  businessDayOf,
  HOUR,
  isService,
  MINUTE,
  shift,
  shiftDay,
  spanOfDay,
  undeliveredReasons,
  type Instant,
  type NewOrder,
} from '@delivery-ops/domain';
import type { Chance } from '../chance';
import { CITY_TIME_ZONE } from '../city/districts';
import { cancelReasons, madeUpOrder } from '../city/orders';
import { cityRiders, type CityRider } from '../city/riders';
import type { OrderStory, Step } from './order-story';
import { HISTORY_DAYS } from './seed';
import { DISPATCHER_ID, staffIdOf } from './staff';

const ORDERS_ON_FIRST_DAY = 24;
const ORDERS_ON_LAST_DAY = 64;
const LONGEST_ORDER_MS = 90 * MINUTE;
/** Sunday first. */
const weekdayDemand = [1.1, 0.85, 0.85, 0.9, 1, 1.25, 1.2];
const hoursOfOrders = [
  0, 2, 6, 7, 8, 9, 10, 11, 12, 12, 13, 13, 14, 15, 16, 17, 18, 18, 19, 19, 20, 21,
];

/** Finished orders, oldest first, from a business that is growing. They follow those that are `known`. */
export function pastOrders(
  now: Instant,
  chance: Chance,
  known = { count: 0, latest: '' },
): OrderStory[] {
  const today = businessDayOf(now, CITY_TIME_ZONE);
  const arrivals = Array.from({ length: HISTORY_DAYS + 1 }, (_, index) => {
    const day = shiftDay(today, index - HISTORY_DAYS);
    const { from } = spanOfDay(day, CITY_TIME_ZONE);
    const trend =
      ORDERS_ON_FIRST_DAY + ((ORDERS_ON_LAST_DAY - ORDERS_ON_FIRST_DAY) * index) / HISTORY_DAYS;
    const demand = (weekdayDemand[new Date(day).getUTCDay()] ?? 1) * chance.between(0.9, 1.1);
    return Array.from({ length: Math.round(trend * demand) }, () =>
      shift(from, (chance.pick(hoursOfOrders) + chance.between(0, 1)) * HOUR),
    );
  });
  const riderFor = rota();
  return arrivals
    .flat()
    .filter((createdAt) => createdAt > known.latest && createdAt < shift(now, -LONGEST_ORDER_MS))
    .sort()
    .map((createdAt, index) => {
      const order = madeUpOrder(known.count + index + 1, chance);
      return { order, createdAt, rider: riderFor(order), steps: stepsOf(order, createdAt, chance) };
    });
}

/** Riders take turns, so that none ever had more than a few orders at once. */
function rota(): (order: NewOrder) => CityRider {
  const lastTurn = new Map<CityRider, number>();
  let turn = 0;
  return (order) => {
    const rider = cityRiders
      .filter(({ verticals }) => verticals.length > 0 === isService(order.vertical))
      .reduce((a, b) => ((lastTurn.get(a) ?? 0) <= (lastTurn.get(b) ?? 0) ? a : b));
    lastTurn.set(rider, ++turn);
    return rider;
  };
}

function stepsOf(order: NewOrder, createdAt: Instant, chance: Chance): Step[] {
  let at = createdAt;
  const after = (least: number, most: number): Instant =>
    (at = shift(at, chance.between(least, most) * MINUTE));
  const staffId = chance.pick([DISPATCHER_ID, staffIdOf('opsLead')]);
  const accept: Step = { action: 'accept', at: after(0.5, 3) };
  if (!order.storeId) accept.staffId = staffId;
  if (chance.happens(0.07)) {
    const reason = chance.pick(cancelReasons);
    return [accept, { action: 'cancel', at: after(2, 9), staffId, reason }];
  }
  return [
    accept,
    { action: 'assign', at: after(0.5, 5), staffId },
    { action: 'pickUp', at: after(5, 15) },
    {
      action: 'complete',
      at: isService(order.vertical) ? after(35, 65) : after(9, 26),
      undeliveredReason: chance.happens(0.015) ? chance.pick(undeliveredReasons) : undefined,
    },
  ];
}
