import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';
import { assignedOrder, onlineRider, placeOrder } from './support/dispatch';

const { standIn, relay, openAs } = setUpApp();

test('an order goes from pending to completed', async () => {
  const rider = await onlineRider(standIn, { name: 'Musa Danjuma' });
  const order = await placeOrder(standIn);
  await openAs('opsLead');
  await press('Orders', 'tab');
  await press(new RegExp(order.code));

  await press('Accept');
  await press('Accept');
  await press(/Musa Danjuma/);
  await press('Assign');
  await press('Mark picked up');
  await press('Picked up');
  await press('Complete');
  await press('Complete');
  await screen.findByText(`${order.code} completed`);

  const { events } = await standIn.as('opsLead', `GET /orders/${order.id}`);
  expect(events.map(({ toStatus }) => toStatus)).toEqual([
    'accepted',
    'assigned',
    'pickedUp',
    'completed',
  ]);
  expect(await standIn.as('opsLead', `GET /riders/${rider.id}`)).toMatchObject({
    activeOrderCount: 0,
    completedCount: 1,
  });
});

test('a service order speaks of a service pro and of being in progress', async () => {
  const pro = await onlineRider(standIn, { name: 'Bisi Coker' });
  const order = await assignedOrder(standIn, pro.id, { vertical: 'cleaning' });
  await openAs('opsLead', `orders/${order.id}`);

  expect(await screen.findByText('Service details')).toBeOnTheScreen();
  expect(screen.getByText('service pro')).toBeOnTheScreen();
  await press('Mark in progress');
  await press('In progress');
  expect(await screen.findByText(`${order.code} is in progress`)).toBeOnTheScreen();
});

test('an order says when its rider goes offline, until it is reassigned', async () => {
  const rider = await onlineRider(standIn, { name: 'Eniola Edet' });
  await onlineRider(standIn, { name: 'Emeka Garba', km: 0.1 });
  const order = await assignedOrder(standIn, rider.id);
  await openAs('opsLead', `orders/${order.id}`);
  await screen.findByText('Eniola Edet');

  const positions = [{ riderId: rider.id, online: false, lat: 6.45, lng: 3.4 }];
  await standIn.platform('POST /rider-positions', { positions });
  await screen.findByText('Eniola Edet is offline. Call them, or reassign.');
  await press('More actions');
  await press('Reassign');
  await press(/Emeka Garba/);
  await press('Reassign');
  await screen.findByText(`${order.code} assigned to Emeka Garba`);
  await waitFor(() => expect(screen.queryByText(/is offline/)).not.toBeOnTheScreen());
});

test('a picked-up order is handed over, and then closed as not delivered', async () => {
  const first = await onlineRider(standIn, { name: 'Femi Lawal', km: 9 });
  const second = await onlineRider(standIn, { name: 'Grace Udo', km: 9.4 });
  const order = await assignedOrder(standIn, first.id);
  await standIn.platform(`POST /orders/${order.id}/transition`, { to: 'pickedUp' });
  await openAs('opsLead', `orders/${order.id}`);

  await press('More actions');
  await press('Hand over');
  await press(/Grace Udo/);
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Flat tyre');
  await press('Hand over');
  await screen.findByText('Handed over from Femi Lawal to Grace Udo: Flat tyre');
  await press('More actions');
  await press('Not delivered');
  await press('Damaged', 'radio');
  await press('Not delivered');
  await screen.findByText('Not delivered: Damaged');

  expect(await standIn.as('opsLead', `GET /orders/${order.id}`)).toMatchObject({
    riderId: second.id,
    undeliveredReason: 'damaged',
    paymentState: 'refundDue',
  });
});

test('a second tap sends nothing more, and a lost reply is sent again harmlessly', async () => {
  const order = await placeOrder(standIn);
  const path = `/api/v1/orders/${order.id}/transition`;
  await standIn.control('POST /faults', { path, dropReply: true, times: 1 });
  await openAs('opsLead', `orders/${order.id}`);

  await press('Accept');
  const confirm = screen.getAllByRole('button', { name: 'Accept' }).at(-1);
  await waitFor(() => expect(confirm).toBeEnabled());
  fireEvent.press(confirm);
  fireEvent.press(confirm);

  expect(await screen.findByText(`${order.code} accepted`)).toBeOnTheScreen();
  expect(relay.count(`POST ${path}`)).toBe(2);
  expect((await standIn.as('opsLead', `GET /orders/${order.id}`)).events).toHaveLength(1);
  expect((await standIn.as('opsLead', `GET /audit?entityId=${order.id}`)).items).toHaveLength(1);
});

test('a note that fails to save stays typed, and saves on the next try', async () => {
  const order = await placeOrder(standIn);
  const path = `/api/v1/orders/${order.id}/notes`;
  await standIn.control('POST /faults', { path, status: 500, times: 1 });
  await openAs('opsLead', `orders/${order.id}`);

  await press('Add note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Gate code is 4411');
  await press('Add note');
  await waitFor(() => expect(relay.count(`POST ${path}`)).toBe(1));
  await press('Add note');

  await screen.findByText('Note added');
  expect(await screen.findByText('Gate code is 4411')).toBeOnTheScreen();
});

test('a burst of changes costs few requests, and a screen out of sight none', async () => {
  const order = await placeOrder(standIn);
  await openAs('opsLead', 'orders?status=pending');
  await screen.findByText(order.code);
  await press('Dashboard', 'tab');
  const { ordersToday } = await standIn.as('opsLead', 'GET /dashboard');
  const total = Object.values<number>(ordersToday).reduce((sum, count) => sum + count);
  await screen.findByText(String(total));
  relay.requests = [];

  await Promise.all(Array.from({ length: 40 }, () => placeOrder(standIn)));

  await screen.findByText(String(total + 40));
  expect(relay.count('GET /api/v1/dashboard')).toBeLessThan(20);
  expect(relay.requests.filter((request) => request.includes('status=pending'))).toEqual([]);
});
