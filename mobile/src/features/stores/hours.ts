import type { OpeningPeriod } from '@delivery-ops/domain';

export const weekdays = [
  { day: 1, label: 'Mon' },
  { day: 2, label: 'Tue' },
  { day: 3, label: 'Wed' },
  { day: 4, label: 'Thu' },
  { day: 5, label: 'Fri' },
  { day: 6, label: 'Sat' },
  { day: 0, label: 'Sun' },
];

/** One pair of times, and the days that share it. */
export interface SharedHours {
  days: number[];
  open: string;
  close: string;
}

export function groupByTimes(hours: readonly OpeningPeriod[]): SharedHours[] {
  const groups: SharedHours[] = [];
  for (const { day, open, close } of hours) {
    const group = groups.find((each) => each.open === open && each.close === close);
    if (group) group.days.push(day);
    else groups.push({ days: [day], open, close });
  }
  return groups;
}

export function hoursOn(day: number, hours: readonly OpeningPeriod[]): string {
  const periods = hours
    .filter((period) => period.day === day)
    .map(({ open, close }) => `${open} – ${close}${close <= open ? ' next day' : ''}`);
  return periods.sort().join(', ') || 'Closed';
}

/** Reads 8:30, 0830, 8.30 or 8pm. A bare hour could be morning or evening, so it is left as typed. */
export function asTimeOfDay(typed: string): string {
  const [, hour, minute, half] =
    /^(\d{1,2}?)[:.]?(\d{2})?\s*(?:([ap])m)?$/i.exec(typed.trim()) ?? [];
  if (!hour || (!minute && !half) || Number(hour) > (half ? 12 : 24)) return typed;
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  const hours = (Number(hour) % (half ? 12 : 24)) + afternoon;
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}
