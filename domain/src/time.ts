import { TZDate } from '@date-fns/tz/date';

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

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** What a clock in that zone shows. It reads digits, because Hermes cannot give a zone's offset. */
export function wallClock(at: Instant, timeZone: string): { day: BusinessDay; time: string } {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClocks.set(timeZone, clock);
  const [month, day, year, hour, minute] = clock.format(new Date(at)).match(/\d+/g) ?? [];
  return { day: `${year?.padStart(4, '0')}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function businessDayOf(at: Instant, timeZone: string): BusinessDay {
  return wallClock(at, timeZone).day;
}

export function shiftDay(day: BusinessDay, days: number): BusinessDay {
  return shift(day, days * DAY).slice(0, 10);
}

/** `from` is inside the day and `until` is not. Daylight saving makes some 23 or 25 hours apart. */
export interface DaySpan {
  from: Instant;
  until: Instant;
}

/** For the server only, since it needs the zone's offset. */
export function spanOfDay(day: BusinessDay, timeZone: string): DaySpan {
  return { from: startOfDay(day, timeZone), until: startOfDay(shiftDay(day, 1), timeZone) };
}

function startOfDay(day: BusinessDay, timeZone: string): Instant {
  const date = new Date(day);
  const start = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone);
  return new Date(start.getTime()).toISOString();
}
