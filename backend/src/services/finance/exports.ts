import type { Readable } from 'node:stream';
import {
  caseLineLabels,
  exportNameOf,
  payoutLineLabels,
  sumMoney,
  type BillSelection,
  type Holdings,
  type LedgerSelection,
  type Money,
  type Period,
  type Tally,
} from '@delivery-ops/domain';
import { invalidInput } from '../../core/errors';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { searchLedger, sumAccountsBefore } from '../../repositories/finance';
import { searchWithdrawals } from '../../repositories/withdrawals';
import { findOwner } from '../balances/movements';
import { listBills } from '../bill-payments/queries';
import { csvOf, everyPage, keptAsText, timeWriter } from './csv';
import { readReport, resolvePeriod } from './report';

export interface CsvFile {
  fileName: string;
  content: Readable;
}

/** An export with no first day has everything. */
const BEGINNING = '1970-01-01';

export function exportBills(context: Context, selection: BillSelection & Partial<Period>): CsvFile {
  const { currency, timeZone } = context.settings;
  const asked = selection.date ? { from: selection.date, to: selection.date } : selection;
  const { to, span } = resolvePeriod(context, asked, BEGINNING);
  const time = timeWriter(timeZone);
  const pages = everyPage(async (page) =>
    (await listBills(context, { ...selection, ...page }, span)).parse(),
  );
  return {
    fileName: exportNameOf('bill-payments', to, asked),
    content: csvOf(pages, {
      Id: (bill) => keptAsText(bill.id),
      [`Created (${timeZone})`]: (bill) => time(bill.createdAt),
      Customer: (bill) => bill.customerName,
      Category: (bill) => bill.category,
      Biller: (bill) => bill.billerName,
      'Customer reference': (bill) => keptAsText(bill.customerRef),
      [`Amount (${currency})`]: (bill) => bill.amount,
      Status: (bill) => bill.status,
      Attempts: (bill) => bill.attempts,
      'Provider reference': (bill) => keptAsText(bill.providerRef),
      Reason: (bill) => bill.reason,
    }),
  };
}

export function exportWithdrawals(context: Context, asked: Partial<Period>): CsvFile {
  const { currency, timeZone } = context.settings;
  const { to, span } = resolvePeriod(context, asked, BEGINNING);
  const time = timeWriter(timeZone);
  const pages = everyPage((page) =>
    readPage(page, 'createdAt', (window) =>
      searchWithdrawals(context.database.db, { ...span, ...window }),
    ),
  );
  return {
    fileName: exportNameOf('withdrawals', to, asked),
    content: csvOf(pages, {
      Id: (row) => keptAsText(row.id),
      [`Requested (${timeZone})`]: (row) => time(row.createdAt),
      'Owner type': (row) => row.ownerType,
      'Owner id': (row) => keptAsText(row.ownerId),
      Owner: (row) => row.ownerName,
      'Account ending': (row) => keptAsText(row.accountLast4),
      [`Amount (${currency})`]: (row) => row.amount,
      Status: (row) => row.status,
      [`Decided (${timeZone})`]: (row) => time(row.decidedAt),
      'Provider reference': (row) => keptAsText(row.providerRef),
      Reason: (row) => row.reason,
    }),
  };
}

export async function exportLedger(
  context: Context,
  { ownerType, ownerId, ...asked }: LedgerSelection,
): Promise<CsvFile> {
  const {
    database: { db },
    settings: { currency, timeZone },
  } = context;
  if (ownerId && !ownerType)
    throw invalidInput({ field: 'ownerType', message: 'Required with ownerId' });
  if (ownerId && ownerType) await findOwner(db, { ownerType, ownerId });
  const { to, span } = resolvePeriod(context, asked, BEGINNING);
  const time = timeWriter(timeZone);

  const opening = await sumAccountsBefore(db, { ownerType, ownerId, before: span.from });
  const balances = new Map(opening.map(({ account, balance }) => [account, balance]));
  function balanceAfter({ account, change }: { account: string; change: Money }): Money {
    const balance = sumMoney([balances.get(account) ?? '0.00', change]);
    balances.set(account, balance);
    return balance;
  }

  const pages = everyPage((page) =>
    readPage(page, 'at', (window) => searchLedger(db, { ownerType, ownerId, ...span, ...window })),
  );
  return {
    fileName: exportNameOf(['ledger', ownerType, ownerId].filter(Boolean).join('-'), to, asked),
    content: csvOf(pages, {
      [`Time (${timeZone})`]: (entry) => time(entry.at),
      Entry: (entry) => entry.kind,
      Record: (entry) => keptAsText(entry.entityId),
      'Owner type': (entry) => entry.ownerType,
      'Owner id': (entry) => keptAsText(entry.ownerId),
      Owner: (entry) => entry.ownerName,
      [`Amount (${currency})`]: (entry) => entry.change,
      [`Balance (${currency})`]: balanceAfter,
      By: (entry) => entry.staffName,
    }),
  };
}

type ReportLine = { section: string; name: string } & Partial<Holdings & Tally>;

function linesOf<Key extends string>(
  section: string,
  labels: Record<Key, string>,
  tallies: Record<Key, Tally>,
): ReportLine[] {
  return (Object.keys(labels) as Key[]).map((key) => ({
    section,
    name: labels[key],
    ...tallies[key],
  }));
}

export async function exportReport(context: Context, asked: Partial<Period>): Promise<CsvFile> {
  const { currency } = context.settings;
  const report = await readReport(context, asked);
  const lines: ReportLine[] = [
    { section: 'Period', name: `${report.from} to ${report.to}`, ...report },
    ...report.days.map((day) => ({ section: 'Day', name: day.date, ...day })),
    ...report.billers.map((biller) => ({ section: 'Biller', name: biller.billerName, ...biller })),
    ...linesOf('Cases', caseLineLabels, report.cases),
    ...linesOf('Payouts', payoutLineLabels, report.payouts),
  ];
  return {
    fileName: exportNameOf('finance-report', report.to, report),
    content: csvOf([lines], {
      Section: (line) => line.section,
      Name: (line) => line.name,
      [`Opening (${currency})`]: (line) => line.opening,
      [`Collected (${currency})`]: (line) => line.collected,
      [`Delivered (${currency})`]: (line) => line.delivered,
      [`Refunded (${currency})`]: (line) => line.refunded,
      [`Closing (${currency})`]: (line) => line.closing,
      Count: (line) => line.count,
      [`Amount (${currency})`]: (line) => line.amount,
    }),
  };
}
