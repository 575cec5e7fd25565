import type { CaseCause, PaymentType, PaymentCase } from '@delivery-ops/domain';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isAnyOf, isOneOf, tally } from '../database/expressions';
import { jsonList } from '../database/json';
import { newestFirst, type PageWindow } from '../database/paging';
import {
  preparedOneRowQuery,
  preparedRowQuery,
  preparedQuery,
  type Slots,
} from '../database/prepared-query';
import { paymentAttempts, paymentCases as cases } from '../database/tables/payments';
import { staffNameOf } from './staff';

export type CaseRow = typeof cases.$inferSelect;

const caseColumns = { ...getTableColumns(cases), closedByName: staffNameOf(cases.closedBy) };
const isOpen = isNull(cases.closedAt);

export const insertCaseIfNew = preparedRowQuery((db, slots: Slots<typeof cases.$inferInsert>) =>
  db.insert(cases).values(slots).onConflictDoNothing().returning({ id: cases.id }),
);

export const findCase = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select(caseColumns).from(cases).where(eq(cases.id, slots.id)),
);

export const findCaseAbout = preparedRowQuery(
  (db, slots: Slots<{ ref: string; causes: CaseCause[] }>) =>
    db
      .select({ id: cases.id })
      .from(cases)
      .where(and(eq(cases.ref, slots.ref), isAnyOf(cases.cause, slots.causes)))
      .orderBy(cases.seq),
);

export const findOpenCaseAbout = preparedRowQuery((db, slots: Slots<{ ref: string }>) =>
  db
    .select({ id: cases.id })
    .from(cases)
    .where(and(eq(cases.ref, slots.ref), isOpen)),
);

function caseList(isListed: SQL, listedAt: typeof cases.openedAt | typeof cases.closedAt) {
  const newest = newestFirst(listedAt, cases.seq);
  return preparedQuery((db, slots: Slots<PageWindow>) =>
    db
      .select({ ...caseColumns, listedAt: sql`${listedAt}`.mapWith(cases.openedAt) })
      .from(cases)
      .where(and(isListed, newest.after(slots)))
      .orderBy(...newest.orderBy)
      .limit(slots.rowCount),
  );
}

export const searchCases = {
  open: caseList(isOpen, cases.openedAt),
  closed: caseList(isNotNull(cases.closedAt), cases.closedAt),
};

/** Open cases about an unknown operation whose record has since arrived. */
export const findExplainedCases = preparedQuery((db) =>
  db
    .select({ id: cases.id, entityType: cases.entityType, recordId: paymentAttempts.entityId })
    .from(cases)
    .innerJoin(paymentAttempts, eq(paymentAttempts.ref, cases.ref))
    .where(and(isOpen, isOneOf(cases.cause, ['unknownOperation']))),
);

export const tallyOpenCases = preparedOneRowQuery((db) =>
  db.select(tally(cases.amount)).from(cases).where(isOpen),
);

type Closing = Pick<CaseRow, 'id' | 'closedAt' | 'closedBy' | 'outcome' | 'note'>;

export const closeCaseIfOpen = preparedRowQuery((db, { id, ...closing }: Slots<Closing>) =>
  db
    .update(cases)
    .set(closing)
    .where(and(eq(cases.id, id), isOpen))
    .returning({ id: cases.id }),
);

/** A record's cases, open and closed, as one column of its detail query. */
export function casesOf(type: PaymentType, id: SQLWrapper): SQL<PaymentCase[]> {
  return jsonList<PaymentCase>(
    {
      id: cases.id,
      entityType: cases.entityType,
      entityId: cases.entityId,
      ref: cases.ref,
      cause: cases.cause,
      summary: cases.summary,
      amount: cases.amount,
      openedAt: cases.openedAt,
      closedAt: cases.closedAt,
      closedByName: staffNameOf(cases.closedBy),
      outcome: cases.outcome,
      note: cases.note,
    },
    {
      from: cases,
      where: and(isOneOf(cases.entityType, [type]), eq(cases.entityId, id)),
      orderBy: cases.seq,
    },
  );
}
