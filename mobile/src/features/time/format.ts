import { shiftDay, type BusinessDay, type Instant } from '@delivery-ops/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** "Sat 9 Jan", or any other date-fns pattern. */
export function formatDay(day: BusinessDay, pattern = 'EEE d MMM'): string {
  return format(new Date(`${day}T12:00:00`), pattern);
}

/** "Today", "Yesterday", "Tomorrow", "Sat 9 Jan", or with the year when it is another one. */
export function nameDay(day: BusinessDay, today: BusinessDay): string {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  if (day === shiftDay(today, 1)) return 'Tomorrow';
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? undefined : 'd MMM yyyy');
}

/** "12 min", "2 h 5 min" or "3 d". */
export function formatDuration(since: Instant, now: Instant): string {
  const minutes = Math.max(0, differenceInMinutes(now, since));
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)} d`;
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "Just now" or "12 min ago". */
export function formatAge(since: Instant, now: Instant): string {
  return differenceInMinutes(now, since) < 1 ? 'Just now' : `${formatDuration(since, now)} ago`;
}
