import { orders } from '@delivery-ops/backend/database/tables/orders';
import { HOUR, MINUTE, SECOND, shift, waitingOrderStatuses } from '@delivery-ops/domain';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import { madeUpOrder, tomorrowAt } from '../city/orders';
import type { SimulatedParty, Scene } from './party';

const FEWEST_WAITING = 6;
const MOST_WAITING = 14;
const MOST_BOOKED = 5;
const PATIENCE_MS = 2 * HOUR;
const REFUND_DELAY_MS = 5 * MINUTE;

const isWaiting = inArray(orders.status, waitingOrderStatuses);

/** They order at once when the board runs low, about once a minute otherwise, and never flood it. */
export const customers: SimulatedParty = {
  name: 'customers',
  everyMs: 10 * SECOND,
  async takeTurn(scene) {
    const { db, now, chance, platform } = scene;
    await giveUpWaiting(scene);
    await receiveRefunds(scene);
    const booked = await db.$count(orders, and(isWaiting, gt(orders.waitingSince, now)));
    const waiting = (await db.$count(orders, isWaiting)) - booked;
    const number = (await db.$count(orders)) + 1;
    if (waiting < FEWEST_WAITING || (waiting < MOST_WAITING && chance.happens(0.2))) {
      await platform('receiveOrder', { body: madeUpOrder(number, chance) });
    } else if (booked < MOST_BOOKED && chance.happens(0.02)) {
      const scheduledFor = tomorrowAt(chance.whole(9, 15), now);
      await platform('receiveOrder', {
        body: { ...madeUpOrder(number, chance, 'cleaning'), scheduledFor },
      });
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
      and(eq(orders.paymentState, 'refundDue'), lt(orders.updatedAt, shift(now, -REFUND_DELAY_MS))),
    );
  for (const params of due) {
    await platform('reportOrderPayment', { params, body: { paymentState: 'refunded' } });
  }
}
