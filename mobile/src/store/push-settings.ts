import type { AlertCategory, Instant } from '@delivery-ops/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

interface PushSetting {
  /** A category is on until it is switched off. */
  categories: Partial<Record<AlertCategory, boolean>>;
  /** For each row of the bell, when the newest alert that the person was told of was raised. */
  told: Record<string, Instant>;
}

/** People share phones, so each has their own, by staff id. */
interface PushSettings {
  people: Record<string, PushSetting>;
}

const unset: PushSetting = { categories: {}, told: {} };

/** Version 0 had one set of switches, which goes to those who had used the phone until then. */
function fromSharedSwitches(stored: unknown): PushSettings {
  const { categories, told } = stored as Pick<PushSetting, 'categories'> & { told: object };
  const signedIn = useSession.getState().staff?.id ?? [];
  const users = Object.keys(told).concat(signedIn);
  return { people: Object.fromEntries(users.map((id) => [id, { ...unset, categories }])) };
}

export const usePushSettings = create<PushSettings>()(
  persist((): PushSettings => ({ people: {} }), {
    name: 'push-settings',
    version: 1,
    migrate: fromSharedSwitches,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function pushSettingOf(
  staffId: string,
  { people } = usePushSettings.getState(),
): PushSetting {
  return people[staffId] ?? unset;
}

export function changePushSetting(staffId: string, change: Partial<PushSetting>): void {
  usePushSettings.setState(({ people }) => ({
    people: { ...people, [staffId]: { ...pushSettingOf(staffId), ...change } },
  }));
}
