import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, ScrollView, TextInput } from 'react-native';
import { press, setUpApp } from './support/app';
import { submitStore } from './support/partners';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

const { standIn, openAs } = setUpApp();

test("a store's document opens in the in-app browser, and a tap on the map moves its pin", async () => {
  Constants.expoConfig.extra.mapsKeyed = { ios: true, android: true };
  await standIn.platform('PUT /stores/pantry', {
    name: 'Palm & Pantry',
    verticals: ['store'],
    address: { lat: 6.5, lng: 3.35, text: '4 Market Road' },
    phone: '+2348000000003',
    commissionPct: 15,
    documents: [{ kind: 'Permit', url: 'https://example.test/permit' }],
  });
  await openAs('partnerManager', 'stores/pantry');
  await press(/Permit/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.test/permit', {
    windowFeatures: { noopener: true },
  });

  await press('Edit');
  fireEvent.press(await screen.findByLabelText('Map to place the pin'), {
    nativeEvent: { coordinate: { latitude: 6.50123456789, longitude: 3.351 } },
  });
  await press('Save');
  await screen.findByText('Save Palm & Pantry?');
  await press('Save');
  await screen.findByText('Saved Palm & Pantry');
  const { address } = await standIn.as('partnerManager', 'GET /stores/pantry');
  expect(address).toEqual({ lat: 6.501235, lng: 3.351, text: '4 Market Road' });
});

test('creating a store again after its reply was lost makes one store', async () => {
  await openAs('partnerManager', 'new-store');
  const typed = {
    Name: 'Zobo Yard',
    Phone: '+2348000000004',
    'Commission %': '10',
    'Street address': '9 Kola Close',
    Latitude: '6.5',
    Longitude: '3.35',
  };
  for (const [label, text] of Object.entries(typed)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await press('Create store');
  await screen.findByText('Create Zobo Yard?');
  await standIn.control('POST /faults', { path: '/stores', dropReply: true, times: 99 });
  await press('Create');
  await screen.findByText(/may have gone through/);
  await standIn.control('POST /faults', { path: '/stores', times: 0 });
  await press('Not now');

  await press('Create store');
  await press('Create');

  await screen.findByText('Created Zobo Yard');
  expect((await standIn.as('partnerManager', 'GET /stores?q=Zobo')).items).toHaveLength(1);
});

const suyaYard = {
  name: 'Suya Yard',
  verticals: ['food'],
  address: { lat: 6.6, lng: 3.3, text: '2 Kola Close' },
  phone: '+2348035550101',
  commissionPct: 15,
  hours: [{ day: 1, open: '08:00', close: '14:00' }],
};

test('pasted coordinates fill both fields, and a known phone number brings a warning', async () => {
  await standIn.platform('PUT /stores/suya', suyaYard);
  await openAs('partnerManager', 'new-store');
  const typed = {
    Name: 'Suya Place',
    Phone: '\u202a0803 555 0101\u202c',
    'Commission %': '10',
    'Street address': '9 Kola Close',
    Latitude: '6.5095, 3.3771',
  };
  for (const [label, text] of Object.entries(typed)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await waitFor(() => expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('3.3771'));
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('6.5095');
  await press('Create store');
  await screen.findByText(/Suya Yard \(Pending review\) has the same phone number/);
  await press('Create');
  await screen.findByText('Created Suya Place');
});

test("an editor is told of overlapping hours, and before replacing someone else's change", async () => {
  await standIn.platform('PUT /stores/suya', suyaYard);
  await openAs('partnerManager', 'stores/suya');
  await press('Edit');
  fireEvent.changeText(await screen.findByLabelText('Commission %'), '18');
  await standIn.as('superAdmin', 'PATCH /stores/suya', { commissionPct: 20, name: 'Suya Court' });
  // A form shows no sign of a live update, so there is nothing to wait for.
  await act(() =>
    require('../src/api/cache').queryClient.refetchQueries({ queryKey: ['getStore'] }),
  );

  await press('Add hours');
  fireEvent.press(screen.getAllByRole('checkbox', { name: 'Mon' })[1]);
  fireEvent.changeText(screen.getAllByLabelText('Opens')[1], '13:00');
  fireEvent.changeText(screen.getAllByLabelText('Closes')[1], '20:00');
  await press('Save');
  await screen.findByText('Monday 13:00–20:00 overlaps Monday 08:00–14:00');
  fireEvent.changeText(screen.getAllByLabelText('Opens')[1], '14:00');

  await press('Save');
  await screen.findByText(/Someone else has just changed the commission\./);
  await press('Save');
  await screen.findByText('Saved Suya Court');
  await screen.findByText('Commission from 20% to 18%');
});

test('on iOS, a page that the keyboard shortens scrolls to the focused field', () => {
  const { Page } = require('../src/components/Page');
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  render(<Page />);
  focused.mockReturnValueOnce({ measureLayout: (_, report) => report(0, 600, 358, 48) });
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.instance.scrollTo.mockClear();
  scroller.props.onLayout?.({ nativeEvent: { layout: { height: 300 } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 388 }]] : [],
  );
  focused.mockRestore();
});

test('the Dashboard leads to a submission, and search finds it once it has left that tab', async () => {
  const { items } = await standIn.as('partnerManager', 'GET /stores?reviewStatus=pendingReview');
  const reject = ({ id }) =>
    standIn.as('partnerManager', `POST /stores/${id}/review`, { decision: 'reject', note: 'No' });
  await Promise.all(items.map(reject));
  const store = await submitStore(standIn, 'newcomer', 'Zobo Grocers');
  await openAs('partnerManager');
  await press(/Zobo Grocers/);
  await screen.findByRole('button', { name: 'Request changes' });

  await reject(store);
  await press('Stores', 'tab');
  await screen.findByText('No stores are waiting for review');
  fireEvent.changeText(screen.getByLabelText('Search by store name'), 'zobo');
  expect(await screen.findByRole('button', { name: /Zobo Grocers/ })).toBeOnTheScreen();
});
