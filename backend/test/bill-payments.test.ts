import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { newBill, paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld();
const { act, alertsOf, auditOf, billAfter, outage, providerSays, read, script } =
  paymentSteps(world);
const DAY = 86_400;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const causesOf = async ({ id }) => (await read(id)).cases.map(({ cause }) => cause);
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

  test('nothing moves while the provider cannot be asked', async () => {
    const bill = await billAfter(['fail']);
    await outage(true);
    const replies = await Promise.all(['retry', 'refund', 'check'].map((name) => act(name, bill)));
    await outage(false);
    expect(statusesOf(replies)).toEqual([503, 503, 503]);
    expect(await read(bill.id)).toEqual(bill);
  });

  test('a bulk call names each refusal, and its repeat gets the same answer', async () => {
    const bills = [await billAfter(['fail']), await billAfter(['deliver']), { id: 'none' }];
    const bulk = (action) =>
      world.finance.post(
        '/bill-payments/bulk',
        { action, items: bills.map(({ id }) => ({ id })) },
        { 'idempotency-key': 'bulk' },
      );
    const { results } = await ok(bulk('retry'));
    expect(results).toMatchObject([
      { ok: true },
      { ok: false, message: 'The provider has delivered this bill' },
      { ok: false, message: 'No such bill payment' },
    ]);
    expect((await read(bills[0].id)).status).toBe('success');
    expect(await ok(bulk('retry'))).toEqual({ results });
    expect((await bulk('refund')).body.code).toBe('key_reused');
  });

  test.each(['ledger_entries', 'audit_entries'])('%s cannot be rewritten', async (table) => {
    for (const rewrite of [
      `update ${table} set at = at`,
      `delete from ${table}`,
      `truncate ${table}`,
    ]) {
      await expect(world.database.db.execute(rewrite)).rejects.toMatchObject({
        cause: { message: `${table} is append-only` },
      });
    }
  });
});

describe('surprises', () => {
  test('delivered after a refund opens one case, which closes once', async () => {
    const bill = await ok(act('refund', await billAfter(['fail'])));
    await providerSays(bill.attemptLog[0], 'delivered');
    await providerSays(bill.attemptLog[0], 'delivered');
    const { status, cases } = await read(bill.id);
    expect([status, await alertsOf(bill)]).toEqual(['refunded', ['billPaymentCase']]);
    expect(cases).toMatchObject([{ cause: 'deliveredAfterRefund', amount: '120.00' }]);
    const close = () =>
      world.finance.post(`/payment-cases/${cases[0].id}/close`, {
        outcome: 'writtenOff',
        note: 'Small',
      });
    expect(statusesOf(await Promise.all([close(), close()]))).toEqual([200, 409]);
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
  });

  test('a reversal fails the bill again', async () => {
    const bill = await billAfter(['deliver']);
    await providerSays(bill.attemptLog[0], 'reversed');
    expect(await alertsOf(bill)).toEqual(['billPaymentFailed']);
    expect((await ok(act('refund', bill))).status).toBe('refunded');
  });

  test('failed after delivered leaves the attempt as it is', async () => {
    const bill = await billAfter(['deliver']);
    await providerSays(bill.attemptLog[0], 'failed');
    expect(await read(bill.id)).toMatchObject({
      status: 'success',
      cases: [{ cause: 'failedAfterDelivery' }],
    });
  });

  test('another amount opens a case that blocks both actions', async () => {
    const bill = await billAfter(['fail']);
    await providerSays(bill.attemptLog[0], 'delivered', { amount: '150.00' });
    expect(await read(bill.id)).toMatchObject({
      status: 'failed',
      cases: [{ cause: 'amountDiffers' }],
    });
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
    expect((await settle('finance')).status).toBe(403);
    await ok(settle('admin'));
    expect((await read(bill.id)).status).toBe('failed');
  });

  test('an overtaken reply is no surprise', async () => {
    const bill = await billAfter(['fail']);
    const { payments } = world.context;
    const { find } = payments;
    vi.spyOn(payments, 'find').mockImplementationOnce(async (ref) => {
      const outdated = await find(ref);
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
    expect((await ok(world.finance.get('/audit?entityType=reconciliation'))).items).toMatchObject([
      { action: 'reconciliation.run', detail: expect.stringContaining('0 corrected') },
    ]);
    expect(await ok(world.finance.get('/payment-cases'))).toEqual(cases);
    expect(await read(bill.id)).toEqual(reversed);
  });
});
