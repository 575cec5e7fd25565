import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planDispatch } from '../src/dispatch/planner/plan';
import { learnTimings } from '../src/dispatch/planner/timings';

const NOW = Date.parse('2030-03-15T18:00:00Z');
const inMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();
const minutesTo = (at) => (Date.parse(at) - NOW) / 60_000;
/** Kilometres east and north of a point on the equator. */
const at = (east, north = 0) => ({ lat: north / 111.195, lng: 10 + east / 111.195, text: 'Here' });
const SERVICES = ['cleaning', 'mealPrep', 'skincare'];

const order = (id, fields) => ({
  ...{ id, code: id, version: 2, vertical: 'food', status: 'accepted' },
  ...{ pickup: at(0), dropoff: at(3.2), storeId: null, storeName: null, storeSuspended: false },
  ...{ riderId: null, reservedRiderId: null, declinedRiderIds: [] },
  ...{ scheduledFor: null, readyAt: null, pickedUpAt: null },
  ...{ waitingSince: inMinutes(0), createdAt: inMinutes(0) },
  ...fields,
});

const booking = (id, minutes, fields) =>
  order(id, {
    ...{ vertical: 'cleaning', pickup: at(25), dropoff: at(0), scheduledFor: inMinutes(minutes) },
    waitingSince: inMinutes(minutes - 60),
    ...fields,
  });

const rider = (id, { lat, lng }, fields) => ({
  ...{ id, name: id, vehicle: 'motorbike', verticals: [], status: 'active', online: true },
  ...{ lat, lng, locatedAt: inMinutes(0) },
  ...fields,
});

function plan(orders, riders, { deliveries = [], recentOrders = orders } = {}) {
  const countOf = ({ id }) => orders.filter(({ riderId }) => riderId === id).length;
  return planDispatch({
    now: inMinutes(0),
    orders,
    riders: riders.map((one) => ({ ...one, activeOrderCount: countOf(one) })),
    timings: learnTimings(deliveries),
    recentOrders,
  });
}

const pairs = ({ assignments }) =>
  Object.fromEntries(assignments.map(({ orderId, riderId }) => [orderId, riderId]));

describe('any plan', () => {
  const seldom = (value, usual) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, { arbitrary: value, weight: 1 });
  const place = fc.tuple(fc.nat(8), fc.nat(3)).map((km) => at(...km));
  const vertical = fc.constantFrom('food', 'food', 'food', 'errand', 'errand', 'cleaning');
  const riderId = fc.nat(29).map((index) => `r${index}`);
  const trip = { vertical, pickup: place, dropoff: place };
  const anyRider = fc.record({
    place,
    vehicle: fc.constantFrom('bike', 'motorbike', 'none'),
    verticals: fc.uniqueArray(vertical, { maxLength: 2 }),
    status: seldom(fc.constant('suspended'), 'active'),
    online: seldom(fc.constant(false), true),
    locatedAt: seldom(fc.constant(inMinutes(-3)), inMinutes(-1)),
    active: fc.array(fc.record({ ...trip, status: fc.constantFrom('assigned', 'pickedUp') }), {
      maxLength: 3,
    }),
  });
  const anyOrder = fc.record({
    ...trip,
    status: seldom(fc.constant('pending'), 'accepted'),
    waited: fc.nat(1200).map((seconds) => seconds / 60),
    readyAt: fc.option(fc.nat(40).map(inMinutes)),
    booked: seldom(fc.record({ minutes: fc.nat(180), riderId: fc.option(riderId) }), undefined),
    storeSuspended: seldom(fc.boolean(), false),
    declinedRiderIds: fc.array(riderId, { maxLength: 3 }),
  });
  const city = fc
    .tuple(
      fc.array(anyRider, { maxLength: 30, size: 'max' }),
      fc.array(anyOrder, { maxLength: 30, size: 'max' }),
    )
    .map(([riders, waiting]) => ({
      riders: riders.map(({ place, active, ...rest }, index) => rider(`r${index}`, place, rest)),
      orders: [
        ...riders.flatMap(({ active }, index) =>
          active.map((one, nth) => order(`a${index}-${nth}`, { ...one, riderId: `r${index}` })),
        ),
        ...waiting.map(({ waited, booked, ...rest }, index) =>
          booked
            ? booking(`o${index}`, booked.minutes, { ...rest, reservedRiderId: booked.riderId })
            : order(`o${index}`, { ...rest, waitingSince: inMinutes(-waited) }),
        ),
      ],
    }));

  const mayTake = (one, { vertical, declinedRiderIds }) =>
    one.online &&
    one.status === 'active' &&
    minutesTo(one.locatedAt) >= -2 &&
    (one.verticals.length === 0 || one.verticals.includes(vertical)) &&
    !declinedRiderIds.includes(one.id);
  const isService = ({ vertical }) => SERVICES.includes(vertical);
  const fit = (load) => load.length <= (load.some(isService) ? 1 : 3);

  test('is legal, answers for each accepted order once, and starves none', () => {
    const seen = { assignments: 0, held: 0, unplaced: 0 };
    const holds = ({ orders, riders }) => {
      const answer = plan(orders, riders);
      const { assignments, held, unplaced } = answer;
      for (const kind in seen) seen[kind] += answer[kind].length;
      const orderOf = ({ orderId }) => orders.find(({ id }) => id === orderId);
      expect([...assignments, ...held, ...unplaced].map(({ orderId }) => orderId).sort()).toEqual(
        orders.flatMap(({ id, status }) => (status === 'accepted' ? id : [])).sort(),
      );

      const given = [...assignments, ...held.map((one) => ({ ...one, ...one.suggestion }))];
      const activeOf = ({ id }) => orders.filter(({ riderId }) => riderId === id);
      const givenTo = ({ id }) => given.filter(({ riderId }) => riderId === id).map(orderOf);
      for (const row of assignments) {
        const taker = riders.find(({ id }) => id === row.riderId);
        expect(mayTake(taker, orderOf(row))).toBe(true);
        expect(fit([...activeOf(taker), ...givenTo(taker)])).toBe(true);
        expect(orderOf(row).storeSuspended).toBe(false);
        expect(minutesTo(orderOf(row).waitingSince)).toBeLessThanOrEqual(0);
        expect(inMinutes(0) < row.pickupAt && row.pickupAt < row.deliveryAt).toBe(true);
      }

      for (const row of held) {
        expect(minutesTo(row.until)).toBeGreaterThan(0);
        expect(minutesTo(row.until) - minutesTo(orderOf(row).waitingSince)).toBeLessThan(10);
      }

      // Whoever could take an unplaced order is taken up by, or kept for, a prior claim.
      for (const left of unplaced.map(orderOf).filter(({ storeSuspended }) => !storeSuspended)) {
        const cameBefore = (other) => other !== left && other.waitingSince <= left.waitingSince;
        for (const one of riders.filter((each) => mayTake(each, left))) {
          const isKept =
            orders.some(({ reservedRiderId }) => reservedRiderId === one.id) ||
            unplaced.map(orderOf).some((o) => isService(o) && cameBefore(o) && mayTake(one, o));
          const load = [...activeOf(one), ...givenTo(one).filter(cameBefore), left];
          expect(isKept || !fit(load), `${one.id} could take ${left.id}`).toBe(true);
        }
      }
    };
    const numRuns = Number(process.env.PLANS ?? 400);
    fc.assert(fc.property(city, holds), { seed: 14, numRuns });
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(100);
  });
});

test('times follow from 19.2 km/h and four minutes a stop', () => {
  const [row] = plan([order('o')], [rider('r', at(-1.6))]).assignments;
  expect(row).toMatchObject({ distanceKm: 1.6, why: 'idle' });
  expect(minutesTo(row.pickupAt)).toBeCloseTo(5 + 2);
  expect(minutesTo(row.deliveryAt)).toBeCloseTo(5 + 4 + 10 + 2);
});

test('an idle rider beats a nearer one who is heading away', () => {
  const away = order('away', { status: 'pickedUp', riderId: 'near', dropoff: at(-6) });
  const riders = [rider('near', at(-0.5)), rider('idle', at(1.5))];
  expect(pairs(plan([order('o'), away], riders))).toEqual({ o: 'idle' });
});

test('a rider already collecting at the store takes an order that goes the same way', () => {
  const first = order('first', { status: 'assigned', riderId: 'there', dropoff: at(3) });
  const riders = [rider('there', at(0)), rider('idle', at(-4))];
  expect(plan([order('o'), first], riders).assignments).toMatchObject([
    { riderId: 'there', why: 'collectingThere' },
  ]);
});

test('the older order leaves its nearest rider to one that has no other', () => {
  const older = order('older', { waitingSince: inMinutes(-1) });
  const remote = order('remote', { pickup: at(4), dropoff: at(4, 4) });
  const riders = [rider('between', at(1)), rider('west', at(-1.2))];
  expect(pairs(plan([older, remote], riders))).toEqual({ older: 'west', remote: 'between' });
});

test('an order with time in hand goes to an outlying rider, and keeps one by the stores', () => {
  const slow = order('o', { readyAt: inMinutes(16), waitingSince: inMinutes(-9) });
  const riders = [rider('central', at(0.3)), rider('outlying', at(-4))];
  expect(pairs(plan([slow], riders))).toEqual({ o: 'outlying' });
});

test('an order is held until shortly before its rider must leave, and 8 minutes at most', () => {
  const heldFor = (ready) =>
    plan([order('o', { readyAt: inMinutes(ready) })], [rider('r', at(-1.6))]).held.map(
      ({ until }) => Math.round(minutesTo(until)),
    );
  expect([9, 14, 40].map(heldFor)).toEqual([[], [4], [8]]);
});

test('in a large fleet, an order finds the nearest rider, or the one far off who can take it', () => {
  const fleet = Array.from({ length: 600 }, (_, index) =>
    rider(`r${index}`, at(-0.1 - Math.abs(index - 333) / 50), { verticals: ['food'] }),
  );
  const orders = [order('food'), order('errand', { vertical: 'errand' })];
  expect(pairs(plan(orders, [...fleet, rider('far', at(9))]))).toEqual({
    food: 'r333',
    errand: 'far',
  });
});

describe('a booking', () => {
  const riders = [rider('near', at(0.2)), rider('reserved', at(3))];
  const reserved = (minutes) => booking('b', minutes, { reservedRiderId: 'reserved' });

  test('is held until its wait starts, and then goes to the reserved rider', () => {
    expect(plan([reserved(90)], riders).held).toMatchObject([{ until: inMinutes(30) }]);
    expect(plan([reserved(60)], riders).assignments).toMatchObject([
      { riderId: 'reserved', why: 'reserved', pickupAt: inMinutes(60), distanceKm: 3 },
    ]);
    expect(pairs(plan([reserved(60)], [riders[0]]))).toEqual({ b: 'near' });
  });

  test('keeps its rider from work that would make them late, and from no other', () => {
    const delivery = (km) => order('o', { dropoff: at(km) });
    expect(pairs(plan([reserved(70), delivery(2)], [riders[1]]))).toEqual({ o: 'reserved' });
    expect(plan([reserved(70), delivery(12)], [riders[1]]).unplaced).toMatchObject([
      { orderId: 'o', reason: 'Every rider is busy or booked' },
    ]);
  });
});

test('a service that has waited long stops a rider being given more', () => {
  const orders = [
    order('carried', { status: 'pickedUp', riderId: 'r' }),
    order('service', { vertical: 'cleaning', waitingSince: inMinutes(-9) }),
    order('newer'),
  ];
  expect(pairs(plan(orders, [rider('r', at(0))]))).toEqual({});
  expect(pairs(plan(orders.slice(1), [rider('r', at(0))]))).toEqual({ service: 'r' });
});

describe('learning', () => {
  /** At 10 km/h with stops of 6 minutes, from a store that takes 20. */
  const ride = (km, index, fields) => {
    const start = -200 * (index + 1);
    return order(`d${index}`, {
      ...{ riderId: 'r', vehicle: 'bike', storeId: 'slow', dropoff: at(km) },
      ...{ createdAt: inMinutes(start - 20), pickedUpAt: inMinutes(start) },
      completedAt: inMinutes(start + 6 + km * 6),
      ...fields,
    });
  };
  const rides = Array.from({ length: 30 }, (_, index) => ride(1 + index / 10, index));

  test("finds each vehicle's pace, whatever a few late reports say", () => {
    const forgotten = ride(2, 40, { riderId: 'other', completedAt: inMinutes(0) });
    const { bike, motorbike } = learnTimings([...rides, forgotten]).paces;
    expect(bike).toEqual({ minutesPerKm: expect.closeTo(6), stopMinutes: expect.closeTo(6) });
    expect(motorbike).toEqual({ minutesPerKm: 60 / 19.2, stopMinutes: 4 });
  });

  test('learns no pace from rides with other stops on the way', () => {
    const doubled = rides.flatMap((one) => [one, { ...one }]);
    expect(learnTimings(doubled).paces.bike).toEqual({ minutesPerKm: 5, stopMinutes: 4 });
  });

  test("expects a store's usual time, else its vertical's, unless told when", () => {
    const quick = rides.slice(0, 5).map((one) => ({
      ...one,
      ...{ storeId: 'quick', createdAt: inMinutes(minutesTo(one.pickedUpAt) - 12) },
    }));
    const pickupIn = (fields) => {
      const waiting = order('o', { waitingSince: inMinutes(-9), ...fields });
      const deliveries = [...rides, ...quick];
      return minutesTo(
        plan([waiting], [rider('r', at(0.1))], { deliveries }).assignments[0].pickupAt,
      );
    };
    expect(pickupIn({ storeId: 'quick' })).toBe(12);
    expect(pickupIn({ storeId: 'new' })).toBe(20);
    expect(pickupIn({ storeId: 'slow', readyAt: inMinutes(7) })).toBe(7);
  });
});
