import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { press, setUpApp } from './support/app';
import { assignedOrder, onlineRider } from './support/dispatch';

const { standIn, openAs } = setUpApp();

test('a suspension keeps active orders, and is undone from its audit entry', async () => {
  const rider = await onlineRider(standIn, { name: 'Musa Danjuma' });
  const order = await assignedOrder(standIn, rider.id);
  await openAs('opsLead', 'riders');
  await press(/Musa Danjuma/);
  await press('Suspend');
  await screen.findByText(new RegExp(`They keep their active orders: ${order.code}`));
  await press('Suspend');
  await screen.findByText('Musa Danjuma suspended');
  expect(await standIn.as('opsLead', `GET /riders/${rider.id}`)).toMatchObject({
    status: 'suspended',
    activeOrderCount: 1,
  });

  await press('More', 'tab');
  await press(/Audit log/);
  await press(/Suspended Musa Danjuma/);
  await press('Reactivate');
  await press('Reactivate');
  await screen.findByText('Musa Danjuma reactivated');
});

test('a build with no maps key says so', async () => {
  await onlineRider(standIn, { name: 'Bisi Coker' });
  Constants.expoConfig.extra.mapsKeyed = {};
  await openAs('opsLead', 'riders/map');
  await screen.findByText('No map in this build');
});

test('a marker is drawn anew when two silent minutes pass, and opens its rider', async () => {
  await onlineRider(standIn, { name: 'Ada Obi' });
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  await openAs('opsLead', 'riders/map');
  const fresh = await screen.findByLabelText('Ada Obi: Idle');

  const { serverNow, setServerTime } = require('../src/store/clock');
  await standIn.control('POST /clock', { advanceSeconds: 125 });
  setServerTime(new Date(Date.parse(serverNow()) + 125_000).toISOString());
  const grey = await screen.findByLabelText('Ada Obi: Silent over 2 min');
  expect(grey === fresh).toBe(false);

  fireEvent.press(grey);
  await screen.findByText('No active orders');
});
