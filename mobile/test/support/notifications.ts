/** The system's notification tray, behind the interface of expo-notifications. */
export const systemTray = {
  granted: true,
  channelImportance: 6,
  /** What is in the tray, by identifier. */
  shown: new Map(),
  /** How many notifications have made a sound. */
  sounds: 0,
  lastTap: null,
  tapListeners: new Set<(response: object) => void>(),

  find: (words: string) =>
    [...systemTray.shown.values()].find(({ content }) => content.body.includes(words)),

  /** Gives the response, which Android may deliver again at a later launch. */
  tap(request: { identifier: string }): object {
    systemTray.shown.delete(request.identifier);
    const response = { notification: { request, date: Date.now() } };
    systemTray.lastTap = response;
    systemTray.tapListeners.forEach((listener) => listener(response));
    return response;
  },

  reset: () =>
    Object.assign(systemTray, {
      granted: true,
      channelImportance: 6,
      shown: new Map(),
      sounds: 0,
      lastTap: null,
    }),
};

const permission = async () => ({ granted: systemTray.granted, canAskAgain: false });

export const notificationsModule = {
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getNotificationChannelAsync: async () => ({ importance: systemTray.channelImportance }),
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  async scheduleNotificationAsync(request) {
    if (!systemTray.granted) return;
    systemTray.shown.set(request.identifier, request);
    if (request.content.sound) systemTray.sounds += 1;
  },
  dismissNotificationAsync: async (identifier: string) => systemTray.shown.delete(identifier),
  dismissAllNotificationsAsync: async () => systemTray.shown.clear(),
  getLastNotificationResponse: () => systemTray.lastTap,
  clearLastNotificationResponse: () => (systemTray.lastTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    systemTray.tapListeners.add(listener);
    return { remove: () => systemTray.tapListeners.delete(listener) };
  },
};
