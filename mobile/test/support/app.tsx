import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { device } from './device';
import { Relay } from './relay';
import { StandIn } from './stand-in';

// Loaded late, because the app reads the backend's address as it loads.
const source = (path: string) => require(`../../src/${path}`);

// With a cold cache, compiling one of these takes longer than a test waits for its screen.
const lazyModules = [
  'navigation/Shell',
  'screens/analytics/Analytics',
  'screens/riders/RidersMap',
  'components/maps/MapSurface',
];

export function setScreen(width: number, height: number): void {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Gives a test file its own stand-in, and a clean phone for each test. */
export function setUpApp() {
  const standIn = new StandIn();
  const relay = new Relay();

  /** Ends the app as the system would: memory is lost, storage is not. */
  async function quit(): Promise<void> {
    await cleanupAsync();
    const kept = new Map(device.keychain);
    source('api/cache').queryClient.clear();
    for (const store of [
      source('store/session').useSession,
      source('store/connectivity').useConnectivity,
    ]) {
      store.setState(store.getInitialState(), true);
    }
    // Emptying the session also writes it to the keychain, which is to stay as it was.
    await sleep(0);
    device.keychain = kept;
    // Setting this store also writes it to storage, which is to stay as it was.
    const saved = await AsyncStorage.getItem('push-settings');
    const { usePushSettings } = source('store/push-settings');
    usePushSettings.setState(usePushSettings.getInitialState(), true);
    if (saved) await AsyncStorage.setItem('push-settings', saved);
  }

  /** Starts the app on whatever the phone holds, at a deep link such as `orders/7`. */
  function launch(path = ''): void {
    device.launchUrl = `deliveryops://${path}`;
    const { App } = source('App');
    render(<App />);
    // Replies arrive over real HTTP, outside any `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  }

  /** Starts the app with `who`, a role or an e-mail address, already signed in. */
  async function openAs(who: string, path?: string): Promise<void> {
    device.keychain.set('session', await standIn.storedSession(who));
    launch(path);
    await screen.findByRole('tab', { name: 'More' });
  }

  beforeAll(async () => {
    await standIn.start();
    process.env.EXPO_PUBLIC_API_URL = await relay.open(standIn.url);
    setScreen(390, 844);
    lazyModules.forEach(source);
  }, 600_000);

  afterEach(async () => {
    await quit();
    device.keychain.clear();
    device.isConnected = true;
    setScreen(390, 844);
    // The cache saves at most once a second, and a save still due would reach the next test.
    await sleep(1500);
    await AsyncStorage.clear();
    relay.mend();
    relay.requests = [];
  });

  afterAll(async () => {
    relay.close();
    await standIn.stop();
  });

  return { standIn, relay, openAs, launch, quit };
}

/** Presses the button of that name once it can be pressed. In a dialog, that is the dialog's. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const button = await waitFor(() => {
    const last = screen.getAllByRole(role, { name }).at(-1);
    expect(last).toBeEnabled();
    return last;
  });
  fireEvent.press(button);
}
