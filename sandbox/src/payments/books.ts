import { instant, money, sequence } from '@delivery-ops/backend/database/columns';
import type { Db } from '@delivery-ops/backend/database/database';
import { paymentAttempts } from '@delivery-ops/backend/database/tables/payments';
import { attemptStates } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { pgSchema, text } from 'drizzle-orm/pg-core';

/** The provider's own records. They share the backend's database so as to last as long as it does. */
export const operations = pgSchema('sandbox').table('operations', {
  ref: text().primaryKey(),
  seq: sequence(),
  state: text({ enum: attemptStates }).notNull(),
  amount: money().notNull(),
  providerRef: text(),
  reason: text(),
  token: text(),
  createdAt: instant().notNull(),
});

export async function openBooks(db: Db): Promise<void> {
  await db.execute(sql`create schema if not exists sandbox`);
  await db.execute(sql`
    create table if not exists ${operations} (
      ref text primary key, seq bigserial, state text not null, amount numeric(20, 2) not null,
      provider_ref text, reason text, token text, created_at timestamptz(3) not null)`);
}

/** Gives the provider a record of each attempt that was seeded rather than sent. */
export async function adoptSeededAttempts(db: Db): Promise<void> {
  await db.execute(sql`
    insert into ${operations} (ref, state, amount, provider_ref, reason, token, created_at)
    select ref, state, (request ->> 'amount')::numeric, provider_ref, reason, token, created_at
    from ${paymentAttempts} where acknowledged
    on conflict do nothing`);
}
