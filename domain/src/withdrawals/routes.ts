import { z } from 'zod';
import { byId, commaList, nothing, reasonText } from '../fields';
import { money } from '../money';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import {
  earning,
  newWithdrawal,
  withdrawal,
  withdrawalDetail,
  withdrawalStatuses,
} from './schemas';

const withdrawalFilter = pageQuery.extend({
  // The spec's `approved` matches nothing, since approval moves straight on to `processing`.
  status: commaList(z.enum([...withdrawalStatuses, 'approved'])).optional(),
});
export type WithdrawalFilter = z.output<typeof withdrawalFilter>;

const onWithdrawal = {
  access: 'withdrawals.manage',
  params: byId,
  output: withdrawalDetail,
} as const;

export const withdrawalRoutes = {
  listWithdrawals: {
    method: 'GET',
    path: '/withdrawals',
    access: 'withdrawals.manage',
    summary: 'Withdrawals, newest first',
    query: withdrawalFilter,
    output: pageOf(withdrawal),
    refreshOn: ['withdrawals'],
  },
  getWithdrawal: {
    ...onWithdrawal,
    method: 'GET',
    path: '/withdrawals/:id',
    summary: 'A withdrawal with its payout and cases',
    refreshOn: ['withdrawals'],
  },
  approveWithdrawal: {
    ...onWithdrawal,
    method: 'POST',
    path: '/withdrawals/:id/approve',
    summary: 'Reserve the amount and start the payout',
    body: nothing,
  },
  rejectWithdrawal: {
    ...onWithdrawal,
    method: 'POST',
    path: '/withdrawals/:id/reject',
    summary: 'Turn down a pending withdrawal. The balance stays as it is',
    body: z.object({ reason: reasonText }),
  },
  receiveEarning: {
    method: 'POST',
    path: '/platform/earnings',
    access: 'platform',
    summary: 'Credit the balance of a store or rider, once for each id',
    body: earning,
    output: z.object({ balance: money }),
  },
  receiveWithdrawal: {
    method: 'POST',
    path: '/platform/withdrawals',
    access: 'platform',
    summary: 'Hand in the request of a store or rider to be paid',
    body: newWithdrawal,
    output: withdrawal,
  },
} as const satisfies RouteTable;
