import type { AlertCategory, ChangedRows, Instant } from '@delivery-ops/domain';
import { and, eq, getTableColumns, isNull, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { alerts } from '../database/tables/alerts';

export type AlertRow = typeof alerts.$inferSelect;

const insertFromJson = preparedQuery((db, slots: Slots<{ json: string; raisedAt: Instant }>) => {
  const inserted = db.$with('inserted', getTableColumns(alerts)).as(sql`
    insert into ${alerts}
      (category, cause_id, entity_id, group_name, message, amount_to_approve, raised_at)
    select *, ${slots.raisedAt}::timestamptz from json_to_recordset(${slots.json}::text::json) as given(
      category text, "causeId" text, "entityId" text, "groupName" text, message text,
      "amountToApprove" numeric)
    on conflict do nothing
    returning *`);
  return db.with(inserted).select().from(inserted);
});

/** Gives those whose cause had no open alert. */
export function insertNewAlerts(
  db: Db,
  rows: Omit<typeof alerts.$inferInsert, 'raisedAt'>[],
  raisedAt: Instant,
): Promise<AlertRow[]> {
  return insertFromJson(db, { json: JSON.stringify(rows), raisedAt });
}

export const deleteAlert = preparedRowQuery(
  (db, slots: Slots<Pick<AlertRow, 'category' | 'causeId'>>) =>
    db
      .delete(alerts)
      .where(and(eq(alerts.category, slots.category), eq(alerts.causeId, slots.causeId)))
      .returning({ groupId: alerts.groupId }),
);

interface AlertSearch extends PageWindow, ChangedRows {
  categories: AlertCategory[];
}

const newest = newestFirst(alerts.raisedAt, alerts.seq);

export const searchAlerts = preparedQuery((db, slots: Slots<AlertSearch>) =>
  db
    .select()
    .from(alerts)
    .where(and(isAnyOf(alerts.category, slots.categories), newest.after(slots)))
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount),
);

const sibling = alias(alerts, 'sibling');
const inSameGroup = eq(sibling.groupId, alerts.groupId);
const isNewer = sql`(${sibling.raisedAt}, ${sibling.seq}) > (${alerts.raisedAt}, ${alerts.seq})`;

/** The newest alert of each group, with the group's size. */
export const searchAlertGroups = preparedQuery((db, slots: Slots<AlertSearch>) => {
  const size = db
    .select({ size: sql`count(*)` })
    .from(sibling)
    .where(inSameGroup);
  const newer = db.select({ seq: sibling.seq }).from(sibling).where(and(inSameGroup, isNewer));
  return db
    .select({ ...getTableColumns(alerts), count: sql`${size}`.mapWith(Number) })
    .from(alerts)
    .where(
      and(
        isAnyOf(alerts.category, slots.categories),
        slots.ids && isAnyOf(alerts.groupId, slots.ids),
        or(isNull(alerts.groupName), notExists(newer)),
        newest.after(slots),
      ),
    )
    .orderBy(...newest.orderBy)
    .limit(slots.rowCount);
});
