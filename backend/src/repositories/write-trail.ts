import type { AuditEntry, ChangeType, Instant } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import { JsonText } from '../core/json-text';
import type { Db } from '../database/database';
import { preparedQuery, type Slot, type Slots } from '../database/prepared-query';
import { auditEntries } from '../database/tables/audit';
import { changes } from '../database/tables/change-feed';
import { storedReplies } from '../database/tables/stored-replies';

/** What a write leaves beside the records that it changed. */
export interface WriteTrail {
  changes: { type: ChangeType; entityId: string; data: object }[];
  audited: Pick<AuditEntry, 'staffId' | 'action' | 'entityType' | 'entityId' | 'detail'>[];
  replies: { keyDigest: string; requestDigest: string; reply: object }[];
}

function columnsOf({ changes, audited, replies }: WriteTrail) {
  return {
    changeTypes: changes.map(({ type }) => type),
    changedIds: changes.map(({ entityId }) => entityId),
    changeData: changes.map(({ data }) => JsonText.of(data).text),
    staffIds: audited.map(({ staffId }) => staffId),
    actions: audited.map(({ action }) => action),
    auditedTypes: audited.map(({ entityType }) => entityType),
    auditedIds: audited.map(({ entityId }) => entityId),
    details: audited.map(({ detail }) => detail),
    keyDigests: replies.map(({ keyDigest }) => keyDigest),
    requestDigests: replies.map(({ requestDigest }) => requestDigest),
    replies: replies.map(({ reply }) => JsonText.of(reply).text),
  };
}

const rowsOf = (...columns: Slot[]) =>
  sql`unnest${columns.map((column) => sql`${column}::text[]`)}`;

const insertColumns = preparedQuery(
  (db, slots: Slots<ReturnType<typeof columnsOf> & { at: Instant }>) => {
    const at = sql`${slots.at}::timestamptz`;
    const fed = db.$with('fed', {}).as(sql`
      insert into ${changes} (type, entity_id, data, at)
      select type, id, data::json, ${at}
      from ${rowsOf(slots.changeTypes, slots.changedIds, slots.changeData)} given (type, id, data)`);
    const audited = db.$with('audited', {}).as(sql`
      insert into ${auditEntries} (staff_id, action, entity_type, entity_id, detail, at)
      select *, ${at}
      from ${rowsOf(slots.staffIds, slots.actions, slots.auditedTypes, slots.auditedIds, slots.details)}`);
    const replied = db.$with('replied', {}).as(sql`
      insert into ${storedReplies} (key_digest, request_digest, reply, created_at)
      select key, request, reply::json, ${at}
      from ${rowsOf(slots.keyDigests, slots.requestDigests, slots.replies)} given (key, request, reply)`);
    return db
      .with(fed, audited, replied)
      .select({})
      .from(sql`(select) done`);
  },
);

/** In one statement, since a trip to the database costs more than a row does. */
export async function insertWriteTrail(db: Db, trail: WriteTrail, at: Instant): Promise<void> {
  if (trail.changes.length + trail.audited.length + trail.replies.length === 0) return;
  await insertColumns(db, { ...columnsOf(trail), at });
}
