import { Readable } from 'node:stream';
import { limits, type BillPayment, type BillSelection } from '@delivery-ops/domain';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../kernel/context';
import { listBills } from './queries';

/** A spreadsheet would drop a phone number's leading zero, and round a long meter number. */
function keptAsText(reference: string | null): string | null {
  return reference && /^[\d\s.,:/e-]+$/i.test(reference) ? `'${reference}` : reference;
}

function columnsFor({ currency, timeZone }: Context['settings']) {
  // Swedish writes 2027-01-31 18:30:00, which every spreadsheet reads as a time.
  const time = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return {
    Id: (bill) => keptAsText(bill.id),
    [`Created (${timeZone})`]: (bill) => time.format(Date.parse(bill.createdAt)),
    Customer: (bill) => bill.customerName,
    Category: (bill) => bill.category,
    Biller: (bill) => bill.billerName,
    'Customer reference': (bill) => keptAsText(bill.customerRef),
    [`Amount (${currency})`]: (bill) => bill.amount,
    Status: (bill) => bill.status,
    Attempts: (bill) => bill.attempts,
    'Provider reference': (bill) => keptAsText(bill.providerRef),
    Reason: (bill) => bill.reason,
  } satisfies Record<string, (bill: BillPayment) => unknown>;
}

const format = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;

/** Read a page at a time, so that a slow download holds no connection to the database. */
export function exportBills(context: Context, selection: BillSelection): Readable {
  const columns = columnsFor(context.settings);
  const cellsOf = (bill: BillPayment): unknown[] => Object.values(columns).map((of) => of(bill));

  async function* chunks(): AsyncGenerator<string> {
    let heading = stringify([Object.keys(columns)], { ...format, bom: true });
    let cursor: string | undefined;
    do {
      const page = await listBills(context, { ...selection, limit: limits.rowsPerPage, cursor });
      yield heading + stringify(page.items.map(cellsOf), format);
      heading = '';
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return Readable.from(chunks());
}
