import {
  isService,
  listedOrder,
  openOrderStatuses,
  order,
  orderDetail,
  orderSortOf,
  unstartedOrderStatuses,
  verticals,
  waitingOrderStatuses,
  type ChangedRows,
  type Instant,
  type OrderEvent,
  type OrderNote,
  type OrderStatus,
  type PaymentState,
  type Vertical,
} from '@delivery-ops/domain';
import {
  and,
  count,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lt,
  lte,
  max,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isAnyOf, isOneOf, lookUp } from '../database/expressions';
import { jsonList, jsonRow } from '../database/json';
import { selectJsonPage } from '../database/json-page';
import { newestFirst, oldestFirst, type PageWindow } from '../database/paging';
import {
  preparedOneRowQuery,
  preparedRowQuery,
  preparedQuery,
  type Slot,
  type Slots,
} from '../database/prepared-query';
import { preparedSearch, type TextSearch } from '../database/search';
import { orderEvents, orderNotes, orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';
import { staffNameOf } from './staff';

const reservedRiderName = lookUp(riders.name, eq(riders.id, orders.reservedRiderId));
const isSuspended = (reviewStatus: SQLWrapper) =>
  sql<boolean>`${reviewStatus} is not distinct from 'suspended'`;

const isWaiting = isOneOf(orders.status, waitingOrderStatuses);

export function isStuckSince(threshold: Slot): SQL | undefined {
  return and(isWaiting, lt(orders.waitingSince, threshold));
}

/** `isLate`, in SQL. */
function isLateAt(now: Slot): SQL | undefined {
  return and(
    isOneOf(orders.status, openOrderStatuses),
    or(
      isOneOf(orders.status, unstartedOrderStatuses),
      not(isOneOf(orders.vertical, verticals.filter(isService))),
    ),
    lt(orders.dueAt, now),
  );
}

/** `isUpcoming`, in SQL. */
function isUpcomingAt(now: Slot): SQL | undefined {
  return and(isOneOf(orders.status, unstartedOrderStatuses), gte(orders.scheduledFor, now));
}

interface OrderSearch extends ChangedRows, PageWindow, TextSearch {
  vertical?: Vertical;
  statuses?: OrderStatus[];
  /** A kept plan cannot see the statuses, so it is told that it seeks among the few open orders. */
  onlyOpen?: true;
  from?: Instant;
  until?: Instant;
  scheduledFrom?: Instant;
  scheduledUntil?: Instant;
  stuckThreshold?: Instant;
  lateAt?: Instant;
  upcomingAt?: Instant;
  followUp?: true;
  storeId?: string;
  riderId?: string;
  paymentState?: PaymentState;
}

const listedJson = jsonRow(listedOrder, {
  ...getTableColumns(orders),
  riderName: lookUp(riders.name, eq(riders.id, orders.riderId)),
  reservedRiderName,
  storeName: lookUp(stores.name, eq(stores.id, orders.storeId)),
  storeSuspended: isSuspended(lookUp(stores.reviewStatus, eq(stores.id, orders.storeId))),
});

export const searchOrders = preparedSearch((db, slots: Slots<OrderSearch>) => {
  const time = orderSortOf({
    stuck: Boolean(slots.stuckThreshold),
    late: Boolean(slots.lateAt),
    upcoming: Boolean(slots.upcomingAt ?? slots.scheduledFrom),
  });
  const sort = (time === 'createdAt' ? newestFirst : oldestFirst)(orders[time], orders.seq);
  const filters = and(
    slots.ids && isAnyOf(orders.id, slots.ids),
    slots.vertical && eq(orders.vertical, slots.vertical),
    slots.statuses && isAnyOf(orders.status, slots.statuses),
    slots.onlyOpen && isOneOf(orders.status, openOrderStatuses),
    slots.from && gte(orders.createdAt, slots.from),
    slots.until && lt(orders.createdAt, slots.until),
    slots.scheduledFrom && gte(orders.scheduledFor, slots.scheduledFrom),
    slots.scheduledUntil && lt(orders.scheduledFor, slots.scheduledUntil),
    slots.stuckThreshold && isStuckSince(slots.stuckThreshold),
    slots.lateAt && isLateAt(slots.lateAt),
    slots.upcomingAt && isUpcomingAt(slots.upcomingAt),
    slots.followUp && isNotNull(orders.followUpNote),
    slots.storeId && eq(orders.storeId, slots.storeId),
    slots.riderId && eq(orders.riderId, slots.riderId),
    slots.paymentState && eq(orders.paymentState, slots.paymentState),
  );
  return selectJsonPage(db, listedJson, { from: orders, filters, sort }, slots);
});

export const countWaitingOrders = preparedOneRowQuery((db, slots: Slots<{ now: Instant }>) =>
  db
    .select({ count: count() })
    .from(orders)
    .where(and(isWaiting, lte(orders.waitingSince, slots.now))),
);

export const countStuckOrders = preparedOneRowQuery((db, slots: Slots<{ threshold: Instant }>) =>
  db.select({ count: count() }).from(orders).where(isStuckSince(slots.threshold)),
);

export const countLateOrders = preparedOneRowQuery((db, slots: Slots<{ now: Instant }>) =>
  db.select({ count: count() }).from(orders).where(isLateAt(slots.now)),
);

export const countOrdersToFollowUp = preparedOneRowQuery((db) =>
  db.select({ count: count() }).from(orders).where(isNotNull(orders.followUpNote)),
);

export const countOrdersByVertical = preparedQuery(
  (db, slots: Slots<{ from: Instant; until: Instant }>) =>
    db
      .select({ vertical: orders.vertical, count: count() })
      .from(orders)
      .where(and(gte(orders.createdAt, slots.from), lt(orders.createdAt, slots.until)))
      .groupBy(orders.vertical),
);

const timeline = jsonList<OrderEvent>(
  {
    id: sql`${orderEvents.seq}::text`,
    orderId: orderEvents.orderId,
    fromStatus: orderEvents.fromStatus,
    toStatus: orderEvents.toStatus,
    staffId: orderEvents.staffId,
    staffName: staffNameOf(orderEvents.staffId),
    note: orderEvents.note,
    at: orderEvents.at,
  },
  { from: orderEvents, where: eq(orderEvents.orderId, orders.id), orderBy: orderEvents.seq },
);

const notes = jsonList<OrderNote>(
  {
    id: sql`${orderNotes.seq}::text`,
    kind: orderNotes.kind,
    text: orderNotes.text,
    staffId: orderNotes.staffId,
    staffName: staffNameOf(orderNotes.staffId),
    at: orderNotes.at,
  },
  { from: orderNotes, where: eq(orderNotes.orderId, orders.id), orderBy: orderNotes.seq },
);

const summaryJson = jsonRow(order.omit({ followUpNote: true }), {
  ...getTableColumns(orders),
  riderName: riders.name,
  reservedRiderName,
  storeName: stores.name,
  storeSuspended: isSuspended(stores.reviewStatus),
});

const historyJson = jsonRow(
  orderDetail.pick({ followUpNote: true, declinedRiderIds: true, events: true, notes: true }),
  { ...getTableColumns(orders), events: timeline, notes },
);

/** In parts, since staff notes stay out of the change feed, and not every role may see contacts. */
export const findOrderDetail = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({
      summary: summaryJson,
      history: historyJson,
      customerId: orders.customerId,
      customerPhone: orders.customerPhone,
      riderPhone: riders.phone,
      storePhone: stores.phone,
    })
    .from(orders)
    .leftJoin(riders, eq(riders.id, orders.riderId))
    .leftJoin(stores, eq(stores.id, orders.storeId))
    .where(eq(orders.id, slots.id)),
);

const judged = {
  id: orders.id,
  code: orders.code,
  vertical: orders.vertical,
  status: orders.status,
  version: orders.version,
  paymentState: orders.paymentState,
  riderId: orders.riderId,
  reservedRiderId: orders.reservedRiderId,
  declinedRiderIds: orders.declinedRiderIds,
  undeliveredReason: orders.undeliveredReason,
  scheduledFor: orders.scheduledFor,
};

export type OrderRow = typeof orders.$inferSelect;
export type LockedOrder = Pick<OrderRow, keyof typeof judged>;

/** Joins nothing: after waiting for a lock, PostgreSQL rereads only the locked row. */
export const lockOrder = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select(judged).from(orders).where(eq(orders.id, slots.id)).for('no key update'),
);

export const findIntakeDigest = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select({ intakeDigest: orders.intakeDigest }).from(orders).where(eq(orders.id, slots.id)),
);

export const insertOrderIfNew = preparedRowQuery((db, slots: Slots<typeof orders.$inferInsert>) =>
  db.insert(orders).values(slots).onConflictDoNothing().returning({ id: orders.id }),
);

type OrderUpdate = Pick<OrderRow, 'id'> & Partial<OrderRow>;

export const updateOrder = preparedQuery((db, { id, ...changed }: Slots<OrderUpdate>) =>
  db.update(orders).set(changed).where(eq(orders.id, id)),
);

/** A timeline never runs backwards, though clocks differ and a writer may have waited for the lock. */
export const insertOrderEvent = preparedOneRowQuery(
  (db, slots: Slots<typeof orderEvents.$inferInsert>) => {
    const createdAt = lookUp(orders.createdAt, eq(orders.id, slots.orderId));
    const lastStepAt = db
      .select({ at: max(orderEvents.at) })
      .from(orderEvents)
      .where(eq(orderEvents.orderId, slots.orderId));
    return db
      .insert(orderEvents)
      .values({ ...slots, at: sql`greatest(${slots.at}, ${createdAt}, ${lastStepAt})` })
      .returning({ at: orderEvents.at });
  },
);

/** Gives nothing for a refused report that the order has a note of already. */
export const insertOrderNote = preparedRowQuery(
  (db, slots: Slots<typeof orderNotes.$inferInsert>) =>
    db.insert(orderNotes).values(slots).onConflictDoNothing().returning({ seq: orderNotes.seq }),
);
