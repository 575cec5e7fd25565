import {
  withdrawalDetail,
  type Page,
  type PendingWithdrawalTotal,
  type Withdrawal,
  type WithdrawalDetail,
  type WithdrawalFilter,
} from '@delivery-ops/domain';
import { stepsOf } from '@delivery-ops/domain/payments/observations';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import {
  tallyPendingWithdrawals,
  findWithdrawalDetail,
  searchWithdrawals,
} from '../../repositories/withdrawals';

export function listWithdrawals(
  { database }: Context,
  filter: WithdrawalFilter,
): Promise<Page<Withdrawal>> {
  const statuses = filter.status?.filter((status) => status !== 'approved');
  const chosen = statuses?.length === 1 ? { status: statuses[0] } : { statuses };
  return readPage(filter, 'createdAt', (window) =>
    searchWithdrawals(database.db, {
      ...window,
      ...chosen,
      ...textSearchOf(filter.q),
      oldestFirst: filter.oldestFirst || undefined,
    }),
  );
}

export function readPendingTotal({ database }: Context): Promise<PendingWithdrawalTotal> {
  return tallyPendingWithdrawals(database.db, {});
}

export async function readWithdrawal(db: Db, id: string): Promise<WithdrawalDetail> {
  const withdrawal = found(await findWithdrawalDetail(db, { id }), 'withdrawal');
  return withdrawalDetail.parse({ ...withdrawal, payoutSteps: stepsOf(withdrawal.observations) });
}
