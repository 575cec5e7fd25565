import type { BusinessDay } from '@delivery-ops/domain';
import { asSignedIn } from '../../api/client';
import { download } from '../../api/transport';
import type { BillQuery } from './filters';

export async function exportBills(query: BillQuery, today: BusinessDay): Promise<undefined> {
  const fileName = `bill-payments-${query.date ?? today}.csv`;
  await asSignedIn((headers) => download('exportBillPayments', { query }, headers, fileName));
}
