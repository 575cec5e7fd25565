import {
  dueTimeOf,
  nationalPart,
  newOrder,
  waitStart,
  type NewOrder,
  type OrderDetail,
} from '@delivery-ops/domain';
import { invalidInput, Refusal } from '../../core/errors';
import { digestOf } from '../../core/secrets';
import type { Context } from '../../kernel/context';
import { requireOwnCurrency } from '../../kernel/currency';
import { isStoredAs } from '../../kernel/repeats';
import { transact } from '../../kernel/write';
import { findIntakeDigest, insertOrderIfNew, insertOrderNote } from '../../repositories/orders';
import { findStoreStatus } from '../../repositories/stores';
import { emitOrderChanged, readOrder, type OrderReply } from './queries';

const intakeDigestOf = (order: NewOrder): string => digestOf(JSON.stringify(order));

export function receiveOrder(context: Context, order: NewOrder): Promise<OrderReply> {
  const { note, ...fields } = order;
  const { id, storeId } = order;
  requireOwnCurrency(context, order.currency);
  const intakeDigest = intakeDigestOf(order);

  return transact(context, async (write) => {
    const { db, now } = write;
    const store = storeId ? await findStoreStatus(db, { id: storeId }) : null;
    if (store === undefined) throw invalidInput({ field: 'storeId', message: 'No such store' });

    const isNew = await insertOrderIfNew(db, {
      ...fields,
      intakeDigest,
      dueAt: dueTimeOf({ ...order, createdAt: now }),
      waitingSince: waitStart(now, order.scheduledFor ?? null),
      createdAt: now,
      updatedAt: now,
    });
    if (!isNew) {
      const stored = await readOrder(db, id);
      const first = await findIntakeDigest(db, { id });
      if (first?.intakeDigest === intakeDigest) return stored;
      // Payments move an order on, so only the digest knows whether it came in paid.
      const paymentState = order.paymentState === 'paid' ? 'unpaid' : 'paid';
      const differsInPayment = first?.intakeDigest === intakeDigestOf({ ...order, paymentState });
      if (!differsInPayment && matchesStoredOrder(order, stored.parse())) return stored;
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

/** For an order that 0.1.0 stored, whose digest is of the fields as they were spelled then. */
function matchesStoredOrder(sent: NewOrder, stored: OrderDetail): boolean {
  const note = stored.notes.find(
    ({ staffId, at }) => staffId === null && at === stored.createdAt,
  )?.text;
  const paymentState = stored.paymentState === 'unpaid' ? 'unpaid' : sent.paymentState;
  const hasSamePhone =
    nationalPart(stored.customerPhone ?? '') === nationalPart(sent.customerPhone ?? '');
  const { customerPhone } = hasSamePhone ? sent : stored;
  return isStoredAs(newOrder, sent, { ...stored, note, paymentState, customerPhone });
}
