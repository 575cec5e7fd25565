import { describe, expect, test } from 'vitest';
import {
  amount,
  bookingsClash,
  byDistanceFrom,
  distanceKm,
  firstNameOf,
  formatMoney,
  isLate,
  isStuck,
  judgeAssignee,
  judgeOrderAction,
  multiplyMoney,
  orderStatusLabel,
  orderSteps,
  spanOfDay,
  sumMoney,
  typedAmount,
  unlistedAmountOf,
} from '../src';

describe('orders', () => {
  const actionsOf = (role, status) =>
    Object.keys(orderSteps).filter(
      (action) => judgeOrderAction(action, { status, vertical: 'food' }, role).allowed,
    );

  test.each([
    ['pending', ['accept', 'cancel']],
    ['accepted', ['assign', 'cancel']],
    ['assigned', ['reassign', 'unassign', 'pickUp', 'cancel']],
    ['pickedUp', ['handOver', 'complete']],
    ['completed', []],
    ['cancelled', []],
  ])('%s allows %j, to those who dispatch', (status, actions) => {
    for (const role of ['superAdmin', 'opsLead']) expect(actionsOf(role, status)).toEqual(actions);
    for (const role of ['partnerManager', 'financeLead', 'analyst']) {
      expect(actionsOf(role, status)).toEqual([]);
    }
  });

  test('stuck means waiting for more than 10 minutes', () => {
    const stuckAt = (status, time) =>
      isStuck({ status, waitingSince: '2030-03-15T09:00:00.000Z' }, `2030-03-15T${time}Z`);
    expect(stuckAt('pending', '09:10:00.000')).toBe(false);
    expect(stuckAt('pending', '09:10:00.001')).toBe(true);
    expect(stuckAt('accepted', '09:10:00.001')).toBe(true);
    expect(stuckAt('assigned', '12:00:00.000')).toBe(false);
  });

  test.each([
    ['pending', 'cleaning', true],
    ['pickedUp', 'food', true],
    ['pickedUp', 'cleaning', false],
    ['completed', 'food', false],
  ])('past its due time, a %s %s order is late: %s', (status, vertical, expected) => {
    const order = { status, vertical, dueAt: '2030-03-15T09:00:00.000Z' };
    expect(isLate(order, order.dueAt)).toBe(false);
    expect(isLate(order, '2030-03-15T09:00:00.001Z')).toBe(expected);
  });

  test('bookings clash within two hours, either way', () => {
    const clashes = (time) => bookingsClash('2030-03-15T09:00:00Z', `2030-03-15T${time}:00Z`);
    expect(['06:59', '07:00', '11:00', '11:01'].map(clashes)).toEqual([false, true, true, false]);
  });

  test.each([
    ['Mrs. Ada Obi', 'Ada'],
    ['DR. (MRS.) ADA OBI', 'ADA'],
    ['Mr & Mrs Femi Ojo', 'Femi'],
    ['Engr.Sani Bello', 'Sani'],
    ['Drew Mills', 'Drew'],
    ['Chief', 'Chief'],
    ['Mrs.', 'Mrs.'],
  ])('%s is called %s', (name, first) => {
    expect(firstNameOf(name)).toBe(first);
  });

  test.each([
    ['7300.00', '799.70'],
    ['6500.30', '0.00'],
    ['6000.00', '-500.30'],
  ])('a total of %s holds %s beyond its items', (total, unlisted) => {
    const items = [
      { qty: 2, price: '3500.15' },
      { qty: 1, price: '-500.00' },
    ];
    expect(unlistedAmountOf({ items, total })).toBe(unlisted);
  });

  test('a service is in progress where a delivery is picked up', () => {
    expect(orderStatusLabel('pickedUp', 'cleaning')).toBe('In progress');
    expect(orderStatusLabel('pickedUp', 'food')).toBe('Picked up');
  });
});

describe('riders', () => {
  const free = { id: 'ada', name: 'Ada', status: 'active', online: true, verticals: [] };

  test.each([
    [{ activeOrderCount: 2, verticals: ['food'] }, undefined],
    [{ activeOrderCount: 3 }, 'Ada already has 3 active orders'],
    [{ status: 'suspended' }, 'Ada is suspended'],
    [{ id: 'holder' }, 'Ada already has this order'],
  ])('%j is refused with: %s', (fields, message) => {
    const rider = { ...free, activeOrderCount: 0, ...fields };
    const verdict = judgeAssignee(rider, { vertical: 'food', riderId: 'holder' });
    expect([verdict.allowed, verdict.message]).toEqual([!message, message]);
  });

  test('come nearest first, the less busy of equals first, and without a position last', () => {
    const at = (id, lat, activeOrderCount = 0) => ({ id, lat, lng: 0, activeOrderCount });
    const riders = [at('unplaced', null), at('far', 1), at('busy', 0, 2), at('idle', 0)];
    const ranked = byDistanceFrom({ lat: 0, lng: 0 }, riders);
    expect(ranked.map(({ rider, km }) => `${rider.id} ${km}`)).toEqual([
      'idle 0',
      'busy 0',
      'far 111.2',
      'unplaced null',
    ]);
  });

  test('distance takes the short way across the date line', () => {
    expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBe(111.2);
  });
});

describe('money', () => {
  test.each([120, '0', '0.00', '-1', '1.005', '1e3', '1,000', '', '1000000000000'])(
    '%j is no amount',
    (value) => expect(amount.safeParse(value).success).toBe(false),
  );

  test('is exact at the largest amounts', () => {
    expect(sumMoney(['0.10', '0.20', '999999999999.69'])).toBe('999999999999.99');
    expect(multiplyMoney('999999999999.99', 9999)).toBe('9998999999999900.01');
    expect(formatMoney('9998999999999900.01', 'NGN')).toBe('₦9,998,999,999,999,900.01');
    expect(formatMoney('-1200.5', 'KES')).toBe('-KES 1,200.50');
  });
});

test.each([
  ['Africa/Lagos', '2030-03-15', '2030-03-14T23:00:00.000Z', '2030-03-15T23:00:00.000Z'],
  ['Europe/London', '2030-03-31', '2030-03-31T00:00:00.000Z', '2030-03-31T23:00:00.000Z'],
  ['Europe/London', '2030-10-27', '2030-10-26T23:00:00.000Z', '2030-10-28T00:00:00.000Z'],
])('in %s, %s runs from midnight to midnight', (zone, day, from, until) => {
  expect(spanOfDay(day, zone)).toEqual({ from, until });
});

test('an amount is read as people type it, and refused when it could mean two things', () => {
  const read = (typed) => typedAmount('NGN').safeParse(typed).data;
  for (const typed of [
    '50000',
    '50,000',
    ' 50 000 ',
    '\u202a50\u00a0000\u202c',
    '₦50,000.00',
    'ngn 50000,0',
    '50.000,00',
  ]) {
    expect(read(typed), typed).toBe('50000.00');
  }
  expect(['1,50,000', '12,5', '0'].map(read)).toEqual(['150000.00', '12.50', '0.00']);
  for (const typed of ['50.000', '0,500', '5,0000', '5 0', '$50', '-5', '50k', '1'.repeat(13)]) {
    expect(read(typed), typed).toBeUndefined();
  }
});
