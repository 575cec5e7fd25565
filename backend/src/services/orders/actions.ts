import {
  judgeAssignee,
  judgeOrderAction,
  judgeReplacement,
  judgeVersion,
  orderStatusLabel,
  silenceThreshold,
  type BulkOrderAction,
  type BulkReply,
  type OrderAction,
  type OrderAssignment,
  type OrderHandOver,
  type OrderTransition,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import { actOnEach } from '../../kernel/bulk';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type StaffWrite } from '../../kernel/write';
import { lockOrder, type LockedOrder } from '../../repositories/orders';
import { findRiderName, lockRiders } from '../../repositories/riders';
import { describeAssignment, describeTransition, type AssigningAction } from './audit';
import type { OrderReply } from './queries';
import { requireActionTowards, takeStep } from './steps';

export function transitionOrder(
  context: Context,
  actor: Actor,
  id: string,
  { to, ...details }: OrderTransition,
): Promise<OrderReply> {
  return actOnOrder(context, actor, id, (write, order) =>
    transition(write, order, requireActionTowards(to, order, write.staff.role), details),
  );
}

export function assignOrder(
  context: Context,
  actor: Actor,
  id: string,
  assignment: OrderAssignment,
): Promise<OrderReply> {
  const action = assignment.replacesRiderId ? 'reassign' : 'assign';
  return actOnOrder(context, actor, id, (write, order) => assign(write, order, action, assignment));
}

export function handOverOrder(
  context: Context,
  actor: Actor,
  id: string,
  handOver: OrderHandOver,
): Promise<OrderReply> {
  return actOnOrder(context, actor, id, (write, order) =>
    assign(write, order, 'handOver', handOver),
  );
}

/** It names the step rather than a status, so that Accept never takes a rider off an order. */
export function actOnOrders(
  context: Context,
  caller: Actor,
  { action, reason, items }: BulkOrderAction,
): Promise<BulkReply> {
  return actOnEach(context, caller, items, (actor, { id, version, riderId }) =>
    actOnOrder(context, actor, id, (write, order) =>
      action === 'assign'
        ? assign(write, order, action, { riderId: found(riderId, 'rider'), version })
        : transition(write, order, action, { reason, version }),
    ),
  );
}

/** A staff action on one order, which is locked first. */
export function actOnOrder(
  context: Context,
  actor: Actor,
  id: string,
  act: (write: StaffWrite, order: LockedOrder) => Promise<OrderReply>,
): Promise<OrderReply> {
  return transactAsStaff(context, actor, async (write) =>
    act(write, found(await lockOrder(write.db, { id }), 'order')),
  );
}

async function transition(
  write: StaffWrite,
  order: LockedOrder,
  action: OrderAction,
  details: Omit<OrderTransition, 'to'>,
): Promise<OrderReply> {
  const { db, staff } = write;
  const { version, undeliveredReason } = details;
  requireVersion(order, version);
  enforce(judgeOrderAction(action, order, staff.role));

  const freedId = action === 'unassign' && order.riderId;
  const freed = freedId ? await findRiderName(db, { id: freedId }) : undefined;
  const { audited, note } = describeTransition(order, action, details, freed?.name);
  write.audit(audited);
  return takeStep(write, order, { action, staffId: staff.id, note, undeliveredReason });
}

async function assign(
  write: StaffWrite,
  order: LockedOrder,
  action: AssigningAction,
  { riderId, replacesRiderId, reason, version }: OrderAssignment & { reason?: string },
): Promise<OrderReply> {
  const { db, now, staff } = write;
  const riders = await lockRiders(db, {
    ids: order.riderId ? [riderId, order.riderId] : [riderId],
    silentBefore: silenceThreshold(now),
  });
  const from = riders.find((rider) => rider.id === order.riderId)?.name ?? null;

  enforce(judgeReplacement({ ...order, riderName: from }, replacesRiderId));
  requireVersion(order, version);
  enforce(judgeOrderAction(action, order, staff.role));
  const chosen = found(
    riders.find((rider) => rider.id === riderId),
    'rider',
  );
  enforce(judgeAssignee(chosen, order));

  const { audited, note } = describeAssignment(order, action, { from, to: chosen.name, reason });
  write.audit(audited);
  return takeStep(write, order, { action, riderId, staffId: staff.id, note });
}

function requireVersion(order: LockedOrder, seen: number | undefined): void {
  const status = orderStatusLabel(order.status, order.vertical).toLowerCase();
  enforce(judgeVersion(order, seen, `This order has just changed, and is now ${status}`));
}
