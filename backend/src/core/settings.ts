import type { MapTiles } from '@delivery-ops/domain';

/** Requests a minute. docs/deploying.md says whom each counts. */
export const defaultRateLimits = { staff: 1200, platform: 60_000, anonymous: 1200 };
export type RateLimits = typeof defaultRateLimits;

export interface Settings {
  currency: string;
  timeZone: string;
  /** The exact addresses that a sign-in may return to. */
  signInRedirects: string[];
  /** Addresses and ranges whose forwarded headers are believed. */
  trustedProxies?: string[];
  /** The folder of the app's web build. Without one, only the API is served. */
  webDir?: string;
  /** Without them, the browser's maps have no streets and contact no other server. */
  mapTiles?: MapTiles;
  /** An app below this version asks for an update in place of its screens. */
  minAppVersion?: string;
  /** For the demo, which serves its own store documents without TLS. */
  allowsHttpDocuments?: boolean;
  /** Without them, nobody is limited. */
  rateLimits?: RateLimits;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}
