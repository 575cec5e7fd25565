import { StackActions } from '@react-navigation/native';
import { screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { tiles } from '../src/features/dashboard/tiles';
import { press, setUpApp } from './support/app';
import { billAfter } from './support/bills';
import { acceptedOrder, onlineRider, placeOrder } from './support/dispatch';
import { requestWithdrawal, submitStore } from './support/partners';

const { standIn, openAs } = setUpApp();
const ids: Record<string, string> = {};

// Beside each record that a tile counts there is one that it must not.
beforeAll(async () => {
  const admin = (route: string, body?: object) => standIn.as('superAdmin', route, body);
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  await placeOrder(standIn);
  await standIn.control('POST /clock', { advanceSeconds: 86_400 });
  ids.order = (await acceptedOrder(standIn, { code: 'FD-7777' })).id;
  await standIn.control('POST /clock', { advanceSeconds: 660 });
  await Promise.all([placeOrder(standIn), placeOrder(standIn)]);
  ids.rider = (await onlineRider(standIn, { name: 'Musa Bello' })).id;

  for (const id of ['waiting', 'refused']) {
    await submitStore(standIn, id);
    await requestWithdrawal(standIn, id, '120.00', '300.00');
  }
  await admin('POST /stores/refused/review', { decision: 'reject', note: 'A duplicate' });
  await admin('POST /withdrawals/refused/reject', { reason: 'A duplicate' });

  ids.bill = (await billAfter(standIn, ['fail'])).id;
  const disputed = await billAfter(standIn, ['fail']);
  await admin(`POST /bill-payments/${disputed.id}/refund`);
  await standIn.control(`POST /provider/operations/${disputed.attemptLog[0].ref}`, {
    state: 'delivered',
    notify: true,
  });
  await standIn.control('POST /clock', { advanceSeconds: 0 });
  ids.case = (await admin(`GET /bill-payments/${disputed.id}`)).cases[0].id;
  await standIn.control('POST /clock', { advanceSeconds: 30 });
  ids.staff = (await standIn.as('analyst', 'GET /me')).id;
});

/** For each screen, words that it shows once it has its data, and the record to open it on. */
const visits = () => ({
  Dashboard: [/FD-7777/],
  Alerts: [/FD-7777 has waited/],
  Analytics: [/^Order count by day.*Highest: [1-9]/],
  Orders: [/FD-7777/],
  OrderDetail: [/Jollof rice/, ids.order],
  AssignRider: [/Musa Bello/, ids.order],
  Riders: [/Musa Bello/],
  RidersMap: [/Idle · 1/],
  RiderDetail: [/Musa Bello/, ids.rider],
  Finance: [/Lagoon Power/],
  BillPayments: [/Ngozi Eze/],
  BillPaymentDetail: [/Attempt 1 failed/, ids.bill],
  Billers: [/Lagoon Power/],
  BillTotals: [/10,000\.00/],
  PaymentCases: [/Delivered after a refund/],
  PaymentCaseDetail: [/Delivered after a refund/, ids.case],
  Stores: [/Palm & Pantry/],
  NewStore: [/Commission/],
  StoreDetail: [/4 Market Road/, 'waiting'],
  EditStore: [/Commission/, 'waiting'],
  Withdrawals: [/Musa Danjuma/],
  WithdrawalDetail: [/300\.00/, 'waiting'],
  More: [/admin@example\.test/],
  Staff: [/analyst@example\.test/],
  InviteStaff: [/E-mail/],
  StaffDetail: [/analyst@example\.test/, ids.staff],
  AuditEntries: [/A duplicate/],
  NotificationSettings: [/Order unassigned/],
});

/** Text outside a `Text`, which a browser draws and a phone does not. */
function strayText(node = screen.toJSON()): string[] {
  if (typeof node === 'string') return [node];
  if (!node || /Text/.test(node.type)) return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => strayText(child));
}

test('every screen shows its data', async () => {
  const { screenNames } = require('../src/navigation/screens');
  const { navigationRef } = require('../src/services/navigation');
  expect(Object.keys(visits()).sort()).toEqual([...screenNames].sort());
  await openAs('superAdmin');

  for (const name of screenNames) {
    const [words, id] = visits()[name];
    navigationRef.dispatch(StackActions.replace(name, id && { id }));
    await waitFor(
      () =>
        expect({
          name: navigationRef.getCurrentRoute().name,
          hasData:
            [...screen.queryAllByText(words), ...screen.queryAllByLabelText(words)].length > 0,
          loading: screen.queryAllByLabelText('Loading').length,
          failed: screen.queryAllByText(/did not (load|open)/).length,
          strayText: strayText(),
        }).toEqual({ name, hasData: true, loading: 0, failed: 0, strayText: [] }),
      // Looking more often would starve the drawing of a screen that loads late.
      { interval: 200, timeout: 60_000 },
    );
  }
});

test('every tile opens a list of exactly what it counted', async () => {
  const rows = {
    ordersToday: /FD-\d+/,
    stuckOrders: /FD-\d+/,
    onlineRiders: /Musa/,
    pendingStores: /Palm & Pantry/,
    pendingWithdrawals: /Musa Danjuma/,
    failedBillPayments: /Ngozi Eze/,
  };
  expect(Object.keys(rows)).toEqual(Object.keys(tiles));
  await openAs('superAdmin');

  for (const [tile, { label }] of Object.entries(tiles)) {
    const name = new RegExp(label);
    const figure = within(await screen.findByRole('button', { name })).getByText(/^\d+$/);
    const count = Number(figure.props.children);
    await press(name);
    await screen.findByRole('button', { name: 'Back' });
    const listed = await screen.findAllByRole('button', { name: rows[tile] });
    expect({ tile, count: listed.length }).toEqual({ tile, count });
    await press('Back');
  }
});
