import { describe, expect, test } from 'vitest';
import { requestWithdrawal } from '../../../mobile/test/support/partners';
import { button, confirm, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

describe('Acceptance checks', () => {
  test('6. Withdrawal over limit', async () => {
    await requestWithdrawal(standIn, 'large', '800.00', '1000.00');
    const page = await app.openAs('financeLead', '/withdrawals');
    await text(page, '₦800.00').click();

    await text(page, 'Timeline').waitFor();
    expect(await button(page, 'Approve').isDisabled()).toBe(true);
    expect(await text(page, 'Needs super admin').isVisible()).toBe(true);
    expect(await button(page, 'Reject').isEnabled()).toBe(true);
  });

  test('7. Failed payout', async () => {
    await requestWithdrawal(standIn, 'failing', '120.00', '300.00');
    await standIn.control('POST /provider/script', { outcomes: ['fail'] });
    const page = await app.openAs('financeLead', '/withdrawals/failing');
    await button(page, 'Approve').click();
    await confirm(page, 'Approve');

    await text(page, 'Failed').waitFor();
    await text(page, '₦300.00').waitFor();
    expect(await standIn.as('financeLead', 'GET /withdrawals/failing')).toMatchObject({
      status: 'failed',
      availableBalance: '300.00',
    });
  });
});

test("Monday's withdrawals are approved together, less those that need a look", async () => {
  for (const [id, amount] of [
    ['first', '100.00'],
    ['short', '400.00'],
    ['suspended', '50.00'],
    ['twice', '200.00'],
  ]) {
    await requestWithdrawal(standIn, id, amount, '300.00');
  }
  await standIn.as('opsLead', 'POST /riders/suspended/suspend');
  const again = { id: 'again', ownerType: 'rider', ownerId: 'twice', currency: 'NGN' };
  await standIn.platform('POST /withdrawals', { ...again, amount: '150.00' });

  const page = await app.openAs('financeLead', '/withdrawals');
  await text(page, '6 pending · ₦1,700.00').waitFor();
  for (const mark of ['Needs super admin', 'Over the balance', 'Owner suspended']) {
    await text(page, mark).waitFor();
  }
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Approve 3').click();
  await text(page, 'Approve 3 withdrawals?').waitFor();
  await text(page, /^₦450\.00 is paid out/).waitFor();
  await confirm(page, 'Approve');

  await text(page, 'Approved 2 of 3 withdrawals').waitFor();
  await text(page, 'Musa Danjuma has only ₦100.00 available').waitFor();
  await button(page, 'Done').click();
  await text(page, '4 pending · ₦1,400.00').waitFor();

  const { attemptLog } = await standIn.as('financeLead', 'GET /withdrawals/first');
  const reversal = { state: 'reversed', notify: true };
  await standIn.control(`POST /provider/operations/${attemptLog[0].ref}`, reversal);
  await page.goto('/withdrawals/first');
  await text(page, 'Reversed').waitFor();
  const steps = await page.getByRole('listitem').allInnerTexts();
  expect(steps.map((step) => step.split('\n')[0])).toEqual([
    'Requested',
    'Approved',
    'Paid',
    'Reversed',
  ]);
});
