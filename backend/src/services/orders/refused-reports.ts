import type { OrderDetail } from '@delivery-ops/domain';
import { found, Refusal } from '../../core/errors';
import { JsonText } from '../../core/json-text';
import { digestOf } from '../../core/secrets';
import type { Context } from '../../kernel/context';
import { transact, type Write } from '../../kernel/write';
import { insertOrderNote, lockOrder } from '../../repositories/orders';
import { findRiderName } from '../../repositories/riders';
import { readOrder, type OrderReply } from './queries';

interface Report {
  orderId: string;
  /** Whose phone it comes from, if the platform says. */
  riderId?: string;
  /** What it says, to follow "reported". */
  subject: string;
}

/**
 * Applies what the platform reports to the locked order. A refused report tells of something that
 * happened on the road all the same, so it leaves a note: one, however often it is sent.
 */
export async function applyReport(
  context: Context,
  report: Report,
  apply: (write: Write, order: OrderDetail) => Promise<OrderDetail | OrderReply>,
): Promise<OrderReply> {
  try {
    return await transact(context, async (write) => {
      const { id } = found(await lockOrder(write.db, { id: report.orderId }), 'order');
      const order = (await readOrder(write.db, id)).parse();
      return JsonText.of(await apply(write, order));
    });
  } catch (error) {
    if (error instanceof Refusal && error.code !== 'not_found') {
      await transact(context, (write) => noteRefusal(write, report, error));
    }
    throw error;
  }
}

async function noteRefusal(
  write: Write,
  { orderId, riderId, subject }: Report,
  refusal: Refusal,
): Promise<void> {
  const { db, now } = write;
  const rider = riderId && ((await findRiderName(db, { id: riderId }))?.name ?? `Rider ${riderId}`);
  const isNew = await insertOrderNote(db, {
    orderId,
    kind: 'refusedReport',
    text: `${rider ?? 'The platform'} reported ${subject}, which was refused. ${refusal.message}.`,
    reportDigest: digestOf(JSON.stringify([riderId, subject])),
    at: now,
  });
  if (isNew) write.notifyStaff('orders', { id: orderId });
}
