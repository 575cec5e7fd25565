import type {
  BusinessDay,
  CaseOutcome,
  DaySpan,
  Instant,
  Money,
  OwnerType,
} from '@delivery-ops/domain';
import {
  and,
  eq,
  getTableColumns,
  gte,
  isNull,
  lt,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Db } from '../database/database';
import { isOneOf, lookUp, tally } from '../database/expressions';
import { oldestFirst, type PageWindow } from '../database/paging';
import { preparedQuery, preparedOneRowQuery, type Slots } from '../database/prepared-query';
import { billPayments as bills } from '../database/tables/bill-payments';
import { orders } from '../database/tables/orders';
import { ledgerEntries as ledger, paymentCases as cases } from '../database/tables/payments';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';
import { staffNameOf } from './staff';

/** The sums of one day or of one biller. */
interface BillMovements extends Record<
  'opening' | 'collected' | 'delivered' | 'refunded' | 'heldChange',
  Money
> {
  date: BusinessDay | null;
  billerName: string | null;
}

/**
 * What moved comes from the ledger. What was held comes from the bills: one that is pending or failed
 * now has been held since it came in, and any other was held until its entry. One statement, so that
 * both see the same moment. `offset 0` keeps the planner from reading every bill there is.
 */
export function sumBillMovements(
  db: Db,
  { from, until }: DaySpan,
  timeZone: string,
): Promise<BillMovements[]> {
  const movements = sql`(
    select *, case when at >= ${from} then (at at time zone ${timeZone})::date end as day from (
      select biller_name, 'held' as part, amount, created_at as at
      from ${bills} where status in ('pending', 'failed')
      union all
      select bill.biller_name, movement.*
      from ${ledger} entry
      cross join lateral (select biller_name, created_at from ${bills} where id = entry.entity_id offset 0) bill
      cross join lateral (select case entry.kind when 'reversal' then -entry.amount else entry.amount end as net) signed
      cross join lateral (
        values (entry.kind, net, entry.at), ('held', net, bill.created_at), ('held', -net, entry.at)
      ) movement (part, amount, at)
      where entry.owner_type = 'customer' and entry.at >= ${from} and bill.created_at < ${until}
        and (entry.at < ${until} or entry.kind <> 'collection')
        and (entry.kind, part) <> ('collection', 'held')
    ) dated where at < ${until}
  ) movements`;
  const sumOf = (condition: SQL) =>
    sql<Money>`coalesce(sum(amount) filter (where ${condition}), 0.00)`;

  return db
    .select({
      date: sql<BusinessDay | null>`to_char(day, 'YYYY-MM-DD')`,
      billerName: sql<string | null>`biller_name`,
      opening: sumOf(sql`part = 'held' and day is null`),
      heldChange: sumOf(sql`part = 'held' and day is not null`),
      collected: sumOf(sql`part = 'collection'`),
      delivered: sumOf(sql`part in ('delivery', 'reversal')`),
      refunded: sumOf(sql`part = 'refund'`),
    })
    .from(movements)
    .groupBy(sql`grouping sets (day, biller_name)`)
    .orderBy(sql`day, biller_name`);
}

function tallyWhere(amount: SQLWrapper, condition: SQL | undefined) {
  return {
    count: sql`count(*) filter (where ${condition})`.mapWith(Number),
    amount: sql<Money>`coalesce(sum(abs(${amount})) filter (where ${condition}), 0.00)`,
  };
}

export const tallyCases = preparedOneRowQuery((db, { from, until }: Slots<DaySpan>) => {
  const wasOpenAt = (time: SQLWrapper) => or(isNull(cases.closedAt), gte(cases.closedAt, time));
  const closedAs = (outcome: CaseOutcome) =>
    tallyWhere(cases.amount, and(lt(cases.closedAt, until), isOneOf(cases.outcome, [outcome])));
  return db
    .select({
      opened: tallyWhere(cases.amount, gte(cases.openedAt, from)),
      recovered: closedAs('recovered'),
      writtenOff: closedAs('writtenOff'),
      corrected: closedAs('corrected'),
      open: tallyWhere(cases.amount, wasOpenAt(until)),
    })
    .from(cases)
    .where(and(lt(cases.openedAt, until), wasOpenAt(from)));
});

export const tallyPayouts = preparedOneRowQuery((db, { from, until }: Slots<DaySpan>) =>
  db
    .select({
      taken: tallyWhere(ledger.amount, isOneOf(ledger.kind, ['reserve', 'debit'])),
      returned: tallyWhere(ledger.amount, isOneOf(ledger.kind, ['release', 'adjustment'])),
    })
    .from(ledger)
    .where(and(gte(ledger.at, from), lt(ledger.at, until))),
);

interface Owner {
  ownerType?: OwnerType;
  ownerId?: string;
}

const isOwnedBy = ({ ownerType, ownerId }: Slots<Owner>) =>
  and(ownerType && eq(ledger.ownerType, ownerType), ownerId && eq(ledger.ownerId, ownerId));

/** Each store and rider has an account, and what we hold for all customers is one more. */
const account = sql<string>`case ${ledger.ownerType} when 'customer' then '' else ${ledger.ownerType} || ' ' || ${ledger.ownerId} end`;
const change = sql<Money>`case when ${isOneOf(ledger.kind, ['delivery', 'refund'])} then -${ledger.amount} else ${ledger.amount} end`;

export const sumAccountsBefore = preparedQuery((db, slots: Slots<Owner & { before: Instant }>) =>
  db
    .select({ account, balance: sql<Money>`sum(${change})` })
    .from(ledger)
    .where(and(isOwnedBy(slots), lt(ledger.at, slots.before)))
    .groupBy(account),
);

const ownerName = sql<string | null>`case ${ledger.ownerType}
  when 'store' then ${lookUp(stores.name, eq(stores.id, ledger.ownerId))}
  when 'rider' then ${lookUp(riders.name, eq(riders.id, ledger.ownerId))}
  else ${lookUp(bills.customerName, eq(bills.id, ledger.entityId))} end`;
const inLedgerOrder = oldestFirst(ledger.at, ledger.seq);

export const searchLedger = preparedQuery((db, slots: Slots<Owner & DaySpan & PageWindow>) =>
  db
    .select({
      ...getTableColumns(ledger),
      account,
      change,
      ownerName,
      staffName: staffNameOf(ledger.staffId),
    })
    .from(ledger)
    .where(
      and(
        isOwnedBy(slots),
        inLedgerOrder.after(slots) ?? gte(ledger.at, slots.from),
        lt(ledger.at, slots.until),
      ),
    )
    .orderBy(...inLedgerOrder.orderBy)
    .limit(slots.rowCount),
);

const isRefundDue = isOneOf(orders.paymentState, ['refundDue']);

export const tallyRefundsDue = preparedOneRowQuery((db) =>
  db.select(tally(orders.total)).from(orders).where(isRefundDue),
);

/** A refund falls due with an order's last change, since a finished order changes only by being refunded. */
const longestDueFirst = oldestFirst(orders.updatedAt, orders.seq);

export const searchRefundsDue = preparedQuery((db, slots: Slots<PageWindow>) =>
  db
    .select({
      id: orders.id,
      seq: orders.seq,
      code: orders.code,
      amount: orders.total,
      since: orders.updatedAt,
    })
    .from(orders)
    .where(and(isRefundDue, longestDueFirst.after(slots)))
    .orderBy(...longestDueFirst.orderBy)
    .limit(slots.rowCount),
);
