import {
  withdrawalDetail,
  type Page,
  type Withdrawal,
  type WithdrawalDetail,
  type WithdrawalFilter,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { findWithdrawalDetail, searchWithdrawals } from '../../repositories/withdrawals';

export function listWithdrawals(
  { database }: Context,
  filter: WithdrawalFilter,
): Promise<Page<Withdrawal>> {
  const statuses = filter.status?.filter((status) => status !== 'approved');
  const chosen = statuses?.length === 1 ? { status: statuses[0] } : { statuses };
  return readPage(filter, 'createdAt', (window) =>
    searchWithdrawals(database.db, { ...window, ...chosen }),
  );
}

export async function readWithdrawal(db: Db, id: string): Promise<WithdrawalDetail> {
  return withdrawalDetail.parse(found(await findWithdrawalDetail(db, { id }), 'withdrawal'));
}
