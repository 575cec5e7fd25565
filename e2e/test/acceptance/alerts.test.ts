import { describe, expect, test } from 'vitest';
import { acceptedOrder } from '../../../mobile/test/support/dispatch';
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
