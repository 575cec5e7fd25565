import { silenceThreshold, type Whereabouts } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { findRecentWhereabouts } from '../../repositories/rider-positions';

type MovedRider = Whereabouts & { id: string };

/** Each call of the function gives the riders who have been heard or have moved since the last. */
export function followMoves({ database, clock }: Context): () => Promise<MovedRider[]> {
  let known = new Set<string>();
  return async () => {
    const riders = await findRecentWhereabouts(database.db, {
      silentBefore: silenceThreshold(clock.now()),
    });
    const before = known;
    const summaryOf = (rider: MovedRider): string => Object.values(rider).join();
    known = new Set(riders.map(summaryOf));
    return riders.filter((rider) => !before.has(summaryOf(rider)));
  };
}
