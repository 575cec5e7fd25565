import fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptedOrder, createOrder, onlineRider, readOrder, readRider } from './support/dispatch';
import { useWorld } from './support/world';

const world = useWorld();

const RIDERS = 2;
const ORDERS = 8;
const reason = 'By chance';

const staff = (id, action, body) => world.ops.post(`/orders/${id}/${action}`, body);
const platform = (id, action, body) =>
  world.platform.post(`/platform/orders/${id}/${action}`, body);
const bulk = (action, item) => world.ops.post('/orders/bulk', { action, reason, items: [item] });

const requests = {
  assign: ({ id, riderId }) => staff(id, 'assign', { riderId }),
  reassign: ({ id, riderId, otherId }) =>
    staff(id, 'assign', { riderId, replacesRiderId: otherId }),
  handOver: ({ id, riderId, otherId }) =>
    staff(id, 'hand-over', { riderId, replacesRiderId: otherId, reason }),
  reserve: ({ id, riderId }) => staff(id, 'reserve', { riderId }),
  transition: ({ id, to }) => staff(id, 'transition', { to, reason }),
  notDelivered: ({ id }) =>
    staff(id, 'transition', { to: 'completed', undeliveredReason: 'refused' }),
  bulkAssign: ({ id, riderId }) => bulk('assign', { id, riderId }),
  bulkTransition: ({ id, to }) => bulk(to === 'cancelled' ? 'cancel' : 'accept', { id }),
  report: ({ id, to }) => platform(id, 'transition', { to }),
  riderReport: ({ id, to, riderId, at }) => platform(id, 'transition', { to, riderId, at }),
  decline: ({ id, riderId }) => platform(id, 'decline', { riderId }),
  amend: ({ id, at }) => world.platform.patch(`/platform/orders/${id}`, { scheduledFor: at }),
};

const action = fc.record({
  kind: fc.constantFrom(...Object.keys(requests)),
  order: fc.nat(ORDERS - 1),
  rider: fc.nat(RIDERS - 1),
  to: fc.constantFrom(
    'accepted',
    'accepted',
    'pickedUp',
    'pickedUp',
    'pickedUp',
    'completed',
    'cancelled',
  ),
  at: fc.constantFrom('2030-03-14T09:00:00Z', '2030-03-16T09:00:00Z'),
});
const burst = fc.array(action, { minLength: 6, maxLength: 12 });

function send({ kind, order, rider, ...fields }, orders, riders) {
  const otherId = riders[(rider + 1) % RIDERS].id;
  return requests[kind]({ id: orders[order].id, riderId: riders[rider].id, otherId, ...fields });
}

test("after any bursts of steps and reports, a rider's count is their active orders", async () => {
  const reached = { fullRider: false, transitions: new Set() };

  async function expectConsistent(orders, riders) {
    const current = await Promise.all(orders.map((order) => readOrder(world, order)));
    for (const rider of await Promise.all(riders.map((one) => readRider(world, one)))) {
      const held = (...statuses) =>
        current.filter(({ riderId, status }) => riderId === rider.id && statuses.includes(status));
      expect(rider.activeOrderCount).toBe(held('assigned', 'pickedUp').length);
      expect(rider.completedCount).toBe(held('completed').length);
      reached.fullRider ||= rider.activeOrderCount === 3;
    }
    for (const { events, status } of current) {
      const column = (field) => events.map((event) => event[field]);
      expect([...column('fromStatus'), status]).toEqual(['pending', ...column('toStatus')]);
      expect(column('at')).toEqual(column('at').sort());
      for (const { fromStatus, toStatus, staffId } of events) {
        reached.transitions.add(`${fromStatus} ${toStatus} ${staffId ? 'staff' : 'platform'}`);
      }
    }
  }

  const property = fc.asyncProperty(
    fc.array(burst, { minLength: 10, maxLength: 10 }),
    async (bursts) => {
      const riders = await Promise.all(Array.from({ length: RIDERS }, () => onlineRider(world)));
      const orders = await Promise.all(
        Array.from({ length: ORDERS }, (_, index) =>
          (index < 2 ? createOrder : acceptedOrder)(world),
        ),
      );
      for (const actions of bursts) {
        const replies = await Promise.all(actions.map((one) => send(one, orders, riders)));
        for (const { status } of replies) expect([200, 409]).toContain(status);
        await expectConsistent(orders, riders);
      }
    },
  );
  await fc.assert(property, { seed: 20300315, numRuns: 10, unbiased: true, endOnFailure: true });

  // The runs took every legal transition, and no other.
  const byEither = [
    'pending accepted',
    'pending cancelled',
    'accepted cancelled',
    'assigned accepted',
    'assigned cancelled',
    'assigned pickedUp',
    'pickedUp completed',
  ];
  const byStaff = [...byEither, 'accepted assigned', 'assigned assigned', 'pickedUp pickedUp'];
  expect(reached).toEqual({
    fullRider: true,
    transitions: new Set([
      ...byStaff.map((one) => `${one} staff`),
      ...byEither.map((one) => `${one} platform`),
    ]),
  });
}, 180_000);
