import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** Keeps tokens out of the backups that set up another phone. */
const onThisDevice = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const removals: Record<string, Promise<void>> = {};

export const secureStorage: StateStorage = {
  getItem: getItemAsync,
  async setItem(key, value) {
    // The keychain sets an item's class only when adding it, and 0.1.0's items have another.
    await (removals[key] ??= deleteItemAsync(key));
    await setItemAsync(key, value, onThisDevice);
  },
  removeItem: deleteItemAsync,
};
