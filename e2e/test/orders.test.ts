import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { acceptedOrder, onlineRider, placeOrder } from '../../mobile/test/support/dispatch';
import { button, confirm, signIn, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;

async function placeOrders(prefix: string, count: number): Promise<void> {
  for (let number = 1; number <= count; number += 1) {
    await placeOrder(standIn, { code: `${prefix}-${number}` });
  }
}

/** Scrolls to the row, and gives where it came to rest. */
async function scrollTo(page: Page, code: string): Promise<number | undefined> {
  await page.mouse.move(195, 500);
  await expect
    .poll(
      async () => {
        const top = await topOf(page, code);
        if (top !== undefined && top < 700) return true;
        await page.mouse.wheel(0, 300);
        return false;
      },
      { interval: 150 },
    )
    .toBe(true);
  await page.waitForTimeout(400);
  return topOf(page, code);
}

async function topOf(page: Page, code: string): Promise<number | undefined> {
  const row = text(page, code);
  const box = (await row.count()) > 0 ? await row.boundingBox() : null;
  return box ? Math.round(box.y) : undefined;
}

test('signing in leads to the link that was opened, and reload and Back work', async () => {
  const order = await placeOrder(standIn);
  const page = await app.open('/orders?status=pending');
  await signIn(page, 'ops@example.test');

  await text(page, order.code).click();
  await page.waitForURL(`/orders/${order.id}`);
  await page.goBack();
  await button(page, 'Status: Pending').waitFor();
  await page.goForward();
  await page.reload();
  await text(page, 'Timeline').waitFor();

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with your organisation').waitFor();
  expect(new URL(page.url()).pathname).toBe('/');
});

test('a stuck order is assigned from the dashboard in three taps, nearest rider first', async () => {
  const order = await acceptedOrder(standIn);
  await standIn.control('POST /clock', { advanceSeconds: 11 * 60 });
  await onlineRider(standIn, { name: 'Far Away', km: 4.2 });
  const near = await onlineRider(standIn, { name: 'Close By', km: 0.3 });
  const page = await app.openAs('opsLead');

  await button(page, `Assign rider, ${order.code}`).click();
  await button(page, /Close By.*0\.3 km/).waitFor();
  expect(await topOf(page, 'Close By')).toBeLessThan(Number(await topOf(page, 'Far Away')));
  await button(page, /Close By/).click();
  await confirm(page, 'Assign');

  await page.waitForURL('/');
  expect((await standIn.as('opsLead', `GET /orders/${order.id}`)).riderId).toBe(near.id);
});

test('accepting an order that someone has just cancelled is refused, and it reloads', async () => {
  const order = await placeOrder(standIn);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);
  await button(page, 'Accept').click();

  const cancellation = { to: 'cancelled', reason: 'Out of stock' };
  await standIn.as('superAdmin', `POST /orders/${order.id}/transition`, cancellation);
  await confirm(page, 'Accept');

  await text(page, 'Cancelled: Out of stock').waitFor();
  expect((await standIn.as('opsLead', `GET /orders/${order.id}`)).events).toHaveLength(1);
});

test('the second of two people assigning is told who has the order', async () => {
  const winner = await onlineRider(standIn, { name: 'Yemi Alade' });
  await onlineRider(standIn, { name: 'Obi Nnamdi' });
  const order = await acceptedOrder(standIn);
  const page = await app.openAs('opsLead', `/orders/${order.id}/assign`);
  await button(page, /Obi Nnamdi/).click();

  await standIn.as('superAdmin', `POST /orders/${order.id}/assign`, { riderId: winner.id });
  await confirm(page, 'Assign');

  await text(page.getByRole('status'), 'Already assigned to Yemi Alade').waitFor();
  await button(page, 'View order').click();
  await button(page, 'More actions').click();
  await button(page, 'Reassign').click();
  await button(page, /Obi Nnamdi/).click();
  await confirm(page, 'Reassign');
  await text(page, 'Reassigned from Yemi Alade to Obi Nnamdi').waitFor();
});

test('a cleaning booked for tomorrow shows its time and is not stuck today', async () => {
  const { now } = await standIn.control('POST /clock', { advanceSeconds: 0 });
  const tomorrow = new Date(Date.parse(now) + 86_400_000).toISOString().slice(0, 10);
  const scheduledFor = `${tomorrow}T10:00:00+01:00`;
  const order = await placeOrder(standIn, { vertical: 'cleaning', scheduledFor });
  await standIn.control('POST /clock', { advanceSeconds: 11 * 60 });
  const page = await app.openAs('opsLead', `/orders?q=${order.code}`);

  await button(page, /Amaka · Cleaning.*, 10:00$/).waitFor();
  await page.getByRole('checkbox', { name: 'Stuck' }).click();
  await text(page, 'No orders match these filters').waitFor();
});

test('an arriving order shows by itself, and never moves the row under the thumb', async () => {
  await placeOrders('LV', 20);
  const page = await app.openAs('opsLead', '/orders');
  await text(page, 'LV-20').waitFor();
  await placeOrder(standIn, { code: 'LV-21' });
  await expect.poll(() => topOf(page, 'LV-21')).toBeGreaterThan(160);

  const before = await scrollTo(page, 'LV-8');
  await placeOrder(standIn, { code: 'LV-22' });

  await button(page, 'New above').waitFor();
  expect(await topOf(page, 'LV-8')).toBe(before);
  await button(page, 'New above').click();
  await expect.poll(() => topOf(page, 'LV-22')).toBeGreaterThan(160);
});

test('Back returns to the same search, filters and place, pages down the list', async () => {
  await placeOrders('SRCH', 60);
  const page = await app.openAs('opsLead', '/orders');
  await page.getByRole('searchbox').fill(' #srch');
  await button(page, 'More filters').click();
  await button(page, 'Vertical: All verticals').click();
  await page.getByRole('menuitem', { name: 'Food' }).click();
  await page.waitForURL(/(?=.*vertical=food)(?=.*srch)/);
  const before = await scrollTo(page, 'SRCH-5');

  await text(page, 'SRCH-5').click();
  await text(page, 'Timeline').waitFor();
  await button(page, 'Back').click();

  await button(page, 'Vertical: Food').waitFor();
  expect(await page.getByRole('searchbox').inputValue()).toBe(' #srch');
  await expect.poll(() => topOf(page, 'SRCH-5')).toBe(before);
});

test.each([
  ['patched', 'PTC', ''],
  ['fetched again', 'FTC', '?q=8015550101'],
])(
  'Back keeps the place after 30 orders have arrived, in a list that is %s',
  async (_, prefix, search) => {
    await placeOrders(prefix, 55);
    const page = await app.openAs('opsLead', `/orders${search}`);
    await text(page, `${prefix}-55`).waitFor();
    const before = await scrollTo(page, `${prefix}-30`);

    await text(page, `${prefix}-30`).click();
    await text(page, 'Timeline').waitFor();
    const lists = [];
    page.on(
      'request',
      (request) => request.url().includes('/api/v1/orders') && lists.push(request.url()),
    );
    await placeOrders(`${prefix}N`, 30);
    await button(page, 'Back').click();

    await button(page, 'New above').waitFor();
    await expect.poll(() => topOf(page, `${prefix}-30`)).toBe(before);
    expect(lists.length > 0).toBe(search !== '');
  },
);

test('a call that never answers shows a skeleton, then Retry', async () => {
  const order = await placeOrder(standIn);
  const page = await app.openAs('opsLead', '/orders');
  await text(page, order.code).waitFor();
  const path = `/api/v1/orders/${order.id}`;
  await standIn.control('POST /faults', { path, delayMs: 16_000, times: 1 });

  await text(page, order.code).click();

  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await text(page, 'The server took too long to answer.').waitFor({ timeout: 30_000 });
  await button(page, 'Retry').click();
  await text(page, 'Timeline').waitFor();
});
