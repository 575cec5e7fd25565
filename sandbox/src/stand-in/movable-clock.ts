import type { Clock } from '@delivery-ops/backend/core/clock';
import type { Instant } from '@delivery-ops/domain';

/** Ticks with the wall clock, from wherever it was last moved to. */
export class MovableClock implements Clock {
  private offsetMs: number;

  constructor(startAt?: Instant) {
    this.offsetMs = startAt ? Date.parse(startAt) - Date.now() : 0;
  }

  now(): Instant {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }
}
