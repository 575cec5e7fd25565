import { wallClock, type BusinessDay, type Instant } from '@delivery-ops/domain';
import { useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { formatAge, nameDay } from './format';

/** "12 min ago", kept ticking. */
export function useAge(since: Instant): string {
  return useClock((now) => formatAge(since, now));
}

// Every row on screen asks on each tick and each draw, and `Intl` is slow.
let latest = { now: '', timeZone: '', day: '' };

function dayAt(now: Instant, timeZone: string): BusinessDay {
  if (latest.now !== now || latest.timeZone !== timeZone) {
    latest = { now, timeZone, day: wallClock(now, timeZone).day };
  }
  return latest.day;
}

export function useToday(): BusinessDay {
  const { timeZone } = useStaff();
  return useClock((now) => dayAt(now, timeZone));
}

/** Writes "14:05", in the business's time zone. */
export function useTimeOfDay(): (at: Instant) => string {
  const { timeZone } = useStaff();
  return (at) => wallClock(at, timeZone).time;
}

/** Writes moments in the business's time zone: "Today, 14:05" or "Sat 9 Jan, 10:00". */
export function useMomentFormat(): (at: Instant) => string {
  const { timeZone } = useStaff();
  const today = useToday();
  return (at) => {
    const { day, time } = wallClock(at, timeZone);
    return `${nameDay(day, today)}, ${time}`;
  };
}
