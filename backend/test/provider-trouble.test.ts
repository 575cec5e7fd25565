import { successPercent, worstBillerFirst } from '@delivery-ops/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ProviderUnreachable } from '../src/providers/payments';
import { onlineRider } from './support/dispatch';
import { tapLog } from './support/log';
import { newBill, paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld();
const { act, auditOf, billAfter, outage, providerSays, read } = paymentSteps(world);
const get = (path) => ok(world.finance.get(path));
const handIn = (fields) => ok(world.platform.post('/platform/bill-payments', newBill(fields)));
const alerts = async (category) => (await get(`/alerts?category=${category}`)).items;
const healthOf = async (name) =>
  (await get('/bill-payments/billers')).items.filter(({ billerName }) => billerName === name);
const changes = async (type) =>
  (await world.database.db.execute('select type, data from changes order by seq')).rows
    .filter((change) => change.type === (type ?? change.type))
    .map(({ data }) => data);

describe('an outage', () => {
  test('shows since when and what waits, raises one alert, and ends by itself', async () => {
    await billAfter(['deliver']);
    await outage(true);
    const waiting = [await handIn({ amount: '100.00' }), await handIn({ amount: '25.50' })];
    await world.advance(30);
    expect((await get('/finance/provider')).outage).toBeNull();

    await world.advance(120);
    await world.advance(150);

    expect((await get('/finance/provider')).outage).toEqual({
      since: expect.stringMatching(/^2030-03-15T09:00/),
      ...{ bills: 2, payouts: 0, amount: '125.50' },
    });
    expect(await healthOf('Example Power')).toMatchObject([
      { delivered: 1, hanging: 2, successRate: 1 / 3 },
    ]);
    expect(await changes('alert.raised')).toMatchObject([{ category: 'providerDown' }]);

    await outage(false);
    await world.advance(300);
    expect((await get('/finance/provider')).outage).toBeNull();
    expect(await alerts('providerDown')).toEqual([]);
    expect((await read(waiting[0].id)).status).toBe('success');
  });

  test("is seen behind a proxy's 404 page, with no bill waiting", async () => {
    world.provider.showsProxyPage = true;
    await world.advance(180);
    world.provider.showsProxyPage = false;
    expect((await get('/finance/provider')).outage).toMatchObject({ bills: 0, amount: '0.00' });
    await world.advance(0);
    expect(await alerts('providerDown')).toEqual([]);
  });

  test('is seen when the provider still answers questions, but takes no bill', async () => {
    const send = vi
      .spyOn(world.context.payments, 'send')
      .mockRejectedValue(new ProviderUnreachable());
    const { createdAt } = await handIn();
    await world.advance(180);
    expect((await get('/finance/provider')).outage).toMatchObject({ since: createdAt, bills: 1 });
    send.mockRestore();
    await world.advance(300);
    expect((await get('/finance/provider')).outage).toBeNull();
  });
});

test('the float says how long it lasts, alerts once under six hours, and shows only where there is one', async () => {
  const holds = async (amount) => {
    await ok(world.switches.post('/provider/balance', { amount }));
    await world.advance(0);
    return { ...(await get('/finance/float')), alerts: (await alerts('floatLow')).length };
  };
  await world.advance(7200);
  expect(await holds(null)).toMatchObject({ amount: null, hoursLeft: null, alerts: 0 });
  expect(await holds('50.00')).toMatchObject({ amount: '50.00', hoursLeft: null, alerts: 0 });

  await holds('900000.00');
  await billAfter(['deliver'], { amount: '700.00' });
  const held = await billAfter(['hold'], { amount: '300.00' });
  expect(await holds('6300.00')).toEqual({
    amount: '6300.00',
    committed: '300.00',
    hoursLeft: 6,
    alerts: 0,
  });
  expect(await holds('6299.00')).toMatchObject({ hoursLeft: 5.9, alerts: 1 });
  expect(await holds('7000.00')).toMatchObject({ hoursLeft: 6.7, alerts: 1 });
  expect(await holds('100.00')).toMatchObject({ hoursLeft: 0, alerts: 1 });

  world.provider.showsProxyPage = true;
  const behindProxy = await holds('20300.00');
  world.provider.showsProxyPage = false;
  expect(behindProxy).toMatchObject({ amount: '100.00', alerts: 1 });
  expect(await holds(null)).toMatchObject({ amount: null, alerts: 0 });

  expect(await holds('100.00')).toMatchObject({ alerts: 1 });
  expect(await holds('20300.00')).toMatchObject({ hoursLeft: 20, alerts: 0 });

  await providerSays(held.attemptLog[0], 'delivered');
  await outage(true);
  onTestFinished(() => outage(false));
  await world.advance(61);
  expect(await get('/finance/float')).toMatchObject({ amount: null, hoursLeft: null });
});

describe('billers', () => {
  test('a pause tells the platform, is audited, and holds back no bill', async () => {
    const data = { billerName: 'Example Mobile', category: 'data' };
    await billAfter(['deliver'], { ...data, category: 'airtime' });

    const { pausedAt } = await ok(world.finance.post('/billers/pause', data));

    expect(await healthOf('Example Mobile')).toMatchObject([
      { category: 'data', pausedAt },
      { category: 'airtime', pausedAt: null },
    ]);
    expect((await world.admin.post('/billers/pause', data)).body.message).toBe(
      'Example Mobile is already paused',
    );
    expect((await billAfter(['deliver'], data)).status).toBe('success');

    await ok(world.finance.post('/billers/resume', data));
    expect((await world.finance.post('/billers/resume', data)).status).toBe(409);
    expect(await changes('biller.changed')).toEqual([
      { ...data, paused: true, pausedAt },
      { ...data, paused: false, pausedAt: null },
    ]);
    expect((await get('/audit?entityType=biller')).items.map(({ detail }) => detail)).toEqual([
      'Resumed Example Mobile (Data)',
      'Paused Example Mobile (Data)',
    ]);
  });

  test('29 of 50 is 58%, and one failure out of one does not beat hundreds', () => {
    const biller = (billerName, failed, delivered, hanging = 0) => ({
      ...{ billerName, failed, delivered, hanging, owedCount: 0, pausedAt: null },
    });
    expect(successPercent(biller('Any', 21, 29))).toBe(58);
    expect(successPercent(biller('Any', 1, 999))).toBe(99);
    const ranked = [
      biller('Healthy', 0, 500),
      biller('One of one', 1, 0),
      biller('A few of many', 100, 9900),
      biller('Hanging', 0, 0, 50),
      biller('Hundreds', 300, 700),
    ].sort(worstBillerFirst);
    expect(ranked.map(({ billerName }) => billerName).join()).toBe(
      'Hundreds,Hanging,A few of many,One of one,Healthy',
    );
  });

  test('one that takes 8 seconds settles every bill, and another does not wait', async () => {
    const slow = { billerName: 'Slow Power' };
    const statusesOf = async ({ billerName }) =>
      (await get(`/bill-payments?limit=200&billerName=${billerName}`)).items.map(
        ({ status }) => status,
      );
    await ok(world.switches.post('/provider/delay', { ...slow, ms: 8000 }));
    await Promise.all(Array.from({ length: 120 }, () => handIn(slow)));

    const quick = await handIn({ billerName: 'Quick Power' });
    await expect.poll(() => statusesOf(quick), { timeout: 20_000 }).toEqual(['success']);
    expect(await statusesOf(slow)).toContain('pending');

    // The calls under way take their 8 seconds. Those in the queue need not, to prove the point.
    await ok(world.switches.post('/provider/delay', { ms: 0 }));
    await world.context.background.settled();
    expect(await statusesOf(slow)).toEqual(Array(120).fill('success'));
  });
});

describe('the customer', () => {
  test('a reply with numbers for fields and a long reason settles, with every digit', async () => {
    const { mangle } = world.provider;
    onTestFinished(() => void (world.provider.mangle = mangle));
    const careless = {
      amount: 50.1,
      providerRef: 17012345678901234567890123n,
      reason: 'x'.repeat(5000),
    };
    world.provider.mangle = (record) => ({ ...record, ...careless });

    expect(await billAfter(['deliver'], { amount: '50.10' })).toMatchObject({
      status: 'success',
      providerRef: '17012345678901234567890123',
      cases: [],
    });
  });

  test("a product code, a phone and a recipient's name reach the provider", async () => {
    const extras = { productCode: 'TV-COMPACT', customerPhone: '+2348030000001' };
    const { attemptLog } = await billAfter(['fail', 'deliver'], { category: 'tv', ...extras });
    expect((await world.provider.find(attemptLog[1].ref)).destination).toMatchObject(extras);

    await onlineRider(world, {
      name: 'Musa Bello',
      bank: { bankCode: '058', accountNumber: '0123456789' },
    });
    expect([...world.provider.recipientNames.values()]).toEqual(['Musa Bello']);
  });

  test('the platform reads a token, and is asked to send it again, but never by the feed', async () => {
    const bill = await billAfter(['deliver']);
    const { token } = await world.provider.find(bill.attemptLog[0].ref);
    expect(await ok(world.platform.get(`/platform/bill-payments/${bill.id}`))).toMatchObject({
      status: 'success',
      token,
    });

    await ok(act('send-token', bill));

    expect(await changes('billPayment.tokenRequested')).toEqual([
      { billPaymentId: bill.id, customerId: 'customer-1' },
    ]);
    expect(await auditOf(bill)).toEqual(['billPayment.sendToken']);
    expect(JSON.stringify([await changes(), await get('/audit')])).not.toContain(token);
  });

  test('a customer who was refunded is not sent the token of a late delivery', async () => {
    const bill = await ok(act('refund', await billAfter(['fail'])));
    await providerSays(bill.attemptLog[0], 'delivered');
    expect((await ok(world.platform.get(`/platform/bill-payments/${bill.id}`))).token).toBeNull();
    expect((await act('send-token', bill)).status).toBe(409);
  });

  test('a token reaches no log, even when it cannot be stored or its reply cannot be read', async () => {
    const {
      provider,
      database: { db },
    } = world;
    const { mangle } = provider;
    onTestFinished(() => void (provider.mangle = mangle));
    const logged = tapLog(world);

    await db.execute(
      'alter table payment_observations add constraint refuse check (token is null) not valid',
    );
    const bill = await billAfter(['deliver']);
    await db.execute('alter table payment_observations drop constraint refuse');
    provider.mangle = (record) => ({ ...record, state: 'vended' });
    expect((await act('check', bill)).status).toBe(503);
    provider.mangle = mangle;
    await ok(act('check', bill));
    await ok(act('send-token', bill));
    const { token } = await ok(world.platform.get(`/platform/bill-payments/${bill.id}`));

    const log = logged.join();
    for (const line of ['Sending a payment failed', 'no usable answer', '/send-token'])
      expect(log).toContain(line);
    expect(token).toMatch(/^[\d ]{24}$/);
    expect(log).not.toContain(token);
  });
});
