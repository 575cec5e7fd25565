import {
  waitingOrderStatuses,
  type Instant,
  type OrderEvent,
  type OrderNote,
  type OrderStatus,
  type Vertical,
} from '@delivery-ops/domain';
import { and, count, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, isOneOf, isoTime, jsonList, lookUp } from '../database/expressions';
import { newestFirst, oldestFirst } from '../database/paging';
import { preparedRowQuery, preparedQuery, type Slot, type Slots } from '../database/prepared-query';
import { orderEvents, orderNotes, orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';
import { stores } from '../database/tables/stores';
import { searchedList, searchStatement, type TextSearch } from '../database/text-search';
import { staffNameOf } from './staff';

const {
  searchKeys: _keys,
  intakeDigest: _digest,
  customerId,
  customerPhone,
  ...listed
} = getTableColumns(orders);

export function isStuckSince(threshold: Slot): SQL | undefined {
  return and(isOneOf(orders.status, waitingOrderStatuses), lt(orders.waitingSince, threshold));
}

interface OrderSearch extends TextSearch {
  vertical?: Vertical;
  statuses?: OrderStatus[];
  from?: Instant;
  until?: Instant;
  stuckThreshold?: Instant;
}

export const searchOrders = searchStatement((db, slots: Slots<OrderSearch>) => {
  const sort = slots.stuckThreshold
    ? oldestFirst(orders.waitingSince, orders.seq)
    : newestFirst(orders.createdAt, orders.seq);
  const filters = and(
    slots.vertical && eq(orders.vertical, slots.vertical),
    slots.statuses && isAnyOf(orders.status, slots.statuses),
    slots.from && gte(orders.createdAt, slots.from),
    slots.until && lt(orders.createdAt, slots.until),
    slots.stuckThreshold && isStuckSince(slots.stuckThreshold),
  );
  const { where, orderBy } = searchedList(orders, filters, sort, slots);
  return db
    .select({ ...listed, riderName: lookUp(riders.name, eq(riders.id, orders.riderId)) })
    .from(orders)
    .where(where)
    .orderBy(...orderBy)
    .limit(slots.rowCount);
});

export const countStuckOrders = preparedRowQuery((db, slots: Slots<{ threshold: Instant }>) =>
  db.select({ count: count() }).from(orders).where(isStuckSince(slots.threshold)),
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
    at: isoTime(orderEvents.at),
  },
  { from: orderEvents, where: eq(orderEvents.orderId, orders.id), orderBy: orderEvents.seq },
);

const notes = jsonList<OrderNote>(
  {
    id: sql`${orderNotes.seq}::text`,
    text: orderNotes.text,
    staffId: orderNotes.staffId,
    staffName: staffNameOf(orderNotes.staffId),
    at: isoTime(orderNotes.at),
  },
  { from: orderNotes, where: eq(orderNotes.orderId, orders.id), orderBy: orderNotes.seq },
);

export const findOrderDetail = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db
    .select({
      ...listed,
      customerId,
      customerPhone,
      riderName: riders.name,
      riderPhone: riders.phone,
      storeName: stores.name,
      events: timeline,
      notes,
    })
    .from(orders)
    .leftJoin(riders, eq(riders.id, orders.riderId))
    .leftJoin(stores, eq(stores.id, orders.storeId))
    .where(eq(orders.id, slots.id)),
);

const standing = {
  id: orders.id,
  code: orders.code,
  vertical: orders.vertical,
  status: orders.status,
  version: orders.version,
  paymentState: orders.paymentState,
  riderId: orders.riderId,
  scheduledFor: orders.scheduledFor,
  intakeDigest: orders.intakeDigest,
};

type OrderRow = typeof orders.$inferSelect;
export type LockedOrder = Pick<OrderRow, keyof typeof standing>;

/** Joins nothing: after waiting for a lock, PostgreSQL rereads only the locked row. */
export const lockOrder = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select(standing).from(orders).where(eq(orders.id, slots.id)).for('no key update'),
);

export const insertOrderIfNew = preparedRowQuery((db, slots: Slots<typeof orders.$inferInsert>) =>
  db.insert(orders).values(slots).onConflictDoNothing().returning({ id: orders.id }),
);

type OrderUpdate = Pick<OrderRow, 'id' | 'updatedAt'> & Partial<OrderRow>;

export const updateOrder = preparedQuery((db, { id, ...changed }: Slots<OrderUpdate>) =>
  db.update(orders).set(changed).where(eq(orders.id, id)),
);

export const insertOrderEvent = preparedQuery((db, slots: Slots<typeof orderEvents.$inferInsert>) =>
  db.insert(orderEvents).values(slots),
);

export const insertOrderNote = preparedQuery((db, slots: Slots<typeof orderNotes.$inferInsert>) =>
  db.insert(orderNotes).values(slots),
);
