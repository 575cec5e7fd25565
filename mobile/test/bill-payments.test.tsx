import { screen, waitFor } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';
import { billAfter, settledBill } from './support/bills';

const mockFiles = new Map<string, string>();
const mockShared: string[] = [];
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => mockShared.push(uri) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, create: jest.fn(), write: (text: string) => mockFiles.set(uri, text) };
  },
}));

const { standIn, openAs } = setUpApp();

test('a bill that failed three times is found from Finance, and refunded', async () => {
  const bill = await billAfter(standIn, ['fail', 'fail', 'fail']);
  await openAs('financeLead');
  await press('Finance', 'tab');
  await press(/Needs attention · 1 bill/);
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

test("the day's export reaches the share sheet with one byte order mark", async () => {
  await billAfter(standIn, ['deliver'], { customerName: 'Adébáyọ̀ Ojo' });
  await openAs('financeLead', 'bill-totals');
  await press('Export CSV');

  await waitFor(() => expect(mockShared).toHaveLength(1));
  expect(mockFiles.get(mockShared[0])).toMatch(/^\uFEFFId,.*Adébáyọ̀ Ojo/s);
});
