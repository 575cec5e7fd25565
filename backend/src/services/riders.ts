import {
  judgeRiderStatus,
  limits,
  silenceThreshold,
  type Coordinates,
  type Instant,
  type Page,
  type Rider,
  type RiderDetail,
  type RiderFilter,
  type RiderProfile,
} from '@delivery-ops/domain';
import { enforce, found } from '../core/errors';
import type { Db } from '../database/database';
import { containing } from '../database/expressions';
import { readPage } from '../database/paging';
import { findPickupPoints } from '../repositories/pickup-points';
import {
  findRiderDetail,
  lockRiders,
  saveRiderStatus,
  searchRiders,
  upsertRider,
} from '../repositories/riders';
import { registerBankAccount } from './bank-accounts';
import type { Context } from './context';
import { staffWrite, write, type Actor, type Write } from './write';

export async function listPickupPoints({ database }: Context): Promise<{ items: Coordinates[] }> {
  return { items: await findPickupPoints(database.db, {}) };
}

export function listRiders(
  { database, clock }: Context,
  filter: RiderFilter,
): Promise<Page<Rider>> {
  const { q, status, online } = filter;
  const page = online ? { ...filter, limit: limits.onlineRiders } : filter;
  // A local number's leading zero is not part of its international form.
  const digits = q?.replace(/[\s().-]/g, '').replace(/^0/, '');
  return readPage(page, 'createdAt', (window) =>
    searchRiders(database.db, {
      ...window,
      silentBefore: silenceThreshold(clock.now()),
      statuses: status,
      online,
      namePattern: q ? containing(q) : undefined,
      phonePattern: digits ? containing(digits) : undefined,
    }),
  );
}

async function readRider(db: Db, id: string, now: Instant): Promise<RiderDetail> {
  return found(await findRiderDetail(db, { id, silentBefore: silenceThreshold(now) }), 'rider');
}

/** Tells the platform and the phones how a write left a rider. */
export async function publishRider(opened: Write, id: string): Promise<RiderDetail> {
  const rider = await readRider(opened.db, id, opened.now);
  await opened.publish('rider.changed', id, rider);
  opened.announce('riders', { id });
  return rider;
}

export function getRider({ database, clock }: Context, id: string): Promise<RiderDetail> {
  return readRider(database.db, id, clock.now());
}

export async function saveRider(
  context: Context,
  id: string,
  { bank, ...profile }: RiderProfile,
): Promise<RiderDetail> {
  const account = bank && (await registerBankAccount(context, bank));
  return write(context, async (opened) => {
    await upsertRider(opened.db, id, { ...profile, ...account }, opened.now);
    return publishRider(opened, id);
  });
}

const statusDeeds = {
  suspended: { action: 'rider.suspend', verb: 'Suspended' },
  active: { action: 'rider.reactivate', verb: 'Reactivated' },
} as const;

export function setRiderStatus(
  context: Context,
  actor: Actor,
  id: string,
  status: Rider['status'],
): Promise<RiderDetail> {
  return staffWrite(context, actor, async (opened) => {
    const { db, now, audit } = opened;
    const [locked] = await lockRiders(db, { ids: [id], silentBefore: silenceThreshold(now) });
    enforce(judgeRiderStatus(found(locked, 'rider'), status));
    await saveRiderStatus(db, id, status);

    const rider = await publishRider(opened, id);
    const { action, verb } = statusDeeds[status];
    await audit({ action, entityType: 'rider', entityId: id, detail: `${verb} ${rider.name}` });
    return rider;
  });
}
