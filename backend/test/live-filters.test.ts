import { matchesFilter, liveListOf, routes } from '@delivery-ops/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { assignedOrder, createOrder, onlineRider } from './support/dispatch';
import { paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

// A list's filters exist twice: in its route's SQL, and as the rules by which the app places a changed row.

/** In UTC, where the business day turns at 23:00. */
const at = (time) => `2030-03-15T${time}:00.000Z`;
const world = useWorld({ startAt: at('22:30') });
const { act, billAfter } = paymentSteps(world);

const days = ['2030-03-15', '2030-03-16'];
const valuesToTry = {
  listOrders: {
    vertical: ['food', 'cleaning'],
    status: [['pending'], ['pickedUp', 'cancelled']],
    date: days,
    q: ['zainab'],
    stuck: [true],
    late: [true],
    upcoming: [true],
    scheduledOn: days,
    followUp: [true],
    storeId: ['corner'],
    riderId: ['rider-1'],
    paymentState: ['unpaid', 'paid', 'refundDue', 'refunded'],
  },
  listBillPayments: {
    category: ['electricity', 'airtime'],
    status: [['failed'], ['success', 'refunded'], ['pending']],
    billerName: ['Example Power', 'Example Power East'],
    date: days,
    attention: [true],
  },
  listRiders: { status: [['active'], ['suspended']], online: [true, false] },
  listAlertGroups: { category: ['billPaymentFailed', 'orderUnassigned'] },
};

const move = async (order, to, rest) =>
  ok(world.ops.post(`/orders/${(await order).id}/transition`, { to, ...rest }));
const cancel = (order) => move(order, 'cancelled', { reason: 'Not wanted' });
const booked = (time) => ({ vertical: 'cleaning', scheduledFor: at(time) });

async function addEverydayRecords() {
  await createOrder(world, { customerName: 'Zainab Musa', paymentState: 'unpaid' });
  const { id } = await createOrder(world, { storeId: 'corner' });
  await ok(world.ops.post(`/orders/${id}/notes`, { text: 'Call back', followUp: true }));
  await billAfter(['deliver'], { category: 'airtime' });
  await billAfter(['fail'], { billerName: 'Example Power East' });
  await billAfter(['hold']);
  await ok(act('refund', await billAfter(['fail'])));
}

beforeAll(async () => {
  const rider = await onlineRider(world, { verticals: ['food', 'cleaning'] });
  await ok(world.admin.post(`/riders/${(await onlineRider(world)).id}/suspend`));
  await ok(
    world.platform.put('/platform/stores/corner', {
      name: 'Ofada Corner',
      phone: '+2348000000003',
      verticals: ['food'],
      address: { lat: 6.5, lng: 3.35, text: '4 Market Road' },
      commissionPct: 10,
      hours: [{ day: 5, open: '18:00', close: '02:00' }],
      bank: { bankCode: '058', accountNumber: '0123456789' },
    }),
  );
  await ok(world.partners.post('/stores/corner/review', { decision: 'approve' }));

  const times = [{ promisedAt: at('22:50') }, booked('22:55'), booked('23:00'), booked('23:25')];
  for (const fields of times) {
    await createOrder(world, fields);
    await cancel(createOrder(world, fields));
  }
  for (const fields of times.toSpliced(2, 1))
    await move(assignedOrder(world, rider.id, fields), 'pickedUp');
  const { id } = await cancel(createOrder(world));
  await ok(world.platform.post(`/platform/orders/${id}/payment`, { paymentState: 'refunded' }));

  await addEverydayRecords();
  await world.advance(40 * 60);
  await addEverydayRecords();
  await assignedOrder(world, (await onlineRider(world)).id);
});

describe.each(Object.entries(valuesToTry))('%s', (route, filters) => {
  const rules = liveListOf(route);
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  async function list(filter) {
    const query = new URLSearchParams({ limit: 200, ...filter });
    return (await ok(world.admin.get(`${routes[route].path}?${query}`))).items;
  }

  test('every filter that has a rule is tried', () => {
    expect(Object.keys(filters).sort()).toEqual(Object.keys(rules.filters).sort());
  });

  test.each(Object.entries(filters))(
    'the rule for %s picks the rows that the route lists',
    async (name, values) => {
      const all = await list();
      const moment = { now: world.context.clock.now(), timeZone: 'Africa/Lagos' };
      for (const value of values) {
        const filter = { [name]: value };
        const picked = all.filter((row) => matchesFilter(rules, filter, row, moment) !== false);

        expect(idsOf(picked)).toEqual(idsOf(await list(filter)));
        expect([0, all.length], `${value} must tell rows apart`).not.toContain(picked.length);
      }
    },
  );
});
