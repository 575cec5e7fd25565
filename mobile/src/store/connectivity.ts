import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  /** A device can have a network and still no route to the server. */
  serverAnswers: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function isOnline({ hasNetwork, serverAnswers }: Connectivity): boolean {
  return hasNetwork && serverAnswers;
}

export function useOnline(): boolean {
  return useConnectivity(isOnline);
}
