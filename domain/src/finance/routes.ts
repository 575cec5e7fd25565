import { z } from 'zod';
import { businessDay, byId, nameText, nothing, recordId, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { ownerTypes } from '../withdrawals/schemas';
import {
  periodReport,
  reconciliation,
  reconciliationStatus,
  refundDue,
  statementFile,
  statementFileDetail,
  tally,
} from './schemas';

export const periodQuery = z.object({
  from: businessDay.optional().describe('The first business day'),
  to: businessDay.optional().describe('The last business day. Today if left out'),
});

const ledgerSelection = periodQuery.extend({
  ownerType: z.enum(ownerTypes).optional(),
  ownerId: recordId.optional(),
});
export type LedgerSelection = z.output<typeof ledgerSelection>;

const column = nameText.optional().describe("One of the `choices` in an earlier refusal's details");
const columnChoices = z.object({
  referenceColumn: column,
  amountColumn: column,
  stateColumn: column,
});
export type ColumnChoices = z.output<typeof columnChoices>;

/** A body that is a file's bytes, and no JSON. */
export const fileBody = z
  .instanceof(Uint8Array, { error: 'The file is empty' })
  .meta({ type: 'string', format: 'binary' });

const read = { method: 'GET', access: 'billPayments.manage' } as const;
const download = { ...read, query: periodQuery, output: z.string(), repliesWith: 'csv' } as const;

export const financeRoutes = {
  // It reads a whole period, so no live change refreshes it.
  getPeriodReport: {
    ...read,
    path: '/finance/report',
    summary: 'What happened to the money in a period. One day if `from` is left out',
    query: periodQuery,
    output: periodReport,
  },
  exportPeriodReport: {
    ...download,
    path: '/finance/report.csv',
    summary: 'The period report, for a spreadsheet',
  },
  exportLedger: {
    ...download,
    path: '/finance/ledger.csv',
    summary: 'Ledger entries with running balances, oldest first',
    query: ledgerSelection,
  },
  exportWithdrawals: {
    ...download,
    path: '/withdrawals/export.csv',
    access: 'withdrawals.manage',
    summary: 'The withdrawals requested in a period, for a spreadsheet',
  },
  listRefundsDue: {
    ...read,
    path: '/finance/refunds-due',
    summary: 'Orders whose refund the platform has not yet reported, longest waiting first',
    query: pageQuery,
    output: pageOf(refundDue),
  },
  getRefundsDueTotal: {
    ...read,
    path: '/finance/refunds-due/total',
    summary: 'How many order refunds are due, and their sum',
    output: tally,
  },
  reconcilePayments: {
    method: 'POST',
    path: '/reconciliations',
    access: 'billPayments.manage',
    summary:
      "Compare the provider's last seven days of statements with our attempts, or join the run under way. Answers within 10 seconds",
    body: nothing,
    output: reconciliation,
  },
  getReconciliationStatus: {
    ...read,
    path: '/reconciliations/status',
    summary: "How our records stand with the provider's",
    output: reconciliationStatus,
    refreshOn: ['billPayments'],
  },
  checkStatementFile: {
    method: 'POST',
    path: '/statement-files',
    access: 'billPayments.manage',
    summary: "Compare a vendor's CSV or XLSX statement with our records",
    query: columnChoices.extend({ name: requiredText(255).default('Statement') }),
    body: fileBody,
    output: statementFileDetail,
  },
  listStatementFiles: {
    ...read,
    path: '/statement-files',
    summary: 'The files that have been checked, newest first',
    query: pageQuery,
    output: pageOf(statementFile),
    refreshOn: ['billPayments'],
  },
  getStatementFile: {
    ...read,
    path: '/statement-files/:id',
    summary: 'What the last check of a file found',
    params: byId,
    output: statementFileDetail,
    refreshOn: ['billPayments'],
  },
} as const satisfies RouteTable;
