import type { AlertCategory } from '@delivery-ops/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../database/expressions';
import { newestFirst, type PageWindow } from '../database/paging';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { alerts } from '../database/tables/alerts';

export type AlertRow = typeof alerts.$inferSelect;

export const insertAlertIfNew = preparedRowQuery((db, slots: Slots<typeof alerts.$inferInsert>) =>
  db.insert(alerts).values(slots).onConflictDoNothing().returning(),
);

export const deleteAlert = preparedRowQuery(
  (db, slots: Slots<Pick<AlertRow, 'category' | 'causeId'>>) =>
    db
      .delete(alerts)
      .where(and(eq(alerts.category, slots.category), eq(alerts.causeId, slots.causeId)))
      .returning({ seq: alerts.seq }),
);

const newest = newestFirst(alerts.raisedAt, alerts.seq);

export const searchAlerts = preparedQuery(
  (db, slots: Slots<PageWindow & { categories: AlertCategory[] }>) =>
    db
      .select()
      .from(alerts)
      .where(and(isAnyOf(alerts.category, slots.categories), newest.after(slots)))
      .orderBy(...newest.orderBy)
      .limit(slots.rowCount),
);
