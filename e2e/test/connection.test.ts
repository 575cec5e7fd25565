import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { billAfter } from '../../mobile/test/support/bills';
import { onlineRider, placeOrder } from '../../mobile/test/support/dispatch';
import { Relay } from '../../mobile/test/support/relay';
import { button, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;
const OFFLINE = 'Offline — showing last data';

async function openThrough(wire: Relay, path: string): Promise<Page> {
  onTestFinished(() => wire.close());
  return app.openAs('opsLead', (await wire.open(standIn.url)) + path);
}

test('without WebSockets the app polls and says so, and with or without them it notices a silent network within 15 seconds', async () => {
  const first = await placeOrder(standIn);
  const [open, blocking] = [new Relay(), Object.assign(new Relay(), { blocksWebSockets: true })];
  const polling = await openThrough(blocking, '/orders');
  const live = await openThrough(open, `/orders/${first.id}`);
  await text(polling, first.code).waitFor();

  const second = await placeOrder(standIn);
  await text(polling, second.code).waitFor();
  await text(polling, 'No live updates — refreshing every 10 seconds').waitFor();
  await polling.getByRole('tab', { name: 'Dashboard' }).click();
  await text(polling, /^Delayed · /).waitFor();
  expect(await button(live, 'Accept').isEnabled()).toBe(true);

  open.isSilent = blocking.isSilent = true;
  await Promise.all(
    [live, polling].map((page) => text(page, OFFLINE).waitFor({ timeout: 15_000 })),
  );
  expect(await button(live, 'Accept').isDisabled()).toBe(true);

  open.cut();
  open.mend();
  await text(live, OFFLINE).waitFor({ state: 'detached' });
});

test('offline, saved rows can be searched and opened', async () => {
  const wanted = await placeOrder(standIn, { customerName: 'Adébáyọ̀ Bello' });
  const other = await placeOrder(standIn);
  await onlineRider(standIn, { name: 'Musa Danjuma' });
  await billAfter(standIn, ['fail']);
  const page = await app.openAs('superAdmin', '/bill-payments');
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await text(page, /Ngozi Eze/).waitFor();
  await openTab('Riders');
  await text(page, 'Musa Danjuma').waitFor();
  await openTab('Orders');
  await text(page, other.code).waitFor();
  await page.context().setOffline(true);
  await text(page, OFFLINE).waitFor();

  await page.getByRole('searchbox').fill('adebayo');
  await text(page, other.code).waitFor({ state: 'detached' });
  await text(page, wanted.code).click();
  await text(page, wanted.dropoff.text).waitFor();
  await text(page, 'The rest will load when the connection is back.').waitFor();
  await openTab('Riders');
  await text(page, 'Musa Danjuma').click();
  await text(page, '+2348025550102').waitFor();
  await openTab('Finance');
  await text(page, /Ngozi Eze/).click();
  await text(page, 'Electricity bill').waitFor();

  await openTab('Orders');
  await page.context().setOffline(false);
  await text(page, 'Timeline').waitFor();
});

test('an app below the version that the server names asks for an update', async () => {
  const page = await app.openAs('opsLead');
  let minAppVersion = '0.10.0';
  await page.route('**/api/v1/me', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), minAppVersion } }),
  );
  await page.reload();
  await text(page, 'Update the app').waitFor();
  expect(await page.getByRole('tablist').count()).toBe(0);

  minAppVersion = '0.2.0';
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
