import { screen } from '@testing-library/react-native';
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

const { launch } = setUpApp();

// In a process of its own, because jest-expo replaces `fetch`.
const BROWSER = `
  import { walkThroughSignIn } from './sandbox/src/identity/visit.ts';
  const [start, email, end] = process.argv.slice(1);
  console.log((await walkThroughSignIn(start, { email }, end)).href);`;

async function signInAs(email: string): Promise<void> {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (start, end) => {
    const script = ['--import', 'tsx', '--input-type=module', '--eval', BROWSER, start, email, end];
    const { stdout } = await promisify(execFile)(process.execPath, script, { cwd: ROOT });
    return { type: 'success', url: stdout.trim() };
  });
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
