import {
  businessDayOf,
  seesTileOf,
  silenceThreshold,
  spanOfDay,
  stuckThreshold,
  verticals,
  type Area,
  type Dashboard,
  type Instant,
  type Role,
} from '@delivery-ops/domain';
import type { Db } from '../../database/database';
import type { Context } from '../../kernel/context';
import { tallyFailedBills } from '../../repositories/bill-payments';
import {
  countLateOrders,
  countOrdersByVertical,
  countOrdersToFollowUp,
  countStuckOrders,
  countWaitingOrders,
} from '../../repositories/orders';
import { countOnlineRiders } from '../../repositories/riders';
import { countStoresUnderReview } from '../../repositories/stores';
import { tallyPendingWithdrawals } from '../../repositories/withdrawals';

interface Tile {
  name: Exclude<keyof Dashboard, 'ordersToday'>;
  area: Area;
  count(db: Db, now: Instant): Promise<{ count: number }>;
}

const tiles: Tile[] = [
  { name: 'waitingOrders', area: 'orders', count: (db, now) => countWaitingOrders(db, { now }) },
  {
    name: 'stuckOrders',
    area: 'orders',
    count: (db, now) => countStuckOrders(db, { threshold: stuckThreshold(now) }),
  },
  { name: 'lateOrders', area: 'orders', count: (db, now) => countLateOrders(db, { now }) },
  { name: 'followUpOrders', area: 'orders', count: (db) => countOrdersToFollowUp(db, {}) },
  {
    name: 'onlineRiders',
    area: 'riders',
    count: (db, now) => countOnlineRiders(db, { silentBefore: silenceThreshold(now) }),
  },
  { name: 'failedBillPayments', area: 'billPayments', count: (db) => tallyFailedBills(db, {}) },
  { name: 'pendingStores', area: 'stores', count: (db) => countStoresUnderReview(db, {}) },
  {
    name: 'pendingWithdrawals',
    area: 'withdrawals',
    count: (db) => tallyPendingWithdrawals(db, {}),
  },
];

export async function readDashboard(context: Context, role: Role): Promise<Dashboard> {
  const now = context.clock.now();
  const dashboard: Dashboard = { ordersToday: await countOrdersToday(context, now) };
  for (const { name, area, count } of tiles) {
    if (seesTileOf(role, area)) dashboard[name] = (await count(context.database.db, now)).count;
  }
  return dashboard;
}

async function countOrdersToday(
  { database, settings: { timeZone } }: Context,
  now: Instant,
): Promise<Dashboard['ordersToday']> {
  const today = spanOfDay(businessDayOf(now, timeZone), timeZone);
  const counts = await countOrdersByVertical(database.db, today);
  return Object.fromEntries(
    verticals.map((kind) => [kind, counts.find((row) => row.vertical === kind)?.count ?? 0]),
  ) as Dashboard['ordersToday'];
}
