import { silenceThreshold, type RiderLocation } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { findRecentPositions } from '../../repositories/rider-positions';

type MovedRider = RiderLocation & { id: string };

/** Each call of the function gives the riders who have been heard or have moved since the last. */
export function followMoves({ database, clock }: Context): () => Promise<MovedRider[]> {
  let known = new Set<string>();
  return async () => {
    const riders = await findRecentPositions(database.db, {
      silentBefore: silenceThreshold(clock.now()),
    });
    const before = known;
    const summaryOf = (rider: MovedRider): string => Object.values(rider).join();
    known = new Set(riders.map(summaryOf));
    return riders.filter((rider) => !before.has(summaryOf(rider)));
  };
}
