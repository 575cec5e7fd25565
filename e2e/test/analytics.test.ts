import { beforeAll, expect, test } from 'vitest';
import { assignedOrder, onlineRider, placeOrder } from '../../mobile/test/support/dispatch';
import { button, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();

beforeAll(async () => {
  const { standIn } = app;
  const move = ({ id }, to, reason) =>
    standIn.platform(`POST /orders/${id}/transition`, { to, reason });
  await move(await placeOrder(standIn), 'cancelled', 'Customer left');
  await standIn.control('POST /clock', { advanceSeconds: 10 * 86_400 });
  const order = await assignedOrder(standIn, (await onlineRider(standIn, { name: 'Tunde' })).id);
  await move(order, 'pickedUp');
  await move(order, 'completed');
  await standIn.control('POST /clock', { advanceSeconds: 0 });
});

test('five charts fit 360 points in each range', async () => {
  const page = await app.openAs('analyst', '/', { viewport: { width: 360, height: 640 } });
  await button(page, /Analytics/).click();

  for (const [range, rate] of Object.entries({ 7: '100.0%', 30: '50.0%', 90: '50.0%' })) {
    const reply = range === '7' || page.waitForResponse(new RegExp(`days=${range}`));
    await page.getByRole('radio', { name: `${range} days` }).click();
    await reply;
    await text(page, rate).waitFor();
    await text(page, '₦7,000.00').waitFor();
    await text(page, '100%').waitFor();
    const charts = await page.getByRole('img', { name: /by day/ }).all();
    expect(charts).toHaveLength(5);
    for (const chart of charts) {
      const { x, width } = await chart.boundingBox();
      expect(x + width).toBeLessThanOrEqual(360);
    }
  }
});

test("tapping a chart gives that day's value, and the arrows step from it", async () => {
  const page = await app.openAs('analyst', '/analytics');
  const tapAt = async (chart, share) => {
    const { width } = await chart.boundingBox();
    await chart.click({ position: { x: width * share, y: 60 } });
  };
  await tapAt(button(page, 'Gross order value on one day'), 0.95);
  await text(page, /^\w+ \d+ \w+ · ₦7,000\.00$/).waitFor();

  await tapAt(button(page, 'Completion rate on one day'), 0.8);
  await text(page, / · None$/).waitFor();
  await page.getByRole('button', { name: 'Day after' }).last().click();
  await text(page, / · 100\.0%$/).waitFor();
});
