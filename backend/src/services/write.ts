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
import { insertChange } from '../repositories/change-feed';
import { insertStoredReply } from '../repositories/stored-replies';
import type { Context } from './context';
import type { RequestKey } from './idempotency';

/** One open transaction, and all that must commit with it or happen only after it. */
export interface Write {
  db: Db;
  now: Instant;
  /** Adds a row to the platform's change feed. */
  publish(type: ChangeType, entityId: string, data: object): Promise<void>;
  /** After commit, tells the phones of those who may see the area that a record has changed. */
  announce(area: Area, change: { id: string } | { topic: Topic }): void;
  /** For network calls, which never happen inside a transaction. Nothing waits for the work. */
  afterCommit(name: string, work: () => Promise<unknown>): void;
}

export async function write<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await context.database.transaction((db) => {
    const now = context.clock.now();
    return work({
      db,
      now,
      async publish(type, entityId, data) {
        await insertChange(db, { type, entityId, data, at: now });
      },
      announce: (area, change) =>
        effects.push(() => context.live.announce({ area, topic: area, ...change })),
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

export type Deed = Pick<AuditEntry, 'action' | 'entityType' | 'entityId' | 'detail'>;

export interface StaffWrite extends Write {
  staff: StaffMember;
  audit(entry: Deed): Promise<void>;
}

/** A staff action. Its result is the route's reply, and is kept for repeats of the request. */
export function staffWrite<Reply extends object>(
  context: Context,
  { staff, requestKey }: Actor,
  work: (write: StaffWrite) => Promise<Reply>,
): Promise<Reply> {
  return write(context, async (opened) => {
    const { db, now } = opened;
    const reply = await work({
      ...opened,
      staff,
      async audit(entry) {
        await insertAuditEntry(db, { ...entry, staffId: staff.id, at: now });
        opened.announce(areaOfEntity[entry.entityType], { id: entry.entityId });
      },
    });
    if (requestKey) await insertStoredReply(db, { ...requestKey, reply, createdAt: now });
    return reply;
  });
}
