export interface Settings {
  currency: string;
  timeZone: string;
  /** The folder of the app's web build. Without one, only the API is served. */
  webDir?: string;
  rateLimited: boolean;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}
