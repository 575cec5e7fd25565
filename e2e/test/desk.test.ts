import { expect, test } from 'vitest';
import { billAfter } from '../../mobile/test/support/bills';
import { placeOrder } from '../../mobile/test/support/dispatch';
import { button, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const desk = { viewport: { width: 1440, height: 900 } };
const pathOf = (page) => new URL(page.url()).pathname;

test('a list stays beside the record that it opens, and addresses, reload and Back work', async () => {
  const first = await placeOrder(app.standIn, { customerName: 'Amaka Nwosu' });
  const second = await placeOrder(app.standIn, { customerName: 'Bayo Cole' });
  const page = await app.openAs('opsLead', '/orders', desk);
  const row = ({ code }) => page.getByRole('button', { name: code });

  await row(first).click();
  await text(page, 'Amaka Nwosu').waitFor();
  await row(second).click();
  await text(page, 'Bayo Cole').waitFor();
  await expect.poll(() => pathOf(page)).toBe(`/orders/${second.id}`);
  await page.goBack();
  await text(page, 'Choose an order').waitFor();
  await page.goForward();

  await page.reload();
  const parts = [page.getByRole('tablist'), row(first), text(page, 'Bayo Cole')];
  await parts[1].waitFor();
  const [rail, list, record] = await Promise.all(parts.map((part) => part.boundingBox()));
  expect(rail.x + rail.width).toBeLessThan(list.x);
  expect(list.x + list.width).toBeLessThan(record.x);

  await row(await placeOrder(app.standIn)).waitFor({ state: 'attached' });
});

test("a bill's address opens it beside its list", async () => {
  const bill = await billAfter(app.standIn, ['fail']);
  const page = await app.openAs('financeLead', `/bill-payments/${bill.id}`, desk);
  const headings = page.getByRole('heading', { name: /^Bill payments?$/ });
  await expect
    .poll(() => headings.allTextContents())
    .toEqual(expect.arrayContaining(['Bill payments', 'Bill payment']));
});

test('an order is accepted by keyboard alone, and Escape closes a dialog', async () => {
  for (let older = 0; older < 25; older++) await placeOrder(app.standIn);
  const order = await placeOrder(app.standIn);
  const page = await app.openAs('opsLead', '/', desk);
  async function pressByKeyboard(target, key = 'Enter') {
    await target.and(page.locator(':not([aria-disabled=true])')).waitFor();
    const hasFocus = () => target.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 20 && !(await hasFocus()); tabs++) await page.keyboard.press('Tab');
    expect(await hasFocus()).toBe(true);
    await page.keyboard.press(key);
  }
  const dialog = page.getByRole('dialog');

  await pressByKeyboard(page.getByRole('tab', { name: 'Orders' }), 'Space');
  await pressByKeyboard(page.getByRole('button', { name: order.code }));
  await pressByKeyboard(button(page, 'Accept'));
  await dialog.waitFor();
  await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'detached' });
  await pressByKeyboard(button(page, 'Accept'));
  await pressByKeyboard(button(dialog, 'Accept'));

  const status = async () => (await app.standIn.as('opsLead', `GET /orders/${order.id}`)).status;
  await expect.poll(status).toBe('accepted');
});

test("the browser's Back takes a dialog away with its record, and returns to its row", async () => {
  const order = await placeOrder(app.standIn);
  const page = await app.openAs('opsLead', '/orders', desk);
  const row = page.getByRole('button', { name: order.code });
  await row.click();
  await button(page, 'Accept').waitFor();
  await page.goBack();
  await row.and(page.locator(':focus')).waitFor();

  await row.click();
  await button(page, 'Accept').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect.poll(() => page.getByRole('dialog').count()).toBe(0);
});

test('a reload keeps the list that is beside a record, with its search', async () => {
  const order = await placeOrder(app.standIn, { customerName: 'Chidi Eze' });
  const page = await app.openAs('opsLead', '/orders?q=chidi', desk);
  await page.getByRole('button', { name: order.code }).click();
  await expect.poll(() => pathOf(page)).toBe(`/orders/${order.id}`);

  await page.reload();

  await text(page, 'Chidi Eze').waitFor();
  expect(await page.getByRole('searchbox').inputValue()).toBe('chidi');
  await button(page, 'Back').click();
  await page.waitForURL('**/orders?q=chidi');
});
