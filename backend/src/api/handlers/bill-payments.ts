import type { billPaymentRoutes } from '@delivery-ops/domain';
import { actOnBill, checkBill, revealToken } from '../../services/bill-payments/actions';
import { actOnBills } from '../../services/bill-payments/bulk';
import { receiveBill } from '../../services/bill-payments/intake';
import { listBills, readBill } from '../../services/bill-payments/queries';
import {
  listBillerHealth,
  readAttention,
  readTotals,
} from '../../services/bill-payments/summaries';
import { exportBills } from '../../services/finance/exports';
import type { HandlersOf } from './types';

export const billPaymentHandlers: HandlersOf<typeof billPaymentRoutes> = {
  listBillPayments: (context, { query }) => listBills(context, query),
  getBillAttention: (context) => readAttention(context),
  getBillTotals: (context, { query }) => readTotals(context, query.date),
  listBillerHealth: async (context) => ({ items: await listBillerHealth(context) }),
  exportBillPayments: (context, { query }) => exportBills(context, query),
  getBillPayment: ({ database }, { params }) => readBill(database.db, params.id),
  retryBillPayment: (context, { actor, params, body }) =>
    actOnBill(context, actor, 'retry', { ...params, ...body }),
  refundBillPayment: (context, { actor, params, body }) =>
    actOnBill(context, actor, 'refund', { ...params, ...body }),
  checkBillPayment: (context, { actor, params, body }) =>
    checkBill(context, actor, { ...params, ...body }),
  revealBillToken: (context, { actor, params }) => revealToken(context, actor, params.id),
  actOnBillPayments: (context, { actor, body }) => actOnBills(context, actor, body),
  receiveBillPayment: (context, { body }) => receiveBill(context, body),
};
