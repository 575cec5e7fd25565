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
import { insertWriteTrail, type WriteTrail } from '../repositories/write-trail';
import type { Context } from './context';
import type { RequestKey } from './idempotency';

/** One open transaction, and all that must commit with it or happen only after it. */
export interface Write {
  db: Db;
  now: Instant;
  /** Adds a row to the platform's change feed, which is stored just before commit. */
  addToFeed(type: ChangeType, entityId: string, data: object): void;
  /** After commit, tells the phones of those who may see the area that a record has changed. */
  notifyStaff(area: Area, change: { id: string } | { topic: Topic; id?: string }): void;
  /** For network calls, which never happen inside a transaction. Nothing waits for the work. */
  afterCommit(name: string, work: () => Promise<unknown>): void;
}

async function transactWithTrail<Result>(
  context: Context,
  work: (write: Write, trail: WriteTrail) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await context.database.transaction(async (db) => {
    // A first try that met a held lock has been rolled back.
    effects.length = 0;
    const trail: WriteTrail = { changes: [], audited: [], replies: [] };
    const write: Write = {
      db,
      now: context.clock.now(),
      addToFeed: (type, entityId, data) => trail.changes.push({ type, entityId, data }),
      notifyStaff: (area, change) =>
        effects.push(() => context.live.notifyStaff({ area, topic: area, ...change })),
      afterCommit: (name, task) => effects.push(() => context.background.run(name, task)),
    };
    const done = await work(write, trail);
    await insertWriteTrail(db, trail, write.now);
    return done;
  });
  for (const effect of effects) effect();
  return result;
}

export function transact<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return transactWithTrail(context, (write) => work(write));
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
  audit(entry: AuditedAction): void;
}

/** A staff action. Its result is the route's reply, and is kept for repeats of the request. */
export function transactAsStaff<Reply extends object>(
  context: Context,
  { staff, requestKey }: Omit<Actor, 'sessionId'>,
  work: (write: StaffWrite) => Reply | Promise<Reply>,
): Promise<Reply> {
  return transactWithTrail(context, async (write, trail) => {
    const reply = await work({
      ...write,
      staff,
      audit(entry) {
        trail.audited.push({ ...entry, staffId: staff.id });
        write.notifyStaff(areaOfEntity[entry.entityType], { id: entry.entityId });
      },
    });
    if (requestKey) trail.replies.push({ ...requestKey, reply });
    return reply;
  });
}
