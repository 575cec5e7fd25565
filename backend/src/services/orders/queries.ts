import {
  can,
  isOpenOrder,
  MIN_CODE_SEARCH,
  order as orderSchema,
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
import { readJsonPage } from '../../database/paging';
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

export async function getOrder(context: Context, role: Role, id: string): Promise<OrderDetail> {
  const order = await readOrder(context.database.db, id);
  if (can(role, 'orders.manage')) return order;
  return { ...order, customerPhone: undefined, riderPhone: undefined, storePhone: undefined };
}

export async function readOrder(db: Db, id: string): Promise<OrderDetail> {
  const row = found(await findOrderDetail(db, { id }), 'order');
  return {
    ...row,
    customerPhone: row.customerPhone ?? undefined,
    riderPhone: row.riderPhone ?? undefined,
    storePhone: row.storePhone ?? undefined,
  };
}

const feedOrder = orderSchema.omit({ followUpNote: true });

/** Tells the platform and the phones how a write left an order. Staff notes stay out of the feed. */
export async function emitOrderChanged(write: Write, id: string): Promise<OrderDetail> {
  const order = await readOrder(write.db, id);
  await write.addToFeed('order.changed', id, feedOrder.parse(order));
  write.notifyStaff('orders', { id });
  return order;
}
