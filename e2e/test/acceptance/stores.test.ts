import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { submitStore } from '../../../mobile/test/support/partners';
import { button, confirm, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const tileServer = createServer((request, reply) => {
  if (!/^\/\d+\/\d+\/\d+$/.test(request.url)) return void reply.writeHead(404).end();
  reply.writeHead(200, { 'content-type': 'image/svg+xml' });
  reply.end('<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>');
}).listen(0, '127.0.0.1');
await once(tileServer, 'listening');
afterAll(() => void tileServer.close());

const app = setUpWebApp({
  STAND_IN_TILES_URL: `http://127.0.0.1:${tileServer.address().port}/{z}/{x}/{y}`,
});
const { standIn } = app;

const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
async function fill(page, typed) {
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
}

test('8. Incomplete store', async () => {
  await submitStore(standIn, 'pantry');
  const page = await app.openAs('partnerManager');
  await button(page, /Pending store reviews/).click();
  await text(page, 'Palm & Pantry').click();

  await text(page, 'Cannot be approved yet. Missing: bank details').waitFor();
  await page.getByRole('region', { name: 'Map of Palm & Pantry' }).waitFor();
  expect(await button(page, 'Approve').isDisabled()).toBe(true);
  await expect(
    standIn.as('partnerManager', 'POST /stores/pantry/review', { decision: 'approve' }),
  ).rejects.toThrow(/409.*Missing: bank details/);
});

test('a store is created, completed and approved without leaving the app', async () => {
  const page = await app.openAs('partnerManager', '/stores');
  await button(page, 'New store').click();
  await fill(page, {
    Name: 'Suya Yard',
    Phone: '+234 (800) 000-0004',
    'Commission %': '100.01',
    'Street address': '9 Ember Close',
    Latitude: '6,5',
    Longitude: ' 3.35 ',
    'Bank code': '058',
    'Account number': '0123 456 789',
  });
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await button(page, 'Create store').click();
  await text(page, 'Use a number from 0 to 100').waitFor();
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await fill(page, { 'Commission %': '12.5%' });
  await button(page, 'Create store').click();
  await confirm(page, 'Create');

  await text(page, 'Cannot be approved yet. Missing: opening hours').waitFor();
  await button(page, 'Edit').click();
  await button(page, 'Add hours').click();
  await button(page, 'Add document').click();
  await fill(page, {
    Opens: '6pm',
    Closes: '200',
    'Kind of document': 'Permit',
    Link: 'http://example.test/permit',
  });
  await button(page, 'Save').click();
  await confirm(page, 'Save');
  await text(page, 'Use a link that starts with https://').waitFor();
  await fill(page, { Link: 'https://example.test/permit' });
  await button(page, 'Save').click();
  await confirm(page, 'Save');

  await text(page, '18:00 – 02:00 next day').waitFor();
  await text(page, '•••• 6789').waitFor();
  await button(page, 'Approve').click();
  await confirm(page, 'Approve');
  await button(page, 'Suspend').waitFor();

  const { items } = await standIn.as('partnerManager', 'GET /stores?reviewStatus=active');
  expect(items).toMatchObject([
    { phone: '+2348000000004', commissionPct: 12.5, address: { lat: 6.5, lng: 3.35 } },
  ]);
});

test("a tap on the operator's own tiles places the pin, and a lost tile server is named", async () => {
  const page = await app.openAs('partnerManager', '/new-store');
  const map = page.getByRole('region', { name: 'Map to place the pin' });
  await fill(page, { Latitude: '9.05', Longitude: '7.49' });
  await map.locator('.leaflet-tile-loaded[src*="/15/17065/"]').first().waitFor();
  await text(page, 'Stand-in tiles').waitFor();

  tileServer.close().closeAllConnections();
  await map.click({ position: { x: 260, y: 40 } });
  const typed = async (label) => Number(await field(page, label).inputValue());
  await expect.poll(() => typed('Latitude')).toBeCloseTo(9.054, 2);
  expect(await typed('Latitude')).toBeGreaterThan(9.05);
  expect(await typed('Longitude')).toBeGreaterThan(7.49);

  await button(map, 'Zoom in').click();
  await text(page, /tile server did not send the streets/).waitFor();
});

test('a map that fails to load leaves the form, and what was typed in it', async () => {
  const page = await app.openAs('partnerManager', '/stores');
  const held = [];
  await page.route('**/MapSurface-*.js', (download) => held.push(download));
  await button(page, 'New store').click();
  await fill(page, { Name: 'Harbour Grill' });
  await expect.poll(() => held.length).toBe(1);

  await held[0].abort();

  await text(page, /The map did not load/).waitFor();
  expect(await field(page, 'Name').inputValue()).toBe('Harbour Grill');
});
