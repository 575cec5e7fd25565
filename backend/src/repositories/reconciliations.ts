import type { DaySpan, Reconciliation } from '@delivery-ops/domain';
import { and, desc, gte, lt } from 'drizzle-orm';
import { rowStatement, statement, type Slots } from '../database/statement';
import { reconciliations } from '../database/tables/payments';

export const insertReconciliation = statement((db, slots: Slots<Reconciliation>) =>
  db.insert(reconciliations).values(slots),
);

export const findLatestReconciliation = rowStatement((db, slots: Slots<DaySpan>) =>
  db
    .select()
    .from(reconciliations)
    .where(and(gte(reconciliations.ranAt, slots.from), lt(reconciliations.ranAt, slots.until)))
    .orderBy(desc(reconciliations.ranAt))
    .limit(1),
);
