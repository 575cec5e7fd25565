import { describe, expect, test } from 'vitest';
import { placeOrder } from '../../mobile/test/support/dispatch';
import { submitStore } from '../../mobile/test/support/partners';
import { button, confirm, signIn, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;

describe('sign-in', () => {
  test('it returns to the address asked for, and leaves no record beyond the tab', async () => {
    const order = await placeOrder(standIn, { customerName: 'Zainab Okoro' });
    const page = await app.open(`/orders/${order.id}`);
    await page.evaluate(() => localStorage.setItem('reads', 'Zainab, as 0.1.0 left her'));
    await signIn(page, 'ops@example.test');

    await text(page, 'Zainab Okoro').waitFor();
    expect(new URL(page.url()).pathname).toBe(`/orders/${order.id}`);
    await expect.poll(() => page.evaluate(() => sessionStorage.reads)).toContain('Zainab');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Zainab');
  });

  test('cancelling at the provider says so, and allows another try', async () => {
    const page = await app.open();
    await signIn(page, 'Cancel');
    await text(page, 'Signing in was cancelled or refused.').waitFor();
    await signIn(page, 'ops@example.test');
    await expect.poll(() => page.getByRole('tab', { name: 'Riders' }).count()).toBe(1);
  });
});

describe('actions', () => {
  const read = (order) => standIn.as('opsLead', `GET /orders/${order.id}`);

  /** The server acts, and a proxy on the way back fails. */
  const spoilNextReply = (page, path) =>
    page.route(
      `**${path}`,
      async (route) => {
        await route.fetch();
        await route.fulfill({ status: 500 });
      },
      { times: 1 },
    );

  test('the second half of a double tap does not confirm', async () => {
    const order = await placeOrder(standIn);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);
    await button(page, 'Accept').evaluate(async (accept) => {
      accept.click();
      await new Promise((resolve) => setTimeout(resolve, 150));
      [...document.querySelectorAll('[aria-label="Accept"]')].find((it) => it !== accept).click();
    });

    await confirm(page, 'Not now');
    expect((await read(order)).status).toBe('pending');
  });

  test('a note whose reply was lost is added once, also from a reopened dialog', async () => {
    const order = await placeOrder(standIn);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);
    await spoilNextReply(page, '/notes');
    await button(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Gate code 4471');
    await button(page.getByRole('dialog'), 'Add note').click();
    await text(page, 'Something went wrong. Try again.').waitFor();
    await confirm(page, 'Not now');

    await button(page, 'Add note').click();
    await confirm(page, 'Add note');
    expect((await read(order)).notes.map((note) => note.text)).toEqual(['Gate code 4471']);
  });

  test('a replayed reply does not report a state that the order has left', async () => {
    const order = await placeOrder(standIn);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);
    await spoilNextReply(page, '/transition');
    await button(page, 'Accept').click();
    await button(page.getByRole('dialog'), 'Accept').click();
    await text(page, 'Something went wrong. Try again.').waitFor();
    const cancelling = { to: 'cancelled', reason: 'Store closed' };
    await standIn.as('superAdmin', `POST /orders/${order.id}/transition`, cancelling);

    await confirm(page, 'Accept');
    await text(page, 'That went through earlier, and it has changed since').waitFor();
    expect(await page.getByText(`${order.code} accepted`).count()).toBe(0);
  });

  test('a form names a wrong field that is out of sight', async () => {
    await submitStore(standIn, 'lekki', 'Palm Grill');
    const page = await app.openAs('partnerManager', '/stores/lekki/edit');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('');
    await page.getByRole('textbox', { name: 'Account number' }).scrollIntoViewIfNeeded();
    await button(page, 'Save').click();

    const { y } = await text(page, /^Name: .+/).boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan((await button(page, 'Save').boundingBox()).y);
  });

  test('a note typed for one store is not offered for another of the same name', async () => {
    for (const id of ['ikeja', 'yaba']) await submitStore(standIn, id, 'Mama Put');
    const page = await app.openAs('partnerManager', '/stores');
    const rows = page.getByRole('button', { name: /Mama Put/ });
    const note = page.getByRole('dialog').getByRole('textbox');
    await rows.first().click();
    await button(page, 'Request changes').click();
    await note.fill('The permit has expired');
    await confirm(page, 'Not now');
    await button(page, 'Back').click();

    await rows.last().click();
    await button(page, 'Request changes').click();
    expect(await note.inputValue()).toBe('');
  });
});
