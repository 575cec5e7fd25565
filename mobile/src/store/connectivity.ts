import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  /** A device can have a network and still no route to the server. */
  serverAnswers: boolean;
  answeredAt?: number;
  /** The live channel will not open, as on a network that blocks WebSockets. */
  isPolling: boolean;
}

export const POLL_SECONDS = 10;

export const useConnectivity = create<Connectivity>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  isPolling: false,
}));

export function isOnline({ hasNetwork, serverAnswers }: Connectivity): boolean {
  return hasNetwork && serverAnswers;
}

export function useOnline(): boolean {
  return useConnectivity(isOnline);
}

/** How what is on screen is kept current. */
export function useFreshness(): 'live' | 'polling' | 'offline' {
  return useConnectivity((state) => {
    if (!isOnline(state)) return 'offline';
    return state.isPolling ? 'polling' : 'live';
  });
}
