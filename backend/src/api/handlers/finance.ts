import type { financeRoutes } from '@delivery-ops/domain';
import { exportLedger, exportReport, exportWithdrawals } from '../../services/finance/exports';
import { readReconciliationStatus, reconcileOnDemand } from '../../services/finance/reconciliation';
import { listRefundsDue, readRefundsDueTotal } from '../../services/finance/refunds-due';
import { readReport } from '../../services/finance/report';
import {
  checkStatementFile,
  listStatementFiles,
  readStatementFile,
} from '../../services/finance/statement-files/check';
import type { HandlersOf } from './types';

export const financeHandlers: HandlersOf<typeof financeRoutes> = {
  getPeriodReport: (context, { query }) => readReport(context, query),
  exportPeriodReport: (context, { query }) => exportReport(context, query),
  exportLedger: (context, { query }) => exportLedger(context, query),
  exportWithdrawals: (context, { query }) => exportWithdrawals(context, query),
  listRefundsDue: (context, { query }) => listRefundsDue(context, query),
  getRefundsDueTotal: (context) => readRefundsDueTotal(context),
  reconcilePayments: (context, { actor }) => reconcileOnDemand(context, actor),
  getReconciliationStatus: (context) => readReconciliationStatus(context),
  checkStatementFile: (context, { actor, body, query }) =>
    checkStatementFile(context, actor, body as Buffer, query),
  listStatementFiles: (context, { query }) => listStatementFiles(context, query),
  getStatementFile: ({ database }, { params }) => readStatementFile(database.db, params.id),
};
