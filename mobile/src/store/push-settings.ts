import type { AlertCategory } from '@delivery-ops/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PushSetting {
  /** A category is on until it is switched off. */
  categories: Partial<Record<AlertCategory, boolean>>;
  /** The alerts that each person has already been told of, by staff id. */
  told: Record<string, string[]>;
}

export const usePushSettings = create<PushSetting>()(
  persist((): PushSetting => ({ categories: {}, told: {} }), {
    name: 'push-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function isCategoryOn(
  category: AlertCategory,
  settings = usePushSettings.getState(),
): boolean {
  return settings.categories[category] !== false;
}

export function switchCategory(category: AlertCategory, on: boolean): void {
  usePushSettings.setState(({ categories }) => ({ categories: { ...categories, [category]: on } }));
}
