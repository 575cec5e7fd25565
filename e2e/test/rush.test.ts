import { beforeEach, expect, test } from 'vitest';
import {
  acceptedOrder,
  assignedOrder,
  onlineRider,
  placeOrder,
} from '../../mobile/test/support/dispatch';
import { button, confirm, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();
const { standIn } = app;
const ops = (route, body?) => standIn.as('opsLead', route, body);
const several = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const rowOf = (page, { code }) => page.getByRole('checkbox', { name: code });

beforeEach(async () => {
  await standIn.control('POST /clock', { advanceSeconds: 301 });
  for (const { id } of (await ops('GET /orders?status=pending,accepted')).items) {
    await standIn.platform(`POST /orders/${id}/transition`, { to: 'cancelled' });
  }
});

test('forty orders are assigned in three taps from the Dashboard', async () => {
  await several(16, (index) => onlineRider(standIn, { name: `Rider ${index}`, km: index / 4 }));
  await several(40, () => acceptedOrder(standIn));
  const page = await app.openAs('opsLead');

  await button(page, /^Dispatch · \d+ waiting$/).click();
  await button(page, 'Assign 40').click();
  await confirm(page, 'Assign');

  await text(page, 'No order is waiting').waitFor();
  expect((await ops('GET /orders?status=assigned')).items).toHaveLength(40);
  expect((await ops('GET /audit?entityType=order')).items).toHaveLength(40);
});

test('what is confirmed is the edited plan on screen, and a refusal is named and replanned', async () => {
  const near = await onlineRider(standIn, { name: 'Musa Danjuma', km: 0.8, verticals: ['food'] });
  const far = await onlineRider(standIn, { name: 'Bisi Coker', km: 9 });
  const leaving = await onlineRider(standIn, { name: 'Efe Ojo', verticals: ['errand'] });
  const [kept, unticked, changed] = await several(3, () => acceptedOrder(standIn));
  const refused = await acceptedOrder(standIn, { vertical: 'errand' });
  const page = await app.openAs('opsLead', '/orders');
  await button(page, 'Dispatch').click();

  await rowOf(page, unticked).click();
  await button(page, `Change rider for ${changed.code}`).click();
  await button(page, /^Bisi Coker/).click();
  await text(rowOf(page, changed), 'Bisi Coker · your choice').waitFor();

  const latecomer = await placeOrder(standIn);
  await ops(`POST /riders/${leaving.id}/suspend`);
  await button(page, 'Newer plan').waitFor();
  await text(rowOf(page, refused), 'Efe Ojo · idle, 1.0 km').waitFor();
  await button(page, 'Assign 3').click();
  await confirm(page, 'Assign');

  await text(page, 'Assigned 2 of 3 orders').waitFor();
  await button(page, new RegExp(`${refused.code}.*Efe Ojo is suspended`)).waitFor();
  const riderOf = async ({ id }) => (await ops(`GET /orders/${id}`)).riderId;
  expect(await Promise.all([kept, unticked, changed].map(riderOf))).toEqual([
    near.id,
    null,
    far.id,
  ]);

  await button(page, 'Done').click();
  await text(rowOf(page, refused), 'Bisi Coker').waitFor();
  expect(await rowOf(page, unticked).isChecked()).toBe(false);
  await button(page, 'Accept 1').click();
  await confirm(page, 'Accept');
  await text(rowOf(page, latecomer), 'Musa Danjuma · already collecting there').waitFor();
});

test('Assign rider suggests the idle rider over a nearer busy one', async () => {
  await onlineRider(standIn, { name: 'Silent Sam', km: 0.1 });
  await standIn.control('POST /clock', { advanceSeconds: 190 });
  const busy = await onlineRider(standIn, { name: 'Kola Ade', km: 0.5 });
  const dropoff = { lat: 6.5, lng: 3.4, text: '9 Ikorodu Road' };
  const carried = await assignedOrder(standIn, busy.id, { dropoff });
  await ops(`POST /orders/${carried.id}/transition`, { to: 'pickedUp' });
  const idle = await onlineRider(standIn, { name: 'Ada Obi', km: 1.2 });
  const order = await acceptedOrder(standIn);
  const page = await app.openAs('opsLead', `/orders/${order.id}`);
  await button(page, 'Assign rider').click();

  await text(page, `To ${order.dropoff.text}`).waitFor();
  await button(page, /Silent Sam.*Position is \d min old/).waitFor();
  await button(page, /Kola Ade.*Free in \d+ min · heading to 9 Ikorodu Road/).waitFor();
  await button(page, 'Choose the suggested rider').click();
  await confirm(page, 'Assign');
  expect((await ops(`GET /orders/${order.id}`)).riderId).toBe(idle.id);
  for (const name of ['Pickup', 'Drop-off', 'Ada Obi']) {
    await page.getByRole('figure', { name }).waitFor();
  }
});

test("the map shows waiting pick-ups, a rider's stops, and each rider on one spot", async () => {
  const names = ['Femi One', 'Femi Two', 'Femi Three'];
  const [busy, suspended] = await several(3, (index) =>
    onlineRider(standIn, { name: names[index] }),
  );
  const { code } = await assignedOrder(standIn, busy.id);
  await ops(`POST /riders/${suspended.id}/suspend`);
  const pickup = { lat: 6.47, lng: 3.39, text: '<b>Mama</b> Put' };
  const waiting = await acceptedOrder(standIn, { pickup });
  const page = await app.openAs('opsLead', '/riders');
  await button(page, 'Live map').click();

  await text(page, 'Idle · 1').waitFor();
  expect((await ops('GET /dashboard')).onlineRiders).toBe(2);
  await text(page, '<b>Mama</b> Put').waitFor();
  for (const [name, state] of [
    ['<b>Mama</b> Put', '1 waiting'],
    ['Femi Two', 'Suspended'],
    ['Femi Three', 'Idle'],
  ]) {
    await button(page, `${name}: ${state}`).click();
    const sheet = page.getByRole('dialog', { name });
    await text(sheet, state === '1 waiting' ? waiting.code : 'No active orders').waitFor();
    await button(sheet, 'Close').click();
  }
  await button(page, 'Femi One: Busy').click();
  await button(page, `Stop 1: Pickup of ${code}`).waitFor();
  await button(page, `Stop 2: Drop-off of ${code}`).waitFor();
});
