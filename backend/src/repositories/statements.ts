import type { AttemptState, BillCategory, DaySpan, Instant, Money } from '@delivery-ops/domain';
import { and, eq, getTableColumns, gte, lt, or, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { statementFiles as files } from '../database/tables/finance';
import { paymentAttempts as attempts } from '../database/tables/payments';
import type { PaymentKey } from './payment-attempts';
import { staffNameOf } from './staff';

/** As much of an attempt as a statement is compared with. */
export interface OurOperation extends PaymentKey {
  ref: string;
  number: number;
  providerRef: string | null;
  state: AttemptState;
  amount: Money;
  /** Null for a payout. */
  category: BillCategory | null;
  createdAt: Instant;
}

const { ref, number, providerRef, entityType, entityId, state, createdAt, request } = attempts;
const operationColumns = {
  ...{ ref, number, providerRef, entityType, entityId, state, createdAt },
  amount: sql<Money>`${request} ->> 'amount'`,
  category: sql<BillCategory | null>`${request} -> 'destination' ->> 'category'`,
};

export const findOperationsByReference = preparedQuery(
  (db, slots: Slots<{ refs: string[]; providerRefs: string[] }>) =>
    db
      .select(operationColumns)
      .from(attempts)
      .where(or(isAnyOf(ref, slots.refs), isAnyOf(providerRef, slots.providerRefs))),
);

const OPERATIONS_PER_PAGE = 500;

const findAcknowledgedAfter = preparedQuery((db, slots: Slots<DaySpan & { afterRef: string }>) =>
  db
    .select(operationColumns)
    .from(attempts)
    .where(
      and(
        gte(createdAt, slots.from),
        lt(createdAt, slots.until),
        sql`(${createdAt}, ${ref}) > (${slots.from}, ${slots.afterRef})`,
        eq(attempts.acknowledged, true),
      ),
    )
    .orderBy(createdAt, ref)
    .limit(OPERATIONS_PER_PAGE),
);

/** The attempts of a time that the provider has shown a record of, a page at a time. */
export async function* walkAcknowledgedOperations(
  db: Db,
  span: DaySpan,
): AsyncGenerator<OurOperation[]> {
  let last: Pick<OurOperation, 'createdAt' | 'ref'> | undefined = { createdAt: span.from, ref: '' };
  while (last) {
    const page: OurOperation[] = await findAcknowledgedAfter(db, {
      from: last.createdAt,
      until: span.until,
      afterRef: last.ref,
    });
    yield page;
    last = page[OPERATIONS_PER_PAGE - 1];
  }
}

const fileColumns = { ...getTableColumns(files), checkedByName: staffNameOf(files.checkedBy) };
const { differences: _differences, unreadRows: _unreadRows, ...listedColumns } = fileColumns;
const newest = newestFirst(files.checkedAt, files.seq);

export async function saveStatementFile(db: Db, file: typeof files.$inferInsert): Promise<void> {
  await db.insert(files).values(file).onConflictDoUpdate({ target: files.id, set: file });
}

export const findStatementFile = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select(fileColumns).from(files).where(eq(files.id, slots.id)),
);

export const searchStatementFiles = preparedQuery((db, slots: Slots<PageWindow>) =>
  db
    .select(listedColumns)
    .from(files)
    .where(newest.after(slots))
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);
