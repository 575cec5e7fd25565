import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, setUpApp } from './support/app';
import { billAfter } from './support/bills';
import { device } from './support/device';
import { acceptedOrder, placeOrder } from './support/dispatch';
import { notificationsModule, systemTray } from './support/notifications';

const { standIn, relay, openAs, launch, quit } = setUpApp();
const waitElevenMinutes = () => standIn.control('POST /clock', { advanceSeconds: 660 });

function notificationSaying(words: string) {
  return waitFor(() => {
    expect(systemTray.find(words)).toBeDefined();
    return systemTray.find(words);
  });
}

afterEach(async () => {
  systemTray.reset();
  const { items } = await standIn.as('opsLead', 'GET /orders?status=pending,accepted&limit=200');
  for (const { id } of items) {
    await standIn.platform(`POST /orders/${id}/transition`, { to: 'cancelled', note: 'Tidied' });
  }
});

test('12. Unassigned alert: the ops lead is notified, and a tap opens the order', async () => {
  const order = await acceptedOrder(standIn);
  await openAs('opsLead');
  await waitElevenMinutes();

  systemTray.tap(await notificationSaying(order.code));
  expect(await screen.findByRole('button', { name: 'Assign rider' })).toBeOnTheScreen();
  expect(relay.requests.join()).toContain(`/orders/${order.id}`);
  expect(relay.requests.join()).toContain('/devices');
});

test('offline, the bell opens the alerts that it counts', async () => {
  const order = await acceptedOrder(standIn);
  await waitElevenMinutes();
  await openAs('opsLead');
  await screen.findByRole('button', { name: 'Alerts, 1 open' });
  device.setAirplaneMode(true);

  await press('Alerts, 1 open');

  expect(await screen.findByText(new RegExp(`${order.code} has waited`))).toBeOnTheScreen();
});

test('a tap while the app is closed opens the record after sign-in, and only once', async () => {
  const order = await acceptedOrder(standIn);
  await waitElevenMinutes();
  await openAs('opsLead');
  const notification = await notificationSaying(order.code);
  await quit();
  const tap = systemTray.tap(notification);

  device.keychain.clear();
  launch();
  await screen.findByText('Sign in with your organisation');
  await quit();
  await openAs('opsLead');
  await screen.findByText('Timeline');
  await press('Back');
  await screen.findByRole('button', { name: 'Alerts, 1 open' });

  await quit();
  systemTray.lastTap = tap;
  await openAs('opsLead');
  await screen.findByRole('button', { name: 'Alerts, 1 open' });
  await screen.findByText('Needs attention');
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  expect(systemTray.sounds).toBe(1);
});

test('fifty alerts within a minute leave one summary, which opens the list', async () => {
  await placeOrder(standIn);
  await openAs('opsLead');
  await waitElevenMinutes();
  await notificationSaying('has waited');
  for (const [more, total] of [
    [24, 25],
    [25, 50],
  ]) {
    await Promise.all(Array.from({ length: more }, () => placeOrder(standIn)));
    await waitElevenMinutes();
    await notificationSaying(`Order unassigned (${total})`);
  }

  expect(systemTray.shown.size).toBe(1);
  expect(systemTray.sounds).toBe(2);
  const summary = systemTray.find('(50)');
  await press(/^Alerts, /);
  await waitFor(() => expect(systemTray.shown.size).toBe(0));
  await press('Back');
  systemTray.tap(summary);
  expect(await screen.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a steady rush sounds one summary a minute, and a lone alert afterwards shows by itself', async () => {
  const { raiseLocally } = require('../src/services/push/local-channel');
  jest.useFakeTimers();
  const stop = require('../src/features/alerts/notifier').startNotifying('opsLead');
  async function raise(id: string, thenWaitMs: number) {
    raiseLocally([{ id, category: 'orderUnassigned', title: 'Order unassigned', message: id }]);
    await jest.advanceTimersByTimeAsync(thenWaitMs);
  }
  try {
    const soundsByMinute = [];
    for (let minute = 0; minute < 5; minute++) {
      systemTray.sounds = 0;
      for (let each = 0; each < 6; each++) await raise(`${minute}.${each}`, 10_000);
      soundsByMinute.push(systemTray.sounds);
    }
    expect(soundsByMinute).toEqual([4, 1, 1, 1, 1]);
    expect(systemTray.shown.size).toBe(1);

    await jest.advanceTimersByTimeAsync(120_000);
    await raise('alone', 0);
    expect(systemTray.find('alone')).toBeDefined();
  } finally {
    stop();
    jest.useRealTimers();
  }
});

test("the bell tries again after a failed read, is on every tab, and a biller's row opens its failed bills", async () => {
  const bills = [await billAfter(standIn, ['fail']), await billAfter(standIn, ['fail'])];
  await standIn.control('POST /faults', { path: '/api/v1/alerts/groups', status: 500, times: 2 });
  await openAs('financeLead');
  for (const tab of ['Dashboard', 'Finance', 'More']) {
    await press(tab, 'tab');
    await screen.findByRole('heading', { name: tab });
    await screen.findByRole('button', { name: 'Alerts, 1 open' });
  }

  await press('Alerts, 1 open');
  await press(/2 payments to Lagoon Power failed/);
  await waitFor(() =>
    expect(relay.requests.join(' ')).toMatch(
      /bill-payments\?(?=\S*status=failed)\S*billerName=Lagoon/,
    ),
  );
  for (const { id } of bills) await standIn.as('financeLead', `POST /bill-payments/${id}/refund`);
});

test('switches saved by 0.1.0 stay with those who had used the phone, and the next person has their own', async () => {
  const state = { categories: { orderUnassigned: false }, told: { opsLead: [] } };
  await AsyncStorage.setItem('push-settings', JSON.stringify({ state, version: 0 }));
  await openAs('opsLead', 'more/notifications');
  await waitFor(() => {
    // Android's switch calls its state `on`.
    const { value, on } = screen.getByRole('switch', { name: 'Order unassigned' }).props;
    expect(value ?? on).toBe(false);
  });
  await quit();

  const order = await acceptedOrder(standIn);
  await waitElevenMinutes();
  await openAs('superAdmin');
  await notificationSaying(order.code);
});

test('a category that is off stays off after a restart, and shows only under the bell', async () => {
  await openAs('opsLead', 'more/notifications');
  expect(await screen.findAllByRole('switch')).toHaveLength(2);
  fireEvent(screen.getByRole('switch', { name: 'Order unassigned' }), 'valueChange', false);
  await waitFor(async () => expect(await AsyncStorage.getItem('push-settings')).toContain('false'));
  await quit();

  await acceptedOrder(standIn);
  await waitElevenMinutes();
  await openAs('opsLead');
  await screen.findByRole('button', { name: 'Alerts, 1 open' });
  await press('More', 'tab');
  await press(/Notification settings/);
  await press('Send a test alert');
  await notificationSaying('Alerts reach this device');
  expect(systemTray.sounds).toBe(1);
});

test('the test alert opens an order, and signing out empties the tray', async () => {
  const order = await placeOrder(standIn);
  await openAs('opsLead', 'more/notifications');
  await press('Send a test alert');
  systemTray.tap(await notificationSaying(order.code));
  await screen.findByText('Timeline');

  await press('Back');
  await press('Send a test alert');
  await notificationSaying(order.code);
  await press('Back');
  await press(/Sign out/);
  await waitFor(() => expect(systemTray.shown.size).toBe(0));
});

test('the test alert shows during a burst, and is not counted in it', async () => {
  await Promise.all(Array.from({ length: 5 }, () => placeOrder(standIn)));
  await waitElevenMinutes();
  await openAs('opsLead', 'more/notifications');
  await notificationSaying('Order unassigned (5)');

  await press('Send a test alert');
  await notificationSaying('Alerts reach this device');
  expect(systemTray.sounds).toBe(2);
  expect(systemTray.find('Test alert (1)')).toBeUndefined();
});

test('More says when notifications are denied, and leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  systemTray.granted = false;
  await openAs('financeLead', 'more');

  await screen.findByText(/Notifications are off/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  systemTray.granted = true;
  device.setAppState('active');
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  systemTray.channelImportance = notificationsModule.AndroidImportance.NONE;
  device.setAppState('active');
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});
