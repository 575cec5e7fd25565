import { boolean, pgTable } from 'drizzle-orm/pg-core';
import { instant, money } from '../columns';

/** One row: what any node last heard from the payment provider. */
export const providerHealth = pgTable('provider_health', {
  id: boolean().primaryKey().default(true),
  isAnswering: boolean().notNull().default(true),
  answeredAt: instant(),
  balance: money(),
  balanceAt: instant(),
});
