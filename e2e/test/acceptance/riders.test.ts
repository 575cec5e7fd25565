import { expect, test } from 'vitest';
import { palettes } from '../../../mobile/src/theme/tokens';
import { assignedOrder, onlineRider, placeOrder } from '../../../mobile/test/support/dispatch';
import { button, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

function dotColour(marker: HTMLElement): string {
  const dot = marker.querySelector('[style*=background-color]');
  const channels = getComputedStyle(dot).backgroundColor.match(/\d+/g).slice(0, 3);
  return `#${channels.map((value) => Number(value).toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

test('11. Stale rider position', async () => {
  const { grey, brand } = palettes.light.tones;
  const rider = await onlineRider(standIn, { name: 'Musa Danjuma' });
  const order = await assignedOrder(standIn, rider.id);
  await placeOrder(standIn);
  await standIn.control('POST /clock', { advanceSeconds: 180 });
  const page = await app.openAs('opsLead', '/riders/map');
  const marker = button(page, /^Musa Danjuma/);
  const markerColour = () => marker.evaluate(dotColour);
  await expect.poll(markerColour, { timeout: 20_000 }).toBe(grey.ink);

  await standIn.platform('POST /rider-positions', {
    positions: [{ riderId: rider.id, online: true, lat: 6.459, lng: 3.4 }],
  });
  await expect.poll(markerColour, { timeout: 20_000 }).toBe(brand.ink);

  expect(await page.locator('.leaflet-tile').count()).toBe(0);
  const { headers } = await fetch(standIn.url);
  expect(headers.get('content-security-policy')).toContain("img-src 'self' data:;");
  expect(await standIn.as('opsLead', 'GET /pickup-points')).toMatchObject({
    items: [{ lat: order.pickup.lat, lng: order.pickup.lng, waiting: 1 }],
  });

  await marker.press('Enter');
  await button(page.getByRole('dialog'), new RegExp(order.code)).click();
  await text(page, 'Timeline').waitFor();
});

test('the audit log narrows by area and by person', async () => {
  const [efe, kola] = await Promise.all(
    ['Efe Ojo', 'Kola Ade'].map((name) => onlineRider(standIn, { name })),
  );
  await standIn.as('opsLead', `POST /riders/${efe.id}/suspend`);
  await standIn.as('superAdmin', `POST /riders/${kola.id}/suspend`);
  await assignedOrder(standIn, (await onlineRider(standIn, { name: 'Bisi Coker' })).id);
  const { displayName } = await standIn.as('opsLead', 'GET /me');
  const page = await app.openAs('superAdmin', '/audit');
  async function narrow(picker: RegExp, name: string, gone: RegExp): Promise<void> {
    await text(page, gone).waitFor();
    await button(page, picker).click();
    await page.getByRole('menuitem', { name }).click();
    await text(page, gone).waitFor({ state: 'hidden' });
    await text(page, /Efe Ojo/).waitFor();
  }
  await narrow(/^Area/, 'Riders', /Bisi Coker/);
  await narrow(/^Person/, displayName, /Kola Ade/);
});
