import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import { ROOT, StandIn } from '../../../mobile/test/support/stand-in';
import { launchChromium } from './chromium';

export interface Phone {
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
}

/** The web build in Chromium, served by a stand-in of its own. */
export class WebApp {
  readonly standIn = new StandIn();
  /** Exceptions that no code caught, on any page. */
  crashes: Error[] = [];
  private browser?: Browser;

  async start(settings?: Record<string, string>): Promise<void> {
    const webDir = join(ROOT, 'mobile/dist');
    if (!existsSync(webDir)) throw new Error('Build the app first: npm run -w mobile build:web');
    [this.browser] = await Promise.all([
      launchChromium(),
      this.standIn.start({ STAND_IN_WEB_DIR: webDir, ...settings }),
    ]);
  }

  private async newPage(phone: Phone): Promise<Page> {
    if (!this.browser) throw new Error('Start the app first');
    const context = await this.browser.newContext({
      baseURL: this.standIn.url,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      ...phone,
    });
    context.setDefaultTimeout(20_000);
    context.on('weberror', (event) => this.crashes.push(event.error()));
    return context.newPage();
  }

  /** Opens the app with no one signed in. */
  async open(path = '/', phone: Phone = {}): Promise<Page> {
    const page = await this.newPage(phone);
    await page.goto(path);
    return page;
  }

  /** Opens the app with `who`, a role or an e-mail address, already signed in. */
  async openAs(who: string, path = '/', phone: Phone = {}): Promise<Page> {
    const page = await this.newPage(phone);
    await page.addInitScript(
      (session) => void (sessionStorage.session ??= session),
      await this.standIn.storedSession(who),
    );
    await page.goto(path);
    await page.getByRole('tablist').waitFor();
    return page;
  }

  async closePages(): Promise<void> {
    await Promise.all(this.browser?.contexts().map((context) => context.close()) ?? []);
  }

  async stop(): Promise<void> {
    await Promise.all([this.browser?.close(), this.standIn.stop()]);
  }
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** Text on the screen in sight: those beneath it and in other tabs stay in the page, hidden. */
export function text(within: Page | Locator, words: string | RegExp): Locator {
  return within.getByText(words, { exact: true }).filter({ visible: true }).first();
}

/** Presses the open dialog's button, and waits for the dialog to close. */
export async function confirm(page: Page, name: string): Promise<void> {
  await button(page.getByRole('dialog'), name).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Signs in as a person does, through the identity provider's page. */
export async function signIn(page: Page, email: string): Promise<void> {
  await button(page, 'Sign in with your organisation').click();
  await page.getByRole('button', { name: email }).click();
}
