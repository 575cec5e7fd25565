import fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptedOrder, onlineRider, readOrder, readRider } from './support/dispatch';
import { useWorld } from './support/world';

const world = useWorld();

const RIDERS = 2;
const ORDERS = 8;
const anyRider = fc.nat(RIDERS - 1);
const anyOrder = fc.nat(ORDERS - 1);

const assignment = fc.record({
  order: anyOrder,
  rider: anyRider,
  replaces: fc.option(anyRider, { freq: 2 }),
});
const transition = fc.record({
  order: anyOrder,
  to: fc.constantFrom('accepted', 'pickedUp', 'pickedUp', 'completed', 'completed', 'cancelled'),
  byPlatform: fc.boolean(),
});
const burst = fc.array(fc.oneof({ arbitrary: assignment, weight: 2 }, transition), {
  minLength: 4,
  maxLength: 10,
});

function send({ order, rider, replaces, to, byPlatform }, orders, riders) {
  const path = `/orders/${orders[order].id}`;
  if (!to) {
    const body = { riderId: riders[rider].id, replacesRiderId: riders[replaces]?.id };
    return world.ops.post(`${path}/assign`, body);
  }
  const [caller, prefix] = byPlatform ? [world.platform, '/platform'] : [world.ops, ''];
  return caller.post(`${prefix}${path}/transition`, { to, reason: 'By chance' });
}

test("after any bursts of actions, a rider's count is their active orders, 3 at most", async () => {
  const reached = { activeOrderCount: 0, completedCount: 0 };

  async function expectCountsRight(orders, riders) {
    const current = await Promise.all(orders.map((order) => readOrder(world, order)));
    for (const rider of await Promise.all(riders.map((one) => readRider(world, one)))) {
      const held = (...statuses) =>
        current.filter(({ riderId, status }) => riderId === rider.id && statuses.includes(status));
      expect(rider.activeOrderCount).toBe(held('assigned', 'pickedUp').length);
      expect(rider.completedCount).toBe(held('completed').length);
      for (const count in reached) reached[count] = Math.max(reached[count], rider[count]);
    }
  }

  const property = fc.asyncProperty(
    fc.array(burst, { minLength: 10, maxLength: 10 }),
    async (bursts) => {
      const riders = await Promise.all(Array.from({ length: RIDERS }, () => onlineRider(world)));
      const orders = await Promise.all(Array.from({ length: ORDERS }, () => acceptedOrder(world)));
      for (const actions of bursts) {
        const replies = await Promise.all(actions.map((action) => send(action, orders, riders)));
        for (const { status } of replies) expect([200, 409]).toContain(status);
        await expectCountsRight(orders, riders);
      }
    },
  );
  await fc.assert(property, { seed: 20300315, numRuns: 10, unbiased: true, endOnFailure: true });

  expect(reached.activeOrderCount).toBe(3);
  expect(reached.completedCount).toBeGreaterThan(0);
}, 180_000);
