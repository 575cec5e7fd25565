import {
  activeOrderStatuses,
  orderNoteKinds,
  orderStatuses,
  paymentStates,
  undeliveredReasons,
  verticals,
  waitingOrderStatuses,
  type OrderItem,
  type Place,
} from '@delivery-ops/domain';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';
import { isOneOf } from '../expressions';
import { searchIndex, searchText } from '../search';
import { riders } from './riders';
import { stores } from './stores';

export const orders = pgTable(
  'orders',
  {
    id: text().primaryKey(),
    seq: sequence(),
    code: text().notNull(),
    searchText: searchText({
      words: ["replace(code, ' ', '')", 'customer_name'],
      numbers: 'customer_phone',
    }),
    vertical: text({ enum: verticals }).notNull(),
    status: text({ enum: orderStatuses }).notNull().default('pending'),
    version: integer().notNull().default(1),
    customerId: text().notNull(),
    customerName: text().notNull(),
    customerPhone: text(),
    storeId: text().references(() => stores.id),
    pickup: json().$type<Place>().notNull(),
    dropoff: json().$type<Place>().notNull(),
    scheduledFor: instant(),
    readyAt: instant(),
    promisedAt: instant(),
    dueAt: instant().notNull(),
    items: json().$type<OrderItem[]>().notNull(),
    total: money().notNull(),
    currency: text().notNull(),
    paymentState: text({ enum: paymentStates }).notNull(),
    riderId: text().references(() => riders.id),
    reservedRiderId: text().references(() => riders.id),
    declinedRiderIds: text().array().notNull().default([]),
    cancelReason: text(),
    undeliveredReason: text({ enum: undeliveredReasons }),
    followUpNote: text(),
    /** Tells a repeated hand-in from another order under the same id. */
    intakeDigest: text().notNull(),
    waitingSince: instant().notNull(),
    /** Null too when the pick-up is known only from the completion that followed it. */
    pickedUpAt: instant(),
    completedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('orders_newest').on(table.createdAt, table.seq),
    index('orders_by_status').on(table.status, table.createdAt, table.seq),
    index('orders_by_vertical').on(table.vertical, table.createdAt, table.seq),
    index('orders_by_customer').on(table.customerId, table.createdAt, table.seq),
    index('orders_by_store')
      .on(table.storeId, table.createdAt, table.seq)
      .where(isNotNull(table.storeId)),
    index('orders_by_rider')
      .on(table.riderId, table.createdAt, table.seq)
      .where(isNotNull(table.riderId)),
    index('orders_by_payment').on(table.paymentState, table.createdAt, table.seq),
    index('orders_scheduled')
      .on(table.scheduledFor, table.seq)
      .where(isNotNull(table.scheduledFor)),
    index('orders_to_follow_up')
      .on(table.createdAt, table.seq)
      .where(isNotNull(table.followUpNote)),
    // Without the open orders, whose every step would write all their keys again.
    searchIndex('orders_by_text', { words: table.searchText, time: table.createdAt }).where(
      isOneOf(table.status, ['completed', 'cancelled']),
    ),
    index('orders_waiting')
      .on(table.waitingSince, table.seq)
      .where(isOneOf(table.status, waitingOrderStatuses)),
    index('orders_active').on(table.riderId).where(isOneOf(table.status, activeOrderStatuses)),
    check(
      'orders_active_have_rider',
      sql`${table.riderId} is not null or not ${isOneOf(table.status, activeOrderStatuses)}`,
    ),
  ],
);

const orderChild = {
  orderId: text()
    .notNull()
    .references(() => orders.id),
  seq: sequence(),
  staffId: text(),
  at: instant().notNull(),
};

export const orderEvents = pgTable(
  'order_events',
  {
    ...orderChild,
    fromStatus: text({ enum: orderStatuses }).notNull(),
    toStatus: text({ enum: orderStatuses }).notNull(),
    note: text(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.seq] })],
);

export const orderNotes = pgTable(
  'order_notes',
  {
    ...orderChild,
    kind: text({ enum: orderNoteKinds }).notNull().default('note'),
    text: text().notNull(),
    /** Stands for a refused report, so that sending it again adds no second note. */
    reportDigest: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.seq] }),
    uniqueIndex('order_notes_once_a_report')
      .on(table.orderId, table.reportDigest)
      .where(isNotNull(table.reportDigest)),
  ],
);
