export interface Settings {
  currency: string;
  timeZone: string;
  /** The exact addresses that a sign-in may return to. */
  signInRedirects: string[];
  /** Addresses and ranges whose forwarded headers are believed. */
  trustedProxies?: string[];
  /** The folder of the app's web build. Without one, only the API is served. */
  webDir?: string;
  rateLimited: boolean;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}
