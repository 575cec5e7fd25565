import { SECOND, stuckThreshold, type Instant } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import {
  findLastReconciliation,
  findOldestOpenAttempt,
  findOldestUnplacedChange,
  findOldestUnrelayedChange,
} from '../../repositories/monitoring';
import { countStuckOrders } from '../../repositories/orders';

export interface Vital {
  name: string;
  help: string;
  read(context: Context): Promise<number>;
}

function ageOf({ clock }: Context, oldest?: { at: Instant | null }): number {
  return oldest?.at ? (Date.parse(clock.now()) - Date.parse(oldest.at)) / SECOND : 0;
}

/** Figures of the whole deployment, which every node gives alike. */
export const vitals: Vital[] = [
  {
    name: 'feed_lag_seconds',
    help: 'Age of the oldest committed change that has no place in the feed yet',
    read: async (context) =>
      ageOf(context, await findOldestUnplacedChange(context.database.db, {})),
  },
  {
    name: 'webhook_lag_seconds',
    help: 'Age of the oldest change that the webhook receiver has not taken',
    read: async (context) =>
      ageOf(context, context.webhook && (await findOldestUnrelayedChange(context.database.db, {}))),
  },
  {
    name: 'oldest_open_attempt_seconds',
    help: 'Age of the oldest payment attempt that the provider has not settled',
    read: async (context) => ageOf(context, await findOldestOpenAttempt(context.database.db, {})),
  },
  {
    name: 'stuck_orders',
    help: 'Orders that have waited too long for a rider',
    async read({ database, clock }: Context): Promise<number> {
      const stuck = await countStuckOrders(database.db, { threshold: stuckThreshold(clock.now()) });
      return stuck.count;
    },
  },
  {
    name: 'last_reconciliation_timestamp_seconds',
    help: 'When payments were last reconciled, or 0 if never',
    async read({ database }: Context): Promise<number> {
      const last = await findLastReconciliation(database.db, {});
      return last?.at ? Date.parse(last.at) / SECOND : 0;
    },
  },
];
