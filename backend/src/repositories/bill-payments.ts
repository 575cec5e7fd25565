import {
  listedBillPayment,
  type BillCategory,
  type BillPaymentDetail,
  type BillStatus,
  type ChangedRows,
  type DaySpan,
  type Instant,
} from '@delivery-ops/domain';
import { and, eq, getTableColumns, gte, lt, lte, sql } from 'drizzle-orm';
import { isAnyOf, isOneOf, tally } from '../database/expressions';
import { jsonList, jsonRow } from '../database/json';
import { selectJsonPage } from '../database/json-page';
import { newestFirst, oldestFirst, type PageWindow } from '../database/paging';
import {
  preparedOneRowQuery,
  preparedRowQuery,
  preparedQuery,
  type Slots,
} from '../database/prepared-query';
import { preparedSearch, type TextSearch } from '../database/search';
import { billPayments as bills } from '../database/tables/bill-payments';
import { ledgerEntries as ledger, paymentAttempts as attempts } from '../database/tables/payments';
import { attemptLogOf, isAttemptOf } from './payment-attempts';
import { casesOf } from './payment-cases';
import { staffNameOf } from './staff';

export type BillRow = typeof bills.$inferSelect;

export const isAttemptOfBill = isAttemptOf('billPayment', bills.id);
const isFailed = isOneOf(bills.status, ['failed']);

interface BillSearch extends ChangedRows, PageWindow, TextSearch, Partial<DaySpan> {
  category?: BillCategory;
  statuses?: BillStatus[];
  billerName?: string;
  attentionBy?: Instant;
}

const listedJson = jsonRow(listedBillPayment, getTableColumns(bills));

export const searchBills = preparedSearch((db, slots: Slots<BillSearch>) => {
  const sort = slots.attentionBy
    ? oldestFirst(bills.waitingSince, bills.seq)
    : newestFirst(bills.createdAt, bills.seq);
  const filters = and(
    slots.ids && isAnyOf(bills.id, slots.ids),
    slots.category && eq(bills.category, slots.category),
    slots.statuses && isAnyOf(bills.status, slots.statuses),
    slots.billerName && eq(bills.billerName, slots.billerName),
    slots.from && gte(bills.createdAt, slots.from),
    slots.until && lt(bills.createdAt, slots.until),
    slots.attentionBy && lte(bills.attentionSince, slots.attentionBy),
  );
  return selectJsonPage(db, listedJson, { from: bills, filters, sort }, slots);
});

const refunds = jsonList<NonNullable<BillPaymentDetail['refund']>>(
  {
    amount: ledger.amount,
    staffName: staffNameOf(ledger.staffId),
    at: ledger.at,
  },
  {
    from: ledger,
    where: and(isOneOf(ledger.kind, ['refund']), eq(ledger.entityId, bills.id)),
    orderBy: ledger.seq,
  },
);

const token = sql`
  select ${attempts.token} from ${attempts}
  where ${isAttemptOfBill} and ${attempts.state} = 'delivered' and ${attempts.token} <> ''
  order by ${attempts.number} limit 1`;

export const findBillDetail = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({
      ...getTableColumns(bills),
      attemptLog: attemptLogOf('billPayment', bills.id),
      cases: casesOf('billPayment', bills.id),
      refunds,
      token: sql<string | null>`(${token})`,
    })
    .from(bills)
    .where(eq(bills.id, slots.id)),
);

export const findBill = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(bills).where(eq(bills.id, slots.id)),
);

export const lockBill = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select().from(bills).where(eq(bills.id, slots.id)).for('no key update'),
);

export const insertBillIfNew = preparedRowQuery((db, slots: Slots<typeof bills.$inferInsert>) =>
  db.insert(bills).values(slots).onConflictDoNothing().returning({ id: bills.id }),
);

export const updateBill = preparedQuery(
  (db, { id, ...changed }: Slots<Pick<BillRow, 'id'> & Partial<BillRow>>) =>
    db.update(bills).set(changed).where(eq(bills.id, id)),
);

export const tallyFailedBills = preparedOneRowQuery((db) =>
  db.select(tally(bills.amount)).from(bills).where(isFailed),
);

export const tallyBillsNeedingAttention = preparedOneRowQuery(
  (db, slots: Slots<{ now: Instant }>) =>
    db.select(tally(bills.amount)).from(bills).where(lte(bills.attentionSince, slots.now)),
);

export const tallyBillsByStatus = preparedQuery((db, slots: Slots<DaySpan>) =>
  db
    .select({ status: bills.status, ...tally(bills.amount) })
    .from(bills)
    .where(and(gte(bills.createdAt, slots.from), lt(bills.createdAt, slots.until)))
    .groupBy(bills.status),
);
