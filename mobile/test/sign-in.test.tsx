import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { press, setUpApp } from './support/app';
import { device } from './support/device';
import { ROOT } from './support/stand-in';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const { standIn, relay, launch, openAs, quit } = setUpApp();

// In a process of its own, because jest-expo replaces `fetch`.
const BROWSER = `
  import { walkThroughSignIn } from './sandbox/src/identity/visit.ts';
  const [start, email, end] = process.argv.slice(1);
  console.log((await walkThroughSignIn(start, { email }, end)).href);`;

async function browserAnswer(start: string, email: string, end: string): Promise<string> {
  const script = ['--import', 'tsx', '--input-type=module', '--eval', BROWSER, start, email, end];
  return (await promisify(execFile)(process.execPath, script, { cwd: ROOT })).stdout.trim();
}

async function signInAs(email: string): Promise<void> {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (start, end) => ({
    type: 'success',
    url: await browserAnswer(start, email, end),
  }));
  launch();
  await press('Sign in with your organisation');
}

test('the system browser signs a member of staff in, and the keychain holds the tokens', async () => {
  await signInAs('ops@example.test');

  expect(await screen.findByText('Orders today')).toBeOnTheScreen();
  expect(jest.mocked(openAuthSessionAsync).mock.lastCall?.[1]).toBe('deliveryops://signed-in');
  expect(device.keychain.get('session')).toContain('refreshToken');
});

test('an account with no staff record is turned away', async () => {
  await signInAs('visitor@example.test');

  expect(await screen.findByText('No admin access')).toBeOnTheScreen();
  expect(device.keychain.get('session')).not.toContain('Token');
});

test('a sign-in finishes although the system ended the app while the browser was open', async () => {
  const opened = new Promise((resolve) => {
    jest.mocked(openAuthSessionAsync).mockImplementation((start, end) => {
      resolve(browserAnswer(start, 'ops@example.test', end));
      return new Promise(() => undefined);
    });
  });
  launch();
  await press('Sign in with your organisation');
  const answer = await opened;
  await quit();

  launch(answer.replace('deliveryops://', ''));
  expect(await screen.findByRole('tab', { name: 'Riders' })).toBeOnTheScreen();
});

test('a sign-out made offline reaches the server later, and keeps no token meanwhile', async () => {
  await openAs('opsLead', 'more');
  const { refreshToken } = JSON.parse(device.keychain.get('session')).state.tokens;
  relay.cut();
  require('../src/features/sign-in/sign-out').signOut();
  await waitFor(() => expect(device.keychain.get('session')).toContain('unsentSignOuts'));
  expect([...device.keychain.values()].join()).not.toContain(refreshToken);
  await quit();

  relay.mend();
  launch();
  await waitFor(() => expect(device.keychain.get('session')).toContain('"unsentSignOuts":[]'));
  const refreshing = require('axios').post(`${standIn.url}/api/v1/auth/refresh`, { refreshToken });
  await expect(refreshing).rejects.toMatchObject({ status: 401 });
});
