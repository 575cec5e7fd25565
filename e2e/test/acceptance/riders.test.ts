import { expect, test } from 'vitest';
import { palettes } from '../../../mobile/src/theme/tokens';
import { assignedOrder, onlineRider } from '../../../mobile/test/support/dispatch';
import { button, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

function colourAtCentre(canvas: HTMLCanvasElement): string {
  const { data } = canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1);
  const channels = [...data.slice(0, 3)].map((value) => value.toString(16).padStart(2, '0'));
  return `#${channels.join('').toUpperCase()}`;
}

test('11. Stale rider position', async () => {
  const { grey, brand } = palettes.light.tones;
  const rider = await onlineRider(standIn, { name: 'Musa Danjuma' });
  const order = await assignedOrder(standIn, rider.id);
  await standIn.control('POST /clock', { advanceSeconds: 180 });
  const page = await app.openAs('opsLead', '/riders/map');
  const map = page.getByRole('region', { name: 'Online riders' });
  const markerColour = () => map.locator('canvas').evaluate(colourAtCentre);
  await expect.poll(markerColour, { timeout: 20_000 }).toBe(grey.ink);

  await standIn.platform('POST /rider-positions', {
    positions: [{ riderId: rider.id, online: true, lat: 6.459, lng: 3.4 }],
  });
  await expect.poll(markerColour, { timeout: 20_000 }).toBe(brand.ink);

  await map.click();
  await button(page, new RegExp(order.code)).click();
  await text(page, 'Timeline').waitFor();
});
