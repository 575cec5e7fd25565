import {
  activeOrderStatuses,
  type ChangedRows,
  type Instant,
  type Rider,
  type RiderDetail,
  type RiderProfile,
} from '@delivery-ops/domain';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isAnyOf, isOneOf } from '../database/expressions';
import { jsonList } from '../database/json';
import { newestFirst, type PageWindow } from '../database/paging';
import {
  preparedOneRowQuery,
  preparedRowQuery,
  preparedQuery,
  type Slot,
  type Slots,
} from '../database/prepared-query';
import { isFound, type TextSearch } from '../database/search';
import { orders } from '../database/tables/orders';
import { riders } from '../database/tables/riders';

/** Riders last heard before `silentBefore` count as offline. */
export interface Presence {
  silentBefore: Instant;
}

export function isOnline(silentBefore: Slot): SQL<boolean> {
  return sql`(${riders.reportedOnline} and ${riders.lastSeenAt} >= ${silentBefore})`;
}

const riderColumns = {
  id: riders.id,
  name: riders.name,
  phone: riders.phone,
  vehicle: riders.vehicle,
  verticals: riders.verticals,
  status: riders.status,
  lat: riders.lat,
  lng: riders.lng,
  lastSeenAt: riders.lastSeenAt,
  locatedAt: riders.locatedAt,
  activeOrderCount: riders.activeOrderCount,
  completedCount: riders.completedCount,
  rating: riders.rating,
};

interface RiderSearch extends ChangedRows, PageWindow, Presence, TextSearch {
  statuses?: Rider['status'][];
  online?: boolean;
}

const newest = newestFirst(riders.createdAt, riders.seq);

export const searchRiders = preparedQuery((db, slots: Slots<RiderSearch>) =>
  db
    .select({
      ...riderColumns,
      online: isOnline(slots.silentBefore),
      createdAt: riders.createdAt,
      seq: riders.seq,
    })
    .from(riders)
    .where(
      and(
        slots.ids && isAnyOf(riders.id, slots.ids),
        slots.statuses && isAnyOf(riders.status, slots.statuses),
        slots.online && eq(isOnline(slots.silentBefore), slots.online),
        isFound(riders, slots),
        newest.after(slots),
      ),
    )
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);

/** A suspended rider takes no work, so does not count. */
export const countOnlineRiders = preparedOneRowQuery((db, slots: Slots<Presence>) =>
  db
    .select({ count: count() })
    .from(riders)
    .where(and(isOnline(slots.silentBefore), eq(riders.status, 'active'))),
);

const activeOrders = jsonList<RiderDetail['activeOrders'][number]>(
  { id: orders.id, code: orders.code, vertical: orders.vertical, status: orders.status },
  {
    from: orders,
    where: and(eq(orders.riderId, riders.id), isOneOf(orders.status, activeOrderStatuses)),
    orderBy: orders.seq,
  },
);

export const findRiderDetail = preparedRowQuery((db, slots: Slots<{ id: string } & Presence>) =>
  db
    .select({
      ...riderColumns,
      online: isOnline(slots.silentBefore),
      balance: riders.balance,
      activeOrders,
    })
    .from(riders)
    .where(eq(riders.id, slots.id)),
);

/** Always in the order of their ids, so that two transactions never wait for each other. */
export const lockRiders = preparedQuery((db, slots: Slots<{ ids: string[] } & Presence>) =>
  db
    .select({ ...riderColumns, online: isOnline(slots.silentBefore) })
    .from(riders)
    .where(isAnyOf(riders.id, slots.ids))
    .orderBy(riders.id)
    .for('no key update'),
);

export const addToRiderCounts = preparedRowQuery(
  (db, slots: Slots<{ id: string; active: number; completed: number }>) =>
    db
      .update(riders)
      .set({
        activeOrderCount: sql`${riders.activeOrderCount} + ${slots.active}`,
        completedCount: sql`${riders.completedCount} + ${slots.completed}`,
      })
      .where(eq(riders.id, slots.id))
      .returning({ activeOrderCount: riders.activeOrderCount }),
);

export async function upsertRider(
  db: Db,
  id: string,
  profile: Omit<RiderProfile, 'bank'> & { payoutRecipientRef?: string },
  now: Instant,
): Promise<void> {
  const bankChangedAt = sql`case
    when ${riders.payoutRecipientRef} <> excluded.payout_recipient_ref then ${now}
    else ${riders.bankChangedAt} end`;
  await db
    .insert(riders)
    .values({ ...profile, id, createdAt: now })
    .onConflictDoUpdate({ target: riders.id, set: { ...profile, bankChangedAt } });
}

export async function saveRiderStatus(db: Db, id: string, status: Rider['status']): Promise<void> {
  await db.update(riders).set({ status }).where(eq(riders.id, id));
}

export const findRiderName = preparedRowQuery((db, slots: Slots<{ id: string }>) =>
  db.select({ name: riders.name }).from(riders).where(eq(riders.id, slots.id)),
);
