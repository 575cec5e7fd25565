import { parse } from 'csv-parse/sync';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { reconcileNightly } from '../src/services/finance/reconciliation';
import { createOrder, onlineRider } from './support/dispatch';
import { paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld({ settings: { logLevel: 'silent' } });
const { billAfter, read, act, script, providerSays, outage } = paymentSteps(world);
const get = (path) => ok(world.finance.get(path));
const nextDay = () => world.advance(24 * 3600);

async function download(path) {
  const { body, headers } = await world.finance.get(path);
  const [, name] = /filename="(.+)"/.exec(headers.get('content-disposition'));
  return { name, rows: parse(body, { bom: true, from: 2 }) };
}

describe('three days of money', () => {
  const report = (from, to = from) => get(`/finance/report?from=2030-03-${from}&to=2030-03-${to}`);
  const holdings = (...figures) => {
    const [opening, collected, delivered, refunded, closing] = figures.map((one) => one.toFixed(2));
    return { opening, collected, delivered, refunded, closing };
  };
  const tally = (count, amount) => ({ count, amount: amount.toFixed(2) });
  const asItWas = {};
  let rider;

  beforeAll(async () => {
    const tv = { billerName: '=Example TV', category: 'tv' };
    const reversed = await billAfter(['deliver'], { amount: '1000.00' });
    const refunded = await billAfter(['fail'], { amount: '200.00', ...tv });
    const held = await billAfter(['hold'], { amount: '30.00' });
    rider = await onlineRider(world, { bank: { bankCode: '058', accountNumber: '0123456789' } });
    const owner = { ownerType: 'rider', ownerId: rider.id };
    await ok(world.platform.post('/platform/earnings', { id: 'earned', ...owner, amount: '500' }));
    asItWas[15] = await report(15);

    await nextDay();
    await ok(act('refund', refunded));
    await providerSays(refunded.attemptLog[0], 'delivered');
    await providerSays(reversed.attemptLog[0], 'reversed');
    await billAfter(['deliver'], { amount: '4.00', ...tv });
    const request = { id: 'payout', ...owner, amount: '300', currency: 'NGN' };
    await ok(world.platform.post('/platform/withdrawals', request));
    await script('deliver');
    const payout = await ok(world.finance.post('/withdrawals/payout/approve'));
    asItWas[16] = await report(16);

    await nextDay();
    await providerSays(held.attemptLog[0], 'delivered');
    await providerSays(payout.attemptLog[0], 'reversed');
    const [{ id }] = (await read(refunded.id)).cases;
    await ok(
      world.finance.post(`/payment-cases/${id}/close`, { outcome: 'writtenOff', note: 'Lost' }),
    );
  });

  test('the report counts each thing on the day that it happened', async () => {
    expect(await report(15, 17)).toMatchObject({
      ...holdings(0, 1234, 34, 200, 1000),
      days: [
        { date: '2030-03-15', ...holdings(0, 1230, 1000, 0, 230) },
        { date: '2030-03-16', ...holdings(230, 4, -996, 200, 1030) },
        { date: '2030-03-17', ...holdings(1030, 0, 30, 0, 1000) },
      ],
    });
    expect((await report(16)).billers).toEqual([
      { billerName: '=Example TV', ...holdings(200, 4, 4, 200, 0) },
      { billerName: 'Example Power', ...holdings(30, 0, -1000, 0, 1030) },
    ]);
    expect(await report(14)).toMatchObject({ ...holdings(0, 0, 0, 0, 0), days: [], billers: [] });
    expect(await get('/finance/report')).toEqual(await report(17));
  });

  test('cases and payouts have their own lines', async () => {
    expect(await report(16)).toMatchObject({
      cases: { opened: tally(1, 200), writtenOff: tally(0, 0), open: tally(1, 200) },
      payouts: { taken: tally(1, 300), returned: tally(0, 0) },
    });
    expect(await report(17)).toMatchObject({
      cases: { opened: tally(0, 0), writtenOff: tally(1, 200), open: tally(0, 0) },
      payouts: { taken: tally(0, 0), returned: tally(1, 300) },
    });
  });

  test('a past day never changes', async () => {
    expect({ 15: await report(15), 16: await report(16) }).toEqual(asItWas);
  });

  test('a bill whose status the ledger does not explain breaks the sum', async () => {
    const setStatus = (status) =>
      world.database.db.execute(`update bill_payments set status = '${status}' where amount = 4`);
    await setStatus('failed');
    const broken = await report(16).finally(() => setStatus('success'));
    expect(broken).toMatchObject(holdings(230, 4, -996, 200, 1034));
  });

  test("the report's file keeps negatives as numbers, and names as text", async () => {
    const { name, rows } = await download('/finance/report.csv?from=2030-03-16&to=2030-03-17');
    expect(name).toBe('finance-report-2030-03-16-to-2030-03-17.csv');
    expect(rows.map((row) => row.join())).toEqual(
      expect.arrayContaining([
        'Period,2030-03-16 to 2030-03-17,230.00,4.00,-966.00,200.00,1000.00,,',
        'Day,2030-03-17,1030.00,0.00,30.00,0.00,1000.00,,',
        "Biller,'=Example TV,200.00,4.00,4.00,200.00,0.00,,",
        'Cases,Written off,,,,,,1,200.00',
        'Payouts,Taken from balances,,,,,,1,300.00',
      ]),
    );
  });

  test("one rider's ledger carries its balance in from before the period", async () => {
    const { name, rows } = await download(
      `/finance/ledger.csv?ownerType=rider&ownerId=${rider.id}&from=2030-03-16`,
    );
    expect(name).toBe(`ledger-rider-${rider.id}-2030-03-16-to-2030-03-17.csv`);
    expect(rows.map((row) => [row[0].slice(0, 13), row[1], ...row.slice(5, 8)])).toEqual([
      ['2030-03-16 10', 'reserve', rider.name, '-300.00', '200.00'],
      ['2030-03-17 10', 'release', rider.name, '300.00', '500.00'],
    ]);
  });

  test('the whole ledger ends at what we hold for customers', async () => {
    const { name, rows } = await download('/finance/ledger.csv');
    expect(name).toBe('ledger-to-2030-03-17.csv');
    expect(rows).toHaveLength(12);
    expect(rows.findLast((row) => row[3] === 'customer')[7]).toBe('1000.00');
  });

  test.each([
    ['bill-payments', '2030-03-15', 3],
    ['bill-payments', '2030-03-16', 1],
    ['withdrawals', '2030-03-15', 0],
    ['withdrawals', '2030-03-16', 1],
  ])('%s of %s are exported', async (what, day, length) => {
    const { name, rows } = await download(`/${what}/export.csv?from=${day}&to=${day}`);
    expect([name, rows.length]).toEqual([`${what}-${day}.csv`, length]);
  });

  test.each([
    ['/finance/report?from=2030-03-17&to=2030-03-16', /from: Must not be after/],
    ['/finance/ledger.csv?ownerType=store&ownerId=nobody', /No such store/],
    ['/finance/ledger.csv?ownerId=nobody', /ownerType: Required/],
  ])('%s is refused by name', async (path, words) => {
    const reply = await world.finance.get(path);
    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching(words) } });
  });
});

test("order refunds are listed while they are due, without the customer's details", async () => {
  const cancelled = async (fields) => {
    const { id } = await createOrder(world, fields);
    return ok(world.ops.post(`/orders/${id}/transition`, { to: 'cancelled', reason: 'Closed' }));
  };
  const reportPayment = ({ id }, paymentState) =>
    ok(world.platform.post(`/platform/orders/${id}/payment`, { paymentState }));
  const paidLate = await cancelled({ paymentState: 'unpaid' });
  const due = await cancelled();
  await cancelled({ paymentState: 'unpaid' });
  await reportPayment(await cancelled(), 'refunded');
  const { updatedAt: paidAt } = await reportPayment(paidLate, 'paid');

  expect((await get('/finance/refunds-due')).items).toEqual([
    { id: due.id, code: due.code, amount: '120.00', since: due.events.at(-1).at },
    { id: paidLate.id, code: paidLate.code, amount: '120.00', since: paidAt },
  ]);
});

describe('reconciliation', () => {
  const reconcile = () => world.finance.post('/reconciliations');
  const status = () => get('/reconciliations/status');
  const failureAlerts = async () =>
    (await get('/alerts?limit=200')).items.filter(
      ({ category }) => category === 'reconciliationFailed',
    );

  /** Holds the next run at its first statement, until the result is called. */
  function holdNextRun() {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const spy = vi.spyOn(world.context.payments, 'readStatement').mockReturnValueOnce(held);
    return Object.assign(() => release({ items: [], unread: [], nextCursor: null }), { spy });
  }

  afterEach(() => {
    vi.restoreAllMocks();
    Object.assign(world.provider, { strayRows: [], mangle: (record) => record });
  });

  test('rows that cannot be read are shown, and every other row counts', async () => {
    const late = await billAfter(['fail']);
    await providerSays(late.attemptLog[0], 'delivered', { notify: false });
    const [{ ref: garbled }] = (await billAfter(['deliver'])).attemptLog;
    world.provider.mangle = (record) =>
      record.ref === garbled ? { ...record, state: 'odd' } : record;
    world.provider.strayRows = [
      { ref: 'free', state: 'delivered', amount: '0.00' },
      { ref: 'negative', state: 'delivered', amount: '-5.00' },
      { state: 'delivered', amount: '5.00' },
      { ref: 'declined', state: 'failed', amount: '9.00' },
      { ref: 'stranger', state: 'delivered', amount: '75.00' },
    ];

    const run = await ok(reconcile());
    expect(run).toMatchObject({ done: true, corrected: 1, mismatches: 1, unread: 4 });
    expect(run.unreadRows).toMatchObject([
      { problem: 'Unknown state', text: expect.stringContaining(garbled) },
      { problem: 'Unreadable amount', text: expect.stringContaining('negative') },
      { problem: 'No ref' },
      { text: garbled },
    ]);
    expect((await read(late.id)).status).toBe('success');
    expect((await get('/payment-cases')).items).toMatchObject([
      { ref: 'stranger', amount: '75.00' },
    ]);
    expect((await status()).latest).toEqual(run);
  });

  test('a double payment is a mismatch, and shows for as long as its case is open', async () => {
    const { openCases: before } = await status();
    const bill = await billAfter(['fail', 'deliver']);
    await providerSays(bill.attemptLog[0], 'delivered', { notify: false });
    expect((await ok(reconcile())).mismatches).toBe(1);
    await ok(reconcile());
    expect((await status()).openCases.count).toBe(before.count + 1);

    const [{ id }] = (await read(bill.id)).cases;
    await ok(
      world.finance.post(`/payment-cases/${id}/close`, { outcome: 'recovered', note: 'Back' }),
    );
    expect((await status()).openCases).toEqual(before);
  });

  test('a second request joins the run under way', async () => {
    const release = holdNextRun();
    const first = reconcile();
    await expect.poll(status).toMatchObject({ isRunning: true });
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
    const impatient = await ok(reconcile());
    release();

    expect(impatient.done).toBe(false);
    expect(await ok(first)).toMatchObject({ done: true, ranAt: impatient.ranAt });
    expect(release.spy).toHaveBeenCalledTimes(8);
  });

  test("a night's run that fails raises one alert, and is tried until it finishes", async () => {
    await outage(true);
    expect((await reconcile()).status).toBe(503);
    expect(await failureAlerts()).toEqual([]);
    await nextDay();
    await world.advance(300);
    expect(await failureAlerts()).toHaveLength(1);
    expect((await status()).failure).toMatch(/could not be reached/);

    await outage(false);
    await world.advance(300);
    expect(await failureAlerts()).toEqual([]);
    expect(await status()).toMatchObject({ failure: null, isRunning: false });
  });

  test('a run whose node has gone silent is taken over, and cannot write afterwards', async () => {
    const { context } = world;
    world.scheduler.stop();
    context.clock.advance(24 * 3600 * 1000);
    world.finance = await world.signIn('finance@example.test');
    const release = holdNextRun();
    const silent = reconcileNightly(context);
    await expect.poll(status).toMatchObject({ isRunning: true });
    await reconcileNightly(context);
    expect(release.spy).toHaveBeenCalledTimes(1);

    context.clock.advance(4 * 60 * 1000);
    await reconcileNightly(context);
    const takenOver = await status();
    expect(takenOver).toMatchObject({ isRunning: false, failure: null });
    release();
    await silent;
    expect(await status()).toEqual(takenOver);
    expect(await failureAlerts()).toEqual([]);
  });
});
