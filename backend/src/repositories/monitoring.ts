import { and, isNotNull, eq, max, min, sql } from 'drizzle-orm';
import { isOneOf } from '../database/expressions';
import { preparedRowQuery } from '../database/prepared-query';
import { changes, webhookRelay } from '../database/tables/change-feed';
import { reconciliations } from '../database/tables/finance';
import { paymentAttempts as attempts } from '../database/tables/payments';
import { isUnplaced } from './change-feed';
import { oldestUnrelayedAt } from './webhook-relay';

export const findOldestUnplacedChange = preparedRowQuery((db) =>
  db
    .select({ at: min(changes.at) })
    .from(changes)
    .where(isUnplaced),
);

export const findOldestUnrelayedChange = preparedRowQuery((db) =>
  db.select({ at: sql`${oldestUnrelayedAt}`.mapWith(changes.at) }).from(webhookRelay),
);

export const findOldestOpenAttempt = preparedRowQuery((db) =>
  db
    .select({ at: min(attempts.createdAt) })
    .from(attempts)
    .where(and(isNotNull(attempts.nextCheckAt), isOneOf(attempts.state, ['open'])))
    // Ungrouped, PostgreSQL would seek the minimum by walking through all attempts, oldest first.
    .groupBy(attempts.state),
);

export const findLastReconciliation = preparedRowQuery((db) =>
  db
    .select({ at: max(reconciliations.ranAt) })
    .from(reconciliations)
    .where(eq(reconciliations.done, true)),
);
