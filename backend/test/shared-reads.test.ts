import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { sharedReads } from '../src/core/shared-reads';

function heldReads() {
  const begun = [];
  const read = () => new Promise((resolve, reject) => begun.push({ resolve, reject }));
  return { begun, read, share: sharedReads() };
}

test('those who come during a read share the next one, and never the one that had begun', async () => {
  const { begun, read, share } = heldReads();
  const answers = [share('list', read), share('list', read), share('list', read)];
  begun[0].resolve('before the change');
  await settle();
  begun[1].resolve('after it');

  expect(await Promise.all(answers)).toEqual(['before the change', 'after it', 'after it']);
  expect(begun).toHaveLength(2);
});

test('a failed read fails only its own callers, and another key does not wait', async () => {
  const { begun, read, share } = heldReads();
  const [failing, waiting, other] = [share('a', read), share('a', read), share('b', read)];
  begun[1].resolve('b');
  expect(await other).toBe('b');

  begun[0].reject(new Error('gone'));
  await expect(failing).rejects.toThrow('gone');
  await settle();
  begun[2].resolve('a');
  expect(await waiting).toBe('a');
});
