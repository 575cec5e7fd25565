import { shiftDay, type BusinessDay, type Period } from '@delivery-ops/domain';
import { formatDay } from '../time/format';

const MONTHS_OFFERED = 36;

export function monthUpTo(day: BusinessDay): Period {
  return { from: `${day.slice(0, 8)}01`, to: day };
}

export function namePeriod({ from, to }: Period): string {
  const last = formatDay(to, 'd MMM yyyy');
  if (from === to) return last;
  return `${formatDay(from, from >= monthUpTo(to).from ? 'd' : 'd MMM yyyy')} to ${last}`;
}

export function usualPeriods(today: BusinessDay): (Period & { label: string })[] {
  const yesterday = shiftDay(today, -1);
  let month = monthUpTo(today);
  const periods = [
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: yesterday, to: yesterday },
    { label: 'This month', ...month },
  ];
  for (let back = 0; back < MONTHS_OFFERED; back++) {
    month = monthUpTo(shiftDay(month.from, -1));
    periods.push({ label: formatDay(month.from, 'MMMM yyyy'), ...month });
  }
  return periods;
}
