import { screen } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';
import { billAfter } from './support/bills';
import { device } from './support/device';

const mockPicked = { uri: 'file:///cache/DocumentPicker/copy.csv', name: 'march.csv', size: 90 };
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [mockPicked] }),
}));

const { standIn, openAs } = setUpApp();

test('a file from the picker is checked, and its copy is not left on the phone', async () => {
  const { providerRef } = await billAfter(standIn, ['deliver'], { amount: '4000.00' });
  device.files.set(mockPicked.uri, `Reference;Amount\n${providerRef};₦3.900,00`);
  await openAs('financeLead', 'statements');
  await press('Check a file');

  await screen.findByText(/is ₦3,900\.00 in the vendor's file/);
  expect(device.files.size).toBe(0);
});
