import { orders } from '@delivery-ops/backend/database/tables/orders';
import {
  byDistanceFrom,
  judgeAssignee,
  MINUTE,
  SECOND,
  shift,
  waitingOrderStatuses,
} from '@delivery-ops/domain';
import { and, inArray, lte } from 'drizzle-orm';
import type { SimulatedParty } from './party';

const LEFT_FOR_THE_VISITOR = 5;
const VISITORS_HEAD_START_MS = 4 * MINUTE;
const LONGEST_LEFT_MS = 45 * MINUTE;

/**
 * Only staff can assign, so a colleague keeps the pipeline moving. She leaves the longest-waiting
 * orders, which the dashboard shows, and the newest to whoever is trying the demo.
 */
export const colleague: SimulatedParty = {
  name: 'colleague',
  everyMs: 15 * SECOND,
  async takeTurn({ db, now, dispatcher }) {
    const waiting = await db
      .select()
      .from(orders)
      .where(and(inArray(orders.status, waitingOrderStatuses), lte(orders.waitingSince, now)))
      .orderBy(orders.waitingSince);
    const order = waiting.find(({ waitingSince }, rank) => {
      const grace = rank < LEFT_FOR_THE_VISITOR ? LONGEST_LEFT_MS : VISITORS_HEAD_START_MS;
      return waitingSince < shift(now, -grace);
    });
    if (!order) return;

    const params = { id: order.id };
    const { version } = order;
    if (order.status === 'pending') {
      await dispatcher('transitionOrder', { params, body: { to: 'accepted', version } });
      return;
    }
    const online = await dispatcher('listRiders', { query: { online: true } });
    const [choice] = byDistanceFrom(order.pickup, online?.items ?? [])
      .map(({ rider }) => rider)
      .filter((rider) => judgeAssignee(rider, order).allowed)
      .sort((a, b) => a.activeOrderCount - b.activeOrderCount);
    if (choice) await dispatcher('assignOrder', { params, body: { riderId: choice.id, version } });
  },
};
