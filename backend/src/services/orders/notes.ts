import type { NewOrderNote } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import type { Actor } from '../../kernel/write';
import { insertOrderNote, updateOrder } from '../../repositories/orders';
import { actOnOrder } from './actions';
import { orderAudit } from './audit';
import { readOrder, type OrderReply } from './queries';

const auditWording = {
  note: 'Added a note to',
  followUp: 'Asked for a follow-up on',
  followUpDone: 'Finished the follow-up on',
};

export function addOrderNote(
  context: Context,
  actor: Actor,
  id: string,
  { text, followUp }: NewOrderNote,
): Promise<OrderReply> {
  const kind = followUp === undefined ? 'note' : followUp ? 'followUp' : 'followUpDone';
  return actOnOrder(context, actor, id, async ({ db, now, staff, audit }, order) => {
    await insertOrderNote(db, { orderId: id, staffId: staff.id, kind, text, at: now });
    if (kind !== 'note') await updateOrder(db, { id, followUpNote: followUp ? text : null });
    audit(orderAudit(order, 'note', `${auditWording[kind]} order ${order.code}`));
    return readOrder(db, id);
  });
}
