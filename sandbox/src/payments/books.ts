import { instant, money, sequence } from '@delivery-ops/backend/database/columns';
import type { Database, Db } from '@delivery-ops/backend/database/database';
import { paymentAttempts } from '@delivery-ops/backend/database/tables/payments';
import type { Destination } from '@delivery-ops/backend/providers/payments';
import { attemptStates, type DaySpan } from '@delivery-ops/domain';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import { json, pgSchema, text } from 'drizzle-orm/pg-core';

const OPENING_LOCK = 7_460_002;

const operations = pgSchema('sandbox').table('operations', {
  ref: text().primaryKey(),
  seq: sequence(),
  state: text({ enum: attemptStates }).notNull(),
  amount: money().notNull(),
  destination: json().$type<Destination>(),
  providerRef: text(),
  reason: text(),
  token: text(),
  createdAt: instant().notNull(),
});

export type Entry = typeof operations.$inferSelect;
export type NewEntry = Omit<typeof operations.$inferInsert, 'seq'>;

/** The provider's own records, in the order in which they were made. */
export interface Books {
  find(ref: string): Promise<Entry | undefined>;
  list(): Promise<Entry[]>;
  listDay(day: DaySpan, afterSeq: number, limit: number): Promise<Entry[]>;
  /** A ref that is already there stays as it is. */
  add(entries: NewEntry[]): Promise<unknown>;
  change(ref: string, fields: Partial<NewEntry>): Promise<unknown>;
}

/** Books that no crash or restore of the backend's database touches. */
export function booksInMemory(): Books {
  const byRef = new Map<string, Entry>();
  const inOrder: Entry[] = [];
  const blanks = { destination: null, providerRef: null, reason: null, token: null };
  return {
    find: async (ref) => structuredClone(byRef.get(ref)),
    list: async () => structuredClone(inOrder),
    async listDay({ from, until }, afterSeq, limit) {
      const page: Entry[] = [];
      for (let place = afterSeq; place < inOrder.length && page.length < limit; place++) {
        const entry = inOrder[place];
        if (entry && entry.createdAt >= from && entry.createdAt < until) page.push({ ...entry });
      }
      return page;
    },
    async add(entries) {
      for (const fields of entries) {
        if (byRef.has(fields.ref)) continue;
        const entry = { ...blanks, ...fields, seq: inOrder.length + 1 };
        byRef.set(entry.ref, entry);
        inOrder.push(entry);
      }
    },
    change: async (ref, fields) => Object.assign(byRef.get(ref) ?? {}, fields),
  };
}

/** Books that last as long as the database does. */
export async function openBooks(database: Database): Promise<Books> {
  await database.transaction(async (db) => {
    // Two sessions that run `if not exists` together can both find nothing, and collide.
    await db.execute(sql`select pg_advisory_xact_lock(${OPENING_LOCK})`);
    await db.execute(sql`create schema if not exists sandbox`);
    await db.execute(sql`
      create table if not exists ${operations} (
        ref text primary key, seq bigserial, state text not null, amount numeric(20, 2) not null,
        provider_ref text, reason text, token text, created_at timestamptz(3) not null)`);
    // Apart from the rest, because a demo folder may hold the table without it.
    await db.execute(sql`alter table ${operations} add column if not exists destination json`);
  });

  const { db } = database;
  const { ref: refColumn, seq, createdAt } = operations;
  const entries = () => db.select().from(operations);
  return {
    find: async (ref) => (await entries().where(eq(refColumn, ref)))[0],
    list: () => entries().orderBy(seq),
    listDay: ({ from, until }, afterSeq, limit) =>
      entries()
        .where(and(gte(createdAt, from), lt(createdAt, until), gt(seq, afterSeq)))
        .orderBy(seq)
        .limit(limit),
    add: (added) => db.insert(operations).values(added).onConflictDoNothing(),
    change: (ref, fields) => db.update(operations).set(fields).where(eq(refColumn, ref)),
  };
}

/** Gives the provider a record of each attempt that was seeded rather than sent. */
export async function adoptSeededAttempts(db: Db): Promise<void> {
  await db.execute(sql`
    insert into ${operations} (ref, state, amount, provider_ref, reason, token, created_at)
    select ref, state, (request ->> 'amount')::numeric, provider_ref, reason, token, created_at
    from ${paymentAttempts} where acknowledged
    on conflict do nothing`);
}
