import { orders } from '@delivery-ops/backend/database/tables/orders';
import { HOUR, MINUTE, SECOND, shift, waitingOrderStatuses } from '@delivery-ops/domain';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { madeUpOrder } from '../city/orders';
import type { Actor, Scene } from './actor';

const FEWEST_WAITING = 6;
const MOST_WAITING = 14;
const PATIENCE_MS = 2 * HOUR;
const REFUND_DELAY_MS = 5 * MINUTE;

const isWaiting = inArray(orders.status, waitingOrderStatuses);

/** They order at once when the board runs low, about once a minute otherwise, and never flood it. */
export const customers: Actor = {
  name: 'customers',
  everyMs: 10 * SECOND,
  async takeTurn(scene) {
    const { db, chance, platform } = scene;
    await giveUpWaiting(scene);
    await receiveRefunds(scene);
    const waiting = await db.$count(orders, isWaiting);
    if (waiting < FEWEST_WAITING || (waiting < MOST_WAITING && chance.happens(0.2))) {
      await platform('receiveOrder', { body: madeUpOrder((await db.$count(orders)) + 1, chance) });
    }
  },
};

async function giveUpWaiting({ db, now, platform }: Scene): Promise<void> {
  const abandoned = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(isWaiting, lt(orders.waitingSince, shift(now, -PATIENCE_MS))))
    .limit(1);
  for (const params of abandoned) {
    const body = { to: 'cancelled', reason: 'The customer stopped waiting' } as const;
    await platform('reportOrderStatus', { params, body });
  }
}

async function receiveRefunds({ db, now, platform }: Scene): Promise<void> {
  const due = await db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'cancelled'),
        eq(orders.paymentState, 'refundDue'),
        lt(orders.updatedAt, shift(now, -REFUND_DELAY_MS)),
      ),
    );
  for (const params of due) {
    await platform('reportOrderPayment', { params, body: { paymentState: 'refunded' } });
  }
}
