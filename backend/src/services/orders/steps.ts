import {
  actionTowards,
  judgeOrderAction,
  occupiesRider,
  orderSteps,
  paymentStateOf,
  waitStart,
  type OrderAction,
  type OrderDetail,
  type OrderMover,
  type OrderStatus,
} from '@delivery-ops/domain';
import { enforce, Refusal } from '../../core/errors';
import type { Write } from '../../kernel/write';
import { insertOrderEvent, updateOrder, type LockedOrder } from '../../repositories/orders';
import { addToRiderCounts } from '../../repositories/riders';
import { resolveAlert } from '../alerts/episodes';
import { emitOrderChanged } from './queries';

/** The action that takes a locked order to the status asked for, if the rules allow it. */
export function legalActionTowards(
  to: OrderStatus,
  order: LockedOrder,
  mover: OrderMover,
): OrderAction {
  const action = actionTowards(to, order, mover);
  if (!action) {
    const why = to === 'assigned' ? 'only by assigning a rider' : 'only when it is created';
    throw new Refusal('wrong_state', `An order becomes ${to} ${why}`);
  }
  enforce(judgeOrderAction(action, order, mover));
  return action;
}

interface Step {
  action: OrderAction;
  staffId: string | null;
  note: string | null;
  /** Who gets the order, for `assign` and `reassign`. */
  riderId?: string;
}

/** The only place where an order's status or rider changes, so riders' counts cannot drift. */
export async function takeStep(write: Write, order: LockedOrder, step: Step): Promise<OrderDetail> {
  const { db, now } = write;
  const { action, staffId, note } = step;
  const status = orderSteps[action].to;
  const riderId = action === 'unassign' ? null : (step.riderId ?? order.riderId);

  await updateOrder(db, {
    id: order.id,
    status,
    riderId,
    version: order.version + 1,
    paymentState: paymentStateOf(status, order.paymentState),
    cancelReason: action === 'cancel' ? note : null,
    waitingSince: action === 'unassign' ? waitStart(now, order.scheduledFor) : undefined,
    updatedAt: now,
  });
  await insertOrderEvent(db, {
    orderId: order.id,
    fromStatus: order.status,
    toStatus: status,
    staffId,
    note,
    at: now,
  });

  const freed = occupiesRider(order.status) ? order.riderId : null;
  const occupied = occupiesRider(status) ? riderId : null;
  if (freed && freed !== occupied) {
    const completed = action === 'complete' ? 1 : 0;
    const left = await addToRiderCounts(db, { id: freed, active: -1, completed });
    if (left?.activeOrderCount === 0) await resolveAlert(write, 'riderOffline', freed);
  }
  if (occupied && occupied !== freed) {
    await addToRiderCounts(db, { id: occupied, active: 1, completed: 0 });
  }
  for (const id of [freed, occupied]) if (id) write.notifyStaff('riders', { id });
  if (action === 'assign' || action === 'cancel')
    await resolveAlert(write, 'orderUnassigned', order.id);

  return emitOrderChanged(write, order.id);
}
