import { z } from 'zod';
import { bulkItems, bulkReply } from '../bulk';
import { byId, commaList, nothing, queryFlag, reasonText, searchText } from '../fields';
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
  q: searchText.optional().describe("Part of the owner's name"),
  oldestFirst: queryFlag.optional(),
});
export type WithdrawalFilter = z.output<typeof withdrawalFilter>;

const pendingTotal = z.object({ count: z.int(), amount: money });
export type PendingWithdrawalTotal = z.infer<typeof pendingTotal>;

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
  getPendingWithdrawalTotal: {
    method: 'GET',
    path: '/withdrawals/pending/total',
    access: 'withdrawals.manage',
    summary: 'How many withdrawals are pending, and their sum',
    output: pendingTotal,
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
  approveWithdrawals: {
    method: 'POST',
    path: '/withdrawals/bulk',
    access: 'withdrawals.manage',
    summary: 'Approve several withdrawals in turn, each as if alone',
    body: z.object({ action: z.enum(['approve']), items: bulkItems(byId, 'withdrawal') }),
    output: bulkReply,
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
