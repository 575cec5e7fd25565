import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createOrder, orderBody } from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();
const bank = { bankCode: '058', accountNumber: '0123456789' };
let made = 0;

const profile = (fields = {}) => ({
  name: 'Ofada Corner',
  verticals: ['food'],
  address: { lat: 6.5, lng: 3.35, text: '4 Market Road' },
  phone: '+2348000000003',
  commissionPct: 12.5,
  hours: [{ day: 5, open: '18:00', close: '02:00' }],
  bank,
  ...fields,
});
const resubmit = (id, fields) => world.platform.put(`/platform/stores/${id}`, profile(fields));
const submit = (fields) => ok(resubmit(`store-${++made}`, fields));
const review = (id, decision, note) =>
  world.partners.post(`/stores/${id}/review`, { decision, note });
const itemsOf = async (path) => (await ok(world.partners.get(path))).items;
const alertsOn = async (id) => (await itemsOf('/alerts')).filter((each) => each.entityId === id);
const pendingCount = async () => (await ok(world.partners.get('/dashboard'))).pendingStores;

describe('review', () => {
  test('a blocked approval lists all that is missing, and passes once it is added', async () => {
    const { id } = await submit({ verticals: [], hours: undefined, bank: undefined });
    const { status, body } = await review(id, 'approve');
    expect(status).toBe(409);
    expect(body.message).toContain('at least one vertical, opening hours, bank details');

    await ok(world.partners.patch(`/stores/${id}`, profile()));
    expect((await ok(review(id, 'approve'))).reviewStatus).toBe('active');
    expect((await itemsOf(`/audit?entityId=${id}`)).map(({ detail }) => detail)).toEqual([
      'Approved Ofada Corner',
      'Edited Ofada Corner: verticals, opening hours, bank details',
    ]);
  });

  test.each(['requestChanges', 'reject', 'suspend'])('%s needs a note', async (decision) => {
    const { status, body } = await review((await submit()).id, decision, '  ');
    expect([status, body.details]).toEqual([400, [{ field: 'note', message: 'Note required' }]]);
  });

  test('the alert and the count follow a store through changes and resubmission', async () => {
    const before = await pendingCount();
    const { id } = await submit();
    await ok(resubmit(id));
    expect(await alertsOn(id)).toHaveLength(1);

    await ok(review(id, 'requestChanges', 'Send the permit'));
    expect([await alertsOn(id), await pendingCount()]).toEqual([[], before + 1]);
    expect((await ok(resubmit(id))).reviewStatus).toBe('pendingReview');
    expect(await alertsOn(id)).toHaveLength(1);

    await ok(review(id, 'reject', 'No permit'));
    expect([await alertsOn(id), await pendingCount()]).toEqual([[], before]);
    expect((await resubmit(id)).status).toBe(409);
  });

  test('suspending blocks new orders, cancels none, and outlasts a resubmission', async () => {
    const { id: storeId } = await submit();
    await ok(review(storeId, 'approve'));
    const order = await createOrder(world, { storeId });
    await ok(review(storeId, 'suspend', 'Failed an inspection'));

    expect((await ok(resubmit(storeId, { name: 'New Name' }))).reviewStatus).toBe('suspended');
    const place = () => world.platform.post('/platform/orders', orderBody({ storeId }));
    expect((await place()).status).toBe(409);
    expect((await ok(world.ops.get(`/orders/${order.id}`))).status).toBe('pending');

    await ok(review(storeId, 'reinstate'));
    expect((await place()).status).toBe(200);
  });

  test('of Approve and Reject at once, one happens', async () => {
    const { id } = await submit();
    const replies = await Promise.all([review(id, 'approve'), review(id, 'reject', 'No')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await itemsOf(`/audit?entityId=${id}`)).toHaveLength(1);
  });
});

describe('profile', () => {
  test.each([
    [{ commissionPct: -1 }, 'commissionPct'],
    [{ commissionPct: 100.01 }, 'commissionPct'],
    [{ commissionPct: 12.345 }, 'commissionPct'],
    [{ hours: [{ day: 1, open: '25:00', close: '09:00' }] }, 'hours.0.open'],
    [{ documents: [{ kind: 'Permit', url: 'http://example.test/a' }] }, 'documents.0.url'],
    [{ documents: [{ kind: 'Permit', url: 'permit.pdf' }] }, 'documents.0.url'],
    [{ bank: { bankCode: '058', accountNumber: '1234' } }, 'bank.accountNumber'],
    [{ bank: { bankCode: '058', accountNumber: '0000000000' } }, 'bank.accountNumber'],
  ])('refuses %j', async (fields, field) => {
    const { status, body } = await world.partners.post('/stores', profile(fields));
    expect([status, body.details[0].field]).toEqual([400, field]);
  });

  test('a repeated creation makes one store, which a search finds', async () => {
    const create = () =>
      ok(
        world.partners.post('/stores', profile({ name: '100% Juice' }), { 'idempotency-key': 'a' }),
      );
    const store = await create();
    expect(store).toMatchObject({ reviewStatus: 'pendingReview', commissionPct: 12.5 });
    expect(await create()).toEqual(store);
    expect(await itemsOf('/stores?q=%25%20juice&reviewStatus=pendingReview')).toEqual([store]);
    expect(await itemsOf('/stores?q=ce&reviewStatus=pendingReview')).toContainEqual(store);
    expect(await itemsOf('/stores?q=juice&reviewStatus=active,suspended')).toEqual([]);
  });

  test('an edit keeps the fields that it leaves out', async () => {
    const store = await submit();
    const edited = await ok(world.partners.patch(`/stores/${store.id}`, { commissionPct: 8.29 }));
    const history = [expect.objectContaining({ change: 'Commission from 12.5% to 8.29%' })];
    expect(edited).toEqual({ ...store, commissionPct: 8.29, version: 2, history });
  });

  test('an approved store keeps its verticals and hours, whoever edits it', async () => {
    const emptied = { name: 'Emptied', verticals: [], hours: [] };
    await ok(world.partners.patch(`/stores/${(await submit()).id}`, emptied));

    const { id } = await submit();
    for (const decision of ['approve', 'suspend']) {
      const store = await ok(review(id, decision, 'Noted'));
      const edit = await world.partners.patch(`/stores/${id}`, emptied);
      for (const { status, body } of [edit, await resubmit(id, emptied)]) {
        expect([status, body.message]).toEqual([
          409,
          'An approved store must keep: at least one vertical, opening hours',
        ]);
      }
      await ok(world.partners.patch(`/stores/${id}`, { bank: null }));
      expect(await ok(world.partners.get(`/stores/${id}`))).toEqual(store);
    }
    expect(await itemsOf(`/audit?entityId=${id}`)).toHaveLength(2);
  });
});

describe('changes by two hands', () => {
  const edit = (id, fields) => world.partners.patch(`/stores/${id}`, fields);
  const staffBank = { bankCode: '044', accountNumber: '5550001111' };

  test('of two edits of one version, the second is refused', async () => {
    const { id, version } = await submit();
    const replies = await Promise.all(
      [9, 11].map((commissionPct) => edit(id, { commissionPct, version })),
    );
    const [saved, refused] = replies.sort((one, other) => one.status - other.status);
    expect([saved.status, refused.status, refused.body.code]).toEqual([200, 409, 'stale_version']);
    expect(await ok(world.partners.get(`/stores/${id}`))).toEqual(saved.body);
  });

  test('a resubmission that the manager has not seen cannot be approved', async () => {
    const { id, version: seen } = await submit();
    expect((await ok(resubmit(id))).version).toBe(seen);
    const resubmitted = await ok(resubmit(id, { commissionPct: 1 }));
    const approve = (version) =>
      world.partners.post(`/stores/${id}/review`, { decision: 'approve', version });
    expect((await approve(seen)).body.code).toBe('stale_version');
    expect((await ok(approve(resubmitted.version))).reviewStatus).toBe('active');
  });

  test("a resubmission keeps staff's edits, until it says something new", async () => {
    const { id } = await submit();
    await ok(edit(id, { commissionPct: 20, bank: staffBank }));
    expect(await ok(resubmit(id, { name: 'Ofada Place' }))).toMatchObject({
      name: 'Ofada Place',
      commissionPct: 20,
      bankCode: '044',
      accountLast4: '1111',
    });

    const newTerms = { commissionPct: 15, bank: { ...bank, accountNumber: '0123452222' } };
    const { history, ...store } = await ok(resubmit(id, newTerms));
    expect(store).toMatchObject({ commissionPct: 15, bankCode: '058', accountLast4: '2222' });
    expect(history.map(({ by, change }) => `${by}: ${change}`)).toEqual([
      'staff: Commission from 12.5% to 20%',
      'staff: Account from •••• 6789 to •••• 1111',
      'platform: Commission from 20% to 15%',
      'platform: Account from •••• 1111 to •••• 2222',
    ]);
  });

  test("a provider's second reference for the old account does not displace staff's", async () => {
    const { id } = await submit();
    await ok(edit(id, { bank: staffBank }));
    const provider = vi.spyOn(world.context.payments, 'createRecipient').mockResolvedValue('anew');
    onTestFinished(() => provider.mockRestore());
    expect((await ok(resubmit(id))).accountLast4).toBe('1111');
  });
});

test.each([
  [['1 08:00 14:00', '1 12:00 18:00'], 'Monday 12:00–18:00 overlaps Monday 08:00–14:00'],
  [['1 10:00 11:00', '1 08:00 18:00'], 'Monday 08:00–18:00 overlaps Monday 10:00–11:00'],
  [['6 18:00 02:00', '0 01:00 09:00'], 'Sunday 01:00–09:00 overlaps Saturday 18:00–02:00'],
  [['2 09:00 09:00', '3 08:59 12:00'], 'Wednesday 08:59–12:00 overlaps Tuesday 09:00–09:00'],
  [['1 08:00 12:00', '1 12:00 18:00'], undefined],
  [['6 00:00 00:00', '0 00:00 00:00'], undefined],
])('the hours %j: %s', async (periods, overlap) => {
  const hours = periods
    .map((period) => period.split(' '))
    .map(([day, open, close]) => ({ day: Number(day), open, close }));
  const { status, body } = await world.partners.post('/stores', profile({ hours }));
  expect([status, body.details?.[0].message]).toEqual([overlap ? 400 : 200, overlap]);
});

test('a likely duplicate has the same phone, or the same name at the same place', async () => {
  const address = { lat: 9.06, lng: 7.49, text: '1 Kola Close' };
  const { id } = await submit({ name: 'Ìyá Bọ́sẹ̀’s Kitchen', phone: '+2348035550199', address });
  const likenessTo = async (fields) => {
    const query = { name: 'Zobo Yard', phone: '07035550199', lat: 9.061, lng: 7.49, ...fields };
    const items = await itemsOf(`/store-duplicates?${new URLSearchParams(query)}`);
    return items.map((item) => [item.id, item.likeness]);
  };
  expect(await likenessTo({ phone: '0803 555 0199' })).toEqual([[id, 'phone']]);
  expect(await likenessTo({ name: "iya bose's kitchen" })).toEqual([[id, 'nameAndPlace']]);
  expect(await likenessTo({ name: "iya bose's kitchen", lat: 9.1 })).toEqual([]);
  expect(await likenessTo({ name: 'Kitchen' })).toEqual([]);
  expect(await likenessTo({ phone: '08035550199', exceptId: id })).toEqual([]);
});
