import { batchSender } from '../src/features/selection/batch-sender';

test('450 items go in three calls, and a second try repeats only the call that failed', async () => {
  const send = batchSender(Array.from({ length: 450 }, (_, index) => ({ id: String(index) })));
  const firstIds = [];
  async function call(items) {
    if (firstIds.push(items[0].id) === 2) throw new Error('No answer');
    return { results: items.map(({ id }) => ({ id, ok: true })) };
  }

  await expect(send(call)).rejects.toThrow('No answer');
  expect(await send(call)).toHaveLength(450);
  expect(firstIds).toEqual(['0', '200', '200', '400']);
});
