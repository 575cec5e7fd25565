import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND, shift } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { WEBHOOK_TIMEOUT_MS } from '../../providers/webhook';
import {
  insertRelayAtFeedEnd,
  leaseRelay,
  updateLeasedRelay,
  type Relay,
} from '../../repositories/webhook-relay';
import { readChangesAfter } from './queries';

const LEASE_MS = WEBHOOK_TIMEOUT_MS + 5 * SECOND;
/** A node that is told to stop finishes its turn first. */
const TURN_MS = 5 * SECOND;
const CHANGES_A_TURN = 500;

const backoffMs = (failures: number): number => Math.min(SECOND * 2 ** (failures - 1), MINUTE);

/** The first time, the relay starts from the present: old assignments and credits are not news. */
export async function prepareRelay({ database, clock, webhook }: Context): Promise<void> {
  if (webhook) await insertRelayAtFeedEnd(database.db, clock.now());
}

/** Takes a turn at sending changes, each only after the receiver has taken the one before. */
export async function relayChanges(context: Context): Promise<void> {
  const { database, clock, log, webhook } = context;
  if (!webhook) return;
  const [leaseId, now] = [randomUUID(), clock.now()];
  const save = (dueInMs: number, changed?: Partial<Relay>): Promise<Relay | undefined> =>
    updateLeasedRelay(database.db, { ...changed, leaseId, dueAt: shift(clock.now(), dueInMs) });

  let relay = await leaseRelay(database.db, { leaseId, now, dueAt: shift(now, LEASE_MS) });
  if (!relay) return;
  for (const { change, place } of await readChangesAfter(context, relay, CHANGES_A_TURN)) {
    try {
      await webhook.deliver(change);
    } catch (err) {
      const failures = relay.failures + 1;
      log.warn({ err, changeId: change.id, failures }, 'A webhook was not delivered');
      await save(backoffMs(failures), { failures });
      return;
    }
    relay = await save(LEASE_MS, { ...place, failures: 0 });
    if (!relay) return;
    if (clock.now() > shift(now, TURN_MS)) break;
  }
  await save(0);
}
