import { can, type Permission, type SessionTokens, type SignedInStaff } from '@delivery-ops/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '../services/secure-storage';

/** Why the last sign-in ended, when it was not the person's own choice. */
export type SignOutCause = 'noAccess' | 'expired';

interface Session {
  tokens?: SessionTokens;
  /** Kept with the tokens, so that the app can open on its cached lists with no network. */
  staff?: SignedInStaff;
  endedBy?: SignOutCause;
  /** Digests of the tokens of sign-ins that ended here before the server could be told. */
  unsentSignOuts?: string[];
  restored: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ restored: false }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ tokens, staff, unsentSignOuts }) => ({ tokens, staff, unsentSignOuts }),
    skipHydration: true,
  }),
);

/** Storage that cannot be read leaves the person signed out. */
export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  useSession.setState({ restored: true });
}

/** For the screens behind sign-in, which are unmounted before they could see no one. */
export function useStaff(): SignedInStaff {
  const staff = useSession((session) => session.staff);
  if (!staff) throw new Error('No one is signed in');
  return staff;
}

export function useCan(permission: Permission): boolean {
  return can(useStaff().role, permission);
}
