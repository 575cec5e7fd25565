import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, setScreen, setUpApp } from './support/app';

const { standIn, openAs } = setUpApp();

test('a super admin invites a colleague, sets their role and limit, and disables them', async () => {
  await openAs('superAdmin', 'staff/invite');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada Obi');
  await press('Invite');
  await screen.findByText('Use an address such as ada@example.com');
  await press('Back');
  await press('Keep editing');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'Ada@example.test');
  await press('Invite');
  await screen.findByText('Invite this person?');
  await press('Invite');
  await screen.findByText(/No mail was sent/);
  await screen.findByText(/sign in with ada@example.test/);
  await standIn.storedSession('ada@example.test');
  await screen.findByText('Active');
  expect(screen.queryByText(/Copy the invitation/)).not.toBeOnTheScreen();

  await press('Finance lead', 'radio');
  await press('Change role');
  await screen.findByText(/can approve no withdrawal/);
  await press('Set limit');
  fireEvent.changeText(await screen.findByLabelText('Limit'), '2.500');
  await press('Set limit');
  await screen.findByText(/Use an amount such as/);
  fireEvent.changeText(screen.getByLabelText('Limit'), '2,500');
  await press('Set limit');
  await screen.findByText(/2,500\.00/);
  await press('Disable');
  await press('Disable');
  await screen.findByText('Disabled');

  const { items } = await standIn.as('superAdmin', 'GET /staff');
  expect(items.find(({ email }) => email === 'ada@example.test')).toMatchObject({
    role: 'financeLead',
    withdrawalLimit: '2500.00',
    active: false,
  });
});

test('a mistyped invitation is withdrawn, and leaves the list', async () => {
  const invitation = { email: 'kemi@exampel.test', role: 'analyst', displayName: 'Kemi Ade' };
  await standIn.as('superAdmin', 'POST /staff', invitation);
  await openAs('superAdmin', 'staff');
  await press(/Kemi Ade/);
  await press('Withdraw invitation');
  await press('Withdraw');
  await screen.findByText('Invitation withdrawn');
  await waitFor(() => expect(screen.queryByText('Kemi Ade')).not.toBeOnTheScreen());
  expect(screen.getByText(/ops@example.test/)).toBeOnTheScreen();
});

test('demoting yourself comes with a warning', async () => {
  await openAs('superAdmin', 'staff/superAdmin');
  await press('Analyst', 'radio');
  expect(await screen.findByText(/Only another super admin can undo it/)).toBeOnTheScreen();
  await press('Not now');
});

test('the audit log is searched, and tells two people of one name apart', async () => {
  for (const number of [1, 2]) {
    const email = `bola${number}@example.test`;
    await standIn.as('superAdmin', 'POST /staff', {
      email,
      role: 'superAdmin',
      displayName: 'Bola',
    });
    await standIn.as(email, 'POST /staff', {
      email: `temp${number}@example.test`,
      role: 'analyst',
    });
  }
  await openAs('superAdmin', 'audit');
  fireEvent.changeText(await screen.findByPlaceholderText('Search by code or name'), 'temp2');
  await screen.findByText(/^Bola \(bola2@example.test\) · Today/);
  await waitFor(() => expect(screen.queryByText(/temp1/)).not.toBeOnTheScreen());
});

test('turning a tablet keeps what was typed', async () => {
  setScreen(820, 1180);
  await openAs('superAdmin', 'staff/invite');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Bola Cole');
  setScreen(1180, 820);

  await screen.findByRole('button', { name: 'Audit log' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bola Cole');
});
