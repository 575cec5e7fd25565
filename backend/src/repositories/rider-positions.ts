import type { Instant, LastPosition } from '@delivery-ops/domain';
import { eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { riders } from '../database/tables/riders';
import { isOnline, type Presence } from './riders';

/** In the order of their ids, like every lock on riders. */
export const lockLastPositions = preparedQuery(
  (db, slots: Slots<{ ids: string[]; skipLocked?: true } & Presence>) =>
    db
      .select({
        id: riders.id,
        online: isOnline(slots.silentBefore),
        lat: riders.lat,
        lng: riders.lng,
        lastSeenAt: riders.lastSeenAt,
        locatedAt: riders.locatedAt,
        phoneTime: riders.phoneTime,
        activeOrderCount: riders.activeOrderCount,
      })
      .from(riders)
      .where(isAnyOf(riders.id, slots.ids))
      .orderBy(riders.id)
      .for('no key update', slots.skipLocked && { skipLocked: true }),
);

const updateLastPositions = preparedQuery((db, slots: Slots<{ json: string } & Presence>) =>
  db
    .update(riders)
    .set({
      reportedOnline: sql`seen.online`,
      lat: sql`seen.lat`,
      lng: sql`seen.lng`,
      lastSeenAt: sql`seen."lastSeenAt"`,
      locatedAt: sql`seen."locatedAt"`,
      phoneTime: sql`seen."phoneTime"`,
      offlineSince: sql`case
        when seen.online then null
        when ${isOnline(slots.silentBefore)} then seen."lastSeenAt"
        else coalesce(${riders.offlineSince}, ${riders.lastSeenAt}) end`,
    })
    .from(
      sql`json_to_recordset(${slots.json}::text::json) as seen(
        id text, online boolean, lat float8, lng float8,
        "lastSeenAt" timestamptz, "locatedAt" timestamptz, "phoneTime" timestamptz)`,
    )
    .where(eq(riders.id, sql`seen.id`)),
);

export async function saveLastPositions(
  db: Db,
  positions: LastPosition[],
  silentBefore: Instant,
): Promise<void> {
  await updateLastPositions(db, { json: JSON.stringify(positions), silentBefore });
}

export const findRecentPositions = preparedQuery((db, slots: Slots<Presence>) => {
  const { id, seq, lat, lng, lastSeenAt, locatedAt } = riders;
  return db
    .select({ id, seq, lat, lng, lastSeenAt, locatedAt })
    .from(riders)
    .where(gte(lastSeenAt, slots.silentBefore));
});
