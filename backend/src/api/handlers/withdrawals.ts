import type { withdrawalRoutes } from '@delivery-ops/domain';
import { receiveEarning } from '../../services/balances/earnings';
import {
  approveWithdrawal,
  approveWithdrawals,
  rejectWithdrawal,
} from '../../services/withdrawals/actions';
import { receiveWithdrawal } from '../../services/withdrawals/intake';
import {
  listWithdrawals,
  readPendingTotal,
  readWithdrawal,
} from '../../services/withdrawals/queries';
import type { HandlersOf } from './types';

export const withdrawalHandlers: HandlersOf<typeof withdrawalRoutes> = {
  listWithdrawals: (context, { query }) => listWithdrawals(context, query),
  getPendingWithdrawalTotal: (context) => readPendingTotal(context),
  getWithdrawal: (context, { params }) => readWithdrawal(context.database.db, params.id),
  approveWithdrawal: (context, { actor, params }) => approveWithdrawal(context, actor, params.id),
  approveWithdrawals: (context, { actor, body }) => approveWithdrawals(context, actor, body.items),
  rejectWithdrawal: (context, { actor, params, body }) =>
    rejectWithdrawal(context, actor, params.id, body.reason),
  receiveEarning: (context, { body }) => receiveEarning(context, body),
  receiveWithdrawal: (context, { body }) => receiveWithdrawal(context, body),
};
