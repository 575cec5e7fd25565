import { describe, expect, test } from 'vitest';
import { acceptedOrder, onlineRider } from '../../../mobile/test/support/dispatch';
import { button, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();

describe('Acceptance checks', () => {
  test('12. Unassigned alert', async () => {
    const order = await acceptedOrder(app.standIn);
    const page = await app.openAs('opsLead');
    await text(page, 'No stuck orders').waitFor();
    await app.standIn.control('POST /clock', { advanceSeconds: 11 * 60 });

    await page.getByRole('status', { name: 'New alert' }).getByText(order.code).click();
    await text(page, 'Timeline').waitFor();
    await button(page, 'Assign rider').waitFor();
    expect(new URL(page.url()).pathname).toBe(`/orders/${order.id}`);
  });
});

test("a banner leaves the record's heading and its actions clear, and the bell filters by category", async () => {
  await onlineRider(app.standIn, { name: 'Musa Danjuma', activeOrders: 1 });
  const order = await acceptedOrder(app.standIn);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);
  await app.standIn.control('POST /clock', { advanceSeconds: 11 * 60 });

  const action = await button(page, 'Assign rider').boundingBox();
  const heading = await text(page, order.code).boundingBox();
  const banner = await page.getByRole('status', { name: 'New alert' }).boundingBox();
  expect(banner.y).toBeGreaterThan(heading.y + heading.height);
  expect(banner.y + banner.height).toBeLessThan(action.y);

  await button(page, 'Back').click();
  await button(page, /^Alerts, \d open/).click();
  await button(page, 'Category: All categories').click();
  await page.getByRole('menuitem', { name: 'Rider offline on an order' }).click();
  await button(page, /has waited/)
    .first()
    .waitFor({ state: 'detached' });
  await button(page, /Musa Danjuma has an active order/).waitFor();
});
