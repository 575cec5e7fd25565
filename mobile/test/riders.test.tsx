import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { press, setUpApp } from './support/app';
import { acceptedOrder, assignedOrder, onlineRider } from './support/dispatch';

const { standIn, openAs, quit } = setUpApp();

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

test('a build with no maps key says so, and its list finds a rider', async () => {
  await onlineRider(standIn, { name: 'Bisi Coker' });
  await onlineRider(standIn, { name: 'Tunde Bello' });
  Constants.expoConfig.extra.mapsKeyed = {};
  await openAs('opsLead', 'riders/map');
  await screen.findByText(/built without a Google Maps key/);

  await press('List');
  await screen.findByText('Tunde Bello');
  fireEvent.changeText(screen.getByPlaceholderText('Search by name or phone'), ' COK');
  await waitFor(() => expect(screen.queryByText('Tunde Bello')).not.toBeOnTheScreen());
  await screen.findByText('Bisi Coker');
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
  // A view that the phone may flatten would be cropped.
  expect(grey.findAll(({ type }) => type === 'View')[1].props.collapsable).toBe(false);

  fireEvent.press(grey);
  await screen.findByText('No active orders');
});

test("an order assigned from Dispatch is on its rider's round on the map", async () => {
  await standIn.control('POST /clock', { advanceSeconds: 301 });
  await onlineRider(standIn, { name: 'Efe Ojo' });
  const { code } = await acceptedOrder(standIn);
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  await openAs('opsLead', 'dispatch');
  await screen.findByText('Efe Ojo · idle, 1.0 km');
  await press('Assign 1');
  await press('Assign');
  await screen.findByText('No order is waiting');

  await quit();
  await openAs('superAdmin', 'riders/map');
  fireEvent.press(await screen.findByLabelText('Efe Ojo: Busy'));
  await screen.findByLabelText(`Stop 2: Drop-off of ${code}`);
});

test('of 2,000 markers, few are drawn: groups from afar, and those in view from near', () => {
  const { MapSurface } = require('../src/components/maps/MapSurface');
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  const crowd = Array.from({ length: 2000 }, (_, at) => ({
    id: String(at),
    label: `Rider ${at}`,
    tone: at % 2 ? 'green' : 'grey',
    lat: 6.4 + Math.floor(at / 40) * 0.004,
    lng: 3.3 + (at % 40) * 0.004,
  }));
  const { rerender } = render(<MapSurface label="Map" markers={crowd} />);
  expect(screen.getAllByLabelText(/^(Zoom in|Rider)/).length).toBeLessThan(150);

  const corner = { latitude: 6.4, longitude: 3.3, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', corner);
  const drawn = () => screen.getAllByLabelText(/^(Zoom in|Rider)/).map(({ props }) => props);
  const before = drawn();
  expect(before.map((props) => props['aria-label']).sort()).toEqual([
    'Rider 0',
    'Rider 1',
    'Rider 40',
    'Rider 41',
  ]);

  const moved = crowd.map((marker, at) => ({ ...marker, lat: at === 1 ? 6.401 : marker.lat }));
  rerender(<MapSurface label="Map" markers={moved} />);
  const redrawn = drawn().filter((props) => !before.some((old) => old.onPress === props.onPress));
  expect(redrawn).toMatchObject([{ 'aria-label': 'Rider 1', coordinate: { latitude: 6.401 } }]);
});
