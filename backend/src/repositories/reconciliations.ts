import type { DaySpan, Reconciliation } from '@delivery-ops/domain';
import { and, desc, gte, lt } from 'drizzle-orm';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { reconciliations } from '../database/tables/payments';

export const insertReconciliation = preparedQuery((db, slots: Slots<Reconciliation>) =>
  db.insert(reconciliations).values(slots),
);

export const findLatestReconciliation = preparedRowQuery((db, slots: Slots<DaySpan>) =>
  db
    .select()
    .from(reconciliations)
    .where(and(gte(reconciliations.ranAt, slots.from), lt(reconciliations.ranAt, slots.until)))
    .orderBy(desc(reconciliations.ranAt))
    .limit(1),
);
