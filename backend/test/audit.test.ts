import { beforeAll, expect, test } from 'vitest';
import { createOrder } from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();
const itemsAt = async (path) => (await ok(world.admin.get(path))).items;
const detailsOf = async (query) => (await itemsAt(`/audit?${query}`)).map(({ detail }) => detail);

async function accept(code, staff = world.ops) {
  const { id } = await createOrder(world, { code });
  await ok(staff.post(`/orders/${id}/transition`, { to: 'accepted' }));
}

// The business is in Lagos, where the 16th begins at 23:00 UTC.
beforeAll(async () => {
  await accept('LG-1501');
  await world.advance(13.9 * 3600);
  await accept('LG-1502');
  await world.advance(0.2 * 3600);
  await accept('LG-1601');
});

test("a record's entries are found by its code", async () => {
  expect(await detailsOf('q=lg 1502')).toEqual(['Marked order LG-1502 accepted']);
  expect((await ok(world.finance.get('/audit?q=LG-1502'))).items).toEqual([]);
});

test.each([
  ['from=2030-03-16', ['LG-1601']],
  ['to=2030-03-15', ['LG-1502', 'LG-1501']],
  ['from=2030-03-15&to=2030-03-16', ['LG-1601', 'LG-1502', 'LG-1501']],
  ['from=2030-03-16&q=LG-150', []],
])('%s takes whole business days, both ends included', async (query, codes) => {
  expect(await detailsOf(query)).toEqual(codes.map((code) => `Marked order ${code} accepted`));
});

test('a range that ends before it begins is refused', async () => {
  const { status, body } = await world.admin.get('/audit?from=2030-03-16&to=2030-03-15');
  expect([status, body.details[0].field]).toEqual([400, 'to']);
});

test('two people of one name are told apart by their e-mail addresses', async () => {
  const emails = ['ada.obi@example.test', 'ada.obi2@example.test'];
  for (const email of emails) {
    await ok(world.admin.post('/staff', { email, role: 'opsLead', displayName: 'Ada Obi' }));
    await accept('LG-2000', await world.signIn(email));
  }
  const entries = await itemsAt('/audit?q=LG-2000');
  expect(entries.map(({ staffEmail }) => staffEmail)).toEqual(emails.toReversed());
  const namesakes = (await itemsAt('/audit/people')).filter(({ name }) => name === 'Ada Obi');
  expect(new Set(namesakes.map(({ email }) => email))).toEqual(new Set(emails));
});
