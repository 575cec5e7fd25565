import {
  businessDayOf,
  CLASH_WITHIN_MS,
  judgeReservation,
  judgeReservedRider,
  shift,
  silenceThreshold,
  spanOfDay,
  type Booking,
  type Instant,
  type ReservableRider,
  type Vertical,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import type { Actor } from '../../kernel/write';
import { findBookings, findReservableRiders } from '../../repositories/bookings';
import { updateOrder } from '../../repositories/orders';
import { lockRiders } from '../../repositories/riders';
import { actOnOrder } from './actions';
import { orderAudit } from './audit';
import { emitOrderChanged, type OrderReply } from './queries';

/** Without a rider, it clears the reservation. */
export function reserveOrder(
  context: Context,
  actor: Actor,
  id: string,
  riderId: string | null = null,
): Promise<OrderReply> {
  return actOnOrder(context, actor, id, async (write, order) => {
    const { db, now, staff } = write;
    enforce(judgeReservation(order, staff.role));

    let done = `Cleared the reservation of order ${order.code}`;
    if (riderId) {
      const [locked] = await lockRiders(db, {
        ids: [riderId],
        silentBefore: silenceThreshold(now),
      });
      const rider = found(locked, 'rider');
      enforce(judgeReservedRider(rider, order));
      done = `Reserved ${rider.name} for order ${order.code}`;
    }
    await updateOrder(db, { id, reservedRiderId: riderId, updatedAt: now });
    write.audit(orderAudit(order, 'reserve', done));
    return emitOrderChanged(write, id);
  });
}

export async function listBookings(
  { database, settings: { timeZone } }: Context,
  at: Instant,
): Promise<{ items: Booking[] }> {
  const day = spanOfDay(businessDayOf(at, timeZone), timeZone);
  // A clash can lie across midnight.
  const near = { from: shift(at, -CLASH_WITHIN_MS), until: shift(at, CLASH_WITHIN_MS + 1) };
  const items = await findBookings(database.db, {
    from: near.from < day.from ? near.from : day.from,
    until: near.until > day.until ? near.until : day.until,
  });
  return { items };
}

export async function listReservableRiders(
  { database }: Context,
  vertical: Vertical,
): Promise<{ items: ReservableRider[] }> {
  return { items: await findReservableRiders(database.db, { vertical }) };
}
