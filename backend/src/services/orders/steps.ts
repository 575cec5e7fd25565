import {
  actionTowards,
  isEarly,
  occupiesRider,
  orderSteps,
  paymentStateOf,
  waitStart,
  type Instant,
  type OrderAction,
  type OrderMover,
  type OrderStatus,
  type UndeliveredReason,
} from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Write } from '../../kernel/write';
import {
  insertOrderEvent,
  updateOrder,
  type LockedOrder,
  type OrderRow,
} from '../../repositories/orders';
import { addToRiderCounts } from '../../repositories/riders';
import { resolveAlert } from '../alerts/episodes';
import { emitOrderChanged, type OrderReply } from './queries';

/** The action meant by asking for a status. Whether the order allows it is still to be judged. */
export function requireActionTowards(
  to: OrderStatus,
  order: LockedOrder,
  mover: OrderMover,
): OrderAction {
  const action = actionTowards(to, order, mover);
  if (action) return action;
  const why = to === 'assigned' ? 'only by assigning a rider' : 'only when it is created';
  throw new Refusal('wrong_state', `An order becomes ${to} ${why}`);
}

interface Step {
  action: OrderAction;
  staffId: string | null;
  note: string | null;
  /** Who gets the order, for `assign`, `reassign` and `handOver`. */
  riderId?: string;
  undeliveredReason?: UndeliveredReason;
  /** When it happened, by a rider's phone, whose clock may be wrong. */
  at?: Instant;
  /** Nobody reported it, so its time says nothing of a rider's pace. */
  isInferred?: boolean;
}

/** The only place where an order's status or rider changes, so riders' counts cannot drift. */
export async function takeStep(write: Write, order: LockedOrder, step: Step): Promise<OrderReply> {
  const { db, now } = write;
  const { action, staffId, note, undeliveredReason = null } = step;
  const status = orderSteps[action].to;
  const riderId = status === 'accepted' ? null : (step.riderId ?? order.riderId);

  const { at } = await insertOrderEvent(db, {
    orderId: order.id,
    fromStatus: order.status,
    toStatus: status,
    staffId,
    note,
    at: step.at && step.at < now ? step.at : now,
  });
  await updateOrder(db, {
    id: order.id,
    status,
    riderId,
    version: order.version + 1,
    paymentState: paymentStateOf({ ...order, status, undeliveredReason }),
    updatedAt: now,
    ...fieldsSetBy(step, order, at),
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

function fieldsSetBy(step: Step, order: LockedOrder, at: Instant): Partial<OrderRow> {
  switch (step.action) {
    case 'assign':
    case 'reassign':
      return step.riderId === order.reservedRiderId ? {} : { reservedRiderId: null };
    case 'unassign':
      return {
        waitingSince: waitStart(at, order.scheduledFor),
        // Otherwise the plan would hand the booking straight back.
        reservedRiderId: isEarly(order, at) ? order.reservedRiderId : null,
      };
    case 'decline': {
      const declined = [...order.declinedRiderIds, order.riderId].filter((id) => id !== null);
      return { declinedRiderIds: [...new Set(declined)], reservedRiderId: null };
    }
    case 'pickUp':
      return step.isInferred ? {} : { pickedUpAt: at };
    case 'complete':
      return { completedAt: at, undeliveredReason: step.undeliveredReason };
    case 'cancel':
      return { cancelReason: step.note };
    case 'accept':
    case 'handOver':
      return {};
  }
}
