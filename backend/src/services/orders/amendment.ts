import { isDeepStrictEqual } from 'node:util';
import {
  dueTimeOf,
  isStuck,
  judgeAmendment,
  stepOf,
  waitStart,
  type OrderAmendment,
  type OrderDetail,
} from '@delivery-ops/domain';
import { enforce } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { insertOrderNote, updateOrder } from '../../repositories/orders';
import { resolveAlert } from '../alerts/episodes';
import { emitOrderChanged, type OrderReply } from './queries';
import { applyReport } from './refused-reports';

export function amendOrder(
  context: Context,
  id: string,
  amendment: OrderAmendment,
): Promise<OrderReply> {
  return applyReport(context, { orderId: id, subject: 'an amendment' }, async (write, order) => {
    const { db, now } = write;
    const amended = { ...order, ...amendment };
    const changes = describeChanges(order, amended, context.settings.timeZone);
    if (changes.length === 0) return order;
    enforce(judgeAmendment(order));

    const unassignment = order.events.findLast((event) => stepOf(event) === 'unassign');
    const waitingSince = waitStart(unassignment?.at ?? order.createdAt, amended.scheduledFor);
    await updateOrder(db, {
      ...amendment,
      id,
      dueAt: dueTimeOf(amended),
      waitingSince,
      version: order.version + 1,
      updatedAt: now,
    });
    await insertOrderNote(db, { orderId: id, kind: 'amendment', text: changes.join(' '), at: now });
    if (!isStuck({ ...order, waitingSince }, now)) await resolveAlert(write, 'orderUnassigned', id);
    return emitOrderChanged(write, id);
  });
}

const times = [
  ['scheduledFor', 'Booked time'],
  ['readyAt', 'Ready time'],
  ['promisedAt', 'Promised time'],
] as const;

/** A sentence for each. Analysts read notes, so none holds a phone number. */
function describeChanges(before: OrderDetail, after: OrderDetail, timeZone: string): string[] {
  const spelled = (at: string): string =>
    new Date(at).toLocaleString('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  const changes: string[] = [];

  if (after.dropoff.text !== before.dropoff.text) {
    changes.push(`Drop-off changed from “${before.dropoff.text}” to “${after.dropoff.text}”.`);
  } else if (!isDeepStrictEqual(after.dropoff, before.dropoff)) {
    changes.push('Drop-off moved on the map.');
  }
  if (after.customerPhone !== before.customerPhone) changes.push("Customer's phone changed.");
  for (const [field, name] of times) {
    const [from, to] = [before[field], after[field]];
    if (!to || to === from) continue;
    changes.push(`${name} ${from ? `changed from ${spelled(from)}` : 'set'} to ${spelled(to)}.`);
  }
  return changes;
}
