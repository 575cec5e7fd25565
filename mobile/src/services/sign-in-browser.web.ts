import { APP_REDIRECT_PATH } from '@delivery-ops/domain';
import type { SignInBrowser } from './sign-in-browser';

const ASKED_FOR = 'address-before-sign-in';

/** The whole page goes: a provider's Cross-Origin-Opener-Policy would cut a popup off. */
export const signInBrowser: SignInBrowser = {
  visit(url) {
    sessionStorage.setItem(ASKED_FOR, location.href);
    location.assign(url);
    // The browser's Back button can bring this page back as it was.
    return new Promise((resolve) => {
      addEventListener('pageshow', () => resolve(undefined), { once: true });
    });
  },
  async takeLaunchUrl() {
    const { href, pathname } = location;
    if (pathname !== `/${APP_REDIRECT_PATH}`) return null;
    history.replaceState(null, '', sessionStorage.getItem(ASKED_FOR) ?? '/');
    sessionStorage.removeItem(ASKED_FOR);
    return href;
  },
};
