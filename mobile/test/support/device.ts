/** The state behind the native modules' stand-ins, for tests to set and to inspect. */
export const device = {
  keychain: new Map<string, string>(),
  launchUrl: null as string | null,
  isConnected: true,
  files: new Map<string, string>(),
  shared: [] as string[],
  appStateListeners: new Set<(state: string) => void>(),
  backListeners: new Set<() => boolean>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),

  setAppState(state: 'active' | 'inactive' | 'background'): void {
    device.appStateListeners.forEach((listener) => listener(state));
  },

  /** Android's Back button: the newest listener that takes the press ends it. */
  pressBack: (): boolean => [...device.backListeners].reverse().some((listener) => listener()),

  setAirplaneMode(on: boolean): void {
    device.isConnected = !on;
    device.networkListeners.forEach((listener) => listener({ isConnected: !on }));
  },
};
