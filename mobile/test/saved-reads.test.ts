import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { queryClient, savedReadsOf } from '../src/api/cache';
import { useSession } from '../src/store/session';

const saved = () => AsyncStorage.getItem('reads');
const passSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeAll(() => {
  jest.useFakeTimers();
  useSession.setState({ staff: { id: 'staff-1' } });
  persistQueryClientSubscribe({ queryClient, ...savedReadsOf('') });
});

beforeEach(async () => {
  queryClient.clear();
  await passSeconds(60);
  AsyncStorage.setItem.mockClear();
});

test('a read too large to save leaves room for the others', async () => {
  queryClient.setQueryData(['listRiders', {}], 'rider'.repeat(400_000), { updatedAt: 2 });
  queryClient.setQueryData(['listOrders', {}], 'some orders', { updatedAt: 1 });

  await passSeconds(3);

  expect(await saved()).toContain('some orders');
  expect(await saved()).not.toContain('listRiders');
});

test('a megabyte that changes each second is written seldom, and its last change is kept', async () => {
  for (let second = 1; second <= 60; second++) {
    queryClient.setQueryData(['listRiders', {}], `${'rider'.repeat(200_000)} at second ${second}`);
    await passSeconds(1);
  }
  expect(AsyncStorage.setItem.mock.calls.length).toBeLessThanOrEqual(7);

  await passSeconds(15);
  expect((await saved()).match(/at second \d+/)[0]).toBe('at second 60');
});
