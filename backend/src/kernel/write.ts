import {
  areaOfEntity,
  type Area,
  type AuditEntry,
  type ChangeType,
  type Instant,
  type StaffMember,
  type Topic,
} from '@delivery-ops/domain';
import type { Db } from '../database/database';
import { insertAuditEntry } from '../repositories/audit';
import { insertChange, insertChanges } from '../repositories/change-feed';
import { insertStoredReply } from '../repositories/stored-replies';
import type { Context } from './context';
import type { RequestKey } from './idempotency';

/** One open transaction, and all that must commit with it or happen only after it. */
export interface Write {
  db: Db;
  now: Instant;
  /** Adds a row to the platform's change feed. */
  addToFeed(type: ChangeType, entityId: string, data: object): Promise<void>;
  /** As `addToFeed`, in one statement however many there are. */
  addAllToFeed(type: ChangeType, changes: { entityId: string; data: object }[]): Promise<void>;
  /** After commit, tells the phones of those who may see the area that a record has changed. */
  notifyStaff(area: Area, change: { id: string } | { topic: Topic; id?: string }): void;
  /** For network calls, which never happen inside a transaction. Nothing waits for the work. */
  afterCommit(name: string, work: () => Promise<unknown>): void;
}

export async function transact<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await context.database.transaction((db) => {
    // A first try that met a held lock has been rolled back.
    effects.length = 0;
    const now = context.clock.now();
    return work({
      db,
      now,
      async addToFeed(type, entityId, data) {
        await insertChange(db, { type, entityId, data, at: now });
      },
      async addAllToFeed(type, changes) {
        if (changes.length === 0) return;
        await insertChanges(db, { type, json: JSON.stringify(changes), at: now });
      },
      notifyStaff: (area, change) =>
        effects.push(() => context.live.notifyStaff({ area, topic: area, ...change })),
      afterCommit: (name, task) => effects.push(() => context.background.run(name, task)),
    });
  });
  for (const effect of effects) effect();
  return result;
}

/** The staff member behind a request, whose permission for the route has been checked. */
export interface Actor {
  staff: StaffMember;
  sessionId: string;
  requestKey?: RequestKey;
}

export type AuditedAction = Pick<AuditEntry, 'action' | 'entityType' | 'entityId' | 'detail'>;

export interface StaffWrite extends Write {
  staff: StaffMember;
  audit(entry: AuditedAction): Promise<void>;
}

/** A staff action. Its result is the route's reply, and is kept for repeats of the request. */
export function transactAsStaff<Reply extends object>(
  context: Context,
  { staff, requestKey }: Actor,
  work: (write: StaffWrite) => Promise<Reply>,
): Promise<Reply> {
  return transact(context, async (write) => {
    const { db, now } = write;
    const reply = await work({
      ...write,
      staff,
      async audit(entry) {
        await insertAuditEntry(db, { ...entry, staffId: staff.id, at: now });
        write.notifyStaff(areaOfEntity[entry.entityType], { id: entry.entityId });
      },
    });
    if (requestKey) await insertStoredReply(db, { ...requestKey, reply, createdAt: now });
    return reply;
  });
}
