import {
  judgeAssignee,
  judgeOrderAction,
  judgeReplacement,
  orderStatusLabel,
  silenceThreshold,
  type OrderAssignment,
  type OrderDetail,
  type OrderTransition,
} from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { insertOrderNote, lockOrder, type LockedOrder } from '../../repositories/orders';
import { lockRiders } from '../../repositories/riders';
import { describeAssignment, orderAudit, stepAudit } from './audit';
import { readOrder } from './queries';
import { legalActionTowards, takeStep } from './steps';

export function transitionOrder(
  context: Context,
  actor: Actor,
  id: string,
  { to, reason, version }: OrderTransition,
): Promise<OrderDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const order = found(await lockOrder(write.db, { id }), 'order');
    requireVersion(order, version);
    const action = legalActionTowards(to, order, write.staff.role);

    await write.audit(stepAudit(order, action, reason));
    return takeStep(write, order, { action, staffId: write.staff.id, note: reason || null });
  });
}

export function assignOrder(
  context: Context,
  actor: Actor,
  id: string,
  { riderId, replacesRiderId, version }: OrderAssignment,
): Promise<OrderDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, staff } = write;
    const order = found(await lockOrder(db, { id }), 'order');
    const riders = await lockRiders(db, {
      ids: order.riderId ? [riderId, order.riderId] : [riderId],
      silentBefore: silenceThreshold(now),
    });
    const riderName = riders.find((rider) => rider.id === order.riderId)?.name ?? null;
    const action = replacesRiderId ? 'reassign' : 'assign';

    enforce(judgeReplacement({ ...order, riderName }, replacesRiderId));
    requireVersion(order, version);
    enforce(judgeOrderAction(action, order, staff.role));
    const chosen = found(
      riders.find((rider) => rider.id === riderId),
      'rider',
    );
    enforce(judgeAssignee(chosen, order));

    const { audited, note } = describeAssignment(order, chosen.name, riderName);
    await write.audit(audited);
    return takeStep(write, order, { action, riderId, staffId: staff.id, note });
  });
}

export function addOrderNote(
  context: Context,
  actor: Actor,
  id: string,
  text: string,
): Promise<OrderDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, staff } = write;
    const order = found(await lockOrder(db, { id }), 'order');
    await insertOrderNote(db, { orderId: id, staffId: staff.id, text, at: now });
    await write.audit(orderAudit(order, 'note', `Added a note to order ${order.code}`));
    return readOrder(db, id);
  });
}

function requireVersion(order: LockedOrder, seen: number | undefined): void {
  if (seen === undefined || seen === order.version) return;
  const status = orderStatusLabel(order.status, order.vertical).toLowerCase();
  throw new Refusal('stale_version', `This order has just changed, and is now ${status}`);
}
