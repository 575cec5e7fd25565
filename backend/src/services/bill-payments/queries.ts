import {
  spanOfDay,
  type BillFilter,
  type BillPayment,
  type BillPaymentDetail,
  type ChangedRows,
  type ListedRow,
  type Page,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { JsonText } from '../../core/json-text';
import type { Db } from '../../database/database';
import { readJsonPage } from '../../database/json-page';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import { findBillDetail, searchBills, type BillRow } from '../../repositories/bill-payments';

type Bill = BillRow & BillPaymentDetail;

export function listBills(
  { database, clock, settings }: Context,
  filter: BillFilter & ChangedRows,
  createdIn = filter.date ? spanOfDay(filter.date, settings.timeZone) : undefined,
): Promise<JsonText<Page<BillPayment & ListedRow>>> {
  return readJsonPage(filter, (window) =>
    searchBills(database.db, {
      ...window,
      ...textSearchOf(filter.q),
      ...createdIn,
      ids: filter.ids,
      category: filter.category,
      statuses: filter.status,
      billerName: filter.billerName,
      attentionBy: filter.attention ? clock.now() : undefined,
    }),
  );
}

export async function readBill(db: Db, id: string): Promise<Bill> {
  const { refunds, token, ...bill } = found(await findBillDetail(db, { id }), 'bill payment');
  return { ...bill, refund: refunds[0], hasToken: token !== null };
}
