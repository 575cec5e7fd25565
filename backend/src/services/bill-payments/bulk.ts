import type { BulkBillAction, BulkReply } from '@delivery-ops/domain';
import { actOnEach } from '../../kernel/bulk';
import type { Context } from '../../kernel/context';
import type { Actor } from '../../kernel/write';
import { actOnBill } from './actions';

export function actOnBills(
  context: Context,
  actor: Actor,
  { action, items }: BulkBillAction,
): Promise<BulkReply> {
  return actOnEach(context, actor, items, (each, item) => actOnBill(context, each, action, item));
}
