import { Workbook } from '@cj-tech-master/excelts';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ProviderUnreachable } from '../src/providers/payments';
import { readAmount, readState } from '../src/services/finance/statement-files/cells';
import { paymentSteps } from './support/payments';
import { ok, useWorld } from './support/world';

const world = useWorld({ settings: { logLevel: 'silent' } });
const { billAfter, read, act, providerSays, outage, checkFile } = paymentSteps(world);

const refOf = (bill) => bill.attemptLog.at(-1).ref;
const csv = (...rows) => rows.map((row) => [row].flat().join(',')).join('\n');
const HEADER = 'Reference,Amount,Status';
const openCases = async () => (await ok(world.finance.get('/payment-cases?limit=200'))).items;
const pastFiles = async () => (await ok(world.finance.get('/statement-files?limit=200'))).items;

async function delivered(...amounts) {
  const bills = [];
  for (const amount of amounts) bills.push(await billAfter(['deliver'], { amount }));
  return bills;
}

async function workbookOf(sheets) {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

async function expectRefused(file, status, words) {
  const before = [await openCases(), await pastFiles()];
  const reply = await checkFile(file);
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(words) } });
  expect([await openCases(), await pastFiles()]).toEqual(before);
  return reply.body;
}

/** A file is compared with its whole day, so each test has a day of its own. */
const startNextDay = () => world.advance(86_400);

afterEach(() => {
  world.provider.mangle = (record) => record;
});

test.each([
  ['₦1,200.00', '1200.00'],
  ['1.200,00', '1200.00'],
  ['1\u00a0200,5', '1200.50'],
  ['NGN 1,200', '1200.00'],
  ['N1.200.000', '1200000.00'],
  ['?1,200.00', '1200.00'],
  ['12,34,567.00', '1234567.00'],
  ['1.2E+03', '1200.00'],
  ['3.550e+01', '35.50'],
  ['0.500', '0.50'],
  ['(₦1,200.00)', '-1200.00'],
  ['-₦35.5', '-35.50'],
  ['35.50-', '-35.50'],
  ['35.50 Dr', '-35.50'],
  ['2030-03-15', null],
  ['15.03.2030', null],
  ['about 35', null],
  ['1.2k', null],
  ['1.7E+25', null],
])('the amount %s is %s', (cell, amount) => {
  expect(readAmount(cell, { currency: 'NGN' })).toBe(amount);
});

test.each([
  ['TRANSACTION_SUCCESSFUL', 'delivered'],
  ['Unsuccessful', 'failed'],
  ['Not delivered', 'failed'],
  ['NOT_PROCESSED', 'failed'],
  ['Not approved', 'failed'],
  ['Unfulfilled', 'failed'],
  ['Not yet settled', 'open'],
  ['Paid, unsettled', 'open'],
  ['Pending - not processed', 'open'],
  ['Not refunded', undefined],
  ['Successfully reversed', 'reversed'],
  ['Processing.', 'open'],
  ['Prepaid', undefined],
  ['Incomplete', undefined],
])('the word %s is %s', (cell, state) => {
  expect(readState(cell)).toBe(state);
});

describe('what a file finds', () => {
  beforeEach(startNextDay);

  test('each kind of difference gets its case, and the same file again opens nothing', async () => {
    const [right, short, missing] = await delivered('100.00', '4000.00', '300.00');
    const charged = await billAfter(['fail'], { amount: '500.00' });
    const file = csv(
      HEADER,
      [refOf(right), '100.00', 'Successful'],
      [refOf(short), '3900.00', 'Successful'],
      [refOf(charged), '500.00', 'Successful'],
      ['VND-77', '75.00', 'Successful'],
    );

    const result = await ok(checkFile(file, { name: 'march.csv' }));
    expect(result).toMatchObject({ name: 'march.csv', matched: 3, differenceCount: 4, unread: 0 });
    expect(result.differences).toMatchObject([
      { kind: 'state', reference: refOf(charged), entityId: charged.id },
      { kind: 'amount', reference: refOf(short), entityId: short.id },
      { kind: 'notInFile', reference: refOf(missing), entityId: missing.id },
      { kind: 'notOurs', reference: 'VND-77' },
    ]);
    const cases = await openCases();
    const atRisk = ({ caseId }) => cases.find(({ id }) => id === caseId).amount;
    expect(result.differences.map(atRisk)).toEqual(['500.00', '100.00', '300.00', '75.00']);
    expect(await read(charged.id)).toMatchObject({ status: 'failed', hasOpenCase: true });
    expect((await act('refund', charged)).status).toBe(409);

    const again = await ok(checkFile(file, { name: 'march (1).csv' }));
    expect(again).toMatchObject({ id: result.id, differences: result.differences });
    expect(await openCases()).toEqual(cases);
    expect(await pastFiles()).toMatchObject([{ id: result.id, checkedByName: 'Ngozi Eze' }]);
    expect(await ok(world.finance.get(`/statement-files/${result.id}`))).toEqual(again);
    expect((await ok(world.finance.get(`/audit?entityId=${result.id}`))).items).toHaveLength(2);
  });

  test("the provider's word settles a difference, and needs no case", async () => {
    const bill = await billAfter(['fail']);
    await providerSays(bill.attemptLog[0], 'delivered', { notify: false });
    const { differences } = await ok(checkFile(csv(HEADER, [refOf(bill), '120', 'Delivered'])));

    expect(differences).toEqual([expect.not.objectContaining({ caseId: expect.anything() })]);
    expect(await read(bill.id)).toMatchObject({ status: 'success', cases: [] });
  });

  test('a difference that already has a case leads to that one', async () => {
    const [bill] = await delivered('4000.00');
    await providerSays(bill.attemptLog[0], 'delivered', { amount: '3900.00' });
    const { differences } = await ok(checkFile(csv(HEADER, [refOf(bill), '3900', 'Successful'])));
    expect((await read(bill.id)).cases).toMatchObject([{ id: differences[0].caseId }]);
  });

  test('a closed case does not silence another kind of difference in a later file', async () => {
    const [bill] = await delivered('4000.00');
    const [short] = (await ok(checkFile(csv(HEADER, [refOf(bill), '3900', 'OK'])))).differences;
    const closing = { outcome: 'writtenOff', note: 'Commission' };
    await ok(world.finance.post(`/payment-cases/${short.caseId}/close`, closing));

    await ok(checkFile(csv(HEADER, [refOf(bill), '4000', 'Reversed'])));
    expect((await read(bill.id)).cases).toMatchObject([
      { id: short.caseId },
      { amount: '4000.00', closedAt: null },
    ]);
  });

  test('one payment that the provider cannot answer for hides no other difference', async () => {
    const [broken, short] = await delivered('100.00', '200.00');
    const { payments } = world.context;
    const { find } = payments;
    const spy = vi
      .spyOn(payments, 'find')
      .mockImplementation((ref, lookup) =>
        ref === refOf(broken) ? Promise.reject(new ProviderUnreachable()) : find(ref, lookup),
      );
    const file = csv(HEADER, [refOf(broken), '100', 'Failed'], [refOf(short), '190', 'OK']);
    const { differences } = await ok(checkFile(file)).finally(() => spy.mockRestore());
    expect(differences).toMatchObject([
      {
        entityId: broken.id,
        caseId: expect.any(String),
        summary: expect.stringMatching(/no answer/),
      },
      { entityId: short.id, caseId: expect.any(String) },
    ]);
  });

  test('top-ups and failures that are not ours are listed, with no case', async () => {
    const [bill] = await delivered('100.00');
    const file = csv(HEADER, [refOf(bill), '-100', 'OK'], 'FUND-1,50000,OK', 'VND-2,-80,Declined');
    const { differences } = await ok(checkFile(file));
    expect(differences.map(({ reference, caseId }) => [reference, caseId])).toEqual([
      ['FUND-1', undefined],
      ['VND-2', undefined],
    ]);
  });

  test("each delivered bill of the file's day is listed, with a case only where the file should have it", async () => {
    await delivered('1.00');
    await startNextDay();
    const [early, first] = await delivered('10.00', '20.00');
    const airtime = await billAfter(['deliver'], { category: 'airtime' });
    await billAfter(['fail']);
    const free = await billAfter(['fail']);
    const [missing, last, newest] = await delivered('25.00', '30.00', '40.00');
    await startNextDay();
    await delivered('2.00');
    const before = await openCases();

    const file = csv([refOf(first), '20'], [refOf(free), '0'], [refOf(last), '30']);
    const result = await ok(checkFile(file));

    const listed = ({ id }, words) => ({
      kind: 'notInFile',
      entityId: id,
      summary: expect.stringMatching(words),
    });
    expect(result).toMatchObject({
      matched: 3,
      differenceCount: 4,
      differences: [
        listed(missing, /is not in the vendor's file\.$/),
        listed(early, /no case, because it came before the file's first operation/),
        listed(airtime, /no case, because the file has no bill of its category/),
        listed(newest, /no case, because it came after the file's last operation/),
      ],
    });
    const opened = { id: result.differences[0].caseId, entityId: missing.id };
    expect(await openCases()).toMatchObject([opened, ...before]);
  });

  test('over a hundred differences of one kind share one case', async () => {
    const [bill] = await delivered('100.00');
    const strangers = Array.from({ length: 1500 }, (_, place) => `OTHER-${place},2.00,Successful`);
    const before = await openCases();
    const result = await ok(
      checkFile(csv(HEADER, ...strangers, [refOf(bill), '100', 'Successful'])),
    );

    expect(result).toMatchObject({ matched: 1, differenceCount: 1500 });
    expect(result.differences).toHaveLength(1000);
    const opened = { id: result.differences[999].caseId, amount: '3000.00' };
    expect(await openCases()).toMatchObject([opened, ...before]);
  });

  test('a row that cannot be read is shown, and the others still count', async () => {
    const refs = (await delivered('1.00', '2.00', '3.00', '4.00')).map(refOf);
    const file = csv(
      HEADER,
      [refs[0], '1.00', 'Successful'],
      [refs[1], '#VALUE!', 'Successful'],
      [refs[2], '3.00', 'Under review'],
      [refs[3], '', 'Successful'],
    );
    expect(await ok(checkFile(file))).toMatchObject({
      matched: 4,
      differences: [],
      unreadRows: [
        { problem: 'Row 3 has an amount that cannot be read' },
        { problem: 'Row 4 has a state that we do not know' },
        { problem: 'An operation has no amount', text: refs[3] },
      ],
    });
  });
});

describe('files as vendors write them', () => {
  beforeEach(startNextDay);

  test('title lines, semicolons, 26-digit ids, brackets, fee rows and totals', async () => {
    world.provider.mangle = (record) => ({
      ...record,
      providerRef: 17_000_000_000_000_000_000_000_000n + BigInt(record.seq),
    });
    const [one, other] = await delivered('1200.00', '15000.50');
    const failed = await billAfter(['fail'], { amount: '700.00' });
    const file = [
      '\ufeffExample Vendor, Ltd.',
      'Account;0123456789',
      '',
      'Date;Transaction ID;Narration;Fee;Debit;Balance;Status',
      `15.03.2030;${one.providerRef};Ìkẹjà Electric;0,00;(₦1.200,00);98.800,00;SUCCESSFUL`,
      `15.03.2030;${one.providerRef},0;Service fee;0,00;(₦10,75);98.789,25;SUCCESSFUL`,
      `15.03.2030;="${other.providerRef}";"Eko; prepaid";0,00;(₦15.000,50);83.788,75;SUCCESSFUL`,
      `15.03.2030;'${failed.providerRef};Eko;0,00;(₦700,00);83.788,75;DECLINED`,
      `15.03.2030;'${failed.providerRef};Service fee;0,00;(₦10,75);83.778,00;SUCCESSFUL`,
      'Total;3;;0,00;(₦16.222,00);;',
    ].join('\r\n');
    expect(await ok(checkFile(file))).toMatchObject({ matched: 3, differences: [], unread: 0 });

    const rounded = file.replace(one.providerRef, '1.7E+25');
    await expectRefused(rounded, 400, /Row 5 has 1\.7E\+25 .* spreadsheet/);
    const sheet = [
      ['Id', 'Amount'],
      [Number(one.providerRef), 1200],
    ];
    await expectRefused(await workbookOf({ sheet }), 400, /Row 2 has 1\.7e\+25 .* spreadsheet/);
  });

  test("a wallet's ledger, whose reversals are rows of their own", async () => {
    const [paid] = await delivered('100.00');
    const [returned, kept] = [await billAfter(['fail']), await billAfter(['fail'])];
    const file = csv(
      'Ref,Type,Debit,Credit',
      [refOf(paid).toUpperCase(), 'Purchase', '100', ''],
      [refOf(returned), 'Purchase', '120', ''],
      [refOf(returned), 'Reversal', '', '120'],
      [refOf(kept), 'Purchase', '120', ''],
      'FUND-9,Funding,,50000',
    );
    expect(await ok(checkFile(file))).toMatchObject({
      matched: 3,
      differences: [{ kind: 'state', entityId: kept.id }],
      unread: 0,
    });
  });

  test("a vendor's own codes for states are told from our records", async () => {
    const bills = [...(await delivered('120.00', '120.00', '120.00')), await billAfter(['fail'])];
    const file = csv(
      'Ref,Amount,Response code',
      ...bills.map((bill) => [refOf(bill), '120', '000']),
    );
    expect((await ok(checkFile(file))).differences).toMatchObject([
      { kind: 'state', entityId: bills[3].id },
    ]);
  });

  test('a narration that agrees with us does not hide a state that differs', async () => {
    const [one, denied] = await delivered('100.00', '200.00');
    const rows = [
      [refOf(one), '100', 'Bill paid', 'Successful'],
      [refOf(denied), '200', 'Bill paid', 'Failed'],
    ];
    const inDoubt = csv('Ref,Amount,Payment status,Vending status', ...rows);
    await expectRefused(inDoubt, 400, /“Payment status” or “Vending status”/);

    const { differences } = await ok(checkFile(csv('Ref,Amount,Narration,Status', ...rows)));
    expect(differences).toMatchObject([{ kind: 'state', entityId: denied.id }]);
  });

  test('a customer whose name begins with Total is no total', async () => {
    const [one, short] = await delivered('100.00', '200.00');
    const file = csv(
      'Customer,Ref,Amount',
      ['Ada Obi', refOf(one), '100'],
      ['Total Energies', refOf(short), '150'],
      'Total,2,250',
    );
    expect(await ok(checkFile(file))).toMatchObject({
      matched: 2,
      differences: [{ kind: 'amount', entityId: short.id, amount: '50.00' }],
      unread: 0,
    });
  });

  test.each([';', '\t'])('the commas of large figures do not outvote %j', async (separator) => {
    const bills = await delivered('1200000.00', '1200000.00');
    const rows = bills.map((bill) => [refOf(bill), '₦1,200,000.00', '₦98,800,000.00']);
    const file = csv(...[['Ref', 'Amount', 'Balance'], ...rows].map((row) => row.join(separator)));
    expect(await ok(checkFile(file))).toMatchObject({ matched: 2, differences: [], unread: 0 });
  });

  test('a workbook with a summary sheet, formulas and rich text', async () => {
    const [one, other, short] = await delivered('0.30', '1200.00', '50.00');
    const header = ['Reference', 'Amount', 'Status'];
    const file = await workbookOf({
      Summary: [['Operations', 3]],
      Week1: [['Statement'], [], header, [refOf(one), 0.1 + 0.2, 'Successful']],
      Week2: [
        header,
        [refOf(other), { formula: '600*2', result: 1200 }, { richText: [{ text: 'Successful' }] }],
        [refOf(short), 45, 'Successful'],
      ],
    });
    expect(await ok(checkFile(file))).toMatchObject({
      matched: 3,
      differences: [{ kind: 'amount', entityId: short.id, amount: '5.00' }],
      unread: 0,
    });
  });

  test('where two columns agree equally, the person picks', async () => {
    const [one, other] = await delivered('100.00', '200.00');
    const file = csv('Ref,Gross,Net', [refOf(one), '100', '97'], [refOf(other), '206', '200']);
    const { details } = await expectRefused(file, 400, /“Gross” or “Net”/);
    expect(details).toMatchObject([{ field: 'amountColumn', choices: ['Gross', 'Net'] }]);

    const { differences } = await ok(checkFile(file, { amountColumn: 'Net' }));
    expect(differences).toMatchObject([{ entityId: one.id, amount: '3.00' }]);
  });
});

describe('a file that is refused changes nothing', () => {
  test.each([
    [
      'none of our references',
      csv(HEADER, 'VND-1,10.00,Successful'),
      400,
      /none of our references/,
    ],
    ['nothing', '', 400, /empty/],
    ['a PDF', '%PDF-1.7', 400, /PDF. Save the statement as CSV or XLSX/],
    ['an open quote', 'Ref,"Amount', 400, /not valid CSV/],
    ['an endless line', ','.repeat(2_000_000), 400, /not valid CSV/],
    ['over 20 MB', 'x'.repeat(20 * 1024 * 1024 + 1), 413, /at most 20 MB/],
  ])('%s', (_, file, status, words) => expectRefused(file, status, words));

  test('a workbook that is cut short, or unpacks to over 200 MB', async () => {
    const file = await workbookOf({ sheet: [['Reference']] });
    await expectRefused(file.subarray(0, 2000), 400, /damaged/);

    const statedSize = file.indexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(201 * 1024 * 1024, statedSize);
    await expectRefused(file, 413, /200 MB unpacked/);
    file.writeUInt32LE(1, statedSize);
    await expectRefused(file, 400, /damaged/);
  });

  test('a provider that cannot answer for eight payments', async () => {
    const bills = await delivered(...Array(8).fill('100.00'));
    const spy = vi.spyOn(world.context.payments, 'find').mockImplementation(async (ref) => {
      if (bills.map(refOf).includes(ref)) throw new ProviderUnreachable();
      return null;
    });
    const file = csv(HEADER, ...bills.map((bill) => [refOf(bill), '100', 'Failed']));
    await expectRefused(file, 503, /provider could not be reached/).finally(() =>
      spy.mockRestore(),
    );
  });

  test('a provider that cannot be asked', async () => {
    const [bill] = await delivered('100.00');
    await outage(true);
    const file = csv(HEADER, 'VND-9,5.00,Successful', [refOf(bill), '90.00', 'Successful']);
    await expectRefused(file, 503, /provider could not be reached/).finally(() => outage(false));
  });
});
