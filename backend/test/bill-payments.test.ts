import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { checkDueAttempts, renewLeases } from '../src/services/payments/attempts';
import { newBill, paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld();
const { act, alertsOf, auditOf, billAfter, outage, providerSays, read, script } =
  paymentSteps(world);
const DAY = 86_400;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const causesOf = async ({ id }) => (await read(id)).cases.map(({ cause }) => cause);
const close = ({ id }, outcome) =>
  world.finance.post(`/payment-cases/${id}/close`, { outcome, note: 'By phone' });
const creditsOf = async ({ id }) => {
  const query = sql`select data from changes where type = 'wallet.credited' and entity_id = ${id}`;
  return (await world.database.db.execute(query)).rows.map(({ data }) => data);
};

describe('intake', () => {
  test('a repeat pays nothing more, and another bill under the id is refused', async () => {
    const bill = newBill();
    const before = (await world.provider.list()).length;
    const handIn = (body) => world.platform.post('/platform/bill-payments', body);
    expect(statusesOf(await Promise.all([handIn(bill), handIn(bill)]))).toEqual([200, 200]);
    expect((await handIn({ ...bill, amount: '121' })).body.code).toBe('id_taken');
    expect(await read(bill.id)).toMatchObject({ status: 'success', attempts: 1 });
    expect(await world.provider.list()).toHaveLength(before + 1);
  });

  test.each(['deliverSilently', 'loseRequest'])('%s ends as one operation', async (outcome) => {
    const before = (await world.provider.list()).length;
    const { id, status, attemptLog } = await billAfter([outcome]);
    expect(status).toBe('pending');
    await world.advance(11);
    expect(await read(id)).toMatchObject({ status: 'success', attempts: 1 });
    expect((await world.provider.list()).slice(before)).toMatchObject([{ ref: attemptLog[0].ref }]);
  });

  test('refs never change, since a restored database finds its operations by them', async () => {
    const { attemptLog } = await billAfter(['fail', 'deliver'], { id: 'bill-1' });
    // printf bill/bill-1 | sha256sum
    expect(attemptLog.map(({ ref }) => ref)).toEqual([
      '33c4991b-2bdf-8f07-8fd3-66592e623801',
      '33c4991b-2bdf-8f07-8fd3-66592e623802',
    ]);
  });

  test("the vendor's product code and the phone reach the provider", async () => {
    const fields = { productCode: 'prepaid-1', customerPhone: '+2348030000001' };
    const [{ ref }] = (await billAfter(['deliver'], fields)).attemptLog;
    expect((await world.provider.find(ref)).destination).toMatchObject(fields);
  });

  test.each([
    ['new', () => newBill(), []],
    ['failed', () => billAfter(['fail']), []],
    ['never received', () => billAfter(['loseRequest']), []],
    ['delivered', () => billAfter(['deliver']), ['deliveredAfterRefund']],
  ])('a %s bill marked as refunded is neither sent nor credited', async (_, prepare, causes) => {
    const { id } = await prepare();
    const operations = await world.provider.list();
    for (let times = 0; times < 2; times += 1) {
      await ok(world.platform.post('/platform/bill-payments', newBill({ id, refunded: true })));
    }
    await world.advance(11);
    expect(await read(id)).toMatchObject({ status: 'refunded', refund: { amount: '120.00' } });
    expect([await creditsOf({ id }), await causesOf({ id })]).toEqual([[], causes]);
    expect(await world.provider.list()).toEqual(operations);
  });

  test('a call that hangs is not made twice, and holds up no other bill', async () => {
    const { payments, clock } = world.context;
    const lost = await billAfter(['loseRequest']);
    const find = vi.spyOn(payments, 'find');
    let answer;
    const hanging = new Promise((resolve) => (answer = resolve));
    const waitForBiller = vi
      .spyOn(world.provider, 'waitForBiller')
      .mockImplementation((destination) => destination.billerName === 'Slow TV' && hanging);
    const slow = await ok(
      world.platform.post('/platform/bill-payments', newBill({ billerName: 'Slow TV' })),
    );
    for (let seconds = 0; seconds < 58; seconds += 2) {
      clock.advance(2000);
      await renewLeases(world.context);
      await checkDueAttempts(world.context);
    }
    const statusOf = async ({ id }) => (await ok(world.finance.get(`/bill-payments/${id}`))).status;
    await expect.poll(() => statusOf(lost), { timeout: 10_000 }).toBe('success');
    expect(find.mock.calls.map(([ref]) => ref)).not.toContain(slow.attemptLog[0].ref);
    answer();
    expect((await read(slow.id)).status).toBe('success');
    for (const spy of [find, waitForBiller]) spy.mockRestore();
  });

  test('silence fails nothing, and alerts after 15 minutes', async () => {
    await outage(true);
    const bill = await billAfter(['deliver']);
    await world.advance(14 * 60);
    expect(await alertsOf(bill)).toEqual([]);
    await world.advance(61);
    expect((await read(bill.id)).status).toBe('pending');
    expect(await alertsOf(bill)).toEqual(['billPaymentPending']);
    await outage(false);
    await world.advance(301);
    expect((await read(bill.id)).status).toBe('success');
    expect(await alertsOf(bill)).toEqual([]);
  });
});

describe('retry and refund', () => {
  test('after three attempts only a refund is left, and it is final', async () => {
    const bill = await billAfter(['fail', 'fail', 'fail']);
    expect((await act('retry', bill)).body.message).toMatch(/All 3 attempts/);
    expect((await act('refund', bill, { version: 1 })).body.code).toBe('stale_version');
    const refunded = await ok(act('refund', bill, { version: bill.version }));
    expect(refunded).toMatchObject({ status: 'refunded', refund: { amount: '120.00' } });
    expect((await act('retry', bill)).status).toBe(409);
    expect(await alertsOf(bill)).toEqual([]);
  });

  test('20 refunds at once make one credit and one audit entry', async () => {
    const bill = await billAfter(['fail']);
    const replies = await Promise.all(Array.from({ length: 20 }, () => act('refund', bill)));
    expect(statusesOf(replies)).toEqual([200, ...Array(19).fill(409)]);
    expect(await creditsOf(bill)).toMatchObject([{ customerId: 'customer-1', amount: '120.00' }]);
    expect(await auditOf(bill)).toEqual(['billPayment.refund']);
  });

  test('of a retry and a refund at once, exactly one happens', async () => {
    const bill = await billAfter(['fail']);
    await script('fail');
    expect(statusesOf(await Promise.all([act('retry', bill), act('refund', bill)]))).toEqual([
      200, 409,
    ]);
    expect(await auditOf(bill)).toHaveLength(1);
  });

  test('a retry sent again with its key makes no further attempt', async () => {
    const bill = await billAfter(['fail']);
    await script('fail');
    const retry = () => ok(act('retry', bill, {}, { 'idempotency-key': 'again' }));
    const first = await retry();
    await read(bill.id);
    expect(await retry()).toEqual(first);
    expect((await read(bill.id)).attempts).toBe(2);
  });

  test('a quiet late delivery is found before money moves', async () => {
    const bill = await billAfter(['fail']);
    expect(await alertsOf(bill)).toEqual(['billPaymentFailed']);
    await providerSays(bill.attemptLog[0], 'delivered', { notify: false });
    expect((await act('refund', bill)).status).toBe(409);
    expect((await read(bill.id)).status).toBe('success');
    expect([await creditsOf(bill), await alertsOf(bill)]).toEqual([[], []]);
  });

  test.each([
    ['a refund', (bill) => act('refund', bill)],
    ['the statement', () => ok(world.finance.post('/reconciliations'))],
  ])('%s finds a delivered attempt that a restore lost', async (_, look) => {
    const bill = await billAfter(['fail']);
    const ref = `${bill.attemptLog[0].ref.slice(0, -1)}3`;
    await providerSays({ ref }, 'delivered', { amount: bill.amount, notify: false });
    await look(bill);
    expect(await read(bill.id)).toMatchObject({ status: 'success', attempts: 3, cases: [] });
  });

  test('nothing moves for a day while the provider works on a failed attempt again', async () => {
    const bill = await billAfter(['fail']);
    await providerSays(bill.attemptLog[0], 'open', { notify: false });
    for (const action of ['retry', 'refund']) {
      expect((await act(action, bill)).body.message).toMatch(/working on this bill again/);
    }
    expect((await ok(act('check', bill))).finding).toMatch(/still working on it/);
    await world.advance(DAY + 1);
    expect((await ok(act('refund', bill))).status).toBe('refunded');
  });

  test('an attempt settled as failed is refundable though the provider keeps it open', async () => {
    const bill = await billAfter(['hold']);
    await world.advance(DAY + 1);
    const settlement = { state: 'failed', note: 'By letter' };
    await ok(world.admin.post(`/payment-attempts/${bill.attemptLog[0].ref}/settle`, settlement));
    expect((await ok(act('check', bill))).finding).toMatch(/still working on it/);
    expect((await ok(act('refund', bill))).status).toBe('refunded');
  });

  test('nothing moves while the provider cannot be asked', async () => {
    const bill = await billAfter(['fail']);
    await outage(true);
    const replies = await Promise.all(['retry', 'refund', 'check'].map((name) => act(name, bill)));
    await outage(false);
    expect(statusesOf(replies)).toEqual([503, 503, 503]);
    expect(await read(bill.id)).toEqual(bill);
  });

  test('Check now says what it found', async () => {
    const findingOf = async (bill) => (await ok(act('check', bill))).finding;
    const bill = await billAfter(['hold']);
    expect(await findingOf(bill)).toBe('No change. The provider is still working on it.');
    await providerSays(bill.attemptLog[0], 'delivered', { notify: false });
    expect(await findingOf(bill)).toBe('The provider has delivered it.');
    await providerSays(bill.attemptLog[0], 'failed', { notify: false });
    expect(await findingOf(bill)).toMatch(/^A case is now open.*failed after it was delivered/);
    expect(await findingOf(bill)).toBe('No change. The provider says that it failed.');

    const lost = await billAfter(['loseRequest']);
    expect(await findingOf(lost)).toMatch(/sent again/);
    expect(await read(lost.id)).toMatchObject({ status: 'success', attempts: 1 });
  });

  test.each(['ledger_entries', 'audit_entries', 'payment_observations'])(
    '%s cannot be rewritten',
    async (table) => {
      for (const rewrite of [
        `update ${table} set at = at`,
        `delete from ${table}`,
        `truncate ${table}`,
      ]) {
        await expect(world.database.db.execute(rewrite)).rejects.toMatchObject({
          cause: { message: `${table} is append-only` },
        });
      }
    },
  );
});

describe('a provider that changes its word', () => {
  test('delivered after a refund opens one case, which closes once', async () => {
    const bill = await ok(act('refund', await billAfter(['fail'])));
    await providerSays(bill.attemptLog[0], 'delivered');
    await providerSays(bill.attemptLog[0], 'delivered');
    const { status, cases } = await read(bill.id);
    expect([status, await alertsOf(bill)]).toEqual(['refunded', ['billPaymentCase']]);
    expect(cases).toMatchObject([{ cause: 'deliveredAfterRefund', amount: '120.00' }]);
    const closings = [close(cases[0], 'writtenOff'), close(cases[0], 'writtenOff')];
    expect(statusesOf(await Promise.all(closings))).toEqual([200, 409]);
    const closed = await ok(world.finance.get('/payment-cases?status=closed'));
    expect(closed.items[0]).toMatchObject({ id: cases[0].id, outcome: 'writtenOff' });
    expect(await read(bill.id)).toMatchObject({ hasOpenCase: false, attentionSince: null });
    expect(await alertsOf(bill)).toEqual([]);
  });

  test('two deliveries open a case', async () => {
    const bill = await billAfter(['fail', 'deliver']);
    await providerSays(bill.attemptLog[0], 'delivered');
    expect(await read(bill.id)).toMatchObject({
      status: 'success',
      cases: [{ cause: 'deliveredTwice' }],
    });
  });

  test('a lost retry is not sent again once an earlier attempt is delivered', async () => {
    const bill = await billAfter(['fail', 'loseRequest']);
    await providerSays(bill.attemptLog[0], 'delivered');
    await world.advance(11);
    expect(await world.provider.find(bill.attemptLog[1].ref)).toBeUndefined();
    await world.advance(15 * 60);
    const waiting = await ok(world.finance.get('/bill-payments?attention=true'));
    expect(waiting.items).toContainEqual(
      expect.objectContaining({ id: bill.id, status: 'success' }),
    );
    expect(await alertsOf(bill)).toEqual(['billPaymentPending']);
  });

  test('a reversal fails the bill again', async () => {
    const bill = await billAfter(['deliver']);
    await providerSays(bill.attemptLog[0], 'reversed');
    expect(await alertsOf(bill)).toEqual(['billPaymentFailed']);
    expect((await ok(act('refund', bill))).status).toBe('refunded');
  });

  test('a delivery called failed is refundable once its case is closed as corrected', async () => {
    const [kept, corrected] = [await billAfter(['deliver']), await billAfter(['deliver'])];
    for (const [bill, outcome] of [
      [kept, 'writtenOff'],
      [corrected, 'corrected'],
    ]) {
      await providerSays(bill.attemptLog[0], 'failed');
      const { status, cases } = await read(bill.id);
      expect([status, cases]).toMatchObject(['success', [{ cause: 'failedAfterDelivery' }]]);
      await ok(close(cases[0], outcome));
    }
    expect((await act('refund', kept)).status).toBe(409);
    expect(await ok(act('refund', corrected))).toMatchObject({
      status: 'refunded',
      attemptLog: [{ state: 'reversed' }],
    });
    await providerSays(corrected.attemptLog[0], 'delivered');
    expect(await causesOf(corrected)).toEqual(['failedAfterDelivery', 'deliveredAfterRefund']);
  });

  test('a correction lapses if the provider has quietly gone back to delivered', async () => {
    const bill = await billAfter(['fail']);
    for (const state of ['delivered', 'failed']) await providerSays(bill.attemptLog[0], state);
    await providerSays(bill.attemptLog[0], 'delivered', { notify: false });
    await ok(close((await read(bill.id)).cases[0], 'corrected'));
    await world.advance(0);
    expect((await read(bill.id)).status).toBe('success');
    // That delivery went against the correction, and not against the reversal that now follows it.
    await providerSays(bill.attemptLog[0], 'reversed');
    expect(await causesOf(bill)).toEqual(['failedAfterDelivery']);
  });

  test('nothing is refunded while the provider shows a delivery that it had reversed', async () => {
    const bill = await billAfter(['deliver']);
    for (const state of ['reversed', 'delivered']) await providerSays(bill.attemptLog[0], state);
    const { status, cases } = await read(bill.id);
    expect([status, cases]).toMatchObject(['failed', [{ cause: 'deliveredAfterReversal' }]]);
    await ok(close(cases[0], 'writtenOff'));
    expect((await act('refund', bill)).body.message).toMatch(/still shows this bill as delivered/);
  });

  test('a failed bill delivered for another amount is never refundable', async () => {
    const bill = await billAfter(['fail'], { amount: '4000.00' });
    await providerSays(bill.attemptLog[0], 'delivered', { amount: '3900.00' });
    const { status, cases } = await read(bill.id);
    expect(status).toBe('success');
    expect(cases).toMatchObject([{ cause: 'amountDiffers', amount: '100.00' }]);
    await ok(close(cases[0], 'corrected'));
    expect((await act('refund', bill)).status).toBe(409);
    expect(await read(bill.id)).toMatchObject({ status: 'success', hasOpenCase: false });
  });

  test('an open case blocks both actions', async () => {
    const bill = await billAfter(['fail']);
    await providerSays(bill.attemptLog[0], 'failed', { amount: '150.00' });
    for (const action of ['retry', 'refund'])
      expect((await act(action, bill)).body.code).toBe('blocked');
  });

  test('a forgotten attempt is a case, and a super admin may settle it after a day', async () => {
    const bill = await billAfter(['hold']);
    const [{ ref }] = bill.attemptLog;
    await world.database.db.execute(sql`delete from sandbox.operations where ref = ${ref}`);
    const settle = (who) =>
      world[who].post(`/payment-attempts/${ref}/settle`, { state: 'failed', note: 'By letter' });
    expect((await settle('admin')).status).toBe(409);
    await world.advance(DAY + 1);
    expect(await causesOf(bill)).toEqual(['forgottenByProvider']);
    expect(await world.provider.find(ref)).toBeUndefined();
    expect((await ok(act('check', bill))).finding).toMatch(/has no record of it/);
    expect((await settle('finance')).status).toBe(403);
    await ok(settle('admin'));
    expect((await read(bill.id)).status).toBe('failed');
  });

  test('an overtaken reply opens no case', async () => {
    const bill = await billAfter(['fail']);
    const { payments } = world.context;
    const { find } = payments;
    vi.spyOn(payments, 'find').mockImplementationOnce(async (ref, lookup) => {
      const outdated = await find(ref, lookup);
      await providerSays({ ref }, 'delivered');
      return outdated;
    });
    expect(await ok(act('check', bill))).toMatchObject({ status: 'success', cases: [] });
  });

  test('an unsigned or stale callback changes nothing', async () => {
    const bill = await billAfter(['fail']);
    const [{ ref }] = bill.attemptLog;
    await providerSays({ ref }, 'delivered', { notify: false });
    expect((await world.anonymous.post('/provider/callback', { ref })).status).toBe(401);
    expect(await world.provider.notify(ref, new Date(Date.now() - 3_600_000))).toBe(401);
    expect(await read(bill.id)).toEqual(bill);
  });

  test('the night applies the statement, and a second run changes nothing', async () => {
    const bill = await billAfter(['deliver']);
    await providerSays(bill.attemptLog[0], 'reversed', { notify: false });
    await providerSays({ ref: 'stranger' }, 'delivered', { amount: '9.00', notify: false });
    await world.advance(DAY);
    const reversed = await read(bill.id);
    expect(reversed.status).toBe('failed');
    const cases = await ok(world.finance.get('/payment-cases'));
    expect(cases.items[0]).toMatchObject({ cause: 'unknownOperation', amount: '9.00' });
    expect((await ok(world.finance.post('/reconciliations'))).corrected).toBe(0);
    expect(
      (await ok(world.finance.get('/audit?entityType=reconciliation&limit=1'))).items,
    ).toMatchObject([
      { action: 'reconciliation.run', detail: expect.stringContaining('0 corrected') },
    ]);
    expect(await ok(world.finance.get('/payment-cases'))).toEqual(cases);
    expect(await read(bill.id)).toEqual(reversed);
  });
});
