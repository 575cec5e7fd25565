import {
  paymentStateOf,
  waitStart,
  type NewOrder,
  type OrderDetail,
  type OrderStatus,
  type OrderTransition,
} from '@delivery-ops/domain';
import { found, invalidInput, Refusal } from '../../core/errors';
import { digestOf } from '../../core/secrets';
import type { Context } from '../../kernel/context';
import { requireOwnCurrency } from '../../kernel/currency';
import { transact } from '../../kernel/write';
import {
  insertOrderIfNew,
  insertOrderNote,
  lockOrder,
  updateOrder,
} from '../../repositories/orders';
import { findStoreStanding } from '../../repositories/stores';
import { emitOrderChanged, readOrder, searchKeysOfCode } from './queries';
import { legalActionTowards, takeStep } from './steps';

export function receiveOrder(context: Context, order: NewOrder): Promise<OrderDetail> {
  const { note, ...fields } = order;
  const { id, storeId } = order;
  requireOwnCurrency(context, order.currency);
  const intakeDigest = digestOf(JSON.stringify(order));

  return transact(context, async (write) => {
    const { db, now } = write;
    const store = storeId ? await findStoreStanding(db, { id: storeId }) : null;
    if (store === undefined) throw invalidInput({ field: 'storeId', message: 'No such store' });

    const isNew = await insertOrderIfNew(db, {
      ...fields,
      intakeDigest,
      searchKeys: searchKeysOfCode(order.code),
      waitingSince: waitStart(now, order.scheduledFor ?? null),
      createdAt: now,
      updatedAt: now,
    });
    if (!isNew) {
      if ((await lockOrder(db, { id }))?.intakeDigest === intakeDigest) return readOrder(db, id);
      throw new Refusal('id_taken', `Another order already has the id ${id}`);
    }

    // Checked last, so that repeating an order stays harmless after its store is suspended.
    if (store && store.reviewStatus !== 'active') {
      throw new Refusal('blocked', `${store.name} is not active, so it takes no new orders`);
    }
    if (note) await insertOrderNote(db, { orderId: id, text: note, at: now });
    return emitOrderChanged(write, id);
  });
}

export function reportOrderStatus(
  context: Context,
  id: string,
  { to, reason }: OrderTransition,
): Promise<OrderDetail> {
  return transact(context, async (write) => {
    const order = found(await lockOrder(write.db, { id }), 'order');
    const current = await readOrder(write.db, id);
    if (isRepeat(current, to)) return current;
    const action = legalActionTowards(to, order, 'platform');
    return takeStep(write, order, { action, staffId: null, note: reason || null });
  });
}

/** The order is there already, or this very report came before and the order has moved on. */
function isRepeat({ status, events }: OrderDetail, to: OrderStatus): boolean {
  const reported = events.some((event) => event.toStatus === to && event.staffId === null);
  return reported || (status === to && to !== 'assigned' && to !== 'pending');
}

export function reportOrderPayment(
  context: Context,
  id: string,
  reported: 'paid' | 'refunded',
): Promise<OrderDetail> {
  return transact(context, async (write) => {
    const order = found(await lockOrder(write.db, { id }), 'order');
    const paymentState = paymentStateOf(order.status, order.paymentState, reported);
    if (paymentState === order.paymentState) return readOrder(write.db, id);
    await updateOrder(write.db, { id, paymentState, updatedAt: write.now });
    return emitOrderChanged(write, id);
  });
}
