/** The state behind the native modules' stand-ins, for tests to set and to inspect. */
export const device = {
  keychain: new Map<string, string>(),
  launchUrl: null as string | null,
  isConnected: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),

  setAirplaneMode(on: boolean): void {
    device.isConnected = !on;
    device.networkListeners.forEach((listener) => listener({ isConnected: !on }));
  },
};
