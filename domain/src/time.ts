import { TZDate } from '@date-fns/tz/date';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment as `toISOString` writes it, so that two of them compare correctly as strings. */
export type Instant = string;

/** A day of the business time zone, as `YYYY-MM-DD`. */
export type BusinessDay = string;

export function shift(at: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(at) + milliseconds).toISOString();
}

export function businessDayOf(at: Instant, timeZone: string): BusinessDay {
  return lightFormat(new TZDate(Date.parse(at), timeZone), 'yyyy-MM-dd');
}

export function shiftDay(day: BusinessDay, days: number): BusinessDay {
  return shift(day, days * DAY).slice(0, 10);
}

/** `from` is inside the day and `until` is not. Daylight saving makes some 23 or 25 hours apart. */
export interface DaySpan {
  from: Instant;
  until: Instant;
}

export function spanOfDay(day: BusinessDay, timeZone: string): DaySpan {
  return { from: startOfDay(day, timeZone), until: startOfDay(shiftDay(day, 1), timeZone) };
}

function startOfDay(day: BusinessDay, timeZone: string): Instant {
  const date = new Date(day);
  const start = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone);
  return new Date(start.getTime()).toISOString();
}
