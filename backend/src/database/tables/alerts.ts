import { alertCategories } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';
import { sessions } from './sessions';

/** Open alerts only. The change feed is their history. */
export const alerts = pgTable(
  'alerts',
  {
    seq: sequence().primaryKey(),
    category: text({ enum: alertCategories }).notNull(),
    causeId: text().notNull(),
    entityId: text(),
    groupName: text(),
    /** An alert that names no group is a group of its own. */
    groupId: text()
      .notNull()
      .generatedAlwaysAs(sql`category || coalesce('/' || group_name, ':' || cause_id)`),
    message: text().notNull(),
    amountToApprove: money(),
    raisedAt: instant().notNull(),
  },
  (table) => [
    unique('alerts_once_per_cause').on(table.category, table.causeId),
    index('alerts_newest').on(table.raisedAt, table.seq),
    index('alerts_by_group').on(table.groupId, table.raisedAt, table.seq),
  ],
);

/** At most one for each sign-in, and gone with it. */
export const devices = pgTable('devices', {
  token: text().primaryKey(),
  platform: text(),
  sessionId: text()
    .notNull()
    .unique('devices_one_per_session')
    .references(() => sessions.id, { onDelete: 'cascade' }),
  registeredAt: instant().notNull(),
});
