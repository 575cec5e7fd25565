import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import type { PushTarget, Tray } from './types';

const LAST_TAP_KEY = 'last-notification-tap';
const LOUD_CHANNEL = 'alerts';
const QUIET_CHANNEL = 'alert-updates';

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isLoud = !request.content.data?.quiet;
    return {
      shouldShowBanner: isLoud,
      shouldPlaySound: isLoud,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

/** Android hands over the tap that started the app again whenever it restarts that task. */
async function isFirstDelivery({ request, date }: Notifications.Notification): Promise<boolean> {
  const tap = `${request.identifier} ${date}`;
  Notifications.clearLastNotificationResponse();
  if ((await AsyncStorage.getItem(LAST_TAP_KEY)) === tap) return false;
  await AsyncStorage.setItem(LAST_TAP_KEY, tap);
  return true;
}

export const tray: Tray = {
  async askPermission() {
    // Android shows its prompt only once the app has a channel.
    await Notifications.setNotificationChannelAsync(LOUD_CHANNEL, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(QUIET_CHANNEL, {
      name: 'Summary updates',
      importance: Notifications.AndroidImportance.LOW,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async isDenied() {
    const { granted } = await Notifications.getPermissionsAsync();
    // Android also lets a person block one channel, and leaves the permission granted.
    const channel = await Notifications.getNotificationChannelAsync(LOUD_CHANNEL);
    return !granted || channel?.importance === Notifications.AndroidImportance.NONE;
  },

  async show({ id, title, body, target, quiet = false }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { ...target, quiet },
        sound: !quiet,
        interruptionLevel: quiet ? 'passive' : 'active',
      },
      trigger: { channelId: quiet ? QUIET_CHANNEL : LOUD_CHANNEL },
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  clear: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    // In turn, because the tap that started the app can also reach the listener.
    let taps = Promise.resolve();
    function hear({ notification }: Notifications.NotificationResponse): void {
      taps = taps.then(async () => {
        if (!(await isFirstDelivery(notification))) return;
        handler({ ...(notification.request.content.data as PushTarget) });
      });
    }
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) hear(launchTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
