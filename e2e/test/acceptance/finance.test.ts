import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { billAfter } from '../../../mobile/test/support/bills';
import { button, confirm, text } from '../support/browser';
import { setUpWebApp } from '../support/suite';

const app = setUpWebApp();
const { standIn } = app;

async function pickFile(page, name, lines) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Check a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

describe("finance's month", () => {
  test("a vendor's file finds a difference, whose case keeps the statements red until it is closed", async () => {
    const right = await billAfter(standIn, ['deliver'], { amount: '1200.00' });
    const short = await billAfter(standIn, ['deliver'], { amount: '4000.00' });
    const page = await app.openAs('financeLead', '/finance');
    await button(page, 'Statements').click();
    await button(page, 'Reconcile now').click();
    await text(page, 'Compared 2 operations').waitFor();

    await pickFile(page, 'other.csv', ['Id;Amount', 'X-1;5,00']);
    await text(page, /none of our references/).waitFor();
    await confirm(page, 'Close');

    await pickFile(page, 'march.csv', [
      'Id;Gross;Net',
      `${right.providerRef};1.236,00;1.200,00`,
      `${short.providerRef};4.000,00;3.900,00`,
    ]);
    await text(page, 'Which column has the amounts?').waitFor();
    await confirm(page, 'Net');
    await text(page, /^2 operations matched/).waitFor();
    await button(page, /₦100\.00.*Other amount/).click();
    await page.waitForURL(`**/bill-payments/${short.id}`);

    await page.goto('/statements');
    await text(page, 'march.csv').waitFor();
    await text(page, '1 open case · ₦100.00').waitFor();
    await button(page, 'View the cases').click();
    await button(page, /₦100\.00.*Open case/).click();
    await button(page, 'Mark written off').click();
    await page.getByRole('textbox').fill('Not worth the call');
    await confirm(page, 'Close case');

    await page.goto('/payment-cases');
    await page.getByRole('radio', { name: 'Closed' }).click();
    await button(page, /₦100\.00.*Written off/).waitFor();
    await page.goto('/statements');
    await text(page, 'No open differences').waitFor();
  });

  test('a refund counts on its own day, on screen and in the export', async () => {
    await standIn.control('POST /clock', { advanceSeconds: 86_400 });
    const bill = await billAfter(standIn, ['fail'], { amount: '750.00', billerName: 'Lagoon TV' });
    await standIn.control('POST /clock', { advanceSeconds: 86_400 });
    await standIn.as('financeLead', `POST /bill-payments/${bill.id}/refund`);

    const page = await app.openAs('financeLead', '/finance');
    const line = (label) => text(page, label).locator('..').textContent();
    async function choose(period) {
      await button(page, /^Period:/).click();
      await page.getByRole('menuitem', { name: period }).click();
    }
    await button(page, 'Report').click();
    await choose('Yesterday');
    await expect.poll(() => line('Held at the end')).toMatch(/₦750\.00$/);
    expect(await line('− Refunded')).toMatch(/₦0\.00$/);

    await choose('Today');
    await expect.poll(() => line('− Refunded')).toMatch(/₦750\.00$/);
    await text(page, 'The bills and the ledger agree').waitFor();
    await page.getByRole('radio', { name: 'By biller' }).click();
    await text(page, 'Lagoon TV').waitFor();

    await button(page, 'Export CSV').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'This report').click(),
    ]);
    expect(download.suggestedFilename()).toMatch(/^finance-report-\d{4}-\d\d-\d\d\.csv$/);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Biller,Lagoon TV,750.00,0.00,0.00,750.00,0.00',
    );
  });
});
