import {
  businessDayOf,
  HOUR,
  isService,
  multiplyMoney,
  shift,
  shiftDay,
  spanOfDay,
  sumMoney,
  type Instant,
  type Money,
  type NewOrder,
  type OrderItem,
  type Vertical,
} from '@delivery-ops/domain';
import type { Chance } from '../chance';
import {
  addressIn,
  allDistricts,
  CITY_CURRENCY,
  CITY_TIME_ZONE,
  districtNear,
  type District,
} from './districts';
import { customerNumber } from './people';
import { cityStores } from './stores';

const priceLists: Record<Vertical, Record<string, Money>> = {
  food: {
    'Jollof rice and chicken': '4200.00',
    'Ofada rice with ayamase': '4800.00',
    'Pounded yam and egusi': '5500.00',
    'Beef suya': '3500.00',
    'Catfish pepper soup': '6000.00',
    'Fried plantain': '1200.00',
    'Moi moi': '900.00',
    'Chilled zobo': '800.00',
  },
  store: {
    'Long-grain rice, 5 kg': '9800.00',
    'Crate of eggs': '5600.00',
    'Groundnut oil, 1 litre': '3750.00',
    'Agege bread': '1400.00',
    'Table water, 12 bottles': '2450.00',
    'Tomatoes, small basket': '3200.00',
  },
  errand: {
    'Deliver documents': '2500.00',
    'Collect a parcel': '3000.00',
    'Collect from the tailor': '2800.00',
    'Market run': '4500.00',
  },
  cleaning: {
    'Standard clean, 2 bedrooms': '15000.00',
    'Deep clean, 3 bedrooms': '32000.00',
    'Laundry and ironing': '9500.00',
  },
  mealPrep: {
    'Five weekday lunches': '22500.00',
    'Family soups, 4 litres': '28000.00',
    'High-protein week': '31000.00',
  },
  skincare: {
    'Hydrating facial': '18000.00',
    'Skin consultation': '10000.00',
    'Body scrub and polish': '24000.00',
  },
};

const demand: Record<Vertical, number> = {
  food: 10,
  store: 5,
  errand: 3,
  cleaning: 1,
  mealPrep: 1,
  skincare: 1,
};

const customerNotes = [
  'Please call at the gate.',
  'Second floor, the blue door.',
  'Leave it with the security desk.',
  'The bell is broken, so please knock.',
];

export const cancelReasons = [
  'The customer changed their mind',
  'An item is out of stock',
  'The customer could not be reached',
  'Ordered twice by mistake',
];

function itemsFor(vertical: Vertical, chance: Chance): OrderItem[] {
  const most = isService(vertical) || vertical === 'errand' ? 1 : 3;
  const offers = Object.entries(priceLists[vertical]);
  const chosen = new Set(Array.from({ length: chance.whole(1, most) }, () => chance.pick(offers)));
  return [...chosen].map(([name, price]) => ({
    name,
    price,
    qty: chance.whole(1, Math.min(most, 2)),
  }));
}

const voucher: OrderItem = { name: 'Voucher', qty: 1, price: '-500.00' };

export function tomorrowAt(hour: number, now: Instant): Instant {
  const tomorrow = shiftDay(businessDayOf(now, CITY_TIME_ZONE), 1);
  return shift(spanOfDay(tomorrow, CITY_TIME_ZONE).from, hour * HOUR);
}

const FIRST_CODE = 10_000;

/** The city's order with this number. Later orders draw on more customers, as the city grows. */
export function madeUpOrder(
  number: number,
  chance: Chance,
  vertical: Vertical = chance.weighted(demand),
  near: District = chance.pick(allDistricts),
): NewOrder {
  const sellers = cityStores.filter(
    (store) => store.verticals.includes(vertical) && store.district.side === near.side,
  );
  const store = sellers.length > 0 ? chance.pick(sellers) : undefined;
  const district = store?.district ?? near;
  const items = [...itemsFor(vertical, chance), ...(number % 9 === 0 ? [voucher] : [])];
  return {
    id: `order-${number}`,
    code: `LG-${FIRST_CODE + number}`,
    vertical,
    ...customerNumber(chance.whole(1, 40 + Math.floor(number / 4))),
    storeId: store?.id,
    pickup: store?.address ?? addressIn(district, chance),
    dropoff: addressIn(districtNear(district, chance), chance),
    items,
    total: sumMoney(items.map(({ price, qty }) => multiplyMoney(price, qty))),
    currency: CITY_CURRENCY,
    paymentState: chance.happens(0.85) ? 'paid' : 'unpaid',
    note: chance.happens(0.2) ? chance.pick(customerNotes) : undefined,
  };
}
