import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';
import { billAfter } from './support/bills';
import { device } from './support/device';
import { placeOrder } from './support/dispatch';

const { standIn, relay, openAs, launch, quit } = setUpApp();
const SIGN_IN = 'Sign in with your organisation';
const OFFLINE = 'Offline — showing last data';

const savedReads = async () => (await AsyncStorage.getItem('reads')) ?? '';
const isSaved = (text: string) => waitFor(async () => expect(await savedReads()).toContain(text));
const accept = () => screen.getByRole('button', { name: 'Accept' });

describe('tokens', () => {
  test('five calls that meet an expired token share one refresh', async () => {
    const { call } = require('../src/api/client');
    const { restoreSession } = require('../src/store/session');
    device.keychain.set('session', await standIn.storedSession('opsLead'));
    await restoreSession();
    await standIn.control('POST /clock', { advanceSeconds: 16 * 60 });

    const replies = await Promise.all(Array.from({ length: 5 }, () => call('getMe', {})));

    expect(replies.map(({ role }) => role)).toEqual(Array(5).fill('opsLead'));
    expect(relay.count('POST /api/v1/auth/refresh')).toBe(1);
  });

  test('a refused refresh returns to sign-in and clears the tokens', async () => {
    device.keychain.set('session', await standIn.storedSession('opsLead'));
    await standIn.control('POST /clock', { advanceSeconds: 8 * 24 * 3600 });
    launch();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(device.keychain.get('session')).not.toContain('Token');
  });

  test('someone who was disabled while the app was closed is told so', async () => {
    const colleague = { email: 'left@example.test', role: 'analyst' };
    const { id } = await standIn.as('superAdmin', 'POST /staff', colleague);
    device.keychain.set('session', await standIn.storedSession(colleague.email));
    await standIn.as('superAdmin', `PATCH /staff/${id}`, { active: false });
    await standIn.control('POST /clock', { advanceSeconds: 16 * 60 });
    launch();

    expect(await screen.findByText(/No admin access/)).toBeOnTheScreen();
  });

  test('a refresh that meets a server error signs nobody out', async () => {
    device.keychain.set('session', await standIn.storedSession('opsLead'));
    await standIn.control('POST /clock', { advanceSeconds: 16 * 60 });
    await standIn.control('POST /faults', { path: '/api/v1/auth/refresh', status: 500, times: 2 });
    launch();

    await screen.findByText(OFFLINE);
    expect(await screen.findByText('Orders today')).toBeOnTheScreen();
  });

  test("a call that is refused late is not sent again in the next person's name", async () => {
    const { call } = require('../src/api/client');
    const { useSession } = require('../src/store/session');
    const order = await placeOrder(standIn);
    const [first, next] = await Promise.all(
      ['opsLead', 'superAdmin'].map(async (who) => JSON.parse(await standIn.storedSession(who))),
    );
    await standIn.as('analyst', 'POST /auth/sign-out', first.state.tokens);
    useSession.setState(first.state);

    const noting = call('addOrderNote', { params: { id: order.id }, body: { text: 'Late' } });
    useSession.setState(next.state);

    await expect(noting).rejects.toMatchObject({ status: 401 });
    expect((await standIn.as('opsLead', `GET /orders/${order.id}`)).notes).toEqual([]);
  });

  test('a finance lead signs out and an analyst signs in: nothing is left', async () => {
    const { queryClient } = require('../src/api/cache');
    const bill = await billAfter(standIn, ['fail']);
    await openAs('financeLead', 'bill-payments');
    await isSaved(bill.id);
    act(() => require('../src/components/Toasts').toast.success(`Refunded ${bill.id}`));
    await screen.findByText(`Refunded ${bill.id}`);

    await press('More', 'tab');
    await press('Sign out');
    await screen.findByText(SIGN_IN);
    expect(device.keychain.get('session')).not.toContain('Token');

    // The app keeps running, so memory counts as well as storage.
    const { state } = JSON.parse(await standIn.storedSession('analyst'));
    require('../src/store/session').useSession.setState(state);
    await screen.findByText('Orders today');
    await isSaved(state.staff.id);

    expect(screen.queryByRole('tab', { name: 'Finance' })).not.toBeOnTheScreen();
    expect(
      screen.queryByText(`Refunded ${bill.id}`, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    expect(await savedReads()).not.toContain(bill.id);
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(bill.id);
  });
});

test('a return from the background opens a new socket, and a glance away does not', async () => {
  const sockets = () => relay.count('GET /api/v1/live');
  const order = await placeOrder(standIn);
  await openAs('opsLead', `orders/${order.id}`);
  async function hears(text: string): Promise<void> {
    await standIn.as('superAdmin', `POST /orders/${order.id}/notes`, { text });
    await screen.findByText(text);
  }
  await screen.findByText('Timeline');
  await hears('Gate code 12');

  device.setAppState('inactive');
  device.setAppState('active');
  await hears('Ring twice');
  expect(sockets()).toBe(1);

  device.setAppState('background');
  device.setAppState('active');
  await waitFor(() => expect(sockets()).toBe(2));
  await hears('Leave it at the door');
});

describe('without the server', () => {
  test('10. Offline: airplane mode keeps the rows and disables the actions', async () => {
    const order = await placeOrder(standIn);
    await openAs('opsLead', 'orders');
    await press(new RegExp(order.code));
    await screen.findByText('Timeline');
    await press('Back');

    device.setAirplaneMode(true);

    await screen.findByText(OFFLINE);
    await press(new RegExp(order.code));
    await waitFor(() => expect(accept()).toBeDisabled());
    device.setAirplaneMode(false);
    await waitFor(() => expect(accept()).toBeEnabled());
  });

  test('a vanished server means offline, and its return needs no network event', async () => {
    const order = await placeOrder(standIn);
    await openAs('opsLead', `orders/${order.id}`);
    await screen.findByText('Timeline');
    await waitFor(() => expect(relay.count('GET /api/v1/live')).toBe(1));

    relay.cut();
    await screen.findByText(OFFLINE);
    expect(accept()).toBeDisabled();
    await standIn.as('superAdmin', `POST /orders/${order.id}/notes`, { text: 'Ring twice' });
    relay.mend();

    await screen.findByText('Ring twice');
    expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
    expect(relay.count('POST /api/v1/orders')).toBe(0);
  });

  test('a restart with no network shows the last list', async () => {
    const order = await placeOrder(standIn);
    await openAs('opsLead', 'orders');
    await isSaved(order.code);
    await quit();
    relay.cut();
    device.isConnected = false;

    launch('orders');

    expect(await screen.findByText(order.code)).toBeOnTheScreen();
    expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
  });

  test('a server error shows Retry, never an empty list', async () => {
    const order = await placeOrder(standIn);
    await openAs('opsLead', 'more');
    await waitFor(() => expect(relay.count('GET /api/v1/live')).toBe(1));
    await standIn.control('POST /faults', { path: '/api/v1/orders', status: 500, times: 99 });
    await press('Orders', 'tab');

    await screen.findByText('This did not load');
    expect(screen.queryByText('No orders match these filters')).not.toBeOnTheScreen();
    await standIn.control('POST /faults', { path: '/api/v1/orders', times: 0 });
    await press('Retry');
    expect(await screen.findByText(order.code)).toBeOnTheScreen();
  });
});
