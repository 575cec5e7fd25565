import { fireEvent, screen } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';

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
