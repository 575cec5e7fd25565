import { matchesSearch, searchForm } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { assignedOrder, createOrder, onlineRider } from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();
const execute = async (statement) => (await world.database.db.execute(statement)).rows;

async function search(path, q, { who = 'admin', ...filters } = {}) {
  const query = new URLSearchParams({ q, ...filters });
  const { items, nextCursor: cursor } = await ok(world[who].get(`${path}?${query}`));
  return cursor ? [...items, ...(await search(path, q, { who, ...filters, cursor }))] : items;
}

const people = [
  { id: 'one', name: 'Adébáyọ̀ Ògúnlẹ́sì', phone: '+2348030000001', code: 'LG-1001' },
  { id: 'two', name: 'Grace O’Neil', phone: '08030000002', code: 'LG 1002' },
  { id: 'three', name: 'Sani Bello', phone: '+2347030000001', code: 'FD-1001' },
  { id: 'four', name: 'Ɗanjuma Obi-Okafor', phone: '0241234567', code: 'Z9' },
];

const names = [
  ['adebayo', 'one'],
  ['OGUNLESI adébáyọ̀', 'one'],
  ["o'neil", 'two'],
  ['oneil', 'two'],
  ['bello sani', 'three'],
  ['Bello, Sani', 'three'],
  ['\u202asani-bello\u202c', 'three'],
  ['okafor danjuma', 'four'],
];
const phones = [
  ['0803 000 0001', 'one'],
  ['\u202a+234 (0)803 000 0001\u202c', 'one'],
  ['+2348030000002', 'two'],
  ['2348030000002', 'two'],
  ['00234 803-000-0002', 'two'],
  ['sani 0703 000 0001', 'three'],
  ['+233 24 123 4567', 'four'],
];

/** Makes each person a rider, a store, a customer of an order and of a bill, and a payee. */
beforeAll(async () => {
  const { platform } = world;
  const bank = { bankCode: '058', accountNumber: '0123456789' };
  for (const { id, name, phone, code } of people) {
    const rider = await onlineRider(world, { name, phone, bank });
    await assignedOrder(world, rider.id, { code, customerName: name, customerPhone: phone });
    const shop = { verticals: [], address: { lat: 6, lng: 3, text: 'Yaba' }, commissionPct: 1 };
    await ok(platform.put(`/platform/stores/${id}`, { name, phone, ...shop }));
    const bill = { id, customerId: id, category: 'airtime', billerName: 'Tel', amount: '1.00' };
    await ok(
      platform.post('/platform/bill-payments', { ...bill, customerName: name, customerRef: phone }),
    );
    const sum = { id, ownerType: 'rider', ownerId: rider.id, amount: '1.00' };
    await ok(platform.post('/platform/earnings', sum));
    await ok(platform.post('/platform/withdrawals', { ...sum, currency: 'NGN' }));
  }
  await world.advance(0);
});

async function expectEachFound(path, searches) {
  for (const [typed, id] of searches) {
    const rows = JSON.stringify(await search(path, typed));
    const found = people.filter(({ name }) => rows.includes(name)).map((person) => person.id);
    expect.soft(found, `${path} ${typed}`).toEqual([id]);
  }
}

const codesFor = async (...request) =>
  (await search('/orders', ...request)).map(({ code }) => code);

async function expectCodesFound() {
  expect(await codesFor('LG 1001')).toEqual(['LG-1001']);
  expect(await codesFor('\u202a#lg-1002\u202c')).toEqual(['LG 1002']);
  expect(await codesFor('001')).toEqual(['FD-1001', 'LG-1001']);
  expect(await codesFor('z9')).toEqual(['Z9']);
}

test.each(['/orders', '/riders', '/stores', '/bill-payments', '/withdrawals'])(
  '%s finds a name or phone number however it is written',
  (path) => expectEachFound(path, [...names, ...phones]),
);

test('the audit log finds a name however it is written', () => expectEachFound('/audit', names));

test('an order is found by its code however it is written', expectCodesFound);

test("an analyst's search never matches on the phone", async () => {
  for (const [typed] of [...phones, ['8030000'], ['0002'], ['| 0803']]) {
    expect(await codesFor(typed, { who: 'analyst' }), typed).toEqual([]);
  }
  expect(await codesFor('bello sani', { who: 'analyst' })).toEqual(['FD-1001']);
});

test('an order is found by a corrected phone number, and no longer by the wrong one', async () => {
  const { id } = await createOrder(world, { code: 'AM-7', customerPhone: '08095550001' });
  await ok(world.platform.patch(`/platform/orders/${id}`, { customerPhone: '08095550002' }));
  expect([await codesFor('08095550001'), await codesFor('08095550002')]).toEqual([[], ['AM-7']]);
});

test('the phone finds among its own rows what the server finds', () => {
  for (const [typed, id] of [...names, ...phones]) {
    const found = people.filter(({ name, phone }) =>
      matchesSearch(typed, { texts: [name], phone }),
    );
    expect(
      found.map((person) => person.id),
      typed,
    ).toEqual([id]);
  }
});

test('PostgreSQL gives stored text the form that typed text is given', async () => {
  const blocks = [
    [0x20, 0x17f],
    [0x300, 0x36f],
    [0x391, 0x3ce],
    [0x410, 0x44f],
    [0x621, 0x652],
    [0x1ea0, 0x1ef9],
    [0x2000, 0x20bf],
  ];
  const characters = blocks.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step)),
  );
  const texts = [...characters, ...'ƁƊƘƳƐƆ🛵李\n'].map((each) => `A${each}b ${each}  1`);
  const stored = await execute(sql`
    select written, search_form(written collate "C") as form
    from json_array_elements_text(${JSON.stringify(texts)}::text::json) written`);
  expect(stored.filter(({ written, form }) => form !== searchForm(written))).toEqual([]);
});

describe('far back in a long history', () => {
  /** Adds copies of a row, each `n` of them half a day newer than the one before. */
  async function addCopies(table, row, changes) {
    const [{ columns }] = await execute(`
      select string_agg(quote_ident(attname), ', ') as columns from pg_attribute
      where attrelid = '${table}'::regclass and attnum > 0 and not attisdropped
        and attgenerated = '' and attname <> 'seq'`);
    await execute(`
      insert into ${table} (${columns}) select ${columns}
      from (select ${table} as original from ${table} where ${row} limit 1) first,
        generate_series(1, 1300) n,
        cast(timestamptz '2030-03-16' + n * interval '12 hours' as text) moment,
        json_populate_record(original, json_build_object(${changes}, 'created_at', moment, 'at', moment))`);
  }

  beforeAll(async () => {
    world.scheduler.stop();
    // Finished orders are in the index, and open ones are not.
    await execute("update orders set status = 'completed' where code in ('LG-1001', 'Z9')");
    const copy =
      "'id', 'copy' || n, 'customer_name', case when n % 100 = 0 then 'Efe Rare' else 'Kemi Usual' end";
    await addCopies('orders', "code = 'Z9'", `${copy}, 'code', 'XX', 'customer_phone', null`);
    await addCopies('bill_payments', "id = 'one'", `${copy}, 'customer_ref', '7'`);
    await addCopies('audit_entries', "entity_type = 'order'", "'detail', 'Noted'");
  });

  test('the same searches find the same records', async () => {
    await expectEachFound('/orders', [...names, ...phones]);
    await expectEachFound('/bill-payments', [...names, ...phones]);
    await expectEachFound('/audit', names);
    await expectCodesFound();
    expect(await codesFor('0803 000 0001', { who: 'analyst' })).toEqual([]);
  });

  test('a bill is found by our ref and by the provider’s', async () => {
    const [{ ref, providerRef }] = (await ok(world.admin.get('/bill-payments/two'))).attemptLog;
    for (const typed of [ref, providerRef]) {
      expect(await search('/bill-payments', typed)).toMatchObject([{ id: 'two' }]);
    }
  });

  test.each([3, 11, 200])('pages of %i hold every match once, newest first', async (limit) => {
    const ids = (await search('/orders', 'rare efe', { limit })).map(({ id }) => id);
    expect(ids).toEqual(Array.from({ length: 13 }, (_, place) => `copy${1300 - place * 100}`));
  });

  test('filters still hold', async () => {
    expect(await codesFor('1001', { status: 'completed' })).toEqual(['LG-1001']);
  });
});
