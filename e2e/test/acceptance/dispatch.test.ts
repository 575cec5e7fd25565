import { describe, expect, test } from 'vitest';
import {
  acceptedOrder,
  assignedOrder,
  onlineRider,
  placeOrder,
} from '../../../mobile/test/support/dispatch';
import { button, confirm, signIn, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

describe('Acceptance checks', () => {
  test('1. Unknown account', async () => {
    const page = await app.open();
    await signIn(page, 'visitor@example.test');

    await text(page, 'No admin access').waitFor();
    expect(await page.evaluate(() => sessionStorage.session)).not.toContain('Token');
    await page.reload();
    await button(page, 'Sign in with your organisation').waitFor();
  });

  test('2. Analyst restrictions', async () => {
    const order = await placeOrder(standIn);
    const page = await app.openAs('analyst', '/orders');
    await text(page, order.code).click();

    await text(page, 'Timeline').waitFor();
    const buttons = await page.getByRole('button').all();
    const names = await Promise.all(buttons.map((each) => each.getAttribute('aria-label')));
    expect(names).toEqual(['Back', 'Copy order code']);
    expect(await page.getByRole('tab', { name: 'Finance' }).count()).toBe(0);
  });

  test('3. Happy-path order', async () => {
    const rider = await onlineRider(standIn, { name: 'Musa Danjuma', activeOrders: 1 });
    const order = await placeOrder(standIn);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);

    await button(page, 'Accept').click();
    await confirm(page, 'Accept');
    await button(page, /Musa Danjuma.*1 active order/).click();
    await confirm(page, 'Assign');

    await button(page, 'Mark picked up').waitFor();
    expect(await page.getByRole('listitem').allInnerTexts()).toEqual(
      ['Placed', 'Accepted', 'Assigned'].map((title) => expect.stringContaining(title)),
    );
    const saved = await standIn.as('opsLead', `GET /orders/${order.id}`);
    expect(saved.status).toBe('assigned');
    expect(saved.events).toHaveLength(2);
    expect((await standIn.as('opsLead', `GET /riders/${rider.id}`)).activeOrderCount).toBe(2);
    expect((await standIn.as('opsLead', `GET /audit?entityId=${order.id}`)).items).toHaveLength(2);
  });

  test('4. Rider at capacity', async () => {
    await onlineRider(standIn, { name: 'Femi Lawal', activeOrders: 3 });
    await onlineRider(standIn, { name: 'Grace Udo', activeOrders: 2 });
    const order = await acceptedOrder(standIn);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);

    await button(page, 'Assign rider').click();

    expect(await button(page, /Femi Lawal.*Already has 3 active orders/).isDisabled()).toBe(true);
    expect(await button(page, /Grace Udo/).isEnabled()).toBe(true);
  });

  test('5. Cancellation reason', async () => {
    const rider = await onlineRider(standIn, { name: 'Sani Bello' });
    const order = await assignedOrder(standIn, rider.id);
    const page = await app.openAs('opsLead', `/orders/${order.id}`);

    await button(page, 'More actions').click();
    await button(page, 'Cancel').click();
    await button(page, 'Cancel order').click();

    await text(page, 'Reason required').waitFor();
    expect((await standIn.as('opsLead', `GET /orders/${order.id}`)).status).toBe('assigned');

    await page.getByLabel('Reason').fill('The kitchen has closed');
    await confirm(page, 'Cancel order');
    await text(page, 'Cancelled: The kitchen has closed').waitFor();
  });

  test('10. Offline', async () => {
    const order = await placeOrder(standIn);
    const page = await app.openAs('opsLead', '/orders');
    await text(page, order.code).click();
    await button(page, 'Accept').waitFor();
    await button(page, 'Back').click();

    await page.context().setOffline(true);

    await text(page, 'Offline — showing last data').waitFor();
    await text(page, order.code).click();
    for (const action of ['Accept', 'Cancel', 'Add note']) {
      expect(await button(page, action).isDisabled()).toBe(true);
    }

    await page.context().setOffline(false);
    await expect.poll(() => button(page, 'Accept').isEnabled()).toBe(true);
  });
});
