import type { Db } from '@delivery-ops/backend/database/database';
import type { Instant, RouteInput, RouteName, RouteReply } from '@delivery-ops/domain';
import type { Chance } from '../chance';

/** Calls a route over HTTP. Gives null if the record has moved on: a person may get there first. */
export type Caller = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteReply<Name> | null>;

export interface Scene {
  now: Instant;
  chance: Chance;
  origin: string;
  /** For looking only. Every change goes through the API. */
  db: Db;
  platform: Caller;
  dispatcher: Caller;
  partnerManager: Caller;
}

/** Someone in the city, who takes a turn at start-up and then at this interval. */
export interface SimulatedParty {
  name: string;
  everyMs: number;
  takeTurn(scene: Scene): Promise<void>;
}
