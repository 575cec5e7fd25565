import { SECOND, type Instant } from '@delivery-ops/domain';
import { useSyncExternalStore } from 'react';

const watchers = new Set<() => void>();
let serverLeadMs = 0;
let latest = { ms: 0, instant: '' };
let ticker: ReturnType<typeof setInterval> | undefined;

/** The time by the server's clock, because a phone's may be wrong. */
export function serverNow(): Instant {
  const ms = Math.ceil((Date.now() + serverLeadMs) / SECOND) * SECOND;
  if (ms !== latest.ms) latest = { ms, instant: new Date(ms).toISOString() };
  return latest.instant;
}

export function setServerTime(now: Instant): void {
  const lead = Date.parse(now) - Date.now();
  if (!Number.isNaN(lead)) serverLeadMs = lead;
}

function watch(onTick: () => void): () => void {
  if (watchers.size === 0) ticker = setInterval(() => watchers.forEach((tick) => tick()), SECOND);
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) clearInterval(ticker);
  };
}

/** Derives a value from the server's time, and redraws only when that value changes. */
export function useClock<Value extends string | number | boolean | undefined>(
  derive: (now: Instant) => Value,
): Value {
  return useSyncExternalStore(watch, () => derive(serverNow()));
}
