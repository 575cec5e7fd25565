import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';
import WebSocket from 'ws';
import { device as mockDevice } from './device';

configure({ asyncUtilTimeout: 20_000 });
Object.assign(globalThis, { WebSocket });
// Node has it, and a phone does not.
delete globalThis.MessageEvent;
Linking.getInitialURL = async () => mockDevice.launchUrl;

const listenIn = (listeners: Set<unknown>) => (_: string, listener: unknown) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
AppState.addEventListener = listenIn(mockDevice.appStateListeners);
BackHandler.addEventListener = listenIn(mockDevice.backListeners);

// The cache's day-long timers must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The toast and chart libraries leave timers behind when they are unmounted.
const timers = new Set();
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...given) => {
  const timer = startTimer(...given);
  timers.add(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => timer.unref()));

// Replaced by `setUpApp`, once its port is known.
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  class MapView extends View {
    animateToRegion() {}
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: View,
    PROVIDER_GOOGLE: 'google',
  };
});

// Nothing has a size under Jest, and a list draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: require('../../app.config').default },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => mockDevice.keychain.delete(key),
}));

jest.mock('expo-notifications', () => require('./notifications').notificationsModule);

jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => mockDevice.shared.push(uri) }));
jest.mock('expo-file-system', () => require('./file-system'));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockDevice.isConnected }),
  addNetworkStateListener: (listener: () => void) => {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_: string, text: string, { encoding }: { encoding: string }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});
