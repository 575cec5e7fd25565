import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { fillEveryScreen, type Visits } from '../../mobile/test/support/every-screen';
import { ROOT } from '../../mobile/test/support/stand-in';
import { button, signIn, text } from './support/browser';
import { accessFaults, brokenText, overflows, watchForFaults } from './support/faults';
import { answerAsNewerServer } from './support/newer-server';
import { setUpWebApp } from './support/suite';

// The table imports React Native, which Node cannot load, so its addresses are read as text.
const table = readFileSync(join(ROOT, 'mobile/src/navigation/screens.ts'), 'utf8');
const screens = [...table.matchAll(/(\w+): \{\s+title: '(.+?)',\s+path: '(.*?)'/g)];

const app = setUpWebApp();
let visits: Visits;
beforeAll(async () => void (visits = await fillEveryScreen(app.standIn)));

/** Goes to an address as the browser's Forward button does, without loading the app again. */
function goTo(page: Page, address: string): Promise<void> {
  return page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

const smallPhone = { width: 360, height: 640 };

test.each([
  ['a small phone', { viewport: smallPhone }, 16],
  // Tall, because a list draws only the rows near the window.
  ['a small phone with text at 200%', { viewport: { ...smallPhone, height: 1920 } }, 32],
  ['a desk, in the dark', { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' }, 16],
])(
  'every screen passes axe, fits, logs nothing and calls no other host: %s',
  async (_, device, fontSize) => {
    expect(screens.map(([, name]) => name).sort()).toEqual(Object.keys(visits).sort());
    const page = await app.open('about:blank', device);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    const heard = watchForFaults(page, new URL(app.standIn.url).host);
    async function inspect(name: string): Promise<void> {
      const faults = [
        ...(await accessFaults(page)),
        ...(await overflows(page)),
        ...(await brokenText(page)),
        ...heard.splice(0),
      ];
      expect.soft(faults, name).toEqual([]);
    }

    await page.goto('/');
    await button(page, 'Sign in with your organisation').waitFor();
    await inspect('SignIn');
    await signIn(page, 'admin@example.test');
    await page.getByRole('tablist').waitFor();

    for (const [, name, title, path] of screens) {
      const [words, id] = visits[name];
      await goTo(page, `/${path.replace(':id', id)}`);
      await page.getByRole('heading', { name: title, exact: true }).first().waitFor();
      await page
        .getByText(words)
        .or(page.getByLabel(words))
        .filter({ visible: true })
        .first()
        .waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
      await inspect(name);
    }
  },
  180_000,
);

test("every screen shows a newer server's statuses and categories plainly", async () => {
  const page = await app.openAs('superAdmin', '/more');
  await answerAsNewerServer(page);
  const withStatuses = [
    'Orders',
    'OrderDetail',
    'Riders',
    'Stores',
    'BillPayments',
    'Withdrawals',
    'Staff',
  ];
  for (const [, name, , path] of screens) {
    await goTo(page, `/${path.replace(':id', visits[name][1])}`);
    await page.waitForTimeout(200);
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    if (withStatuses.includes(name)) await text(page, /something new/i).waitFor();
    const shown = (await page.locator('[dir=auto]:visible').allInnerTexts()).join(' | ');
    expect.soft(shown, name).not.toMatch(/did not (load|open)|undefined|NaN|somethingNew/);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}, 180_000);
