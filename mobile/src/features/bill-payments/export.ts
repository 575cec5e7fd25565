import type { BusinessDay } from '@delivery-ops/domain';
import { call } from '../../api/client';
import { shareCsv } from '../../services/share-csv';
import type { BillQuery } from './filters';

export async function exportBills(query: BillQuery, today: BusinessDay): Promise<undefined> {
  const rows = await call('exportBillPayments', { query });
  // Decoding the reply drops the byte order mark, by which a spreadsheet knows UTF-8.
  await shareCsv(`bill-payments-${query.date ?? today}.csv`, rows.replace(/^\uFEFF?/, '\uFEFF'));
}
