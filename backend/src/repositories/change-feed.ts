import type { ChangeType, Instant } from '@delivery-ops/domain';
import { and, lt, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { preparedQuery, type Slots } from '../database/prepared-query';
import { changeFeedEras, changes } from '../database/tables/change-feed';

// Serial ids commit out of order, so a reader paging by them would skip rows. A change is placed by
// transaction id instead, and shown only once every transaction that could precede it has ended.
const base = sql`(select max(base) from ${changeFeedEras})`;
const ownTransaction = sql`pg_current_xact_id()::text::bigint`;
const lastEnded = sql`pg_snapshot_xmax(pg_current_snapshot())::text::bigint - 1`;
const firstRunning = sql`pg_snapshot_xmin(pg_current_snapshot())::text::bigint`;

/** Never before a change already committed, which keeps one record's changes in their order. */
const nextPosition = sql`${base} + greatest(${ownTransaction}, ${lastEnded})`;

interface NewChange {
  type: ChangeType;
  entityId: string;
  data: object;
  at: Instant;
}

export const insertChange = preparedQuery((db, slots: Slots<NewChange>) =>
  db.insert(changes).values({ ...slots, position: nextPosition }),
);

/** `json` is a list of `{entityId, data}`. */
export const insertChanges = preparedQuery(
  (db, { type, json, at }: Slots<{ type: ChangeType; json: string; at: Instant }>) =>
    db.insert(changes).select(
      sql`select ${nextPosition}, nextval('changes_seq_seq'), ${type}::text, given.*, ${at}::timestamptz
        from json_to_recordset(${json}::text::json) as given("entityId" text, data json)`,
    ),
);

export const readSettledChanges = preparedQuery(
  (db, slots: Slots<{ position: number; seq: number; limit: number }>) =>
    db
      .select()
      .from(changes)
      .where(
        and(
          sql`(${changes.position}, ${changes.seq}) > (${slots.position}, ${slots.seq})`,
          lt(changes.position, sql`${base} + ${firstRunning}`),
        ),
      )
      .orderBy(changes.position, changes.seq)
      .limit(slots.limit),
);

const ERA_LENGTH = 2 ** 44;

/**
 * Transaction ids start over in a database restored from a dump. That shows as a new table oid or
 * as positions ahead of the present, and opens an era above every cursor given out before.
 */
export async function openEraIfRestored(db: Db): Promise<void> {
  const tableOid = sql`'changes'::regclass::oid::bigint`;
  await db.execute(sql`
    insert into ${changeFeedEras} (base, table_oid)
    select coalesce(${base} + ${ERA_LENGTH}::bigint, 0), ${tableOid}
    where not exists (select from ${changeFeedEras} where base = ${base} and table_oid = ${tableOid})
      or (select max(position) from ${changes}) > ${base} + ${lastEnded}
    on conflict do nothing`);
}
