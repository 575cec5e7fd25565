import { z } from 'zod';
import { byId, noteText, nothing, recordId } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { caseOutcome, paymentAttempt, paymentCase } from './schemas';

const settlement = z.object({
  state: z.enum(['failed', 'delivered']),
  note: noteText.describe("The provider's evidence"),
});
export type Settlement = z.output<typeof settlement>;

const caseClosing = z.object({ outcome: caseOutcome, note: noteText });
export type CaseClosing = z.output<typeof caseClosing>;

const caseFilter = pageQuery.extend({ status: z.enum(['open', 'closed']).default('open') });
export type CaseFilter = z.output<typeof caseFilter>;

export const paymentRoutes = {
  listPaymentCases: {
    method: 'GET',
    path: '/payment-cases',
    access: 'billPayments.manage',
    summary: 'Cases of bills and payouts, the last to be opened or closed first',
    query: caseFilter,
    output: pageOf(paymentCase),
    refreshOn: ['billPayments', 'withdrawals'],
  },
  getPaymentCase: {
    method: 'GET',
    path: '/payment-cases/:id',
    access: 'billPayments.manage',
    summary: 'A case, open or closed',
    params: byId,
    output: paymentCase,
    refreshOn: ['billPayments'],
  },
  closePaymentCase: {
    method: 'POST',
    path: '/payment-cases/:id/close',
    access: 'billPayments.manage',
    summary: 'Close a case. As corrected, a delivery that was called failed counts as reversed',
    params: byId,
    body: caseClosing,
    output: paymentCase,
  },
  settlePaymentAttempt: {
    method: 'POST',
    path: '/payment-attempts/:ref/settle',
    access: 'attempts.settle',
    summary: 'Settle an attempt that has been open for over 24 hours',
    params: z.object({ ref: recordId }),
    body: settlement,
    output: paymentAttempt,
  },
  receiveProviderCallback: {
    method: 'POST',
    path: '/provider/callback',
    access: 'open',
    summary: "The payment provider's signed word that an operation has changed",
    body: z.object({ ref: recordId }),
    output: nothing,
  },
} as const satisfies RouteTable;
