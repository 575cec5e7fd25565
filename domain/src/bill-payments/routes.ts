import { z } from 'zod';
import {
  businessDay,
  byId,
  commaList,
  nameText,
  nothing,
  queryFlag,
  recordVersion,
  searchText,
} from '../fields';
import { periodQuery } from '../finance/routes';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import {
  billAttention,
  billCategory,
  billPaymentDetail,
  billStatus,
  billTotals,
  listedBillPayment,
  newBillPayment,
} from './schemas';

const billSelection = z.object({
  category: billCategory.optional(),
  status: commaList(billStatus).optional(),
  billerName: nameText.optional(),
  date: businessDay.optional().describe('The business day of creation'),
  q: searchText.optional().describe('Part of a customer name, phone or meter number, or reference'),
  attention: queryFlag
    .optional()
    .describe('Only failed, long-pending and open-case bills, longest waiting first'),
});
export type BillSelection = z.output<typeof billSelection>;

const billFilter = billSelection.extend(pageQuery.shape);
export type BillFilter = z.output<typeof billFilter>;

const seenVersion = z.object({ version: recordVersion.optional() });

const read = { method: 'GET', access: 'billPayments.manage', refreshOn: ['billPayments'] } as const;

const actionOnBill = {
  method: 'POST',
  access: 'billPayments.manage',
  params: byId,
  body: seenVersion,
  output: billPaymentDetail,
} as const;

export const billPaymentRoutes = {
  listBillPayments: {
    ...read,
    path: '/bill-payments',
    summary: 'Bill payments, newest first',
    query: billFilter,
    output: pageOf(listedBillPayment),
  },
  getBillAttention: {
    ...read,
    path: '/bill-payments/attention',
    summary: 'How much needs attention, and the money at stake',
    output: billAttention,
    refreshOn: ['billPayments', 'withdrawals'],
  },
  getBillTotals: {
    ...read,
    path: '/bill-payments/totals',
    summary: "Where the money of one day's bills stands. Today if no date is given",
    query: billSelection.pick({ date: true }),
    output: billTotals,
  },
  exportBillPayments: {
    ...read,
    path: '/bill-payments/export.csv',
    summary: 'Every bill that the filters select, for a spreadsheet',
    query: billSelection.extend(periodQuery.shape),
    output: z.string(),
    repliesWith: 'csv',
  },
  getBillPayment: {
    ...read,
    path: '/bill-payments/:id',
    summary: 'A bill with its attempts, refund and cases',
    params: byId,
    output: billPaymentDetail,
  },
  retryBillPayment: {
    ...actionOnBill,
    path: '/bill-payments/:id/retry',
    summary: 'Make the next attempt at a failed bill',
  },
  refundBillPayment: {
    ...actionOnBill,
    path: '/bill-payments/:id/refund',
    summary: "Credit a failed bill to the customer's wallet",
  },
  checkBillPayment: {
    ...actionOnBill,
    path: '/bill-payments/:id/check',
    summary: 'Ask the provider about every attempt now',
    output: billPaymentDetail.extend({ finding: z.string().describe('What it said, in words') }),
  },
  revealBillToken: {
    ...actionOnBill,
    path: '/bill-payments/:id/token',
    summary: 'Show the prepaid token of a delivered bill. Audited',
    body: nothing,
    output: z.object({ token: z.string() }),
  },
  sendBillToken: {
    ...actionOnBill,
    path: '/bill-payments/:id/send-token',
    summary: 'Ask the platform to send the customer their prepaid token again',
    body: nothing,
  },
  getPlatformBillPayment: {
    method: 'GET',
    path: '/platform/bill-payments/:id',
    access: 'platform',
    summary: 'A bill, with its prepaid token once it is delivered',
    params: byId,
    output: billPaymentDetail.extend({ token: z.string().nullable() }),
  },
  receiveBillPayment: {
    method: 'POST',
    path: '/platform/bill-payments',
    access: 'platform',
    summary: 'Hand in a bill that the customer has paid for',
    body: newBillPayment,
    output: billPaymentDetail,
  },
} as const satisfies RouteTable;
