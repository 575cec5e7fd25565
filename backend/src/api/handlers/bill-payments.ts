import type { billPaymentRoutes } from '@delivery-ops/domain';
import { actOnBill, checkBill } from '../../services/bill-payments/actions';
import { receiveBill } from '../../services/bill-payments/intake';
import { listBills, readBill } from '../../services/bill-payments/queries';
import { readAttention, readTotals } from '../../services/bill-payments/summaries';
import { exportBills } from '../../services/finance/exports';
import {
  readBillWithToken,
  revealToken,
  sendTokenAgain,
} from '../../services/bill-payments/tokens';
import type { HandlersOf } from './types';

export const billPaymentHandlers: HandlersOf<typeof billPaymentRoutes> = {
  listBillPayments: (context, { query }) => listBills(context, query),
  getBillAttention: (context) => readAttention(context),
  getBillTotals: (context, { query }) => readTotals(context, query.date),
  exportBillPayments: (context, { query }) => exportBills(context, query),
  getBillPayment: ({ database }, { params }) => readBill(database.db, params.id),
  retryBillPayment: (context, { actor, params, body }) =>
    actOnBill(context, actor, 'retry', { ...params, ...body }),
  refundBillPayment: (context, { actor, params, body }) =>
    actOnBill(context, actor, 'refund', { ...params, ...body }),
  checkBillPayment: (context, { actor, params, body }) =>
    checkBill(context, actor, { ...params, ...body }),
  revealBillToken: (context, { actor, params }) => revealToken(context, actor, params.id),
  sendBillToken: (context, { actor, params }) => sendTokenAgain(context, actor, params.id),
  getPlatformBillPayment: ({ database }, { params }) => readBillWithToken(database.db, params.id),
  receiveBillPayment: (context, { body }) => receiveBill(context, body),
};
