import { expect, test } from 'vitest';
import { acceptedOrder, placeOrder } from '../../mobile/test/support/dispatch';
import { button, confirm, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;

const TILE =
  /^(Orders today|Stuck orders|Late orders|Online riders|Pending \w+.*|Failed bill payments)$/;

test.each([
  ['opsLead', ['Orders today', 'Stuck orders', 'Late orders', 'Online riders']],
  ['partnerManager', ['Orders today', 'Pending store reviews']],
  ['financeLead', ['Orders today', 'Pending withdrawals', 'Failed bill payments']],
])('the %s sees the tiles of their own areas', async (role, labels) => {
  const page = await app.openAs(role);
  await text(page, 'Today by vertical').waitFor();
  expect(await page.getByText(TILE).allTextContents()).toEqual(labels);
});

test("a vertical's count is live, and opens the orders that it counted", async () => {
  const page = await app.openAs('opsLead');
  const food = await placeOrder(standIn);
  const errand = await placeOrder(standIn, { vertical: 'errand' });
  await button(page, /^Errand\s*1$/).click();

  await text(page, errand.code).waitFor();
  expect(await text(page, food.code).count()).toBe(0);
});

test('the bell lists alerts raised while the app was closed, until they resolve', async () => {
  const order = await acceptedOrder(standIn);
  await standIn.control('POST /clock', { advanceSeconds: 660 });
  const page = await app.openAs('opsLead');
  await button(page, /^Alerts, \d open$/).click();
  const row = button(page, new RegExp(`${order.code} has waited`));
  await row.waitFor();

  await standIn.platform(`POST /orders/${order.id}/transition`, { to: 'cancelled', note: 'Gone' });
  await row.waitFor({ state: 'detached' });
});

test('a switch answers a tap on itself or on its row, and is kept', async () => {
  const page = await app.openAs('opsLead', '/more/notifications');
  await page.getByRole('switch', { name: 'Order unassigned' }).click();
  await text(page, 'Rider offline on an order').click();
  await page.reload();

  await button(page, 'Switch one on to send a test alert').waitFor();
});

test('a switch of theme recolours every word, as if the app had opened in it', async () => {
  const inks = (page) =>
    page
      .locator('[dir="auto"]')
      .evaluateAll((all) => all.map((each) => getComputedStyle(each).color));
  const [switched, dark] = await Promise.all([
    app.openAs('analyst', '/more'),
    app.openAs('analyst', '/more', { colorScheme: 'dark' }),
  ]);
  await Promise.all([switched, dark].map((page) => text(page, 'Sign out').waitFor()));
  expect(await inks(switched)).not.toEqual(await inks(dark));

  await switched.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => inks(switched), { timeout: 20_000 }).toEqual(await inks(dark));
});

test('an alert and a toast do not cover each other', async () => {
  const order = await placeOrder(standIn);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);
  await button(page, 'Accept').click();
  await standIn.control('POST /clock', { advanceSeconds: 660 });
  const alert = await page.getByRole('status', { name: 'New alert' }).boundingBox();

  await confirm(page, 'Accept');
  const toast = await page
    .getByRole('status')
    .getByText(/accepted/i)
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThan(alert.y);
});
