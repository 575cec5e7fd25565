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
