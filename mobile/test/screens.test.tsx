import { StackActions } from '@react-navigation/native';
import { screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { tiles } from '../src/features/dashboard/tiles';
import { press, setUpApp } from './support/app';
import { fillEveryScreen, type Visits } from './support/every-screen';

const { standIn, openAs } = setUpApp();
let visits: Visits;

beforeAll(async () => {
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  visits = await fillEveryScreen(standIn);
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
  expect(Object.keys(visits).sort()).toEqual([...screenNames].sort());
  await openAs('superAdmin');

  for (const name of screenNames) {
    const [words, id] = visits[name];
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
    lateOrders: /FD-\d+/,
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
