import type { Instant } from '@delivery-ops/domain';

/** The one source of time, so that tests move it instead of sleeping. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
