import { getInitialURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface SignInBrowser {
  /** Resolves to the address that the browser came back with, or to nothing if the person gave up. */
  visit(url: string, redirectUri: string): Promise<string | undefined>;
  /** The address that started the app, which is the browser's answer if the app ended meanwhile. */
  takeLaunchUrl(): Promise<string | null>;
}

export const signInBrowser: SignInBrowser = {
  async visit(url, redirectUri) {
    const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : undefined;
  },
  takeLaunchUrl: getInitialURL,
};
