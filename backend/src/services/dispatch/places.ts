import type { Landmark, PickupPoint } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { findLandmarks, findPickupPoints } from '../../repositories/pickup-points';

export async function listPickupPoints({
  database,
  clock,
}: Context): Promise<{ items: PickupPoint[] }> {
  return { items: await findPickupPoints(database.db, { now: clock.now() }) };
}

export async function listLandmarks({ database }: Context): Promise<{ items: Landmark[] }> {
  return { items: await findLandmarks(database.db, {}) };
}
