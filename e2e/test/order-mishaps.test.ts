import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  acceptedOrder,
  assignedOrder,
  onlineRider,
  placeOrder,
} from '../../mobile/test/support/dispatch';
import { submitStore } from '../../mobile/test/support/partners';
import { button, confirm, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;

const stored = ({ id }) => standIn.as('opsLead', `GET /orders/${id}`);
const choice = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

async function pickedUpOrder(riderId: string) {
  const { id } = await assignedOrder(standIn, riderId);
  return standIn.platform(`POST /orders/${id}/transition`, { to: 'pickedUp' });
}

async function pressRare(page: Page, name: string): Promise<void> {
  await button(page, 'More actions').click();
  await button(page, name).click();
}

test('an order picked up 92 minutes ago is late on its tile, in its list and on its row', async () => {
  const order = await pickedUpOrder((await onlineRider(standIn, { name: 'Sani Bello' })).id);
  await standIn.control('POST /clock', { advanceSeconds: 92 * 60 });
  const timely = await placeOrder(standIn);
  const page = await app.openAs('opsLead');

  await button(page, /^1\s*Late orders$/).click();

  await button(page, new RegExp(`${order.code}.*Sani Bello.*Late by 3[23] min`)).waitFor();
  expect(await choice(page, /^Late$/).isChecked()).toBe(true);
  expect(await text(page, timely.code).count()).toBe(0);
});

test('a broken-down rider hands over to the one nearest to them', async () => {
  const stranded = await onlineRider(standIn, { name: 'Femi Lawal', km: 5 });
  await onlineRider(standIn, { name: 'Kemi Ojo', km: 0 });
  await onlineRider(standIn, { name: 'Grace Udo', km: 5.4 });
  const order = await pickedUpOrder(stranded.id);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);

  await pressRare(page, 'Hand over');
  await button(page, /Kemi Ojo.*5\.0 km/).waitFor();
  await button(page, /Grace Udo.*0\.4 km/).click();
  await page.getByLabel('Reason').fill('Flat tyre');
  await confirm(page, 'Hand over');
  await text(page, 'Handed over from Femi Lawal to Grace Udo: Flat tyre').waitFor();

  const report = { to: 'completed', riderId: stranded.id };
  await expect(standIn.platform(`POST /orders/${order.id}/transition`, report)).rejects.toThrow(
    '409',
  );
  await text(page.getByRole('alert'), /^Femi Lawal reported the completion/).waitFor();

  await button(page, 'Open Grace Udo').click();
  await button(page, 'All their orders').click();
  await text(page, 'Orders of Grace Udo').waitFor();
  await text(page, order.code).waitFor();
});

test('a refused delivery is closed as not delivered, and owes a refund', async () => {
  const order = await pickedUpOrder((await onlineRider(standIn, { name: 'Musa Garba' })).id);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);

  await pressRare(page, 'Not delivered');
  await button(page.getByRole('dialog'), 'Not delivered').click();
  await text(page, 'Reason required').waitFor();
  await page.getByRole('radio', { name: 'Customer refused' }).click();
  await confirm(page, 'Not delivered');

  await text(page, 'Not delivered: Customer refused').waitFor();
  await text(page, 'Refund due').waitFor();
  expect(await stored(order)).toMatchObject({ status: 'completed', undeliveredReason: 'refused' });
});

test('a customer is found by name or number, and her order is left for the next shift', async () => {
  const other = await placeOrder(standIn);
  await placeOrder(standIn, {
    customerName: 'Mrs. Ada Obi',
    customerPhone: '+2348035550199',
    items: [
      { name: 'Jollof rice', qty: 2, price: '3500.00' },
      { name: 'Voucher', qty: 1, price: '-500.00' },
    ],
    total: '7300.00',
  });
  const page = await app.openAs('opsLead', '/orders');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  for (const typed of ['obi ada', '0803 555 0199']) {
    await page.getByRole('searchbox').fill('');
    await text(page, other.code).waitFor();
    await page.getByRole('searchbox').fill(typed);
    await text(page, other.code).waitFor({ state: 'hidden' });
    await text(page, 'Ada · Food').waitFor();
  }
  await text(page, 'Ada · Food').click();
  for (const shown of ['+2348035550199', '-₦500.00', 'Other charges', '₦800.00']) {
    await text(page, shown).waitFor();
  }
  await button(page, "Copy customer's number").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('+2348035550199');

  await button(page, 'Follow up').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Call her back at six');
  await confirm(page, 'Follow up');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await button(page, 'Follow up on 1 order').click();
  await text(page, 'Call her back at six').click();
  await button(page, 'Mark the follow-up done').click();
  await confirm(page, 'Mark done');
  await button(page, 'Back').click();
  await text(page, 'No orders match these filters').waitFor();
});

test("a closed store's 8 orders are marked, and cancelled with one confirmation", async () => {
  const storeId = 'closing';
  const review = (decision) =>
    standIn.as('superAdmin', `POST /stores/${storeId}/review`, { decision, note: 'Flooded' });
  await submitStore(standIn, storeId, 'Ofada Corner');
  await standIn.as('superAdmin', `PATCH /stores/${storeId}`, {
    bank: { bankCode: '058', accountNumber: '0123456789' },
  });
  await review('approve');
  const orders = await Promise.all(
    Array.from({ length: 8 }, () => placeOrder(standIn, { storeId })),
  );
  const page = await app.openAs('opsLead', `/orders/${orders[0].id}`);
  await text(page, '+2348000000003').waitFor();

  await review('suspend');
  await text(page, 'Ofada Corner is suspended.').waitFor();
  await button(page, 'Accept').click();
  await text(page.getByRole('dialog'), 'Ofada Corner is suspended.').waitFor();
  await confirm(page, 'Not now');

  await button(page, 'Open orders of Ofada Corner').click();
  await text(page, 'Store suspended').waitFor();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Cancel 8').click();
  await page.getByLabel('Reason').fill('The store has closed');
  await confirm(page, 'Cancel orders');

  await text(page, 'No orders match these filters').waitFor();
  expect(await Promise.all(orders.map(stored))).toMatchObject(
    Array(8).fill({ cancelReason: 'The store has closed' }),
  );
});

test('six rows fit on the screen, and of several accepted, a refused one is named', async () => {
  const orders = [];
  while (orders.length < 6) orders.push(await placeOrder(standIn, { vertical: 'errand' }));
  const page = await app.openAs('opsLead', '/orders');
  const sixth = await button(page, new RegExp(`^${orders[0].code}`)).boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  expect(sixth.y + sixth.height).toBeLessThan(tabs.y);

  await button(page, 'Select').click();
  for (const { code } of orders.slice(3)) await choice(page, code).click();
  await button(page, 'Accept 3').click();
  await standIn.platform(`POST /orders/${orders[3].id}/transition`, { to: 'cancelled' });
  await confirm(page, 'Accept');

  await text(page, 'Accepted 2 of 3 orders').waitFor();
  await button(page, new RegExp(`${orders[3].code}.*is now cancelled`)).waitFor();
});

test("an offline pro is reserved for tomorrow's cleaning, with a warning of a clash", async () => {
  const pro = await onlineRider(standIn, { name: 'Bisi Coker', verticals: ['cleaning'] });
  await standIn.platform('POST /rider-positions', {
    positions: [{ riderId: pro.id, online: false }],
  });
  await onlineRider(standIn, { name: 'Tobi Ajayi', km: 0.1 });
  const { now } = await standIn.control('POST /clock', { advanceSeconds: 0 });
  const tomorrow = new Date(Date.parse(now) + 25 * 3_600_000).toISOString().slice(0, 10);
  const cleaning = (time) =>
    acceptedOrder(standIn, { vertical: 'cleaning', scheduledFor: `${tomorrow}T${time}:00+01:00` });
  const [nine, ten] = [await cleaning('09:00'), await cleaning('10:00')];
  const page = await app.openAs('opsLead', '/orders');

  await choice(page, 'Upcoming').click();
  const topOf = async ({ code }) => (await text(page, code).boundingBox())?.y;
  await expect.poll(async () => (await topOf(nine)) < (await topOf(ten))).toBe(true);
  await text(page, nine.code).click();
  await button(page, 'Reserve service pro').click();
  await button(page, /Bisi Coker.*No other booking/).click();
  await confirm(page, 'Reserve');
  await button(page, 'Back').click();
  await text(page, 'Reserved: Bisi Coker').waitFor();

  await text(page, ten.code).click();
  await button(page, 'Reserve service pro').click();
  await button(page, /Bisi Coker.*Booked at 09:00/).click();
  await text(page.getByRole('dialog'), `Clashes with ${nine.code} at 09:00`).waitFor();
  await confirm(page, 'Not now');
  await button(page, 'Back').click();

  await pressRare(page, 'Assign service pro');
  await button(page, /Tobi Ajayi/)
    .last()
    .click();
  await text(page.getByRole('dialog'), /early\. Booked for: Tomorrow, 10:00/).waitFor();
  expect(await stored(nine)).toMatchObject({ status: 'accepted', reservedRiderId: pro.id });
});
