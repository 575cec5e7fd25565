import { beforeAll, expect, test } from 'vitest';
import { paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld();
const { act, auditOf, billAfter, script } = paymentSteps(world);
const get = (path) => ok(world.finance.get(`/bill-payments${path}`));
const idsOf = async (query) => (await get(`?${query}`)).items.map(({ id }) => id);

beforeAll(async () => {
  const airtime = { category: 'airtime', billerName: 'Example Mobile', customerRef: '08031234567' };
  await billAfter(['hold'], { id: 'held', amount: '1.00' });
  await billAfter(['fail'], { id: 'failed', amount: '20.00', customerName: '=1+1, "Bola"' });
  await billAfter(['deliver'], { id: 'paid', amount: '300.00' });
  await billAfter(['deliver'], { id: 'topped', amount: '4000.00', ...airtime });
  await ok(act('refund', await billAfter(['fail'], { id: 'refunded', amount: '0.05' })));
});

test('filters and search find bills as people type them', async () => {
  expect(await idsOf('category=airtime')).toEqual(['topped']);
  expect(await idsOf('status=failed,refunded')).toEqual(['refunded', 'failed']);
  expect(await idsOf('q=0803 123-4567')).toEqual(['topped']);
  expect(await idsOf('q=ld')).toEqual(['held']);
  expect(await idsOf('q=BOLA')).toEqual(['failed']);
  expect(await idsOf(`q=${(await get('/paid')).providerRef}`)).toEqual(['paid']);
  expect(await idsOf('q=%25')).toEqual([]);
});

test('Needs attention has the longest waiting first, also across pages', async () => {
  expect(await idsOf('attention=true')).toEqual(['failed']);
  await world.advance(16 * 60);
  const { items, nextCursor } = await get('?attention=true&limit=1');
  expect(items[0].id).toBe('held');
  expect(await idsOf(`attention=true&cursor=${nextCursor}`)).toEqual(['failed']);
  expect(await get('/attention')).toEqual({
    count: 2,
    amount: '21.00',
    openCases: 0,
    amountInCases: '0.00',
  });
});

test('the day adds up, and the worst biller comes first', async () => {
  expect(await get('/totals')).toMatchObject({
    collected: '4321.05',
    delivered: '4300.00',
    refunded: '0.05',
    pending: '1.00',
    owed: '20.00',
  });
  expect((await get('/totals?date=2030-03-14')).collected).toBe('0.00');
  expect((await get('/billers')).items).toMatchObject([
    { billerName: 'Example Power', successRate: 1 / 4, failed: 2, hanging: 1, owedAmount: '20.00' },
    { billerName: 'Example Mobile', successRate: 1 },
  ]);
  expect((await ok(world.finance.get('/dashboard'))).failedBillPayments).toBe(1);
});

test('the export keeps text as text', async () => {
  const lines = (await get('/export.csv?status=failed')).trim().split('\r\n');
  expect(lines).toHaveLength(2);
  expect(lines[1]).toMatch(/^failed,2030-03-15 10:0\d:\d\d,/);
  expect(lines[1]).toContain(`"'=1+1, ""Bola""",electricity,Example Power,'04512345678,20.00`);
});

test('a token is shown only on request, and that is audited', async () => {
  const bill = await get('/paid');
  const { token } = await ok(act('token', bill));
  expect(bill.hasToken).toBe(true);
  expect(JSON.stringify(bill)).not.toContain(token);
  expect(await auditOf(bill)).toEqual(['billPayment.revealToken']);
  expect((await act('token', { id: 'failed' })).status).toBe(409);
});

test('a retry that fails keeps its place in Needs attention', async () => {
  const waiting = { category: 'data', billerName: 'Example Data' };
  const older = await billAfter(['fail'], waiting);
  await world.advance(60);
  const newer = await billAfter(['fail'], waiting);
  await world.advance(60);
  await script('fail');
  await ok(act('retry', older));
  await world.advance(0);
  expect((await get('?attention=true&category=data')).items).toMatchObject(
    [older, newer].map(({ id, createdAt }) => ({ id, status: 'failed', waitingSince: createdAt })),
  );
});
