import { expect, test } from 'vitest';
import { ok, useWorld } from './support/world';

const world = useWorld();

test('of many suspensions at once one succeeds, audited for those who may see riders', async () => {
  await ok(
    world.platform.put('/platform/riders/r1', {
      name: 'Ada Obi',
      phone: '08012345678',
      vehicle: 'bike',
    }),
  );
  expect((await world.analyst.post('/riders/r1/suspend')).status).toBe(403);
  expect((await world.ops.post('/riders/nobody/suspend')).status).toBe(404);

  const replies = await Promise.all([1, 2, 3].map(() => world.ops.post('/riders/r1/suspend')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await ok(world.ops.post('/riders/r1/reactivate'))).status).toBe('active');

  const { items } = await ok(world.ops.get('/audit?entityId=r1'));
  expect(items.map(({ detail }) => detail)).toEqual(['Reactivated Ada Obi', 'Suspended Ada Obi']);
  expect((await ok(world.admin.get('/audit/people'))).items).toEqual([
    { id: items[0].staffId, name: items[0].staffName, email: 'ops@example.test' },
  ]);
  expect((await ok(world.finance.get('/audit/people'))).items).toEqual([]);
});
