import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. Session storage at least ends with its tab. */
export const secureStorage: StateStorage = window.sessionStorage;
