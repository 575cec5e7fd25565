import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { billAfter, scriptProvider, settledBill } from '../../../mobile/test/support/bills';
import { button, confirm, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

const openBill = (bill, who = 'financeLead') => app.openAs(who, `/bill-payments/${bill.id}`);
const providerDelivers = (bill, notify: boolean) =>
  standIn.control(`POST /provider/operations/${bill.attemptLog.at(-1).ref}`, {
    state: 'delivered',
    notify,
  });

describe('Acceptance checks', () => {
  test('9. Retry limit', async () => {
    const page = await openBill(await billAfter(standIn, ['fail', 'fail', 'fail']));

    await text(page, 'Attempt 3 of 3').waitFor();
    expect(await button(page, 'Retry').isDisabled()).toBe(true);
    expect(await button(page, 'Refund to wallet').isEnabled()).toBe(true);
    await text(page, /All 3 attempts are used/).waitFor();
  });
});

describe('Bill payments', () => {
  test('a retry is followed live to success, and its token is shown on request', async () => {
    const bill = await billAfter(standIn, ['fail']);
    const page = await openBill(bill);
    await scriptProvider(standIn, 'hold');
    await button(page, 'Retry').click();
    await confirm(page, 'Retry');
    await text(page, 'Attempt 2 is with the provider').waitFor();

    const { token } = await providerDelivers(await settledBill(standIn, bill.id), true);
    await text(page, 'Success').waitFor();
    expect(await page.getByText(token).count()).toBe(0);
    await button(page, 'Show token').click();
    await text(page, token).waitFor();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);

    await button(page, 'Send token again').click();
    await confirm(page, 'Send');
    await text(page, 'The platform was asked to send the token').waitFor();
    await text(page, bill.attemptLog[0].ref).waitFor();
  });

  test('a refund names its amount and customer, and a late delivery becomes a case', async () => {
    const bill = await billAfter(standIn, ['fail'], { amount: '1250.50' });
    const page = await openBill(bill);
    await button(page, 'Refund to wallet').click();
    await text(page, 'Refund ₦1,250.50 to Ngozi Eze?').waitFor();
    await confirm(page, 'Refund');
    await text(page, 'Refunded to wallet').waitFor();
    expect((await settledBill(standIn, bill.id)).refund).toMatchObject({ amount: '1250.50' });

    await providerDelivers(bill, false);
    await button(page, 'Check now').click();
    await text(page, 'Delivered after a refund').click();
    await button(page, 'Mark recovered').click();
    await button(page, 'Close case').click();
    await text(page, 'Say how the case ended').waitFor();
    await page.getByRole('textbox', { name: 'Note' }).fill('The customer paid it back');
    await confirm(page, 'Close case');
    await text(page, 'Recovered').waitFor();
    expect((await settledBill(standIn, bill.id)).cases).toMatchObject([{ outcome: 'recovered' }]);
  });

  test("a biller's failed bills are retried together, with a result for each", async () => {
    const billerName = 'Baobab TV';
    const failed = (...outcomes: string[]) => billAfter(standIn, outcomes, { billerName });
    const bills = [await failed('fail', 'fail', 'fail')];
    while (bills.length < 7) bills.push(await failed('fail'));
    await billAfter(standIn, ['fail'], { billerName, category: 'tv', amount: '300.00' });
    await providerDelivers(bills[1], false);
    await scriptProvider(standIn, 'fail');

    const page = await app.openAs('financeLead', '/billers');
    await text(page, billerName).click();
    await button(page, 'Pause Baobab TV (Electricity)').click();
    await confirm(page, 'Pause');
    await text(page, / is paused$/).waitFor();
    await button(page, 'Select all failed').click();
    await text(page, '7 selected · ₦35,000.00').waitFor();
    await button(page, 'Retry 6').click();
    await text(page, 'Retry 6 bills for ₦30,000.00?').waitFor();
    await text(page, /^1 bill left out: All 3 attempts/).waitFor();
    await confirm(page, 'Retry');

    await text(page, 'Retried 5 of 6 bills').waitFor();
    await text(page, 'The provider has delivered this bill').waitFor();
    await text(page, /^Failed again/).waitFor();
    const runAddress = page.url();
    await button(page, 'Done').click();

    await button(page, 'Select').click();
    await expect.poll(() => page.getByRole('checkbox').count(), { timeout: 20_000 }).toBe(2);
    await button(page, 'Select all').click();
    await button(page, 'Refund 2').waitFor();
    await standIn.as('superAdmin', `POST /bill-payments/${bills[0].id}/refund`);
    await button(page, 'Refund 1').click();
    await confirm(page, 'Refund');
    await text(page, 'Refunded 1 of 1 bill').waitFor();

    await page.goto(runAddress);
    await text(page, 'Retried 5 of 6 bills').waitFor();
    await text(page, /4\s*Delivered\W*1\s*Failed again\W*0\s*Pending\W*1\s*Refused$/).waitFor();
  });

  test('Finance shows a float that runs low, and an outage for as long as it lasts', async () => {
    const pass = (advanceSeconds: number) => standIn.control('POST /clock', { advanceSeconds });
    await standIn.control('POST /provider/balance', { amount: '9000.00' });
    await billAfter(standIn, ['deliver']);
    const page = await app.openAs('financeLead', '/finance');
    await text(page, '₦4,000.00').waitFor();
    await text(page, 'Top up before bills start to fail').waitFor();

    await standIn.control('POST /provider/outage', { down: true });
    await billAfter(standIn, ['deliver']);
    await pass(300);
    await text(page, 'Provider not answering').waitFor();
    await text(page, '₦5,000.00 waiting in 1 bill').waitFor();

    await standIn.control('POST /provider/outage', { down: false });
    await pass(300);
    await text(page, 'Provider not answering').waitFor({ state: 'detached' });
  });

  test('a meter number finds its bill, which can be exported', async () => {
    await billAfter(standIn, ['deliver'], {
      customerName: 'Sadé Coker',
      customerRef: '7788990011',
    });
    const page = await app.openAs('financeLead', '/bill-payments');
    await page.getByPlaceholder('Customer, phone').fill('7788 990');
    await text(page, /Ngozi Eze/).waitFor({ state: 'detached' });
    await text(page, /Sadé Coker/).waitFor();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export CSV').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFId,.*Sadé Coker/s);
  });

  test('a super admin settles an attempt that has been open for over a day', async () => {
    const bill = await billAfter(standIn, ['hold']);
    await standIn.control('POST /clock', { advanceSeconds: 25 * 3600 });
    const page = await openBill(bill, 'superAdmin');
    await button(page, 'Mark failed').click();
    await page.getByRole('textbox').fill('Their ticket 4471 says that it never left');
    await confirm(page, 'Settle');

    await button(page, 'Refund to wallet').waitFor();
    expect((await settledBill(standIn, bill.id)).status).toBe('failed');
  });
});
