import type { AlertGroup } from '@delivery-ops/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { tray } from './tray';
import type { PushChannel } from './types';

const TOKEN_KEY = 'installation-id';
const receivers = new Set<(alerts: AlertGroup[]) => void>();

/** Needs no vendor: the app itself raises its alerts, and its token is a random installation id. */
export const pushChannel: PushChannel = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onReceive(handler) {
    receivers.add(handler);
    return () => receivers.delete(handler);
  },
  onOpen: tray.onTap,
};

export function raiseLocally(alerts: AlertGroup[]): void {
  receivers.forEach((receive) => receive(alerts));
}
