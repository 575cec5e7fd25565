import type { BusinessDay, Instant } from '@delivery-ops/domain';
import { useClock } from '../../store/clock';
import { useStaff } from '../../store/session';
import { formatAge, nameDay, wallClock } from './format';

/** "12 min ago", kept ticking. */
export function useAge(since: Instant): string {
  return useClock((now) => formatAge(since, now));
}

export function useToday(): BusinessDay {
  const { timeZone } = useStaff();
  return useClock((now) => wallClock(now, timeZone).day);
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
