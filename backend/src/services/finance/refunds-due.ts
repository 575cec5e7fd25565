import type { Page, PageQuery, RefundDue, Tally } from '@delivery-ops/domain';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { searchRefundsDue, tallyRefundsDue } from '../../repositories/finance';

export function listRefundsDue({ database }: Context, query: PageQuery): Promise<Page<RefundDue>> {
  return readPage(query, 'since', (window) => searchRefundsDue(database.db, window));
}

export function readRefundsDueTotal({ database }: Context): Promise<Tally> {
  return tallyRefundsDue(database.db, {});
}
