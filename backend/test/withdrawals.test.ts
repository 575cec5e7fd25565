import { describe, expect, test } from 'vitest';
import { ok, useWorld } from './support/world';

const world = useWorld();
const ACCOUNT = '0123456789';
let made = 0;

const saveRider = (id, accountNumber) =>
  world.platform.put(`/platform/riders/${id}`, {
    name: `Rider ${id}`,
    phone: '+2348000000002',
    vehicle: 'bike',
    bank: accountNumber && { bankCode: '058', accountNumber },
  });
const earn = (owner, amount, id = `earning-${++made}`) =>
  world.platform.post('/platform/earnings', { id, ...owner, amount });
const ask = (owner, amount, id = `withdrawal-${++made}`, currency = 'NGN') =>
  world.platform.post('/platform/withdrawals', { id, ...owner, amount, currency });
const approve = ({ id }, who = 'finance') => world[who].post(`/withdrawals/${id}/approve`);
const reject = ({ id }, reason) => world.finance.post(`/withdrawals/${id}/reject`, { reason });
const read = ({ id }) => ok(world.finance.get(`/withdrawals/${id}`));
const script = (...outcomes) => ok(world.switches.post('/provider/script', { outcomes }));
const query = async (text) => (await world.database.db.execute(text)).rows;
const alertsOf = async ({ id }) =>
  (await ok(world.finance.get('/alerts?limit=200'))).items.filter((one) => one.entityId === id);
const close = ({ id }, outcome) =>
  ok(world.finance.post(`/payment-cases/${id}/close`, { outcome, note: 'By phone' }));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

async function riderWith(balance) {
  const owner = { ownerType: 'rider', ownerId: `payee-${++made}` };
  await ok(saveRider(owner.ownerId, ACCOUNT));
  await ok(earn(owner, balance));
  return owner;
}

async function payout(owner, amount, outcome) {
  const request = await ok(ask(owner, amount));
  await script(outcome);
  await ok(approve(request));
  await world.advance(0);
  return read(request);
}

async function providerSays(request, state) {
  const [{ ref }] = (await read(request)).attemptLog;
  await ok(world.switches.post(`/provider/operations/${ref}`, { state, notify: true }));
  await world.advance(0);
  return read(request);
}

describe('Intake', () => {
  test('credits an earning once, however often it is sent', async () => {
    const owner = await riderWith('300');
    const replies = await Promise.all([1, 2, 3].map(() => ok(earn(owner, '0.10', 'tip'))));
    expect(replies).toEqual(Array(3).fill({ balance: '300.10' }));
    expect((await earn(owner, '0.20', 'tip')).body.code).toBe('id_taken');
    expect((await earn({ ...owner, ownerType: 'store' }, '1')).status).toBe(400);
  });

  test('refuses a request with no bank details, in another currency or under a used id', async () => {
    await ok(saveRider('unbanked'));
    const unbanked = await ask({ ownerType: 'rider', ownerId: 'unbanked' }, '10');
    expect(unbanked.body.message).toContain('no bank details');
    const owner = await riderWith('300');
    expect((await ask(owner, '10', 'in-dollars', 'USD')).status).toBe(400);
    const first = await ok(ask(owner, '10', 'twice'));
    expect(await ok(ask(owner, '10.00', 'twice'))).toEqual(first);
    expect((await ask(owner, '11', 'twice')).body.code).toBe('id_taken');
  });

  test('pays the account that the request was made with, and shows a later change', async () => {
    const owner = await riderWith('300');
    const request = await ok(ask(owner, '10'));
    const [{ ref }] = await query(
      `select payout_recipient_ref as ref from riders where id = '${owner.ownerId}'`,
    );
    await ok(saveRider(owner.ownerId, '01234 56789'));
    expect((await read(request)).bankChangedAt).toBeNull();
    await ok(saveRider(owner.ownerId, '9999990000'));
    expect(await ok(approve(request))).toMatchObject({
      accountLast4: '6789',
      bankChangedAt: expect.any(String),
    });
    await world.advance(0);
    const [sent] = await query(
      `select request::text from payment_attempts where entity_id = '${request.id}'`,
    );
    expect(sent.request).toContain(ref);
  });

  test("a store's first account is no change of account", async () => {
    const address = { lat: 6.5, lng: 3.35, text: '4 Market Road' };
    const profile = {
      name: 'Palm',
      verticals: ['store'],
      phone: '+2348000000003',
      commissionPct: 15,
    };
    const save = (accountNumber) => {
      const bank = accountNumber && { bankCode: '058', accountNumber };
      return ok(world.platform.put('/platform/stores/palm', { ...profile, address, bank }));
    };
    await save();
    await save(ACCOUNT);
    const request = await ok(ask({ ownerType: 'store', ownerId: 'palm' }, '10'));
    expect(request.bankChangedAt).toBeNull();
    await save('9999990000');
    expect((await read(request)).bankChangedAt).not.toBeNull();
  });
});

describe('Deciding', () => {
  test('a request alerts and counts until it is rejected, which needs a reason', async () => {
    const pending = async () => (await ok(world.finance.get('/dashboard'))).pendingWithdrawals;
    const alerted = async () =>
      (await ok(world.finance.get('/alerts'))).items.map((a) => a.entityId);
    const listed = async (status) =>
      (await ok(world.finance.get(`/withdrawals?status=${status}`))).items;
    const before = await pending();
    const request = await ok(ask(await riderWith('300'), '120'));
    expect(await pending()).toBe(before + 1);
    expect(await alerted()).toContain(request.id);
    expect(await listed('pending')).toContainEqual(request);

    expect((await reject(request, ' ')).status).toBe(400);
    await ok(reject(request, 'Wrong name'));
    expect(await listed('rejected,failed')).toMatchObject([
      { id: request.id, reason: 'Wrong name', availableBalance: '300.00' },
    ]);
    expect(await listed('approved')).toEqual([]);
    expect(await pending()).toBe(before);
    expect(await alerted()).not.toContain(request.id);
    expect((await approve(request)).body.code).toBe('wrong_state');
  });

  test('a finance lead approves up to their limit, and a super admin beyond it', async () => {
    const owner = await riderWith('2000');
    const over = await ok(ask(owner, '500.01'));
    const alertFor = async (who) =>
      (await ok(world[who].get('/alerts'))).items.find((a) => a.entityId === over.id).message;
    expect(await alertFor('finance')).toMatch(
      /500\.01\. It is over your limit and needs a super admin\.$/,
    );
    expect(await alertFor('admin')).toMatch(/500\.01\.$/);
    expect(await approve(over)).toMatchObject({
      status: 403,
      body: { message: 'Needs super admin' },
    });
    await ok(approve(await ok(ask(owner, '500'))));
    expect((await ok(approve(over, 'admin'))).availableBalance).toBe('999.99');
  });

  test('of two withdrawals of 200.00 approved at once against 300.00, one succeeds', async () => {
    const owner = await riderWith('300');
    const requests = [await ok(ask(owner, '200')), await ok(ask(owner, '200'))];
    expect(statusesOf(await Promise.all(requests.map((each) => approve(each))))).toEqual([
      200, 409,
    ]);
    expect((await read(requests[0])).availableBalance).toBe('100.00');
  });

  test('approvals and rejections of one request at once make one decision', async () => {
    const request = await ok(ask(await riderWith('300'), '10'));
    const tries = [1, 2, 3].flatMap(() => [approve(request), reject(request, 'No')]);
    expect(statusesOf(await Promise.all(tries))).toEqual([200, 409, 409, 409, 409, 409]);
    const audit = await ok(world.admin.get(`/audit?entityType=withdrawal&entityId=${request.id}`));
    expect(audit.items).toHaveLength(1);
    await world.advance(0);
  });
});

describe('Many at once', () => {
  test('each approval holds to the limit and the balance as if alone, also when repeated', async () => {
    const [shared, rich] = [await riderWith('300'), await riderWith('2000')];
    const items = [];
    for (const [owner, amount] of [
      [shared, '200'],
      [shared, '200'],
      [rich, '500.01'],
      [rich, '500'],
      [rich, '500'],
    ]) {
      items.push({ id: (await ok(ask(owner, amount))).id });
    }
    const key = { 'idempotency-key': 'monday' };
    const bulk = () =>
      ok(world.finance.post('/withdrawals/bulk', { action: 'approve', items }, key));
    const before = (await world.provider.list()).length;

    const { results } = await bulk();
    expect(results).toMatchObject([
      { ok: true },
      { ok: false, message: expect.stringContaining('has only ₦100.00') },
      { ok: false, message: 'Needs super admin' },
      { ok: true },
      { ok: true },
    ]);
    expect(await bulk()).toEqual({ results });
    await world.advance(0);
    const statuses = (await Promise.all(items.map(read))).map(({ status }) => status);
    expect(statuses).toEqual(['paid', 'pending', 'pending', 'paid', 'paid']);
    expect(await world.provider.list()).toHaveLength(before + 3);
  });

  test('pending ones come oldest first, with a total and what is odd about their owners', async () => {
    const [suspended, moved] = [await riderWith('300'), await riderWith('300')];
    const requests = [await ok(ask(suspended, '10')), await ok(ask(moved, '20'))];
    await ok(world.ops.post(`/riders/${suspended.ownerId}/suspend`));
    await ok(saveRider(moved.ownerId, '9999990000'));

    const pending = [];
    for (let cursor = ''; cursor !== null;) {
      const path = `/withdrawals?status=pending&oldestFirst=true&limit=2&cursor=${cursor}`;
      const page = await ok(world.finance.get(path));
      pending.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(pending.slice(-2)).toMatchObject([
      { id: requests[0].id, ownerIsSuspended: true, bankChangedAt: null },
      { id: requests[1].id, ownerIsSuspended: false, bankChangedAt: expect.any(String) },
    ]);
    expect(await ok(world.finance.get('/withdrawals/pending/total'))).toEqual({
      count: pending.length,
      amount: pending.reduce((sum, { amount }) => sum + Number(amount), 0).toFixed(2),
    });
  });
});

describe('A payout', () => {
  test.each(['deliverSilently', 'loseRequest'])('holds its reserve through %s', async (outcome) => {
    const request = await payout(await riderWith('300'), '120', outcome);
    expect(request).toMatchObject({ status: 'processing', availableBalance: '180.00' });
    await world.advance(11);
    await world.advance(0);
    expect(await read(request)).toMatchObject({
      status: 'paid',
      availableBalance: '180.00',
      providerRef: expect.any(String),
      attemptLog: [{ ref: request.attemptLog[0].ref }],
    });
  });

  test('that is reversed after being paid returns the amount, and keeps both steps', async () => {
    const request = await payout(await riderWith('300'), '120', 'deliver');
    expect(request.payoutSteps).toMatchObject([{ state: 'delivered' }]);
    expect(await providerSays(request, 'reversed')).toMatchObject({
      status: 'failed',
      availableBalance: '300.00',
      payoutSteps: [...request.payoutSteps, { state: 'reversed' }],
    });
  });

  test('alerts while it is open too long, and for three days after it fails', async () => {
    const request = await payout(await riderWith('300'), '120', 'hold');
    await world.advance(14 * 60);
    expect(await alertsOf(request)).toEqual([]);
    await world.advance(61);
    expect(await alertsOf(request)).toMatchObject([{ category: 'payoutPending' }]);
    await providerSays(request, 'failed');
    await world.advance(2 * 86_400);
    expect(await alertsOf(request)).toMatchObject([{ category: 'payoutFailed' }]);
    await world.advance(86_400);
    expect(await alertsOf(request)).toEqual([]);
  });

  test("delivered after failing is debited, and its case blocks the owner's approvals", async () => {
    const owner = await riderWith('300');
    const late = await providerSays(await payout(owner, '300', 'fail'), 'delivered');
    expect(late).toMatchObject({
      status: 'paid',
      availableBalance: '0.00',
      cases: [{ cause: 'deliveredAfterRelease', amount: '300.00' }],
    });
    await ok(earn(owner, '10'));
    const [again, small] = [await ok(ask(owner, '300')), await ok(ask(owner, '10'))];
    expect((await approve(small)).body.message).toMatch(/open payout case/);
    expect((await payout(await riderWith('10'), '10', 'deliver')).status).toBe('paid');

    await close(late.cases[0], 'recovered');
    expect((await approve(again)).body.message).toMatch(/has only ₦10.00/);
    await ok(approve(small));
  });

  test('delivered after its amount was withdrawn again takes the balance below zero', async () => {
    const owner = await riderWith('300');
    const first = await payout(owner, '300', 'fail');
    await payout(owner, '300', 'deliver');
    expect((await providerSays(first, 'delivered')).availableBalance).toBe('-300.00');
    expect(await ok(earn(owner, '50'))).toEqual({ balance: '-250.00' });
    expect((await providerSays(first, 'reversed')).availableBalance).toBe('50.00');
  });

  test('called failed after it was paid is returned only by a correction', async () => {
    const paid = await providerSays(
      await payout(await riderWith('300'), '120', 'deliver'),
      'failed',
    );
    expect(paid).toMatchObject({ status: 'paid', availableBalance: '180.00' });
    await close(paid.cases[0], 'corrected');
    expect(await read(paid)).toMatchObject({ status: 'failed', availableBalance: '300.00' });
  });
});
