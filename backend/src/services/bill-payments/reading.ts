import {
  spanOfDay,
  type BillFilter,
  type BillPayment,
  type BillPaymentDetail,
  type Instant,
  type Page,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { containing } from '../../database/expressions';
import { readPage } from '../../database/paging';
import { findBillDetail, searchBills, type BillRow } from '../../repositories/bill-payments';
import type { Context } from '../context';

export type Bill = BillRow & BillPaymentDetail;

/** Texts as they are stored for search and searched for: case, spacing and dashes do not count. */
export function searchable(...texts: string[]): string {
  return texts.map((text) => text.toLowerCase().replace(/[\s#().+-]/g, '')).join(' ');
}

export function listBills(
  { database, clock, settings }: Context,
  filter: BillFilter,
): Promise<Page<BillPayment>> {
  const wanted = searchable(filter.q ?? '');
  return readPage(filter, 'sortedBy', async (window) => {
    const rows = await searchBills(database.db, {
      ...window,
      ...(filter.date && spanOfDay(filter.date, settings.timeZone)),
      category: filter.category,
      statuses: filter.status,
      billerName: filter.billerName,
      pattern: wanted ? containing(wanted) : undefined,
      attentionBy: filter.attention ? clock.now() : undefined,
    });
    const sortTime = (row: BillRow): Instant =>
      (filter.attention && row.waitingSince) || row.createdAt;
    return rows.map((row) => Object.assign(row, { sortedBy: sortTime(row) }));
  });
}

export async function readBill(db: Db, id: string): Promise<Bill> {
  const { refunds, token, ...bill } = found(await findBillDetail(db, { id }), 'bill payment');
  return { ...bill, refund: refunds[0], hasToken: token !== null };
}
