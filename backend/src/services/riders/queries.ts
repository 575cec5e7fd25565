import {
  limits,
  silenceThreshold,
  type ChangedRows,
  type Instant,
  type RiderDetail,
  type RiderFilter,
  type RouteReply,
} from '@delivery-ops/domain';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import { readPage } from '../../database/paging';
import { textSearchOf } from '../../database/search';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import { findRiderDetail, searchRiders } from '../../repositories/riders';

export function listRiders(
  { database, clock }: Context,
  filter: RiderFilter & ChangedRows,
): Promise<RouteReply<'listRiders'>> {
  const { q, status, online } = filter;
  const page = online ? { ...filter, limit: limits.onlineRiders } : filter;
  return readPage(page, 'createdAt', (window) =>
    searchRiders(database.db, {
      ...window,
      silentBefore: silenceThreshold(clock.now()),
      ids: filter.ids,
      statuses: status,
      online,
      ...textSearchOf(q, { shortestNumber: 1 }),
    }),
  );
}

export async function readRider(db: Db, id: string, now: Instant): Promise<RiderDetail> {
  return found(await findRiderDetail(db, { id, silentBefore: silenceThreshold(now) }), 'rider');
}

/** Tells the platform and the phones how a write left a rider. */
export async function emitRiderChanged(write: Write, id: string): Promise<RiderDetail> {
  const rider = await readRider(write.db, id, write.now);
  write.addToFeed('rider.changed', id, rider);
  write.notifyStaff('riders', { id });
  return rider;
}
