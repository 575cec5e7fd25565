import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { chanceFrom } from '../../sandbox/src/demo/chance';
import { setUpApp } from './support/app';
import { billAfter } from './support/bills';
import { onlineRider, placeOrder } from './support/dispatch';

const { standIn, relay, openAs } = setUpApp();
const hangUps: (() => void)[] = [];
afterEach(() => hangUps.pop()?.());

const paths = {
  listOrders: 'orders',
  listRiders: 'riders',
  listBillPayments: 'bill-payments',
  listAlertGroups: 'alerts/groups',
};

/** The app's own cache and connection, with these lists in sight and no screen around them. */
async function showLists(lists: [string, object][]) {
  const { queryClient } = require('../src/api/cache');
  const { useList } = require('../src/api/reads');
  const { state } = JSON.parse(await standIn.storedSession('superAdmin'));
  require('../src/store/session').useSession.setState(state);
  const { result } = renderHook(() => lists.map(([name, query]) => useList(name, { query })), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  hangUps.push(require('../src/api/live').stayLive());
  await waitFor(() => expect(relay.count('GET /api/v1/live')).toBe(1));
  await waitFor(() => expect(result.current.every(({ data }) => data)).toBe(true));
  return result;
}

const admin = (route: string, body?: object) => standIn.as('superAdmin', route, body);

test('after any run of changes, drops and reconnects, a patched list equals a fresh one', async () => {
  const { pick, whole, happens } = chanceFrom(process.env.LIVE_SEED ?? '1');
  const newOrder = () => placeOrder(standIn, { vertical: pick(['food', 'errand'] as const) });
  const orders = await Promise.all(Array.from({ length: 70 }, newOrder));
  const riders = [];
  while (riders.length < 4)
    riders.push(await onlineRider(standIn, { name: `Rider ${riders.length}` }));

  const lists: [string, object][] = [
    ['listOrders', {}],
    ['listOrders', { status: 'pending' }],
    ['listOrders', { status: 'accepted,assigned', vertical: 'food' }],
    ['listOrders', { stuck: true }],
    ['listOrders', { followUp: true }],
    ['listOrders', { riderId: riders[0].id }],
    ['listOrders', { q: 'FD-107' }],
    ['listRiders', { online: true }],
    ['listRiders', { status: 'suspended' }],
    ['listBillPayments', { status: 'failed,refunded', category: 'tv' }],
    ['listBillPayments', { attention: true }],
    ['listAlertGroups', {}],
  ];
  const shown = await showLists(lists);

  // A few orders get most of the steps, so that they go all the way.
  const order = () => `/orders/${pick(happens(0.6) ? orders.slice(17, 23) : orders).id}`;
  const step = (to: string) => () => admin(`POST ${order()}/transition`, { to, reason: 'Asked' });
  const bills = [await billAfter(standIn, ['fail'], { category: 'tv' })];
  const changes = [
    async () =>
      bills.push(await billAfter(standIn, ['fail'], { category: pick(['tv', 'water'] as const) })),
    () => admin(`POST /bill-payments/${bills.shift()?.id}/${pick(['retry', 'refund'])}`),
    async () => orders.push(await newOrder()),
    ...['accepted', 'accepted', 'accepted', 'pickedUp', 'completed', 'cancelled'].map(step),
    ...riders.slice(0, 2).map(
      ({ id }) =>
        () =>
          admin(`POST ${order()}/assign`, { riderId: id }),
    ),
    () => admin(`POST ${order()}/notes`, { text: `Note ${whole(0, 999)}`, followUp: happens(0.7) }),
    () => admin(`POST /riders/${pick(riders.slice(1)).id}/${pick(['suspend', 'reactivate'])}`),
    () =>
      standIn.platform('POST /rider-positions', {
        positions: riders.map(({ id }) => ({
          riderId: id,
          online: happens(0.8),
          lat: whole(64_000, 65_000) / 1e4,
          lng: 3.4,
        })),
      }),
  ];
  const mishaps = [
    () => undefined,
    () => shown.current.forEach((list) => void list.refetch()),
    () => shown.current.forEach((list) => list.loadMore?.()),
    () => relay.cut(),
  ];

  for (let round = 0; round < Number(process.env.LIVE_ROUNDS ?? 8); round++) {
    if (round === 1) {
      // Riders report all along, since only polling learns of one who falls silent.
      for (let minutes = 0; minutes < 12; minutes += 4) {
        await standIn.control('POST /clock', { advanceSeconds: 240 });
        await changes.at(-1)();
      }
    }
    relay.replyDelayMs = pick([250, 400]);
    mishaps[round % mishaps.length]();
    // Many are refused, as the order or rider is in no state for them.
    for (let burst = 0; burst < 4; burst++)
      await Promise.allSettled([1, 2, 3, 4, 5].map(() => pick(changes)()));
    await sleep(relay.replyDelayMs);
    relay.mend();

    for (const [index, [name, query]] of lists.entries()) {
      const search = new URLSearchParams({ ...query, limit: '200' });
      const { items } = await admin(`GET /${paths[name]}?${search}`);
      await waitFor(() => {
        const { data, loadMore } = shown.current[index];
        const rows = loadMore ? items.slice(0, Math.max(data.length, 15)) : items;
        expect({ round, name, query, rows: data }).toEqual({ round, name, query, rows });
      });
    }
  }
});

test("an action's slow reply does not undo a colleague's later change", async () => {
  const { id } = await placeOrder(standIn);
  await openAs('opsLead', `orders/${id}`);
  await screen.findByRole('button', { name: 'Accept' });
  relay.replyDelayMs = 2000;
  const write = require('../src/api/writes').createWriter();
  const accepting = write('transitionOrder', { params: { id }, body: { to: 'accepted' } });
  await waitFor(async () =>
    expect(await admin(`GET /orders/${id}`)).toHaveProperty('status', 'accepted'),
  );
  relay.replyDelayMs = 0;
  await admin(`POST /orders/${id}/transition`, { to: 'cancelled', reason: 'The shop is shut' });

  await accepting;
  await sleep(200);
  expect(await screen.findAllByText(/The shop is shut/)).not.toHaveLength(0);
});
