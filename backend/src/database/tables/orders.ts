import {
  activeOrderStatuses,
  orderStatuses,
  paymentStates,
  verticals,
  waitingOrderStatuses,
  type OrderItem,
  type Place,
} from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';
import { isOneOf } from '../expressions';
import { searchKeys } from '../text-search';
import { riders } from './riders';
import { stores } from './stores';

export const orders = pgTable(
  'orders',
  {
    id: text().primaryKey(),
    seq: sequence(),
    code: text().notNull(),
    searchKeys: searchKeys().notNull(),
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
    items: json().$type<OrderItem[]>().notNull(),
    total: money().notNull(),
    currency: text().notNull(),
    paymentState: text({ enum: paymentStates }).notNull(),
    riderId: text().references(() => riders.id),
    cancelReason: text(),
    /** Tells a repeated hand-in from another order under the same id. */
    intakeDigest: text().notNull(),
    waitingSince: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('orders_newest').on(table.createdAt, table.seq),
    index('orders_by_status').on(table.status, table.createdAt, table.seq),
    index('orders_by_vertical').on(table.vertical, table.createdAt, table.seq),
    index('orders_by_customer').on(table.customerId, table.createdAt, table.seq),
    index('orders_by_code').using('gin', table.searchKeys).with({ fastupdate: false }),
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
  { ...orderChild, text: text().notNull() },
  (table) => [primaryKey({ columns: [table.orderId, table.seq] })],
);
