import {
  judgeOrderAction,
  judgeReporter,
  paymentStateOf,
  stepOf,
  type Instant,
  type OrderDecline,
  type OrderDetail,
  type OrderStatus,
  type OrderStatusReport,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { lockOrder, updateOrder } from '../../repositories/orders';
import { describeTransition, withReason } from './audit';
import { emitOrderChanged, readOrder, type OrderReply } from './queries';
import { applyReport } from './refused-reports';
import { requireActionTowards, takeStep } from './steps';

const subjects: Record<OrderStatus, string> = {
  pending: 'a return to pending',
  accepted: 'an acceptance',
  assigned: 'an assignment',
  pickedUp: 'the pick-up',
  completed: 'the completion',
  cancelled: 'a cancellation',
};

export function reportOrderStatus(
  context: Context,
  orderId: string,
  report: OrderStatusReport,
): Promise<OrderReply> {
  const { to, riderId, undeliveredReason, at } = report;
  const subject = undeliveredReason ? 'a failed delivery' : subjects[to];

  return applyReport(context, { orderId, riderId, subject }, async (write, stored) => {
    if (riderId) enforce(judgeReporter(stored, riderId));
    if (isRepeat(stored, report)) return stored;

    const skipsPickUp = to === 'completed' && stored.status === 'assigned';
    const order = skipsPickUp ? (await inferPickUp(write, stored, at)).parse() : stored;
    const action = requireActionTowards(to, order, 'platform');
    enforce(judgeOrderAction(action, order, 'platform'));
    const { note } = describeTransition(order, action, report);
    return takeStep(write, order, { action, staffId: null, note, at, undeliveredReason });
  });
}

/** The order is there already, or this very report came before and the order has moved on. */
function isRepeat(order: OrderDetail, { to, undeliveredReason }: OrderStatusReport): boolean {
  if (to === 'completed' && !undeliveredReason !== !order.undeliveredReason) return false;
  const reported = order.events.some(
    (event) => event.toStatus === to && event.staffId === null && stepOf(event) !== 'decline',
  );
  return reported || (order.status === to && to !== 'assigned' && to !== 'pending');
}

function inferPickUp(write: Write, order: OrderDetail, at?: Instant): Promise<OrderReply> {
  const note = 'Known from the completion';
  return takeStep(write, order, { action: 'pickUp', staffId: null, note, at, isInferred: true });
}

export function reportOrderDecline(
  context: Context,
  orderId: string,
  { riderId, reason }: OrderDecline,
): Promise<OrderReply> {
  return applyReport(context, { orderId, riderId, subject: 'a decline' }, async (write, order) => {
    if (order.riderId !== riderId && order.declinedRiderIds.includes(riderId)) return order;
    enforce(judgeReporter(order, riderId));
    enforce(judgeOrderAction('decline', order, 'platform'));
    const note = withReason(`Declined by ${order.riderName}`, reason);
    return takeStep(write, order, { action: 'decline', staffId: null, note });
  });
}

export function reportOrderPayment(
  context: Context,
  id: string,
  reported: 'paid' | 'refunded',
): Promise<OrderReply> {
  return transact(context, async (write) => {
    const order = found(await lockOrder(write.db, { id }), 'order');
    const paymentState = paymentStateOf(order, reported);
    if (paymentState === order.paymentState) return readOrder(write.db, id);
    await updateOrder(write.db, { id, paymentState, updatedAt: write.now });
    return emitOrderChanged(write, id);
  });
}
