import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';
import { billAfter, scriptProvider, settledBill } from './support/bills';
import { device } from './support/device';
import { requestWithdrawal } from './support/partners';

const { standIn, relay, openAs, quit } = setUpApp();
const EXPORT = '/api/v1/bill-payments/export.csv';

test('a bill that failed three times is found from Finance, and refunded', async () => {
  const bill = await billAfter(standIn, ['fail', 'fail', 'fail']);
  await openAs('financeLead');
  await press('Finance', 'tab');
  await press(/Resolve 1 bill/);
  await screen.findByText('₦5,000.00 at stake in 1 bill');
  await press(/Ngozi Eze/);

  await screen.findByText('Attempt 3 failed');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  await press('Refund to wallet');
  await screen.findByText('Refund ₦5,000.00 to Ngozi Eze?');
  await press('Refund');
  await screen.findByText('Refunded to wallet');
  expect((await settledBill(standIn, bill.id)).refund).toMatchObject({ amount: '5000.00' });
});

test("Finance leads on to its lists when its figures don't load", async () => {
  const failing = (times: number) =>
    standIn.control('POST /faults', { path: '/bill-payments/attention', status: 500, times });
  await failing(100);
  await openAs('financeLead', 'finance');
  await screen.findByText('This did not load');

  await press('Withdrawals').finally(() => failing(0));

  expect(await screen.findByText('No pending withdrawals')).toBeOnTheScreen();
});

test('an export outlives its token, reaches the share sheet as a file, and goes at sign-out', async () => {
  await billAfter(standIn, ['deliver'], { customerName: 'Adébáyọ̀ Ojo' });
  await openAs('financeLead', 'bill-payments');
  await standIn.control('POST /faults', { path: EXPORT, status: 500, times: 1 });
  await press('Export CSV');
  await screen.findByText('The download did not finish. Try again.');
  await standIn.control('POST /clock', { advanceSeconds: 16 * 60 });
  await press('Export CSV');

  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(device.files.get(device.shared[0])).toMatch(/^\uFEFFId,.*Adébáyọ̀ Ojo/s);
  expect(relay.requests.filter((sent) => sent.includes(EXPORT))).toEqual(
    Array(2).fill(`GET ${EXPORT}`),
  );
  await press('More', 'tab');
  await press('Sign out');
  expect(device.files.size).toBe(0);
});

test('Back ends a selection first, and a run outlasts the app', async () => {
  await billAfter(standIn, ['fail']);
  await openAs('financeLead', 'bill-payments');
  await press('Select');
  await screen.findByText('0 selected');
  device.pressBack();

  await press('Select all failed');
  await press('Refund 1');
  await standIn.control('POST /provider/delay', { ms: 2000 });
  await press('Refund');
  await screen.findByText('Refunding: 0 of 1 bill');
  await standIn.control('POST /provider/delay', { ms: 0 });
  await quit();

  await openAs('financeLead', 'finance');
  await press('Refunded 1 of 1 bill');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled());
});

test("a payout's case is counted in Finance as soon as it opens", async () => {
  await requestWithdrawal(standIn, 'late-payout', '120.00', '300.00');
  await scriptProvider(standIn, 'fail');
  const { attemptLog } = await standIn.as('financeLead', 'POST /withdrawals/late-payout/approve');
  await openAs('financeLead', 'finance');
  await screen.findByText('Cases');
  await waitFor(() => expect(relay.count('GET /api/v1/live')).toBe(1));

  const late = { state: 'delivered', notify: true };
  await standIn.control(`POST /provider/operations/${attemptLog[0].ref}`, late);

  expect(await screen.findByText('₦120.00 at risk')).toBeOnTheScreen();
});

test('an unsent reason stays with its withdrawal, not with another of the same amount', async () => {
  await requestWithdrawal(standIn, 'first', '77.00', '100.00');
  await requestWithdrawal(standIn, 'second', '77.00', '200.00');
  await openAs('financeLead', 'withdrawals');
  async function reasonFor(balance: RegExp, typed?: string): Promise<string> {
    await press(balance);
    await press('Reject');
    const field = await screen.findByLabelText('Reason');
    const found = field.props.value;
    if (typed) fireEvent.changeText(field, typed);
    await press('Not now');
    await press('Back');
    return found;
  }

  await reasonFor(/100\.00 available/, 'Wrong account');

  expect(await reasonFor(/200\.00 available/)).toBe('');
  expect(await reasonFor(/100\.00 available/)).toBe('Wrong account');
});

test('after a day, a super admin settles a silent attempt with evidence, and can refund', async () => {
  const { id } = await billAfter(standIn, ['hold']);
  await openAs('superAdmin', `bill-payments/${id}`);
  expect(await screen.findByRole('button', { name: 'Mark failed' })).toBeDisabled();
  await quit();

  await standIn.control('POST /clock', { advanceSeconds: 25 * 3600 });
  await openAs('superAdmin', `bill-payments/${id}`);
  await press('Mark failed');
  await press('Settle');
  await screen.findByText('Say what the provider told you');
  fireEvent.changeText(screen.getByLabelText("The provider's evidence"), 'Never reached them');
  await press('Settle');

  await screen.findByText('Attempt 1 failed');
  expect(screen.getByRole('button', { name: 'Refund to wallet' })).toBeEnabled();
  expect((await settledBill(standIn, id)).status).toBe('failed');
});

test('Retry warns of a paused biller and of a last attempt', async () => {
  const { id, billerName, category } = await billAfter(standIn, ['fail', 'fail'], {
    billerName: 'Dim Power',
  });
  await standIn.as('financeLead', 'POST /billers/pause', { billerName, category });
  await openAs('financeLead', `bill-payments/${id}`);
  await press('Retry');

  expect(await screen.findByText('Dim Power is paused. 0% success this hour.')).toBeOnTheScreen();
  expect(screen.getByText('This is the last attempt for 1 bill.')).toBeOnTheScreen();
});
