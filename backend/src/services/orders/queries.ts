import {
  can,
  isOpenOrder,
  MIN_CODE_SEARCH,
  spanOfDay,
  stuckThreshold,
  type ChangedRows,
  type ListedRow,
  type Order,
  type OrderDetail,
  type OrderFilter,
  type Page,
  type Role,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { JsonText } from '../../core/json-text';
import type { Db } from '../../database/database';
import { readJsonPage } from '../../database/json-page';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { findOrderDetail, searchOrders } from '../../repositories/orders';

export function listOrders(
  { database, clock, settings }: Context,
  role: Role,
  filter: OrderFilter & ChangedRows,
): Promise<JsonText<Page<Order & ListedRow>>> {
  const now = clock.now();
  const booked = filter.scheduledOn ? spanOfDay(filter.scheduledOn, settings.timeZone) : undefined;
  const search = textSearchOf(filter.q, {
    shortestPart: MIN_CODE_SEARCH,
    // A match would give the number away to those who may not read it.
    shortestNumber: can(role, 'orders.manage') ? undefined : Infinity,
  });
  return readJsonPage(filter, (window) =>
    searchOrders(database.db, {
      ...window,
      ...search,
      ...(filter.date && spanOfDay(filter.date, settings.timeZone)),
      ids: filter.ids,
      vertical: filter.vertical,
      statuses: filter.status,
      onlyOpen: filter.status?.every(isOpenOrder) || undefined,
      scheduledFrom: booked?.from,
      scheduledUntil: booked?.until,
      stuckThreshold: filter.stuck ? stuckThreshold(now) : undefined,
      lateAt: filter.late ? now : undefined,
      upcomingAt: filter.upcoming ? now : undefined,
      followUp: filter.followUp || undefined,
      storeId: filter.storeId,
      riderId: filter.riderId,
      paymentState: filter.paymentState,
    }),
  );
}

export type OrderReply = JsonText<OrderDetail>;

async function readOrderViews(db: Db, id: string) {
  const { summary, history, ...contacts } = found(await findOrderDetail(db, { id }), 'order');
  const withoutContacts = summary.with(history);
  const whole = withoutContacts.with({
    customerId: contacts.customerId,
    customerPhone: contacts.customerPhone ?? undefined,
    riderPhone: contacts.riderPhone ?? undefined,
    storePhone: contacts.storePhone ?? undefined,
  });
  return { summary, withoutContacts, whole };
}

export async function readOrder(db: Db, id: string): Promise<OrderReply> {
  return (await readOrderViews(db, id)).whole;
}

export async function readOrderAs(db: Db, role: Role, id: string): Promise<OrderReply> {
  const { whole, withoutContacts } = await readOrderViews(db, id);
  return can(role, 'orders.manage') ? whole : withoutContacts;
}

/** Tells the platform and the phones how a write left an order. */
export async function emitOrderChanged(write: Write, id: string): Promise<OrderReply> {
  const { summary, whole } = await readOrderViews(write.db, id);
  write.addToFeed('order.changed', id, summary);
  write.notifyStaff('orders', { id });
  return whole;
}
